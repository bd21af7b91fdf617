import type { Condition, ConditionItem, Operand } from '../condition-tree';
import { hasUnit } from '../indicator-ref';
import { LIMIT_MESSAGES, MAX_CONDITION_LENGTH } from '../limits';
import { findConditionProblem } from '../validation/condition-problems';

import { type BuildContext, buildOperand, findPercentage } from './build-operand';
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
  if (!problem) return condition;
  throw new ParseError(
    problem.message,
    (problem.ref && context.rangesByRef.get(problem.ref)) ?? range,
  );
}
