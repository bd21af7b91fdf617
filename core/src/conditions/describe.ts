import { once, upperFirst } from 'es-toolkit';

import { formatInstrumentId } from '../format';
import { getIndicator, type IndicatorDefinition } from '../indicators';
import type { OperandTimeframe } from '../market';

import { formatCalendarConstant } from './calendar-constants';
import {
  type Comparator,
  type Condition,
  type ConditionGroup,
  type ConditionItem,
  type IndicatorRef,
  isConditionGroup,
  isIndicatorRef,
  type Operand,
} from './condition-tree';
import { formatParams, type Notation, renderOperand } from './format';
import { findMainOutput, getRefOutput, hasUnit } from './indicator-ref';

export const COMPARATOR_PHRASES: Readonly<Record<Comparator, string>> = {
  gt: 'is above',
  gte: 'is at or above',
  lt: 'is below',
  lte: 'is at or below',
  eq: 'equals',
  crossAbove: 'crosses above',
  crossBelow: 'crosses below',
};

const CALENDAR_COMPARATOR_PHRASES: Readonly<Record<Comparator, string>> = {
  gt: 'is after',
  gte: 'is not before',
  lt: 'is before',
  lte: 'is not after',
  eq: 'is',
  crossAbove: 'passes',
  crossBelow: 'starts again before',
};

export const TIMEFRAME_ADJECTIVES: Readonly<Record<OperandTimeframe, string>> = {
  '1m': '1-minute',
  '5m': '5-minute',
  '15m': '15-minute',
  '30m': '30-minute',
  '1h': 'hourly',
  '1D': 'daily',
  '1W': 'weekly',
  '1M': 'monthly',
};

const WINDOW_FUNCTION_KEYS = ['highest', 'lowest', 'sum'];

/** Keeps abbreviations such as `R1` and `%K` as they are. */
function lowerCaseWords(text: string): string {
  return text.replace(/\b[A-Z][a-z]+/g, (word) => word.toLowerCase());
}

function describeName({ shortName, name, category, outputs }: IndicatorDefinition): string {
  const isAbbreviation = shortName === shortName.toUpperCase();
  if (isAbbreviation) return shortName;
  const isCommonNoun = outputs.length === 1 && (category === 'price' || category === 'session');
  return isCommonNoun ? `the ${lowerCaseWords(name)}` : name;
}

function describeSeries({ instrument, offset = 0, timeframe }: IndicatorRef): string {
  return [
    instrument ? ` of ${formatInstrumentId(instrument)}` : '',
    // Separates a name that ends in a number, such as NIFTY 50, from the offset.
    instrument && offset > 0 ? ' from' : '',
    offset > 0 ? ` ${offset} ${offset === 1 ? 'bar' : 'bars'} ago` : '',
    timeframe ? ` on the ${TIMEFRAME_ADJECTIVES[timeframe]} chart` : '',
  ].join('');
}

/** Brackets keep a source's own qualifiers apart from those of the indicator that reads it. */
function describeSource(source: Operand): string {
  const isSimple = isIndicatorRef(source) && describeSeries(source) === '';
  return isSimple ? describeOperand(source) : `(${describeOperand(source)})`;
}

function describeIndicator(ref: IndicatorRef): string {
  const definition = getIndicator(ref.key);
  const output = getRefOutput(ref);
  const outputName = lowerCaseWords(output.label);
  const params = formatParams(ref);
  if (ref.key === 'openingRange') return `the ${outputName} of the first ${params[0]} minutes`;
  if (WINDOW_FUNCTION_KEYS.includes(ref.key)) {
    const source = ref.source === undefined ? 'the close' : describeSource(ref.source);
    return `the ${params[0]}-bar ${ref.key} of ${source}`;
  }
  const name = describeName(definition) + (params.length > 0 ? `(${params.join(', ')})` : '');
  const line = output === findMainOutput(definition) ? name : `the ${name} ${outputName}`;
  return ref.source === undefined ? line : `${line} of ${describeSource(ref.source)}`;
}

/** Returns "the highest high of the previous 20 bars", or null if `ref` has no such wording. */
function describePriceExtreme(ref: IndicatorRef): string | null {
  const { key, source, offset = 0 } = ref;
  if (!['highest', 'lowest'].includes(key) || offset > 1) return null;
  const sourceText = source === undefined ? 'the close' : describeSource(source);
  const priceName = /^the (open|high|low|close|volume)$/.exec(sourceText)?.[1];
  if (!priceName) return null;
  const bars = `the ${offset === 1 ? 'previous' : 'last'} ${formatParams(ref)[0]} bars`;
  return `the ${key} ${priceName} of ${bars}${describeSeries({ ...ref, offset: 0 })}`;
}

const getNumberFormat = once(() => new Intl.NumberFormat('en-IN', { maximumFractionDigits: 10 }));

const SENTENCE_NOTATION: Notation = {
  number: (value) => getNumberFormat().format(value),
  indicator: (ref) => describePriceExtreme(ref) ?? describeIndicator(ref) + describeSeries(ref),
  add: (left, right) => `${left} plus ${right}`,
  subtract: (left, right) => `${left} minus ${right}`,
  multiply: (left, right) => `${left} times ${right}`,
  divide: (left, right) => `${left} divided by ${right}`,
  min: (left, right) => `the lower of (${left}, ${right})`,
  max: (left, right) => `the higher of (${left}, ${right})`,
  negate: (operand) => `minus ${operand}`,
  abs: (operand) => `the absolute value of (${operand})`,
};

/** Returns a noun phrase: "the high 1 bar ago". */
function describeOperand(operand: Operand): string {
  return renderOperand(operand, SENTENCE_NOTATION);
}

function describeSide(operand: Operand, otherSide: Operand): string {
  const unit = typeof operand === 'number' && hasUnit(otherSide, 'percent') ? '%' : '';
  return formatCalendarConstant(operand, otherSide) ?? describeOperand(operand) + unit;
}

/** Returns "is above", or "is after" if the condition is about the time or the weekday. */
export function describeComparator({ left, comparator, right }: Condition): string {
  const calendarConstant =
    formatCalendarConstant(right, left) ?? formatCalendarConstant(left, right);
  return (calendarConstant ? CALENDAR_COMPARATOR_PHRASES : COMPARATOR_PHRASES)[comparator];
}

function describeComparison(condition: Condition): string {
  const { left, comparator, right } = condition;
  if (isIndicatorRef(left) && hasUnit(left, 'flag') && comparator === 'gt' && right === 0) {
    const { instrument, ...ref } = left;
    const location = instrument ? ` in ${formatInstrumentId(instrument)}` : '';
    const verb = ref.offset ? 'formed' : 'forms';
    return `the ${describeIndicator(ref)} pattern ${verb}${location}${describeSeries(ref)}`;
  }
  return `${describeSide(left, right)} ${describeComparator(condition)} ${describeSide(right, left)}`;
}

/** Returns a clause that can follow "when". */
export function describeAsClause(item: ConditionItem): string {
  if (!isConditionGroup(item)) return describeComparison(item);
  return item.items
    .map((child) =>
      isConditionGroup(child) ? `(${describeAsClause(child)})` : describeAsClause(child),
    )
    .join(` ${item.op} `);
}

/** Returns a sentence without a full stop: "The close is above the high 1 bar ago". */
export function describeCondition(item: ConditionItem): string {
  return upperFirst(describeAsClause(item));
}

export function describeConditionGroup(group: ConditionGroup): string {
  return upperFirst(describeAsClause(group));
}
