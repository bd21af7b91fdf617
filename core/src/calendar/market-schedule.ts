import { mapValues } from 'es-toolkit';

import {
  type BrokerId,
  type ExchangeDate,
  getDayNumber,
  getDayStart,
  getWeekday,
  type Instrument,
  MINUTE_MS,
  parseTimeOfDay,
  type TimeOfDay,
  toExchangeDate,
} from '../market';

import { type Calendars, type ExchangeCalendar, type HoursOverride } from './exchange-calendar';

const FRIDAY = 5;
const LAST_MINUTE_OF_DAY = '23:59';

/** A period of continuous trading, [`openTime`, `closeTime`), in epoch milliseconds. */
interface MarketSession {
  openTime: number;
  closeTime: number;
}

/**
 * One date of a market. A closed date has no `sessions` but keeps the usual times, because
 * candles can hold a session that the calendar does not know of.
 */
export interface MarketDay {
  date: ExchangeDate;
  isTradingDay: boolean;
  sessions: readonly MarketSession[];
  /** The first session's open. */
  openTime: number;
  /** The last session's close. */
  closeTime: number;
  /** When the day bar closes. */
  closingPriceTime: number;
  squareOffTimes: Readonly<Record<BrokerId, number>>;
}

/** An exchange's calendar, resolved for one instrument. */
export interface MarketSchedule {
  /** Returns the date that contains `time`. Memoised. */
  getDay: (time: number) => MarketDay;
}

export type ScheduledInstrument = Pick<Instrument, 'exchange'> &
  Partial<Pick<Instrument, 'symbol' | 'hasClosingAuction'>>;

const schedulesByCalendar = new WeakMap<ExchangeCalendar, Map<string, MarketSchedule>>();

/** Instruments with the same hours share one schedule, so each date is resolved once. */
export function getMarketSchedule(
  calendars: Calendars,
  instrument: ScheduledInstrument,
): MarketSchedule {
  const calendar = calendars[instrument.exchange];
  const overrides = calendar.hoursOverrides.filter((override) =>
    matchesInstrument(override, instrument),
  );
  const cacheKey = overrides.map((override) => calendar.hoursOverrides.indexOf(override)).join();
  const schedules = schedulesByCalendar.get(calendar) ?? new Map<string, MarketSchedule>();
  const schedule = schedules.get(cacheKey) ?? createSchedule(calendar, overrides);
  schedulesByCalendar.set(calendar, schedules.set(cacheKey, schedule));
  return schedule;
}

function matchesInstrument(override: HoursOverride, instrument: ScheduledInstrument): boolean {
  if (override.closingAuctionOnly && !instrument.hasClosingAuction) return false;
  return override.symbols?.some((symbol) => symbol === instrument.symbol) ?? true;
}

function createSchedule(calendar: ExchangeCalendar, overrides: HoursOverride[]): MarketSchedule {
  const daysByNumber = new Map<number, MarketDay>();
  return {
    getDay(time) {
      const dayNumber = getDayNumber(time);
      let day = daysByNumber.get(dayNumber);
      if (!day) {
        day = resolveDay(calendar, overrides, getDayStart(time));
        daysByNumber.set(dayNumber, day);
      }
      return day;
    },
  };
}

function resolveDay(
  calendar: ExchangeCalendar,
  overrides: HoursOverride[],
  dayStart: number,
): MarketDay {
  const date = toExchangeDate(dayStart);
  const hours =
    overrides.find(({ from = date, to = date }) => from <= date && date <= to)?.hours ??
    calendar.regularHours;
  const toTime = (timeOfDay: TimeOfDay): number => dayStart + parseTimeOfDay(timeOfDay) * MINUTE_MS;
  const toSession = ({ open = hours.open, close = hours.close }): MarketSession => ({
    openTime: toTime(open),
    closeTime: toTime(close),
  });

  const specialSessions = calendar.specialSessions.filter((session) => session.date === date);
  const isWorkingDay = getWeekday(dayStart) <= FRIDAY && !calendar.holidays.includes(date);
  const usualSessions = isWorkingDay ? [hours] : [];
  const sessions = (specialSessions.length > 0 ? specialSessions : usualSessions)
    .map(toSession)
    // An evening-only session is empty for a contract that closes before the evening.
    .filter(({ openTime, closeTime }) => openTime < closeTime)
    .sort((left, right) => left.openTime - right.openTime);

  const closeTime = sessions.at(-1)?.closeTime ?? toTime(hours.close);
  // The closing price and the square-off keep their distance from a close that has moved.
  const closeShiftMs = closeTime - toTime(hours.close);
  return {
    date,
    isTradingDay: sessions.length > 0,
    sessions,
    openTime: sessions.at(0)?.openTime ?? toTime(hours.open),
    closeTime,
    closingPriceTime: Math.min(
      toTime(hours.closingPrice) + closeShiftMs,
      toTime(LAST_MINUTE_OF_DAY),
    ),
    squareOffTimes: mapValues(hours.squareOff, (timeOfDay) => toTime(timeOfDay) + closeShiftMs),
  };
}
