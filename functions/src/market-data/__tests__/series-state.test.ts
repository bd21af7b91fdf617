import { createCandlesFromRows } from '@candlewright/core/market';

import { toDayRange } from '../candle-cache/day-ranges';
import { detectSplit, seriesStateSchema } from '../candle-cache/series-state';

const ANCHOR_TIME = Date.parse('2026-12-01T00:00:00+05:30');
const STATE = seriesStateSchema.parse({
  verifiedAt: Date.parse('2026-12-02T14:00:00+05:30'),
  anchors: [{ timeframe: '1D', time: ANCHOR_TIME, close: 100 }],
});

function detectSplitAtClose(close: number, barTime = ANCHOR_TIME) {
  return detectSplit(STATE, {
    timeframe: '1D',
    days: toDayRange('2026-12-01', '2026-12-09'),
    candles: createCandlesFromRows([[barTime, close, close, close, close, 1]]),
    fetchedAt: Date.parse('2026-12-09T11:00:00+05:30'),
  });
}

describe('detectSplit', () => {
  test.each([98, 100, 102])('a close of 100 that is now %d is no split', (close) => {
    expect(detectSplitAtClose(close)).toBeNull();
  });

  test.each([
    [50, 0.5],
    [97.5, 0.975],
    [1000, 10],
  ])('a close of 100 that is now %d gives the ratio %d', (close, priceRatio) => {
    expect(detectSplitAtClose(close)?.priceRatio).toBe(priceRatio);
  });

  test('dates the split at the first open after the cache was last verified', () => {
    expect(detectSplitAtClose(50)?.time).toBe(Date.parse('2026-12-03T09:00:00+05:30'));
  });

  test('compares no bar other than the anchor', () => {
    expect(detectSplitAtClose(50, Date.parse('2026-12-02T00:00:00+05:30'))).toBeNull();
  });
});
