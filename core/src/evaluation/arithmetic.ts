import { type BinaryOperator, type UnaryOperator } from '../conditions';

import { getStride, type Series } from './series';

type BinaryKernel = (
  result: Series,
  left: Series,
  leftStride: number,
  right: Series,
  rightStride: number,
) => void;

// Each operator has its own loop, because a shared loop's callback would not be inlined.
const BINARY_KERNELS: Readonly<Record<BinaryOperator, BinaryKernel>> = {
  add(result, left, leftStride, right, rightStride) {
    for (let index = 0; index < result.length; index++) {
      result[index] = left[index * leftStride] + right[index * rightStride];
    }
  },
  subtract(result, left, leftStride, right, rightStride) {
    for (let index = 0; index < result.length; index++) {
      result[index] = left[index * leftStride] - right[index * rightStride];
    }
  },
  multiply(result, left, leftStride, right, rightStride) {
    for (let index = 0; index < result.length; index++) {
      result[index] = toFiniteOrMissing(left[index * leftStride] * right[index * rightStride]);
    }
  },
  divide(result, left, leftStride, right, rightStride) {
    for (let index = 0; index < result.length; index++) {
      result[index] = toFiniteOrMissing(left[index * leftStride] / right[index * rightStride]);
    }
  },
  min(result, left, leftStride, right, rightStride) {
    for (let index = 0; index < result.length; index++) {
      result[index] = Math.min(left[index * leftStride], right[index * rightStride]);
    }
  },
  max(result, left, leftStride, right, rightStride) {
    for (let index = 0; index < result.length; index++) {
      result[index] = Math.max(left[index * leftStride], right[index * rightStride]);
    }
  },
};

/** A division by zero or an overflow is a missing value, not one that exceeds every other. */
function toFiniteOrMissing(value: number): number {
  return Number.isFinite(value) ? value : NaN;
}

export function applyBinaryOperator(operator: BinaryOperator, left: Series, right: Series): Series {
  const result = new Float64Array(getStride(left) === 0 ? right.length : left.length);
  BINARY_KERNELS[operator](result, left, getStride(left), right, getStride(right));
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
