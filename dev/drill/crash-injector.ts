import { EventEmitter } from 'node:events';

export type CrashPoint = 'beforeBrokerCall' | 'afterBrokerCall';

export interface CrashInjector {
  /** The handler that sends the order of `ticketKey` crashes at `point`. */
  scheduleCrash: (ticketKey: string, point: CrashPoint) => void;
  /** Resolves at the next crash for `ticketKey`, if there is one. */
  waitForCrash: (ticketKey: string) => Promise<undefined>;
  restoreFetch: () => void;
}

/**
 * Stops a handler at its request to the broker. The request never settles, so none of the
 * handler's later code runs, not even a `catch` or `finally`, as when its process is killed.
 */
export function installCrashInjector(): CrashInjector {
  const originalFetch = globalThis.fetch;
  const crashPoints = new Map<string, CrashPoint>();
  const crashEvents = new EventEmitter();

  globalThis.fetch = async (input, init) => {
    const body = String(init?.body);
    const crash = [...crashPoints].find(([ticketKey]) => body.includes(ticketKey));
    if (!crash) return originalFetch(input, init);

    const [ticketKey, point] = crash;
    crashPoints.delete(ticketKey);
    if (point === 'afterBrokerCall') await Promise.allSettled([originalFetch(input, init)]);
    crashEvents.emit(ticketKey);
    return new Promise<never>(() => undefined);
  };

  return {
    scheduleCrash: (ticketKey, point) => crashPoints.set(ticketKey, point),
    waitForCrash: (ticketKey) => new Promise((resolve) => crashEvents.once(ticketKey, resolve)),
    restoreFetch() {
      globalThis.fetch = originalFetch;
    },
  };
}
