import { isJobPending, jobSchema } from '@candlewright/core/jobs';
import { type LuckRequest, runLuckCheckCall } from '@candlewright/core/luck';

import { enqueueJob } from '../jobs';
import { type Callable, createCallable, hashDocumentId, type ServerContext } from '../platform';

import { LUCK_JOB } from './luck-job';
import { readCheckableBacktest } from './read-backtest';

/** Returns the id of the backtest's pending or finished check, and queues one if there is none. */
async function ensureLuckCheck(
  context: ServerContext,
  userId: string,
  backtestId: string,
): Promise<string> {
  const [{ strategyId }, { docs }] = await Promise.all([
    readCheckableBacktest(context.db, userId, backtestId),
    context.db
      .collection(LUCK_JOB.collection)
      .where('userId', '==', userId)
      .where('backtestId', '==', backtestId)
      .get(),
  ]);
  const existingCheck = docs
    .map((document) => jobSchema.parse(document.data()))
    .find((job) => job.status === 'done' || isJobPending(job));
  if (existingCheck) return existingCheck.id;

  const fields: LuckRequest = {
    formatVersion: 1,
    backtestId,
    strategyId,
    sequenceNumber: docs.length,
  };
  // Concurrent requests derive the same id, so they are counted once.
  const id = hashDocumentId(`${userId}/${backtestId}/${fields.sequenceNumber}`);
  await enqueueJob(context, LUCK_JOB, { id, userId, totalCount: 100, fields });
  return id;
}

export function createLuckFunctions(context: ServerContext): { runLuckCheck: Callable } {
  return {
    runLuckCheck: createCallable(runLuckCheckCall, async ({ userId }, { backtestId }) => ({
      checkId: await ensureLuckCheck(context, userId, backtestId),
    })),
  };
}
