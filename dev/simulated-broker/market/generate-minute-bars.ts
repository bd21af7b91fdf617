import { MINUTE_MS } from '@candlewright/core/market';
import { clamp, range, sum } from 'es-toolkit';

import { SeededRandom } from '../seeded-random';

import type { Bar } from './bar';
import { getSchedule, type Listing, roundToTick } from './listing';

const MINUTE_MOMENTUM = 0.1;
const VOLUME_SPIKE_PROBABILITY = 0.02;
const VOLUME_SPIKE_SCALE = 5;

/** Returns one-minute bars that add up to exactly `dayBar`. */
export function generateMinuteBars(listing: Listing, dayBar: Bar): Bar[] {
  const times = getSchedule(listing)
    .getDay(dayBar.time)
    .sessions.flatMap(({ openTime, closeTime }) => range(openTime, closeTime, MINUTE_MS));
  const random = new SeededRandom(`${listing.name}:minutes:${dayBar.time}`);
  const stepSize = (dayBar.high - dayBar.low) / Math.sqrt(times.length) / 2.2;
  const toPrice = (value: number): number =>
    clamp(roundToTick(value, listing.tickSize), dayBar.low, dayBar.high);
  const prices = generatePath(dayBar, times.length, stepSize, random).map(toPrice);
  const volumes = distributeVolume(dayBar.volume, times.length, random);

  return times.map((time, index) => {
    const open = prices[index];
    const close = prices[index + 1];
    return {
      time,
      open,
      high: toPrice(Math.max(open, close) + random.drawUniform() * stepSize),
      low: toPrice(Math.min(open, close) - random.drawUniform() * stepSize),
      close,
      volume: volumes[index],
    };
  });
}

/** Trading is busiest at the open and the close. */
function getActivity(minuteIndex: number, minuteCount: number): number {
  const distanceFromLull = minuteIndex / minuteCount - 0.55;
  return 0.7 + 3.5 * distanceFromLull * distanceFromLull;
}

/** Returns a random walk of `stepCount` steps through the open, high, low and close of `dayBar`. */
function generatePath(
  dayBar: Bar,
  stepCount: number,
  stepSize: number,
  random: SeededRandom,
): number[] {
  const { open, high, low, close } = dayBar;
  const walk = [open];
  let step = 0;
  for (let index = 0; index < stepCount; index++) {
    step = step * MINUTE_MOMENTUM + random.drawNormal() * stepSize * getActivity(index, stepCount);
    walk.push(walk[index] + step);
  }

  const endpoints = [
    { index: 0, price: open },
    { index: stepCount, price: close },
  ];
  const bridge = fitPath(walk, endpoints);
  const interior = bridge.slice(1, -1);
  const extremes = [
    { index: 1 + interior.indexOf(Math.max(...interior)), price: high },
    { index: 1 + interior.lastIndexOf(Math.min(...interior)), price: low },
  ];
  // Reflecting at the extremes avoids the flat stretches that clamping would leave.
  return fitPath(bridge, [...endpoints, ...extremes]).map((price) =>
    price > high ? 2 * high - price : Math.max(price, 2 * low - price),
  );
}

/** Adds to `path` the piecewise-linear offset that makes it pass through `points`. */
function fitPath(path: number[], points: { index: number; price: number }[]): number[] {
  const sortedPoints = points.toSorted((left, right) => left.index - right.index);
  const fittedPath = [sortedPoints[0].price];
  for (let pointIndex = 1; pointIndex < sortedPoints.length; pointIndex++) {
    const start = sortedPoints[pointIndex - 1];
    const end = sortedPoints[pointIndex];
    const startOffset = start.price - path[start.index];
    const slope = (end.price - path[end.index] - startOffset) / (end.index - start.index);
    for (let index = start.index + 1; index <= end.index; index++) {
      fittedPath.push(path[index] + startOffset + slope * (index - start.index));
    }
  }
  return fittedPath;
}

/** Returns `minuteCount` integers that add up to `totalVolume`. */
function distributeVolume(
  totalVolume: number,
  minuteCount: number,
  random: SeededRandom,
): number[] {
  const weights = range(minuteCount).map((index) => {
    const scale = random.drawUniform() < VOLUME_SPIKE_PROBABILITY ? VOLUME_SPIKE_SCALE : 1;
    return getActivity(index, minuteCount) * (0.3 + random.drawUniform()) * scale;
  });
  const volumePerWeight = totalVolume / sum(weights);
  let cumulativeWeight = 0;
  return weights.map((weight) => {
    const volumeBefore = Math.round(cumulativeWeight * volumePerWeight);
    cumulativeWeight += weight;
    return Math.round(cumulativeWeight * volumePerWeight) - volumeBefore;
  });
}
