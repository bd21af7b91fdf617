import { findFirstValueIndex } from './missing-values';
import { computeSma } from './rolling-sums';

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
  const result = new Float64Array(length).fill(NaN, 0, seedEnd);
  if (seedEnd > length) return result;

  const seedValues = values.subarray(seedEnd - seedLength, seedEnd);
  let average = computeSma(seedValues, seedLength)[seedLength - 1];
  result[seedEnd - 1] = average;
  for (let index = seedEnd; index < length; index++) {
    const next = average + weight * (values[index] - average);
    result[index] = next;
    if (!Number.isNaN(next)) average = next;
  }
  return result;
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
  const result = new Float64Array(length);
  const decay = 1 - 1 / period;
  let netChange = 0;
  let totalChange = 0;
  let rsi = 50;
  for (let index = firstIndex + 1; index < length; index++) {
    const change = values[index] - values[index - 1];
    const retained = index > seedIndex ? decay : 1;
    netChange = netChange * retained + change;
    totalChange = totalChange * retained + Math.abs(change);
    // An unchanged price keeps the ratio. Recomputing it would add noise that StochRSI magnifies.
    if (change !== 0) rsi = 50 + 50 * (netChange / totalChange);
    result[index] = rsi;
  }
  return result.fill(NaN, 0, seedIndex);
}
