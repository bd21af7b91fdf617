import type { IToken } from 'chevrotain';

import { parseNumberText } from '../../input';
import { WEEKDAY_NAMES } from '../calendar-constants';

import { ParseError } from './text-error';
import { getTokenRange, isToken } from './token-utils';
import * as Tokens from './tokens';

/** Reads a `PlainNumber` or an `Amount`. */
export function readNumber(token: IToken): number {
  if (isToken(token, Tokens.PlainNumber)) {
    const value = Number(token.image);
    if (Number.isFinite(value)) return value;
    throw new ParseError('This number is too large', getTokenRange(token));
  }
  const result = parseNumberText(token.image, 'rupees');
  if ('error' in result) throw new ParseError(result.error, getTokenRange(token));
  return result.value;
}

/** Returns 2 for `2%`. */
export function readPercentage(token: IToken): number {
  return Number.parseFloat(token.image);
}

/** Returns 1430 for `14:30` and for `2:30 pm`. */
export function readClockTime(token: IToken): number {
  const [hours, minutes = 0] = (token.image.match(/\d+/g) ?? []).map(Number);
  if (/pm$/i.test(token.image) && hours < 12) return (hours + 12) * 100 + minutes;
  if (/am$/i.test(token.image) && hours === 12) return minutes;
  return hours * 100 + minutes;
}

/** Returns the ISO weekday. */
export function readWeekday(token: IToken): number {
  const typedName = token.image.toLowerCase();
  return WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(typedName)) + 1;
}
