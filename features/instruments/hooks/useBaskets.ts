import { collection, orderBy, query } from 'firebase/firestore';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { type Basket, basketSchema } from '@candlewright/core/market-data';
import { COLLECTIONS } from '@candlewright/core/storage';

/** The operator's sectors and index baskets, ordered by name. */
export function useBaskets(): RemoteData<Basket[]> {
  return useLiveQuery(
    [COLLECTIONS.baskets],
    (db) => query(collection(db, COLLECTIONS.baskets), orderBy('name')),
    basketSchema,
    { persist: true },
  );
}
