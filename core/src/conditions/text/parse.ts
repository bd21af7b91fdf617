import type { IToken } from 'chevrotain';
import { dropRightWhile } from 'es-toolkit';

import {
  type Condition,
  type ConditionGroup,
  type ConditionItem,
  isConditionGroup,
} from '../condition-tree';
import { LIMIT_MESSAGES, MAX_CONDITION_LENGTH, MAX_CONDITIONS, MAX_TEXT_LENGTH } from '../limits';
import { normalizeConditionGroup, normalizeConditionItem } from '../normalize';
import { findExceededSizeLimit } from '../validation/size-guard';

import { rejectAmbiguousPunctuation } from './ambiguity';
import { buildConditionItem } from './build-condition';
import { parseSyntaxTree } from './grammar';
import { tokenizeText } from './lexer';
import type { ParseOptions } from './parse-options';
import { ParseError, type TextError } from './text-error';
import { getTokenRange, isToken } from './token-utils';
import * as Tokens from './tokens';

export type ParseResult<Data> =
  | { success: true; data: Data; error?: undefined }
  | { success: false; data?: undefined; error: TextError };

/** Above what any valid tree needs, and low enough to bound the parser's recursion. */
const MAX_BRACKET_DEPTH = 20;

function rejectOversizedTokens(tokens: readonly IToken[]): void {
  let bracketDepth = 0;
  let conditionTokenCount = 0;
  for (const token of tokens) {
    if (isToken(token, Tokens.OpenBracket)) bracketDepth += 1;
    if (isToken(token, Tokens.CloseBracket)) bracketDepth -= 1;
    conditionTokenCount = isToken(token, Tokens.And, Tokens.Or) ? 0 : conditionTokenCount + 1;
    if (bracketDepth > MAX_BRACKET_DEPTH) {
      throw new ParseError('There are too many brackets here', getTokenRange(token));
    }
    if (conditionTokenCount > MAX_CONDITION_LENGTH) {
      throw new ParseError(LIMIT_MESSAGES.conditionLength, getTokenRange(token));
    }
  }
}

function parseOrThrow(text: string, options: ParseOptions): ConditionItem {
  const wholeRange = { start: 0, end: text.length };
  if (text.length > MAX_TEXT_LENGTH) {
    const message = `Maximum ${MAX_CONDITIONS} conditions of ${MAX_CONDITION_LENGTH} characters each`;
    throw new ParseError(message, wholeRange);
  }
  // A phone keyboard turns a double space into a full stop.
  const tokens = dropRightWhile(tokenizeText(text), (token) => isToken(token, Tokens.Dot));
  rejectOversizedTokens(tokens);
  const tree = parseSyntaxTree(tokens, text);
  rejectAmbiguousPunctuation(tokens);
  const item = normalizeConditionItem(
    buildConditionItem(tree, { text, options, selection: {}, rangesByRef: new Map() }),
  );
  const sizeMessage = findExceededSizeLimit(item);
  if (sizeMessage) throw new ParseError(sizeMessage, wholeRange);
  return item;
}

/** Parses one condition, or a group if the text joins several. The data is valid and canonical. */
export function parseConditionItem(
  text: string,
  options: ParseOptions = {},
): ParseResult<ConditionItem> {
  try {
    return { success: true, data: parseOrThrow(text, options) };
  } catch (error) {
    if (error instanceof ParseError) return { success: false, error: error.detail };
    throw error;
  }
}

/** Like `parseConditionItem`, but a single condition is returned in an AND group. */
export function parseConditionGroup(
  text: string,
  options?: ParseOptions,
): ParseResult<ConditionGroup> {
  const result = parseConditionItem(text, options);
  if (!result.success) return result;
  return { success: true, data: normalizeConditionGroup({ op: 'and', items: [result.data] }) };
}

/** Like `parseConditionItem`, but several conditions are an error. */
export function parseCondition(text: string, options?: ParseOptions): ParseResult<Condition> {
  const result = parseConditionItem(text, options);
  if (!result.success) return result;
  if (!isConditionGroup(result.data)) return { success: true, data: result.data };
  const message = 'This is more than one condition. Give each its own row';
  return { success: false, error: { message, start: 0, end: text.length } };
}
