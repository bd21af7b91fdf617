import { useQuotes } from '@/features/instruments';
import { useNow } from '@/shared/hooks/useNow';
import type { Quote } from '@candlewright/core/brokers';
import { type InstrumentId, MINUTE_MS } from '@candlewright/core/market';
import type { FeedSource } from '@candlewright/core/market-data';

const AGE_CHECK_INTERVAL_MS = 5000;
const MAX_PRICE_AGE_MS = MINUTE_MS;

export interface MarketPrice {
  quote: Quote | undefined;
  feed: { source: FeedSource; asOf: number } | undefined;
  /** Null if there is no quote, or it is too old to check an order against. */
  currentPrice: number | null;
}

export function useMarketPrice(instrumentId: InstrumentId): MarketPrice {
  const { data } = useQuotes([instrumentId]);
  const now = useNow(AGE_CHECK_INTERVAL_MS);
  const quote = data?.quotes.get(instrumentId);
  const isCurrent = data !== undefined && now - data.asOf < MAX_PRICE_AGE_MS;
  return { quote, feed: data, currentPrice: quote && isCurrent ? quote.lastPrice : null };
}
