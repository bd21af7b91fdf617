import { arrayRemove, arrayUnion, doc, type Firestore, setDoc } from 'firebase/firestore';

import type { InstrumentId } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';

/** Changes one element, so that stars set on another device are kept. */
export function saveStar(
  db: Firestore,
  userId: string,
  instrumentId: InstrumentId,
  isStarred: boolean,
): Promise<void> {
  const instruments = isStarred ? arrayUnion(instrumentId) : arrayRemove(instrumentId);
  return setDoc(doc(db, COLLECTIONS.watchlists, userId), { userId, instruments }, { merge: true });
}
