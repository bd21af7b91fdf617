import { isEqual } from 'es-toolkit';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { getScannerRules, type Scan, type Scanner, scanSchema } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';

/** `data` is null if the scanner has not run with its current rules. */
export function useLatestScan(scanner: Scanner): RemoteData<Scan | null> {
  const userId = useUserId();
  const source = useLiveQuery(
    [COLLECTIONS.scans, scanner.id],
    (db) =>
      query(
        collection(db, COLLECTIONS.scans),
        where('userId', '==', userId),
        where('scannerId', '==', scanner.id),
        orderBy('createdAt', 'desc'),
        limit(1),
      ),
    scanSchema,
    { persist: true },
  );
  const scan = source.data?.find(({ rules }) => isEqual(rules, getScannerRules(scanner)));
  return { ...source, data: source.data && (scan ?? null) };
}
