import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { range } from 'es-toolkit';

import { formatPercent } from '@candlewright/core/format';
import { DAY_MS } from '@candlewright/core/market';

import { type AxesGeometry, TIME_AXIS_HEIGHT } from './chart-layout';
import { createTimeTicks } from './time-axis';
import {
  createValueScale,
  createValueTicks,
  findExtent,
  getAxisWidth,
  type ValueScale,
} from './value-axis';

const DRAWDOWN_PANE_RATIO = 0.2;
const PANE_GAP = 20;
/** Keeps the dot on the first, last, highest and lowest points inside the drawing. */
const PADDING = 8;

interface LineData {
  times: readonly number[];
  values: readonly number[];
  comparisonValues?: readonly number[];
  drawdowns?: readonly number[];
  baseline?: number;
  isIntraday: boolean;
  axisSuffix?: string;
}

interface SeriesPaths {
  line: string;
  area: string;
}

export interface LineGeometry extends AxesGeometry {
  /** The horizontal position of each point. */
  positions: Float64Array;
  valueScale: ValueScale;
  valuePaths: SeriesPaths;
  comparisonPaths?: SeriesPaths;
  drawdownPaths?: SeriesPaths;
  baselineY?: number;
}

function buildPaths(
  values: readonly number[],
  positions: Float64Array,
  scale: ValueScale,
  areaBaseY: number,
): SeriesPaths {
  const getX = (_value: number, index: number): number => positions[index];
  return {
    line: line<number>(getX, scale)(values) ?? '',
    area: area<number>(getX, areaBaseY, scale)(values) ?? '',
  };
}

/** `data` must hold at least one point. */
export function computeLineGeometry(data: LineData, width: number, height: number): LineGeometry {
  const { times, values, comparisonValues, baseline, isIntraday, axisSuffix = '' } = data;
  const depths = data.drawdowns?.map(Math.abs);
  const plotHeight = height - TIME_AXIS_HEIGHT;
  const drawdownTop = plotHeight * (1 - DRAWDOWN_PANE_RATIO);
  const valueBottom = depths ? drawdownTop - PANE_GAP : plotHeight - PADDING;

  const extent = findExtent([...values, ...(comparisonValues ?? []), baseline ?? values[0]]);
  const valueScale = createValueScale(extent, PADDING, valueBottom);
  const valueTicks = createValueTicks(valueScale, 4).map((tick) => ({
    ...tick,
    label: tick.label + axisSuffix,
  }));

  const [, maxDepth] = findExtent([0, ...(depths ?? [])]);
  const depthScale = scaleLinear([0, maxDepth || 1], [drawdownTop, plotHeight - PADDING / 2]);
  if (depths) {
    const tickDepths = maxDepth > 0 ? [0, maxDepth] : [0];
    valueTicks.push(
      ...tickDepths.map((depth) => ({
        position: depthScale(depth),
        label: formatPercent(-depth, { decimals: depth === 0 ? 0 : 1 }),
      })),
    );
  }

  const plotWidth = width - getAxisWidth(valueTicks.map(({ label }) => label));
  // Intraday points are spaced evenly, because nights and weekends would take most of the width.
  const offsets = isIntraday ? times.map((_time, index) => index) : times;
  const xScale = scaleLinear(findExtent(offsets), [PADDING / 2, plotWidth - PADDING / 2]);
  const positions = new Float64Array(offsets.map((offset) => xScale(offset)));
  // A thinned curve can have no point for months, so dates are labelled from the calendar.
  const axisTimes = isIntraday ? times : range(times[0], times[times.length - 1] + 1, DAY_MS);
  const axisPositions = isIntraday ? positions : axisTimes.map((time) => xScale(time));
  return {
    plotWidth,
    plotHeight,
    valueTicks,
    timeTicks: createTimeTicks(axisTimes, axisPositions, plotWidth),
    positions,
    valueScale,
    valuePaths: buildPaths(values, positions, valueScale, valueBottom + PADDING),
    comparisonPaths:
      comparisonValues && buildPaths(comparisonValues, positions, valueScale, valueBottom),
    drawdownPaths: depths && buildPaths(depths, positions, depthScale, drawdownTop),
    baselineY: baseline === undefined ? undefined : valueScale(baseline),
  };
}
