import { CallError } from '@candlewright/core/calls';
import { type ExchangeDate, toExchangeDate } from '@candlewright/core/market';
import {
  buildUsageId,
  PLAN_LIMITS,
  type Usage,
  type UsageCounter,
  usageSchema,
} from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';
import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { type ServerContext, updateAtomically } from '../platform';

import { requireCurrentPlan } from './plan-access';

/** A job is counted on the exchange day of its `createdAt`. */
export interface CountedJob {
  userId: string;
  createdAt: number;
}

function getUsageReference(db: Firestore, userId: string, day: ExchangeDate): DocumentReference {
  return db.collection(COLLECTIONS.usage).doc(buildUsageId(userId, day));
}

/**
 * Checks the plan's daily limit, increments `counter` and creates the job document in one atomic
 * write. If `jobReference` exists, the call is a retry and nothing changes.
 */
export async function createCountedJob(
  context: ServerContext,
  counter: UsageCounter,
  jobReference: DocumentReference,
  job: CountedJob & DocumentData,
): Promise<{ isNew: boolean }> {
  const { userId } = job;
  const day = toExchangeDate(job.createdAt);

  const isNew = await updateAtomically(
    getUsageReference(context.db, userId, day),
    async (current, batch) => {
      const [plan, jobSnapshot] = await Promise.all([
        requireCurrentPlan(context, userId),
        jobReference.get(),
      ]);
      const existingJob = jobSnapshot.data();
      if (existingJob?.userId === userId) return { result: false };
      if (existingJob) throw new CallError('notFound', 'This no longer exists.');

      const usage: Usage = current
        ? usageSchema.parse(current)
        : { userId, day, backtests: 0, scans: 0 };
      const limit = PLAN_LIMITS[plan][counter];
      if (usage[counter] >= limit) {
        const advice =
          plan === 'trial' ? 'Subscribe to run more.' : 'The count resets at midnight.';
        throw new CallError('subscribe', `You have used today's ${limit} ${counter}. ${advice}`);
      }
      batch.create(jobReference, job);
      return { fields: { ...usage, [counter]: usage[counter] + 1 }, result: true };
    },
  );
  return { isNew };
}

/** Add this to the batch that marks `job` failed, so that the count is returned exactly once. */
export function refundCountedJob(
  { db }: ServerContext,
  batch: WriteBatch,
  counter: UsageCounter,
  job: CountedJob,
): void {
  batch.update(getUsageReference(db, job.userId, toExchangeDate(job.createdAt)), {
    [counter]: FieldValue.increment(-1),
  });
}
