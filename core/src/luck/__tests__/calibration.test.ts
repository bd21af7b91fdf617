import { mean, meanBy, range } from 'es-toolkit';

import { calculateBeatenPct } from '..';
import { type Scenario, simulate } from '../../simulation/__tests__/scenario';
import { rankAgainstChance } from '../chance';
import { RandomRunSampler } from '../random-runs';

import { createBaseline, createWalkScenario, generateWalk } from './luck-scenario';

const SEEDS = range(200);
/** Keeps the tests quick. Beating 95% of 39 runs is 2 ranks out of 40, so luck still does it 5% of the time. */
const RUN_COUNT = 39;

function beatsChance(scenario: Scenario): boolean {
  const baseline = createBaseline(scenario);
  const sampler = new RandomRunSampler(baseline);
  const runs = sampler.drawRuns(RUN_COUNT);
  return (
    calculateBeatenPct(
      rankAgainstChance(baseline.report.trades, runs, baseline.settings.capital),
    ) >= 95
  );
}

function calculatePassRate(scenarios: Scenario[]): number {
  return scenarios.filter(beatsChance).length / scenarios.length;
}

test('with no edge, at most 10% of random walks beat 95% of the random runs', () => {
  const scenarios = SEEDS.map((seed) => createWalkScenario([generateWalk({ seed })]));
  expect(calculatePassRate(scenarios)).toBeLessThanOrEqual(0.1);
});

test('instruments that move and signal together do not make luck look like an edge', () => {
  const scenarios = SEEDS.map((seed) => {
    const walk = generateWalk({ seed, tradeCount: 10 });
    return createWalkScenario([walk, walk, walk, walk]);
  });
  expect(calculatePassRate(scenarios)).toBeLessThanOrEqual(0.1);
});

test('buying dips and holding until they recover is not mistaken for an edge', () => {
  const left = { key: 'rsi', params: [14] };
  const scenarios = SEEDS.map((seed) =>
    createWalkScenario(
      range(5).map((index) =>
        generateWalk({ seed: 5 * seed + index, tradeCount: 30 }).slice(0, 300),
      ),
      {
        entry: { op: 'and', items: [{ left, comparator: 'lt', right: 30 }] },
        exit: { op: 'and', items: [{ left, comparator: 'gt', right: 50 }] },
        stopLossPct: 10,
        targetPct: 20,
      },
    ),
  );
  expect(calculatePassRate(scenarios)).toBeLessThanOrEqual(0.1);
});

describe('with a planted edge', () => {
  const scenarios = SEEDS.map((seed) =>
    createWalkScenario([generateWalk({ seed, hasEdge: true })]),
  );

  test('the walks have 100 trades each, gaining half a standard deviation on average', () => {
    const gains = scenarios
      .flatMap((scenario) => simulate(scenario).trades)
      .map(({ pnlPct }) => pnlPct);
    const meanGain = mean(gains);
    const deviation = Math.sqrt(meanBy(gains, (gain) => (gain - meanGain) ** 2));
    expect(gains).toHaveLength(100 * SEEDS.length);
    expect(meanGain / deviation).toBeCloseTo(0.5, 1);
  });

  test('at least 80% of the walks beat 95% of the random runs', () => {
    expect(calculatePassRate(scenarios)).toBeGreaterThanOrEqual(0.8);
  });
});
