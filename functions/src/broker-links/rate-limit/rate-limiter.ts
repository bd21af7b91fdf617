import { delay, remove } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';

import { BrokerError, type RateLimit } from '../../brokers';

import { findPermitTime, type RequestPriority } from './permit-log';
import { reserveSharedPermits } from './permit-store';

/** Bounds how long a new waiter's deadline goes unchecked. */
const MAX_POLL_INTERVAL_MS = 1000;
/** A burst queues up at the broker, which then counts its last requests in the next window. */
const MIN_SEND_INTERVAL_MS = 16;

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

function rejectOverdueWaiters(queue: Waiter[], permitTime: number): void {
  for (const waiter of remove(queue, ({ deadline }) => deadline < permitTime)) {
    waiter.reject(new BrokerError('rateLimited', 'The broker is busy. Try again in a moment.'));
  }
}

/** This process's client of one shared rate limit. Concurrent requests share one Firestore write. */
export class RateLimiter {
  private readonly queues = new Map<RequestPriority, Waiter[]>();
  private recentSendTimes: number[] = [];

  constructor(
    private readonly reference: DocumentReference,
    private readonly windows: RateLimit['windows'],
    private readonly userId?: string,
  ) {}

  /** Resolves at the moment when the caller may send one request. */
  async acquirePermit(options: PermitOptions): Promise<void> {
    options.signal?.throwIfAborted();
    const permitTime = await this.enqueueWaiter(options);
    await this.waitForSendTime(permitTime);
    options.signal?.throwIfAborted();
  }

  private enqueueWaiter({ priority, maxWaitMs, signal }: PermitOptions): Promise<number> {
    const isDraining = this.queues.has(priority);
    const queue = this.queues.get(priority) ?? [];
    this.queues.set(priority, queue);

    const listenerController = new AbortController();
    const permitTime = new Promise<number>((resolve, reject) => {
      const waiter = { deadline: Date.now() + maxWaitMs, resolve, reject };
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
      { windows: this.windows, priority, permitCount: queue.length },
    );
    for (const permitTime of permitTimes) {
      rejectOverdueWaiters(queue, permitTime);
      queue.shift()?.resolve(permitTime);
    }
    rejectOverdueWaiters(queue, nextPermitTime);
    const waitMs = Math.min(retryTime - Date.now(), MAX_POLL_INTERVAL_MS);
    if (queue.length > 0 && waitMs > 0) await delay(waitMs);
  }

  /**
   * A slow write or a busy event loop can make requests leave later than their permits say. The
   * next ones then wait for the shortest window to pass from the real send times.
   */
  private async waitForSendTime(permitTime: number): Promise<void> {
    const [shortestWindow] = this.windows;
    const getWaitMs = (): number => {
      const pacedTime = (this.recentSendTimes.at(-1) ?? 0) + MIN_SEND_INTERVAL_MS;
      const earliestTime = Math.max(permitTime, pacedTime);
      return findPermitTime(this.recentSendTimes, [shortestWindow], earliestTime) - Date.now();
    };
    for (let waitMs = getWaitMs(); waitMs > 0; waitMs = getWaitMs()) await delay(waitMs);
    this.recentSendTimes = [...this.recentSendTimes, Date.now()].slice(-shortestWindow.maxRequests);
  }
}
