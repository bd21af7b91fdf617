import { applyReferralReward, applySubscription } from '..';
import type { User } from '../../accounts';
import { DAY_MS } from '../../market';

const trialUser: User = {
  id: 'user',
  email: 'user@example.com',
  createdAt: 0,
  trialEndsAt: 7 * DAY_MS,
  accessEndsAt: 7 * DAY_MS,
  plan: 'trial',
  referralCode: 'ABCDEFGH',
  rewardDays: 0,
  pushEnabled: true,
};

test('a reward adds 7 days to the end of current access', () => {
  expect(applyReferralReward(trialUser, DAY_MS).accessEndsAt).toBe(14 * DAY_MS);
});

test('a reward reopens expired access for 7 days from now', () => {
  expect(applyReferralReward({ ...trialUser, plan: 'expired' }, 100 * DAY_MS)).toMatchObject({
    plan: 'trial',
    accessEndsAt: 107 * DAY_MS,
  });
});

test('subscribing keeps only the reward days that are still unused', () => {
  const rewardedUser = { ...trialUser, rewardDays: 7, accessEndsAt: 14 * DAY_MS };
  expect(applySubscription(rewardedUser, 40 * DAY_MS, 10 * DAY_MS).accessEndsAt).toBe(44 * DAY_MS);
});

test('an older purchase does not shorten a subscription', () => {
  const subscriber = { ...trialUser, subscriptionEndsAt: 60 * DAY_MS, accessEndsAt: 60 * DAY_MS };
  expect(applySubscription(subscriber, 30 * DAY_MS, DAY_MS).accessEndsAt).toBe(60 * DAY_MS);
});
