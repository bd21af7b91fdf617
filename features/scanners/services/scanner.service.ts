import { doc, type Firestore, runTransaction } from 'firebase/firestore';

import type { Scanner } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';

/** Unlike a plain write, a transaction fails offline instead of being queued. */
export function saveScanner(db: Firestore, scanner: Scanner): Promise<void> {
  return runTransaction(db, (transaction) => {
    transaction.set(doc(db, COLLECTIONS.scanners, scanner.id), scanner);
    return Promise.resolve();
  });
}
