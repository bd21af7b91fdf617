import { hash } from 'node:crypto';

import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

const STATE_BYTE_OFFSETS = [0, 4, 8, 12];

/** The same `seedKey` always gives the same sequence. */
export class SeededRandom {
  private readonly generator: ReturnType<typeof xoroshiro128plusFromState>;

  constructor(seedKey: string) {
    const digest = hash('sha1', seedKey, 'buffer');
    this.generator = xoroshiro128plusFromState(
      STATE_BYTE_OFFSETS.map((offset) => digest.readInt32LE(offset)),
    );
  }

  /** Returns a value in [0, 1). */
  drawUniform(): number {
    return uniformFloat32(this.generator);
  }

  /** Returns a nearly normal value with mean 0 and variance 1, bounded to ±3. */
  drawNormal(): number {
    return 2 * (this.drawUniform() + this.drawUniform() + this.drawUniform()) - 3;
  }
}
