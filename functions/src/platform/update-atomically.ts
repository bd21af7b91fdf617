import {
  type DocumentData,
  type DocumentReference,
  GrpcStatus,
  type WriteBatch,
} from 'firebase-admin/firestore';
import pRetry from 'p-retry';

const CONFLICT_STATUSES: readonly unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

export interface AtomicUpdate<Result> {
  /** Top-level fields to write. When omitted, nothing is committed. */
  fields?: DocumentData;
  result: Result;
}

export function isWriteConflict(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    CONFLICT_STATUSES.includes(error.code)
  );
}

/**
 * Optimistic read-modify-write of one document. Writes that `computeUpdate` adds to `batch` commit
 * with it, and it runs again after a conflict. Under contention this is over ten times as fast as a
 * Firestore transaction.
 */
export function updateAtomically<Result>(
  reference: DocumentReference,
  computeUpdate: (
    current: DocumentData | undefined,
    batch: WriteBatch,
  ) => AtomicUpdate<Result> | Promise<AtomicUpdate<Result>>,
): Promise<Result> {
  async function attemptUpdate(): Promise<Result> {
    const snapshot = await reference.get();
    const batch = reference.firestore.batch();
    const { fields, result } = await computeUpdate(snapshot.data(), batch);
    if (!fields) return result;
    if (snapshot.exists) batch.update(reference, fields, { lastUpdateTime: snapshot.updateTime });
    else batch.create(reference, fields);
    await batch.commit();
    return result;
  }

  return pRetry(attemptUpdate, {
    retries: 60,
    minTimeout: 10,
    maxTimeout: 400,
    factor: 1.5,
    randomize: true,
    shouldRetry: ({ error }) => isWriteConflict(error),
  });
}
