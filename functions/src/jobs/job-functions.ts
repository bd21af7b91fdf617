import { cancelJobCall, jobSchema, retryJobCall } from '@candlewright/core/jobs';
import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import pMap from 'p-map';

import {
  createCallable,
  HEAVY_FUNCTION_OPTIONS,
  LIGHT_FUNCTION_OPTIONS,
  readOwnedDocument,
  type ServerContext,
} from '../platform';

import type { JobDefinition } from './job-definition';
import {
  ATTEMPTS_COLLECTION,
  createRequeueUpdate,
  getJobReference,
  updatePendingJob,
} from './job-transitions';
import { processJob } from './process-job';
import { failStaleJobs } from './sweep-jobs';

/** Triggers fire on creation only, so that a progress write starts no function instance. */
export function createJobFunctions(
  context: ServerContext,
  definitions: readonly JobDefinition[],
): Record<string, unknown> {
  function getDefinition(collection: string): JobDefinition {
    const definition = definitions.find((candidate) => candidate.collection === collection);
    if (!definition) throw new Error(`No job definition for collection ${collection}`);
    return definition;
  }

  async function handleTrigger(definition: JobDefinition, jobId: string): Promise<void> {
    await processJob(context, definition, jobId);
    const peakMemoryMiB = Math.round(process.resourceUsage().maxRSS / 1024);
    logger.info('Job processed', { collection: definition.collection, jobId, peakMemoryMiB });
  }

  const triggerEntries = definitions.map((definition) => [
    definition.triggerName,
    onDocumentCreated(
      { ...HEAVY_FUNCTION_OPTIONS, document: `${definition.collection}/{jobId}` },
      ({ params }) => handleTrigger(definition, params.jobId),
    ),
  ]);

  return {
    ...Object.fromEntries(triggerEntries),

    resumeJob: onDocumentCreated(
      {
        ...HEAVY_FUNCTION_OPTIONS,
        document: `{collection}/{jobId}/${ATTEMPTS_COLLECTION}/{attempt}`,
      },
      ({ params }) => handleTrigger(getDefinition(params.collection), params.jobId),
    ),

    cancelJob: createCallable(cancelJobCall, async ({ userId }, { collection, jobId }) => {
      const reference = getJobReference(context, { collection }, jobId);
      await readOwnedDocument(reference, jobSchema, userId);
      await updatePendingJob(context, reference, () => ({ fields: { status: 'cancelled' } }));
      return {};
    }),

    retryJob: createCallable(retryJobCall, async ({ userId }, { collection, jobId, attempt }) => {
      const reference = getJobReference(context, { collection }, jobId);
      await readOwnedDocument(reference, jobSchema, userId);
      await updatePendingJob(context, reference, (job) =>
        job.attempt === attempt
          ? createRequeueUpdate(context, getDefinition(collection), job)
          : null,
      );
      return {};
    }),

    sweepJobs: onSchedule({ ...LIGHT_FUNCTION_OPTIONS, schedule: 'every 1 minutes' }, async () => {
      await pMap(definitions, (definition) => failStaleJobs(context, definition), {
        stopOnError: false,
      });
    }),
  };
}
