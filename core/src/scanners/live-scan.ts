import { z } from 'zod';

import { type Calendars, getMarketSchedule, type MarketSchedule } from '../calendar';
import { jobSchema } from '../jobs';
import { instrumentIdSchema, MINUTE_MS } from '../market';
import { documentIdSchema } from '../storage';

import { matchChangeSchema } from './match-change';

export const LIVE_INTERVALS_MIN = [5, 15, 30, 60] as const;
export const liveIntervalSchema = z.literal(LIVE_INTERVALS_MIN, 'Choose 5, 15, 30 or 60 minutes');
export type LiveInterval = z.infer<typeof liveIntervalSchema>;

/** A document in `liveScans`: one user's live state of one scanner. Stopping deletes it. */
export const liveScanSchema = z.object({
  formatVersion: z.literal(1),
  userId: z.string(),
  scannerId: documentIdSchema,
  scannerName: z.string(),
  state: z.enum(['live', 'expired']),
  intervalMin: liveIntervalSchema,
  startedAt: z.number(),
  /** The scan runs in the first minute of market hours at or after this time. */
  nextRunAt: z.number(),
  /** The start of the last run that ended, in success or failure. */
  lastRunAt: z.number().nullable(),
  /** What the next run is compared with, if the scanner's rules still have this hash. */
  baseline: z.object({ rulesHash: z.string(), matchedIds: z.array(instrumentIdSchema) }).nullable(),
  lastChange: matchChangeSchema.extend({ at: z.number() }).nullable(),
  /** Why the last run failed. */
  error: jobSchema.shape.error.unwrap().nullable(),
});
export type LiveScan = z.infer<typeof liveScanSchema>;

/** A universe holds only NSE stocks, so live scans follow that exchange's hours. */
export function getLiveScanSchedule(calendars: Calendars): MarketSchedule {
  return getMarketSchedule(calendars, { exchange: 'NSE' });
}

/** Intervals count from the day's open, as bars do, so that a run reads a bar that has just closed. */
export function getNextRunTime(
  schedule: MarketSchedule,
  intervalMin: LiveInterval,
  lastRunTime: number,
): number {
  const intervalMs = intervalMin * MINUTE_MS;
  const { openTime } = schedule.getDay(lastRunTime);
  return openTime + (Math.floor((lastRunTime - openTime) / intervalMs) + 1) * intervalMs;
}
