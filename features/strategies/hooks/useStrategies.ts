import { collection, query, where } from 'firebase/firestore';

import { useLiveDocument } from '@/shared/hooks/useLiveDocument';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { COLLECTIONS } from '@candlewright/core/storage';
import { type Strategy, strategySchema } from '@candlewright/core/strategies';

export function useCatalogueStrategies(): RemoteData<Strategy[]> {
  return useLiveQuery(
    [COLLECTIONS.strategies, 'catalogue'],
    (db) => query(collection(db, COLLECTIONS.strategies), where('isCatalogue', '==', true)),
    strategySchema,
    { persist: true },
  );
}

export function useOwnStrategies(): RemoteData<Strategy[]> {
  const userId = useUserId();
  return useLiveQuery(
    [COLLECTIONS.strategies, 'own'],
    (db) => query(collection(db, COLLECTIONS.strategies), where('ownerId', '==', userId)),
    strategySchema,
    { persist: true },
  );
}

/**
 * Reads from the persisted lists first, so that every listed strategy opens offline. Only the
 * document can report a strategy as missing (null), because a list can lag behind a save.
 */
export function useStrategy(strategyId: string): RemoteData<Strategy | null> {
  const ownStrategies = useOwnStrategies().data ?? [];
  const catalogueStrategies = useCatalogueStrategies().data ?? [];
  const source = useLiveDocument(COLLECTIONS.strategies, strategyId, strategySchema);
  const listedStrategy = [...ownStrategies, ...catalogueStrategies].find(
    ({ id }) => id === strategyId,
  );
  return { ...source, data: listedStrategy ?? source.data };
}
