import {
  type BinaryExpression,
  type IndicatorRef,
  isIndicatorRef,
  listChildOperands,
  type Operand,
} from '../condition-tree';
import { getRefOutput } from '../indicator-ref';

/** Whether an operand expresses 2% as 2 or as 0.02. */
export type PercentUnit = 'percent' | 'fraction';

/** toPrecision removes the binary error of quotients such as 1.1 / 100. */
export function toFraction(percentage: number): number {
  return Number((percentage / 100).toPrecision(15));
}

function isInPercent(ref: IndicatorRef): boolean {
  const { unit, range } = getRefOutput(ref);
  return unit === 'percent' || range?.max === 100 || range?.min === -100;
}

function containsConstant(operand: Operand): boolean {
  if (typeof operand === 'number') return true;
  return listChildOperands(operand).some(containsConstant);
}

/** Returns `x` for `x * 100` and for `100 * x`. */
function findFactorOfHundred(operand: Operand): Operand | undefined {
  if (typeof operand === 'number' || isIndicatorRef(operand)) return undefined;
  if (operand.operator !== 'multiply') return undefined;
  if (operand.left === 100) return operand.right;
  return operand.right === 100 ? operand.left : undefined;
}

function inferQuotientUnit({ left, right }: BinaryExpression): PercentUnit | undefined {
  const unscaledNumerator = findFactorOfHundred(left);
  if (containsConstant(unscaledNumerator ?? left) || containsConstant(right)) return undefined;
  return unscaledNumerator === undefined ? 'fraction' : 'percent';
}

/** Returns undefined unless the form of `operand` leaves no doubt. */
export function inferPercentUnit(operand: Operand): PercentUnit | undefined {
  // The 1 of `close / open - 1`.
  if (typeof operand === 'number') return operand === 1 ? 'fraction' : undefined;
  if (isIndicatorRef(operand)) return isInPercent(operand) ? 'percent' : undefined;
  if ('operand' in operand) return inferPercentUnit(operand.operand);
  if (operand.operator === 'divide') return inferQuotientUnit(operand);
  if (operand.operator === 'multiply') {
    const factor = findFactorOfHundred(operand);
    return factor !== undefined && inferPercentUnit(factor) === 'fraction' ? 'percent' : undefined;
  }
  const leftUnit = inferPercentUnit(operand.left);
  return leftUnit === inferPercentUnit(operand.right) ? leftUnit : undefined;
}
