import { countBy, range, sum, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { calculateBeatenPct } from '..';
import {
  type Bar,
  createDays,
  createDayScenario,
  createFlatBar,
  ENTRY,
  EXIT,
  OTHER_STOCK,
  STOCK,
} from '../../simulation/__tests__/scenario';
import { rankAgainstChance } from '../chance';
import { buildHistogram } from '../distribution';
import { RandomRunSampler } from '../random-runs';
import { chooseRunCount } from '../run-count';
import { createSeededGenerator } from '../seeded-generator';
import { drawTimePermutation, permuteIndices } from '../time-permutation';

import { checkScenario, createBaseline, createWalkScenario, generateWalk } from './luck-scenario';

const WALKS = [5, 20, 40].map((tradeCount, seed) => generateWalk({ seed, tradeCount }));

test('a permutation maps a timeline onto itself', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 1, max: 300 }), (seed, length) => {
      const indices = range(length);
      const permutation = drawTimePermutation(xoroshiro128plus(seed));
      expect([...permuteIndices(permutation, indices, length)]).toEqual(indices);
    }),
    { seed: 1 },
  );
});

test('an entry is equally likely to move to any bar', () => {
  const generator = createSeededGenerator();
  const destinations = range(20_000).map(
    () => permuteIndices(drawTimePermutation(generator), [3], 10)[0],
  );
  const counts = Object.values(countBy(destinations, (index) => index));
  expect(counts).toHaveLength(10);
  // The binomial standard deviation is 42.
  for (const count of counts) expect(Math.abs(count - 2000)).toBeLessThan(170);
});

test.each([
  ['no account limit', {}],
  ['one open trade at most', { maxOpenTrades: 1 }],
  ['trades that last most of the range', { stopLossPct: 25, targetPct: 25 }],
])("every random run makes the backtest's number of trades, with %s", (_, rules) => {
  const baseline = createBaseline(createWalkScenario(WALKS, rules));
  const sampler = new RandomRunSampler(baseline);
  const tradeCounts = sampler.drawRuns(50).map(({ tradeCount }) => tradeCount);
  expect(uniq(tradeCounts)).toEqual([baseline.report.trades.length]);
});

describe('when only the first instrument had signals', () => {
  const signalBars = range(20).flatMap(() => [createFlatBar(100, ENTRY), createFlatBar(100, EXIT)]);
  const idleBars = range(40).map((index) => createFlatBar(100 + index));

  /** Only the other instrument rises, so a run gains if it traded there. */
  function calculateTradeShare(otherId: string, otherBars: Bar[]): number {
    const candles = {
      [STOCK]: { '1D': createDays(signalBars) },
      [otherId]: { '1D': createDays(otherBars) },
    };
    const sampler = new RandomRunSampler(createBaseline({ candles }));
    return sampler.drawRuns(400).filter(({ pnl }) => pnl > 0).length / 400;
  }

  test('a second stock gets half of the random entries', () => {
    expect(calculateTradeShare(OTHER_STOCK, idleBars)).toBeCloseTo(0.5, 1);
  });

  test('a stock with a much shorter history gets none', () => {
    expect(calculateTradeShare(OTHER_STOCK, idleBars.slice(30))).toBe(0);
  });

  test('an instrument of another exchange gets none', () => {
    expect(calculateTradeShare('MCX:CRUDEOIL:2025-12-18', idleBars)).toBe(0);
  });
});

test('on a flat price every random run pays the same costs, so none is beaten', async () => {
  const signals = range(10).flatMap(() => [ENTRY, 0, 0, 0, EXIT, ENTRY, EXIT]);
  const { chance, returnPct } = await checkScenario(
    createDayScenario(signals.map((signal) => createFlatBar(100, signal))),
  );
  expect(returnPct).toBeLessThan(0);
  expect(chance.beatenCount).toBe(0);
  expect(chance.histogram.min).toBeCloseTo(returnPct, 10);
  expect(chance.histogram.max).toBeCloseTo(returnPct, 10);
});

test('100 bars are enough for nearly all of 1,000 runs to differ', () => {
  const generator = createSeededGenerator();
  const entriesByRun = range(1000).map(() =>
    permuteIndices(drawTimePermutation(generator), range(0, 100, 7), 100).join(),
  );
  expect(uniq(entriesByRun).length).toBeGreaterThan(900);
});

test('a random trade has the exits and the size of the trade that it replaces', () => {
  // From any entry, the next day opens 10% higher, beyond the target of 4%.
  const bars = range(10).map((index) => createFlatBar(100 * 1.1 ** index, index === 0 ? ENTRY : 0));
  const sampler = new RandomRunSampler(createBaseline(createDayScenario(bars)));
  for (const run of sampler.drawRuns(20)) {
    expect(run).toMatchObject({ pnl: expect.closeTo(10), holdBars: 1 });
  }
});

test('the same backtest gives the same result', async () => {
  const scenario = createWalkScenario([1, 2].map((seed) => generateWalk({ seed, tradeCount: 2 })));
  expect(await checkScenario(scenario)).toEqual(await checkScenario(scenario));
});

test('an ordinary backtest is ranked among 1,000 runs', async () => {
  const { chance } = await checkScenario(createWalkScenario([WALKS[0]]));
  expect([chance.runCount, sum(chance.histogram.counts)]).toEqual([1000, 1000]);
});

test.each([
  { tradeCount: 250, eligibleBarCount: 400_000, expectedCount: 1000 },
  { tradeCount: 20_000, eligibleBarCount: 400_000, expectedCount: 1000 },
  { tradeCount: 3000, eligibleBarCount: 5_000_000, expectedCount: 600 },
  { tradeCount: 200_000, eligibleBarCount: 5_000_000, expectedCount: 200 },
])(
  '$tradeCount trades in $eligibleBarCount bars get $expectedCount runs',
  ({ expectedCount, ...workload }) => {
    expect(chooseRunCount({ ...workload, stepsPerTrade: 100 })).toBe(expectedCount);
  },
);

describe('a gain of ₹20 over 40 bars, with ₹10 of costs on a capital of ₹1,000', () => {
  function rankAmong(pnlByRun: number[], holdBars: number) {
    const runs = pnlByRun.map((pnl) => ({ pnl, holdBars }));
    return rankAgainstChance([{ pnl: 20, costs: 10, holdBars: 40 }], runs, 1000);
  }

  test('does not beat a run that ties', () => {
    expect(rankAmong([30, -10, 20, 0, 10], 40).beatenCount).toBe(3);
  });

  test('is compared with runs that pay the same costs', () => {
    expect(rankAmong([0, 30, 60], 40).medianReturnPct).toBe(2);
  });

  test('scales runs held a quarter as long to four times their mean and twice their spread', () => {
    // 5 ± 10 becomes 20 ± 20, less costs.
    expect(rankAmong([-5, 15], 10)).toMatchObject({
      exposureScale: 4,
      beatenCount: 1,
      histogram: { min: -1, max: 3 },
    });
  });

  test('never scales down runs that were held longer', () => {
    expect(rankAmong([-30, 30], 160)).toMatchObject({ exposureScale: 1, beatenCount: 1 });
  });
});

test('beating 949 of 1,000 runs is 94%', () => {
  expect(calculateBeatenPct({ beatenCount: 949, runCount: 1000 })).toBe(94);
});

test('a histogram puts the largest value in its last bin', () => {
  expect(buildHistogram([0, 1, 1.9, 2, 6], 3)).toEqual({ min: 0, max: 6, counts: [3, 1, 1] });
});
