import { setImmediate } from 'node:timers/promises';

import { delay, remove } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';

import { BrokerError, type RateLimit } from '../../brokers';

import { JITTER_MARGIN_MS, type RequestPriority } from './permit-log';
import { reserveSharedPermits } from './permit-store';
import { RequestLog } from './request-log';

/** Bounds how long a new waiter's deadline goes unchecked. */
const MAX_POLL_INTERVAL_MS = 1000;

export interface PermitOptions {
  priority: RequestPriority;
  /** A request that cannot be sent within this time fails as `rateLimited`, unsent. */
  maxWaitMs: number;
  signal?: AbortSignal;
}

interface Waiter {
  deadline: number;
  resolve: (permitTime: number) => void;
  reject: (error: unknown) => void;
}

function createBusyError(): BrokerError {
  return new BrokerError('rateLimited', 'The broker is busy. Try again in a moment.');
}

function rejectOverdueWaiters(queue: Waiter[], permitTime: number): void {
  for (const waiter of remove(queue, ({ deadline }) => deadline < permitTime)) {
    waiter.reject(createBusyError());
  }
}

/** This process's client of one shared rate limit. Concurrent requests share one Firestore write. */
export class RateLimiter {
  private readonly queues = new Map<RequestPriority, Waiter[]>();
  private readonly requestLog: RequestLog;

  constructor(
    private readonly reference: DocumentReference,
    private readonly windows: RateLimit['windows'],
    private readonly userId?: string,
  ) {
    this.requestLog = new RequestLog(windows);
  }

  /** Resolves at the moment when the caller may send one request. See `AcquirePermit`. */
  async acquirePermit(
    { priority, maxWaitMs, signal }: PermitOptions,
    completion?: Promise<void>,
  ): Promise<void> {
    signal?.throwIfAborted();
    const deadline = Date.now() + maxWaitMs;
    const permitTime = await this.enqueueWaiter(priority, deadline, signal);

    // The shared log holds planned times, and earlier requests can have reached the broker later.
    let sendTime = this.findSendTime(permitTime);
    while (sendTime > Date.now()) {
      if (sendTime > deadline) throw createBusyError();
      await delay(Math.min(sendTime - Date.now(), MAX_POLL_INTERVAL_MS));
      signal?.throwIfAborted();
      sendTime = this.findSendTime(permitTime);
    }
    this.requestLog.recordSend();
    void (completion ?? delay(JITTER_MARGIN_MS)).then(() =>
      this.requestLog.recordReply(Date.now()),
    );
  }

  private findSendTime(permitTime: number): number {
    return Math.max(permitTime, this.requestLog.findSendTime(Date.now()));
  }

  private enqueueWaiter(
    priority: RequestPriority,
    deadline: number,
    signal?: AbortSignal,
  ): Promise<number> {
    const isDraining = this.queues.has(priority);
    const queue = this.queues.get(priority) ?? [];
    this.queues.set(priority, queue);

    const listenerController = new AbortController();
    const permitTime = new Promise<number>((resolve, reject) => {
      const waiter = { deadline, resolve, reject };
      queue.push(waiter);
      const cancelWaiter = (): void => {
        remove(queue, (other) => other === waiter);
        reject(signal?.reason);
      };
      signal?.addEventListener('abort', cancelWaiter, { signal: listenerController.signal });
    });
    if (!isDraining) void this.drainQueue(priority, queue);
    return permitTime.finally(() => listenerController.abort());
  }

  private async drainQueue(priority: RequestPriority, queue: Waiter[]): Promise<void> {
    // Lets requests that start together join the first reservation.
    await setImmediate();
    try {
      while (queue.length > 0) await this.serveWaiters(priority, queue);
    } catch (error) {
      for (const waiter of queue) waiter.reject(error);
    }
    this.queues.delete(priority);
  }

  private async serveWaiters(priority: RequestPriority, queue: Waiter[]): Promise<void> {
    const { permitTimes, nextPermitTime, retryTime } = await reserveSharedPermits(
      this.reference,
      this.userId,
      {
        windows: this.windows,
        priority,
        permitCount: queue.length,
        earliestSendTime: this.requestLog.findSendTime(Date.now()),
      },
    );
    for (const permitTime of permitTimes) {
      rejectOverdueWaiters(queue, permitTime);
      queue.shift()?.resolve(permitTime);
    }
    rejectOverdueWaiters(queue, nextPermitTime);
    const waitMs = Math.min(retryTime - Date.now(), MAX_POLL_INTERVAL_MS);
    if (queue.length > 0 && waitMs > 0) await delay(waitMs);
  }
}
