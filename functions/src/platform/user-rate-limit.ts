import { CallError } from '@candlewright/core/calls';
import { DAY_MS, MINUTE_MS } from '@candlewright/core/market';
import { COLLECTIONS } from '@candlewright/core/storage';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from './server-context';
import { updateAtomically } from './update-atomically';

export interface UserRateLimit {
  /** Calls with the same name share one counter. */
  name: string;
  callsPerMinute: number;
}

/** Counts one call in the current minute, and throws `rateLimited` past `callsPerMinute`. */
export async function enforceUserRateLimit(
  { db, clock }: ServerContext,
  userId: string,
  { name, callsPerMinute }: UserRateLimit,
): Promise<void> {
  const now = clock.now();
  const minute = Math.floor(now / MINUTE_MS);
  const reference = db.collection(COLLECTIONS.rateLimits).doc(`user_${userId}_${name}`);
  await updateAtomically(reference, async (current) => {
    // Deleting an account removes its counters, so this stops the ID tokens that outlive it.
    if (!current && !(await db.collection(COLLECTIONS.users).doc(userId).get()).exists) {
      throw new CallError('unauthenticated', 'This account has been deleted.');
    }
    const callCount = current?.minute === minute ? Number(current.callCount) + 1 : 1;
    if (callCount > callsPerMinute) {
      throw new CallError('rateLimited', 'Too many requests. Wait a minute and try again.');
    }
    const expireAt = Timestamp.fromMillis(now + DAY_MS);
    return { fields: { userId, minute, callCount, expireAt }, result: undefined };
  });
}
