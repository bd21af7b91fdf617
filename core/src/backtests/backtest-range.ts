import { utc } from '@date-fns/utc';
import type { Duration } from 'date-fns';
import { formatISO } from 'date-fns/formatISO';
import { sub } from 'date-fns/sub';

import { addExchangeDays, type ExchangeDate, isIntraday, type Timeframe } from '../market';

/** Both dates are inclusive. */
export interface DateRange {
  from: ExchangeDate;
  to: ExchangeDate;
}

const PRESET_DURATIONS = {
  '7D': { days: 7 },
  '30D': { days: 30 },
  '3M': { months: 3 },
  '6M': { months: 6 },
  '1Y': { years: 1 },
  '3Y': { years: 3 },
  '5Y': { years: 5 },
  '10Y': { years: 10 },
  '20Y': { years: 20 },
} as const satisfies Record<string, Duration>;
export type RangePreset = keyof typeof PRESET_DURATIONS;

export interface RangeOptions {
  presets: readonly RangePreset[];
  defaultPreset: RangePreset;
  longestPreset: RangePreset;
}

export function getRangeOptions(timeframe: Timeframe): RangeOptions {
  return isIntraday(timeframe)
    ? { presets: ['7D', '30D', '3M', '6M', '1Y'], defaultPreset: '30D', longestPreset: '1Y' }
    : { presets: ['1Y', '3Y', '5Y', '10Y', '20Y'], defaultPreset: '1Y', longestPreset: '20Y' };
}

export function subtractPreset(date: ExchangeDate, preset: RangePreset): ExchangeDate {
  const start = sub(date, PRESET_DURATIONS[preset], { in: utc });
  return formatISO(start, { representation: 'date' });
}

/** Ends yesterday: today's bars still change, so including them would refetch every instrument. */
export function getPresetRange(preset: RangePreset, today: ExchangeDate): DateRange {
  return { from: subtractPreset(today, preset), to: addExchangeDays(today, -1) };
}
