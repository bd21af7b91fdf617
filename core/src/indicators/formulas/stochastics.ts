import type { Candles } from '../../market';
import type { IndicatorValues } from '../indicator-definition';
import {
  computeEma,
  computeHighest,
  computeLowest,
  computeMidpoint,
  divideSeries,
  fillForward,
  findFirstValueIndex,
  maskBefore,
  type PeriodKernel,
  smoothExponentially,
  subtractSeries,
} from '../kernels';

import { computeMedianPrice, type HighLowClose } from './bar-prices';

/** Returns where the close is in the window's range, from 0 at the low to 100 at the high. */
export function computeStochastic(
  { high, low, close }: HighLowClose,
  period: number,
  neutral = 50,
): Float64Array {
  const lowest = computeLowest(low, period);
  const range = subtractSeries(computeHighest(high, period), lowest);
  return divideSeries(subtractSeries(close, lowest), range, { scale: 100, neutral });
}

export function computeSeriesStochastic(
  values: Float64Array,
  period: number,
  neutral?: number,
): Float64Array {
  return computeStochastic({ high: values, low: values, close: values }, period, neutral);
}

/** Adds the %D line. As in TA-Lib, %K is missing until %D has a value. */
export function buildStochasticLines(
  k: Float64Array,
  dPeriod: number,
  computeAverage: PeriodKernel,
): IndicatorValues<'k' | 'd'> {
  const d = computeAverage(k, dPeriod);
  return { k: maskBefore(k, findFirstValueIndex(d)), d };
}

export function computeStochasticMomentum(
  { high, low, close }: Candles,
  period: number,
  firstSmoothing: number,
  secondSmoothing: number,
): Float64Array {
  const smoothTwice = (values: Float64Array): Float64Array =>
    computeEma(computeEma(values, firstSmoothing), secondSmoothing);
  const highest = computeHighest(high, period);
  const lowest = computeLowest(low, period);
  const distance = smoothTwice(subtractSeries(close, computeMidpoint(highest, lowest)));
  const range = smoothTwice(subtractSeries(highest, lowest));
  return divideSeries(distance, range, { scale: 200, neutral: 0 });
}

export function computeSchaffTrendCycle(macdLine: Float64Array, cyclePeriod: number): Float64Array {
  // A long trend saturates the first stage. Holding the last reading there avoids a false turn.
  const applyStage = (values: Float64Array): Float64Array =>
    smoothExponentially(fillForward(computeSeriesStochastic(values, cyclePeriod, NaN)), 0.5, 1);
  return applyStage(applyStage(macdLine));
}

export function computeFisherTransform(candles: Candles, period: number): Float64Array {
  const stochastic = computeSeriesStochastic(computeMedianPrice(candles), period);
  const result = new Float64Array(stochastic.length).fill(NaN, 0, period - 1);
  let position = 0;
  for (let index = period; index < result.length; index++) {
    position = 0.66 * (stochastic[index] / 100 - 0.5) + 0.67 * position;
    // The transform is infinite at ±1.
    if (Math.abs(position) > 0.99) position = Math.sign(position) * 0.999;
    result[index] = (Math.log((1 + position) / (1 - position)) + result[index - 1]) / 2;
  }
  return result;
}
