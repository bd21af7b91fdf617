import {
  DAY_MS,
  getDayStart,
  getMinuteOfDay,
  MINUTE_MS,
  parseTimeOfDay,
  type TimeOfDay,
  toExchangeDate,
  toTimeOfDay,
} from '@candlewright/core/market';
import { memoize } from 'es-toolkit';

// Memoised, because one history reply formats tens of thousands of times.
const formatDate = memoize(toExchangeDate);
const formatMinute = memoize(toTimeOfDay);

/** Returns `yyyy-MM-dd HH:mm:ss` in exchange time, without an offset. */
export function formatTimestamp(time: number): string {
  const seconds = String(Math.floor((time % MINUTE_MS) / 1000)).padStart(2, '0');
  return `${formatDate(getDayStart(time))} ${formatMinute(getMinuteOfDay(time))}:${seconds}`;
}

export function formatBarTime(time: number, offset: '+0530' | '+05:30'): string {
  return `${formatDate(getDayStart(time))}T${formatMinute(getMinuteOfDay(time))}:00${offset}`;
}

/** Returns the first `timeOfDay` after `time`. */
export function getNextOccurrence(timeOfDay: TimeOfDay, time: number): number {
  const timeToday = getDayStart(time) + parseTimeOfDay(timeOfDay) * MINUTE_MS;
  return timeToday > time ? timeToday : timeToday + DAY_MS;
}
