import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from '@/shared/hooks/useServices';
import {
  type FinishedBacktest,
  type StoredTrade,
  TRADES_PER_PAGE,
} from '@candlewright/core/backtests';
import type { InstrumentId } from '@candlewright/core/market';

import { loadTradePage } from '../services/results.service';
import { getTradeRange, listPageIndices } from '../services/trade-ranges';

import { RESULT_QUERY_OPTIONS } from './useResultQuery';

function flattenPages({ pages }: { pages: StoredTrade[][] }): StoredTrade[] {
  return pages.flat();
}

/** Loads one instrument's trades, or all trades, a page at a time in order of entry. */
export function useTrades(
  backtest: FinishedBacktest,
  instrumentId?: InstrumentId,
): UseInfiniteQueryResult<StoredTrade[]> {
  const { db } = useServices().firebase;
  const tradeRange = getTradeRange(backtest.results, instrumentId);
  const pageIndices = listPageIndices(tradeRange);
  return useInfiniteQuery({
    ...RESULT_QUERY_OPTIONS,
    queryKey: ['backtestTrades', backtest.userId, backtest.id, tradeRange],
    async queryFn({ pageParam: pageIndex }) {
      const trades = await loadTradePage(db, backtest, tradeRange.order, pageIndex);
      // The first and last pages are shared with neighbouring instruments.
      const offset = pageIndex * TRADES_PER_PAGE;
      return trades.slice(
        Math.max(0, tradeRange.startIndex - offset),
        tradeRange.endIndex - offset,
      );
    },
    enabled: pageIndices.length > 0,
    initialPageParam: pageIndices[0],
    getNextPageParam: (_lastPage, pages) => pageIndices.at(pages.length),
    select: flattenPages,
  });
}
