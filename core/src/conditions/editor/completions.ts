import type { IToken, TokenType } from 'chevrotain';
import { once, takeRightWhile, union } from 'es-toolkit';

import { getIndicator, type IndicatorDefinition } from '../../indicators';
import { compareTimeframes, OPERAND_TIMEFRAMES } from '../../market';
import { WEEKDAY_NAMES } from '../calendar-constants';
import { COMPARATORS } from '../condition-tree';
import { COMPARATOR_PHRASES, TIMEFRAME_ADJECTIVES } from '../describe';
import { COMPARATOR_TEXT, formatOperand } from '../format';
import { findMainOutput } from '../indicator-ref';
import { formatInstrument } from '../instrument-text';
import type { NamedInstrument, ParseOptions } from '../text/parse-options';
import {
  endsWithOperand,
  expectsInstrument,
  findEnclosingCall,
  findQualifiedIndicator,
  hasComparator,
} from '../text/token-context';
import { isToken } from '../text/token-utils';
import * as Tokens from '../text/tokens';
import {
  listIndicatorNames,
  listIndicatorsByPopularity,
  listOutputNames,
} from '../text/vocabulary';

export interface SuggestionOptions extends ParseOptions {
  /** The operator's overrides, by indicator key. A hidden indicator still parses. */
  listings?: Readonly<Partial<Record<string, { name: string; hidden: boolean }>>>;
}

export interface Completion {
  kind: 'indicator' | 'output' | 'comparator' | 'keyword' | 'timeframe' | 'instrument';
  /** Shown to the user, and inserted. */
  text: string;
  detail: string;
  /** What the user may type to find it. */
  names: readonly string[];
  indicatorKey?: string;
}

const WELL_KNOWN_INDICES: readonly NamedInstrument[] = [
  { id: 'NSE:NIFTY 50', symbol: 'NIFTY 50', name: 'Nifty 50' },
  { id: 'NSE:NIFTY BANK', symbol: 'NIFTY BANK', name: 'Bank Nifty' },
];

function createKeyword(text: string, detail: string): Completion {
  return { kind: 'keyword', text, detail, names: [text] };
}

const FUNCTIONS = [
  createKeyword('abs(', 'A value without its sign'),
  createKeyword('min(', 'The lower of two values'),
  createKeyword('max(', 'The higher of two values'),
];
const CONNECTIVES = [
  createKeyword('and', 'Both must be true'),
  createKeyword('or', 'Either can be true'),
];
const QUALIFIERS = [
  { tokenType: Tokens.Offset, completion: createKeyword('[1]', '1 bar ago') },
  { tokenType: Tokens.On, completion: createKeyword('on', 'A longer time frame') },
  { tokenType: Tokens.Of, completion: createKeyword('of', 'Another instrument') },
];
const COMPARATOR_COMPLETIONS = COMPARATORS.map((comparator): Completion => ({
  kind: 'comparator',
  text: COMPARATOR_TEXT[comparator],
  detail: COMPARATOR_PHRASES[comparator],
  names: [COMPARATOR_PHRASES[comparator]],
}));

/** Each completion is a whole operand, so there is one for each output. */
const getIndicatorCompletions = once((): Completion[] =>
  listIndicatorsByPopularity().flatMap((definition) =>
    definition.outputs.map((output) => {
      const suffix = output === findMainOutput(definition) ? '' : ` ${output.field}`;
      return {
        kind: 'indicator',
        text: formatOperand({ key: definition.key, params: [], field: output.field }),
        detail: suffix ? `${definition.name}: ${output.label}` : definition.name,
        names: listIndicatorNames(definition).map((name) => name + suffix),
        indicatorKey: definition.key,
      };
    }),
  ),
);

function listOutputs({ outputs }: IndicatorDefinition, prefix: string): Completion[] {
  if (outputs.length === 1) return [];
  return outputs.map((output) => ({
    kind: 'output',
    text: prefix + output.field,
    detail: output.label,
    names: listOutputNames(output),
  }));
}

function listTimeframes({ timeframe = '1m' }: ParseOptions): Completion[] {
  return OPERAND_TIMEFRAMES.filter((text) => compareTimeframes(text, timeframe) > 0).map(
    (text) => ({
      kind: 'timeframe',
      text,
      detail: `The ${TIMEFRAME_ADJECTIVES[text]} chart`,
      names: [text, TIMEFRAME_ADJECTIVES[text]],
    }),
  );
}

function listInstruments({ instruments = WELL_KNOWN_INDICES }: ParseOptions): Completion[] {
  return instruments.map(({ id, symbol, name }) => ({
    kind: 'instrument',
    text: `"${formatInstrument(id)}"`,
    detail: name,
    names: [symbol, name],
  }));
}

function listIndicators({ listings }: SuggestionOptions): Completion[] {
  return getIndicatorCompletions().flatMap((completion) => {
    const { indicatorKey = '', detail, names } = completion;
    const listing = listings?.[indicatorKey];
    if (!listing) return [completion];
    if (listing.hidden) return [];
    const outputSuffix = detail.slice(getIndicator(indicatorKey).name.length);
    return [
      {
        ...completion,
        detail: listing.name + outputSuffix,
        names: union(names, [listing.name + outputSuffix]),
      },
    ];
  });
}

function listOperands(tokens: IToken[], options: SuggestionOptions): Completion[] {
  const comparedIndicator = isToken(tokens.at(-1), Tokens.AnyComparator)
    ? findQualifiedIndicator(tokens.slice(0, -1))
    : undefined;
  if (comparedIndicator?.key === 'weekday')
    return WEEKDAY_NAMES.map((day) => createKeyword(day, 'Weekday'));

  const call = findEnclosingCall(tokens);
  const expectsNumber =
    call?.definition &&
    (!call.definition.acceptsSource ||
      call.argumentTokens.some((token) => isToken(token, Tokens.Comma)));
  if (expectsNumber) return [];
  return [...listIndicators(options), ...FUNCTIONS];
}

function listContinuations(tokens: IToken[]): Completion[] {
  const separators = hasComparator(tokens) ? CONNECTIVES : COMPARATOR_COMPLETIONS;
  const nextParts = findEnclosingCall(tokens) ? [] : separators;
  const definition = findQualifiedIndicator(tokens);
  if (!definition) return nextParts;

  const qualifierTokens = takeRightWhile(
    tokens,
    (token) => !isToken(token, Tokens.IndicatorName, Tokens.CloseBracket),
  );
  const isUnused = (tokenType: TokenType): boolean =>
    !qualifierTokens.some((token) => isToken(token, tokenType));
  const outputs = isUnused(Tokens.OutputName) ? listOutputs(definition, '.') : [];
  if (outputs.length > 0 && !findMainOutput(definition)) return outputs;
  const qualifiers = QUALIFIERS.filter(({ tokenType }) => isUnused(tokenType));
  return [...nextParts, ...outputs, ...qualifiers.map(({ completion }) => completion)];
}

/** Returns everything that can follow `tokens`, the most likely first. */
export function listCompletions(tokens: IToken[], options: SuggestionOptions): Completion[] {
  if (isToken(tokens.at(-1), Tokens.On)) return listTimeframes(options);
  if (expectsInstrument(tokens)) return listInstruments(options);
  if (isToken(tokens.at(-1), Tokens.Dot)) {
    const definition = findQualifiedIndicator(tokens);
    return definition ? listOutputs(definition, '') : [];
  }
  if (isToken(tokens.at(-1), Tokens.UnknownWord, Tokens.UnknownCharacter)) return [];
  return endsWithOperand(tokens) ? listContinuations(tokens) : listOperands(tokens, options);
}
