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

const MIN_DAYS_PER_BAR = { '1D': 1, '1W': 7, '1M': 28 } as const;
/** A span can start and end within a bar, and the market's close can split one more. */
const MAX_PARTIAL_BARS = 3;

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
  if (timeframe === '1m' || source.time.length === 0) return source;
  return isIntraday(timeframe)
    ? resampleToGrid(source, MINUTES_PER_BAR[timeframe] * MINUTE_MS, schedule)
    : resampleToDates(source, timeframe, schedule);
}

function resampleToGrid(source: Candles, barMs: number, schedule: MarketSchedule): Candles {
  const { time } = source;
  const target = allocateCandles(countMaxGridBars(time, barMs));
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
  timeframe: keyof typeof MIN_DAYS_PER_BAR,
  schedule: MarketSchedule,
): Candles {
  const { time } = source;
  const target = allocateCandles(
    countMaxBars(time, 0, time.length, MIN_DAYS_PER_BAR[timeframe] * DAY_MS),
  );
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

/** Returns an upper bound on the number of bars that `time[startIndex..endIndex)` merges into. */
function countMaxBars(
  time: Float64Array,
  startIndex: number,
  endIndex: number,
  barMs: number,
): number {
  const fullBarCount = Math.floor((time[endIndex - 1] - time[startIndex]) / barMs);
  return Math.min(endIndex - startIndex, fullBarCount + MAX_PARTIAL_BARS);
}

/** Counts date by date, so that no memory is allocated for the hours between sessions. */
function countMaxGridBars(time: Float64Array, barMs: number): number {
  let barCount = 0;
  let startIndex = 0;
  while (startIndex < time.length) {
    const endIndex = findLowerBound(time, getDayStart(time[startIndex]) + DAY_MS);
    barCount += countMaxBars(time, startIndex, endIndex, barMs);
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
