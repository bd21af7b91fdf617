import type { Quote } from '@candlewright/core/brokers';
import type { InstrumentId } from '@candlewright/core/market';
import type { FeedSource } from '@candlewright/core/market-data';
import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform';

import type { FeedReadOptions } from './candle-requests';
import type { FeedConnection } from './feed-connection';
import { loadInstrumentMaster } from './instrument-master-store';

export interface QuoteBatch {
  /** An instrument that is not listed or has no price is absent. */
  quotes: Map<InstrumentId, Quote>;
  source: FeedSource;
  /** When the oldest of the quotes was requested. */
  asOf: number;
}

interface CachedQuote {
  quote: Quote | undefined;
  fetchedAt: number;
}

// Kite allows the whole app one quote request a second, so an instance shares recent replies.
const cacheByDatabase = new WeakMap<Firestore, Map<string, CachedQuote>>();

export async function loadQuotes(
  context: ServerContext,
  connection: FeedConnection,
  instrumentIds: readonly InstrumentId[],
  { maxAgeMs = 0, ...requestOptions }: FeedReadOptions,
): Promise<QuoteBatch> {
  const { broker, source } = connection;
  const master = await loadInstrumentMaster(context, broker.id);
  const instruments = uniq(instrumentIds).flatMap((id) => master.findInstrument(id) ?? []);
  const cache = cacheByDatabase.get(context.db) ?? new Map<string, CachedQuote>();
  cacheByDatabase.set(context.db, cache);
  const getCacheKey = (instrumentId: InstrumentId): string => `${broker.id}:${instrumentId}`;

  const now = context.clock.now();
  const staleInstruments = instruments.filter(({ id }) => {
    const cached = cache.get(getCacheKey(id));
    return !cached || Math.abs(now - cached.fetchedAt) >= maxAgeMs;
  });
  if (staleInstruments.length > 0) {
    const access = connection.createAccess(requestOptions);
    const fetchedQuotes = indexQuotes(await broker.fetchQuotes(access, staleInstruments));
    for (const { id } of staleInstruments) {
      cache.set(getCacheKey(id), { quote: fetchedQuotes.get(id), fetchedAt: now });
    }
  }

  const entries = instruments.flatMap(({ id }) => cache.get(getCacheKey(id)) ?? []);
  return {
    quotes: indexQuotes(entries.flatMap((entry) => entry.quote ?? [])),
    source,
    asOf: Math.min(now, ...entries.map((entry) => entry.fetchedAt)),
  };
}

function indexQuotes(quotes: readonly Quote[]): Map<InstrumentId, Quote> {
  return new Map(quotes.map((quote) => [quote.instrumentId, quote]));
}
