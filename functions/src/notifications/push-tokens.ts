import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { requireUser } from '../plans';
import { hashDocumentId, type ServerContext } from '../platform';

function getTokenReference(db: Firestore, token: string): DocumentReference {
  return db.collection(COLLECTIONS.pushTokens).doc(hashDocumentId(token));
}

/** A device's token belongs to the last user who registered it. */
export async function registerPushToken(
  context: ServerContext,
  userId: string,
  token: string,
): Promise<void> {
  await requireUser(context, userId);
  await getTokenReference(context.db, token).set({ userId, token });
}

export async function removePushToken(
  { db }: ServerContext,
  userId: string,
  token: string,
): Promise<void> {
  const snapshot = await getTokenReference(db, token).get();
  if (snapshot.get('userId') === userId) await snapshot.ref.delete();
}
