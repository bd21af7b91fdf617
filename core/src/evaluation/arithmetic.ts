import { type BinaryOperator, type UnaryOperator } from '../conditions';

import { getIndexMask, isConstant, type Series } from './series';

type BinaryKernel = (
  result: Series,
  left: Series,
  leftMask: number,
  right: Series,
  rightMask: number,
) => void;

// Each operator has its own loop, because a shared loop's callback would not be inlined.
const BINARY_KERNELS: Readonly<Record<BinaryOperator, BinaryKernel>> = {
  add(result, left, leftMask, right, rightMask) {
    for (let index = 0; index < result.length; index++) {
      result[index] = left[index & leftMask] + right[index & rightMask];
    }
  },
  subtract(result, left, leftMask, right, rightMask) {
    for (let index = 0; index < result.length; index++) {
      result[index] = left[index & leftMask] - right[index & rightMask];
    }
  },
  multiply(result, left, leftMask, right, rightMask) {
    for (let index = 0; index < result.length; index++) {
      result[index] = toFiniteOrMissing(left[index & leftMask] * right[index & rightMask]);
    }
  },
  divide(result, left, leftMask, right, rightMask) {
    for (let index = 0; index < result.length; index++) {
      result[index] = toFiniteOrMissing(left[index & leftMask] / right[index & rightMask]);
    }
  },
  min(result, left, leftMask, right, rightMask) {
    for (let index = 0; index < result.length; index++) {
      result[index] = Math.min(left[index & leftMask], right[index & rightMask]);
    }
  },
  max(result, left, leftMask, right, rightMask) {
    for (let index = 0; index < result.length; index++) {
      result[index] = Math.max(left[index & leftMask], right[index & rightMask]);
    }
  },
};

/** A division by zero or an overflow is a missing value, not one that exceeds every other. */
function toFiniteOrMissing(value: number): number {
  return Number.isFinite(value) ? value : NaN;
}

export function applyBinaryOperator(operator: BinaryOperator, left: Series, right: Series): Series {
  const result = new Float64Array(isConstant(left) ? right.length : left.length);
  BINARY_KERNELS[operator](result, left, getIndexMask(left), right, getIndexMask(right));
  return result;
}

export function applyUnaryOperator(operator: UnaryOperator, operand: Series): Series {
  const result = new Float64Array(operand.length);
  const isAbs = operator === 'abs';
  for (let index = 0; index < result.length; index++) {
    result[index] = isAbs ? Math.abs(operand[index]) : -operand[index];
  }
  return result;
}
