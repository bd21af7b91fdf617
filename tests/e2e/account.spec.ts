import { randomUUID } from 'node:crypto';

import { requireUser } from '@candlewright/functions/plans';

import { storeStrategy } from '../../dev/seed/store-strategy';
import { TEST_PASSWORD } from '../../dev/seed/test-logins';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, expectAccessible, test } from './support/fixtures';

async function countPushTokens(userId: string) {
  return (await getStackContext().db.collection('pushTokens').where('userId', '==', userId).get())
    .size;
}

test('a friend who signs up by link and subscribes earns the referrer 7 days', async ({
  page,
  user,
}) => {
  const { referralCode } = await requireUser(getStackContext(), user.userId);
  await page.goto(`/register?referral=${referralCode}`);
  await getField(page, 'Email').fill(`${randomUUID()}@candlewright.test`);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Start free trial').click();
  await expect(getVisibleText(page, 'Referral code applied')).toBeVisible();

  await page.goto('/profile');
  await expect(getVisibleText(page, '7 days left')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Subscribe').click();
  await getButton(page, /^Subscribe for/).click();
  await expect(getVisibleText(page, 'You are subscribed')).toBeVisible();
  expect((await requireUser(getStackContext(), user.userId)).rewardDays).toBe(7);
});

test("signing out clears the device's cache and push token", async ({ page, user }) => {
  const { name } = await storeStrategy(getStackContext(), user.userId, { name: 'A private idea' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, user, '/strategies');
  await expect.poll(readStorage).toContain(name);
  await expect.poll(() => countPushTokens(user.userId)).toBe(1);

  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(readStorage).not.toContain(name);
  expect(await countPushTokens(user.userId)).toBe(0);
});

test('an account is deleted only with the right password', async ({ page, user }) => {
  await signIn(page, user, '/profile');
  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, 'at your broker stay open')).toBeVisible();
  await getField(page, 'Password').fill('wrong password');
  await getButton(page, 'Delete for good').click();
  await expect(page.getByRole('alert')).toContainText('not right');

  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete for good').click();
  await expect(page).toHaveURL(/sign-in/);
  expect((await getStackContext().auth.getUsers([{ uid: user.userId }])).users).toEqual([]);
});
