import type { Deployment } from '@candlewright/core/deployments';
import { DAY_MS } from '@candlewright/core/market';
import type { PushPayload } from '@candlewright/core/notifications';
import { COLLECTIONS } from '@candlewright/core/storage';
import { chunk, limitAsync, memoize, sortBy } from 'es-toolkit';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { notifyUser } from '../../notifications';
import { findUser } from '../../plans';
import type { ServerContext } from '../../platform';
import { getDeploymentReference } from '../deployment-store';

import { commitCheck } from './commit-check';
import { decideCheck } from './decide-check';
import { loadChecks, type LoadedCheck } from './load-checks';

const DEPLOYMENTS_PER_JOB = 250;
/** Hundreds of commits at once stall the Firestore emulator on its lock. */
const MAX_CONCURRENT_COMMITS = 3;
/** The dispatcher has cached the candles, so only those that it failed to fetch take long. */
const LOAD_TIMEOUT_MS = 30_000;

const evaluationJobSchema = z.object({ asOf: z.number(), deploymentIds: z.array(z.string()) });

export async function createEvaluationJobs(
  db: Firestore,
  deployments: readonly Deployment[],
  asOf: number,
): Promise<void> {
  // A user's deployments stay together, so that they share the reads of the user and the link.
  const allIds = sortBy(deployments, ['userId']).map(({ id }) => id);
  const expireAt = Timestamp.fromMillis(asOf + DAY_MS);
  await Promise.all(
    chunk(allIds, DEPLOYMENTS_PER_JOB).map((deploymentIds) =>
      db.collection(COLLECTIONS.evaluationJobs).add({ asOf, deploymentIds, expireAt }),
    ),
  );
}

/** Returns a sender that drops repeats, such as the relink reminder of a user's second deployment. */
function createDistinctNotifier(
  context: ServerContext,
): (userId: string, payloads: readonly PushPayload[]) => Promise<void> {
  const sentKeys = new Set<string>();
  return async (userId, payloads) => {
    const buildKey = (payload: PushPayload): string => JSON.stringify([userId, payload]);
    const newPayloads = payloads.filter((payload) => !sentKeys.has(buildKey(payload)));
    for (const payload of newPayloads) sentKeys.add(buildKey(payload));
    await notifyUser(context, userId, ...newPayloads);
  };
}

/** Checks the job's deployments. Running a job twice, or an old job late, changes nothing more. */
export async function runEvaluationJob(context: ServerContext, jobId: string): Promise<void> {
  const { db } = context;
  const jobReference = db.collection(COLLECTIONS.evaluationJobs).doc(jobId);
  const job = evaluationJobSchema.optional().parse((await jobReference.get()).data());
  if (!job) return;
  const getUser = memoize((userId: string) => findUser(context, userId));
  const sendPushes = createDistinctNotifier(context);
  const commitInTurn = limitAsync(commitCheck, MAX_CONCURRENT_COMMITS);

  async function runCheck(check: LoadedCheck): Promise<void> {
    const { userId } = check.deployment;
    const result = await decideCheck(context, check, await getUser(userId));
    if (result && (await commitInTurn(db, check.snapshot, result)))
      await sendPushes(userId, result.pushes);
  }

  const snapshots = await db.getAll(
    ...job.deploymentIds.map((id) => getDeploymentReference(db, id)),
  );
  await loadChecks(
    context,
    snapshots.filter(({ exists }) => exists),
    {
      asOf: job.asOf,
      timeoutMs: LOAD_TIMEOUT_MS,
      onLoaded: runCheck,
    },
  );
  await jobReference.delete();
}
