import { type MarketSchedule } from '../calendar';
import {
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

import { getCalendarPeriod } from './calendar-period';
import { getGridBarCloseTime, getGridBarStart } from './intraday-grid';

/** Returns the start of the bar that a trade at `time` belongs to. */
export function getBarStart(
  time: number,
  timeframe: OperandTimeframe,
  schedule: MarketSchedule,
): number {
  if (isIntraday(timeframe)) {
    return getGridBarStart(time, MINUTES_PER_BAR[timeframe] * MINUTE_MS, schedule.getDay(time));
  }
  if (timeframe === '1D') return getDayStart(time);
  return getCalendarPeriod(time, timeframe, schedule).startTime;
}

/** Returns when the bar closes by the clock, whether or not its last minutes traded. */
export function getBarCloseTime(
  barStart: number,
  timeframe: OperandTimeframe,
  schedule: MarketSchedule,
): number {
  if (timeframe === '1m') return barStart + MINUTE_MS;
  if (timeframe === '1W' || timeframe === '1M') {
    return getCalendarPeriod(barStart, timeframe, schedule).closeTime;
  }
  const day = schedule.getDay(barStart);
  if (timeframe === '1D') return day.closingPriceTime;
  return getGridBarCloseTime(barStart, MINUTES_PER_BAR[timeframe] * MINUTE_MS, day);
}

/** Equals `getBarCloseTime` of each bar, with one calendar lookup a day. */
export function computeBarCloseTimes(
  { time }: Candles,
  timeframe: OperandTimeframe,
  schedule: MarketSchedule,
): Float64Array {
  const closeTimes = new Float64Array(time.length);
  if (!isIntraday(timeframe)) {
    for (let index = 0; index < time.length; index++) {
      closeTimes[index] = getBarCloseTime(time[index], timeframe, schedule);
    }
    return closeTimes;
  }
  const barMs = MINUTES_PER_BAR[timeframe] * MINUTE_MS;
  let index = 0;
  while (index < time.length) {
    const day = schedule.getDay(time[index]);
    const dayEnd = getDayStart(time[index]) + DAY_MS;
    for (; index < time.length && time[index] < dayEnd; index++) {
      closeTimes[index] = getGridBarCloseTime(time[index], barMs, day);
    }
  }
  return closeTimes;
}

/** Returns a view of the bars that close at or before `asOf`, without copying. */
export function sliceClosedBars(
  candles: Candles,
  timeframe: OperandTimeframe,
  schedule: MarketSchedule,
  asOf: number,
): Candles {
  let barCount = findLowerBound(candles.time, asOf);
  while (barCount > 0 && getBarCloseTime(candles.time[barCount - 1], timeframe, schedule) > asOf) {
    barCount--;
  }
  return barCount === candles.time.length ? candles : sliceCandles(candles, 0, barCount);
}
