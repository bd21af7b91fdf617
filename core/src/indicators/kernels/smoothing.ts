import { findFirstValueIndex } from './missing-values';
import { computeSma } from './rolling-sums';
import { allocateSeries } from './series-pool';

export function computeEma(values: Float64Array, period: number): Float64Array {
  return smoothExponentially(values, 2 / (period + 1), period);
}

export function computeWilderAverage(values: Float64Array, period: number): Float64Array {
  return smoothExponentially(values, 1 / period, period);
}

/**
 * Starts from the mean of the first `seedLength` values after any leading NaN, then moves by
 * `weight` of the distance to each new value. A later NaN gives NaN and leaves the state unchanged.
 */
export function smoothExponentially(
  values: Float64Array,
  weight: number,
  seedLength: number,
): Float64Array {
  const { length } = values;
  const seedEnd = findSeedEnd(values, seedLength);
  const result = allocateSeries(length).fill(NaN, 0, seedEnd);
  if (seedEnd > length) return result;

  const seedValues = values.subarray(seedEnd - seedLength, seedEnd);
  result[seedEnd - 1] = computeSma(seedValues, seedLength)[seedLength - 1];
  extendAverage(result, values, seedEnd, weight);
  return result;
}

/**
 * Tracks the average's distance from the latest value. That is exact on constant values, and each
 * bar waits on two operations of the previous bar instead of three.
 */
function extendAverage(
  result: Float64Array,
  values: Float64Array,
  startIndex: number,
  weight: number,
): void {
  // Derived here: as a parameter, `decay` made the loop twice as slow in V8.
  const decay = 1 - weight;
  let previous = result[startIndex - 1];
  let distance = 0;
  for (let index = startIndex; index < values.length; index++) {
    const value = values[index];
    if (!Number.isNaN(value)) {
      distance = decay * (distance + (previous - value));
      previous = value;
    }
    result[index] = value + distance;
  }
}

/** Returns the exclusive end of the first run of `seedLength` values, or `length + 1` if none. */
function findSeedEnd(values: Float64Array, seedLength: number): number {
  let runLength = 0;
  for (let index = 0; index < values.length; index++) {
    runLength = Number.isNaN(values[index]) ? 0 : runLength + 1;
    if (runLength === seedLength) return index + 1;
  }
  return values.length + 1;
}

/**
 * An exponential average with one weight a bar. `weights` must start with at least one NaN; the
 * average starts from the value on the last such bar.
 */
export function smoothAdaptively(values: Float64Array, weights: Float64Array): Float64Array {
  const firstIndex = findFirstValueIndex(weights);
  const result = new Float64Array(values.length).fill(NaN, 0, firstIndex);
  let average = values[firstIndex - 1];
  for (let index = firstIndex; index < values.length; index++) {
    average += weights[index] * (values[index] - average);
    result[index] = average;
  }
  return result;
}

/** Wilder's RSI, fused into one pass because most strategies use it. Only leading NaN is allowed. */
export function computeRsi(values: Float64Array, period: number): Float64Array {
  const { length } = values;
  const firstIndex = findFirstValueIndex(values);
  const seedIndex = firstIndex + period;
  const result = allocateSeries(length).fill(NaN, 0, seedIndex);
  if (seedIndex >= length) return result;

  let netChange = 0;
  let totalChange = 0;
  for (let index = firstIndex + 1; index <= seedIndex; index++) {
    const change = values[index] - values[index - 1];
    netChange += change;
    totalChange += Math.abs(change);
  }
  result[seedIndex] = totalChange === 0 ? 50 : 50 + 50 * (netChange / totalChange);

  const decay = 1 - 1 / period;
  for (let index = seedIndex + 1; index < length; index++) {
    const change = values[index] - values[index - 1];
    netChange = netChange * decay + change;
    totalChange = totalChange * decay + Math.abs(change);
    // An unchanged price keeps the ratio. Recomputing it would add noise that StochRSI magnifies.
    result[index] = change === 0 ? result[index - 1] : 50 + 50 * (netChange / totalChange);
  }
  return result;
}
