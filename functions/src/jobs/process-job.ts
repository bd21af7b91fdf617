import { CallError } from '@candlewright/core/calls';
import { jobSchema } from '@candlewright/core/jobs';
import * as logger from 'firebase-functions/logger';

import { HEAVY_FUNCTION_OPTIONS, type ServerContext } from '../platform';

import type { JobDefinition } from './job-definition';
import { startJobRun } from './job-run';
import {
  createFailureUpdate,
  createRequeueUpdate,
  getJobReference,
  updatePendingJob,
} from './job-transitions';

/** Leaves an attempt that has just finished loading three minutes to compute and store. */
const ATTEMPT_TIMEOUT_MS = (HEAVY_FUNCTION_OPTIONS.timeoutSeconds - 180) * 1000;

function toJobError(error: unknown, path: string): CallError {
  if (error instanceof CallError) return error;
  logger.error('Job failed', error, { path });
  return new CallError('internal', 'Something went wrong on our side. Try again.');
}

/** Claims a queued job and executes one attempt. A duplicate trigger finds nothing to claim. */
export async function processJob(
  context: ServerContext,
  definition: JobDefinition,
  jobId: string,
  timeoutSignal: AbortSignal = AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
): Promise<void> {
  const reference = getJobReference(context, definition, jobId);
  const jobData = await updatePendingJob(context, reference, ({ status }) =>
    status === 'queued' ? { fields: { status: 'running' } } : null,
  );
  if (!jobData) return;

  const job = jobSchema.parse(jobData);
  const run = startJobRun(context, reference, job, timeoutSignal);
  try {
    const { fields, addWrites } = await definition.execute(context, jobData, run);
    await run.commit({ fields: { ...fields, status: 'done' }, addWrites });
  } catch (error) {
    await updatePendingJob(context, reference, ({ attempt }) => {
      if (attempt !== job.attempt) return null;
      return timeoutSignal.aborted
        ? createRequeueUpdate(context, definition, job)
        : createFailureUpdate(context, definition, job, toJobError(error, reference.path));
    });
  } finally {
    run.stop();
  }
}
