import { range } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { computeBaseline, computeLuckResult } from '..';
import { createCandlesFromRows } from '../../market';
import { DEFAULT_SLIPPAGE_PCT } from '../../metrics';
import {
  type Bar,
  buildInput,
  createDays,
  createFlatBar,
  ENTRY,
  type Scenario,
} from '../../simulation/__tests__/scenario';

/** Both the stop and the target. */
const LEVEL_PCT = 3;
const DAILY_VOLATILITY_PCT = 1.5;
/** Gives a mean gain of half a trade's standard deviation, which calibration.test.ts verifies. */
const EDGE_DRIFT_PCT = 0.29;
const SIGNAL_PROBABILITY = 0.1;
const DAY_TIMES = createDays(range(2500).map(() => createFlatBar(1))).time;

interface WalkOptions {
  seed: number;
  tradeCount?: number;
  hasEdge?: boolean;
}

/** Returns daily bars with signals at random. The price drifts only while a signal's trade is open. */
export function generateWalk({ seed, tradeCount = 100, hasEdge = false }: WalkOptions): Bar[] {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const drawNoisePct = () =>
    (uniformFloat64(generator) - 0.5) * Math.sqrt(12) * DAILY_VOLATILITY_PCT;
  const bars: Bar[] = [];
  let price = 1000;

  function addBar(driftPct: number, signal = 0) {
    const open = price;
    price *= 1 + (driftPct + drawNoisePct()) / 100;
    bars.push([open, Math.max(open, price), Math.min(open, price), price, signal]);
  }

  for (let tradeIndex = 0; tradeIndex < tradeCount; tradeIndex++) {
    while (uniformFloat64(generator) > SIGNAL_PROBABILITY) addBar(0);
    addBar(0, ENTRY);
    const entryPrice = price;
    while (Math.abs(price / entryPrice - 1) * 100 < LEVEL_PCT) addBar(hasEdge ? EDGE_DRIFT_PCT : 0);
  }
  return bars;
}

/** Unlike `createDays`, steps through the calendar once for all walks. */
function createWalkDays(bars: Bar[]) {
  return createCandlesFromRows(
    bars.map(([open, high, low, close, signal = 0], index) => [
      DAY_TIMES[index],
      open,
      high,
      low,
      close,
      signal,
    ]),
  );
}

export function createWalkScenario(walks: Bar[][], rules?: Scenario['rules']): Scenario {
  return {
    candles: Object.fromEntries(
      walks.map((bars, index) => [`NSE:WALK${index}`, { '1D': createWalkDays(bars) }]),
    ),
    rules: {
      stopLossPct: LEVEL_PCT,
      targetPct: LEVEL_PCT,
      sizing: { type: 'capitalPct', value: 10 },
      ...rules,
    },
    asOf: Date.parse('2040-01-01T00:00+05:30'),
  };
}

export function createBaseline(scenario: Scenario) {
  return computeBaseline({
    ...buildInput(scenario),
    brokerId: 'kite',
    slippagePct: DEFAULT_SLIPPAGE_PCT,
  });
}

export function checkScenario(scenario: Scenario) {
  return computeLuckResult(createBaseline(scenario), {
    loadMarket: async (asOf) => buildInput({ ...scenario, asOf }).market,
    onProgress: async () => {},
  });
}
