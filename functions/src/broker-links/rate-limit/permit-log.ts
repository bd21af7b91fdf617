import { MINUTE_MS } from '@candlewright/core/market';
import { mapValues } from 'es-toolkit';

import type { RateLimit } from '../../brokers';

/** From highest to lowest. A user is waiting for `interactive`; scans and backtests are `background`. */
export const REQUEST_PRIORITIES = ['openTrade', 'deployment', 'interactive', 'background'] as const;
export type RequestPriority = (typeof REQUEST_PRIORITIES)[number];

/** The send times of recent and reserved requests, in epoch milliseconds of the system clock. */
export type PermitLog = Readonly<Record<RequestPriority, readonly number[]>>;

type RateWindows = RateLimit['windows'];

/** Added to each window, because a request reaches the broker a varying time after its permit. */
export const JITTER_MARGIN_MS = 100;

/** A higher priority reserves further ahead, so it takes a free permit before a lower one can. */
const RESERVATION_HORIZON_MS: Readonly<Record<RequestPriority, number>> = {
  openTrade: 800,
  deployment: 600,
  interactive: 400,
  background: 200,
};

/** These repeat every minute, so their recent rate predicts their demand. */
const RECURRING_PRIORITIES: readonly RequestPriority[] = ['openTrade', 'deployment'];
const DEMAND_SAMPLE_MS = 2 * MINUTE_MS;
/** Of a window longer than a minute, so that a long fetch cannot lock out every other request. */
const MAX_BACKGROUND_SHARE = 0.9;

export interface PermitRequest {
  windows: RateWindows;
  priority: RequestPriority;
  permitCount: number;
  now: number;
  /** When the caller can first send, if that is later than `now`. */
  earliestSendTime?: number;
}

export interface Reservation {
  /** Ascending. Fewer than `permitCount` when the others lie beyond the priority's horizon. */
  permitTimes: number[];
  /** The earliest time of the first permit that was not reserved. */
  nextPermitTime: number;
  /** When that permit can be reserved. */
  retryTime: number;
}

/** Returns the earliest time from `now` at which one more request fits every window. */
function findPermitTime(sortedTimes: readonly number[], windows: RateWindows, now: number): number {
  const releaseTimes = windows.map(
    ({ maxRequests, durationMs }) =>
      (sortedTimes.at(-maxRequests) ?? -Infinity) + durationMs + JITTER_MARGIN_MS,
  );
  return Math.max(now, ...releaseTimes);
}

export function getSustainedRequestsPerMinute(windows: RateWindows): number {
  const rates = windows.map(
    ({ maxRequests, durationMs }) => (maxRequests * MINUTE_MS) / (durationMs + JITTER_MARGIN_MS),
  );
  return Math.floor(Math.min(...rates));
}

/** Sliding-window-log rate limiting. The returned log includes the reserved permits. */
export function reservePermits(
  log: PermitLog,
  request: PermitRequest,
): { log: PermitLog; reservation: Reservation } {
  const { windows, priority, permitCount, now, earliestSendTime = now } = request;
  // Recurring priorities share one budget, because an instrument moves between them as it trades.
  const protectedPriorities = RECURRING_PRIORITIES.includes(priority) ? [] : RECURRING_PRIORITIES;
  const budgetedPriorities = REQUEST_PRIORITIES.slice(protectedPriorities.length);
  const budgets = computeBudgets(mergeTimes(log, protectedPriorities), request);
  const allTimes = mergeTimes(log, REQUEST_PRIORITIES);
  const budgetedTimes = mergeTimes(log, budgetedPriorities);
  const findNextPermitTime = (): number =>
    Math.max(
      earliestSendTime,
      findPermitTime(allTimes, windows, now),
      findPermitTime(budgetedTimes, budgets, now),
    );

  const horizonMs = RESERVATION_HORIZON_MS[priority];
  const permitTimes: number[] = [];
  let nextPermitTime = findNextPermitTime();
  while (permitTimes.length < permitCount && nextPermitTime <= now + horizonMs) {
    permitTimes.push(nextPermitTime);
    insertSorted(allTimes, nextPermitTime);
    insertSorted(budgetedTimes, nextPermitTime);
    nextPermitTime = findNextPermitTime();
  }

  const retentionMs = Math.max(...windows.map(({ durationMs }) => durationMs)) + JITTER_MARGIN_MS;
  const retainedLog = mapValues(log, (times) => times.filter((time) => time > now - retentionMs));
  return {
    log: { ...retainedLog, [priority]: [...retainedLog[priority], ...permitTimes] },
    reservation: { permitTimes, nextPermitTime, retryTime: nextPermitTime - horizonMs },
  };
}

/** Returns what `priority` may use of each long window, after the predicted demand above it. */
function computeBudgets(
  protectedTimes: readonly number[],
  { windows, priority, now }: PermitRequest,
): RateWindows {
  const sampleCount = protectedTimes.filter((time) => time > now - DEMAND_SAMPLE_MS).length;
  return windows
    .filter(({ durationMs }) => durationMs >= MINUTE_MS)
    .map(({ maxRequests, durationMs }) => {
      const share = priority === 'background' && durationMs > MINUTE_MS ? MAX_BACKGROUND_SHARE : 1;
      const spareRequests = maxRequests - (sampleCount * durationMs) / DEMAND_SAMPLE_MS;
      return { maxRequests: Math.max(1, Math.floor(spareRequests * share)), durationMs };
    });
}

function mergeTimes(log: PermitLog, priorities: readonly RequestPriority[]): number[] {
  return priorities.flatMap((priority) => log[priority]).sort((left, right) => left - right);
}

function insertSorted(sortedTimes: number[], time: number): void {
  sortedTimes.splice(sortedTimes.findLastIndex((other) => other <= time) + 1, 0, time);
}
