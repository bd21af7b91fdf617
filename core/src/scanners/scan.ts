import { z } from 'zod';

import type { ConditionSnapshot } from '../evaluation';
import { jobSchema } from '../jobs';
import { instrumentIdSchema } from '../market';
import { feedSourceSchema } from '../market-data';
import { documentIdSchema } from '../storage';

import { scannerRulesSchema } from './scanner';

/** Flat arrays, because 500 matches of 40 snapshot objects could exceed a document's 1 MiB. */
const packedSnapshotsSchema = z.object({
  leftValues: z.array(z.number().nullable()),
  rightValues: z.array(z.number().nullable()),
  outcomes: z.array(z.boolean()),
});
type PackedSnapshots = z.infer<typeof packedSnapshotsSchema>;

const scanMatchSchema = packedSnapshotsSchema.extend({
  instrumentId: instrumentIdSchema,
  tickSize: z.number(),
  lastPrice: z.number(),
  previousClose: z.number().nullable(),
});
export type ScanMatch = z.infer<typeof scanMatchSchema>;

export const UNCHECKED_REASONS = ['fetchFailed', 'missingValue', 'notTraded', 'notListed'] as const;

const uncheckedInstrumentSchema = z.object({
  instrumentId: instrumentIdSchema,
  reason: z.enum(UNCHECKED_REASONS),
});
export type UncheckedInstrument = z.infer<typeof uncheckedInstrumentSchema>;

const scanResultSchema = z.object({
  matches: z.array(scanMatchSchema),
  /** Instruments that may or may not match. */
  unchecked: z.array(uncheckedInstrumentSchema),
  /** The instruments that are known to match or known not to. */
  checkedCount: z.int(),
  /** The start of the newest bar that was read, or null if there was none. */
  barTime: z.number().nullable(),
  isBarForming: z.boolean(),
  source: feedSourceSchema,
  asOf: z.number(),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

/** The document `scans/{id}`: one run by the user, or the latest run of a live scanner. */
export const scanSchema = jobSchema.extend({
  formatVersion: z.literal(1),
  scannerId: documentIdSchema,
  rules: scannerRulesSchema,
  /** Set when `status` is `done`. */
  result: scanResultSchema.optional(),
});
export type Scan = z.infer<typeof scanSchema>;

export function packSnapshots(snapshots: readonly ConditionSnapshot[]): PackedSnapshots {
  return {
    leftValues: snapshots.map(({ left }) => left),
    rightValues: snapshots.map(({ right }) => right),
    outcomes: snapshots.map(({ isTrue }) => isTrue),
  };
}

export function unpackSnapshots({
  leftValues,
  rightValues,
  outcomes,
}: PackedSnapshots): ConditionSnapshot[] {
  return outcomes.map((isTrue, index) => ({
    left: leftValues[index],
    right: rightValues[index],
    isTrue,
  }));
}
