import { join } from 'node:path';

import fc from 'fast-check';

import { computeIndicator, getIndicator, type IndicatorRequest } from '..';
import { type Candles, createCandlesFromRows, DAY_MS, MINUTE_MS } from '../../market';

export const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures');
export const BARS_PER_DAY = 75;

const FIRST_OPEN = Date.parse('2024-01-01T09:15:00+05:30');
const TICKS_PER_RUPEE = 20;

/** A number is a bar that traded at that one price. */
export type Bar =
  number | [open: number, high: number, low: number, close: number, volume?: number];

/** Returns 5m bars from 09:15 on Monday 2024-01-01, moving to the next day every `barsPerDay`. */
export function createCandles(bars: Bar[], barsPerDay = BARS_PER_DAY): Candles {
  return createCandlesFromRows(
    bars.map((bar, index) => {
      const [open, high, low, close, volume = 100] =
        typeof bar === 'number' ? [bar, bar, bar, bar] : bar;
      const dayOpen = FIRST_OPEN + Math.floor(index / barsPerDay) * DAY_MS;
      return [dayOpen + (index % barsPerDay) * 5 * MINUTE_MS, open, high, low, close, volume];
    }),
  );
}

export function computeValues(
  key: string,
  candles: Candles,
  overrides: Partial<IndicatorRequest> = {},
) {
  return computeIndicator(getIndicator(key), {
    candles,
    params: [],
    timeframe: '5m',
    ...overrides,
  });
}

const stepArbitrary = fc.noBias(
  fc.record({
    gap: fc.integer({ min: -8, max: 8 }),
    move: fc.integer({ min: -40, max: 40 }),
    upperShadow: fc.nat(20),
    lowerShadow: fc.nat(20),
    volume: fc.integer({ min: 1, max: 90_000 }),
  }),
);

/** Returns a seeded random walk from ₹500, in whole ticks. */
export function generateBars(barCount: number, seed: number): Exclude<Bar, number>[] {
  let close = 500 * TICKS_PER_RUPEE;
  return fc.sample(stepArbitrary, { seed, numRuns: barCount }).map((step) => {
    const open = close + step.gap;
    close = open + step.move;
    const high = Math.max(open, close) + step.upperShadow;
    const low = Math.min(open, close) - step.lowerShadow;
    return [
      open / TICKS_PER_RUPEE,
      high / TICKS_PER_RUPEE,
      low / TICKS_PER_RUPEE,
      close / TICKS_PER_RUPEE,
      step.volume,
    ];
  });
}

/** Returns a walk interrupted by a circuit lock, bars without volume and an unadjusted split. */
export function generateIrregularCandles(seed: number): Candles {
  const bars = generateBars(300, seed);
  return createCandles(
    bars.map(([open, high, low, close, volume], index): Bar => {
      if (index >= 100 && index < 140) return bars[99][3];
      if (index >= 150 && index < 180) return [open, high, low, close, 0];
      if (index >= 240) return [open / 10, high / 10, low / 10, close / 10, volume];
      return [open, high, low, close, volume];
    }),
  );
}

export function expectSeriesCloseTo(actual: Iterable<number>, expected: number[], digitCount = 6) {
  expect([...actual]).toEqual(
    expected.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, digitCount))),
  );
}
