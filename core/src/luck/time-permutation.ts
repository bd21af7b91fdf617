import { range } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { shuffleItems } from './seeded-generator';

/** Enough for a short range to give distinct runs, and few enough that clusters are seldom cut. */
const SEGMENT_COUNT = 6;

/**
 * Cuts a timeline into segments, reorders them and rotates the result. Bounds are fractions of the
 * timeline, so that one permutation serves instruments with different numbers of bars.
 */
export interface TimePermutation {
  /** In their new order. */
  segments: readonly { start: number; end: number }[];
  rotation: number;
}

export function drawTimePermutation(generator: RandomGenerator): TimePermutation {
  const cuts = range(SEGMENT_COUNT - 1).map(() => uniformFloat64(generator));
  const bounds = [0, ...cuts.sort((left, right) => left - right), 1];
  const segments = range(SEGMENT_COUNT).map((index) => ({
    start: bounds[index],
    end: bounds[index + 1],
  }));
  return { segments: shuffleItems(segments, generator), rotation: uniformFloat64(generator) };
}

/** Returns where `indices` of a timeline of `length` bars move to, in ascending order. */
export function permuteIndices(
  { segments, rotation }: TimePermutation,
  indices: readonly number[],
  length: number,
): Int32Array {
  const permutedIndices = new Int32Array(indices.length);
  let permutedCount = 0;
  let destinationIndex = Math.floor(rotation * length);
  for (const { start, end } of segments) {
    const startIndex = Math.floor(start * length);
    const endIndex = Math.floor(end * length);
    for (const index of indices) {
      if (index < startIndex || index >= endIndex) continue;
      permutedIndices[permutedCount++] = (destinationIndex + index - startIndex) % length;
    }
    destinationIndex += endIndex - startIndex;
  }
  return permutedIndices.sort();
}
