import { expect, type Locator, type Page } from '@playwright/test';

import { COLLECTIONS } from '@candlewright/core/storage';

import { getStackContext } from '../../../dev/stack/stack-context';

import { getButton, getField } from './actions';

export function getStrategyReference(strategyId: string) {
  return getStackContext().db.collection(COLLECTIONS.strategies).doc(strategyId);
}

export async function selectRadio(scope: Page | Locator, name: string) {
  await scope.getByRole('radio', { name, exact: true }).click();
}

/** Presses a button that closes its sheet, and waits until the sheet is gone. */
export async function closeSheetWith(page: Page, buttonName: string | RegExp) {
  const button = getButton(page, buttonName).first();
  await button.click();
  await expect(button).toBeHidden();
}

/** Toggles `symbol` in the open instrument picker. */
export async function pickInstrument(page: Page, symbol: string) {
  await getField(page, 'Search symbol or name').fill(symbol);
  await page
    .getByRole('checkbox', { name: `${symbol},` })
    .first()
    .click();
}

/** Returns the stored document of the strategy that `buttonName` saves and opens. */
export async function saveStrategy(page: Page, buttonName = 'Save') {
  await getButton(page, buttonName).click();
  await expect(page).toHaveURL(/strategies\/\w+/);
  const strategyId = new URL(page.url()).pathname.split('/').at(-1)!;
  return (await getStrategyReference(strategyId).get()).data()!;
}
