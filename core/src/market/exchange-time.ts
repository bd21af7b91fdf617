import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// Asia/Kolkata has had no daylight saving since 1945, so per-bar code can use a fixed offset.
export const EXCHANGE_UTC_OFFSET_MS = 330 * MINUTE_MS;
const EPOCH_WEEKDAY = 4;

/** A calendar date in exchange time, as `yyyy-MM-dd`. Such strings sort chronologically. */
export const exchangeDateSchema = z.iso.date();
export type ExchangeDate = z.infer<typeof exchangeDateSchema>;

/** A time of day in exchange time, as `HH:mm`. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** Returns the number of exchange-time days from 1970-01-01 to `time`. */
export function getDayNumber(time: number): number {
  return Math.floor((time + EXCHANGE_UTC_OFFSET_MS) / DAY_MS);
}

export function getDayStart(time: number): number {
  return getDayNumber(time) * DAY_MS - EXCHANGE_UTC_OFFSET_MS;
}

export function getMinuteOfDay(time: number): number {
  return Math.floor((time - getDayStart(time)) / MINUTE_MS);
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(time: number): number {
  return ((getDayNumber(time) + EPOCH_WEEKDAY - 1) % 7) + 1;
}

export function toExchangeDate(time: number): ExchangeDate {
  return new Date(time + EXCHANGE_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns midnight at the start of `date`, in epoch milliseconds. */
export function parseExchangeDate(date: ExchangeDate): number {
  return Date.parse(`${date}T00:00:00+05:30`);
}

export function addExchangeDays(date: ExchangeDate, dayCount: number): ExchangeDate {
  return toExchangeDate(parseExchangeDate(date) + dayCount * DAY_MS);
}

/** Returns the minutes since midnight. */
export function parseTimeOfDay(timeOfDay: TimeOfDay): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}
