import { type Candles, findLowerBound } from '../market';

/** Candles with the time at which each one closes by the clock. */
export interface TimedCandles extends Candles {
  readonly closeTime: Float64Array;
}

export function addCloseTimes(candles: Candles, closeTime: Float64Array): TimedCandles {
  const { time, open, high, low, close, volume } = candles;
  return { time, open, high, low, close, volume, closeTime };
}

/** Returns the number of candles that close at or before `time`. */
export function countClosedBy(candles: TimedCandles, time: number): number {
  return findLowerBound(candles.closeTime, Math.floor(time) + 1);
}
