import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useState } from 'react';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useUserId } from '@/shared/hooks/useUserId';
import { type Backtest, backtestSchema } from '@candlewright/core/backtests';
import { COLLECTIONS } from '@candlewright/core/storage';

import { loadFinishedBacktest } from '../services/results.service';

import { useLatestBacktests } from './useLatestBacktests';
import { useResultQuery } from './useResultQuery';

const RUNS_PER_PAGE = 5;

interface BacktestHistory {
  /** Newest first. */
  backtests: Backtest[];
  hasMore: boolean;
  loadMore: () => void;
}

/** Until the server answers, as when offline, the list holds only the cached last result. */
export function useBacktestHistory(strategyId: string): BacktestHistory {
  const userId = useUserId();
  const [runLimit, setRunLimit] = useState(RUNS_PER_PAGE);
  const [previousRuns, setPreviousRuns] = useState<Backtest[]>();
  const live = useLiveQuery(
    [COLLECTIONS.backtests, strategyId, runLimit],
    (db) =>
      query(
        collection(db, COLLECTIONS.backtests),
        where('userId', '==', userId),
        where('strategyId', '==', strategyId),
        orderBy('createdAt', 'desc'),
        limit(runLimit + 1),
      ),
    backtestSchema,
  );

  const latestIds = (useLatestBacktests() ?? [])
    .filter((latest) => latest.strategyId === strategyId)
    .map(({ backtestId }) => backtestId);
  const cached = useResultQuery(['documents', latestIds], (db) =>
    Promise.all(latestIds.map((id) => loadFinishedBacktest(db, { id, userId }))),
  );

  const runs = live.data ?? previousRuns ?? cached.data ?? [];
  const backtests = runs.slice(0, runLimit);
  return {
    backtests,
    hasMore: runs.length > runLimit,
    loadMore() {
      setPreviousRuns(backtests);
      setRunLimit(runLimit + RUNS_PER_PAGE);
    },
  };
}
