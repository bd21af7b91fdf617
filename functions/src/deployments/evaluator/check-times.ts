import { getBarCloseTime, getBarStart } from '@candlewright/core/bars';
import {
  getNextOpenTime,
  getPreviousTradingDay,
  isMarketOpen,
  type MarketSchedule,
} from '@candlewright/core/calendar';
import type { Timeframe } from '@candlewright/core/market';

/** How long after a bar's close its candle is taken as final. */
export const SETTLE_DELAY_MS = 5000;

/** Returns the latest close of a `timeframe` bar at or before `time`, going by the calendar. */
export function getLatestCloseTime(
  schedule: MarketSchedule,
  timeframe: Timeframe,
  time: number,
): number {
  const getCloseTime = (tradeTime: number): number =>
    getBarCloseTime(getBarStart(tradeTime, timeframe, schedule), timeframe, schedule);
  const session = schedule.getDay(time).sessions.findLast(({ openTime }) => openTime < time);
  if (!session) return getCloseTime(getPreviousTradingDay(schedule, time).closeTime - 1);

  const lastTradeTime = Math.min(time, session.closeTime) - 1;
  const closeTime = getCloseTime(lastTradeTime);
  if (closeTime <= time) return closeTime;
  return getLatestCloseTime(schedule, timeframe, getBarStart(lastTradeTime, timeframe, schedule));
}

/** Returns the first open, close or `timeframe` bar's close after `time`. */
export function getNextMarketEventTime(
  schedule: MarketSchedule,
  timeframe: Timeframe,
  time: number,
): number {
  const { sessions, isTradingDay } = schedule.getDay(time);
  const eventTimes = [
    getNextOpenTime(schedule, time),
    ...sessions.map(({ closeTime }) => closeTime),
  ];
  if (timeframe === '1D' ? isTradingDay : isMarketOpen(schedule, time)) {
    eventTimes.push(getBarCloseTime(getBarStart(time, timeframe, schedule), timeframe, schedule));
  }
  return Math.min(...eventTimes.filter((eventTime) => eventTime > time));
}
