import { type BrokerId, parseExchangeDate, sliceCandlesByTime } from '@candlewright/core/market';
import type { FeedSource } from '@candlewright/core/market-data';
import type { Firestore } from 'firebase-admin/firestore';

import { readDropCount } from './candle-cache/series-store';
import type { CandleRequest, LoadedCandles } from './candle-requests';

/** Four of the largest baskets, and about 250 MB if each entry holds the longest warm-up. */
const MAX_ENTRY_COUNT = 2000;

function getEntryKey(brokerId: BrokerId, { instrumentId }: CandleRequest): string {
  return `${brokerId}:${instrumentId}`;
}

/** An instance's decoded settled day bars, which save a scan one document read per stock. */
class SettledDayCache {
  private readonly entries = new Map<string, LoadedCandles>();

  constructor(readonly dropCount: number) {}

  findCandles(request: CandleRequest, source: FeedSource): LoadedCandles | undefined {
    const entry = this.entries.get(getEntryKey(source.broker, request));
    if (entry?.request.to !== request.to || entry.request.from > request.from) return undefined;
    const candles = sliceCandlesByTime(entry.candles, parseExchangeDate(request.from), Infinity);
    return { ...entry, request, source, candles };
  }

  storeCandles(loaded: LoadedCandles): void {
    if (this.entries.size >= MAX_ENTRY_COUNT) this.entries.clear();
    this.entries.set(getEntryKey(loaded.source.broker, loaded.request), loaded);
  }
}

const cacheByDatabase = new WeakMap<Firestore, SettledDayCache>();

/** Returns an empty cache if any instance has dropped a series, as after a split, since the last call. */
export async function openSettledDayCache(db: Firestore): Promise<SettledDayCache> {
  const dropCount = await readDropCount(db);
  const current = cacheByDatabase.get(db);
  const cache = current?.dropCount === dropCount ? current : new SettledDayCache(dropCount);
  cacheByDatabase.set(db, cache);
  return cache;
}
