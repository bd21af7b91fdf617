import { CallError } from '@candlewright/core/calls';
import { PLAN_LIMITS } from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import { type ServerContext, updateAtomically } from '../platform';

import { requireCurrentPlan } from './plan-access';

const REFUSAL_TEXTS = {
  deployments: {
    subject: 'deployments',
    trialAdvice: 'Subscribe to run more, or pause one.',
    subscriberAdvice: 'Pause or stop one first.',
  },
  liveScanners: {
    subject: 'live scanners',
    trialAdvice: 'Subscribe to run more, or stop one.',
    subscriberAdvice: 'Stop one first.',
  },
} as const;

/** A request to run one more of something that a plan allows only a number of at once. */
export interface SlotRequest {
  userId: string;
  limitName: keyof typeof REFUSAL_TEXTS;
  /** Excludes the requested item's own slot, so that a repeated request succeeds. */
  countUsedSlots: () => Promise<number>;
}

/** Throws `subscribe` unless the user's plan has a free slot. */
export async function requireFreeSlot(
  context: ServerContext,
  { userId, limitName, countUsedSlots }: SlotRequest,
): Promise<void> {
  const [plan, usedCount] = await Promise.all([
    requireCurrentPlan(context, userId),
    countUsedSlots(),
  ]);
  const limit = PLAN_LIMITS[plan][limitName];
  if (usedCount < limit) return;
  const { subject, trialAdvice, subscriberAdvice } = REFUSAL_TEXTS[limitName];
  const advice = plan === 'trial' ? trialAdvice : subscriberAdvice;
  throw new CallError('subscribe', `Your plan runs ${limit} ${subject} at once. ${advice}`);
}

/**
 * Commits the writes of `addWrites` only if the plan has a free slot. The commit also changes the
 * user's document, so that of simultaneous requests one succeeds and the others count again.
 */
export function commitWithinLimit(
  context: ServerContext,
  request: SlotRequest,
  addWrites: (batch: WriteBatch) => Promise<void>,
): Promise<void> {
  const userReference = context.db.collection(COLLECTIONS.users).doc(request.userId);
  return updateAtomically(userReference, async (_user, batch) => {
    await requireFreeSlot(context, request);
    await addWrites(batch);
    return { fields: { slotRevision: FieldValue.increment(1) }, result: undefined };
  });
}
