import {
  type Candles,
  DAY_MS,
  type ExchangeDate,
  getDayNumber,
  MINUTE_MS,
  parseExchangeDate,
  parseTimeOfDay,
  sliceCandlesByTime,
} from '@candlewright/core/market';
import { range, sortBy } from 'es-toolkit';

/** The days [`startDay`, `endDay`), as numbered by `getDayNumber`. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

const DAY_ZERO_START = parseExchangeDate('1970-01-01');

/** By the earliest open, brokers have finalised yesterday's bars and applied today's splits. */
const SETTLEMENT_OFFSET_MS = parseTimeOfDay('09:00') * MINUTE_MS;

export function getDayStartTime(day: number): number {
  return DAY_ZERO_START + day * DAY_MS;
}

/** Returns the time on `day` from which the bars of all earlier days are settled. */
export function getSettlementTime(day: number): number {
  return getDayStartTime(day) + SETTLEMENT_OFFSET_MS;
}

/** Returns the days whose bars can still change: today and, before settlement, yesterday. */
export function getProvisionalDays(now: number): DayRange {
  return { startDay: getDayNumber(now - SETTLEMENT_OFFSET_MS), endDay: getDayNumber(now) + 1 };
}

/** `to` is inclusive. */
export function toDayRange(from: ExchangeDate, to: ExchangeDate): DayRange {
  return {
    startDay: getDayNumber(parseExchangeDate(from)),
    endDay: getDayNumber(parseExchangeDate(to)) + 1,
  };
}

export function countDays({ startDay, endDay }: DayRange): number {
  return Math.max(0, endDay - startDay);
}

export function intersectRanges(left: DayRange, right: DayRange): DayRange {
  return {
    startDay: Math.max(left.startDay, right.startDay),
    endDay: Math.min(left.endDay, right.endDay),
  };
}

/** Returns the union as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly DayRange[]): DayRange[] {
  const merged: DayRange[] = [];
  for (const days of sortBy(ranges, ['startDay'])) {
    const last = merged.at(-1);
    if (last && days.startDay <= last.endDay) last.endDay = Math.max(last.endDay, days.endDay);
    else merged.push({ ...days });
  }
  return merged;
}

export function subtractRanges(days: DayRange, excluded: readonly DayRange[]): DayRange[] {
  const gaps: DayRange[] = [];
  let startDay = -Infinity;
  for (const excludedDays of mergeRanges(excluded)) {
    gaps.push({ startDay, endDay: excludedDays.startDay });
    startDay = excludedDays.endDay;
  }
  return [...gaps, { startDay, endDay: Infinity }]
    .map((gap) => intersectRanges(gap, days))
    .filter((gap) => countDays(gap) > 0);
}

/** Returns the indices of the `periodDays`-long periods, counted from day 0, that `days` touches. */
export function listPeriodIndices(days: DayRange, periodDays: number): number[] {
  if (countDays(days) === 0) return [];
  return range(Math.floor(days.startDay / periodDays), Math.ceil(days.endDay / periodDays));
}

export function sliceCandlesByDays(candles: Candles, { startDay, endDay }: DayRange): Candles {
  return sliceCandlesByTime(candles, getDayStartTime(startDay), getDayStartTime(endDay));
}
