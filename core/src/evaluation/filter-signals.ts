import { type Comparator } from '../conditions';

import { isNearlyEqual } from './comparison';
import { getValue, type Series } from './series';
import { allocateSignals, BARS_PER_WORD } from './signals';

type BarComparison = (left: Series, right: Series, index: number) => boolean;

const isGreater: BarComparison = (left, right, index) =>
  getValue(left, index) > getValue(right, index);

const isEqual: BarComparison = (left, right, index) =>
  isNearlyEqual(getValue(left, index), getValue(right, index));

const isGreaterOrEqual: BarComparison = (left, right, index) =>
  isGreater(left, right, index) || isEqual(left, right, index);

const crossesAbove: BarComparison = (left, right, index) =>
  index > 0 &&
  isGreater(left, right, index) &&
  getValue(left, index - 1) <= getValue(right, index - 1);

const BAR_COMPARISONS: Readonly<Record<Comparator, BarComparison>> = {
  gt: isGreater,
  lt: (left, right, index) => isGreater(right, left, index),
  gte: isGreaterOrEqual,
  lte: (left, right, index) => isGreaterOrEqual(right, left, index),
  eq: isEqual,
  crossAbove: crossesAbove,
  crossBelow: (left, right, index) => crossesAbove(right, left, index),
};

/**
 * Equals `candidates` AND `compareSeries(...)`, but compares only the candidate bars. After the
 * first condition of an AND group, few are usually left.
 */
export function filterSignals(
  candidates: Uint8Array,
  comparator: Comparator,
  left: Series,
  right: Series,
): Uint8Array {
  const signals = allocateSignals(candidates.length);
  const holdsOnBar = BAR_COMPARISONS[comparator];
  const words = new Int32Array(candidates.buffer);
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    if (words[wordIndex] === 0) continue;
    const startIndex = wordIndex * BARS_PER_WORD;
    const endIndex = Math.min(startIndex + BARS_PER_WORD, candidates.length);
    for (let index = startIndex; index < endIndex; index++) {
      signals[index] = candidates[index] & Number(holdsOnBar(left, right, index));
    }
  }
  return signals;
}
