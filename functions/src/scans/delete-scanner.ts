import { CallError } from '@candlewright/core/calls';
import { COLLECTIONS } from '@candlewright/core/storage';
import pMap from 'p-map';

import type { ServerContext } from '../platform';

import { getLiveScanReference, queryScans } from './scan-store';

const DELETES_IN_FLIGHT = 20;

/** Succeeds for a scanner that is already gone, so that an interrupted call can be repeated. */
export async function deleteScanner(
  { db }: ServerContext,
  userId: string,
  scannerId: string,
): Promise<void> {
  const snapshot = await db.collection(COLLECTIONS.scanners).doc(scannerId).get();
  if (snapshot.exists && snapshot.get('ownerId') !== userId) {
    throw new CallError('notFound', 'This scanner no longer exists.');
  }
  await getLiveScanReference(db, userId, scannerId).delete();
  if (snapshot.exists) await snapshot.ref.delete();
  const { docs } = await queryScans(db, userId, scannerId).select().get();
  await pMap(docs, ({ ref }) => db.recursiveDelete(ref), { concurrency: DELETES_IN_FLIGHT });
}
