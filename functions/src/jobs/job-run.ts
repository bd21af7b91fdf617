import { setMaxListeners } from 'node:events';

import type { Job } from '@candlewright/core/jobs';
import { Mutex } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../platform';

import type { JobRun, JobUpdate } from './job-definition';
import { updatePendingJob } from './job-transitions';

/** Firestore sustains about one write a second to a document. */
const PROGRESS_INTERVAL_MS = 1000;
/** Also the longest that a waiting worker takes to notice a cancellation. */
const HEARTBEAT_INTERVAL_MS = 5000;

interface ActiveJobRun extends JobRun {
  /** Stops the heartbeat and aborts any work in flight. */
  stop: () => void;
}

/** Starts storing the progress and heartbeat of `job`, which the caller has claimed. */
export function startJobRun(
  context: ServerContext,
  reference: DocumentReference,
  job: Job,
  timeoutSignal: AbortSignal,
): ActiveJobRun {
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, timeoutSignal]);
  // Every queued broker request listens to it, which Node would report as a leak.
  setMaxListeners(Infinity, signal);
  let progress = job.progress;
  let storedProgress = progress;
  // Overlapping commits would conflict, and a large one would then be sent twice.
  const commitMutex = new Mutex();

  async function commit(update: JobUpdate): Promise<void> {
    await commitMutex.acquire();
    const updatedJob = await updatePendingJob(context, reference, ({ attempt }) =>
      attempt === job.attempt ? update : null,
    ).finally(() => commitMutex.release());
    if (updatedJob) return;
    controller.abort();
    throw new Error(`Attempt ${job.attempt} no longer owns ${reference.path}`);
  }

  function storeProgress(): void {
    // The commit in flight renews the heartbeat.
    if (commitMutex.isLocked) return;
    storedProgress = progress;
    commit({ fields: { progress } }).catch((error: unknown) => {
      if (!controller.signal.aborted)
        logger.warn('Job heartbeat failed', error, { path: reference.path });
    });
  }

  const heartbeatTimer = setInterval(storeProgress, HEARTBEAT_INTERVAL_MS);
  const progressTimer = setInterval(() => {
    if (progress !== storedProgress) storeProgress();
  }, PROGRESS_INTERVAL_MS);

  return {
    reference,
    signal,
    commit,
    reportProgress(latestProgress) {
      progress = latestProgress;
    },
    stop() {
      clearInterval(heartbeatTimer);
      clearInterval(progressTimer);
      controller.abort();
    },
  };
}
