import type { JobCollection, JobProgress } from '@candlewright/core/jobs';
import type { UsageCounter } from '@candlewright/core/plans';
import type { DocumentData, DocumentReference, WriteBatch } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform';

/** A change to a job's document, and other writes that commit atomically with it. */
export interface JobUpdate {
  fields?: DocumentData;
  addWrites?: (batch: WriteBatch) => void;
}

/** One attempt at a job. */
export interface JobRun {
  reference: DocumentReference;
  /**
   * Aborts when the job is cancelled or superseded, and shortly before the function's time limit.
   * In the last case the job is executed again, so its slow part must be resumable, as the feed is.
   */
  signal: AbortSignal;
  /** Cheap: the latest value is stored by a timer, so synchronous work must yield for it to show. */
  reportProgress: (progress: JobProgress) => void;
  /** Commits `update` if this attempt still owns the job, and otherwise throws. */
  commit: (update: JobUpdate) => Promise<void>;
}

export interface JobDefinition {
  /** The deployed name of the Firestore trigger that starts these jobs. */
  triggerName: string;
  collection: JobCollection;
  counter: UsageCounter;
  /**
   * The returned update commits together with the status `done`. A thrown error fails the job and
   * refunds its count; a `CallError`'s message is shown to the user.
   */
  execute: (context: ServerContext, jobData: DocumentData, run: JobRun) => Promise<JobUpdate>;
}
