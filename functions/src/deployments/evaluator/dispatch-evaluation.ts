import { SETTLE_DELAY_MS } from '@candlewright/core/bars';
import type { Deployment } from '@candlewright/core/deployments';
import { MINUTE_MS } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { delay } from 'es-toolkit';

import type { ServerContext } from '../../platform';

import { createEvaluationJobs } from './evaluation-job';
import { loadChecks } from './load-checks';

/** Ends the run before the next is due, since the scheduler skips a run that would overlap. */
const FETCH_TIMEOUT_MS = 48_000;
/** Deployments whose candles arrive within one such interval share jobs. */
const JOB_INTERVAL_MS = 1000;

/**
 * Runs each minute. Fetches the due deployments' candles into the cache, in one process so that
 * each series is requested once, and hands each deployment to a job as soon as its own are in.
 */
export async function dispatchEvaluation(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const asOf = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  const [{ docs }] = await Promise.all([
    db.collection(COLLECTIONS.deployments).where('nextCheckAt', '<=', now).get(),
    delay(Math.max(0, asOf + SETTLE_DELAY_MS - now)),
  ]);

  const readyDeployments: Deployment[] = [];
  const loading = loadChecks(context, docs, {
    asOf,
    timeoutMs: FETCH_TIMEOUT_MS,
    onLoaded: ({ deployment }) => readyDeployments.push(deployment),
  }).then(() => true);

  let isFinished = false;
  while (!isFinished) {
    isFinished = await Promise.race([loading, delay(JOB_INTERVAL_MS).then(() => false)]);
    await createEvaluationJobs(db, readyDeployments.splice(0), asOf);
  }
}
