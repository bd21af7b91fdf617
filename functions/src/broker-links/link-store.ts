import { type BrokerStatus, brokerStatusSchema } from '@candlewright/core/broker-links';
import type { BrokerId } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { type DocumentReference, FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { BrokerSession } from '../brokers';
import { type ServerContext, updateAtomically } from '../platform';

import { encryptToken } from './token-cipher';

/** The document `brokerLinks/{userId}`. The token is deleted when the session is marked expired. */
const brokerLinkSchema = brokerStatusSchema.extend({ encryptedToken: z.string().optional() });
export type BrokerLink = z.infer<typeof brokerLinkSchema>;

function getLinkReference(db: Firestore, userId: string): DocumentReference {
  return db.collection(COLLECTIONS.brokerLinks).doc(userId);
}

function getStatusReference(db: Firestore, userId: string): DocumentReference {
  return db.collection(COLLECTIONS.brokerStatuses).doc(userId);
}

export async function readBrokerLink(db: Firestore, userId: string): Promise<BrokerLink | null> {
  const snapshot = await getLinkReference(db, userId).get();
  return snapshot.exists ? brokerLinkSchema.parse(snapshot.data()) : null;
}

/** Replaces any link that the user has. */
export async function storeBrokerSession(
  { db, getSettings }: Pick<ServerContext, 'db' | 'getSettings'>,
  userId: string,
  broker: BrokerId,
  { accessToken, expiresAt, brokerUserId, userName, exchanges }: BrokerSession,
): Promise<void> {
  const brokerStatus: BrokerStatus = {
    userId,
    broker,
    status: 'linked',
    expiresAt,
    brokerUserId,
    userName,
    exchanges,
  };
  const encryptedToken = encryptToken(accessToken, getSettings().tokenEncryptionKey, userId);
  await db
    .batch()
    .set(getLinkReference(db, userId), { ...brokerStatus, encryptedToken })
    .set(getStatusReference(db, userId), brokerStatus)
    .commit();
}

/** Does nothing if the user has linked again or unlinked since `link` was read. */
export function markLinkExpired(db: Firestore, link: BrokerLink): Promise<void> {
  return updateAtomically(getLinkReference(db, link.userId), (current, batch) => {
    if (!current || current.encryptedToken !== link.encryptedToken) return { result: undefined };
    batch.update(getStatusReference(db, link.userId), { status: 'expired' });
    return {
      fields: { status: 'expired', encryptedToken: FieldValue.delete() },
      result: undefined,
    };
  });
}

export async function deleteBrokerLink(db: Firestore, userId: string): Promise<void> {
  await db
    .batch()
    .delete(getLinkReference(db, userId))
    .delete(getStatusReference(db, userId))
    .commit();
}

/** Returns the users who have linked the broker account that a postback names. */
export async function findLinkedUserIds(
  db: Firestore,
  broker: BrokerId,
  brokerUserId: string,
): Promise<string[]> {
  const links = await db
    .collection(COLLECTIONS.brokerLinks)
    .where('broker', '==', broker)
    .where('brokerUserId', '==', brokerUserId)
    .select()
    .get();
  return links.docs.map((link) => link.id);
}
