import { range } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { calculateDrawdownPct } from '../metrics';

import { toReturnPct } from './baseline';
import { calculatePercentiles } from './distribution';
import type { Resampling } from './luck-result';
import { createSeededGenerator } from './seeded-generator';

export const MIN_RESAMPLED_DAYS = 10;
const RESAMPLE_COUNT = 10_000;

interface PathMetrics {
  returnPct: number;
  drawdownPct: number;
}

/** P&L is added, because position sizes do not compound. A path ends when its equity is gone. */
function measurePath(dailyPnl: Float64Array, capital: number): PathMetrics {
  let equity = capital;
  let peak = capital;
  let drawdownPct = 0;
  for (let index = 0; index < dailyPnl.length && equity > 0; index++) {
    equity += dailyPnl[index];
    if (equity >= peak) peak = equity;
    else drawdownPct = Math.max(drawdownPct, calculateDrawdownPct(peak, equity));
  }
  return { returnPct: toReturnPct(equity - capital, capital), drawdownPct };
}

/** Blocks wrap around the end of `source`, so that every day is equally likely to be drawn. */
function fillWithBlocks(
  target: Float64Array,
  source: Float64Array,
  blockLength: number,
  generator: RandomGenerator,
): void {
  for (let blockStart = 0; blockStart < target.length; blockStart += blockLength) {
    const blockEnd = Math.min(blockStart + blockLength, target.length);
    let sourceIndex = uniformInt(generator, 0, source.length - 1);
    for (let index = blockStart; index < blockEnd; index++) {
      target[index] = source[sourceIndex++];
      if (sourceIndex === source.length) sourceIndex = 0;
    }
  }
}

/** Runs a circular block bootstrap of the daily P&L. Returns null for too few days. */
export function resampleDays(
  closingEquities: readonly number[],
  capital: number,
): Resampling | null {
  const dayCount = closingEquities.length;
  if (dayCount < MIN_RESAMPLED_DAYS) return null;

  const dailyPnl = Float64Array.from(
    closingEquities,
    (equity, index) => equity - (index === 0 ? capital : closingEquities[index - 1]),
  );
  // The usual rule of thumb for the block length is the cube root of the sample size.
  const blockDays = Math.ceil(Math.cbrt(dayCount));
  const generator = createSeededGenerator();
  const resampledPnl = new Float64Array(dayCount);
  const paths = range(RESAMPLE_COUNT).map(() => {
    fillWithBlocks(resampledPnl, dailyPnl, blockDays, generator);
    return measurePath(resampledPnl, capital);
  });

  return {
    resampleCount: RESAMPLE_COUNT,
    blockDays,
    lossCount: paths.filter(({ returnPct }) => returnPct < 0).length,
    returnPct: calculatePercentiles(paths.map(({ returnPct }) => returnPct)),
    drawdownPct: calculatePercentiles(paths.map(({ drawdownPct }) => drawdownPct)),
    observedDrawdownPct: measurePath(dailyPnl, capital).drawdownPct,
  };
}
