import type { Page } from '@playwright/test';

import { getLiveScanReference } from '@candlewright/functions/scans';

import { getServiceUrl } from '../../dev/dev-environment';
import { storeScanner } from '../../dev/seed/store-scanner';
import { createBrokerControl } from '../../dev/simulated-broker/control/create-broker-control';
import { listSentPushes, runSchedule } from '../../dev/stack/control-client';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { typeCondition } from './support/conditions';
import { expect, test } from './support/fixtures';

function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function openOwnScanner(page: Page, name: string) {
  await getRadio(page, 'Mine').click();
  await getVisibleText(page, name).click();
}

test(
  'acceptance 9: a sector scan lists matches, and converts to a strategy with the same conditions',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const sector = await getStackContext().db.doc('baskets/realty').get();
    const stockCount = sector.get('instruments').length;
    await signIn(page, user, '/scanners');
    await getButton(page, 'New scanner').click();
    await getField(page, 'Name').fill('Property stocks');
    await getButton(page, 'Choose a sector').click();
    await getButton(page, /^Realty/).click();
    await typeCondition(page, 'rsi 14 above 1');
    await getButton(page, 'Save').click();

    await getButton(page, 'Run').click();
    await expect(getVisibleText(page, `${stockCount} matches`)).toBeVisible({ timeout: 30_000 });
    await expect(getVisibleText(page, /still forming/)).toBeVisible();
    await expect(page.getByTestId('scan-match').first()).toContainText(
      /₹[\d,.]+.*%.*RSI\(14\)\d+.*BuySellTechnicals/,
    );

    await getButton(page, 'Convert to strategy').click();
    await expect(page).toHaveURL(/builder/);
    await expect(getButton(page, 'RSI(14) > 1')).toBeVisible();
    await expect(getVisibleText(page, `${stockCount} of 50`)).toBeVisible();
  },
);

test(
  'acceptance 10: a live scanner at 15 minutes sends one notification when its matches change',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const context = getStackContext();
    const control = createBrokerControl(getServiceUrl('broker'));
    const instrumentId = 'NSE:QUEBECMEDI';
    await control.setPrice({ instrumentId, price: 490 });
    const scanner = await storeScanner(context, user.userId, {
      name: 'Breakout watch',
      conditions: 'close > 500',
      universe: { kind: 'basket', value: [instrumentId] },
    });

    // Every test shares the stack's clock, so the run is made due instead of advancing it.
    async function runNextCheck() {
      await getLiveScanReference(context.db, user.userId, scanner.id).update({ nextRunAt: 0 });
      await runSchedule('runLiveScans');
    }

    await signIn(page, user, '/scanners');
    await openOwnScanner(page, scanner.name);
    await getButton(page, 'Go live').click();
    await getRadio(page, '15 min').click();
    await getButton(page, 'Start').click();
    await expect(getVisibleText(page, 'Live · 15 min')).toBeVisible();
    await runNextCheck();
    await expect(getVisibleText(page, 'No instruments met the conditions')).toBeVisible();

    await control.setPrice({ instrumentId, price: 510 });
    await runNextCheck();
    await expect(
      page.getByRole('status').filter({ hasText: 'Now matching: QUEBECMEDI.' }),
    ).toBeVisible();

    await control.setPrice({ instrumentId, price: 520 });
    await runNextCheck();
    await expect(page.getByTestId('scan-match')).toContainText('₹520.00');
    const payloads = (await listSentPushes()).map(({ payload }) => payload);
    expect(payloads.filter(({ path }) => path === `/scanners/${scanner.id}`)).toMatchObject([
      { title: 'Breakout watch', body: 'Now matching: QUEBECMEDI.' },
    ]);
  },
);

test('converting a scanner of over 50 stocks asks which to keep', async ({ page, user }) => {
  const scanner = await storeScanner(getStackContext(), user.userId, {
    timeframe: '15m',
    universe: { kind: 'basket', value: 'nifty-100' },
  });
  await signIn(page, user, '/scanners');
  await openOwnScanner(page, scanner.name);
  await getButton(page, 'Convert to strategy').click();
  await getField(page, 'Search these stocks').fill('infy');
  await page.getByRole('checkbox', { name: /^INFY/ }).click();
  await getButton(page, 'Continue').click();
  await expect(getRadio(page, '15m')).toBeChecked();
  await expect(getButton(page, /^Remove /)).toHaveText([/INFY/]);
});

test('an unsaved scanner survives a restart', async ({ page, user }) => {
  await signIn(page, user, '/scanners');
  await getButton(page, 'New scanner').click();
  await getField(page, 'Name').fill('Half finished');
  await typeCondition(page, 'close > 500');
  await page.reload();
  await expect(getField(page, 'Name')).toHaveValue('Half finished');
  await expect(getButton(page, 'close > 500')).toBeVisible();
});
