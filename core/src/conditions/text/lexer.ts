import { createToken, type IToken, Lexer, type TokenType } from 'chevrotain';
import { once } from 'es-toolkit';

import { expectsInstrument, findEnclosingCall, findQualifiedIndicator } from './token-context';
import { createPattern, isToken } from './token-utils';
import * as Tokens from './tokens';
import { getIndicatorVocabulary, getOutputVocabulary } from './vocabulary';

/** Returns the start of `remainingText` that makes up the token, if any. */
type Matcher = (remainingText: string, precedingTokens: IToken[]) => string | undefined;

const TIMEFRAME_PATTERN = createPattern(
  '^\\d* [a-z]+(?:\\s+(?:charts?|bars?|candles?|time frame))?',
);
// A number after a symbol may be part of its name, as in `nifty 100`, so that needs quotes.
const SYMBOL_PATTERN = /^(?:nifty\s*(?:50|bank)|bank\s*nifty|\d*[a-z][a-z\d&]*)(?![a-z&]|\s*\d)/i;

const CALENDAR_UNIT_PATTERN = createPattern('^-?(?:day|week|month)s?');
const LEADING_OUTPUT_PATTERN = /^(upper|middle|lower)\s+/i;

const matchIndicatorName: Matcher = (text) => getIndicatorVocabulary().matchLongestName(text);

/** The `upper` of `upper bollinger band`. */
function matchLeadingOutputName(text: string): string | undefined {
  const match = LEADING_OUTPUT_PATTERN.exec(text);
  if (!match) return undefined;
  const [prefix, outputName] = match;
  const vocabulary = getIndicatorVocabulary();
  const name = vocabulary.matchLongestName(text.slice(prefix.length));
  return name && getOutputVocabulary(vocabulary.getValue(name)).matchLongestName(outputName);
}

const matchOutputName: Matcher = (text, precedingTokens) => {
  const definition = findQualifiedIndicator(precedingTokens);
  return definition
    ? getOutputVocabulary(definition).matchLongestName(text)
    : matchLeadingOutputName(text);
};

const matchCalendarUnit: Matcher = (text, precedingTokens) =>
  isToken(precedingTokens.at(-1), Tokens.PlainNumber)
    ? CALENDAR_UNIT_PATTERN.exec(text)?.[0]
    : undefined;

const matchTimeframeName: Matcher = (text, precedingTokens) =>
  isToken(precedingTokens.at(-1), Tokens.On) ? TIMEFRAME_PATTERN.exec(text)?.[0] : undefined;

const matchUnquotedSymbol: Matcher = (text, precedingTokens) =>
  expectsInstrument(precedingTokens) ? SYMBOL_PATTERN.exec(text)?.[0] : undefined;

/** In a list of parameters, with or without brackets, a comma is always a separator. */
const matchGroupedAmount: Matcher = (text, precedingTokens) => {
  const image = Tokens.GROUPED_AMOUNT_PATTERN.exec(text)?.[0];
  if (image === undefined) return undefined;
  const isInParameterList =
    isToken(precedingTokens.at(-1), Tokens.Comma) ||
    findQualifiedIndicator(precedingTokens) !== undefined ||
    findEnclosingCall(precedingTokens) !== undefined;
  return isInParameterList ? undefined : image;
};

function createMatcherToken(category: TokenType, match: Matcher): TokenType {
  return createToken({
    name: `Matched${category.name}`,
    categories: category,
    line_breaks: true,
    pattern: (text, offset, precedingTokens) => {
      const image = match(text.slice(offset), precedingTokens);
      return image === undefined ? null : [image];
    },
  });
}

/** In order of priority: the first match wins. */
export const TOKEN_TYPES: TokenType[] = [
  Tokens.Filler,
  Tokens.OpenBracket,
  Tokens.CloseBracket,
  Tokens.Comma,
  Tokens.QuotedText,
  createMatcherToken(Tokens.TimeframeName, matchTimeframeName),
  createMatcherToken(Tokens.UnquotedSymbol, matchUnquotedSymbol),
  Tokens.And,
  Tokens.Or,
  Tokens.Not,
  Tokens.Between,
  ...Object.values(Tokens.COMPARATOR_TOKENS),
  Tokens.Offset,
  Tokens.LeadingOffset,
  Tokens.TimeframeAdjective,
  createMatcherToken(Tokens.CalendarUnit, matchCalendarUnit),
  Tokens.ClockTime,
  createMatcherToken(Tokens.Amount, matchGroupedAmount),
  Tokens.Percentage,
  Tokens.Amount,
  Tokens.PlainNumber,
  Tokens.FunctionName,
  createMatcherToken(Tokens.OutputName, matchOutputName),
  createMatcherToken(Tokens.IndicatorName, matchIndicatorName),
  Tokens.BarUnit,
  Tokens.WeekdayName,
  Tokens.On,
  Tokens.Of,
  Tokens.Plus,
  Tokens.Minus,
  Tokens.Times,
  Tokens.Divide,
  Tokens.Dot,
  Tokens.UnknownWord,
  Tokens.UnknownCharacter,
];

// safeMode skips an analysis of the patterns that costs more at start-up than it ever saves.
const getLexer = once(
  () =>
    new Lexer(TOKEN_TYPES, {
      positionTracking: 'onlyOffset',
      safeMode: true,
      skipValidations: true,
    }),
);

/** Never fails: unrecognised text becomes `UnknownWord` and `UnknownCharacter` tokens. */
export function tokenizeText(text: string): IToken[] {
  return getLexer().tokenize(text).tokens;
}
