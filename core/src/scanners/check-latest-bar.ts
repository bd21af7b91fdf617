import {
  type Condition,
  type ConditionGroup,
  type ConditionItem,
  isConditionGroup,
  listConditions,
} from '../conditions';
import type { ConditionSnapshot, InstrumentEvaluation } from '../evaluation';

export interface BarCheck {
  barTime: number;
  close: number;
  /** Null if the outcome depends on a missing value. */
  isMatch: boolean | null;
  snapshots: ConditionSnapshot[];
}

function hasMissingValue({ left, right }: ConditionSnapshot): boolean {
  return left === null || right === null;
}

/** Three-valued logic, in which null is unknown: one false item decides an AND, one true item an OR. */
function resolveOutcome(
  item: ConditionItem,
  outcomes: ReadonlyMap<Condition, boolean | null>,
): boolean | null {
  if (!isConditionGroup(item)) return outcomes.get(item) ?? null;
  const itemOutcomes = item.items.map((child) => resolveOutcome(child, outcomes));
  const decisiveOutcome = item.op === 'or';
  if (itemOutcomes.includes(decisiveOutcome)) return decisiveOutcome;
  return itemOutcomes.includes(null) ? null : !decisiveOutcome;
}

/** Evaluates `group` on an instrument's last bar. Returns null if it has no bars. */
export function checkLatestBar(
  { bars, captureSnapshots }: InstrumentEvaluation,
  group: ConditionGroup,
): BarCheck | null {
  const barIndex = bars.time.length - 1;
  if (barIndex < 0) return null;
  const snapshots = captureSnapshots(group, barIndex);
  const previousSnapshots = barIndex > 0 ? captureSnapshots(group, barIndex - 1) : null;

  function getOutcome({ comparator }: Condition, index: number): boolean | null {
    const isCrossing = comparator === 'crossAbove' || comparator === 'crossBelow';
    const lacksPreviousValue = !previousSnapshots || hasMissingValue(previousSnapshots[index]);
    if (hasMissingValue(snapshots[index]) || (isCrossing && lacksPreviousValue)) return null;
    return snapshots[index].isTrue;
  }

  const outcomes = new Map(
    listConditions(group).map((condition, index) => [condition, getOutcome(condition, index)]),
  );
  return {
    barTime: bars.time[barIndex],
    close: bars.close[barIndex],
    isMatch: resolveOutcome(group, outcomes),
    snapshots,
  };
}
