import { CallError } from '@candlewright/core/calls';
import { PENDING_JOB_STATUSES } from '@candlewright/core/jobs';
import { MINUTE_MS } from '@candlewright/core/market';
import pMap from 'p-map';

import type { ServerContext } from '../platform';

import type { JobDefinition } from './job-definition';
import { createFailureUpdate, updatePendingJob } from './job-transitions';

/** Longer than any synchronous computation, during which no heartbeat is written. */
const HEARTBEAT_TIMEOUT_MS = 3 * MINUTE_MS;
const UPDATES_IN_FLIGHT = 10;

/** Fails and refunds each job whose worker has died or never started. */
export async function failStaleJobs(
  context: ServerContext,
  definition: JobDefinition,
): Promise<void> {
  const cutoffTime = context.clock.now() - HEARTBEAT_TIMEOUT_MS;
  const { docs } = await context.db
    .collection(definition.collection)
    .where('status', 'in', PENDING_JOB_STATUSES)
    .where('heartbeatAt', '<', cutoffTime)
    .select()
    .get();
  const error = new CallError('unavailable', 'This stopped before it could finish. Try again.');
  await pMap(
    docs,
    ({ ref }) =>
      updatePendingJob(context, ref, (job) =>
        job.heartbeatAt < cutoffTime ? createFailureUpdate(context, definition, job, error) : null,
      ),
    { concurrency: UPDATES_IN_FLIGHT, stopOnError: false },
  );
}
