import type { RateLimit } from '../../brokers';

/**
 * This process's requests under one rate limit. The broker counts a request at an unknown time
 * between its send and its reply, so each request occupies a window from its reply onwards.
 */
export class RequestLog {
  private inFlightCount = 0;
  private readonly replyTimes: number[] = [];

  constructor(private readonly windows: RateLimit['windows']) {}

  recordSend(): void {
    this.inFlightCount += 1;
  }

  recordReply(time: number): void {
    this.inFlightCount -= 1;
    this.replyTimes.push(time);
    const retainedCount = Math.max(...this.windows.map(({ maxRequests }) => maxRequests));
    if (this.replyTimes.length > retainedCount) this.replyTimes.shift();
  }

  /** Returns the earliest time from `now` at which one more request can fit every window. */
  findSendTime(now: number): number {
    const releaseTimes = this.windows.map(({ maxRequests, durationMs }) => {
      const spareCount = maxRequests - this.inFlightCount;
      const replyTime = spareCount > 0 ? (this.replyTimes.at(-spareCount) ?? -Infinity) : now;
      return replyTime + durationMs;
    });
    return Math.max(now, ...releaseTimes);
  }
}
