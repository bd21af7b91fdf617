import type { Page } from '@playwright/test';

import { getServiceUrl } from '../../dev/dev-environment';
import { createBrokerControl } from '../../dev/simulated-broker/control/create-broker-control';

import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

async function selectInstrument(page: Page, query: string) {
  await getButton(page, 'Search instruments').click();
  await getField(page, 'Search symbol or name').fill(query);
  await getField(page, 'Search symbol or name').press('Enter');
}

test.beforeEach(async ({ page, user }) => {
  await signIn(page, user);
  await getButton(page, 'Skip').click();
});

test('the counts beneath the verdict agree with the table of votes', async ({ page }) => {
  await expect(page.getByRole('img', { name: /^Verdict/ })).toBeVisible();
  await expect(getVisibleText(page, 'still forming')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(26);
  for (const vote of ['Buy', 'Neutral', 'Sell']) {
    const rowCount = await page.getByRole('listitem').getByText(vote, { exact: true }).count();
    await expect(page.getByTestId(`${vote.toLowerCase()}-count`)).toHaveText(`${rowCount}${vote}`);
  }
});

test('the last instrument and time frame open after a restart', async ({ page }) => {
  await selectInstrument(page, 'infosys');
  await page.getByRole('radio', { name: '15m' }).click();
  await expect(page.getByTestId('technicals-NSE:INFY-15m')).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('img', { name: /^Chart of INFY/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: '15m' })).toBeChecked();
});

test("a starred instrument follows the broker's price", async ({ page }) => {
  const control = createBrokerControl(getServiceUrl('broker'));
  const instrumentId = 'NSE:TITAN';
  await selectInstrument(page, 'titan');
  await getButton(page, 'Star TITAN').click();
  await expect(getButton(page, /^TITAN ₹/)).toBeVisible();

  const price = Math.round(await control.getLastPrice({ instrumentId })) + 10;
  await control.setPrice({ instrumentId, price });

  await expect(getButton(page, /^TITAN ₹/)).toContainText(`₹${price.toLocaleString('en-IN')}.00`);
});

test('Sell opens the order ticket for the instrument', async ({ page }) => {
  await getButton(page, 'Sell').click();
  await expect(page).toHaveURL(/order-ticket\?instrument=NSE(:|%3A)RELIANCE&side=sell/);
});

test('an index opened by a link has a verdict, but no Buy button', async ({ page }) => {
  await page.goto('/technicals?instrument=NSE:NIFTY 50&timeframe=5m');
  await expect(page.getByTestId('technicals-NSE:NIFTY 50-5m')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeHidden();
});
