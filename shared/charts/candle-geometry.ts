import { clamp, range, sortBy } from 'es-toolkit';

import { type Candles, findLowerBound, type Side } from '@candlewright/core/market';

import type { Tone } from '../components/display/tone';

import { type AxesGeometry, TAG_HEIGHT, TIME_AXIS_HEIGHT } from './chart-layout';
import { createTimeTicks } from './time-axis';
import {
  createValueScale,
  createValueTicks,
  type Extent,
  findExtent,
  getAxisWidth,
  type ValueScale,
} from './value-axis';

const MAX_BODY_WIDTH = 14;
const BODY_WIDTH_RATIO = 0.66;
const VOLUME_HEIGHT_RATIO = 0.16;
const PADDING = 12;
/** Room for a marker's arrow and label beyond the highest and lowest bars. */
const MARKER_PADDING = 34;
/** A level further from the bars than this many times their range would flatten them. */
const MAX_LEVEL_DISTANCE_RATIO = 1.5;

export interface CandleMarker {
  /** Any instant inside the bar. */
  time: number;
  price: number;
  /** A buy is drawn below its bar, and a sell above. */
  side: Side;
  label: string;
}

export interface CandleLevel {
  price: number;
  label: string;
  tone: Tone;
}

interface CandleData {
  candles: Candles;
  markers?: readonly CandleMarker[];
  levels?: readonly CandleLevel[];
  lastPriceLabel?: string;
}

interface CandlePaths {
  wicks: string;
  bodies: string;
  volumes: string;
}

export interface PlacedMarker extends CandleMarker {
  x: number;
  priceY: number;
  /** The end of the bar's wick on the marker's side. */
  anchorY: number;
}

export interface PlacedLevel extends CandleLevel {
  /** A level that is off the scale has a tag at the edge, and no line. */
  placement: 'above' | 'inside' | 'below';
  lineY: number;
  tagY: number;
}

export interface CandleGeometry extends AxesGeometry {
  /** The horizontal centre of each bar. */
  positions: Float64Array;
  pathsByTone: Record<'gain' | 'loss', CandlePaths>;
  markers: PlacedMarker[];
  levels: PlacedLevel[];
  lastPrice: { y: number; label: string } | null;
}

export function getCandleTone({ open, close }: Candles, index: number): 'gain' | 'loss' {
  return close[index] >= open[index] ? 'gain' : 'loss';
}

function findPriceExtent({ candles, markers = [], levels = [] }: CandleData): Extent {
  // A real bar can open or close outside its own high and low.
  const barExtents = [candles.open, candles.high, candles.low, candles.close].flatMap(findExtent);
  const [min, max] = findExtent([...barExtents, ...markers.map(({ price }) => price)]);
  const maxDistance = (max - min) * MAX_LEVEL_DISTANCE_RATIO;
  const nearbyPrices = levels
    .map(({ price }) => price)
    .filter((price) => price >= min - maxDistance && price <= max + maxDistance);
  return findExtent([min, max, ...nearbyPrices]);
}

function buildCandlePaths(
  candles: Candles,
  positions: Float64Array,
  scale: ValueScale,
  { plotWidth, plotHeight }: Pick<AxesGeometry, 'plotWidth' | 'plotHeight'>,
): CandleGeometry['pathsByTone'] {
  const { open, high, low, close, volume } = candles;
  const bodyWidth = clamp((plotWidth / positions.length) * BODY_WIDTH_RATIO, 1, MAX_BODY_WIDTH);
  const [, maxVolume] = findExtent(volume);
  const buildColumn = (x: number, top: number, height: number): string =>
    `M${x - bodyWidth / 2},${top}h${bodyWidth}v${height}h${-bodyWidth}z`;

  const pathsByTone = {
    gain: { wicks: '', bodies: '', volumes: '' },
    loss: { wicks: '', bodies: '', volumes: '' },
  };
  positions.forEach((x, index) => {
    const paths = pathsByTone[getCandleTone(candles, index)];
    const [bodyTop, bodyBottom] = findExtent([scale(open[index]), scale(close[index])]);
    paths.wicks += `M${x},${scale(high[index])}V${scale(low[index])}`;
    paths.bodies += buildColumn(x, bodyTop, Math.max(1, bodyBottom - bodyTop));
    if (volume[index] > 0) {
      const volumeHeight = (volume[index] / maxVolume) * plotHeight * VOLUME_HEIGHT_RATIO;
      paths.volumes += buildColumn(x, plotHeight - volumeHeight, volumeHeight);
    }
  });
  return pathsByTone;
}

function placeMarker(
  marker: CandleMarker,
  candles: Candles,
  positions: Float64Array,
  scale: ValueScale,
): PlacedMarker {
  const index = Math.max(0, findLowerBound(candles.time, marker.time + 1) - 1);
  const anchorPrice =
    marker.side === 'buy'
      ? Math.min(candles.low[index], marker.price)
      : Math.max(candles.high[index], marker.price);
  return {
    ...marker,
    x: positions[index],
    priceY: scale(marker.price),
    anchorY: scale(anchorPrice),
  };
}

function getPlacement(y: number, plotHeight: number): PlacedLevel['placement'] {
  if (y < 0) return 'above';
  return y > plotHeight ? 'below' : 'inside';
}

/** Moves tags apart where their levels are close, and keeps all of them inside the plot. */
function placeLevels(
  levels: readonly CandleLevel[],
  scale: ValueScale,
  plotHeight: number,
): PlacedLevel[] {
  let minTagY = TAG_HEIGHT / 2;
  return sortBy(levels, [({ price }) => -price]).map((level, index) => {
    const lineY = scale(level.price);
    const maxTagY = plotHeight - (levels.length - index - 0.5) * TAG_HEIGHT;
    const tagY = clamp(lineY, minTagY, maxTagY);
    minTagY = tagY + TAG_HEIGHT;
    return { ...level, placement: getPlacement(lineY, plotHeight), lineY, tagY };
  });
}

/** `data.candles` must hold at least one bar. Bars are spaced evenly, so closed hours leave no gap. */
export function computeCandleGeometry(
  data: CandleData,
  width: number,
  height: number,
): CandleGeometry {
  const { candles, markers = [], levels = [], lastPriceLabel } = data;
  const barCount = candles.time.length;
  const plotHeight = height - TIME_AXIS_HEIGHT;
  const padding = markers.length > 0 ? MARKER_PADDING : PADDING;
  const scale = createValueScale(findPriceExtent(data), padding, plotHeight - padding);
  const lastPrice = lastPriceLabel
    ? { y: scale(candles.close[barCount - 1]), label: lastPriceLabel }
    : null;
  const valueTicks = createValueTicks(scale, 5).filter(
    ({ position }) => !lastPrice || Math.abs(position - lastPrice.y) >= TAG_HEIGHT,
  );
  const plotWidth =
    width - getAxisWidth([...valueTicks.map(({ label }) => label), lastPriceLabel ?? '']);
  const positions = new Float64Array(
    range(barCount).map((index) => ((index + 0.5) * plotWidth) / (barCount + 0.5)),
  );
  return {
    plotWidth,
    plotHeight,
    valueTicks,
    timeTicks: createTimeTicks(candles.time, positions, plotWidth),
    positions,
    pathsByTone: buildCandlePaths(candles, positions, scale, { plotWidth, plotHeight }),
    markers: markers.map((marker) => placeMarker(marker, candles, positions, scale)),
    levels: placeLevels(levels, scale, plotHeight),
    lastPrice,
  };
}
