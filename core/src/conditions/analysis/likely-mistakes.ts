import { getIndicator, type IndicatorCategory, MAX_PERIOD } from '../../indicators';
import {
  type BinaryExpression,
  type BinaryOperator,
  type Condition,
  type ConditionGroup,
  type IndicatorRef,
  isIndicatorRef,
  listChildOperands,
  listConditionEntries,
  listIndicatorRefs,
  type Operand,
} from '../condition-tree';
import { formatOperand } from '../format';
import { getRefOutput } from '../indicator-ref';
import { normalizeCondition } from '../normalize';
import { appendSuggestion } from '../text/nearest-name';

import { isEmptyInterval, listInequalities } from './constraints';
import type { ConditionWarning, Finding } from './impossible-conditions';
import { getValueRange } from './value-range';

// These conditions are valid and can be true, but on other sites the same text means something else.

interface Correction {
  reason: string;
  operand: Operand;
}

/** Examines one side of a comparison. */
type SideCheck = (operand: Operand, otherSide: Operand) => Correction | undefined;

/** Two prices of one instrument rarely have a lower ratio, and a fractional change rarely exceeds it. */
const MIN_TYPICAL_PRICE_RATIO = 0.25;

const SIDE_PAIRS = [
  ['left', 'right'],
  ['right', 'left'],
] as const;

function hasOperator(
  operand: Operand,
  ...operators: BinaryOperator[]
): operand is BinaryExpression {
  return typeof operand !== 'number' && 'left' in operand && operators.includes(operand.operator);
}

function isPrice(operand: Operand): boolean {
  if (!isIndicatorRef(operand) || !getRefOutput(operand).isPriceScale) return false;
  return operand.source === undefined || isPrice(operand.source);
}

function hasCategory(ref: IndicatorRef, category: IndicatorCategory): boolean {
  return getIndicator(ref.key).category === category;
}

/** `volume > SMA(20)` compares the volume with an average of the close. */
const checkAverageSource: SideCheck = (operand, otherSide) => {
  if (!isIndicatorRef(operand) || !isIndicatorRef(otherSide)) return undefined;
  const isPriceAverage =
    hasCategory(operand, 'average') &&
    getIndicator(operand.key).acceptsSource &&
    operand.source === undefined;
  if (
    !isPriceAverage ||
    getRefOutput(otherSide).isPriceScale ||
    hasCategory(otherSide, 'statistics')
  )
    return undefined;
  return {
    reason: `${formatOperand(operand)} is an average of the price`,
    operand: { ...operand, source: { ...otherSide, offset: 0 } },
  };
};

/** On scanner sites, `max(20, high)` is the highest high of 20 bars. */
const checkRollingExtreme: SideCheck = (operand) => {
  if (!hasOperator(operand, 'min', 'max')) return undefined;
  const args = listChildOperands(operand);
  const period = args.find((argument) => typeof argument === 'number');
  const source = args.find(isIndicatorRef);
  if (!source || !hasCategory(source, 'price')) return undefined;
  if (period === undefined || !Number.isInteger(period) || period < 2 || period > MAX_PERIOD)
    return undefined;
  return {
    reason: `${formatOperand(operand)} uses the number ${period}, not ${period} bars`,
    operand: { key: operand.operator === 'max' ? 'highest' : 'lowest', params: [period], source },
  };
};

/** `close / close[1] > 2%` compares a ratio near 1 with 0.02. */
const checkPriceRatio: SideCheck = (operand, otherSide) => {
  if (typeof otherSide !== 'number' || otherSide >= MIN_TYPICAL_PRICE_RATIO) return undefined;
  if (!hasOperator(operand, 'divide') || !listChildOperands(operand).every(isPrice))
    return undefined;
  if (listIndicatorRefs(operand).some(({ instrument }) => instrument)) return undefined;
  return {
    reason: `${formatOperand(operand)} is 1, not 0, when the two prices are equal`,
    operand: { operator: 'subtract', left: operand, right: 1 },
  };
};

/** Extends `check` to a multiple such as `2 * SMA(20)`. A small share, as in `ATR > 2% of SMA(20)`, is deliberate. */
function includeMultiples(check: SideCheck): SideCheck {
  return (operand, otherSide) => {
    if (!hasOperator(operand, 'multiply')) return check(operand, otherSide);
    const [factorSide, valueSide] =
      typeof operand.left === 'number' ? SIDE_PAIRS[0] : SIDE_PAIRS[1];
    const factor = operand[factorSide];
    if (typeof factor !== 'number' || factor < MIN_TYPICAL_PRICE_RATIO) return undefined;
    const correction = check(operand[valueSide], otherSide);
    return (
      correction && { ...correction, operand: { ...operand, [valueSide]: correction.operand } }
    );
  };
}

const SIDE_CHECKS = [
  includeMultiples(checkAverageSource),
  includeMultiples(checkRollingExtreme),
  checkPriceRatio,
];

function checkSides(condition: Condition): Finding | undefined {
  for (const [side, otherSide] of SIDE_PAIRS) {
    for (const check of SIDE_CHECKS) {
      const correction = check(condition[side], condition[otherSide]);
      if (!correction) continue;
      const fix = normalizeCondition({ ...condition, [side]: correction.operand });
      return { message: appendSuggestion(correction.reason, formatOperand(fix[side])), fix };
    }
  }
  return undefined;
}

/** `Supertrend > 0` reads the line, not its direction, and `WilliamsR < 20` lacks a minus sign. */
function checkAlwaysTrue(condition: Condition): Finding | undefined {
  if (!['gt', 'gte', 'lt', 'lte'].includes(condition.comparator)) return undefined;
  const [{ greater, lesser }] = listInequalities(condition);
  if (
    lesser === 0 &&
    isIndicatorRef(greater) &&
    hasCategory(greater, 'trend') &&
    isPrice(greater)
  ) {
    return {
      message: `This is always true: ${formatOperand(greater)} is a price. Compare it with the close`,
    };
  }
  const { min } = getValueRange(greater);
  const { max } = getValueRange(lesser);
  if (!isEmptyInterval(min, max, false)) return undefined;
  const reason =
    typeof greater === 'number'
      ? `${formatOperand(lesser)} never goes above ${max}`
      : `${formatOperand(greater)} never goes below ${min}`;
  return { message: `This is always true: ${reason}` };
}

/** Finds the conditions that probably differ from what was meant. `root` must be canonical. */
export function findLikelyMistakes(root: ConditionGroup): ConditionWarning[] {
  return listConditionEntries(root).flatMap(({ path, condition }) => {
    const finding = checkSides(condition) ?? checkAlwaysTrue(condition);
    return finding ? [{ path, ...finding }] : [];
  });
}
