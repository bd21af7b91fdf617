import { getPreviousTradingDay, type MarketSchedule } from '../calendar';
import type { Timeframe } from '../market';

import { getBarCloseTime, getBarStart } from './bar-times';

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
  const session = schedule
    .getDay(time)
    .sessions.filter(({ openTime }) => openTime < time)
    .at(-1);
  if (!session) return getCloseTime(getPreviousTradingDay(schedule, time).closeTime - 1);

  const lastTradeTime = Math.min(time, session.closeTime) - 1;
  const closeTime = getCloseTime(lastTradeTime);
  if (closeTime <= time) return closeTime;
  return getLatestCloseTime(schedule, timeframe, getBarStart(lastTradeTime, timeframe, schedule));
}
