import { isEqual } from 'es-toolkit';

import type { Comparator, Condition, Operand } from '../condition-tree';

/** States that `greater` > `lesser`, or >= if it is not strict, on the bar where a condition holds. */
export interface Inequality {
  greater: Operand;
  lesser: Operand;
  isStrict: boolean;
}

/** Wider than the evaluator's tolerance for `eq`, so that rounding never causes a false alarm. */
const RELATIVE_TOLERANCE = 1e-8;

export function listInequalities({ left, comparator, right }: Condition): Inequality[] {
  const above = { greater: left, lesser: right };
  const below = { greater: right, lesser: left };
  const inequalities: Record<Comparator, Inequality[]> = {
    gt: [{ ...above, isStrict: true }],
    crossAbove: [{ ...above, isStrict: true }],
    gte: [{ ...above, isStrict: false }],
    lt: [{ ...below, isStrict: true }],
    crossBelow: [{ ...below, isStrict: true }],
    lte: [{ ...below, isStrict: false }],
    eq: [
      { ...above, isStrict: false },
      { ...below, isStrict: false },
    ],
  };
  return inequalities[comparator];
}

/** True if no value is at most `ceiling` and also above `floor` (or equal to it, unless strict). */
export function isEmptyInterval(floor: number, ceiling: number, isStrict: boolean): boolean {
  if (floor === ceiling) return isStrict;
  return floor - ceiling > RELATIVE_TOLERANCE * Math.max(Math.abs(floor), Math.abs(ceiling));
}

/** True for `x > a` and `b > x` where `b` cannot exceed `a`. */
function formsEmptyChain(lowerBound: Inequality, upperBound: Inequality): boolean {
  if (!isEqual(lowerBound.greater, upperBound.lesser)) return false;
  const floor = lowerBound.lesser;
  const ceiling = upperBound.greater;
  const isStrict = lowerBound.isStrict || upperBound.isStrict;
  return typeof floor === 'number' && typeof ceiling === 'number'
    ? isEmptyInterval(floor, ceiling, isStrict)
    : isStrict && isEqual(floor, ceiling);
}

/** Both conditions must be canonical. */
export function areContradictory(first: Condition, second: Condition): boolean {
  return listInequalities(first).some((firstInequality) =>
    listInequalities(second).some(
      (secondInequality) =>
        formsEmptyChain(firstInequality, secondInequality) ||
        formsEmptyChain(secondInequality, firstInequality),
    ),
  );
}
