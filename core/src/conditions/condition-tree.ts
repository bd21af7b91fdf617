import type { InstrumentId, OperandTimeframe } from '../market';

export const COMPARATORS = ['gt', 'gte', 'lt', 'lte', 'eq', 'crossAbove', 'crossBelow'] as const;
export const BINARY_OPERATORS = ['add', 'subtract', 'multiply', 'divide', 'min', 'max'] as const;
export const UNARY_OPERATORS = ['negate', 'abs'] as const;

export type Comparator = (typeof COMPARATORS)[number];
export type BinaryOperator = (typeof BINARY_OPERATORS)[number];
export type UnaryOperator = (typeof UNARY_OPERATORS)[number];

export interface IndicatorRef {
  key: string;
  params: number[];
  /** Defaults to the indicator's first output. */
  field?: string;
  /** The input series in place of the close. It inherits `timeframe` and `instrument`. */
  source?: Operand;
  /** Bars ago, counted in bars of `timeframe`. */
  offset?: number;
  timeframe?: OperandTimeframe;
  instrument?: InstrumentId;
}

export interface BinaryExpression {
  operator: BinaryOperator;
  left: Operand;
  right: Operand;
}

export interface UnaryExpression {
  operator: UnaryOperator;
  operand: Operand;
}

export type Operand = number | IndicatorRef | BinaryExpression | UnaryExpression;

export interface Condition {
  left: Operand;
  comparator: Comparator;
  right: Operand;
}

export interface ConditionGroup {
  op: 'and' | 'or';
  items: ConditionItem[];
}

export type ConditionItem = Condition | ConditionGroup;

/** Indices into `items`, from the root group down. The root group's path is empty. */
export type ItemPath = readonly number[];

export interface ConditionEntry {
  condition: Condition;
  path: ItemPath;
}

export function isConditionGroup(item: ConditionItem): item is ConditionGroup {
  return 'items' in item;
}

export function isIndicatorRef(operand: Operand): operand is IndicatorRef {
  return typeof operand !== 'number' && 'key' in operand;
}

/** Returns the leaves of `group` in depth-first order. */
export function listConditions(group: ConditionGroup): Condition[] {
  return group.items.flatMap((item) => (isConditionGroup(item) ? listConditions(item) : [item]));
}

/** Returns the leaves of `group` with their paths, in depth-first order. */
export function listConditionEntries(group: ConditionGroup, path: ItemPath = []): ConditionEntry[] {
  return group.items.flatMap((item, index) =>
    isConditionGroup(item)
      ? listConditionEntries(item, [...path, index])
      : [{ condition: item, path: [...path, index] }],
  );
}

export function listChildOperands(operand: Operand): Operand[] {
  if (typeof operand === 'number') return [];
  if (isIndicatorRef(operand)) return operand.source === undefined ? [] : [operand.source];
  return 'operand' in operand ? [operand.operand] : [operand.left, operand.right];
}

/** Returns every indicator in `operand`, those in sources included, parents first. */
export function listIndicatorRefs(operand: Operand): IndicatorRef[] {
  const descendants = listChildOperands(operand).flatMap(listIndicatorRefs);
  return isIndicatorRef(operand) ? [operand, ...descendants] : descendants;
}
