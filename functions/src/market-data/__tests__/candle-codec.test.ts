import {
  allocateCandles,
  type CandleRow,
  createCandlesFromRows,
  MINUTE_MS,
} from '@candlewright/core/market';
import fc from 'fast-check';

import { packCandles, unpackCandles } from '../candle-cache/candle-codec';

const OPEN_TIME = Date.parse('2026-12-09T09:15:00+05:30');

function expectRoundTrip(rows: CandleRow[]) {
  const candles = createCandlesFromRows(rows);
  const { data, barCount } = packCandles(candles);
  const unpacked = allocateCandles(barCount);
  unpackCandles(data, unpacked);
  expect(unpacked).toEqual(candles);
}

describe('candle packing', () => {
  test.each([
    ['prices in paise', fc.integer({ min: 0, max: 20_000_000 }).map((paise) => paise / 100)],
    ['currency ticks', fc.integer({ min: 0, max: 60_000 }).map((ticks) => (ticks * 25) / 10_000)],
    ['integers beyond 32 bits', fc.integer({ min: -(2 ** 50), max: 2 ** 50 })],
    ['arbitrary doubles', fc.double().filter((value) => !Object.is(value, -0))],
  ])('reproduces %s exactly', (_name, value) => {
    const rows = fc.array(fc.tuple(value, value, value, value, value, value), { maxLength: 30 });
    fc.assert(fc.property(rows, expectRoundTrip), { seed: 1 });
  });

  test('reproduces a range without bars', () => {
    expectRoundTrip([]);
  });

  test('takes under 10 bytes for a typical minute bar', () => {
    const rows = Array.from({ length: 375 }, (_, index): CandleRow => {
      const price = (145_000 + ((index * 37) % 200)) / 100;
      return [OPEN_TIME + index * MINUTE_MS, price, price, price, price, (index * 7919) % 8000];
    });
    expect(packCandles(createCandlesFromRows(rows)).data.length).toBeLessThan(375 * 10);
  });

  test('rejects data whose length does not match the bar count', () => {
    const { data } = packCandles(createCandlesFromRows([[OPEN_TIME, 1, 2, 1, 2, 100]]));
    expect(() => unpackCandles(data.subarray(0, -1), allocateCandles(1))).toThrow('bytes');
  });
});
