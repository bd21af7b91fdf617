import type { IToken } from 'chevrotain';

import type { IndicatorDefinition } from '../../indicators';
import { MAX_CONDITION_LENGTH } from '../limits';

import { isToken } from './token-utils';
import * as Tokens from './tokens';
import { getIndicatorVocabulary } from './vocabulary';

// Each function here describes the position after the last of `tokens`.

export interface EnclosingCall {
  /** Absent for `abs`, `min` and `max`. */
  definition?: IndicatorDefinition;
  /** The arguments so far, without the contents of nested brackets. */
  argumentTokens: IToken[];
}

const OPERAND_ENDINGS = [
  Tokens.Literal,
  Tokens.IndicatorName,
  Tokens.OutputName,
  Tokens.CloseBracket,
  Tokens.Offset,
  Tokens.TimeframeName,
  Tokens.QuotedText,
  Tokens.UnquotedSymbol,
];

const QUALIFIER_PARTS = [...OPERAND_ENDINGS, Tokens.Dot, Tokens.On, Tokens.Of];

/**
 * Yields indices from last to first. A closed bracket yields only its `)`. The scan is bounded by
 * the length of one condition, which keeps lexing linear.
 */
function* scanBackwards(tokens: readonly IToken[]): Generator<number> {
  const firstIndex = Math.max(tokens.length - MAX_CONDITION_LENGTH, 0);
  let depth = 0;
  for (let index = tokens.length - 1; index >= firstIndex; index--) {
    if (depth === 0) yield index;
    const { tokenType } = tokens[index];
    if (tokenType === Tokens.CloseBracket) depth += 1;
    else if (tokenType === Tokens.OpenBracket && depth > 0) depth -= 1;
  }
}

export function endsWithOperand(tokens: readonly IToken[]): boolean {
  return isToken(tokens.at(-1), ...OPERAND_ENDINGS);
}

/** After a percentage, `of` multiplies: `2% of close`. */
export function expectsInstrument(tokens: readonly IToken[]): boolean {
  return isToken(tokens.at(-1), Tokens.Of) && !isToken(tokens.at(-2), Tokens.Percentage);
}

/** Returns the indicator that a parameter list or an output name here would belong to. */
export function findQualifiedIndicator(tokens: readonly IToken[]): IndicatorDefinition | undefined {
  for (const index of scanBackwards(tokens)) {
    const token = tokens[index];
    if (isToken(token, Tokens.IndicatorName)) return getIndicatorVocabulary().getValue(token.image);
    const separatesParameters =
      isToken(token, Tokens.Comma) && isToken(tokens.at(index + 1), Tokens.PlainNumber);
    if (!separatesParameters && !isToken(token, ...QUALIFIER_PARTS)) return undefined;
  }
  return undefined;
}

/** Returns the innermost call whose bracket is still open. */
export function findEnclosingCall(tokens: readonly IToken[]): EnclosingCall | undefined {
  const argumentTokens: IToken[] = [];
  for (const index of scanBackwards(tokens)) {
    if (isToken(tokens[index], Tokens.OpenBracket)) {
      if (isToken(tokens[index - 1], Tokens.FunctionName)) return { argumentTokens };
      const definition = findQualifiedIndicator(tokens.slice(0, index));
      if (definition) return { definition, argumentTokens };
    }
    argumentTokens.unshift(tokens[index]);
  }
  return undefined;
}

export function hasOpenBracket(tokens: readonly IToken[]): boolean {
  const openCount = tokens.filter((token) => isToken(token, Tokens.OpenBracket)).length;
  return openCount > tokens.filter((token) => isToken(token, Tokens.CloseBracket)).length;
}

/** True if the condition being written already has its comparator. */
export function hasComparator(tokens: readonly IToken[]): boolean {
  const separators = tokens.filter((token) =>
    isToken(token, Tokens.AnyComparator, Tokens.Between, Tokens.And, Tokens.Or),
  );
  return (
    isToken(separators.at(-1), Tokens.AnyComparator, Tokens.Between) ||
    isToken(separators.at(-2), Tokens.Between)
  );
}
