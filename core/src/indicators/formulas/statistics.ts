import {
  addScaledSeries,
  allocateMissing,
  computeSma,
  computeSquareRoot,
  computeVariance,
  computeWma,
  divideSeries,
  type PeriodKernel,
  scaleSeries,
  subtractSeries,
} from '../kernels';

export function computeStandardDeviation(values: Float64Array, period: number): Float64Array {
  return computeSquareRoot(computeVariance(values, period));
}

export function computeZScore(values: Float64Array, period: number): Float64Array {
  const distance = subtractSeries(values, computeSma(values, period));
  return divideSeries(distance, computeStandardDeviation(values, period), { neutral: 0 });
}

export function computeRegressionSlope(values: Float64Array, period: number): Float64Array {
  return fitLine(values, period).slope;
}

export function convertSlopeToDegrees(slope: number): number {
  return Math.atan(slope) * (180 / Math.PI);
}

/** Returns the least-squares line's value at `position`, where 0 is the window's oldest bar. */
export function computeRegressionValue(
  values: Float64Array,
  period: number,
  position: number,
): Float64Array {
  const { mean, slope } = fitLine(values, period);
  return addScaledSeries(mean, slope, position - (period - 1) / 2);
}

/** The least-squares line passes through the SMA and, (period - 1) / 6 bars later, the WMA. */
function fitLine(values: Float64Array, period: number): Record<'mean' | 'slope', Float64Array> {
  const mean = computeSma(values, period);
  const rise = subtractSeries(computeWma(values, period), mean);
  return { mean, slope: scaleSeries(rise, 6 / (period - 1)) };
}

/** Returns the count of consecutive rises, or minus the count of consecutive falls. */
export function computeStreak(values: Float64Array): Float64Array {
  const result = allocateMissing(values.length);
  let streak = 0;
  for (let index = 1; index < values.length; index++) {
    const sign = Math.sign(values[index] - values[index - 1]);
    streak = sign * streak > 0 ? streak + sign : sign;
    result[index] = streak;
  }
  return result;
}

/**
 * Returns the latest value that was the extreme of the `sideLength` bars on each side of it. It
 * appears only once the later side has closed, where a chart would draw it back on its own bar.
 */
export function computeLatestSwing(
  values: Float64Array,
  sideLength: number,
  computeBarsSinceExtreme: PeriodKernel,
): Float64Array {
  const barsSinceExtreme = computeBarsSinceExtreme(values, 2 * sideLength + 1);
  const result = new Float64Array(values.length);
  let swing = NaN;
  for (let index = 0; index < values.length; index++) {
    // A plateau that reaches the window's start may be a pause in a trend, not a swing.
    const isSwing =
      barsSinceExtreme[index] === sideLength &&
      values[index - sideLength] !== values[index - 2 * sideLength];
    if (isSwing) swing = values[index - sideLength];
    result[index] = swing;
  }
  return result;
}
