import { roundToTick } from './listing';

export interface Bar {
  /** The bar's start in epoch milliseconds; midnight for a day bar. */
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

/** Several times faster than `flat` on long arrays. */
export function concatBars(parts: Bar[][]): Bar[] {
  return new Array<Bar>().concat(...parts);
}

/** Merges consecutive `bars` for which `getGroupStart` returns the same time. */
export function groupBars(bars: readonly Bar[], getGroupStart: (time: number) => number): Bar[] {
  const groups: Bar[] = [];
  for (const bar of bars) {
    const time = getGroupStart(bar.time);
    const group = groups.at(-1);
    if (group?.time === time) {
      group.high = Math.max(group.high, bar.high);
      group.low = Math.min(group.low, bar.low);
      group.close = bar.close;
      group.volume += bar.volume;
    } else {
      groups.push({ ...bar, time });
    }
  }
  return groups;
}

/**
 * Returns `bar` as it stands when `elapsedFraction` of its duration has passed. The price visits
 * the open, the extreme against the bar's direction, the other extreme and the close.
 */
export function getFormingBar(bar: Bar, elapsedFraction: number, tickSize: number): Bar {
  if (elapsedFraction >= 1) return bar;
  const { time, open, high, low, close } = bar;
  const path = close >= open ? [open, low, high, close] : [open, high, low, close];
  const progress = elapsedFraction * (path.length - 1);
  const legIndex = Math.floor(progress);
  const legChange = (path[legIndex + 1] - path[legIndex]) * (progress - legIndex);
  const price = roundToTick(path[legIndex] + legChange, tickSize);
  const visitedPrices = [...path.slice(0, legIndex + 1), price];
  return {
    time,
    open,
    high: Math.max(...visitedPrices),
    low: Math.min(...visitedPrices),
    close: price,
    volume: Math.floor(bar.volume * elapsedFraction),
  };
}

/** Back-adjusts `bar` for a split of each share into `ratio` shares. */
export function adjustForSplit(bar: Bar, ratio: number, tickSize: number): Bar {
  return {
    time: bar.time,
    open: roundToTick(bar.open / ratio, tickSize),
    high: roundToTick(bar.high / ratio, tickSize),
    low: roundToTick(bar.low / ratio, tickSize),
    close: roundToTick(bar.close / ratio, tickSize),
    volume: Math.round(bar.volume * ratio),
  };
}
