import { CallError } from '@candlewright/core/calls';
import { isJobPending, type Job, jobSchema } from '@candlewright/core/jobs';
import { DAY_MS } from '@candlewright/core/market';
import { type DocumentData, type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { createCountedJob, refundCountedJob } from '../plans';
import { enforceUserRateLimit, type ServerContext, updateAtomically } from '../platform';

import type { JobDefinition, JobUpdate } from './job-definition';

/** Creating a document in this subcollection of a job triggers its next attempt. */
export const ATTEMPTS_COLLECTION = 'jobAttempts';
const MAX_ATTEMPTS = 12;

export function getJobReference(
  { db }: ServerContext,
  { collection }: Pick<JobDefinition, 'collection'>,
  jobId: string,
): DocumentReference {
  return db.collection(collection).doc(jobId);
}

interface NewJob {
  id: string;
  userId: string;
  /** The number of steps that progress is reported in. */
  totalCount: number;
  /** The document's fields other than those of `jobSchema`. */
  fields: DocumentData;
}

/** Counts and queues a job, or throws `subscribe`. A repeated `id` changes nothing. */
export async function enqueueJob(
  context: ServerContext,
  definition: Pick<JobDefinition, 'collection' | 'counter'>,
  { id, userId, totalCount, fields }: NewJob,
): Promise<{ isNew: boolean }> {
  // A failed job is refunded, so the daily count alone does not bound broker requests.
  await enforceUserRateLimit(context, userId, { name: 'enqueueJob', callsPerMinute: 60 });
  const now = context.clock.now();
  const job: Job = {
    id,
    userId,
    createdAt: now,
    status: 'queued',
    attempt: 1,
    heartbeatAt: now,
    progress: { completedCount: 0, totalCount },
  };
  const reference = getJobReference(context, definition, id);
  return createCountedJob(context, definition.counter, reference, { ...fields, ...job });
}

/**
 * Atomically applies the update that `computeUpdate` returns for a queued or running job, and
 * renews its heartbeat. Resolves to the new document, or to null if nothing was written.
 */
export function updatePendingJob(
  { clock }: ServerContext,
  reference: DocumentReference,
  computeUpdate: (job: Job) => JobUpdate | null,
): Promise<DocumentData | null> {
  return updateAtomically<DocumentData | null>(reference, (current, batch) => {
    const job = jobSchema.optional().parse(current);
    const update = job && isJobPending(job) ? computeUpdate(job) : null;
    if (!update) return { result: null };
    update.addWrites?.(batch);
    const fields = { ...update.fields, heartbeatAt: clock.now() };
    return { fields, result: { ...current, ...fields } };
  });
}

export function createFailureUpdate(
  context: ServerContext,
  { counter }: JobDefinition,
  job: Job,
  { code, message }: CallError,
): JobUpdate {
  return {
    fields: { status: 'failed', error: { code, message } },
    addWrites: (batch) => refundCountedJob(context, batch, counter, job),
  };
}

/** Queues the next attempt, or fails the job after `MAX_ATTEMPTS`. */
export function createRequeueUpdate(
  context: ServerContext,
  definition: JobDefinition,
  job: Job,
): JobUpdate {
  if (job.attempt >= MAX_ATTEMPTS) {
    const error = new CallError('timeout', 'This was taking too long. Try again in a while.');
    return createFailureUpdate(context, definition, job, error);
  }
  const attempt = job.attempt + 1;
  const expireAt = Timestamp.fromMillis(context.clock.now() + DAY_MS);
  const attempts = getJobReference(context, definition, job.id).collection(ATTEMPTS_COLLECTION);
  return {
    fields: { status: 'queued', attempt },
    addWrites: (batch) =>
      batch.create(attempts.doc(String(attempt)), { userId: job.userId, expireAt }),
  };
}
