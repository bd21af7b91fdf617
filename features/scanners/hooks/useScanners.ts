import { collection, query, where } from 'firebase/firestore';

import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { type Scanner, scannerSchema } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';

function useScannersWhere(field: keyof Scanner, value: unknown): RemoteData<Scanner[]> {
  return useLiveQuery(
    [COLLECTIONS.scanners, field, value],
    (db) => query(collection(db, COLLECTIONS.scanners), where(field, '==', value)),
    scannerSchema,
    { persist: true },
  );
}

export function useCatalogueScanners(): RemoteData<Scanner[]> {
  return useScannersWhere('isCatalogue', true);
}

export function useOwnScanners(): RemoteData<Scanner[]> {
  return useScannersWhere('ownerId', useUserId());
}

/** Reads from the persisted lists first, so that every listed scanner opens offline. */
export function useScanner(scannerId: string | undefined): RemoteData<Scanner | null> {
  const ownScanners = useOwnScanners().data ?? [];
  const catalogueScanners = useCatalogueScanners().data ?? [];
  const source = useLiveDocument(COLLECTIONS.scanners, scannerId, scannerSchema);
  const listedScanner = [...ownScanners, ...catalogueScanners].find(({ id }) => id === scannerId);
  return { ...source, data: listedScanner ?? source.data };
}
