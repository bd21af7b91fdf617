import { hash } from 'node:crypto';

import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Returns a value in [0, 1). */
  nextUniform: () => number;
  /** Returns a nearly normal value with mean 0 and variance 1, bounded to ±3. */
  nextNormal: () => number;
}

/** The same `seedKey` always gives the same sequence. */
export function createRandom(seedKey: string): Random {
  const generator = xoroshiro128plus(hash('sha1', seedKey, 'buffer').readInt32LE());
  // The generator's first outputs mirror its seed.
  generator.jump();
  const nextUniform = (): number => uniformFloat32(generator);
  return {
    nextUniform,
    nextNormal: () => 2 * (nextUniform() + nextUniform() + nextUniform()) - 3,
  };
}
