import { percentile } from 'es-toolkit';

import type { Histogram, Percentiles } from './luck-result';

export function calculatePercentiles(values: readonly number[]): Percentiles {
  return {
    p5: percentile(values, 5),
    p25: percentile(values, 25),
    p50: percentile(values, 50),
    p75: percentile(values, 75),
    p95: percentile(values, 95),
  };
}

/** Equal `values` give a single bin of zero width. */
export function buildHistogram(values: readonly number[], binCount: number): Histogram {
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min === max) return { min, max, counts: [values.length] };

  const counts = new Array<number>(binCount).fill(0);
  for (const value of values) {
    const binIndex = Math.floor(((value - min) / (max - min)) * binCount);
    counts[Math.min(binIndex, binCount - 1)]++;
  }
  return { min, max, counts };
}
