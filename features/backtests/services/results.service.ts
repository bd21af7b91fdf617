import { doc, type Firestore, getDoc } from 'firebase/firestore';

import {
  ACCOUNT_CURVE_PATH,
  type FinishedBacktest,
  finishedBacktestSchema,
  getEntryValuesPath,
  getInstrumentCurvePath,
  getPageIndex,
  getTradePagePath,
  resultPartSchema,
  type StoredTrade,
  type TradeOrder,
  TRADES_PER_PAGE,
  unpackEntryValues,
  unpackTrades,
} from '@candlewright/core/backtests';
import type { ConditionSnapshot } from '@candlewright/core/evaluation';
import type { InstrumentId } from '@candlewright/core/market';
import { type Curve, curveSchema } from '@candlewright/core/metrics';
import { COLLECTIONS } from '@candlewright/core/storage';

import { type BacktestKey, pruneResultCache, readThroughCache } from './result-cache';

/** How many strategies' last results are stored for offline use without being opened. */
const MAX_PREFETCHED_RESULTS = 20;

export interface TradeDetail {
  trade: StoredTrade;
  entryValues: ConditionSnapshot[];
}

async function fetchPart(db: Firestore, backtest: BacktestKey, path: string): Promise<string> {
  const snapshot = await getDoc(doc(db, COLLECTIONS.backtests, backtest.id, path));
  return resultPartSchema.parse(snapshot.data()).json;
}

function loadCachedPart(db: Firestore, backtest: BacktestKey, path: string): Promise<string> {
  return readThroughCache(backtest, path, () => fetchPart(db, backtest, path));
}

/** Only first pages are cached, because a long list would exhaust the device's storage quota. */
function getPageLoader(pageIndex: number): typeof fetchPart {
  return pageIndex === 0 ? loadCachedPart : fetchPart;
}

/** Rejects if the backtest is missing or has not finished. */
export async function loadFinishedBacktest(
  db: Firestore,
  backtest: BacktestKey,
): Promise<FinishedBacktest> {
  const json = await readThroughCache(backtest, 'document', async () => {
    const snapshot = await getDoc(doc(db, COLLECTIONS.backtests, backtest.id));
    return JSON.stringify(finishedBacktestSchema.parse(snapshot.data()));
  });
  return finishedBacktestSchema.parse(JSON.parse(json));
}

/** Loads the account's curve if `instrumentId` is omitted. */
export async function loadCurve(
  db: Firestore,
  backtest: BacktestKey,
  instrumentId?: InstrumentId,
): Promise<Curve> {
  const path = instrumentId ? getInstrumentCurvePath(instrumentId) : ACCOUNT_CURVE_PATH;
  return curveSchema.parse(JSON.parse(await loadCachedPart(db, backtest, path)));
}

export async function loadTradePage(
  db: Firestore,
  backtest: BacktestKey,
  order: TradeOrder,
  pageIndex: number,
): Promise<StoredTrade[]> {
  const loadPart = getPageLoader(pageIndex);
  return unpackTrades(await loadPart(db, backtest, getTradePagePath(order, pageIndex)));
}

export async function loadTradeDetail(
  db: Firestore,
  backtest: BacktestKey,
  tradeIndex: number,
): Promise<TradeDetail> {
  const pageIndex = getPageIndex(tradeIndex);
  const loadPart = getPageLoader(pageIndex);
  const [trades, entryValuesJson] = await Promise.all([
    loadTradePage(db, backtest, 'tradesByInstrument', pageIndex),
    loadPart(db, backtest, getEntryValuesPath(pageIndex)),
  ]);
  const offset = tradeIndex % TRADES_PER_PAGE;
  return { trade: trades[offset], entryValues: unpackEntryValues(entryValuesJson)[offset] };
}

/** `backtests` is newest first. One that fails to load is requested again by the next call. */
export async function prefetchResults(
  db: Firestore,
  backtests: readonly BacktestKey[],
): Promise<void> {
  const newestBacktests = backtests.slice(0, MAX_PREFETCHED_RESULTS);
  await pruneResultCache(newestBacktests);
  await Promise.allSettled(
    newestBacktests.flatMap((backtest) => [
      loadFinishedBacktest(db, backtest),
      loadCurve(db, backtest),
    ]),
  );
}
