import { DAY_MS, isIntraday, MINUTE_MS, MINUTES_PER_BAR, type Timeframe } from '../market';
import type { PreparedBacktest, PreparedInstrument } from '../simulation';

const COMPARISON_STRIDE = 32;

/** Bar `index` is valued at `baseTimes[index] + offsetMs`. The offset avoids a copy of the column. */
interface ValuationTimes {
  baseTimes: Float64Array;
  offsetMs: number;
}

/**
 * Intraday bars are valued at their close. Day bars go by their date, so that exchanges with
 * different hours are valued together. A forming bar whose minutes were followed adds one time.
 */
export function getValuationTimes(
  { bars, steps }: PreparedInstrument,
  timeframe: Timeframe,
): ValuationTimes {
  const barTimes = isIntraday(timeframe) ? bars.finalMinute : bars.time;
  const offsetMs = isIntraday(timeframe) ? MINUTE_MS : 0;
  const lastStepTime = steps.time.at(-1) ?? 0;
  if (lastStepTime <= (bars.finalMinute.at(-1) ?? Infinity))
    return { baseTimes: barTimes, offsetMs };
  const baseTimes = new Float64Array(barTimes.length + 1);
  baseTimes.set(barTimes);
  baseTimes[barTimes.length] = lastStepTime;
  return { baseTimes, offsetMs };
}

/** Both arrays hold strictly increasing whole minutes. */
function getCommonPrefixLength(left: Float64Array, right: Float64Array): number {
  const maxLength = Math.min(left.length, right.length);
  let index = 0;
  while (index < maxLength && left[index] === right[index]) {
    // If both advance n minutes in n elements, the elements in between are equal too.
    const laterIndex = index + COMPARISON_STRIDE;
    const laterTime = left[index] + COMPARISON_STRIDE * MINUTE_MS;
    const canSkip =
      laterIndex < maxLength && left[laterIndex] === laterTime && right[laterIndex] === laterTime;
    index = canSkip ? laterIndex : index + 1;
  }
  return index;
}

/** Returns the sorted union. Instruments mostly have the same bars, and then nothing is copied. */
function mergeTimes(left: Float64Array, right: Float64Array): Float64Array {
  let count = getCommonPrefixLength(left, right);
  if (count === right.length) return left;
  if (count === left.length) return right;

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
  const { timeframe } = rules;
  const valuations = instruments.map((instrument) => getValuationTimes(instrument, timeframe));
  const times = valuations.map(({ baseTimes }) => baseTimes).reduce(mergeTimes, new Float64Array());
  if (times.length === 0) return Float64Array.of(startTime);

  const { offsetMs } = valuations[0];
  const timeline = new Float64Array(times.length + 1);
  for (let index = 0; index < times.length; index++) timeline[index + 1] = times[index] + offsetMs;
  const barMs = isIntraday(timeframe) ? MINUTES_PER_BAR[timeframe] * MINUTE_MS : DAY_MS;
  timeline[0] = timeline[1] - barMs;
  return timeline;
}
