import { type Candles, concatCandles, sliceCandles } from '../market';

import { addFinalMinutes, type TimedCandles } from './timed-candles';

function sliceSteps(steps: TimedCandles, startIndex: number, endIndex?: number): TimedCandles {
  return addFinalMinutes(
    sliceCandles(steps, startIndex, endIndex),
    steps.finalMinute.subarray(startIndex, endIndex),
  );
}

function concatSteps(parts: readonly TimedCandles[]): TimedCandles {
  const candles = concatCandles(parts);
  const finalMinute = new Float64Array(candles.time.length);
  let offset = 0;
  for (const part of parts) {
    finalMinute.set(part.finalMinute, offset);
    offset += part.time.length;
  }
  return addFinalMinutes(candles, finalMinute);
}

/** Returns the steps in which an open trade is followed: the minutes, plus each bar that has none. */
export function buildSteps(bars: TimedCandles, minuteCandles: Candles): TimedCandles {
  const minuteCount = minuteCandles.time.length;
  if (minuteCount === 0) return bars;

  const minutes = addFinalMinutes(minuteCandles, minuteCandles.time);
  const parts: TimedCandles[] = [];
  let minuteIndex = 0;
  let partStartIndex = 0;
  let barIndex = 0;
  while (barIndex < bars.time.length) {
    while (minuteIndex < minuteCount && minutes.time[minuteIndex] < bars.time[barIndex])
      minuteIndex++;
    const nextMinuteTime = minuteIndex < minuteCount ? minutes.time[minuteIndex] : Infinity;
    const gapStartIndex = barIndex;
    while (barIndex < bars.time.length && bars.finalMinute[barIndex] < nextMinuteTime) barIndex++;
    if (barIndex > gapStartIndex) {
      parts.push(
        sliceSteps(minutes, partStartIndex, minuteIndex),
        sliceSteps(bars, gapStartIndex, barIndex),
      );
      partStartIndex = minuteIndex;
    } else {
      barIndex++;
    }
  }
  return parts.length === 0
    ? minutes
    : concatSteps([...parts, sliceSteps(minutes, partStartIndex)]);
}
