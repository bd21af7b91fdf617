import { getDefaultParams, getIndicator } from '../indicators';

import { formatCalendarConstant } from './calendar-constants';
import {
  type BinaryOperator,
  type Comparator,
  type Condition,
  type ConditionGroup,
  type IndicatorRef,
  isConditionGroup,
  isIndicatorRef,
  type Operand,
  type UnaryOperator,
} from './condition-tree';
import { findMainOutput, getRefOutput } from './indicator-ref';
import { formatInstrument } from './instrument-text';

/** How each kind of operand is written. `renderOperand` adds the brackets. */
export type Notation = Record<BinaryOperator, (left: string, right: string) => string> &
  Record<UnaryOperator, (operand: string) => string> & {
    number: (value: number) => string;
    indicator: (ref: IndicatorRef) => string;
  };

export const COMPARATOR_TEXT: Readonly<Record<Comparator, string>> = {
  gt: '>',
  gte: '>=',
  lt: '<',
  lte: '<=',
  eq: '=',
  crossAbove: 'crosses above',
  crossBelow: 'crosses below',
};

/** Operators that are written as function calls have no precedence. */
const PRECEDENCE: Partial<Record<BinaryOperator | UnaryOperator, number>> = {
  add: 1,
  subtract: 1,
  multiply: 2,
  divide: 2,
  negate: 3,
};

export function renderOperand(operand: Operand, notation: Notation, minPrecedence = 0): string {
  if (typeof operand === 'number') return notation.number(operand);
  if (isIndicatorRef(operand)) return notation.indicator(operand);

  const precedence = PRECEDENCE[operand.operator];
  // Operators are left-associative, so a right operand of equal precedence needs brackets.
  const rightPrecedence = precedence === undefined ? 0 : precedence + 1;
  const text =
    'operand' in operand
      ? notation[operand.operator](renderOperand(operand.operand, notation, rightPrecedence))
      : notation[operand.operator](
          renderOperand(operand.left, notation, precedence),
          renderOperand(operand.right, notation, rightPrecedence),
        );
  return precedence !== undefined && precedence < minPrecedence ? `(${text})` : text;
}

/** NaN is a number field that the user has yet to fill in. */
function formatConstant(value: number): string {
  return Number.isNaN(value) ? '?' : String(value);
}

export function formatParams({ key, params }: IndicatorRef): string[] {
  const definition = getIndicator(key);
  return [...params, ...getDefaultParams(definition).slice(params.length)].map(
    (value, index) => definition.parameters[index]?.choices?.[value] ?? formatConstant(value),
  );
}

function formatRef(ref: IndicatorRef): string {
  const definition = getIndicator(ref.key);
  const output = getRefOutput(ref);
  const { offset = 0 } = ref;
  const sources = ref.source === undefined ? [] : [formatOperand(ref.source)];
  const argumentTexts = [...sources, ...formatParams(ref)];
  return [
    definition.shortName,
    argumentTexts.length > 0 ? `(${argumentTexts.join(', ')})` : '',
    output === findMainOutput(definition) ? '' : `.${output.field}`,
    offset === 0 ? '' : `[${formatConstant(offset)}]`,
    ref.timeframe ? ` on ${ref.timeframe}` : '',
    ref.instrument ? ` of "${formatInstrument(ref.instrument)}"` : '',
  ].join('');
}

const TEXT_NOTATION: Notation = {
  number: formatConstant,
  indicator: formatRef,
  add: (left, right) => `${left} + ${right}`,
  subtract: (left, right) => `${left} - ${right}`,
  multiply: (left, right) => `${left} * ${right}`,
  divide: (left, right) => `${left} / ${right}`,
  min: (left, right) => `min(${left}, ${right})`,
  max: (left, right) => `max(${left}, ${right})`,
  negate: (operand) => (operand.startsWith('-') ? `-(${operand})` : `-${operand}`),
  abs: (operand) => `abs(${operand})`,
};

export function formatOperand(operand: Operand): string {
  return renderOperand(operand, TEXT_NOTATION);
}

/** Returns text that `parseCondition` reads back as the canonical form of the condition. */
export function formatCondition({ left, comparator, right }: Condition): string {
  const leftText = formatCalendarConstant(left, right) ?? formatOperand(left);
  const rightText = formatCalendarConstant(right, left) ?? formatOperand(right);
  return `${leftText} ${COMPARATOR_TEXT[comparator]} ${rightText}`;
}

export function formatConditionGroup({ op, items }: ConditionGroup): string {
  return items
    .map((item) =>
      isConditionGroup(item) ? `(${formatConditionGroup(item)})` : formatCondition(item),
    )
    .join(` ${op} `);
}
