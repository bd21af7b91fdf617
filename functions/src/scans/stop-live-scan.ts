import { CallError } from '@candlewright/core/calls';
import { COLLECTIONS } from '@candlewright/core/storage';

import type { ServerContext } from '../platform';

import { getLiveScanReference } from './scan-store';

/** Succeeds for a scanner that is not live, invalid or deleted, and refuses only another user's. */
export async function stopLiveScan(
  { db }: ServerContext,
  userId: string,
  scannerId: string,
): Promise<void> {
  const scanner = (await db.collection(COLLECTIONS.scanners).doc(scannerId).get()).data();
  if (scanner && scanner.ownerId !== userId && scanner.isCatalogue !== true) {
    throw new CallError('notFound', 'This scanner no longer exists.');
  }
  await getLiveScanReference(db, userId, scannerId).delete();
}
