import { type MarketSchedule } from '../calendar';
import {
  allocateCandles,
  type Candles,
  DAY_MS,
  findLowerBound,
  getDayStart,
  isIntraday,
  MINUTE_MS,
  MINUTES_PER_BAR,
  type OperandTimeframe,
  sliceCandles,
} from '../market';

import { getBarCloseTime, getBarStart } from './bar-times';
import { getGridBarCloseTime, getGridBarStart } from './intraday-grid';

/**
 * Merges shorter bars into bars of `timeframe`. Partly filled bars are kept, including a last one
 * that is still forming, and empty ones are absent. For `1m` it returns `source` itself.
 *
 * A `1D` bar built from minutes lacks the exchange's closing price; prefer fetched day bars.
 */
export function resampleCandles(
  source: Candles,
  timeframe: OperandTimeframe,
  schedule: MarketSchedule,
): Candles {
  if (timeframe === '1m') return source;
  return isIntraday(timeframe)
    ? resampleToGrid(source, MINUTES_PER_BAR[timeframe] * MINUTE_MS, schedule)
    : resampleToDates(source, timeframe, schedule);
}

function resampleToGrid(source: Candles, barMs: number, schedule: MarketSchedule): Candles {
  const { time } = source;
  const target = allocateCandles(countMaxBars(time, barMs));
  let barCount = 0;
  let sourceIndex = 0;
  while (sourceIndex < time.length) {
    const day = schedule.getDay(time[sourceIndex]);
    const dayEnd = getDayStart(time[sourceIndex]) + DAY_MS;
    while (sourceIndex < time.length && time[sourceIndex] < dayEnd) {
      const barStart = getGridBarStart(time[sourceIndex], barMs, day);
      const barEnd = Math.min(getGridBarCloseTime(barStart, barMs, day), dayEnd);
      target.time[barCount] = barStart;
      sourceIndex = mergeBars(source, sourceIndex, barEnd, target, barCount++);
    }
  }
  return sliceCandles(target, 0, barCount);
}

function resampleToDates(
  source: Candles,
  timeframe: OperandTimeframe,
  schedule: MarketSchedule,
): Candles {
  const { time } = source;
  const target = allocateCandles(countMaxBars(time, DAY_MS));
  let barCount = 0;
  let sourceIndex = 0;
  while (sourceIndex < time.length) {
    const barStart = getBarStart(time[sourceIndex], timeframe, schedule);
    const barEnd = getDayStart(getBarCloseTime(barStart, timeframe, schedule)) + DAY_MS;
    target.time[barCount] = barStart;
    sourceIndex = mergeBars(source, sourceIndex, barEnd, target, barCount++);
  }
  return sliceCandles(target, 0, barCount);
}

/** Returns an upper bound on the result's length, from the span of each date's bars. */
function countMaxBars(time: Float64Array, barMs: number): number {
  // A span can start and end within a bar, and the market's close can split one more.
  const partialBarsPerDay = 3;
  let barCount = 0;
  let startIndex = 0;
  while (startIndex < time.length) {
    const endIndex = findLowerBound(time, getDayStart(time[startIndex]) + DAY_MS);
    const fullBarCount = Math.floor((time[endIndex - 1] - time[startIndex]) / barMs);
    barCount += Math.min(endIndex - startIndex, fullBarCount + partialBarsPerDay);
    startIndex = endIndex;
  }
  return barCount;
}

/**
 * Merges the bars from `startIndex` that start before `endTime` into `target[targetIndex]`.
 * Returns the index of the first bar left over.
 */
function mergeBars(
  source: Candles,
  startIndex: number,
  endTime: number,
  target: Candles,
  targetIndex: number,
): number {
  const { time, high, low, volume } = source;
  let highest = high[startIndex];
  let lowest = low[startIndex];
  let totalVolume = volume[startIndex];
  let index = startIndex + 1;
  for (; index < time.length && time[index] < endTime; index++) {
    highest = Math.max(highest, high[index]);
    lowest = Math.min(lowest, low[index]);
    totalVolume += volume[index];
  }
  target.open[targetIndex] = source.open[startIndex];
  target.high[targetIndex] = highest;
  target.low[targetIndex] = lowest;
  target.close[targetIndex] = source.close[index - 1];
  target.volume[targetIndex] = totalVolume;
  return index;
}
