// These statistics have no running form, so their cost grows with the period.

import { allocateMissing, findFirstValueIndex } from './missing-values';

/** Returns the mean distance of each window's values from that bar's element of `centres`. */
export function computeMeanDeviation(
  values: Float64Array,
  centres: Float64Array,
  period: number,
): Float64Array {
  const result = allocateMissing(values.length);
  for (let index = period - 1; index < values.length; index++) {
    const centre = centres[index];
    let sum = 0;
    for (let lag = 0; lag < period; lag++) sum += Math.abs(values[index - lag] - centre);
    result[index] = sum / period;
  }
  return result;
}

/** Returns the percentage of the previous `period` values that are below the current one. */
export function computePercentRank(values: Float64Array, period: number): Float64Array {
  const result = allocateMissing(values.length);
  for (let index = findFirstValueIndex(values) + period; index < values.length; index++) {
    const value = values[index];
    let lowerCount = 0;
    for (let lag = 1; lag <= period; lag++) lowerCount += Number(values[index - lag] < value);
    result[index] = (100 * lowerCount) / period;
  }
  return result;
}

/** Returns the weighted mean of each window. `weights` run from the oldest bar to the newest. */
export function computeWeightedMean(values: Float64Array, weights: Float64Array): Float64Array {
  const result = allocateMissing(values.length);
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  for (let index = weights.length - 1; index < values.length; index++) {
    const start = index - weights.length + 1;
    const anchor = values[index];
    let sum = 0;
    for (let offset = 0; offset < weights.length; offset++) {
      sum += weights[offset] * (values[start + offset] - anchor);
    }
    result[index] = anchor + sum / totalWeight;
  }
  return result;
}
