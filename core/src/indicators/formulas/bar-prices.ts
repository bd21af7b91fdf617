import type { Candles } from '../../market';
import type { IndicatorValues } from '../indicator-definition';
import {
  computeHighest,
  computeLowest,
  computeMidpoint,
  computeWilderAverage,
  subtractSeries,
} from '../kernels';

export type HighLowClose = Pick<Candles, 'high' | 'low' | 'close'>;

export function computeRange({ high, low }: HighLowClose): Float64Array {
  return subtractSeries(high, low);
}

/** Positive for a bar that closes above its open. */
export function computeSignedBody({ open, close }: Candles): Float64Array {
  return subtractSeries(close, open);
}

export function computeMedianPrice({ high, low }: Candles): Float64Array {
  return computeMidpoint(high, low);
}

export function computeTypicalPrice({ high, low, close }: HighLowClose): Float64Array {
  const result = new Float64Array(close.length);
  for (let index = 0; index < result.length; index++) {
    result[index] = (high[index] + low[index] + close[index]) / 3;
  }
  return result;
}

export function computeAveragePrice(candles: Candles): Float64Array {
  return computeMidpoint(computeMedianPrice(candles), computeMidpoint(candles.open, candles.close));
}

/** Returns the midpoint of the highest high and the lowest low of each window. */
export function computeMidprice({ high, low }: Candles, period: number): Float64Array {
  return computeMidpoint(computeHighest(high, period), computeLowest(low, period));
}

/** The first bar has no previous close, so its true range is NaN. */
export function computeTrueRange({ high, low, close }: Candles): Float64Array {
  const result = new Float64Array(close.length).fill(NaN, 0, 1);
  for (let index = 1; index < result.length; index++) {
    const previousClose = close[index - 1];
    result[index] = Math.max(high[index], previousClose) - Math.min(low[index], previousClose);
  }
  return result;
}

export function computeAtr(candles: Candles, period: number): Float64Array {
  return computeWilderAverage(computeTrueRange(candles), period);
}

export function computeHeikinAshi(
  candles: Candles,
): IndicatorValues<'open' | 'high' | 'low' | 'close'> {
  const close = computeAveragePrice(candles);
  const open = computeMidpoint(candles.open, candles.close);
  const high = new Float64Array(close.length);
  const low = new Float64Array(close.length);
  for (let index = 0; index < close.length; index++) {
    if (index > 0) open[index] = (open[index - 1] + close[index - 1]) / 2;
    high[index] = Math.max(candles.high[index], open[index], close[index]);
    low[index] = Math.min(candles.low[index], open[index], close[index]);
  }
  return { open, high, low, close };
}
