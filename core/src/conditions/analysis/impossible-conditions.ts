import { isEqual } from 'es-toolkit';

import type { OperandTimeframe } from '../../market';
import {
  type Condition,
  type ConditionGroup,
  isConditionGroup,
  isIndicatorRef,
  type ItemPath,
  listConditionEntries,
  type Operand,
} from '../condition-tree';
import { formatCondition, formatOperand } from '../format';
import { normalizeCondition } from '../normalize';
import { findConditionProblem } from '../validation/condition-problems';

import {
  areContradictory,
  type Inequality,
  isEmptyInterval,
  listInequalities,
} from './constraints';
import { isBoundedBy } from './extremes';
import { getValueRange } from './value-range';

export interface ConditionWarning {
  path: ItemPath;
  message: string;
  /** The condition that was most likely meant. */
  fix?: Condition;
}

export type Finding = Omit<ConditionWarning, 'path'>;

function checkRanges({ greater, lesser, isStrict }: Inequality): Finding | undefined {
  const { max } = getValueRange(greater);
  const { min } = getValueRange(lesser);
  if (!isEmptyInterval(min, max, isStrict)) return undefined;
  const reason =
    typeof greater === 'number'
      ? `${formatOperand(lesser)} never goes below ${min}`
      : `${formatOperand(greater)} never goes above ${max}`;
  return { message: `This can never be true: ${reason}` };
}

/** Proposes to read `operand`, one side of `condition`, a bar before the other side. */
function suggestEarlierBar(condition: Condition, operand: Operand, reason: string): Finding {
  const message = `This can never be true: ${reason}`;
  const [side, otherSide] =
    operand === condition.right ? ['right', condition.left] : ['left', condition.right];
  if (!isIndicatorRef(operand) || !isIndicatorRef(otherSide)) return { message };
  const shifted = { ...operand, offset: (otherSide.offset ?? 0) + 1 };
  const fix = { ...condition, [side]: shifted };
  if (findConditionProblem(fix)) return { message };
  return { message: `${message}. Compare with ${formatOperand(shifted)} instead`, fix };
}

function checkSelfComparison(condition: Condition, inequality: Inequality): Finding | undefined {
  const { greater, lesser, isStrict } = inequality;
  if (!isStrict) return undefined;
  if (isEqual(greater, lesser)) {
    return suggestEarlierBar(condition, condition.right, 'both sides are the same');
  }
  const sides = [
    { value: greater, bound: lesser, direction: 'upper' },
    { value: lesser, bound: greater, direction: 'lower' },
  ] as const;
  const match = sides.find(
    ({ value, bound, direction }) => isIndicatorRef(bound) && isBoundedBy(value, bound, direction),
  );
  if (!match) return undefined;
  const reason = `${formatOperand(match.bound)} already includes ${formatOperand(match.value)}`;
  return suggestEarlierBar(condition, match.bound, reason);
}

function checkCondition(condition: Condition): Finding | undefined {
  return listInequalities(condition)
    .map((inequality) => checkRanges(inequality) ?? checkSelfComparison(condition, inequality))
    .find((finding) => finding !== undefined);
}

/** True if the item at `path` can matter only while the item at `otherPath` is true. */
function dependsOn(group: ConditionGroup, path: ItemPath, otherPath: ItemPath): boolean {
  const [otherIndex, ...otherRest] = otherPath;
  const isSameBranch = path.at(0) === otherIndex;
  if (!isSameBranch && group.op === 'or' && group.items.length > 1) return false;
  const otherItem = group.items[otherIndex];
  if (!isConditionGroup(otherItem)) return !isSameBranch;
  return dependsOn(otherItem, isSameBranch ? path.slice(1) : [], otherRest);
}

/**
 * Finds the conditions that no candles can make true, alone or together with a condition that
 * their AND group requires. Reports only what it can prove, and skips invalid conditions.
 * `timeframe` is the strategy's, which makes `high on 1D` the same operand as `high` on 1D.
 */
export function findImpossibleConditions(
  root: ConditionGroup,
  timeframe?: OperandTimeframe,
): ConditionWarning[] {
  const entries = listConditionEntries(root)
    .filter(({ condition }) => !findConditionProblem(condition))
    .map(({ path, condition }) => ({
      path,
      condition: normalizeCondition(condition, { timeframe }),
    }))
    .map((entry) => ({ ...entry, finding: checkCondition(entry.condition) }));

  return entries.flatMap(({ path, condition, finding }, index) => {
    if (finding) return [{ path, ...finding }];
    const conflict = entries.find(
      (other, otherIndex) =>
        !other.finding &&
        dependsOn(root, path, other.path) &&
        // Of two conditions that depend on each other, only the later is reported.
        (otherIndex < index || !dependsOn(root, other.path, path)) &&
        areContradictory(condition, other.condition),
    );
    if (!conflict) return [];
    const message = `This can never be true together with ${formatCondition(conflict.condition)}`;
    return [{ path, message }];
  });
}
