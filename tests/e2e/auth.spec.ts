import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@candlewright/core/market';

import { DEV_PROJECT_ID, getServiceUrl } from '../../dev/dev-environment';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getField, getVisibleText, signIn, submitSignIn } from './support/actions';
import { expect, test } from './support/fixtures';

const START_URL_PATTERN = /link-broker|technicals/;

test('registering starts a 7-day trial', async ({ page }) => {
  const email = `${randomUUID()}@candlewright.test`;
  await page.goto('/');
  await getButton(page, /Create an account/).click();
  await getField(page, 'Email').fill(` ${email.toUpperCase()} `);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Start free trial').click();
  await expect(page).toHaveURL(START_URL_PATTERN);

  const { docs } = await getStackContext().db.collection('users').where('email', '==', email).get();
  const { plan, trialEndsAt, createdAt } = docs[0].data();
  expect({ plan, trialMs: trialEndsAt - createdAt }).toEqual({
    plan: 'trial',
    trialMs: 7 * DAY_MS,
  });
});

test('a wrong password shows inline, and the user stays on Sign-in', async ({ page, user }) => {
  await page.goto('/');
  await submitSignIn(page, user.email, 'wrong password');
  await expect(page.getByRole('alert')).toContainText('The email or password is not right');
  await expect(page).toHaveURL(/sign-in/);
});

test('the session survives a restart', async ({ page, user }) => {
  await signIn(page, user);
  await page.goto('/strategies');
  await expect(page.getByRole('tab', { name: 'Strategies', selected: true })).toBeVisible();
});

test('a Google credential signs in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue with Google').click();
  await expect(page).toHaveURL(START_URL_PATTERN);
});

test('a password reset sends a link to the account', async ({ page, user, request }) => {
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Email').fill(user.email);
  await getButton(page, 'Send reset link').click();
  await expect(getVisibleText(page, 'the link is on its way')).toBeVisible();

  const response = await request.get(
    `${getServiceUrl('auth')}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: user.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('offline, Sign-in is disabled under the banner', async ({ page, context }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeEnabled();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeDisabled();
});
