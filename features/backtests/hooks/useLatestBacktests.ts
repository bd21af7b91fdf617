import { collection, query, where } from 'firebase/firestore';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useUserId } from '@/shared/hooks/useUserId';
import { type LatestBacktest, latestBacktestSchema } from '@candlewright/core/backtests';
import { COLLECTIONS } from '@candlewright/core/storage';

/** One entry for each strategy that the user has backtested. Undefined until loaded. */
export function useLatestBacktests(): LatestBacktest[] | undefined {
  const userId = useUserId();
  return useLiveQuery(
    [COLLECTIONS.latestBacktests],
    (db) => query(collection(db, COLLECTIONS.latestBacktests), where('userId', '==', userId)),
    latestBacktestSchema,
    { persist: true },
  ).data;
}
