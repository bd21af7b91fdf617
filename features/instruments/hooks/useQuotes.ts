import { keepPreviousData } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';

import { useCallQuery } from '@/shared/hooks/useCallQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { Quote } from '@candlewright/core/brokers';
import type { InstrumentId } from '@candlewright/core/market';
import { type FeedSource, getQuotesCall } from '@candlewright/core/market-data';

const POLL_INTERVAL_MS = 3000;

export interface QuoteBatch {
  /** Omits an instrument that has no price. */
  quotes: ReadonlyMap<InstrumentId, Quote>;
  source: FeedSource;
  asOf: number;
}

/** Polls prices in one batch while the screen is visible. With no `instrumentIds`, nothing loads. */
export function useQuotes(instrumentIds: readonly InstrumentId[]): RemoteData<QuoteBatch> {
  const { data, error, refetch } = useCallQuery(
    getQuotesCall,
    { instrumentIds: uniq(instrumentIds).sort() },
    {
      enabled: instrumentIds.length > 0,
      staleTime: 0,
      pollIntervalMs: POLL_INTERVAL_MS,
      placeholderData: instrumentIds.length > 0 ? keepPreviousData : undefined,
    },
  );
  const batch = useMemo(
    () =>
      data && { ...data, quotes: new Map(data.quotes.map((quote) => [quote.instrumentId, quote])) },
    [data],
  );
  return { data: batch, error, refetch };
}
