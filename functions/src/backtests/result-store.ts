import type { ResultPart } from '@candlewright/core/backtests';
import { COLLECTIONS } from '@candlewright/core/storage';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { JobRun } from '../jobs';

import type { SerializedPart } from './generate-result-parts';

/** Well under Firestore's limit of 10 MiB for a commit. */
const MAX_BATCH_BYTES = 3_000_000;
const DELETIONS_IN_FLIGHT = 8;

function* groupIntoBatches(parts: Iterable<SerializedPart>): Generator<SerializedPart[]> {
  let batch: SerializedPart[] = [];
  let byteCount = 0;
  for (const part of parts) {
    if (byteCount + part.json.length > MAX_BATCH_BYTES) {
      yield batch;
      batch = [];
      byteCount = 0;
    }
    batch.push(part);
    byteCount += part.json.length;
  }
  yield batch;
}

export async function storeResultParts(
  run: JobRun,
  userId: string,
  parts: Iterable<SerializedPart>,
): Promise<void> {
  const { firestore, path: backtestPath } = run.reference;
  for (const batchParts of groupIntoBatches(parts)) {
    await run.commit({
      addWrites(batch) {
        for (const { path, json } of batchParts) {
          batch.set(firestore.doc(`${backtestPath}/${path}`), {
            userId,
            json,
          } satisfies ResultPart);
        }
      },
    });
  }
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
