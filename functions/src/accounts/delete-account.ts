import { CallError } from '@candlewright/core/calls';
import { MINUTE_MS } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { unlinkBroker } from '../broker-links';
import type { Caller, ServerContext } from '../platform';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
const WRITE_CONCURRENCY = 20;

function queryByField(db: Firestore, collection: string, field: string, userId: string): Query {
  return db.collection(collection).where(field, '==', userId).select();
}

async function deleteDocuments(
  db: Firestore,
  collection: string,
  field: string,
  userId: string,
): Promise<void> {
  const { docs } = await queryByField(db, collection, field, userId).get();
  await pMap(
    docs,
    async ({ ref }) => {
      // Subcollections go first: after an interruption, only the parent can be found again.
      for (const subcollection of await ref.listCollections())
        await db.recursiveDelete(subcollection);
      await db.recursiveDelete(ref);
    },
    { concurrency: WRITE_CONCURRENCY },
  );
}

async function deleteField(
  db: Firestore,
  collection: string,
  field: string,
  userId: string,
): Promise<void> {
  const { docs } = await queryByField(db, collection, field, userId).get();
  await pMap(docs, ({ ref }) => ref.update({ [field]: FieldValue.delete() }), {
    concurrency: WRITE_CONCURRENCY,
  });
}

/** Every step is idempotent, and the deletion request is removed last. */
async function eraseUser(context: ServerContext, userId: string): Promise<void> {
  const { db, auth } = context;
  const { errors } = await auth.deleteUsers([userId]);
  if (errors.length > 0) throw new Error('Deleting the login failed', { cause: errors[0].error });

  // Without these, no plan check passes and no scheduled function writes for the user.
  await db.collection(COLLECTIONS.users).doc(userId).delete();
  await deleteDocuments(db, COLLECTIONS.deployments, 'userId', userId);
  await deleteDocuments(db, COLLECTIONS.liveScans, 'userId', userId);

  // An unreachable broker must not block deletion. Its session expires by the next morning.
  await unlinkBroker(context, userId).catch(() =>
    logger.warn('Ending the broker session of a deleted account failed'),
  );

  // The anonymous purchase hash stays, so that the purchase cannot serve a second account.
  await deleteField(db, COLLECTIONS.purchases, 'userId', userId);
  await deleteField(db, COLLECTIONS.users, 'referredBy', userId);
  await deleteDocuments(db, COLLECTIONS.strategies, 'ownerId', userId);
  await deleteDocuments(db, COLLECTIONS.scanners, 'ownerId', userId);
  await pMap(
    Object.values(COLLECTIONS).filter((collection) => collection !== COLLECTIONS.accountDeletions),
    (collection) => deleteDocuments(db, collection, 'userId', userId),
  );
  await db.collection(COLLECTIONS.accountDeletions).doc(userId).delete();
}

export async function deleteAccount(
  context: ServerContext,
  { userId, signedInAt }: Caller,
): Promise<void> {
  if (Date.now() - signedInAt > MAX_SIGN_IN_AGE_MS) {
    throw new CallError('reauthenticate', 'Sign in again to delete your account.');
  }
  await context.db
    .collection(COLLECTIONS.accountDeletions)
    .doc(userId)
    .set({ requestedAt: context.clock.now() });
  await eraseUser(context, userId);
}

export async function resumeAccountDeletions(context: ServerContext): Promise<void> {
  const { docs } = await context.db.collection(COLLECTIONS.accountDeletions).select().get();
  await pMap(docs, ({ id }) => eraseUser(context, id), { concurrency: 1, stopOnError: false });
}
