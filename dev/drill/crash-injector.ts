export type CrashPoint = 'beforeBrokerCall' | 'afterBrokerCall';

export interface CrashInjector {
  /** Resolves when the handler that sends the order of `ticketKey` has crashed. */
  scheduleCrash: (ticketKey: string, point: CrashPoint) => Promise<void>;
  restoreFetch: () => void;
}

/**
 * Stops a handler at its request to the broker. The request never settles, so none of the
 * handler's later code runs, not even a `catch` or `finally`, as when its process is killed.
 */
export function installCrashInjector(): CrashInjector {
  const originalFetch = globalThis.fetch;
  const crashes = new Map<string, { point: CrashPoint; reportCrash: () => void }>();

  globalThis.fetch = async (input, init) => {
    const body = String(init?.body);
    const entry = [...crashes].find(([ticketKey]) => body.includes(ticketKey));
    if (!entry) return originalFetch(input, init);

    const [ticketKey, { point, reportCrash }] = entry;
    crashes.delete(ticketKey);
    if (point === 'afterBrokerCall') await Promise.allSettled([originalFetch(input, init)]);
    reportCrash();
    return new Promise<never>(() => undefined);
  };

  return {
    scheduleCrash: (ticketKey, point) =>
      new Promise((reportCrash) => crashes.set(ticketKey, { point, reportCrash })),
    restoreFetch() {
      globalThis.fetch = originalFetch;
    },
  };
}
