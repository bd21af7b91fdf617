import { clamp } from 'es-toolkit';

import { getAxisWidth } from '@/shared/charts/value-axis';
import { type ExitLevels, getCellLevels, GRID_SIZE, type GridCell } from '@candlewright/core/luck';

import { formatLevel } from './format-level';

export const LABEL_HEIGHT = 20;
const CELL_HEIGHT = 13;
/** Leaves room for the outline of a selected cell. */
const RIGHT_PADDING = 4;
const TICK_INDICES = [0, 4, 9, 14, 19];
const LAST_INDEX = GRID_SIZE - 1;

/** Stops grow upwards and targets to the right. */
export interface HeatMapLayout {
  width: number;
  height: number;
  left: number;
  top: number;
  cellWidth: number;
  cellHeight: number;
  /** Cells on the diagonal, each of which labels both axes. */
  ticks: readonly { cell: GridCell; stopLabel: string; targetLabel: string }[];
}

export interface Point {
  x: number;
  y: number;
}

export function createHeatMapLayout(baselineLevels: ExitLevels, width: number): HeatMapLayout {
  const ticks = TICK_INDICES.map((index) => {
    const cell = { stopIndex: index, targetIndex: index };
    const { stopLossPct, targetPct } = getCellLevels(baselineLevels, cell);
    return { cell, stopLabel: formatLevel(stopLossPct), targetLabel: formatLevel(targetPct) };
  });
  const left = getAxisWidth(ticks.map(({ stopLabel }) => stopLabel));
  return {
    width,
    // A title above the cells, and ticks and a title below.
    height: GRID_SIZE * CELL_HEIGHT + 3 * LABEL_HEIGHT,
    left,
    top: LABEL_HEIGHT,
    cellWidth: (width - left - RIGHT_PADDING) / GRID_SIZE,
    cellHeight: CELL_HEIGHT,
    ticks,
  };
}

export function getCellCentre(layout: HeatMapLayout, { stopIndex, targetIndex }: GridCell): Point {
  return {
    x: layout.left + (targetIndex + 0.5) * layout.cellWidth,
    y: layout.top + (LAST_INDEX - stopIndex + 0.5) * layout.cellHeight,
  };
}

export function findNearestCell(layout: HeatMapLayout, { x, y }: Point): GridCell {
  const rowIndex = Math.floor((y - layout.top) / layout.cellHeight);
  const columnIndex = Math.floor((x - layout.left) / layout.cellWidth);
  return {
    stopIndex: LAST_INDEX - clamp(rowIndex, 0, LAST_INDEX),
    targetIndex: clamp(columnIndex, 0, LAST_INDEX),
  };
}
