import { range } from 'es-toolkit';
import fc from 'fast-check';

import {
  listEligibleBarIndices,
  prepareBacktest,
  simulateBacktest,
  simulateIsolatedTrades,
} from '..';

import { scenarioArbitrary } from './random-scenario';
import {
  buildInput,
  createDays,
  createDayScenario,
  createFlatBar,
  type Scenario,
} from './scenario';

function listEligibleBars(scenario: Scenario): number[] {
  const { rules, market, startTime, capital } = buildInput(scenario);
  const prepared = prepareBacktest(rules, market, startTime);
  return [...listEligibleBarIndices(prepared, prepared.instruments[0], capital)];
}

test("every eligible bar gives one isolated trade, which equals the backtest's from that bar", () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { rules, market, startTime, capital } = buildInput(scenario);
      const prepared = prepareBacktest(rules, market, startTime);
      const [instrument] = prepared.instruments;
      const expectedTrades = simulateBacktest(prepared, { capital }).trades.filter(
        ({ instrumentId }) => instrumentId === instrument.instrumentId,
      );
      const expectedBarTimes = new Set(expectedTrades.map(({ entryBarTime }) => entryBarTime));

      const entryBarIndices = listEligibleBarIndices(prepared, instrument, capital);
      const trades = simulateIsolatedTrades(prepared, { ...instrument, entryBarIndices }, capital);

      expect(trades).toHaveLength(entryBarIndices.length);
      expect(trades.filter(({ entryBarTime }) => expectedBarTimes.has(entryBarTime))).toEqual(
        expectedTrades,
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('an unaffordable bar and the last bar are not eligible', () => {
  const scenario = createDayScenario([90, 110, 100, 90].map((price) => createFlatBar(price)));
  expect(listEligibleBars({ ...scenario, capital: 100 })).toEqual([0, 2]);
});

test("a contract's last holding day and expiry day are not eligible", () => {
  const days = createDays(range(6).map(() => createFlatBar(100)));
  expect(listEligibleBars({ candles: { 'MCX:CRUDEOIL:2025-01-09': { '1D': days } } })).toEqual([
    0, 1, 4,
  ]);
});
