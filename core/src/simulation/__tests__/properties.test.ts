import { mapValues, mean, meanBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { prepareBacktest, simulateBacktest } from '..';
import { MINUTE_MS, sliceCandlesByTime } from '../../market';

import { simulateNaively } from './naive-simulator';
import { createUniformSource, MINUTE_TIMES, scenarioArbitrary } from './random-scenario';
import {
  type Bar,
  buildInput,
  createMinutes,
  createMinuteScenario,
  ENTRY,
  runDeployment,
  type Scenario,
  simulate,
} from './scenario';

const SEED = 20250106;
const minuteArbitrary = fc.constantFrom(...MINUTE_TIMES);

function listClosedTrades(scenario: Scenario) {
  return simulate(scenario).trades.filter(({ exitReason }) => exitReason !== 'end');
}

function truncateScenario(scenario: Scenario, asOf: number): Scenario {
  const candles = mapValues(scenario.candles, (byTimeframe) => ({
    '1m': sliceCandlesByTime(byTimeframe['1m']!, 0, asOf),
  }));
  return { ...scenario, candles, asOf };
}

test('the simulator agrees with a naive minute-by-minute loop', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      expect(listClosedTrades(scenario)).toMatchObject(simulateNaively(scenario));
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('appending bars changes no closed trade', () => {
  fc.assert(
    fc.property(scenarioArbitrary, minuteArbitrary, (scenario, asOf) => {
      const earlierTrades = listClosedTrades(truncateScenario(scenario, asOf));
      expect(listClosedTrades(scenario).slice(0, earlierTrades.length)).toEqual(earlierTrades);
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test("a deployment gives the backtest's trades, whichever runs are skipped or repeated", () => {
  const runTimesArbitrary = fc.array(minuteArbitrary, {
    minLength: 20,
    maxLength: 150,
    size: 'max',
  });
  fc.assert(
    fc.property(scenarioArbitrary, runTimesArbitrary, (scenario, times) => {
      const runTimes = [...times, MINUTE_TIMES.at(-1)! + MINUTE_MS].sort(
        (left, right) => left - right,
      );
      const { events } = runDeployment(scenario, runTimes);
      const trades = events.flatMap((event) => (event.type === 'exit' ? [event.trade] : []));
      expect(trades).toEqual(listClosedTrades(scenario));
    }),
    { seed: SEED, numRuns: 25 },
  );
});

test('a rerun of part of a prepared backtest with other levels equals a fresh backtest', () => {
  fc.assert(
    fc.property(scenarioArbitrary, minuteArbitrary, minuteArbitrary, (scenario, ...bounds) => {
      const [startTime, endTime] = [Math.min(...bounds), Math.max(...bounds)];
      const levels = { stopLossPct: 0.5, targetPct: 0.4 };
      const { rules, market, capital, startTime: fullStartTime } = buildInput(scenario);
      const prepared = prepareBacktest(rules, market, fullStartTime);
      const rerun = simulateBacktest(
        { ...prepared, rules: { ...rules, ...levels }, startTime, endTime },
        { capital },
      );
      expect(rerun).toEqual(
        simulate({
          ...truncateScenario(scenario, endTime),
          rules: { ...rules, ...levels },
          startTime,
        }),
      );
    }),
    { seed: SEED, numRuns: 100 },
  );
});

/** Each minute is 100 ticks of ±0.001, so that a price overshoots a level by next to nothing. */
function generateDriftlessBars(barCount: number): Bar[] {
  const drawUniform = createUniformSource(SEED);
  let price = 100;
  return range(barCount).map(() => {
    const ticks = [price, ...range(100).map(() => (price += drawUniform() < 0.5 ? 0.001 : -0.001))];
    return [ticks[0], Math.max(...ticks), Math.min(...ticks), price, ENTRY];
  });
}

test('no mix of stops earns a significant gross profit on a driftless walk', () => {
  const minutes = createMinutes(generateDriftlessBars(12_000));
  const { rules, market, capital, startTime } = buildInput(
    createMinuteScenario(minutes, { windowStart: '00:00', windowEnd: '23:59' }),
  );
  const prepared = prepareBacktest(rules, market, startTime);
  const distanceArbitrary = fc.constantFrom(0.01, 0.02, 0.04, 0.08);
  const levelsArbitrary = fc.record(
    {
      side: fc.constantFrom('buy', 'sell'),
      stopLossPct: distanceArbitrary,
      targetPct: distanceArbitrary,
      trailingSlPct: distanceArbitrary,
    },
    { requiredKeys: ['side', 'stopLossPct', 'targetPct'] },
  );
  fc.assert(
    fc.property(levelsArbitrary, (levels) => {
      const { trades } = simulateBacktest(
        { ...prepared, rules: { ...rules, ...levels } },
        { capital },
      );
      const returns = trades.map((trade) => trade.pnlPct);
      const meanReturn = mean(returns);
      const standardError = Math.sqrt(
        meanBy(returns, (value) => (value - meanReturn) ** 2) / returns.length,
      );
      expect(returns.length).toBeGreaterThan(100);
      expect(meanReturn / standardError).toBeLessThan(3.5);
    }),
    { seed: SEED, numRuns: 60 },
  );
});
