import { randomInt } from 'node:crypto';

import { REFERRAL_CODE_LENGTH, type User } from '@candlewright/core/accounts';
import { CallError } from '@candlewright/core/calls';
import { DAY_MS } from '@candlewright/core/market';
import { TRIAL_DAYS } from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';

import { type Caller, type ServerContext, updateAtomically } from '../platform';

// Excludes 0, 1, I, L and O, which are confused when a code is retyped.
const REFERRAL_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateReferralCode(): string {
  return Array.from(
    { length: REFERRAL_CODE_LENGTH },
    () => REFERRAL_CODE_ALPHABET[randomInt(REFERRAL_CODE_ALPHABET.length)],
  ).join('');
}

export async function createAccount(
  { db, auth, clock }: ServerContext,
  { userId, email }: Pick<Caller, 'userId' | 'email'>,
): Promise<void> {
  // A device that is still signed in to a deleted account must not re-create it.
  const { users: logins } = await auth.getUsers([{ uid: userId }]);
  if (logins.length === 0) throw new CallError('unauthenticated', 'This account has been deleted.');

  await updateAtomically(db.collection(COLLECTIONS.users).doc(userId), (current, batch) => {
    if (current) return { result: undefined };
    const createdAt = clock.now();
    const trialEndsAt = createdAt + TRIAL_DAYS * DAY_MS;
    const user: User = {
      id: userId,
      email,
      createdAt,
      trialEndsAt,
      accessEndsAt: trialEndsAt,
      plan: 'trial',
      referralCode: generateReferralCode(),
      rewardDays: 0,
      pushEnabled: true,
    };
    batch.create(db.collection(COLLECTIONS.referralCodes).doc(user.referralCode), { userId });
    return { fields: user, result: undefined };
  });
}
