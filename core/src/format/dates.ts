import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { EXCHANGE_UTC_OFFSET_MS } from '../market';

/** Formats `time` in exchange time with a date-fns `pattern`, whatever the host's zone. */
export function formatExchangeTime(time: number, pattern: string): string {
  // Shifted UTC needs no Intl time zone, whose support differs between JavaScript engines.
  return format(time + EXCHANGE_UTC_OFFSET_MS, pattern, { in: utc });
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
