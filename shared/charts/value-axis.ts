import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { formatNumber } from '@candlewright/core/format';

import { i18n } from '../i18n';

const LARGE_UNITS = [
  { size: 1e7, name: 'crore' },
  { size: 1e5, name: 'lakh' },
] as const;
const FLAT_MARGIN_RATIO = 0.01;
/** An upper estimate for one character at the charts' font size. */
const CHARACTER_WIDTH = 6.5;

export type ValueScale = ScaleLinear<number, number>;
export type Extent = readonly [min: number, max: number];

export interface AxisTick {
  /** In points from the left or the top. */
  position: number;
  label: string;
}

/** `values` must not be empty. */
export function findExtent(values: Iterable<number>): Extent {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min, max];
}

/** A flat extent is widened, so that its line runs through the middle of a labelled axis. */
export function createValueScale([min, max]: Extent, top: number, bottom: number): ValueScale {
  const margin = min === max ? Math.abs(min) * FLAT_MARGIN_RATIO || 1 : 0;
  return scaleLinear([min - margin, max + margin], [bottom, top]);
}

function countDecimals(step: number): number {
  // The tolerance absorbs rounding in a step such as 0.3 - 0.2.
  return Math.max(0, -Math.floor(Math.log10(step) + 1e-6));
}

/** Abbreviates to lakhs or crores only where two decimals still tell the ticks apart. */
function formatTick(value: number, step: number): string {
  const unit = LARGE_UNITS.find(({ size }) => Math.abs(value) >= size && step >= size / 100);
  if (!unit) return formatNumber(value, { decimals: countDecimals(step) });
  const amount = formatNumber(value / unit.size, { decimals: countDecimals(step / unit.size) });
  return i18n.t(`charts:units.${unit.name}`, { amount });
}

export function createValueTicks(scale: ValueScale, approximateCount: number): AxisTick[] {
  const values = scale.ticks(approximateCount);
  const [min, max] = scale.domain();
  const step = values.length > 1 ? values[1] - values[0] : (max - min) / approximateCount;
  return values.map((value) => ({ position: scale(value), label: formatTick(value, step) }));
}

/** SVG text cannot be measured before it is drawn. */
export function estimateLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

/** Returns the width of an axis that shows `labels`, with padding on both sides. */
export function getAxisWidth(labels: readonly string[]): number {
  return Math.max(0, ...labels.map(estimateLabelWidth)) + 10;
}
