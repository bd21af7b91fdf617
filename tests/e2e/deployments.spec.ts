import { stopDeployments } from '@candlewright/functions/deployments';

import { linkSimulatedBroker } from '../../dev/seed/link-simulated-broker';
import { getStackContext } from '../../dev/stack/stack-context';

import {
  brokerControl,
  deployBreakout,
  evaluateMinute,
  listAlertPushes,
  setStockPrice,
  storeBreakout,
  waitForPushToken,
} from './deployment-steps';
import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { submitTicket } from './support/order-ticket';

test.beforeEach(() => setStockPrice(99));
test.afterEach(({ user }) => stopDeployments(getStackContext(), user.userId));

test(
  'acceptance 5: a trial user’s sixth deployment is refused',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    for (let count = 0; count < 5; count++) await deployBreakout(user, 'paper');
    await signIn(page, user, `/deploy/${(await storeBreakout(user)).id}?mode=paper`);
    await getButton(page, 'Deploy on paper').click();

    await expect(getVisibleText(page, 'Your plan runs 5 deployments at once')).toBeVisible();
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    const { docs } = await getStackContext()
      .db.collection('deployments')
      .where('userId', '==', user.userId)
      .get();
    expect(docs.map((snapshot) => snapshot.get('state'))).toEqual(Array(5).fill('active'));
  },
);

test(
  'acceptance 6: a paper alert’s notification opens Alert, and Record creates a position',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    await signIn(page, user, `/deploy/${(await storeBreakout(user)).id}?mode=paper`);
    await getButton(page, 'Deploy on paper').click();
    await expect(page).toHaveURL(/deployments\/./);
    await waitForPushToken(user);
    await evaluateMinute(100);

    const pushes = await listAlertPushes(new URL(page.url()).pathname.split('/')[2]);
    expect(pushes).toMatchObject([{ title: 'Buy 10 YANKEELOGI at ₹100.00' }]);
    await page.evaluate((payload) => globalThis.tapNotification?.(payload), pushes[0]);
    await expect(page.getByRole('heading', { name: 'Buy YANKEELOGI' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Condition met' })).toBeVisible();
    await getButton(page, 'Record').click();
    await expect(getVisibleText(page, 'Recorded: 10 shares at ₹100.00.')).toBeVisible();

    await getButton(page, 'View paper positions').click();
    await expect(page).toHaveURL(/portfolio/);
    await expect(getVisibleText(page, /^YANKEELOGI$/)).toBeVisible();
    await expect(getVisibleText(page, /10 shares/)).toBeVisible();
  },
);

test(
  'acceptance 7: a live alert’s order is pending, then complete',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const account = await linkSimulatedBroker(getStackContext(), user.userId, 'kite');
    await brokerControl.queueOrderOutcomes({ ...account, outcomes: [{ kind: 'holdPending' }] });
    await signIn(page, user, `/deploy/${(await storeBreakout(user)).id}?mode=live`);
    await expect(getVisibleText(page, '₹10,00,000.00')).toBeVisible();
    await expect(getField(page, 'Capital')).toBeEmpty();
    await getField(page, 'Capital').fill('50,000');
    await getButton(page, 'Deploy live').click();
    await expect(page).toHaveURL(/deployments\/./);
    await evaluateMinute(100);

    await getButton(
      page.getByRole('status').filter({ hasText: 'Live: Buy YANKEELOGI' }),
      'Open',
    ).click();
    await getButton(page, 'Place order').click();
    await submitTicket(page);
    await expect(page).toHaveURL(/\/orders/);
    await expect(getVisibleText(page, /^Pending$/).first()).toBeVisible();
    await brokerControl.releaseOrders(account);
    await expect(getVisibleText(page, /^Complete$/).first()).toBeVisible();
    expect((await brokerControl.readAccount(account)).orders).toMatchObject([
      { side: 'buy', quantity: 10, product: 'intraday' },
    ]);
  },
);

test(
  'acceptance 11: a rise of 5% and a fall of 1.2% exit at the 1% trailed stop',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const deploymentId = await deployBreakout(user, 'paper', { trailingSlPct: 1 });
    await signIn(page, user, `/deployments/${deploymentId}`);
    await evaluateMinute(100);
    await evaluateMinute(100, 105);
    await expect(getButton(page, /YANKEELOGI.*₹103\.95\s*Current stop/s)).toBeVisible();

    await evaluateMinute(105, 103.74);
    await page.getByRole('radio', { name: 'Closed' }).click();
    await expect(getButton(page, /₹100\.00 → ₹103\.95.*Trailing stop/s)).toBeVisible();
  },
);

test('a notification that launches the app opens its Alert', async ({ page, user }) => {
  const deploymentId = await deployBreakout(user, 'paper');
  await signIn(page, user);
  await waitForPushToken(user);
  await page.goto('about:blank');
  await evaluateMinute(100);

  const [payload] = await listAlertPushes(deploymentId);
  await page.addInitScript(
    (notification) => (globalThis.launchNotification = notification),
    payload,
  );
  await page.goto('/');
  await expect(getButton(page, 'Record')).toBeEnabled();
  await expect(page).toHaveURL(/\/alerts\//);
});
