import { z } from 'zod';

import type { InstrumentId } from '../market';

/** With 40 conditions, a page of entry values takes at most 620 kB of a document's 1 MiB. */
export const TRADES_PER_PAGE = 250;

/** Trades are stored in both orders, so that either list opens by reading one page. */
export type TradeOrder = 'tradesByTime' | 'tradesByInstrument';

/** A document below a backtest. Firestore transfers one string far faster than thousands of values. */
export const resultPartSchema = z.object({ userId: z.string(), json: z.string() });
export type ResultPart = z.infer<typeof resultPartSchema>;

// Paths are relative to the backtest's document.

export const ACCOUNT_CURVE_PATH = 'parts/curve';

/** Exists only for an instrument that has trades. */
export function getInstrumentCurvePath(instrumentId: InstrumentId): string {
  return `parts/curve_${instrumentId}`;
}

export function getTradePagePath(order: TradeOrder, pageIndex: number): string {
  return `parts/${order}_${pageIndex}`;
}

/** Parallel to the page of `tradesByInstrument` with the same index. */
export function getEntryValuesPath(pageIndex: number): string {
  return `parts/entryValues_${pageIndex}`;
}

export function getPageIndex(tradeIndex: number): number {
  return Math.floor(tradeIndex / TRADES_PER_PAGE);
}
