import type { Timeframe } from '@candlewright/core/market';

import { toDayRange } from '../candle-cache/day-ranges';
import { planFetches } from '../candle-cache/fetch-plan';
import { seriesStateSchema } from '../candle-cache/series-state';

const NOW = Date.parse('2026-12-09T11:00:00+05:30');
const MAX_DAYS = { '1m': 10, '5m': 10, '15m': 10, '30m': 10, '1h': 10, '1D': 100 };
const EMPTY_STATE = seriesStateSchema.parse({});

function createSpan(from: string, to: string, timeframe: Timeframe = '1m') {
  return { timeframe, days: toDayRange(from, to) };
}

/** The anchor is the last minute bar of 7 December. */
function createState(verifiedAt: string) {
  const anchor = { timeframe: '1m', time: Date.parse('2026-12-07T15:29:00+05:30'), close: 100 };
  return seriesStateSchema.parse({ verifiedAt: Date.parse(verifiedAt), anchors: [anchor] });
}

const VERIFIED_YESTERDAY = createState('2026-12-08T15:00:00+05:30');
const VERIFIED_TODAY = createState('2026-12-09T09:20:00+05:30');

describe('planFetches', () => {
  test("splits a gap at the broker's range limit", () => {
    const plan = planFetches([createSpan('2026-11-01', '2026-11-25')], EMPTY_STATE, MAX_DAYS, NOW);
    expect(plan).toEqual([
      createSpan('2026-11-01', '2026-11-10'),
      createSpan('2026-11-11', '2026-11-20'),
      createSpan('2026-11-21', '2026-11-25'),
    ]);
  });

  test('joins gaps that fit one request', () => {
    const gaps = [createSpan('2026-11-01', '2026-11-02'), createSpan('2026-11-08', '2026-11-09')];
    expect(planFetches(gaps, EMPTY_STATE, MAX_DAYS, NOW)).toEqual([
      createSpan('2026-11-01', '2026-11-09'),
    ]);
  });

  test('extends a request back to the last settled bar in the cache', () => {
    const gaps = [createSpan('2026-12-08', '2026-12-09')];
    expect(planFetches(gaps, VERIFIED_YESTERDAY, MAX_DAYS, NOW)).toEqual([
      createSpan('2026-12-07', '2026-12-09'),
    ]);
  });

  test('refreshes only today once the cache has been verified today', () => {
    const gaps = [createSpan('2026-12-09', '2026-12-09')];
    expect(planFetches(gaps, VERIFIED_TODAY, MAX_DAYS, NOW)).toEqual(gaps);
  });

  test("verifies another time frame's bar before it adds a new time frame", () => {
    const gap = createSpan('2026-11-01', '2026-12-09', '1D');
    expect(planFetches([gap], VERIFIED_YESTERDAY, MAX_DAYS, NOW)).toEqual([
      createSpan('2026-12-07', '2026-12-07'),
      gap,
    ]);
  });

  test('a verification before 09:00 does not count for the day', () => {
    const state = createState('2026-12-09T06:00:00+05:30');
    expect(planFetches([createSpan('2026-12-09', '2026-12-09')], state, MAX_DAYS, NOW)).toEqual([
      createSpan('2026-12-07', '2026-12-09'),
    ]);
  });
});
