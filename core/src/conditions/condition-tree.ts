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
  items: (Condition | ConditionGroup)[];
}

export function isConditionGroup(item: Condition | ConditionGroup): item is ConditionGroup {
  return 'items' in item;
}

export function isIndicatorRef(operand: Operand): operand is IndicatorRef {
  return typeof operand !== 'number' && 'key' in operand;
}

/** Returns the leaves of `group` in depth-first order. */
export function listConditions(group: ConditionGroup): Condition[] {
  return group.items.flatMap((item) => (isConditionGroup(item) ? listConditions(item) : [item]));
}
