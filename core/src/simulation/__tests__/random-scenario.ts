import { range } from 'es-toolkit';
import fc from 'fast-check';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { parseTime } from '../../calendar/__tests__/exchange-times';
import { type CandleRow, type Candles, createCandlesFromRows, MINUTE_MS } from '../../market';

import { ENTRY, EXIT, type Scenario } from './scenario';

const INSTRUMENT_IDS = ['NSE:GAMMA', 'NSE:ALPHA', 'NSE:BETA'];

/** The first two hours of three days. */
export const MINUTE_TIMES = ['2025-01-30', '2025-01-31', '2025-02-03'].flatMap((date) =>
  range(parseTime(`${date} 09:15`), parseTime(`${date} 11:15`), MINUTE_MS),
);

export function createUniformSource(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat64(generator);
}

/** Returns a walk with price gaps, missing minutes and random signals. */
function generateMinutes(drawUniform: () => number): Candles {
  let close = 50 + 100 * drawUniform();
  const rows = MINUTE_TIMES.map((time): CandleRow => {
    const open = close * (1 + 0.002 * (drawUniform() - 0.5));
    close = open * (1 + 0.006 * (drawUniform() - 0.5));
    const high = Math.max(open, close) * (1 + 0.002 * drawUniform());
    const low = Math.min(open, close) * (1 - 0.002 * drawUniform());
    const signal = (drawUniform() < 0.12 ? ENTRY : 0) + (drawUniform() < 0.02 ? EXIT : 0);
    return [time, open, high, low, close, signal];
  });
  const missingShare = drawUniform() < 0.5 ? 0.01 : 0.3;
  return createCandlesFromRows(rows.filter(() => drawUniform() >= missingShare));
}

function createOptional<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc
  .record({
    seed: fc.integer(),
    capital: fc.constantFrom(300, 10_000),
    rules: fc.record({
      timeframe: fc.constantFrom('1m', '5m', '15m'),
      side: fc.constantFrom('buy', 'sell'),
      stopLossPct: fc.constantFrom(0.3, 0.8, 3),
      targetPct: fc.constantFrom(0.1, 0.6, 4),
      trailingSlPct: createOptional(fc.constantFrom(0.2, 0.3)),
      sizing: fc.record({
        type: fc.constant('capitalPct' as const),
        value: fc.constantFrom(30, 45),
      }),
      maxOpenTrades: fc.integer({ min: 1, max: 3 }),
      windowStart: fc.constantFrom('09:15', '09:30', '09:52'),
      windowEnd: fc.constantFrom('10:45', '11:02', '11:10'),
      holdOvernight: fc.boolean(),
      maxEntriesPerDay: createOptional(fc.integer({ min: 1, max: 5 })),
      dailyLossLimit: createOptional(fc.constantFrom(1, 20)),
    }),
  })
  .map(({ seed, ...settings }) => {
    const drawUniform = createUniformSource(seed);
    const entries = INSTRUMENT_IDS.map((id) => [id, { '1m': generateMinutes(drawUniform) }]);
    return { ...settings, candles: Object.fromEntries(entries) };
  });
