import { calculateDrawdownPct } from './drawdown';
import type { EquitySeries } from './equity';
import type { Curve } from './report-schemas';

/** Each bucket keeps its highest, lowest, deepest and last points, and its first. */
const MAX_POINTS_PER_BUCKET = 5;

/** Returns at most `maxPointCount` points of `series`, with the drawdown of the full series at each. */
export function downsampleCurve({ times, equity }: EquitySeries, maxPointCount: number): Curve {
  const curve: Curve = { times: [], equity: [], drawdownPct: [] };
  const bucketCount = Math.floor(maxPointCount / MAX_POINTS_PER_BUCKET);
  const bucketSize = equity.length <= maxPointCount ? 1 : Math.ceil(equity.length / bucketCount);
  let peak = equity[0];

  for (let firstIndex = 0; firstIndex < equity.length; firstIndex += bucketSize) {
    const lastIndex = Math.min(firstIndex + bucketSize, equity.length) - 1;
    const { highestIndex, lowestIndex, deepestIndex } = findExtremes(
      equity,
      firstIndex,
      lastIndex,
      peak,
    );
    for (let index = firstIndex; index <= lastIndex; index++) {
      if (equity[index] > peak) peak = equity[index];
      const isExtreme = index === highestIndex || index === lowestIndex || index === deepestIndex;
      if (isExtreme || index === firstIndex || index === lastIndex) {
        curve.times.push(times[index]);
        curve.equity.push(equity[index]);
        curve.drawdownPct.push(calculateDrawdownPct(peak, equity[index]));
      }
    }
  }
  return curve;
}

function findExtremes(
  equity: Float64Array,
  firstIndex: number,
  lastIndex: number,
  earlierPeak: number,
): Record<'highestIndex' | 'lowestIndex' | 'deepestIndex', number> {
  let highestIndex = firstIndex;
  let lowestIndex = firstIndex;
  let deepestIndex = firstIndex;
  let peak = earlierPeak;
  let lowestShareOfPeak = Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const value = equity[index];
    if (value > peak) peak = value;
    if (value > equity[highestIndex]) highestIndex = index;
    if (value < equity[lowestIndex]) lowestIndex = index;
    if (value < lowestShareOfPeak * peak) {
      lowestShareOfPeak = value / peak;
      deepestIndex = index;
    }
  }
  return { highestIndex, lowestIndex, deepestIndex };
}
