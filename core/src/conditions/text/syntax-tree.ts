import type { IToken } from 'chevrotain';

import type { BinaryOperator, Comparator, ConditionGroup } from '../condition-tree';

import { joinRanges, type TextRange } from './text-error';
import { getTokenRange } from './token-utils';

/** What may follow an indicator's name or a bracketed expression, in any order. Some may precede a name. */
export interface Qualifiers {
  args?: SyntaxNode[];
  output?: IToken;
  offset?: IToken;
  timeframe?: IToken;
  instrument?: IToken;
}

export interface LiteralNode extends TextRange {
  kind: 'literal';
  token: IToken;
}

export interface IndicatorNode extends TextRange {
  kind: 'indicator';
  name: IToken;
  /** The `200` of `200 EMA`. */
  leadingNumber?: IToken;
  /** The `day` of `200 day EMA`. */
  leadingUnit?: IToken;
  qualifiers: Qualifiers;
}

/** A bracketed expression with qualifiers: `(high - low)[1]`. */
interface QualifiedNode extends TextRange {
  kind: 'qualified';
  operand: SyntaxNode;
  qualifiers: Qualifiers;
}

export interface FunctionNode extends TextRange {
  kind: 'function';
  name: IToken;
  args: SyntaxNode[];
}

interface NegationNode extends TextRange {
  kind: 'negation';
  operand: SyntaxNode;
}

export interface ArithmeticNode extends TextRange {
  kind: 'arithmetic';
  operator: BinaryOperator;
  left: SyntaxNode;
  right: SyntaxNode;
}

export interface ComparisonNode extends TextRange {
  kind: 'comparison';
  comparator: Comparator;
  left: SyntaxNode;
  right: SyntaxNode;
}

interface GroupNode extends TextRange {
  kind: 'group';
  op: ConditionGroup['op'];
  items: SyntaxNode[];
}

/** Conditions and operands share one node type, because a `(` can open either. */
export type SyntaxNode =
  | LiteralNode
  | IndicatorNode
  | QualifiedNode
  | FunctionNode
  | NegationNode
  | ArithmeticNode
  | ComparisonNode
  | GroupNode;

export function createLiteral(token: IToken): SyntaxNode {
  return { kind: 'literal', token, ...getTokenRange(token) };
}

export function createArithmetic(
  left: SyntaxNode,
  operator: BinaryOperator,
  right: SyntaxNode,
): SyntaxNode {
  return { kind: 'arithmetic', left, operator, right, ...joinRanges(left, right) };
}

export function createComparison(
  left: SyntaxNode,
  comparator: Comparator,
  right: SyntaxNode,
): ComparisonNode {
  return { kind: 'comparison', left, comparator, right, ...joinRanges(left, right) };
}

/** Returns the only comparison, or an AND group of several. */
export function joinComparisons(items: ComparisonNode[]): SyntaxNode {
  if (items.length === 1) return items[0];
  return { kind: 'group', op: 'and', items, ...joinRanges(items[0], items[items.length - 1]) };
}
