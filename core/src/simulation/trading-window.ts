import { getDayStart, MINUTE_MS, parseTimeOfDay } from '../market';
import type { TradingWindow } from '../strategies';

/** Milliseconds since midnight. */
export interface WindowOffsets {
  startMs: number;
  endMs: number;
}

export function parseWindow({ windowStart, windowEnd }: TradingWindow): WindowOffsets {
  return {
    startMs: parseTimeOfDay(windowStart) * MINUTE_MS,
    endMs: parseTimeOfDay(windowEnd) * MINUTE_MS,
  };
}

/** Both bounds are exclusive. */
export function isInsideWindow({ startMs, endMs }: WindowOffsets, time: number): boolean {
  const offsetMs = time - getDayStart(time);
  return startMs < offsetMs && offsetMs < endMs;
}

/** Returns when the window ends on the date of `time`. */
export function getWindowEndTime({ endMs }: WindowOffsets, time: number): number {
  return getDayStart(time) + endMs;
}
