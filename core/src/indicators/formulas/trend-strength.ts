import type { Candles } from '../../market';
import type { IndicatorValues } from '../indicator-definition';
import {
  computeAbsolute,
  computeBarsSinceHighest,
  computeBarsSinceLowest,
  computeHighest,
  computeLogarithm,
  computeLowest,
  computeRollingSum,
  divideSeries,
  lagSeries,
  scaleSeries,
  subtractSeries,
} from '../kernels';

import { computeTrueRange } from './bar-prices';

export function computeAroon(
  { high, low }: Candles,
  period: number,
): IndicatorValues<'up' | 'down'> {
  const computeRecency = (barsSince: Float64Array): Float64Array =>
    convertToPercentOfPeriod(scaleSeries(barsSince, -1, period), period);
  return {
    up: computeRecency(computeBarsSinceHighest(high, period + 1)),
    down: computeRecency(computeBarsSinceLowest(low, period + 1)),
  };
}

export function computeAroonOscillator({ high, low }: Candles, period: number): Float64Array {
  const barCounts = subtractSeries(
    computeBarsSinceLowest(low, period + 1),
    computeBarsSinceHighest(high, period + 1),
  );
  return convertToPercentOfPeriod(barCounts, period);
}

/** Divides last, so that a level such as 50 or 100 is exact and compares as users expect. */
function convertToPercentOfPeriod(barCounts: Float64Array, period: number): Float64Array {
  const result = new Float64Array(barCounts.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = (100 * barCounts[index]) / period;
  }
  return result;
}

export function computeVortex(candles: Candles, period: number): IndicatorValues<'plus' | 'minus'> {
  const totalRange = computeRollingSum(computeTrueRange(candles), period);
  const computeLine = (from: Float64Array, to: Float64Array): Float64Array => {
    const movement = computeAbsolute(subtractSeries(to, lagSeries(from)));
    return divideSeries(computeRollingSum(movement, period), totalRange);
  };
  return {
    plus: computeLine(candles.low, candles.high),
    minus: computeLine(candles.high, candles.low),
  };
}

export function computeChoppiness(candles: Candles, period: number): Float64Array {
  const totalRange = computeRollingSum(computeTrueRange(candles), period);
  const netRange = subtractSeries(
    computeHighest(candles.high, period),
    computeLowest(candles.low, period),
  );
  return scaleSeries(computeLogarithm(divideSeries(totalRange, netRange)), 100 / Math.log(period));
}
