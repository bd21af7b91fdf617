import { createCandlesFromRows, DAY_MS, parseExchangeDate } from '@candlewright/core/market';

import { type CandleLevel, computeCandleGeometry } from '../candle-geometry';
import { TAG_HEIGHT } from '../chart-layout';
import { computeLineGeometry } from '../line-geometry';

const candles = createCandlesFromRows([
  [0, 100, 101, 99, 100.5, 10],
  [DAY_MS, 100.5, 102, 100, 101, 10],
  [2 * DAY_MS, 101, 101, 98, 99, 10],
]);

function placeLevelsAt(...prices: number[]) {
  const levels = prices.map((price): CandleLevel => ({
    price,
    label: `Level ${price}`,
    tone: 'muted',
  }));
  return computeCandleGeometry({ candles, levels }, 300, 260).levels;
}

test.each([
  ['a single point', [100]],
  ['a flat series', [100, 100, 100]],
  ['a series of zeros', [0, 0]],
])('%s has finite coordinates', (_description, values) => {
  const times = values.map((_value, index) => index * DAY_MS);
  const drawdowns = values.map(() => 0);
  const { valuePaths, drawdownPaths } = computeLineGeometry(
    { times, values, drawdowns, isIntraday: false },
    300,
    200,
  );
  expect(valuePaths.line + drawdownPaths!.area).toMatch(/^M[\d.,MLZ]+$/);
});

test.each([DAY_MS, 2 * DAY_MS - 1])(
  'a marker at %d is drawn on the bar that contains that time',
  (time) => {
    const { markers, positions } = computeCandleGeometry(
      { candles, markers: [{ time, price: 101, side: 'buy', label: 'Entry' }] },
      300,
      260,
    );
    expect(markers[0].x).toBe(positions[1]);
  },
);

test('only a level near the bars widens the scale', () => {
  expect(placeLevelsAt(200, 104, 50).map(({ placement }) => placement)).toEqual([
    'above',
    'inside',
    'below',
  ]);
});

test('the tags of two close levels do not overlap', () => {
  const [upper, lower] = placeLevelsAt(100, 99.99);
  expect(lower.tagY - upper.tagY).toBeGreaterThanOrEqual(TAG_HEIGHT);
});

test('years are labelled on a curve that has no point for years', () => {
  const times = ['2023-07-01', '2026-06-30', '2026-07-01'].map(parseExchangeDate);
  const { timeTicks } = computeLineGeometry(
    { times, values: [1, 1, 2], isIntraday: false },
    300,
    200,
  );
  expect(timeTicks.map(({ label }) => label)).toEqual(['2024', '2025', '2026']);
});
