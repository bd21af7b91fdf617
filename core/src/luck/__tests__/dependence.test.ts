import { DISTANT_LEVELS } from '../../metrics/__tests__/compute-report';
import {
  type Bar,
  createDayScenario,
  createFlatBar,
  createTwoStockScenario,
  ENTRY,
  EXIT,
  OTHER_STOCK,
  type Scenario,
} from '../../simulation/__tests__/scenario';
import { measureDependence } from '../dependence';

import { createBaseline } from './luck-scenario';

/** Each trade buys one share at ₹100. */
function createTradeBars(exitPrices: number[]): Bar[] {
  return exitPrices.flatMap((price) => [createFlatBar(100, ENTRY), createFlatBar(price, EXIT)]);
}

function measureScenario(scenario: Scenario) {
  return measureDependence(createBaseline(scenario));
}

function computeNetReturnPct(bars: Bar[]): number {
  return createBaseline(createDayScenario(bars, DISTANT_LEVELS)).report.summary.net.returnPct;
}

test('without the best instrument, the return is that of the rest', () => {
  const bars = createTradeBars([130, 90]);
  const scenario = createTwoStockScenario(bars, createTradeBars([200, 150]), DISTANT_LEVELS);
  expect(measureScenario(scenario).withoutBestInstrument).toEqual({
    instrumentId: OTHER_STOCK,
    returnPct: computeNetReturnPct(bars),
  });
});

test('without the best instrument, a signal that it had blocked is taken', () => {
  const blockedBars = [createFlatBar(100), ...createTradeBars([70])];
  const bestBars = [createFlatBar(100, ENTRY), createFlatBar(100), createFlatBar(200, EXIT)];
  const scenario = createTwoStockScenario(blockedBars, bestBars, {
    ...DISTANT_LEVELS,
    maxOpenTrades: 1,
  });
  expect(measureScenario(scenario).withoutBestInstrument?.returnPct).toBe(
    computeNetReturnPct(blockedBars),
  );
});

test('a single instrument is not removed', () => {
  expect(
    measureScenario(createDayScenario(createTradeBars([103]))).withoutBestInstrument,
  ).toBeNull();
});

test('without the five best of seven trades, the return is that of the worst two', () => {
  const scenario = createDayScenario(
    createTradeBars([150, 80, 170, 160, 110, 190, 140]),
    DISTANT_LEVELS,
  );
  expect(measureScenario(scenario).withoutBestTradesReturnPct).toBeCloseTo(
    computeNetReturnPct(createTradeBars([80, 110])),
    12,
  );
});

test('an entry at the next open misses the overnight gap', () => {
  const scenario = createDayScenario(
    [createFlatBar(100, ENTRY), createFlatBar(150), createFlatBar(160, EXIT)],
    DISTANT_LEVELS,
  );
  expect(measureScenario(scenario).nextOpenReturnPct).toBe(
    computeNetReturnPct([createFlatBar(150, ENTRY), createFlatBar(160, EXIT)]),
  );
});
