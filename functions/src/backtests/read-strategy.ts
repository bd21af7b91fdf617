import { COLLECTIONS } from '@candlewright/core/storage';
import { type Strategy, strategySchema } from '@candlewright/core/strategies';
import type { Firestore } from 'firebase-admin/firestore';

import { readOwnedOrCatalogueDocument } from '../platform';

export function readStrategy(db: Firestore, userId: string, strategyId: string): Promise<Strategy> {
  const reference = db.collection(COLLECTIONS.strategies).doc(strategyId);
  return readOwnedOrCatalogueDocument(reference, strategySchema, userId, 'strategy');
}
