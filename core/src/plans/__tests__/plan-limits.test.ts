import { getEffectivePlan } from '..';

test('a user who never subscribed is on trial until access ends', () => {
  expect(getEffectivePlan({ accessEndsAt: 1000 }, 999)).toBe('trial');
});

test('a plan expires at the instant that access ends', () => {
  expect(getEffectivePlan({ accessEndsAt: 1000 }, 1000)).toBe('expired');
});

test('reward days after a subscription keep the plan active', () => {
  expect(getEffectivePlan({ subscriptionEndsAt: 500, accessEndsAt: 1000 }, 700)).toBe('active');
});
