import { memoize } from 'es-toolkit';

import { SeededRandom } from '../seeded-random';

/**
 * Time is cut into blocks of calendar days. A factor's level at each block boundary is fixed first,
 * so that the days of any block can be generated without those of the blocks before it.
 */
export const BLOCK_DAYS = 64;
/** The boundary of 13 December 2026, at which every factor is 0. */
export const ANCHOR_BLOCK_INDEX = 325;
/** Blocks count from 1970 and end in 2101. */
const BLOCK_COUNT = 750;

const BLOCK_PERSISTENCE = 0.9;
const DAILY_MOMENTUM = 0.15;
const JUMP_PROBABILITY = 0.03;
const JUMP_SCALE = 3.5;

/** Two keys give independent series; instruments that share a key move together. */
export interface PriceFactor {
  key: string;
  dailyVolatility: number;
}

const getBoundaryLevels = memoize((key: string): Float64Array => {
  const random = new SeededRandom(key);
  const levels = new Float64Array(BLOCK_COUNT + 1);
  const drawLevel = (neighbour: number): number =>
    neighbour * BLOCK_PERSISTENCE + random.drawNormal() * Math.sqrt((BLOCK_DAYS * 5) / 7);
  for (let index = ANCHOR_BLOCK_INDEX + 1; index <= BLOCK_COUNT; index++) {
    levels[index] = drawLevel(levels[index - 1]);
  }
  for (let index = ANCHOR_BLOCK_INDEX - 1; index >= 0; index--) {
    levels[index] = drawLevel(levels[index + 1]);
  }
  return levels;
});

/** Returns the factor's log level at the block's start and after each of its `dayCount` days. */
export function generateFactorLevels(
  { key, dailyVolatility }: PriceFactor,
  blockIndex: number,
  dayCount: number,
): number[] {
  const random = new SeededRandom(`${key}:${blockIndex}`);
  const blockVolatility = 0.55 + 0.7 * random.drawUniform();
  const walk = [0];
  let step = 0;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const scale = random.drawUniform() < JUMP_PROBABILITY ? JUMP_SCALE : 1;
    step = step * DAILY_MOMENTUM + random.drawNormal() * blockVolatility * scale;
    walk.push(walk[dayIndex] + step);
  }

  const boundaryLevels = getBoundaryLevels(key);
  const startLevel = boundaryLevels[blockIndex];
  const dailyTrend = (boundaryLevels[blockIndex + 1] - startLevel - walk[dayCount]) / dayCount;
  return walk.map((level, index) => (startLevel + level + dailyTrend * index) * dailyVolatility);
}
