import { DAY_MS, isIntraday, MINUTE_MS, MINUTES_PER_BAR, type Timeframe } from '../market';
import type { PreparedBacktest, PreparedInstrument } from '../simulation';

/**
 * Returns when each bar is valued, plus one time for a forming bar whose minutes were followed.
 * Day bars go by their date, so that exchanges with different hours are valued together.
 */
export function getValuationTimes(
  { bars, steps }: PreparedInstrument,
  timeframe: Timeframe,
): Float64Array {
  const times = timeframe === '1D' ? bars.time : bars.closeTime;
  const lastStepCloseTime = steps.closeTime.at(-1) ?? 0;
  if (lastStepCloseTime <= (bars.closeTime.at(-1) ?? Infinity)) return times;
  const extendedTimes = new Float64Array(times.length + 1);
  extendedTimes.set(times);
  extendedTimes[times.length] = lastStepCloseTime;
  return extendedTimes;
}

/** Returns the sorted union of two strictly increasing arrays. */
function mergeTimes(left: Float64Array, right: Float64Array): Float64Array {
  // Instruments mostly have the same bars, and then nothing is copied.
  const maxPrefixLength = Math.min(left.length, right.length);
  let count = 0;
  while (count < maxPrefixLength && left[count] === right[count]) count++;
  if (count === maxPrefixLength) return left.length >= right.length ? left : right;

  const merged = new Float64Array(left.length + right.length - count);
  merged.set(left.subarray(0, count));
  let leftIndex = count;
  let rightIndex = count;
  while (leftIndex < left.length || rightIndex < right.length) {
    const leftTime = leftIndex < left.length ? left[leftIndex] : Infinity;
    const rightTime = rightIndex < right.length ? right[rightIndex] : Infinity;
    merged[count++] = Math.min(leftTime, rightTime);
    if (leftTime <= rightTime) leftIndex++;
    if (rightTime <= leftTime) rightIndex++;
  }
  return merged.subarray(0, count);
}

/** Returns a time for the starting equity, followed by every time at which any bar is valued. */
export function buildTimeline({ instruments, rules, startTime }: PreparedBacktest): Float64Array {
  const times = instruments
    .map((instrument) => getValuationTimes(instrument, rules.timeframe))
    .reduce(mergeTimes, new Float64Array());
  const barMs = isIntraday(rules.timeframe) ? MINUTES_PER_BAR[rules.timeframe] * MINUTE_MS : DAY_MS;
  const timeline = new Float64Array(times.length + 1);
  timeline[0] = times.length > 0 ? times[0] - barMs : startTime;
  timeline.set(times, 1);
  return timeline;
}
