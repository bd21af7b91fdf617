import type { Candles } from '../../market';
import {
  computeChange,
  computeCumulativeSum,
  computeSign,
  computeSma,
  multiplySeries,
} from '../kernels';

import { computeMedianPrice, computeRange } from './bar-prices';

const VOLUME_INDEX_BASE = 1000;

/** Returns `amounts` signed by the direction in which `prices` moved. The first bar is NaN. */
export function applyPriceDirection(amounts: Float64Array, prices: Float64Array): Float64Array {
  return multiplySeries(amounts, computeSign(computeChange(prices)));
}

/** Returns the volume times the close's position in the bar, from -1 at the low to 1 at the high. */
export function computeMoneyFlowVolume({ high, low, close, volume }: Candles): Float64Array {
  const result = new Float64Array(close.length);
  for (let index = 0; index < result.length; index++) {
    const range = high[index] - low[index];
    const distance = close[index] - low[index] - (high[index] - close[index]);
    if (range > 0) result[index] = (distance / range) * volume[index];
  }
  return result;
}

export function computeAccumulationDistribution(candles: Candles): Float64Array {
  return computeCumulativeSum(computeMoneyFlowVolume(candles));
}

/** Compounds the returns of the bars on which volume rose (`volumeSign` 1) or fell (-1). */
export function computeVolumeIndex({ close, volume }: Candles, volumeSign: 1 | -1): Float64Array {
  const result = new Float64Array(close.length).fill(VOLUME_INDEX_BASE, 0, 1);
  for (let index = 1; index < result.length; index++) {
    const isCounted = volumeSign * (volume[index] - volume[index - 1]) > 0;
    result[index] = result[index - 1] * (isCounted ? close[index] / close[index - 1] : 1);
  }
  return result;
}

export function computeEaseOfMovement(
  candles: Candles,
  period: number,
  volumeUnit: number,
): Float64Array {
  const { volume } = candles;
  const ease = multiplySeries(computeChange(computeMedianPrice(candles)), computeRange(candles));
  for (let index = 1; index < ease.length; index++) {
    ease[index] = volume[index] > 0 ? (ease[index] * volumeUnit) / volume[index] : 0;
  }
  return computeSma(ease, period);
}
