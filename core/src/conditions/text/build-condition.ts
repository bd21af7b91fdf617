import {
  type Condition,
  type ConditionItem,
  isIndicatorRef,
  type Operand,
} from '../condition-tree';
import { formatOperand } from '../format';
import { hasUnit } from '../indicator-ref';
import { LIMIT_MESSAGES, MAX_CONDITION_LENGTH } from '../limits';
import { findConditionProblem } from '../validation/condition-problems';

import { type BuildContext, buildOperand, findPercentage } from './build-operand';
import { appendSuggestion } from './nearest-name';
import { inferPercentUnit, toFraction } from './percent-unit';
import { readClockTime, readWeekday } from './read-literals';
import type { ComparisonNode, SyntaxNode } from './syntax-tree';
import { joinRanges, ParseError } from './text-error';
import { isToken } from './token-utils';
import * as Tokens from './tokens';

/** A percentage, a time and a weekday take their value from what they are compared with. */
function buildSide(node: SyntaxNode, otherNode: SyntaxNode, context: BuildContext): Operand {
  const buildOtherSide = (): Operand => buildOperand(otherNode, context);
  const percentage = findPercentage(node);
  if (percentage !== undefined) {
    const unit = inferPercentUnit(buildOtherSide());
    if (unit) return unit === 'percent' ? percentage : toFraction(percentage);
  }
  if (node.kind === 'literal') {
    const { token } = node;
    if (isToken(token, Tokens.ClockTime) && hasUnit(buildOtherSide(), 'timeOfDay')) {
      return readClockTime(token);
    }
    if (isToken(token, Tokens.WeekdayName) && hasUnit(buildOtherSide(), 'weekday')) {
      return readWeekday(token);
    }
  }
  return buildOperand(node, context);
}

/** In `MACD(5, 35, 5) > MACD.signal`, the right side would take the defaults, not 5, 35 and 5. */
function rejectImplicitParams(node: SyntaxNode, operand: Operand, otherSide: Operand): void {
  if (!isIndicatorRef(operand) || !isIndicatorRef(otherSide)) return;
  if (operand.key !== otherSide.key || operand.params.length > 0) return;
  const suggestion = formatOperand({ ...operand, params: otherSide.params });
  if (suggestion === formatOperand(operand)) return;
  throw new ParseError(
    appendSuggestion('Give the settings on both sides', suggestion),
    node,
    suggestion,
  );
}

function buildComparison(
  { left, comparator, right }: ComparisonNode,
  context: BuildContext,
): Condition {
  return {
    left: buildSide(left, right, context),
    comparator,
    right: buildSide(right, left, context),
  };
}

/** A pattern's name alone is a condition: `hammer` is `Hammer > 0`. */
function buildPatternCondition(node: SyntaxNode, context: BuildContext): Condition {
  const operand = buildOperand(node, context);
  if (hasUnit(operand, 'flag')) return { left: operand, comparator: 'gt', right: 0 };
  throw new ParseError('Add a comparison, like > 30 or crosses above EMA(20)', node);
}

/** Returns a tree whose conditions are valid, but not yet in canonical form. */
export function buildConditionItem(node: SyntaxNode, context: BuildContext): ConditionItem {
  if (node.kind === 'group') {
    return { op: node.op, items: node.items.map((item) => buildConditionItem(item, context)) };
  }
  // Brackets around a whole comparison do not count towards its length.
  const range = node.kind === 'comparison' ? joinRanges(node.left, node.right) : node;
  if (range.end - range.start > MAX_CONDITION_LENGTH) {
    throw new ParseError(LIMIT_MESSAGES.conditionLength, range);
  }
  const condition =
    node.kind === 'comparison'
      ? buildComparison(node, context)
      : buildPatternCondition(node, context);
  const problem = findConditionProblem(condition, context.options.timeframe);
  if (problem) {
    const problemRange = problem.ref && context.rangesByRef.get(problem.ref);
    throw new ParseError(problem.message, problemRange ?? range);
  }
  if (node.kind === 'comparison') {
    rejectImplicitParams(node.left, condition.left, condition.right);
    rejectImplicitParams(node.right, condition.right, condition.left);
  }
  return condition;
}
