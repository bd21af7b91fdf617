import { toTimeOfDay } from '../market';

import type { Operand } from './condition-tree';
import { hasUnit } from './indicator-ref';

/** In ISO order: the `weekday` indicator's value is the index plus 1. */
export const WEEKDAY_NAMES: readonly string[] = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const EARLIEST_OPEN_HHMM = 900;
const MIDNIGHT_HHMM = 2400;

/** The `timeOfDay` indicator encodes 10:30 as 1030. */
export function isMarketTime(hhmm: number): boolean {
  return (
    Number.isInteger(hhmm) && hhmm >= EARLIEST_OPEN_HHMM && hhmm < MIDNIGHT_HHMM && hhmm % 100 < 60
  );
}

/** Returns `10:30` or `Monday` if `operand` is a constant compared with the time or the weekday. */
export function formatCalendarConstant(operand: Operand, otherSide: Operand): string | undefined {
  if (typeof operand !== 'number') return undefined;
  if (hasUnit(otherSide, 'timeOfDay') && isMarketTime(operand)) {
    return toTimeOfDay(Math.floor(operand / 100) * 60 + (operand % 100));
  }
  return hasUnit(otherSide, 'weekday') ? WEEKDAY_NAMES[operand - 1] : undefined;
}
