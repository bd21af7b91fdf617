import { getMinuteOfDay, toExchangeDate, toTimeOfDay } from '../../market';

/** Parses `yyyy-MM-dd HH:mm`, or a date alone as its midnight, in exchange time. */
export function parseTime(text: string): number {
  const [date, timeOfDay = '00:00'] = text.split(' ');
  return Date.parse(`${date}T${timeOfDay}:00+05:30`);
}

export function formatTimeOfDay(time: number): string {
  return toTimeOfDay(getMinuteOfDay(time));
}

export function formatTime(time: number): string {
  return `${toExchangeDate(time)} ${formatTimeOfDay(time)}`;
}
