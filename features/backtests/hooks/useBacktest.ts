import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { type Backtest, backtestSchema } from '@candlewright/core/backtests';
import { COLLECTIONS } from '@candlewright/core/storage';

import { loadFinishedBacktest } from '../services/results.service';

import { useResultQuery } from './useResultQuery';

/** Listens to a backtest. Until the server answers, `data` is the device's copy if there is one. */
export function useBacktest(backtestId: string): RemoteData<Backtest | null> {
  const userId = useUserId();
  const live = useLiveDocument(COLLECTIONS.backtests, backtestId, backtestSchema);
  const isLoading = live.data === undefined;
  // Loading a finished backtest also caches it.
  const cached = useResultQuery(
    ['document', backtestId],
    (db) => loadFinishedBacktest(db, { id: backtestId, userId }),
    {
      enabled: isLoading || live.data?.status === 'done',
    },
  );
  return isLoading ? { ...live, data: cached.data } : live;
}
