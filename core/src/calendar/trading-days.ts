import { DAY_MS, isIntraday, MINUTE_MS, MINUTES_PER_BAR, type Timeframe } from '../market';

import { type MarketDay, type MarketSchedule } from './market-schedule';

export function isMarketOpen(schedule: MarketSchedule, time: number): boolean {
  return schedule
    .getDay(time)
    .sessions.some(({ openTime, closeTime }) => openTime <= time && time < closeTime);
}

/** Returns the open of the first session that starts after `time`. */
export function getNextOpenTime(schedule: MarketSchedule, time: number): number {
  const laterSession = schedule.getDay(time).sessions.find(({ openTime }) => openTime > time);
  return (laterSession ?? getNextTradingDay(schedule, time)).openTime;
}

/** Returns the first trading day after the date of `time`. */
export function getNextTradingDay(schedule: MarketSchedule, time: number): MarketDay {
  return findTradingDay(schedule, time, DAY_MS);
}

/** Returns the last trading day before the date of `time`. */
export function getPreviousTradingDay(schedule: MarketSchedule, time: number): MarketDay {
  return findTradingDay(schedule, time, -DAY_MS);
}

function findTradingDay(schedule: MarketSchedule, startTime: number, stepMs: number): MarketDay {
  let time = startTime + stepMs;
  while (!schedule.getDay(time).isTradingDay) time += stepMs;
  return schedule.getDay(time);
}

/** Returns the number of bars on the day's grid that overlap a session; 0 on a closed date. */
export function countBarsInDay(day: MarketDay, timeframe: Timeframe): number {
  if (!isIntraday(timeframe)) return day.isTradingDay ? 1 : 0;
  const barMs = MINUTES_PER_BAR[timeframe] * MINUTE_MS;
  let barCount = 0;
  let endIndex = 0;
  for (const { openTime, closeTime } of day.sessions) {
    const startIndex = Math.max(endIndex, Math.floor((openTime - day.openTime) / barMs));
    endIndex = Math.ceil((closeTime - day.openTime) / barMs);
    barCount += endIndex - startIndex;
  }
  return barCount;
}
