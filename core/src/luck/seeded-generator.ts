import { sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

/** A constant, so that repeating a backtest cannot draw a more favourable verdict. */
const SEED = 1;

export function createSeededGenerator(): RandomGenerator {
  const generator = xoroshiro128plus(SEED);
  // The first outputs after a small seed are poorly mixed.
  generator.jump();
  return generator;
}

export function shuffleItems<Item>(items: readonly Item[], generator: RandomGenerator): Item[] {
  const keyedItems = items.map((item) => ({ item, sortKey: uniformFloat64(generator) }));
  return sortBy(keyedItems, ['sortKey']).map(({ item }) => item);
}
