import { useRouter } from 'expo-router';
import { collection, query, where } from 'firebase/firestore';

import { useQuotes } from '@/features/instruments';
import { buildTicketHref } from '@/features/orders';
import { useCallQuery } from '@/shared/hooks/useCallQuery';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useNow } from '@/shared/hooks/useNow';
import { useUserId } from '@/shared/hooks/useUserId';
import { getDayStart, MINUTE_MS } from '@candlewright/core/market';
import { MAX_QUOTES_PER_CALL } from '@candlewright/core/market-data';
import {
  buildPaperRows,
  paperPositionSchema,
  rescalePaperPositionsCall,
} from '@candlewright/core/portfolio';
import { COLLECTIONS } from '@candlewright/core/storage';

import type { PortfolioView } from '../services/portfolio-view';

const SPLIT_CHECK_STALE_TIME_MS = 30 * MINUTE_MS;

export function usePaperPortfolio(): PortfolioView {
  const router = useRouter();
  const userId = useUserId();
  const now = useNow(MINUTE_MS);
  const positions = useLiveQuery(
    [COLLECTIONS.positions],
    (db) => query(collection(db, COLLECTIONS.positions), where('userId', '==', userId)),
    paperPositionSchema,
    { persist: true },
  );
  const openPositions = positions.data?.filter(({ qty }) => qty !== 0) ?? [];
  const quotes = useQuotes(
    openPositions.map(({ instrumentId }) => instrumentId).slice(0, MAX_QUOTES_PER_CALL),
  );

  // A split takes effect overnight. Until it is checked for, a quote could show a false loss.
  const splitCheck = useCallQuery(
    rescalePaperPositionsCall,
    {},
    {
      enabled: openPositions.some(({ updatedAt }) => updatedAt < getDayStart(now)),
      staleTime: SPLIT_CHECK_STALE_TIME_MS,
    },
  );
  const quoteBatch = splitCheck.isFetching ? undefined : quotes.data;
  const failedSource = [positions, quotes, splitCheck].find(({ error }) => error);

  return {
    rows: {
      data: positions.data && buildPaperRows(positions.data, quoteBatch?.quotes ?? new Map(), now),
      error: failedSource?.error ?? null,
      refetch: () => failedSource?.refetch(),
    },
    feed: quoteBatch,
    canExit: !splitCheck.isFetching,
    openExit({ exit }) {
      if (exit) router.push(buildTicketHref({ ...exit, paper: true, isExit: true }));
    },
  };
}
