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

/** Returns `yyyy-MM-dd HH:mm:ss` in exchange time, without an offset. */
export function formatTimestamp(time: number): string {
  const seconds = String(Math.floor((time % MINUTE_MS) / 1000)).padStart(2, '0');
  return `${toExchangeDate(time)} ${toTimeOfDay(getMinuteOfDay(time))}:${seconds}`;
}

/** Returns the first `timeOfDay` after `time`. */
export function getNextOccurrence(timeOfDay: TimeOfDay, time: number): number {
  const timeToday = getDayStart(time) + parseTimeOfDay(timeOfDay) * MINUTE_MS;
  return timeToday > time ? timeToday : timeToday + DAY_MS;
}
