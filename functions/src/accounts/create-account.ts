import { randomInt } from 'node:crypto';

import type { User } from '@candlewright/core/accounts';
import { DAY_MS } from '@candlewright/core/market';
import { TRIAL_DAYS } from '@candlewright/core/plans';
import { COLLECTIONS } from '@candlewright/core/storage';

import { type Caller, type ServerContext, updateAtomically } from '../platform';

// Excludes 0, 1, I, L and O, which are confused when a code is retyped.
const REFERRAL_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const REFERRAL_CODE_LENGTH = 8;

function generateReferralCode(): string {
  return Array.from(
    { length: REFERRAL_CODE_LENGTH },
    () => REFERRAL_CODE_ALPHABET[randomInt(REFERRAL_CODE_ALPHABET.length)],
  ).join('');
}

export async function createAccount(
  { db, clock }: ServerContext,
  { userId, email }: Pick<Caller, 'userId' | 'email'>,
): Promise<void> {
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
