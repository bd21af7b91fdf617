import { type AccountId, getAccountKey } from '../trading';

export interface RateLimit {
  /** Requests with the same key and `windowMs` share an allowance. */
  key: string;
  requestCount: number;
  windowMs: number;
}

/** Sliding windows on the system clock, because clients pace themselves in real time. */
export class RateLimiter {
  private readonly requestTimesByWindow = new Map<string, number[]>();
  private readonly isEnabledByAccount = new Map<string, boolean>();

  constructor(private isEnabled: boolean) {}

  /** The setting of an `account` takes precedence over the general one. */
  setEnabled(isEnabled: boolean, account?: AccountId): void {
    if (account) this.isEnabledByAccount.set(getAccountKey(account), isEnabled);
    else this.isEnabled = isEnabled;
  }

  /** Counts a request against `limits`, unless it would exceed one of them. */
  tryAcquire(limits: readonly RateLimit[], account: AccountId): boolean {
    if (!(this.isEnabledByAccount.get(getAccountKey(account)) ?? this.isEnabled)) return true;
    const now = performance.now();
    const windows = limits.map((limit) => ({ limit, times: this.getRecentTimes(limit, now) }));
    if (windows.some(({ limit, times }) => times.length >= limit.requestCount)) return false;
    for (const { times } of windows) times.push(now);
    return true;
  }

  private getRecentTimes({ key, windowMs }: RateLimit, now: number): number[] {
    const windowKey = `${key}:${windowMs}`;
    const times = this.requestTimesByWindow.get(windowKey) ?? [];
    const recentTimes = times.filter((time) => now - time < windowMs);
    this.requestTimesByWindow.set(windowKey, recentTimes);
    return recentTimes;
  }
}
