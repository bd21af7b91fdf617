import type { IToken } from 'chevrotain';

import {
  type InstrumentId,
  instrumentIdSchema,
  OPERAND_TIMEFRAMES,
  type OperandTimeframe,
} from '../../market';
import type { IndicatorRef } from '../condition-tree';
import { findIndexByNickname, formatInstrument, toInstrumentId } from '../instrument-text';

import { appendSuggestion, findNearestName } from './nearest-name';
import type { NamedInstrument, ParseOptions } from './parse-options';
import type { Qualifiers } from './syntax-tree';
import { ParseError } from './text-error';
import { getTokenRange, isToken } from './token-utils';
import * as Tokens from './tokens';
import { getIndicatorVocabulary } from './vocabulary';

/** Selects the bars that an indicator is read from. */
export type SeriesSelection = Pick<IndicatorRef, 'offset' | 'timeframe' | 'instrument'>;

export const TIMEFRAME_ADVICE = `Choose a time frame: ${OPERAND_TIMEFRAMES.join(', ')}`;
export const INSTRUMENT_ADVICE = 'Put the instrument in quotes, like close of "NIFTY 50"';

/** `1m` and `1M` match none of these: only their letter case tells a minute from a month. */
const TIMEFRAME_SPELLINGS: Readonly<Record<OperandTimeframe, RegExp>> = {
  '1m': /^1min(ute)?s?$/i,
  '5m': /^5(m|min(ute)?s?)$/i,
  '15m': /^15(m|min(ute)?s?)$/i,
  '30m': /^30(m|min(ute)?s?)$/i,
  '1h': /^(1?(h|hr|hours?)|hourly|60(m|min(ute)?s?))$/i,
  '1D': /^(1?(d|days?)|daily)$/i,
  '1W': /^(1?(w|wk|weeks?)|weekly)$/i,
  '1M': /^(1?(mo|months?)|monthly)$/i,
};

export function readTimeframe(token: IToken): OperandTimeframe {
  const spelling = token.image.replace(/^(\d*)[\s_-]*([a-z]+)[\s\S]*/i, '$1$2');
  const timeframe = OPERAND_TIMEFRAMES.find(
    (candidate) => candidate === spelling || TIMEFRAME_SPELLINGS[candidate].test(spelling),
  );
  if (!timeframe) throw new ParseError(TIMEFRAME_ADVICE, getTokenRange(token));
  return timeframe;
}

/** `previous candle` has no digits, and is 1. */
export function readOffset(token: IToken): number {
  return Number(/\d+/.exec(token.image)?.[0] ?? 1);
}

function createUnknownInstrumentError(
  token: IToken,
  typedName: string,
  instruments: readonly NamedInstrument[],
): ParseError {
  const candidates = instruments.map(({ id, symbol, name }) => ({
    text: `"${formatInstrument(id)}"`,
    names: [symbol, name],
  }));
  const suggestion = findNearestName([typedName], candidates)?.text;
  const message = appendSuggestion(`There is no instrument called "${typedName}"`, suggestion);
  return new ParseError(message, getTokenRange(token), suggestion);
}

function readInstrument(token: IToken, { instruments }: ParseOptions): InstrumentId {
  const isQuoted = isToken(token, Tokens.QuotedText);
  const name = isQuoted ? token.image.slice(1, -1) : token.image;
  if (!isQuoted && getIndicatorVocabulary().matchLongestName(name)) {
    const message = `Put an indicator's input in its brackets, like SMA(${name}, 20), and an instrument in quotes`;
    throw new ParseError(message, getTokenRange(token));
  }
  // Without a list to check it against, any word would pass as a symbol: `high of yesterday`.
  if (!isQuoted && !instruments && !findIndexByNickname(name)) {
    throw new ParseError(INSTRUMENT_ADVICE, getTokenRange(token));
  }
  const instrumentId = toInstrumentId(name);
  const isKnown = instruments
    ? instruments.some(({ id }) => id === instrumentId)
    : instrumentIdSchema.safeParse(instrumentId).success;
  if (!isKnown) throw createUnknownInstrumentError(token, name, instruments ?? []);
  return instrumentId;
}

/**
 * `1 day ago` and `previous candle` count from the forming bar, but an offset on a longer time
 * frame counts from its last closed bar. The two agree only on the enclosing time frame.
 */
function rejectAmbiguousOffset(
  offset: IToken,
  timeframe: OperandTimeframe | undefined,
  options: ParseOptions,
): void {
  const isEnclosingTimeframe = timeframe === options.timeframe;
  if (/day/i.test(offset.image) && !(isEnclosingTimeframe && timeframe === '1D')) {
    const message = "Write high on 1D for yesterday's high, and high[1] on 1D for the day before";
    throw new ParseError(message, getTokenRange(offset));
  }
  if (isToken(offset, Tokens.LeadingOffset) && !isEnclosingTimeframe) {
    const message = `Write high on ${timeframe} for the last closed bar, and high[1] on ${timeframe} for the one before`;
    throw new ParseError(message, getTokenRange(offset));
  }
}

/** `outer` comes from enclosing brackets. Offsets add up; otherwise the inner qualifier wins. */
export function readSeriesSelection(
  { offset, timeframe, instrument }: Qualifiers,
  outer: SeriesSelection,
  options: ParseOptions,
): SeriesSelection {
  const selectedTimeframe = timeframe ? readTimeframe(timeframe) : outer.timeframe;
  if (offset) rejectAmbiguousOffset(offset, selectedTimeframe ?? options.timeframe, options);
  return {
    offset: (outer.offset ?? 0) + (offset ? readOffset(offset) : 0),
    timeframe: selectedTimeframe,
    instrument: instrument ? readInstrument(instrument, options) : outer.instrument,
  };
}
