import { collection, query, where } from 'firebase/firestore';

import { usePlan } from '@/features/account';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { type LiveScan, liveScanSchema } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';

export function useStoredLiveScans(): RemoteData<LiveScan[]> {
  const userId = useUserId();
  return useLiveQuery(
    [COLLECTIONS.liveScans],
    (db) => query(collection(db, COLLECTIONS.liveScans), where('userId', '==', userId)),
    liveScanSchema,
    { persist: true },
  );
}

/** By scanner id. Each is expired as soon as the plan ends, before the server has stored that. */
export function useLiveScans(): ReadonlyMap<string, LiveScan> {
  const { plan } = usePlan();
  const liveScans = useStoredLiveScans().data ?? [];
  return new Map(
    liveScans.map((liveScan) => [
      liveScan.scannerId,
      plan === 'expired' ? { ...liveScan, state: 'expired' } : liveScan,
    ]),
  );
}
