import { EOF, type IToken } from 'chevrotain';

import type { IndicatorDefinition } from '../../indicators';
import { LIMIT_MESSAGES } from '../limits';
import { describeOutputChoice } from '../validation/condition-problems';

import { appendSuggestion, findNearestName, type NameCandidate } from './nearest-name';
import { INSTRUMENT_ADVICE, TIMEFRAME_ADVICE } from './read-qualifiers';
import { ParseError, type TextRange } from './text-error';
import {
  endsWithOperand,
  expectsInstrument,
  findQualifiedIndicator,
  hasComparator,
  hasOpenBracket,
} from './token-context';
import { getTokenRange, isToken } from './token-utils';
import * as Tokens from './tokens';
import { listIndicatorNames, listIndicatorsByPopularity, listOutputNames } from './vocabulary';

/** Common words for which the nearest name by spelling would mean something else. */
const WORD_ADVICE: readonly (readonly [word: RegExp, advice: string])[] = [
  [
    /^(prev|previous|last)$/i,
    'Write close[1] for the previous bar, or PrevDayClose for the previous day',
  ],
  [
    /^change$/i,
    "Write DayChange for today's change in percent, or close - close[1] for a bar's in rupees",
  ],
  [/^first$/i, 'Write OpeningRange(15).high or OpeningRange(15).low for the first 15 minutes'],
  [
    /^(green|red)$/i,
    'Write close > open for a green candle, or close > Supertrend for a green Supertrend. For red, use <',
  ],
  [/^zero$/i, 'Write 0'],
];

const WORDS_AFTER_OPERAND = [
  'above',
  'below',
  'crosses above',
  'crosses below',
  'greater than',
  'less than',
  'equals',
  'between',
  'and',
  'or',
];

function listOutputCandidates(
  definition: IndicatorDefinition | undefined,
  prefix = '',
): NameCandidate[] {
  if (!definition || definition.outputs.length === 1) return [];
  return definition.outputs.map((output) => ({
    text: prefix + output.field,
    names: listOutputNames(output),
  }));
}

function listNameCandidates(precedingTokens: IToken[]): NameCandidate[] {
  const outputs = listOutputCandidates(findQualifiedIndicator(precedingTokens));
  if (isToken(precedingTokens.at(-1), Tokens.Dot)) return outputs;
  if (endsWithOperand(precedingTokens)) {
    return [...outputs, ...WORDS_AFTER_OPERAND.map((text) => ({ text, names: [text] }))];
  }
  const definitions = listIndicatorsByPopularity();
  return [
    ...definitions.map((definition) => ({
      text: definition.shortName,
      names: listIndicatorNames(definition),
    })),
    ...definitions.flatMap((definition) =>
      listOutputCandidates(definition, `${definition.shortName}.`),
    ),
  ];
}

/** The misspelt name may extend past the token: `crosses abve`, `r1`. */
function findMisspelling(
  word: IToken,
  precedingTokens: IToken[],
  text: string,
): ParseError | undefined {
  const candidates = listNameCandidates(precedingTokens);
  const remainingText = text.slice(word.startOffset);
  const phrases = [/^[a-z]+/i, /^[a-z]+\d+/i, /^[a-z]+ +[a-z]+/i].flatMap(
    (pattern) => pattern.exec(remainingText)?.[0] ?? [],
  );
  const nearest = findNearestName(phrases, candidates);
  if (!nearest) return undefined;
  return new ParseError(
    appendSuggestion(`"${nearest.typedName}" is not recognised`, nearest.text),
    { start: word.startOffset, end: word.startOffset + nearest.typedName.length },
    nearest.text,
  );
}

/** Explains input that has an obvious intent, but no single meaning in the language. */
function explainUnsupportedToken(
  token: IToken,
  previousToken: IToken | undefined,
  nextToken: IToken | undefined,
): string | undefined {
  if (isToken(token, Tokens.Not)) {
    return 'There is no "not". Use the opposite comparison, like <= in place of "not above"';
  }
  // Before an unknown word, as in `crosses abve`, the nearest name is the better answer.
  if (/^cross(es|ed|ing)?$/i.test(token.image) && !isToken(nextToken, Tokens.UnknownWord)) {
    return 'Write "crosses above" or "crosses below"';
  }
  const wordAdvice = WORD_ADVICE.find(([word]) => word.test(token.image))?.[1];
  if (wordAdvice) return wordAdvice;
  if (/^gap (up|down)$/i.test(`${previousToken?.image} ${token.image}`)) {
    return 'Write Gap > 2% for a gap up of over 2%, or Gap < -2% for a gap down';
  }
  if (token.image === '?') return 'Enter the missing number';
  if (token.image === '[') return `${LIMIT_MESSAGES.offset}, like close[1]`;
  if (/^["“”'‘’]$/.test(token.image)) return 'Add the closing quote';
  if (isToken(previousToken, Tokens.Percentage) && isToken(token, Tokens.AnyComparator)) {
    return 'Multiply for a percentage above or below, like close > open * 1.02 for 2% above';
  }
  if (!isToken(previousToken, Tokens.PlainNumber)) return undefined;
  if (isToken(token, Tokens.On, Tokens.Of)) {
    return `Put "${token.image}" straight after the indicator that it applies to`;
  }
  if (/^(m|mn|millions?|b|bn)$/i.test(token.image)) {
    return 'Write an amount in full or in lakhs, like 10 lakh, and a time frame after "on"';
  }
  if (/^(day|week|month|year)s?$/i.test(token.image)) {
    return 'Count in bars, like SMA(200) on 1D, Highest(high, 52) on 1W or close[2]';
  }
  return undefined;
}

function explainExpectedToken(token: IToken, precedingTokens: IToken[]): string {
  const previousToken = precedingTokens.at(-1);
  const definition = findQualifiedIndicator(precedingTokens);
  if (isToken(previousToken, Tokens.On)) return TIMEFRAME_ADVICE;
  if (expectsInstrument(precedingTokens)) return INSTRUMENT_ADVICE;
  if (definition && isToken(previousToken, Tokens.Dot)) return describeOutputChoice(definition);
  if (isToken(token, Tokens.UnknownWord, Tokens.UnknownCharacter)) {
    return `"${token.image}" is not recognised`;
  }
  if (!endsWithOperand(precedingTokens)) {
    return previousToken
      ? `Add a price, an indicator or a number after "${previousToken.image}"`
      : 'Start with a price or an indicator, like RSI(14) < 30';
  }
  if (isToken(token, EOF, Tokens.AnyComparator) && hasOpenBracket(precedingTokens)) {
    return 'Add the closing bracket';
  }
  if (isToken(token, Tokens.AnyComparator)) return 'Join these comparisons with "and"';
  if (isToken(token, EOF)) return 'Give both ends of the range, like between 40 and 60';
  if (isToken(token, Tokens.CloseBracket)) return 'This bracket has no opening bracket';
  const areAdjacentNames = [previousToken, token].every((name) =>
    isToken(name, Tokens.IndicatorName),
  );
  if (areAdjacentNames && definition?.acceptsSource) {
    const example = `${definition.shortName}(${token.image}, 20)`;
    return `Add a comparison before "${token.image}", or put it in brackets, like ${example}`;
  }
  return hasComparator(precedingTokens)
    ? `Add "and", "or" or one of + - * / before "${token.image}"`
    : `Add a comparison, like > or <, before "${token.image}"`;
}

/** Explains why the grammar does not allow `token`, which is one of `tokens` or the end of input. */
export function createSyntaxError(token: IToken, tokens: IToken[], text: string): ParseError {
  const isAtEnd = isToken(token, EOF);
  const precedingTokens = isAtEnd ? tokens : tokens.slice(0, tokens.indexOf(token));
  const range: TextRange = isAtEnd
    ? { start: text.length, end: text.length }
    : getTokenRange(token);

  const explanation = explainUnsupportedToken(
    token,
    precedingTokens.at(-1),
    tokens.at(precedingTokens.length + 1),
  );
  if (explanation) return new ParseError(explanation, range);
  const misspelling = isToken(token, Tokens.UnknownWord)
    ? findMisspelling(token, precedingTokens, text)
    : undefined;
  return misspelling ?? new ParseError(explainExpectedToken(token, precedingTokens), range);
}
