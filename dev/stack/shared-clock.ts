import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clock } from '@candlewright/core/market';

export interface SharedClock extends Clock {
  readOffset: () => number;
  writeOffset: (offsetMs: number) => void;
}

/** The system clock plus an offset in a file, which every Functions worker process can read. */
export function openSharedClock(cacheDirectory: string): SharedClock {
  const offsetPath = path.join(cacheDirectory, 'clock-offset');
  const readOffset = () => Number(readFileSync(offsetPath, 'utf8'));
  return {
    now: () => Date.now() + readOffset(),
    readOffset,
    writeOffset(offsetMs) {
      // The rename is atomic, so that a reader never sees an empty file.
      writeFileSync(`${offsetPath}.next`, String(offsetMs));
      renameSync(`${offsetPath}.next`, offsetPath);
    },
  };
}
