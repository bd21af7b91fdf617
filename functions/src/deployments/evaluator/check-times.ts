import { getBarCloseTime, getBarStart } from '@candlewright/core/bars';
import { getNextOpenTime, type MarketSchedule } from '@candlewright/core/calendar';
import type { Timeframe } from '@candlewright/core/market';

/** Returns the first open, close or `timeframe` bar's close after `time`. */
export function getNextMarketEventTime(
  schedule: MarketSchedule,
  timeframe: Timeframe,
  time: number,
): number {
  const nextOpenTime = getNextOpenTime(schedule, time);
  const session = schedule.getDay(time).sessions.findLast(({ openTime }) => openTime <= time);
  if (!session) return nextOpenTime;
  // A session's last bar can close after it, as a day bar does.
  const barStart = getBarStart(Math.min(time, session.closeTime - 1), timeframe, schedule);
  const closeTimes = [session.closeTime, getBarCloseTime(barStart, timeframe, schedule)];
  return Math.min(nextOpenTime, ...closeTimes.filter((closeTime) => closeTime > time));
}
