import type { ResultPart } from '@candlewright/core/backtests';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentReference, Firestore, WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { JobRun } from '../jobs';

import type { SerializedPart } from './generate-result-parts';

/** Well under Firestore's limit of 10 MiB for a commit. */
const MAX_BATCH_BYTES = 3_000_000;
const DELETIONS_IN_FLIGHT = 8;

/**
 * Commits each full batch of `parts`, and returns a function that adds the rest to the job's final
 * commit. Most results fit in that one commit.
 */
export async function storeFullBatches(
  run: JobRun,
  userId: string,
  parts: Iterable<SerializedPart>,
): Promise<(batch: WriteBatch) => void> {
  const { firestore, path: backtestPath } = run.reference;
  let pendingParts: SerializedPart[] = [];
  let pendingByteCount = 0;

  function addPendingParts(batch: WriteBatch): void {
    for (const { path, json } of pendingParts) {
      batch.set(firestore.doc(`${backtestPath}/${path}`), { userId, json } satisfies ResultPart);
    }
  }

  for (const part of parts) {
    if (pendingByteCount + part.json.length > MAX_BATCH_BYTES) {
      await run.commit({ addWrites: addPendingParts });
      pendingParts = [];
      pendingByteCount = 0;
    }
    pendingParts.push(part);
    pendingByteCount += part.json.length;
  }
  return addPendingParts;
}

export function getLatestBacktestReference(
  db: Firestore,
  userId: string,
  strategyId: string,
): DocumentReference {
  return db.collection(COLLECTIONS.latestBacktests).doc(`${userId}_${strategyId}`);
}

/** Also deletes the luck checks of those backtests. */
export async function deleteStrategyBacktests(
  db: Firestore,
  userId: string,
  strategyId: string,
): Promise<void> {
  for (const collection of [COLLECTIONS.backtests, COLLECTIONS.luckChecks]) {
    const { docs } = await db
      .collection(collection)
      .where('userId', '==', userId)
      .where('strategyId', '==', strategyId)
      .select()
      .get();
    await pMap(docs, ({ ref }) => db.recursiveDelete(ref), { concurrency: DELETIONS_IN_FLIGHT });
  }
  await getLatestBacktestReference(db, userId, strategyId).delete();
}
