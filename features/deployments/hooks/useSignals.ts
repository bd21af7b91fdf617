import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { type Signal, signalSchema } from '@candlewright/core/deployments';
import { COLLECTIONS } from '@candlewright/core/storage';

interface SignalFilter {
  deploymentId: string;
  kind?: Signal['kind'];
  since?: number;
  maxCount: number;
}

/** Lists a deployment's signals, newest first. */
export function useSignals(filter: SignalFilter): RemoteData<Signal[]> {
  const { deploymentId, kind, since = 0, maxCount } = filter;
  const userId = useUserId();
  return useLiveQuery(
    [COLLECTIONS.signals, filter],
    (db) =>
      query(
        collection(db, COLLECTIONS.signals),
        where('userId', '==', userId),
        where('deploymentId', '==', deploymentId),
        ...(kind ? [where('kind', '==', kind)] : []),
        where('at', '>=', since),
        orderBy('at', 'desc'),
        limit(maxCount),
      ),
    signalSchema,
  );
}
