import type { Candles } from '../../market';
import type { IndicatorValues } from '../indicator-definition';
import {
  addScaledSeries,
  computeAbsolute,
  computeChange,
  computeEma,
  computeMeanDeviation,
  computePercentDifference,
  computePositivePart,
  computeRollingSum,
  computeSma,
  computeWeightedMean,
  divideSeries,
  findFirstValueIndex,
  maskBefore,
  type PeriodKernel,
  scaleSeries,
  subtractSeries,
} from '../kernels';

import { computeRange, computeSignedBody, computeTrueRange } from './bar-prices';

const CCI_CONSTANT = 0.015;
const SYMMETRIC_WEIGHTS = Float64Array.of(1, 2, 2, 1);

/** Some scanners write MACD(26, 12, 9), so the shorter period is the fast one in either order. */
function orderPeriods([first, second]: readonly number[]): [fast: number, slow: number] {
  return [Math.min(first, second), Math.max(first, second)];
}

/** Returns the fast average minus the slow one. */
export function computeAverageSpread(
  values: Float64Array,
  periods: readonly number[],
  computeAverage: PeriodKernel,
): Float64Array {
  const [fast, slow] = orderPeriods(periods);
  return subtractSeries(computeAverage(values, fast), computeAverage(values, slow));
}

/** Returns the fast average minus the slow one, in percent of the slow one. */
export function computePercentSpread(
  values: Float64Array,
  periods: readonly number[],
  computeAverage: PeriodKernel,
): Float64Array {
  const [fast, slow] = orderPeriods(periods);
  return computePercentDifference(computeAverage(values, fast), computeAverage(values, slow));
}

export function computeMacd(
  values: Float64Array,
  periods: readonly number[],
  signalPeriod: number,
  computeAverage: PeriodKernel,
): IndicatorValues<'line' | 'signal' | 'histogram'> {
  const [fast, slow] = orderPeriods(periods);
  // As in TA-Lib, both averages are seeded on the same bar, and all outputs start together.
  const fastAverage = computeAverage(maskBefore(values, slow - fast), fast);
  const line = subtractSeries(fastAverage, computeAverage(values, slow));
  const signal = computeAverage(line, signalPeriod);
  line.fill(NaN, 0, findFirstValueIndex(signal));
  return { line, signal, histogram: subtractSeries(line, signal) };
}

export function computeCci(values: Float64Array, period: number): Float64Array {
  const mean = computeSma(values, period);
  const deviation = computeMeanDeviation(values, mean, period);
  return divideSeries(subtractSeries(values, mean), deviation, {
    scale: 1 / CCI_CONSTANT,
    neutral: 0,
  });
}

/** Returns the positive amounts' share of each window's absolute total, from 0 to 100. */
export function computePositiveShare(amounts: Float64Array, period: number): Float64Array {
  const positiveTotal = computeRollingSum(computePositivePart(amounts), period);
  const absoluteTotal = computeRollingSum(computeAbsolute(amounts), period);
  return divideSeries(positiveTotal, absoluteTotal, { scale: 100, neutral: 50 });
}

export function computeUltimateOscillator(
  candles: Candles,
  periods: readonly number[],
): Float64Array {
  const { low, close } = candles;
  const trueRange = computeTrueRange(candles);
  const buyingPressure = new Float64Array(close.length);
  for (let index = 1; index < close.length; index++) {
    buyingPressure[index] = close[index] - Math.min(low[index], close[index - 1]);
  }
  const [short, medium, long] = [...periods]
    .sort((left, right) => left - right)
    .map((period) =>
      divideSeries(
        computeRollingSum(buyingPressure, period),
        computeRollingSum(trueRange, period),
        { neutral: 0.5 },
      ),
    );
  return scaleSeries(addScaledSeries(addScaledSeries(long, medium, 2), short, 4), 100 / 7);
}

export function computeTrueStrength(
  values: Float64Array,
  periods: readonly number[],
): Float64Array {
  const [fast, slow] = orderPeriods(periods);
  const smoothTwice = (series: Float64Array): Float64Array =>
    computeEma(computeEma(series, slow), fast);
  const change = computeChange(values);
  return divideSeries(smoothTwice(change), smoothTwice(computeAbsolute(change)), {
    scale: 100,
    neutral: 0,
  });
}

export function computeRelativeVigor(
  candles: Candles,
  period: number,
): IndicatorValues<'value' | 'signal'> {
  const sumSmoothed = (values: Float64Array): Float64Array =>
    computeRollingSum(computeWeightedMean(values, SYMMETRIC_WEIGHTS), period);
  const value = divideSeries(
    sumSmoothed(computeSignedBody(candles)),
    sumSmoothed(computeRange(candles)),
    { neutral: 0 },
  );
  return { value, signal: computeWeightedMean(value, SYMMETRIC_WEIGHTS) };
}

export function computeBalanceOfPower({ open, high, low, close }: Candles): Float64Array {
  const result = new Float64Array(close.length);
  for (let index = 0; index < result.length; index++) {
    const range = high[index] - low[index];
    // A future's settlement price can differ from its open on a bar without range.
    if (range > 0) result[index] = (close[index] - open[index]) / range;
  }
  return result;
}
