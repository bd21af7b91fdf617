import type { ValueRange } from '../../indicators';
import { type BinaryOperator, isIndicatorRef, type Operand } from '../condition-tree';
import { getRefOutput } from '../indicator-ref';

const UNBOUNDED: ValueRange = { min: -Infinity, max: Infinity };

/** Indicators that never leave the range of their source. HMA, DEMA and TEMA can overshoot it. */
const RANGE_PRESERVING_KEYS = ['sma', 'ema', 'wma', 'highest', 'lowest'];

const OPERATIONS: Readonly<Record<BinaryOperator, (left: number, right: number) => number>> = {
  add: (left, right) => left + right,
  subtract: (left, right) => left - right,
  multiply: (left, right) => left * right,
  divide: (left, right) => left / right,
  min: Math.min,
  max: Math.max,
};

/** Each operation is monotonic in each argument, so its extremes are at the ranges' ends. */
function combineRanges(operator: BinaryOperator, left: ValueRange, right: ValueRange): ValueRange {
  if (operator === 'divide' && right.min <= 0 && right.max >= 0) return UNBOUNDED;
  const results = [left.min, left.max].flatMap((leftEnd) =>
    [right.min, right.max].map((rightEnd) => OPERATIONS[operator](leftEnd, rightEnd)),
  );
  if (results.some(Number.isNaN)) return UNBOUNDED;
  return { min: Math.min(...results), max: Math.max(...results) };
}

/** Returns inclusive bounds that hold on any candles. They need not be the tightest. */
export function getValueRange(operand: Operand): ValueRange {
  if (typeof operand === 'number') return { min: operand, max: operand };
  if (isIndicatorRef(operand)) {
    return operand.source !== undefined && RANGE_PRESERVING_KEYS.includes(operand.key)
      ? getValueRange(operand.source)
      : (getRefOutput(operand).range ?? UNBOUNDED);
  }
  if ('operand' in operand) {
    const { min, max } = getValueRange(operand.operand);
    return operand.operator === 'negate'
      ? { min: -max, max: -min }
      : { min: Math.max(0, min, -max), max: Math.max(-min, max) };
  }
  return combineRanges(operand.operator, getValueRange(operand.left), getValueRange(operand.right));
}
