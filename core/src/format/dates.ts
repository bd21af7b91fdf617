import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

const EXCHANGE_ZONE = tz('+05:30');

/** Formats `time` in exchange time with a date-fns `pattern`, whatever the host's zone. */
export function formatExchangeTime(time: number, pattern: string): string {
  return format(time, pattern, { in: EXCHANGE_ZONE });
}

export function formatDate(time: number): string {
  return formatExchangeTime(time, 'd MMM yyyy');
}

export function formatTime(time: number): string {
  return formatExchangeTime(time, 'HH:mm');
}

export function formatDateTime(time: number): string {
  return formatExchangeTime(time, 'd MMM yyyy, HH:mm');
}
