import {
  addScaledSeries,
  addSeries,
  computeAbsolute,
  computeChange,
  computeEma,
  computeRollingSum,
  computeSma,
  computeWeightedMean,
  computeWma,
  divideSeries,
  multiplySeries,
  scaleSeries,
  smoothAdaptively,
  subtractSeries,
} from '../kernels';

export function computeDema(values: Float64Array, period: number): Float64Array {
  const ema = computeEma(values, period);
  return addSeries(ema, subtractSeries(ema, computeEma(ema, period)));
}

export function computeTema(values: Float64Array, period: number): Float64Array {
  const single = computeEma(values, period);
  const double = computeEma(single, period);
  return addScaledSeries(computeEma(double, period), subtractSeries(single, double), 3);
}

/** Combines the third to sixth of six chained EMAs, with coefficients that add up to 1. */
export function computeT3(values: Float64Array, period: number, factor: number): Float64Array {
  const laterCoefficients = [
    -3 * factor * (1 + factor) ** 2,
    3 * factor ** 2 * (1 + factor),
    -(factor ** 3),
  ];
  const third = computeEma(computeEma(computeEma(values, period), period), period);
  let result = third;
  let ema = third;
  for (const coefficient of laterCoefficients) {
    ema = computeEma(ema, period);
    result = addScaledSeries(result, subtractSeries(ema, third), coefficient);
  }
  return result;
}

export function computeTrima(values: Float64Array, period: number): Float64Array {
  return computeSma(computeSma(values, Math.ceil(period / 2)), Math.floor(period / 2) + 1);
}

export function computeHma(values: Float64Array, period: number): Float64Array {
  const fast = computeWma(values, Math.floor(period / 2));
  const extrapolated = addSeries(fast, subtractSeries(fast, computeWma(values, period)));
  return computeWma(extrapolated, Math.floor(Math.sqrt(period)));
}

export function computeZlema(values: Float64Array, period: number): Float64Array {
  const lag = Math.floor((period - 1) / 2);
  return computeEma(addSeries(values, computeChange(values, lag)), period);
}

export function computeAlma(
  values: Float64Array,
  period: number,
  offset: number,
  sigma: number,
): Float64Array {
  const peakIndex = offset * (period - 1);
  const width = period / sigma;
  const weights = Float64Array.from({ length: period }, (_, index) =>
    Math.exp(-0.5 * ((index - peakIndex) / width) ** 2),
  );
  return computeWeightedMean(values, weights);
}

/** Returns the sum of the last `period` bar-to-bar moves, whatever their direction. */
export function computePathLength(values: Float64Array, period: number): Float64Array {
  return computeRollingSum(computeAbsolute(computeChange(values)), period);
}

export function computeEfficiencyRatio(
  values: Float64Array,
  period: number,
  neutral = 0,
): Float64Array {
  const netMove = computeAbsolute(computeChange(values, period));
  return divideSeries(netMove, computePathLength(values, period), { neutral });
}

const KAMA_FAST_WEIGHT = 2 / (2 + 1);
const KAMA_SLOW_WEIGHT = 2 / (30 + 1);

export function computeKama(values: Float64Array, period: number): Float64Array {
  // As in TA-Lib, a constant window counts as efficient, so the average converges on it quickly.
  const efficiency = computeEfficiencyRatio(values, period, 1);
  const weightRoots = scaleSeries(
    efficiency,
    KAMA_FAST_WEIGHT - KAMA_SLOW_WEIGHT,
    KAMA_SLOW_WEIGHT,
  );
  return smoothAdaptively(values, multiplySeries(weightRoots, weightRoots));
}

export function computeVidya(values: Float64Array, period: number): Float64Array {
  const weights = scaleSeries(computeEfficiencyRatio(values, period), 2 / (period + 1));
  return smoothAdaptively(values, weights);
}

/** `prices` must be positive. */
export function computeMcGinley(prices: Float64Array, period: number): Float64Array {
  const result = computeSma(prices, period);
  for (let index = period; index < prices.length; index++) {
    const previous = result[index - 1];
    const ratio = previous / prices[index];
    // Without the cap, a crash or an unadjusted split would throw the line far past the price.
    const weight = Math.min(1, (ratio * ratio * ratio * ratio) / period);
    result[index] = previous + weight * (prices[index] - previous);
  }
  return result;
}
