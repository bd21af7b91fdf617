import { type Comparator } from '../conditions';

import { broadcastSeries, getIndexMask, isConstant, type Series } from './series';
import { allocateSignals, combineSignals } from './signals';

const EQUALITY_TOLERANCE = 1e-9;

/** Returns whether two values are equal within 1e-9 relative. False if either is missing. */
export function isNearlyEqual(left: number, right: number): boolean {
  return Math.abs(left - right) <= EQUALITY_TOLERANCE * Math.abs(left + right) * 0.5;
}

/** Returns 1 on each bar where the comparison holds, else 0. It never holds for a missing value. */
export function compareSeries(
  comparator: Comparator,
  left: Series,
  right: Series,
  barCount: number,
): Uint8Array {
  switch (comparator) {
    case 'gt':
      return markGreater(left, right, barCount);
    case 'lt':
      return markGreater(right, left, barCount);
    case 'gte':
      return markGreaterOrEqual(left, right, barCount);
    case 'lte':
      return markGreaterOrEqual(right, left, barCount);
    case 'eq':
      return markEqual(left, right, barCount);
    case 'crossAbove':
      return markCrossesAbove(left, right, barCount);
    case 'crossBelow':
      return markCrossesAbove(right, left, barCount);
  }
}

// The loops store Number(boolean), not a ternary: a branch on prices is often mispredicted.

/** The commonest comparison, so a constant on either side has a loop that reads only one array. */
function markGreater(left: Series, right: Series, barCount: number): Uint8Array {
  if (isConstant(right)) return markAboveLevel(broadcastSeries(left, barCount), right[0]);
  if (isConstant(left)) return markBelowLevel(right, left[0]);
  const signals = allocateSignals(barCount);
  for (let index = 0; index < barCount; index++)
    signals[index] = Number(left[index] > right[index]);
  return signals;
}

function markAboveLevel(series: Series, level: number): Uint8Array {
  const signals = allocateSignals(series.length);
  for (let index = 0; index < series.length; index++)
    signals[index] = Number(series[index] > level);
  return signals;
}

function markBelowLevel(series: Series, level: number): Uint8Array {
  const signals = allocateSignals(series.length);
  for (let index = 0; index < series.length; index++)
    signals[index] = Number(series[index] < level);
  return signals;
}

function markEqual(left: Series, right: Series, barCount: number): Uint8Array {
  const signals = allocateSignals(barCount);
  const leftMask = getIndexMask(left);
  const rightMask = getIndexMask(right);
  for (let index = 0; index < barCount; index++) {
    signals[index] = Number(isNearlyEqual(left[index & leftMask], right[index & rightMask]));
  }
  return signals;
}

/** Shares the tolerance of `eq`, so that rounding cannot fail a rise of exactly 1.5% for `>= 1.5`. */
function markGreaterOrEqual(left: Series, right: Series, barCount: number): Uint8Array {
  return combineSignals('or', markGreater(left, right, barCount), markEqual(left, right, barCount));
}

function markCrossesAbove(left: Series, right: Series, barCount: number): Uint8Array {
  const signals = allocateSignals(barCount);
  const leftMask = getIndexMask(left);
  const rightMask = getIndexMask(right);
  let wasAtOrBelow = 0;
  for (let index = 0; index < barCount; index++) {
    const leftValue = left[index & leftMask];
    const rightValue = right[index & rightMask];
    signals[index] = wasAtOrBelow & Number(leftValue > rightValue);
    wasAtOrBelow = Number(leftValue <= rightValue);
  }
  return signals;
}
