import { computeBarCloseTimes } from '../bars';
import type { MarketSchedule } from '../calendar';
import { type Candles, findLowerBound, MINUTE_MS, type Timeframe } from '../market';

/** Candles that know when each one closes by the clock. */
export interface TimedCandles extends Candles {
  /** One minute before each close, so that minute candles can share `time` instead of copying it. */
  readonly finalMinute: Float64Array;
}

export function addFinalMinutes(candles: Candles, finalMinute: Float64Array): TimedCandles {
  const { time, open, high, low, close, volume } = candles;
  return { time, open, high, low, close, volume, finalMinute };
}

export function createTimedCandles(
  candles: Candles,
  timeframe: Timeframe,
  schedule: MarketSchedule,
): TimedCandles {
  if (timeframe === '1m') return addFinalMinutes(candles, candles.time);
  const times = computeBarCloseTimes(candles, timeframe, schedule);
  for (let index = 0; index < times.length; index++) times[index] -= MINUTE_MS;
  return addFinalMinutes(candles, times);
}

export function getCloseTime(candles: TimedCandles, index: number): number {
  return candles.finalMinute[index] + MINUTE_MS;
}

/** Returns the number of candles that close at or before `time`. */
export function countClosedBy(candles: TimedCandles, time: number): number {
  return findLowerBound(candles.finalMinute, Math.floor(time) - MINUTE_MS + 1);
}
