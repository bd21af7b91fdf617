import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { ClosedTrade } from '@candlewright/core/simulation';
import { z } from 'zod';

const TOLERANCE = 1e-8;

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const referenceTradeSchema = z.object({
  entryTime: instantSchema,
  entryPrice: z.number(),
  exitTime: instantSchema,
  exitPrice: z.number(),
  reason: z.string(),
  pnlPct: z.number(),
});
export type ReferenceTrade = z.infer<typeof referenceTradeSchema>;

const referenceBacktestSchema = z.object({
  /** A strategy's rules, less its instruments and sizing. */
  strategy: z.record(z.string(), z.unknown()),
  trades: z.record(z.string(), z.array(referenceTradeSchema)),
  /** Symbols whose trades rounding decides, with the reason. */
  omitted: z.record(z.string(), z.string()).default({}),
});
export type ReferenceBacktest = z.infer<typeof referenceBacktestSchema>;

export function readReferenceBacktest(path: string): ReferenceBacktest {
  return referenceBacktestSchema.parse(JSON.parse(gunzipSync(readFileSync(path)).toString()));
}

function isClose(actual: number, expected: number): boolean {
  return Math.abs(actual - expected) <= TOLERANCE * (1 + Math.abs(expected));
}

function matchesTrade(actual?: ReferenceTrade, expected?: ReferenceTrade): boolean {
  if (!actual || !expected) return false;
  return (
    actual.entryTime === expected.entryTime &&
    actual.exitTime === expected.exitTime &&
    actual.reason === expected.reason &&
    isClose(actual.entryPrice, expected.entryPrice) &&
    isClose(actual.exitPrice, expected.exitPrice) &&
    isClose(actual.pnlPct, expected.pnlPct)
  );
}

function formatTrade(trade?: ReferenceTrade): string {
  if (!trade) return 'no trade';
  const formatFill = (price: number, time: number): string =>
    `${price} at ${new Date(time).toISOString()}`;
  return `${formatFill(trade.entryPrice, trade.entryTime)} to ${formatFill(trade.exitPrice, trade.exitTime)} (${trade.reason})`;
}

/** Describes the first difference, or returns null if there is none. */
export function findTradeMismatch(
  trades: readonly ClosedTrade[],
  expected: readonly ReferenceTrade[],
): string | null {
  const actual = trades.map((trade) => ({ ...trade, reason: trade.exitReason }));
  for (let index = 0; index < Math.max(actual.length, expected.length); index++) {
    if (!matchesTrade(actual[index], expected[index])) {
      return `trade ${index}: expected ${formatTrade(expected[index])}, got ${formatTrade(actual[index])}`;
    }
  }
  return null;
}
