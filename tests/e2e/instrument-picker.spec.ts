import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, user }) => {
  await signIn(page, user, '/builder');
  await getButton(page, 'Add instruments').click();
});

test('a pasted list is added, and what was left out is named', async ({ page }) => {
  await getButton(page, 'Paste a list').click();
  await getField(page, 'Symbols').fill('Symbol\nnse:infy\nTCS.NS, Relaince\nNifty 50');
  await getButton(page, 'Add these').click();

  await expect(getVisibleText(page, '2 of 50 selected')).toBeVisible();
  await expect(getVisibleText(page, 'Not recognised: Relaince')).toBeVisible();
  await expect(getVisibleText(page, 'Can’t be traded: NIFTY 50')).toBeVisible();
});
