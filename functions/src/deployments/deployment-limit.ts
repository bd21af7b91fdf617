import { CallError } from '@candlewright/core/calls';
import { RUNNING_STATES } from '@candlewright/core/deployments';
import { PLAN_LIMITS } from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import { requireCurrentPlan } from '../plans';
import { type ServerContext, updateAtomically } from '../platform';

/** Throws `subscribe` unless the plan allows `deploymentId` to run beside the user's others. */
export async function requireFreeSlot(
  context: ServerContext,
  userId: string,
  deploymentId: string,
): Promise<void> {
  const [plan, { docs }] = await Promise.all([
    requireCurrentPlan(context, userId),
    context.db
      .collection(COLLECTIONS.deployments)
      .where('userId', '==', userId)
      .where('state', 'in', RUNNING_STATES)
      .select('validUntil')
      .get(),
  ]);
  const now = context.clock.now();
  const others = docs.filter(
    (snapshot) => snapshot.id !== deploymentId && snapshot.get('validUntil') > now,
  );
  const limit = PLAN_LIMITS[plan].deployments;
  if (others.length < limit) return;
  const advice =
    plan === 'trial' ? 'Subscribe to run more, or pause one.' : 'Pause or stop one first.';
  throw new CallError('subscribe', `Your plan runs ${limit} deployments at once. ${advice}`);
}

/**
 * Commits the writes of `addWrites` only if the plan has a free slot. The commit also changes the
 * user's document, so that of simultaneous requests one succeeds and the others count again.
 */
export function commitWithinLimit(
  context: ServerContext,
  userId: string,
  deploymentId: string,
  addWrites: (batch: WriteBatch) => Promise<void>,
): Promise<void> {
  return updateAtomically(
    context.db.collection(COLLECTIONS.users).doc(userId),
    async (_user, batch) => {
      await requireFreeSlot(context, userId, deploymentId);
      await addWrites(batch);
      return { fields: { deploymentRevision: FieldValue.increment(1) }, result: undefined };
    },
  );
}
