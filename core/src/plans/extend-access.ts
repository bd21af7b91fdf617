import type { User } from '../accounts';
import { DAY_MS } from '../market';

import { getEffectivePlan } from './plan-limits';

export const REFERRAL_REWARD_DAYS = 7;

/** Reward days that the user has not used yet move to the end of the paid period. */
export function applySubscription(user: User, paidUntil: number, now: number): User {
  const { trialEndsAt, subscriptionEndsAt: previousEnd = 0 } = user;
  const unusedRewardMs = Math.max(0, user.accessEndsAt - Math.max(now, trialEndsAt, previousEnd));
  const subscriptionEndsAt = Math.max(paidUntil, previousEnd);
  const accessEndsAt = Math.max(subscriptionEndsAt, trialEndsAt) + unusedRewardMs;
  return { ...user, plan: 'active', subscriptionEndsAt, accessEndsAt };
}

/** The days count from now when the referrer's access has already ended. */
export function applyReferralReward(referrer: User, now: number): User {
  const rewarded = {
    ...referrer,
    rewardDays: referrer.rewardDays + REFERRAL_REWARD_DAYS,
    accessEndsAt: Math.max(referrer.accessEndsAt, now) + REFERRAL_REWARD_DAYS * DAY_MS,
  };
  return { ...rewarded, plan: getEffectivePlan(rewarded, now) };
}
