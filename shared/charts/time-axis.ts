import { formatDate, formatDateTime, formatExchangeTime } from '@candlewright/core/format';
import {
  DAY_MS,
  findLowerBound,
  getDayNumber,
  getMinuteOfDay,
  getWeekday,
} from '@candlewright/core/market';

import { type AxisTick, estimateLabelWidth } from './value-axis';

const MINUTES_PER_DAY = 1440;
const MIN_TICK_SPACING = 44;

interface TickInterval {
  /** Returns a number that changes whenever a new interval starts. */
  getPeriod: (time: number) => number;
  pattern: string;
  /** A tick that also starts this longer interval takes its pattern. */
  parent?: TickInterval;
}

function getMonthNumber(time: number): number {
  const date = new Date(getDayNumber(time) * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function createYearInterval(yearCount: number): TickInterval {
  return {
    getPeriod: (time) => Math.floor(getMonthNumber(time) / (12 * yearCount)),
    pattern: 'yyyy',
  };
}

const DAY_INTERVAL: TickInterval = { getPeriod: getDayNumber, pattern: 'd MMM' };

/** From shortest to longest. d3's time scale cannot be used: it knows only local time and UTC. */
const TICK_INTERVALS: readonly TickInterval[] = [
  ...[1, 5, 15, 30, 60, 120, 240, 360].map((minuteCount) => ({
    getPeriod: (time: number) =>
      Math.floor((getDayNumber(time) * MINUTES_PER_DAY + getMinuteOfDay(time)) / minuteCount),
    pattern: 'HH:mm',
    parent: DAY_INTERVAL,
  })),
  DAY_INTERVAL,
  { getPeriod: (time) => Math.floor(getDayNumber(time) / 3), pattern: 'd MMM' },
  { getPeriod: (time) => getDayNumber(time) - getWeekday(time), pattern: 'd MMM' },
  ...[1, 2, 3, 6].map((monthCount) => ({
    getPeriod: (time: number) => Math.floor(getMonthNumber(time) / monthCount),
    pattern: 'MMM',
    parent: createYearInterval(1),
  })),
  ...[1, 2, 5, 10].map(createYearInterval),
];

function startsPeriod(
  { getPeriod }: TickInterval,
  times: ArrayLike<number>,
  index: number,
): boolean {
  return getPeriod(times[index]) !== getPeriod(times[index - 1]);
}

/** Returns the indexes at which a period starts, or null if there are more than `maxCount`. */
function findPeriodStarts(
  interval: TickInterval,
  times: ArrayLike<number>,
  maxCount: number,
): number[] | null {
  const indexes: number[] = [];
  for (let index = 1; index < times.length; index++) {
    if (startsPeriod(interval, times, index)) indexes.push(index);
    if (indexes.length > maxCount) return null;
  }
  return indexes;
}

function removeCollisions(ticks: readonly AxisTick[], width: number): AxisTick[] {
  const visibleTicks: AxisTick[] = [];
  for (const tick of ticks) {
    const halfWidth = estimateLabelWidth(tick.label) / 2;
    const isInside = tick.position >= halfWidth && tick.position <= width;
    const spacing = tick.position - (visibleTicks.at(-1)?.position ?? -Infinity);
    if (isInside && spacing >= MIN_TICK_SPACING) visibleTicks.push(tick);
  }
  return visibleTicks;
}

/** Labels the first point of each round period in exchange time. `positions` pairs with `times`. */
export function createTimeTicks(
  times: ArrayLike<number>,
  positions: ArrayLike<number>,
  width: number,
): AxisTick[] {
  const maxCount = Math.floor(width / MIN_TICK_SPACING);
  for (const interval of TICK_INTERVALS) {
    const indexes = findPeriodStarts(interval, times, maxCount);
    if (!indexes) continue;
    const { parent } = interval;
    const ticks = indexes.map((index) => {
      const { pattern } = parent && startsPeriod(parent, times, index) ? parent : interval;
      return { position: positions[index], label: formatExchangeTime(times[index], pattern) };
    });
    return removeCollisions(ticks, width);
  }
  return [];
}

/** `positions` must be ascending and not empty. */
export function findNearestIndex(positions: Float64Array, x: number): number {
  const index = Math.min(findLowerBound(positions, x), positions.length - 1);
  return index > 0 && x - positions[index - 1] < positions[index] - x ? index - 1 : index;
}

export function formatPointTime(time: number, isIntraday: boolean): string {
  return isIntraday ? formatDateTime(time) : formatDate(time);
}
