import { CallError } from '@candlewright/core/calls';
import { COLLECTIONS } from '@candlewright/core/storage';

import { findUser, requireUser } from '../plans';
import type { ServerContext } from '../platform';

/** Records who referred the user. The reward follows at the user's first subscription. */
export async function applyReferralCode(
  context: ServerContext,
  userId: string,
  code: string,
): Promise<void> {
  const { db } = context;
  const user = await requireUser(context, userId);
  const codeSnapshot = await db.collection(COLLECTIONS.referralCodes).doc(code).get();
  const referrer = codeSnapshot.exists
    ? await findUser(context, String(codeSnapshot.get('userId')))
    : undefined;

  if (!referrer) throw new CallError('invalid', `No one has the referral code ${code}.`);
  if (referrer.id === user.referredBy) return;
  if (referrer.id === userId) throw new CallError('invalid', 'You cannot use your own code.');
  if (user.referredBy) throw new CallError('invalid', 'You have already used a referral code.');
  if (user.subscriptionEndsAt !== undefined) {
    throw new CallError('invalid', 'A referral code works only before your first subscription.');
  }
  if (referrer.createdAt > user.createdAt) {
    throw new CallError('invalid', 'This code belongs to someone who joined after you.');
  }
  await db.collection(COLLECTIONS.users).doc(userId).update({ referredBy: referrer.id });
}
