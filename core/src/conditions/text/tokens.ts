import { createToken, Lexer, type TokenType } from 'chevrotain';
import { mapValues } from 'es-toolkit';

import type { Comparator } from '../condition-tree';

import { createPattern } from './token-utils';

function createCategory(name: string): TokenType {
  return createToken({ name, pattern: Lexer.NA });
}

function createKeyword(name: string, words: string, symbols?: string): TokenType {
  return createToken({ name, pattern: createPattern(words, symbols) });
}

const ABOVE = '(?:above|over|(?:greater|higher|more) than)';
const BELOW = '(?:below|under|(?:less|lesser|lower|smaller) than)';
const IS = '(?:(?:is|closes|closed|trades) )?';
const OR_EQUAL = '(?:or )?equals?(?: to)?';
const CROSSES = 'cross(?:es|ed|ing)?';
const CLOCK_TIME_LOOKAHEAD = '(?= \\d{1,2} (?:[:.]|[ap]m))';
const DECIMAL = '(?:\\d+(?:\\.\\d+)?|\\.\\d+)';
const RUPEES = '(?:₹|rs\\.?|inr) ';
const SCALE = ' (?:k|lakhs?|lacs?|l|crores?|cr)';
export const GROUPED_AMOUNT_PATTERN = createPattern(
  `^(?:${RUPEES})?\\d+(?:,\\d+)+(?:\\.\\d+)?(?:${SCALE})?`,
);

// In lexing order: a comparator precedes any other that is a prefix of it.
const COMPARATOR_PATTERNS: Record<Comparator, RegExp> = {
  gte: createPattern(`${IS}(?:${ABOVE} ${OR_EQUAL}|at or above|at least)`, '>\\s*=|=>|≥'),
  lte: createPattern(`${IS}(?:${BELOW} ${OR_EQUAL}|at or below|at most)`, '<\\s*=|=<|≤'),
  gt: createPattern(`${IS}(?:${ABOVE}|after${CLOCK_TIME_LOOKAHEAD})|exceeds`, '>'),
  lt: createPattern(`${IS}(?:${BELOW}|before${CLOCK_TIME_LOOKAHEAD})`, '<'),
  eq: createPattern('(?:is )?equals?(?: to)?|is', '==?'),
  crossAbove: createPattern(`${CROSSES} (?:above|over|up)|breaks above`),
  crossBelow: createPattern(`${CROSSES} (?:below|under|down)|breaks below`),
};

export const AnyComparator = createCategory('AnyComparator');
export const COMPARATOR_TOKENS: Readonly<Record<Comparator, TokenType>> = mapValues(
  COMPARATOR_PATTERNS,
  (pattern, name) => createToken({ name, pattern, categories: AnyComparator }),
);

export const Literal = createCategory('Literal');

function createLiteral(name: string, pattern: RegExp): TokenType {
  return createToken({ name, pattern, categories: Literal });
}

export const PlainNumber = createLiteral(
  'PlainNumber',
  new RegExp(`${DECIMAL}(?:e[+-]?\\d+)?`, 'i'),
);
export const Percentage = createLiteral(
  'Percentage',
  // The lookahead for a letter keeps `Stoch 14 %K` a period and an output.
  createPattern(`${DECIMAL} (?:%|per cent|pct)`),
);
export const ClockTime = createLiteral(
  'ClockTime',
  /\d{1,2}(?:[:.]\d{2})?\s*[ap]m(?![a-z])|\d{1,2}:\d{2}(?!\d)/i,
);
export const WeekdayName = createLiteral(
  'WeekdayName',
  createPattern('(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu|thurs|fri|sat|sun'),
);
export const Amount = createLiteral(
  'Amount',
  createPattern(`(?:${RUPEES})?${DECIMAL}${SCALE}|${RUPEES}${DECIMAL}`),
);

export const And = createKeyword('And', 'and', '&&?');
export const Or = createKeyword('Or', 'or', '\\|\\|?');
export const Not = createKeyword('Not', '(?:is )?not', '!=?|<>|≠');
export const Between = createKeyword('Between', '(?:is )?between');
export const On = createKeyword('On', 'on');
export const Of = createKeyword('Of', 'of');
export const Plus = createKeyword('Plus', 'plus', '\\+');
export const Minus = createKeyword('Minus', 'minus', '[-−–]');
export const Times = createKeyword('Times', 'times|x|multiplied by', '[*×]');
export const Divide = createKeyword('Divide', 'divided by', '[/÷]');
export const FunctionName = createKeyword('FunctionName', 'abs|min|max');
export const TimeframeAdjective = createKeyword(
  'TimeframeAdjective',
  'hourly|daily|weekly|monthly|\\d+ (?:min(?:ute)?s?|hours?|hr)',
);
export const Offset = createKeyword(
  'Offset',
  '\\d+ (?:bar|candle|day)s? (?:ago|back)',
  '\\[\\s*\\d+\\s*\\]',
);
/** An offset that can only precede a name: `previous candle high`, `[-1] 5 minute high`. */
export const LeadingOffset = createKeyword(
  'LeadingOffset',
  "prev(?:ious)? (?:bar|candle)(?:['’]s)?",
  '\\[\\s*-\\d+\\s*\\](?=\\s*\\d)',
);
// What the number before a name counts: `20 period EMA`, `50-day SMA`.
export const BarUnit = createKeyword('BarUnit', '-?(?:period|bar|candle)s?');
export const CalendarUnit = createCategory('CalendarUnit');
export const OpenBracket = createToken({ name: 'OpenBracket', pattern: '(' });
export const CloseBracket = createToken({ name: 'CloseBracket', pattern: ')' });
export const Comma = createToken({ name: 'Comma', pattern: ',' });
export const Dot = createToken({ name: 'Dot', pattern: '.' });
export const QuotedText = createToken({
  name: 'QuotedText',
  pattern: /["“”][^"“”]*["“”]|['‘’][^'‘’]*['‘’]/,
});
export const UnknownWord = createToken({ name: 'UnknownWord', pattern: /[a-z]+/i });
export const UnknownCharacter = createToken({
  name: 'UnknownCharacter',
  pattern: /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\s\S]/,
});
export const Filler = createToken({
  name: 'Filler',
  pattern: createPattern('the|latest|current|number(?= [-\\d])', '[\\s_\\u200B-\\u200F]+'),
  group: Lexer.SKIPPED,
});

// The lexer matches these against a vocabulary or the preceding tokens.
export const IndicatorName = createCategory('IndicatorName');
export const OutputName = createCategory('OutputName');
export const TimeframeName = createCategory('TimeframeName');
export const UnquotedSymbol = createCategory('UnquotedSymbol');
