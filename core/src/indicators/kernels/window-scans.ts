/*
 * These statistics have no running form, so their cost grows with the period. Array reads dominate
 * a scan, so each scan serves four adjacent windows with one read a step.
 */

import { findLowerBound } from '../../market';

import { computeChange, scaleSeries, subtractSeries } from './elementwise';
import { allocateMissing, findFirstValueIndex } from './missing-values';
import { computeCumulativeSum } from './rolling-sums';

const WINDOWS_PER_SCAN = 4;

/** Returns the mean distance of each window's values from that bar's element of `centres`. */
export function computeMeanDeviation(
  values: Float64Array,
  centres: Float64Array,
  period: number,
): Float64Array {
  const paddedValues = padSeries(values);
  const paddedCentres = padSeries(centres);
  const result = allocateMissing(paddedValues.length);
  for (let index = period - 1; index < values.length; index += WINDOWS_PER_SCAN) {
    const centre0 = paddedCentres[index];
    const centre1 = paddedCentres[index + 1];
    const centre2 = paddedCentres[index + 2];
    const centre3 = paddedCentres[index + 3];
    let value1 = paddedValues[index + 1];
    let value2 = paddedValues[index + 2];
    let value3 = paddedValues[index + 3];
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (let lag = 0; lag < period; lag++) {
      const value0 = paddedValues[index - lag];
      sum0 += Math.abs(value0 - centre0);
      sum1 += Math.abs(value1 - centre1);
      sum2 += Math.abs(value2 - centre2);
      sum3 += Math.abs(value3 - centre3);
      value3 = value2;
      value2 = value1;
      value1 = value0;
    }
    result[index] = sum0 / period;
    result[index + 1] = sum1 / period;
    result[index + 2] = sum2 / period;
    result[index + 3] = sum3 / period;
  }
  return result.subarray(0, values.length);
}

/** Returns the weighted mean of each window. `weights` run from the oldest bar to the newest. */
export function computeWeightedMean(values: Float64Array, weights: Float64Array): Float64Array {
  // The mean is the newest value less each change times the share of weight that precedes it. This
  // form is exact on a constant window.
  const cumulativeWeights = computeCumulativeSum(weights);
  const shares = scaleSeries(cumulativeWeights, 1 / cumulativeWeights[weights.length - 1]);
  return subtractSeries(
    values,
    convolveSeries(computeChange(values), shares.reverse().subarray(1)),
  );
}

/** Returns, for each index, the sum of `weightsByLag[lag] * values[index - lag]`. */
function convolveSeries(values: Float64Array, weightsByLag: Float64Array): Float64Array {
  const period = weightsByLag.length;
  const paddedValues = padSeries(values);
  const result = allocateMissing(paddedValues.length);
  for (let index = Math.max(0, period - 1); index < values.length; index += WINDOWS_PER_SCAN) {
    let value1 = paddedValues[index + 1];
    let value2 = paddedValues[index + 2];
    let value3 = paddedValues[index + 3];
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (let lag = 0; lag < period; lag++) {
      const value0 = paddedValues[index - lag];
      const weight = weightsByLag[lag];
      sum0 += weight * value0;
      sum1 += weight * value1;
      sum2 += weight * value2;
      sum3 += weight * value3;
      value3 = value2;
      value2 = value1;
      value1 = value0;
    }
    result[index] = sum0;
    result[index + 1] = sum1;
    result[index + 2] = sum2;
    result[index + 3] = sum3;
  }
  return result.subarray(0, values.length);
}

/** Appends zeros, so that the last scan stays in bounds. */
function padSeries(values: Float64Array): Float64Array {
  const result = new Float64Array(values.length + WINDOWS_PER_SCAN - 1);
  result.set(values);
  return result;
}

/**
 * Returns the percentage of the previous `period` values that are below the current one. Only
 * leading NaN is allowed.
 */
export function computePercentRank(values: Float64Array, period: number): Float64Array {
  const result = allocateMissing(values.length);
  const firstIndex = findFirstValueIndex(values);
  const sortedWindow = values.slice(firstIndex, firstIndex + period).sort();
  for (let index = firstIndex + period; index < values.length; index++) {
    const rank = findLowerBound(sortedWindow, values[index]);
    result[index] = (100 * rank) / period;

    // Replaces the oldest value, shifting only the elements between the two ranks.
    const oldestRank = findLowerBound(sortedWindow, values[index - period]);
    if (rank > oldestRank) {
      sortedWindow.copyWithin(oldestRank, oldestRank + 1, rank);
      sortedWindow[rank - 1] = values[index];
    } else {
      sortedWindow.copyWithin(rank + 1, rank, oldestRank);
      sortedWindow[rank] = values[index];
    }
  }
  return result;
}
