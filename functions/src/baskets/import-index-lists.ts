import { type Basket, basketSchema } from '@candlewright/core/market-data';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getStockIsinsReference } from '../market-data';

import { type BasketChange, planBasketChanges } from './plan-basket-changes';
import type { IndexList } from './read-index-list';

/** Ignoring a malformed sector would replace it with only the stocks of the imported lists. */
function parseStoredBasket(snapshot: QueryDocumentSnapshot): Basket {
  const result = basketSchema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  throw new Error(
    `${snapshot.ref.path} is malformed. Correct or delete it in the console:\n${z.prettifyError(result.error)}`,
  );
}

/** Writes the index baskets, sectors and ISINs of `lists` in one transaction. */
export function importIndexLists(
  db: Firestore,
  lists: readonly IndexList[],
  { isDryRun = false }: { isDryRun?: boolean } = {},
): Promise<BasketChange[]> {
  const collection = db.collection(COLLECTIONS.baskets);
  const isins = Object.fromEntries(
    lists.flatMap(({ members }) => members.map(({ instrumentId, isin }) => [instrumentId, isin])),
  );
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(collection);
    const changes = planBasketChanges(docs.map(parseStoredBasket), lists);
    if (isDryRun) return changes;
    for (const { basket } of changes) transaction.set(collection.doc(basket.id), basket);
    transaction.set(getStockIsinsReference(db), { isins }, { merge: true });
    return changes;
  });
}
