import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getField } from './actions';

/** Adds `text` to the condition editor inside `scope`. */
export async function typeCondition(page: Page, text: string, scope: Page | Locator = page) {
  await getButton(scope, 'Add condition').click();
  await page.getByRole('radio', { name: 'Type', exact: true }).click();
  const input = getField(page, 'Condition text');
  await input.fill(text);
  await input.press('Enter');
  await expect(input).toBeHidden();
}
