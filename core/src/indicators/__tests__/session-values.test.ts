import { parseTime } from '../../calendar/__tests__/exchange-times';
import { type Candles, createCandlesFromRows } from '../../market';

import { computeValues } from './indicator-fixtures';

function createCandlesAt(pricesByTime: Record<string, number>): Candles {
  return createCandlesFromRows(
    Object.entries(pricesByTime).map(([time, price]) => [
      parseTime(time),
      price,
      price,
      price,
      price,
      1,
    ]),
  );
}

test('the opening range completes by the clock when its last bar is absent', () => {
  const candles = createCandlesAt({
    '2024-01-01 09:15': 100,
    '2024-01-01 09:20': 102,
    '2024-01-01 09:35': 110,
  });

  expect([...computeValues('openingRange', candles, { params: [15] }).high]).toEqual([
    NaN,
    NaN,
    102,
  ]);
});

test.each(['30m', '1D'] as const)(
  'a 15-minute opening range is missing on %s bars',
  (timeframe) => {
    const candles = createCandlesAt({ '2024-01-01 09:15': 100 });

    expect(computeValues('openingRange', candles, { params: [15], timeframe }).high[0]).toBeNaN();
  },
);

test('the previous day on a Monday is Friday', () => {
  const candles = createCandlesAt({ '2024-01-05 15:25': 100, '2024-01-08 09:15': 105 });

  expect(computeValues('prevDayClose', candles).value[1]).toBe(100);
});

test('a day ends at midnight in exchange time, not in UTC', () => {
  const candles = createCandlesAt({
    '2024-01-01 09:00': 100,
    '2024-01-01 23:50': 101,
    '2024-01-02 00:00': 102,
  });

  expect([...computeValues('dayOpen', candles).value]).toEqual([100, 100, 102]);
});

test('on day bars the previous day is the previous bar', () => {
  const candles = createCandlesAt({
    '2024-01-01 00:00': 100,
    '2024-01-02 00:00': 101,
    '2024-01-03 00:00': 102,
  });

  expect([...computeValues('prevDayHigh', candles, { timeframe: '1D' }).value]).toEqual([
    NaN,
    100,
    101,
  ]);
});
