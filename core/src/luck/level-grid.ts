import { range } from 'es-toolkit';

import type { StrategyRules } from '../strategies';

export const GRID_SIZE = 20;
/** Index `i` on either axis multiplies the strategy's value by `(i + 1) / INDICES_PER_UNIT`. */
const INDICES_PER_UNIT = 10;
const MAX_STOP_PCT = 100;
/** Enough to keep any typed value, and to turn 0.21000000000000002 into 0.21. */
const SIGNIFICANT_DIGITS = 12;

export type ExitLevels = Pick<StrategyRules, 'stopLossPct' | 'targetPct' | 'trailingSlPct'>;

export interface GridCell {
  stopIndex: number;
  targetIndex: number;
}

/** The cell that holds the strategy's own stop and target. */
export const BASELINE_CELL: GridCell = {
  stopIndex: INDICES_PER_UNIT - 1,
  targetIndex: INDICES_PER_UNIT - 1,
};

/** In cell index order. */
export const GRID_CELLS: readonly GridCell[] = range(GRID_SIZE).flatMap((stopIndex) =>
  range(GRID_SIZE).map((targetIndex) => ({ stopIndex, targetIndex })),
);

export function getCellIndex({ stopIndex, targetIndex }: GridCell): number {
  return stopIndex * GRID_SIZE + targetIndex;
}

function scaleLevel(levelPct: number, axisIndex: number): number {
  const multiplier = (axisIndex + 1) / INDICES_PER_UNIT;
  if (multiplier === 1) return levelPct;
  return Number((levelPct * multiplier).toPrecision(SIGNIFICANT_DIGITS));
}

/**
 * Returns levels that are valid for a strategy. A trailing stop scales with the stop: it may not
 * exceed it, and if left fixed it would hide the effect of every wider stop.
 */
export function getCellLevels(
  { stopLossPct, targetPct, trailingSlPct }: ExitLevels,
  { stopIndex, targetIndex }: GridCell,
): ExitLevels {
  const scaleStop = (stopPct: number): number =>
    Math.min(scaleLevel(stopPct, stopIndex), MAX_STOP_PCT);
  return {
    stopLossPct: scaleStop(stopLossPct),
    targetPct: scaleLevel(targetPct, targetIndex),
    ...(trailingSlPct !== undefined && { trailingSlPct: scaleStop(trailingSlPct) }),
  };
}
