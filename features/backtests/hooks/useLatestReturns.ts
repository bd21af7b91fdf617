import { orderBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useServices } from '@/shared/hooks/useServices';
import type { LatestBacktest } from '@candlewright/core/backtests';

import { prefetchResults } from '../services/results.service';

import { useLatestBacktests } from './useLatestBacktests';

/** Returns each strategy's last result by strategy id, and caches those results for offline use. */
export function useLatestReturns(): ReadonlyMap<string, LatestBacktest> {
  const { db } = useServices().firebase;
  const isOnline = useIsOnline();
  const latestBacktests = useLatestBacktests();

  useEffect(() => {
    if (!isOnline || !latestBacktests) return;
    const newestFirst = orderBy(latestBacktests, ['createdAt'], ['desc']);
    void prefetchResults(
      db,
      newestFirst.map(({ backtestId, userId }) => ({ id: backtestId, userId })),
    );
  }, [db, isOnline, latestBacktests]);

  return useMemo(
    () => new Map(latestBacktests?.map((latest) => [latest.strategyId, latest])),
    [latestBacktests],
  );
}
