import type { IToken } from 'chevrotain';

import { getDefaultParams, type IndicatorDefinition } from '../../indicators';
import { isIntraday } from '../../market';
import { formatOperand } from '../format';
import { findMainOutput } from '../indicator-ref';
import { describeOutputChoice } from '../validation/condition-problems';

import type { ParseOptions } from './parse-options';
import { readOffset, readTimeframe } from './read-qualifiers';
import type { IndicatorNode } from './syntax-tree';
import { joinRanges, ParseError, type TextRange } from './text-error';
import { endsWithOperand, findEnclosingCall, findQualifiedIndicator } from './token-context';
import { getTokenRange, isToken } from './token-utils';
import * as Tokens from './tokens';
import { foldName, getIndicatorVocabulary } from './vocabulary';

// The grammar accepts the text that is rejected here, but a trader may well mean something else.

/** `RSI[1]` is an offset, but from this value on the number may be meant as a period: `EMA[5]`. */
const MIN_TYPICAL_PERIOD = 5;

function getNeighbourRange(tokens: readonly IToken[], index: number): TextRange {
  return joinRanges(getTokenRange(tokens[index - 1]), getTokenRange(tokens[index + 1]));
}

function touchesNeighbours(tokens: readonly IToken[], index: number): boolean {
  const { start, end } = getTokenRange(tokens[index]);
  return getTokenRange(tokens[index - 1]).end === start && tokens[index + 1].startOffset === end;
}

/** `RSI-14` and `20-EMA`: a period or a subtraction. */
function rejectHyphenatedPeriod(tokens: readonly IToken[], index: number): void {
  const [before, , after, next] = tokens.slice(index - 1, index + 3);
  const [name, number] = isToken(before, Tokens.IndicatorName) ? [before, after] : [after, before];
  if (!isToken(name, Tokens.IndicatorName) || !isToken(number, Tokens.PlainNumber)) return;
  if (name === after && isToken(next, Tokens.OpenBracket, Tokens.PlainNumber)) return;
  const { shortName, parameters } = getIndicatorVocabulary().getValue(name.image);
  if (parameters.length === 0) return;
  const suggestion = `${shortName}(${number.image})`;
  const message = `Write ${suggestion} for a period, or put spaces around the minus to subtract`;
  throw new ParseError(message, getNeighbourRange(tokens, index), suggestion);
}

function rejectCommaBetweenNumbers(tokens: readonly IToken[], index: number): void {
  const [before, , after] = tokens.slice(index - 1, index + 2);
  if (!isToken(before, Tokens.Literal) || !isToken(after, Tokens.Literal)) return;
  const precedingTokens = tokens.slice(0, index);
  const call = findEnclosingCall(precedingTokens);
  if (!call) return;

  // `MACD(50,200,9)` is a plain list of periods, but `max(close,1,500)` may hold 1500.
  const digitGroupPattern = call.definition ? /^0\d/ : /^(0\d|\d{3})/;
  if (touchesNeighbours(tokens, index) && digitGroupPattern.test(after.image)) {
    const message = 'Inside brackets a comma separates values. Write numbers without commas here';
    throw new ParseError(message, getNeighbourRange(tokens, index));
  }
  // In `EMA(MACD 12, 26)`, the 26 may belong to either indicator.
  const innerDefinition = findQualifiedIndicator(precedingTokens);
  if (innerDefinition && hasUnbracketedParams(call.argumentTokens)) {
    const message = `Put the settings of ${innerDefinition.shortName} in their own brackets`;
    throw new ParseError(message, getNeighbourRange(tokens, index));
  }
}

function hasUnbracketedParams(tokens: readonly IToken[]): boolean {
  return tokens.some(
    (token, index) => isToken(token, Tokens.PlainNumber) && endsWithOperand(tokens.slice(0, index)),
  );
}

export function rejectAmbiguousPunctuation(tokens: readonly IToken[]): void {
  for (let index = 1; index < tokens.length - 1; index++) {
    if (isToken(tokens[index], Tokens.Comma)) rejectCommaBetweenNumbers(tokens, index);
    if (isToken(tokens[index], Tokens.Minus) && touchesNeighbours(tokens, index)) {
      rejectHyphenatedPeriod(tokens, index);
    }
  }
}

/** `200 EMA` is a period, but `2 ATR` is usually a multiple. */
function rejectLeadingNumber(
  node: IndicatorNode,
  { key, shortName, category, parameters }: IndicatorDefinition,
): void {
  const { leadingNumber, leadingUnit, qualifiers } = node;
  if (!leadingNumber) return;
  const isPeriod = leadingUnit ? parameters.length > 0 : category === 'average';
  if (isPeriod && !qualifiers.args) return;
  if (leadingUnit && (key === 'high' || key === 'low')) {
    const extreme = formatOperand({
      key: key === 'high' ? 'highest' : 'lowest',
      params: [Number(leadingNumber.image)],
      source: { key, params: [] },
      timeframe: qualifiers.timeframe && readTimeframe(qualifiers.timeframe),
    });
    throw new ParseError(
      `Write ${extreme}, and add [1] to leave out the latest bar`,
      node,
      extreme,
    );
  }
  if (leadingUnit) {
    throw new ParseError('A period goes in brackets after the name, like SMA(volume, 20)', node);
  }
  const message = `Write ${leadingNumber.image} * ${shortName} to multiply. A period goes in brackets after the name`;
  throw new ParseError(message, node);
}

function rejectOffsetAsPeriod(node: IndicatorNode, definition: IndicatorDefinition): void {
  const { args, offset } = node.qualifiers;
  if (!offset || args || node.leadingNumber || getDefaultParams(definition).length === 0) return;
  const barCount = readOffset(offset);
  if (barCount < MIN_TYPICAL_PERIOD) return;
  const withOffset = formatOperand({ key: definition.key, params: [], offset: barCount });
  const message = `Write ${definition.shortName}(${barCount}) for a period, or ${withOffset} for ${barCount} bars ago`;
  throw new ParseError(message, getTokenRange(offset), `(${barCount})`);
}

/** `daily high` sounds like today's, but a longer time frame shows only its closed bars. */
function rejectFormingBar(
  node: IndicatorNode,
  { shortName, category }: IndicatorDefinition,
  options: ParseOptions,
): void {
  const adjective = node.qualifiers.timeframe;
  if (!adjective || !isToken(adjective, Tokens.TimeframeAdjective)) return;
  const timeframe = readTimeframe(adjective);
  if (timeframe === options.timeframe || (category !== 'price' && category !== 'session')) return;
  const message = `Write ${shortName} on ${timeframe} for the last closed bar. For today so far, use DayOpen, DayHigh or DayLow`;
  throw new ParseError(message, node);
}

/** `Pivot on 1D` sounds like today's pivot, but the last closed day bar holds yesterday's. */
function rejectExpiredLevel(
  node: IndicatorNode,
  { shortName, readsPreviousDay, outputs }: IndicatorDefinition,
  options: ParseOptions,
): void {
  const token = node.qualifiers.timeframe;
  if (!token || !options.timeframe || !readsPreviousDay || !outputs[0].isPriceScale) return;
  const timeframe = readTimeframe(token);
  if (isIntraday(timeframe) || timeframe === options.timeframe) return;
  const message =
    timeframe === '1D'
      ? `${shortName} already comes from the previous day. Write it without a time frame`
      : `${shortName} is for days only. Use high, low and close on ${timeframe}, like (high + low + close) on ${timeframe} / 3 for the pivot`;
  throw new ParseError(message, node);
}

/** `200 DMA` counts days, but an intraday strategy would count its own bars. */
function rejectIntradayDma(node: IndicatorNode, { timeframe }: ParseOptions): void {
  if (foldName(node.name.image) !== 'dma' || node.qualifiers.timeframe) return;
  if (!timeframe || !isIntraday(timeframe)) return;
  const message = `Add "on 1D" for an average of days, or write SMA for one of ${timeframe} bars`;
  throw new ParseError(message, node);
}

export function rejectAmbiguousIndicator(
  node: IndicatorNode,
  definition: IndicatorDefinition,
  options: ParseOptions,
): void {
  rejectLeadingNumber(node, definition);
  rejectOffsetAsPeriod(node, definition);
  rejectExpiredLevel(node, definition, options);
  rejectFormingBar(node, definition, options);
  rejectIntradayDma(node, options);
  if (!node.qualifiers.output && !findMainOutput(definition)) {
    throw new ParseError(describeOutputChoice(definition), node);
  }
}
