import { type Candles, concatCandles, MINUTE_MS, sliceCandles } from '../market';

import { addCloseTimes, type TimedCandles } from './timed-candles';

/** Returns the steps in which an open trade is followed: `minutes`, plus each bar that has none. */
export function buildSteps(bars: TimedCandles, minutes: Candles): TimedCandles {
  const minuteCount = minutes.time.length;
  if (minuteCount === 0) return bars;

  const parts: Candles[] = [];
  const closeTimes = new Float64Array(minuteCount + bars.time.length);
  let stepCount = 0;
  let minuteIndex = 0;
  let partStartIndex = 0;
  const takeMinutesBefore = (time: number): void => {
    for (; minuteIndex < minuteCount && minutes.time[minuteIndex] < time; minuteIndex++) {
      closeTimes[stepCount++] = minutes.time[minuteIndex] + MINUTE_MS;
    }
  };

  let barIndex = 0;
  while (barIndex < bars.time.length) {
    takeMinutesBefore(bars.time[barIndex]);
    const nextMinuteTime = minuteIndex < minuteCount ? minutes.time[minuteIndex] : Infinity;
    const gapStartIndex = barIndex;
    while (barIndex < bars.time.length && bars.closeTime[barIndex] <= nextMinuteTime) {
      closeTimes[stepCount++] = bars.closeTime[barIndex++];
    }
    if (barIndex === gapStartIndex) {
      barIndex++;
    } else {
      parts.push(
        sliceCandles(minutes, partStartIndex, minuteIndex),
        sliceCandles(bars, gapStartIndex, barIndex),
      );
      partStartIndex = minuteIndex;
    }
  }
  takeMinutesBefore(Infinity);

  const steps =
    parts.length === 0 ? minutes : concatCandles([...parts, sliceCandles(minutes, partStartIndex)]);
  return addCloseTimes(steps, closeTimes.subarray(0, stepCount));
}
