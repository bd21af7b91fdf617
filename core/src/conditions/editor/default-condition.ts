import { getIndicator } from '../../indicators';
import { findImpossibleConditions } from '../analysis/impossible-conditions';
import type { Condition, IndicatorRef } from '../condition-tree';
import { getRefOutput } from '../indicator-ref';
import { createIndicatorRef } from '../normalize';

const MID_MORNING_HHMM = 1000;
const MONDAY = 1;

function createPriceComparison(ref: IndicatorRef): Condition {
  if (getIndicator(ref.key).category === 'price')
    return { left: ref, comparator: 'gt', right: createIndicatorRef('sma') };
  const condition: Condition = { left: createIndicatorRef('close'), comparator: 'gt', right: ref };
  // The close cannot exceed a high that includes its own bar.
  const finding = findImpossibleConditions({ op: 'and', items: [condition] }).at(0);
  return finding?.fix ?? condition;
}

/** Returns a condition on `ref` that can be true, for the user to adjust. */
export function createDefaultCondition(ref: IndicatorRef): Condition {
  const { unit, range, isPriceScale } = getRefOutput(ref);
  if (isPriceScale) return createPriceComparison(ref);
  if (unit === 'timeOfDay') return { left: ref, comparator: 'gt', right: MID_MORNING_HHMM };
  if (unit === 'weekday') return { left: ref, comparator: 'eq', right: MONDAY };
  if (unit === 'flag' || !range) return { left: ref, comparator: 'gt', right: 0 };
  const midpoint = (range.min + range.max) / 2;
  return {
    left: ref,
    comparator: 'gt',
    right: Number.isFinite(midpoint) ? midpoint : { ...ref, offset: 1 },
  };
}
