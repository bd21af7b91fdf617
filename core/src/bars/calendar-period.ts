import { getPreviousTradingDay, type MarketSchedule } from '../calendar';
import { DAY_MS, getDayStart, getWeekday, parseExchangeDate, toExchangeDate } from '../market';

export type CalendarTimeframe = '1W' | '1M';

const MAX_DAYS_PER_PERIOD: Readonly<Record<CalendarTimeframe, number>> = { '1W': 7, '1M': 31 };

/** Returns midnight on the Monday, or on the 1st, of the period that contains `time`. */
export function getPeriodStart(time: number, timeframe: CalendarTimeframe): number {
  return timeframe === '1W'
    ? getDayStart(time) - (getWeekday(time) - 1) * DAY_MS
    : parseExchangeDate(`${toExchangeDate(time).slice(0, 'yyyy-MM'.length)}-01`);
}

export function getNextPeriodStart(periodStart: number, timeframe: CalendarTimeframe): number {
  return getPeriodStart(periodStart + MAX_DAYS_PER_PERIOD[timeframe] * DAY_MS, timeframe);
}

/**
 * A period closes with the calendar's last trading day in it. The candles have no say, because
 * only later candles could show that a day was the last.
 */
export function getPeriodCloseTime(
  periodStart: number,
  timeframe: CalendarTimeframe,
  schedule: MarketSchedule,
): number {
  const periodEnd = getNextPeriodStart(periodStart, timeframe);
  return getPreviousTradingDay(schedule, periodEnd).closingPriceTime;
}
