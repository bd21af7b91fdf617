import { and, collection, or, query, where } from 'firebase/firestore';

import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import { useNow } from '@/shared/hooks/useNow';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import { useUserId } from '@/shared/hooks/useUserId';
import { DAY_MS, getDayStart, MINUTE_MS } from '@candlewright/core/market';
import { type Order, orderSchema } from '@candlewright/core/orders';
import { COLLECTIONS } from '@candlewright/core/storage';

/** Outlasts a long weekend, so that the user sees the request to check with the broker. */
const UNRESOLVED_ORDER_DISPLAY_MS = 5 * DAY_MS;

/** Listens to today's orders, and to earlier ones that are still active or unresolved. */
export function useOrders(): RemoteData<Order[]> {
  const userId = useUserId();
  const dayStart = getDayStart(useNow(MINUTE_MS));
  const filter = and(
    where('userId', '==', userId),
    or(
      where('updatedAt', '>=', dayStart),
      where('isActive', '==', true),
      and(
        where('placement', '==', 'unresolved'),
        where('updatedAt', '>=', dayStart - UNRESOLVED_ORDER_DISPLAY_MS),
      ),
    ),
  );
  return useLiveQuery(
    [COLLECTIONS.orders, dayStart],
    (db) => query(collection(db, COLLECTIONS.orders), filter),
    orderSchema,
  );
}
