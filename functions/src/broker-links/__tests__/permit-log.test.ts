import fc from 'fast-check';

import {
  getSustainedRequestsPerMinute,
  type PermitLog,
  REQUEST_PRIORITIES,
  type RequestPriority,
  reservePermits,
} from '../rate-limit/permit-log';

const MINUTE_MS = 60_000;
const EMPTY_LOG: PermitLog = { openTrade: [], deployment: [], interactive: [], background: [] };
const THREE_PER_SECOND = [{ maxRequests: 3, durationMs: 1000 }];
const UPSTOX_WINDOWS = [
  { maxRequests: 50, durationMs: 1000 },
  { maxRequests: 500, durationMs: MINUTE_MS },
  { maxRequests: 2000, durationMs: 30 * MINUTE_MS },
];

/** Returns a function that reserves permits in one log and returns their times. */
function createReserver(windows: typeof UPSTOX_WINDOWS) {
  let log = EMPTY_LOG;
  return (priority: RequestPriority, permitCount: number, now: number) => {
    const result = reservePermits(log, { windows, priority, permitCount, now });
    log = result.log;
    return result.reservation.permitTimes;
  };
}

describe('reservePermits', () => {
  test('grants permits at once while the windows have room', () => {
    expect(createReserver(THREE_PER_SECOND)('background', 5, 0)).toEqual([0, 0, 0]);
  });

  test('no window ever holds more than its limit', () => {
    const windows = [...THREE_PER_SECOND, { maxRequests: 20, durationMs: MINUTE_MS }];
    const request = fc.record({
      priority: fc.constantFrom(...REQUEST_PRIORITIES),
      permitCount: fc.integer({ min: 1, max: 5 }),
      delayMs: fc.integer({ min: 0, max: 2000 }),
    });
    fc.assert(
      fc.property(fc.array(request, { minLength: 100, maxLength: 150 }), (requests) => {
        const reserve = createReserver(windows);
        let now = 0;
        const times = requests.flatMap(({ priority, permitCount, delayMs }) => {
          now += delayMs;
          return reserve(priority, permitCount, now);
        });
        for (const { maxRequests, durationMs } of windows) {
          const counts = times.map(
            (start) => times.filter((time) => time >= start && time <= start + durationMs).length,
          );
          expect(Math.max(...counts)).toBeLessThanOrEqual(maxRequests);
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test.each([
    ['openTrade', 'deployment'],
    ['deployment', 'interactive'],
    ['interactive', 'background'],
  ] as const)('%s takes every permit while %s also waits', (higher, lower) => {
    const reserve = createReserver(THREE_PER_SECOND);
    reserve(lower, 3, 0);
    const permitCounts = { higher: 0, lower: 0 };
    for (let now = 0; now <= 5500; now += 50) {
      permitCounts.lower += reserve(lower, 10, now).length;
      permitCounts.higher += reserve(higher, 10, now).length;
    }
    expect(permitCounts).toEqual({ higher: 15, lower: 0 });
  });

  test('instruments without a trade keep their requests when most others open one', () => {
    const reserve = createReserver(UPSTOX_WINDOWS);
    const grantedCounts = Array.from({ length: 40 }, (_, minute) => {
      const openTradeCount = minute < 25 ? 0 : 40;
      const now = minute * MINUTE_MS;
      return (
        reserve('openTrade', openTradeCount, now).length +
        reserve('deployment', 50 - openTradeCount, now).length
      );
    });
    expect(Math.min(...grantedCounts)).toBe(50);
  });

  test('an endless backtest leaves a deployment its 50 requests in every minute', () => {
    const reserve = createReserver(UPSTOX_WINDOWS);
    const deploymentCounts: number[] = [];
    for (let minute = 0; minute < 65; minute++) {
      deploymentCounts.push(reserve('deployment', 50, minute * MINUTE_MS).length);
      if (minute < 2) continue;
      for (let second = 5; second < 60; second += 5) {
        reserve('background', 50, minute * MINUTE_MS + second * 1000);
      }
    }
    expect(new Set(deploymentCounts)).toEqual(new Set([50]));
  });

  test('background work cannot lock a waiting user out of the 30-minute window', () => {
    const reserve = createReserver(UPSTOX_WINDOWS);
    for (let now = 0; now < 10 * MINUTE_MS; now += 5000) reserve('background', 50, now);
    expect(reserve('interactive', 1, 10 * MINUTE_MS)).toHaveLength(1);
  });
});

test('the sustained rate is that of the tightest window', () => {
  expect(getSustainedRequestsPerMinute(UPSTOX_WINDOWS)).toBe(66);
});
