import { type Plan, type User, userSchema } from '@candlewright/core/accounts';
import { CallError } from '@candlewright/core/calls';
import { getEffectivePlan } from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';

import type { ServerContext } from '../platform';

export async function findUser({ db }: ServerContext, userId: string): Promise<User | undefined> {
  const snapshot = await db.collection(COLLECTIONS.users).doc(userId).get();
  return userSchema.optional().parse(snapshot.data());
}

/** An ID token outlives its account by up to an hour, so a signed-in caller may have no user. */
export async function requireUser(context: ServerContext, userId: string): Promise<User> {
  const user = await findUser(context, userId);
  if (!user) throw new CallError('unauthenticated', 'This account has been deleted.');
  return user;
}

/** A user without a document, as after account deletion, counts as expired. */
export async function readPlan(context: ServerContext, userId: string): Promise<Plan> {
  const user = await findUser(context, userId);
  return user ? getEffectivePlan(user, context.clock.now()) : 'expired';
}

/** Throws `subscribe` when the user's plan has expired. */
export async function requireCurrentPlan(
  context: ServerContext,
  userId: string,
): Promise<Exclude<Plan, 'expired'>> {
  const plan = await readPlan(context, userId);
  if (plan === 'expired')
    throw new CallError('subscribe', 'Your plan has ended. Subscribe to continue.');
  return plan;
}
