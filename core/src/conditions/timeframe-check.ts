import { compareTimeframes, type OperandTimeframe } from '../market';

import { type Condition, isIndicatorRef, listChildOperands, type Operand } from './condition-tree';
import type { RefProblem } from './ref-check';

function findShorterTimeframes(
  operand: Operand,
  enclosingTimeframe: OperandTimeframe,
): RefProblem[] {
  let timeframe = enclosingTimeframe;
  if (isIndicatorRef(operand) && operand.timeframe) {
    timeframe = operand.timeframe;
    if (compareTimeframes(timeframe, enclosingTimeframe) < 0) {
      const message = `${timeframe} bars cannot be read from ${enclosingTimeframe} bars. Use ${enclosingTimeframe} or a longer time frame`;
      return [{ ref: operand, message }];
    }
  }
  return listChildOperands(operand).flatMap((child) => findShorterTimeframes(child, timeframe));
}

/** Finds indicators whose time frame is shorter than `timeframe` or than their parent's. */
export function findTimeframeProblems(
  { left, right }: Condition,
  timeframe: OperandTimeframe,
): RefProblem[] {
  return [left, right].flatMap((operand) => findShorterTimeframes(operand, timeframe));
}
