import { dropRightWhile, isEqual } from 'es-toolkit';

import { getIndicator, type IndicatorDefinition } from '../indicators';
import { allocateCandles } from '../market';

import {
  type Condition,
  type ConditionGroup,
  type ConditionItem,
  type IndicatorRef,
  isConditionGroup,
  isIndicatorRef,
  type Operand,
} from './condition-tree';

type InheritedContext = Pick<IndicatorRef, 'timeframe' | 'instrument'>;

const CLOSE: IndicatorRef = { key: 'close', params: [] };

function isDefaultSource(source: Operand, definition: IndicatorDefinition): boolean {
  if (!isEqual(source, CLOSE)) return false;
  const candles = allocateCandles(0);
  return definition.getDefaultSource(candles) === candles.close;
}

function normalizeParams(params: readonly number[], { parameters }: IndicatorDefinition): number[] {
  const settings = parameters.map((parameter, index) => ({
    ...parameter,
    value: params[index] ?? parameter.defaultValue,
  }));
  return dropRightWhile(
    settings,
    ({ isOptional = false, value, defaultValue }) => isOptional && value === defaultValue,
  ).map(({ value }) => value);
}

function normalizeRef(ref: IndicatorRef, inherited: InheritedContext): IndicatorRef {
  const definition = getIndicator(ref.key);
  const { timeframe = inherited.timeframe, instrument = inherited.instrument, offset = 0 } = ref;
  const source =
    ref.source === undefined ? undefined : normalizeOperand(ref.source, { timeframe, instrument });
  return {
    key: ref.key,
    params: normalizeParams(ref.params, definition),
    ...(definition.outputs.length > 1 && { field: ref.field ?? definition.outputs[0].field }),
    ...(source !== undefined && !isDefaultSource(source, definition) && { source }),
    ...(offset !== 0 && { offset }),
    ...(timeframe !== inherited.timeframe && { timeframe }),
    ...(instrument !== inherited.instrument && { instrument }),
  };
}

function normalizeOperand(operand: Operand, inherited: InheritedContext = {}): Operand {
  // The comparison is also true for -0, which has no text form.
  if (typeof operand === 'number') return operand === 0 ? 0 : operand;
  if (isIndicatorRef(operand)) return normalizeRef(operand, inherited);
  if ('operand' in operand) {
    const inner = normalizeOperand(operand.operand, inherited);
    return operand.operator === 'negate' && typeof inner === 'number'
      ? normalizeOperand(-inner)
      : { operator: operand.operator, operand: inner };
  }
  return {
    operator: operand.operator,
    left: normalizeOperand(operand.left, inherited),
    right: normalizeOperand(operand.right, inherited),
  };
}

/** Returns the indicator with its default settings, in canonical form. */
export function createIndicatorRef(key: string): IndicatorRef {
  return normalizeRef({ key, params: [] }, {});
}

/**
 * Returns the canonical form: required parameters are filled in, `field` is present exactly when
 * the indicator has several outputs, and any other property that restates a default is absent.
 */
export function normalizeCondition(
  { left, comparator, right }: Condition,
  inherited: InheritedContext = {},
): Condition {
  return {
    left: normalizeOperand(left, inherited),
    comparator,
    right: normalizeOperand(right, inherited),
  };
}

export function normalizeConditionItem(item: ConditionItem): ConditionItem {
  if (!isConditionGroup(item)) return normalizeCondition(item);
  const items = item.items
    .map(normalizeConditionItem)
    .flatMap((child) =>
      isConditionGroup(child) && (child.op === item.op || child.items.length === 0)
        ? child.items
        : [child],
    );
  return items.length === 1 ? items[0] : { op: item.op, items };
}

/** Also dissolves each nested group that is empty, has one item or repeats its parent's `op`. */
export function normalizeConditionGroup(group: ConditionGroup): ConditionGroup {
  const item = normalizeConditionItem(group);
  return isConditionGroup(item) ? item : { op: 'and', items: [item] };
}
