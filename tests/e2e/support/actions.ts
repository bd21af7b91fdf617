import type { Locator, Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../../dev/seed/test-logins';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Screens beneath the top one stay in the page, so text must be matched among visible elements. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Signs in, then restarts the app at `path` if one is given. */
export async function signIn(page: Page, { email }: { email: string }, path?: string) {
  await page.goto('/sign-in');
  await submitSignIn(page, email);
  await page.waitForURL(/link-broker|technicals/);
  if (path) await page.goto(path);
}
