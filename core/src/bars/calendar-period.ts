import { memoize } from 'es-toolkit';

import { getPreviousTradingDay, type MarketSchedule } from '../calendar';
import {
  DAY_MS,
  getDayNumber,
  getDayStart,
  getWeekday,
  parseExchangeDate,
  toExchangeDate,
} from '../market';

type PeriodTimeframe = '1W' | '1M';

interface CalendarPeriod {
  /** Midnight on the Monday, or on the 1st. */
  startTime: number;
  closeTime: number;
}

type PeriodLookup = (time: number) => CalendarPeriod;

const MAX_DAYS_PER_PERIOD: Readonly<Record<PeriodTimeframe, number>> = { '1W': 7, '1M': 31 };

// A scan asks for the same weeks and months for each of up to 500 stocks.
const lookupsBySchedule = new WeakMap<MarketSchedule, Record<PeriodTimeframe, PeriodLookup>>();

/** Returns the week or month that a trade at `time` belongs to. Memoised. */
export function getCalendarPeriod(
  time: number,
  timeframe: PeriodTimeframe,
  schedule: MarketSchedule,
): CalendarPeriod {
  let lookups = lookupsBySchedule.get(schedule);
  if (!lookups) {
    lookups = { '1W': createLookup('1W', schedule), '1M': createLookup('1M', schedule) };
    lookupsBySchedule.set(schedule, lookups);
  }
  return lookups[timeframe](time);
}

function createLookup(timeframe: PeriodTimeframe, schedule: MarketSchedule): PeriodLookup {
  return memoize((time: number) => resolvePeriod(getDayStart(time), timeframe, schedule), {
    getCacheKey: getDayNumber,
  });
}

/**
 * A period closes with the calendar's last trading day in it. The candles have no say, because
 * only later candles could show that a day was the last. A session that the calendar does not
 * know of, after its period has closed, belongs to the next period: a closed bar never changes.
 */
function resolvePeriod(
  dayStart: number,
  timeframe: PeriodTimeframe,
  schedule: MarketSchedule,
): CalendarPeriod {
  const startTime = getPeriodStart(dayStart, timeframe);
  const nextStart = getPeriodStart(startTime + MAX_DAYS_PER_PERIOD[timeframe] * DAY_MS, timeframe);
  const closeTime = getPreviousTradingDay(schedule, nextStart).closingPriceTime;
  return closeTime > dayStart
    ? { startTime, closeTime }
    : resolvePeriod(nextStart, timeframe, schedule);
}

function getPeriodStart(dayStart: number, timeframe: PeriodTimeframe): number {
  return timeframe === '1W'
    ? dayStart - (getWeekday(dayStart) - 1) * DAY_MS
    : parseExchangeDate(`${toExchangeDate(dayStart).slice(0, 'yyyy-MM'.length)}-01`);
}
