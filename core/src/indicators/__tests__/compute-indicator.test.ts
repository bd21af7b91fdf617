import { mean, range, sum } from 'es-toolkit';

import { getDefaultParams, getIndicator, getWarmUpBars, INDICATORS } from '..';
import { allocateCandles } from '../../market';

import {
  computeValues,
  createCandles,
  expectSeriesCloseTo,
  generateBars,
} from './indicator-fixtures';

const WALK = createCandles(generateBars(400, 3));

describe('parameters', () => {
  test('omitted parameters take their defaults', () => {
    expect(computeValues('macd', WALK, { params: [12] })).toEqual(
      computeValues('macd', WALK, { params: [12, 26, 9] }),
    );
  });

  test('default params leave out the optional parameters', () => {
    expect(getDefaultParams(getIndicator('bbands'))).toEqual([20, 2]);
  });

  test.each([0, 501, 2.5, NaN])('a period of %p is refused', (period) => {
    expect(() => computeValues('sma', WALK, { params: [period] })).toThrow(
      `sma params[0] must be an integer in [1, 500], got ${period}`,
    );
  });

  test('MACD takes its fast and slow periods in either order', () => {
    expect(computeValues('macd', WALK, { params: [26, 12, 9] })).toEqual(
      computeValues('macd', WALK, { params: [12, 26, 9] }),
    );
  });

  test('warm-up is capped at 2,500 bars', () => {
    expect(getWarmUpBars(getIndicator('rsi'), [500], 1)).toBe(2500);
  });
});

describe('source', () => {
  test('bars without a finite source value are missing, and windows skip them', () => {
    const source = Float64Array.of(NaN, 2, 4, NaN, 8, Infinity, 10);

    const { value } = computeValues('sma', allocateCandles(7), { params: [2], source });

    expect([...value]).toEqual([NaN, NaN, 3, NaN, 6, NaN, 9]);
  });

  test('the volume of a skipped bar is skipped with it', () => {
    const candles = { ...allocateCandles(3), volume: Float64Array.of(1, 500, 3) };

    const { value } = computeValues('vwma', candles, {
      params: [2],
      source: Float64Array.of(10, NaN, 20),
    });

    expect(value[2]).toBe(17.5);
  });

  test('CCI of the close ignores highs and lows', () => {
    const candles = createCandles([
      [10, 30, 9, 10],
      [11, 12, 2, 11],
      [15, 16, 14, 15],
    ]);

    const { value } = computeValues('cci', candles, { params: [3], source: candles.close });

    // The mean is 12 and the mean deviation 2: (15 - 12) / (0.015 * 2).
    expect(value[2]).toBeCloseTo(100, 9);
  });

  test.each(INDICATORS.filter(({ acceptsSource }) => acceptsSource))(
    '$key recovers from missing source values',
    ({ key }) => {
      const source = WALK.close.slice().fill(NaN, 0, 30).fill(NaN, 390, 395);

      for (const series of Object.values(computeValues(key, WALK, { source }))) {
        expect([389, 390, 394, 395].map((index) => Number.isNaN(series[index]))).toEqual([
          false,
          true,
          true,
          false,
        ]);
      }
    },
  );
});

describe('a stock locked at its circuit', () => {
  const price = 503.85;
  const locked = createCandles(Array(200).fill(price));
  const lockedAfterTrading = createCandles([...generateBars(100, 3), ...Array(120).fill(price)]);

  test.each([
    ['rsi', 50],
    ['stoch', 50],
    ['fastStoch', 50],
    ['stochRsi', 50],
    ['mfi', 50],
    ['ultimate', 50],
    ['imi', 50],
    ['williamsR', -50],
    ['cci', 0],
    ['cmo', 0],
    ['tsi', 0],
    ['smi', 0],
    ['fisher', 0],
    ['zScore', 0],
    ['adx', 0],
    ['bbPercentB', 0.5],
    ['deMarker', 0.5],
  ])('%s takes its neutral value of %p', (key, neutral) => {
    for (const series of Object.values(computeValues(key, locked)))
      expect(series.at(-1)).toBe(neutral);
  });

  test.each(['sma', 'wma', 'hma', 'vwma', 'trima', 'alma', 'linReg', 'vwap', 'bbands'])(
    '%s is exactly the price, so the close is neither above nor below it',
    (key) => {
      for (const series of Object.values(computeValues(key, lockedAfterTrading))) {
        expect(new Set(series.slice(-50))).toEqual(new Set([price]));
      }
    },
  );

  test('Stochastic RSI does not magnify rounding noise in an unchanged RSI', () => {
    expect(new Set(computeValues('stochRsi', lockedAfterTrading).k.slice(-50))).toEqual(
      new Set([50]),
    );
  });
});

describe('after 200,000 bars of far larger values', () => {
  const barCount = 200_000;
  const candles = allocateCandles(barCount);
  const source = Float64Array.from(
    range(barCount),
    (index) => (index < barCount - 50 ? 1e9 : 1) * (2 + Math.sin(index)),
  );
  const window = [...source.slice(-20)];
  const windowMean = mean(window);

  test.each([
    ['sum', sum(window)],
    ['sma', windowMean],
    ['wma', sum(window.map((value, index) => value * (index + 1))) / sum(range(1, 21))],
    ['variance', mean(window.map((value) => (value - windowMean) ** 2))],
  ])('%s carries no accumulated rounding error', (key, expected) => {
    const { value } = computeValues(key, candles, { params: [20], source });

    expectSeriesCloseTo(value.slice(-1), [expected], 12);
  });
});

test('McGinley Dynamic does not overshoot the price after a split', () => {
  const { value } = computeValues('mcGinley', createCandles([1000, 1000, 100]), { params: [2] });

  expect(value[2]).toBe(100);
});

test('a range that equals an earlier one in ticks is not the narrowest', () => {
  // In floating point, 100.1 - 100 is less than 50.1 - 50.
  const candles = createCandles([
    [50, 50.1, 50, 50],
    [100, 100.1, 100, 100],
  ]);

  expect(computeValues('narrowRange', candles, { params: [2] }).value[1]).toBe(0);
});
