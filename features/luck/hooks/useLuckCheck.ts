import { maxBy } from 'es-toolkit';
import { collection, query, where } from 'firebase/firestore';
import { useEffect } from 'react';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { type LuckCheck, luckCheckSchema } from '@candlewright/core/luck';
import { COLLECTIONS } from '@candlewright/core/storage';

import { storeRecentCheck, useRecentChecksStore } from '../services/recent-checks.store';

/** Listens to a backtest's latest check. Until the server answers, `data` is the device's copy. */
export function useLuckCheck(backtestId: string): RemoteData<LuckCheck | null> {
  const userId = useUserId();
  const source = useLiveQuery(
    [COLLECTIONS.luckChecks, backtestId],
    (db) =>
      query(
        collection(db, COLLECTIONS.luckChecks),
        where('userId', '==', userId),
        where('backtestId', '==', backtestId),
      ),
    luckCheckSchema,
  );
  const storedCheck = useRecentChecksStore(({ checks }) =>
    checks.find((check) => check.backtestId === backtestId),
  );
  const latestCheck = maxBy(source.data ?? [], ({ sequenceNumber }) => sequenceNumber) ?? null;

  useEffect(() => {
    if (latestCheck?.status === 'done') storeRecentCheck(latestCheck);
  }, [latestCheck]);

  return { ...source, data: source.data ? latestCheck : storedCheck };
}
