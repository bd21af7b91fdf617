/*
 * These kernels split a series into blocks of `period` bars. A window that ends in a block is a
 * suffix of the previous block plus a prefix of this one, so one backward and one forward pass a
 * block give every window in O(n). Nothing is ever subtracted from a running total: rounding error
 * cannot accumulate, and a NaN affects only the windows that contain it.
 *
 * A block's first element, the anchor, is in every window that ends in the block. Summing distances
 * from it avoids cancellation, and makes the result exact when the window is constant.
 */

export function computeRollingSum(values: Float64Array, period: number): Float64Array {
  const { length } = values;
  const result = new Float64Array(length).fill(NaN, 0, period - 1);
  const suffixSums = new Float64Array(period);
  for (let start = period - 1; start < length; start += period) {
    for (let count = 1, sum = 0; count < period; count++) {
      sum += values[start - count];
      suffixSums[count] = sum;
    }
    const blockLength = Math.min(period, length - start);
    for (let offset = 0, sum = 0; offset < blockLength; offset++) {
      sum += values[start + offset];
      result[start + offset] = sum + suffixSums[period - 1 - offset];
    }
  }
  return result;
}

export function computeSma(values: Float64Array, period: number): Float64Array {
  const { length } = values;
  const result = new Float64Array(length).fill(NaN, 0, period - 1);
  const suffixSums = new Float64Array(period);
  for (let start = period - 1; start < length; start += period) {
    const anchor = values[start];
    for (let count = 1, sum = 0; count < period; count++) {
      sum += values[start - count] - anchor;
      suffixSums[count] = sum;
    }
    const blockLength = Math.min(period, length - start);
    for (let offset = 0, sum = 0; offset < blockLength; offset++) {
      sum += values[start + offset] - anchor;
      result[start + offset] = anchor + (sum + suffixSums[period - 1 - offset]) / period;
    }
  }
  return result;
}

/** Weights run from 1 for the oldest bar of the window to `period` for the newest. */
export function computeWma(values: Float64Array, period: number): Float64Array {
  const { length } = values;
  const result = new Float64Array(length).fill(NaN, 0, period - 1);
  const weightedSuffixSums = new Float64Array(period);
  const totalWeight = (period * (period + 1)) / 2;
  for (let start = period - 1; start < length; start += period) {
    const anchor = values[start];
    for (let count = 1, sum = 0, weightedSum = 0; count < period; count++) {
      sum += values[start - count] - anchor;
      weightedSum += sum;
      weightedSuffixSums[count] = weightedSum;
    }
    const blockLength = Math.min(period, length - start);
    for (let offset = 0, sum = 0, weightedSum = 0; offset < blockLength; offset++) {
      const distance = values[start + offset] - anchor;
      weightedSum += period * distance - sum;
      sum += distance;
      result[start + offset] =
        anchor + (weightedSum + weightedSuffixSums[period - 1 - offset]) / totalWeight;
    }
  }
  return result;
}

/** Weights each value by its bar's volume. A window without volume gives NaN. */
export function computeVwma(
  values: Float64Array,
  volume: Float64Array,
  period: number,
): Float64Array {
  const { length } = values;
  const result = new Float64Array(length).fill(NaN, 0, period - 1);
  const totalVolume = computeRollingSum(volume, period);
  const suffixSums = new Float64Array(period);
  for (let start = period - 1; start < length; start += period) {
    const anchor = values[start];
    for (let count = 1, sum = 0; count < period; count++) {
      sum += (values[start - count] - anchor) * volume[start - count];
      suffixSums[count] = sum;
    }
    const blockLength = Math.min(period, length - start);
    for (let offset = 0, sum = 0; offset < blockLength; offset++) {
      const index = start + offset;
      sum += (values[index] - anchor) * volume[index];
      result[index] = anchor + (sum + suffixSums[period - 1 - offset]) / totalVolume[index];
    }
  }
  return result;
}

/** Returns the population variance of each window. */
export function computeVariance(values: Float64Array, period: number): Float64Array {
  const { length } = values;
  const result = new Float64Array(length).fill(NaN, 0, period - 1);
  const suffixSums = new Float64Array(period);
  const suffixSquareSums = new Float64Array(period);
  for (let start = period - 1; start < length; start += period) {
    const anchor = values[start];
    for (let count = 1, sum = 0, squareSum = 0; count < period; count++) {
      const distance = values[start - count] - anchor;
      sum += distance;
      squareSum += distance * distance;
      suffixSums[count] = sum;
      suffixSquareSums[count] = squareSum;
    }
    const blockLength = Math.min(period, length - start);
    for (let offset = 0, sum = 0, squareSum = 0; offset < blockLength; offset++) {
      const distance = values[start + offset] - anchor;
      sum += distance;
      squareSum += distance * distance;
      const mean = (sum + suffixSums[period - 1 - offset]) / period;
      const meanSquare = (squareSum + suffixSquareSums[period - 1 - offset]) / period;
      result[start + offset] = meanSquare - mean * mean;
    }
  }
  return result;
}

/** Returns the running total from the first bar. A NaN adds nothing. */
export function computeCumulativeSum(values: Float64Array, initialTotal = 0): Float64Array {
  const result = new Float64Array(values.length);
  let total = initialTotal;
  for (let index = 0; index < values.length; index++) {
    if (!Number.isNaN(values[index])) total += values[index];
    result[index] = total;
  }
  return result;
}
