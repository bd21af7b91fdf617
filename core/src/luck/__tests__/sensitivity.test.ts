import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import {
  BASELINE_CELL,
  computeLuckResult,
  getCellIndex,
  getCellLevels,
  GRID_CELLS,
  type Sensitivity,
} from '..';
import { parseExchangeDate } from '../../market';
import { computeReport } from '../../metrics/__tests__/compute-report';
import {
  buildInput,
  createDays,
  createFlatBar,
  createMinutes,
  createMinuteScenario,
  ENTRY,
  type Scenario,
  STOCK,
} from '../../simulation/__tests__/scenario';
import { strategyRulesSchema } from '../../strategies';

import { checkScenario, createBaseline, createWalkScenario, generateWalk } from './luck-scenario';

const SCENARIO = createWalkScenario([1, 2].map((seed) => generateWalk({ seed }).slice(0, 100)));

const levelsArbitrary = fc
  .record({
    stopLossPct: fc.double({ min: 1e-6, max: 100, noNaN: true }),
    targetPct: fc.double({ min: 1e-6, max: 1e4, noNaN: true }),
    trailingShare: fc.double({ min: 0.01, max: 1, noNaN: true }),
  })
  .map(({ trailingShare, ...levels }) => ({
    ...levels,
    trailingSlPct: levels.stopLossPct * trailingShare,
  }));

describe('the grid', () => {
  test('runs from 0.1 to 2 times the stop, in values that a person would type', () => {
    const stops = GRID_CELLS.map(
      (cell) => getCellLevels({ stopLossPct: 0.7, targetPct: 4 }, cell).stopLossPct,
    );
    expect(uniq(stops)).toEqual([
      0.07, 0.14, 0.21, 0.28, 0.35, 0.42, 0.49, 0.56, 0.63, 0.7, 0.77, 0.84, 0.91, 0.98, 1.05, 1.12,
      1.19, 1.26, 1.33, 1.4,
    ]);
  });

  test('scales a trailing stop with the stop', () => {
    const levels = getCellLevels(
      { stopLossPct: 2, trailingSlPct: 1, targetPct: 4 },
      { stopIndex: 0, targetIndex: 19 },
    );
    expect(levels).toEqual({ stopLossPct: 0.2, trailingSlPct: 0.1, targetPct: 8 });
  });

  test('caps stops at 100%', () => {
    const levels = getCellLevels(
      { stopLossPct: 80, trailingSlPct: 60, targetPct: 80 },
      { stopIndex: 19, targetIndex: 19 },
    );
    expect(levels).toEqual({ stopLossPct: 100, trailingSlPct: 100, targetPct: 160 });
  });

  test("holds the strategy's own values exactly", () => {
    fc.assert(
      fc.property(levelsArbitrary, (levels) => {
        expect(getCellLevels(levels, BASELINE_CELL)).toEqual(levels);
      }),
      { seed: 1 },
    );
  });

  test('holds only valid strategies', () => {
    const { rules } = buildInput(SCENARIO);
    fc.assert(
      fc.property(levelsArbitrary, fc.constantFrom(...GRID_CELLS), (levels, cell) => {
        expect(
          strategyRulesSchema.safeParse({ ...rules, ...getCellLevels(levels, cell) }).error,
        ).toBeUndefined();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('the map of 100 weekdays from 6 January 2025', () => {
  const splitTime = parseExchangeDate('2025-04-12');
  const cells = [
    ["the strategy's own cell", BASELINE_CELL, { stopLossPct: 3, targetPct: 3 }],
    ['another cell', { stopIndex: 4, targetIndex: 19 }, { stopLossPct: 1.5, targetPct: 6 }],
  ] as const;
  let sensitivity: Sensitivity;

  beforeAll(async () => {
    sensitivity = (await checkScenario(SCENARIO)).sensitivity!;
  });

  function runOrdinaryBacktest({ rules, ...period }: Partial<Scenario>) {
    const { summary, trades } = computeReport({
      ...SCENARIO,
      ...period,
      rules: { ...SCENARIO.rules, ...rules },
    });
    expect(trades.length).toBeGreaterThan(0);
    return { returnPct: summary.net.returnPct, tradeCount: trades.length };
  }

  test('splits after the 70th day', () => {
    expect(sensitivity).toMatchObject({
      inSample: { to: '2025-04-11' },
      outOfSample: { from: '2025-04-12' },
    });
  });

  test.each(cells)('%s equals an ordinary backtest of the first 70 days', (_, cell, rules) => {
    expect(sensitivity.inSample.outcomes[getCellIndex(cell)]).toEqual(
      runOrdinaryBacktest({ rules, asOf: splitTime }),
    );
  });

  test.each(cells)('%s equals an ordinary backtest of the last 30 days', (_, cell, rules) => {
    expect(sensitivity.outOfSample.outcomes[getCellIndex(cell)]).toEqual(
      runOrdinaryBacktest({ rules, startTime: splitTime }),
    );
  });

  test('prices in the last 30 days have no effect on the in-sample cells', async () => {
    const otherEnding = generateWalk({ seed: 9 }).slice(0, 30);
    const walks = [1, 2].map((seed) => [...generateWalk({ seed }).slice(0, 70), ...otherEnding]);
    const result = await checkScenario(createWalkScenario(walks));
    expect(result.sensitivity?.inSample).toEqual(sensitivity.inSample);
  });
});

test('a backtest of a single day has no map', async () => {
  const minutes = createMinutes([createFlatBar(100, ENTRY), createFlatBar(101)]);
  expect((await checkScenario(createMinuteScenario(minutes))).sensitivity).toBeNull();
});

test('a 1D trailing stop is followed in sample on minutes older than those the backtest used', async () => {
  const days = createDays(range(300).map((index) => createFlatBar(100, index === 0 ? ENTRY : 0)));
  const minutes = createMinutes([createFlatBar(103), [103, 103, 100, 100]], '2025-01-07 10:00');
  const scenario = { rules: { trailingSlPct: 1 }, asOf: parseExchangeDate('2026-02-28') };
  const createMinuteHistory = (asOf: number) => ({
    ...scenario,
    asOf,
    candles: { [STOCK]: { '1D': days, '1m': minutes } },
  });

  const { sensitivity } = await computeLuckResult(
    createBaseline({ ...scenario, candles: { [STOCK]: { '1D': days } } }),
    {
      loadMarket: async (endTime) => buildInput(createMinuteHistory(endTime)).market,
      onProgress: async () => {},
    },
  );

  const expected = computeReport(
    createMinuteHistory(parseExchangeDate(sensitivity!.outOfSample.from)),
  );
  expect(expected.trades).toMatchObject([{ exitReason: 'trailing' }]);
  expect(sensitivity!.inSample.outcomes[getCellIndex(BASELINE_CELL)]?.returnPct).toBe(
    expected.summary.net.returnPct,
  );
});
