import type { Page } from '@playwright/test';

import { BROKER_NAMES, type BrokerId, brokerIdSchema } from '@candlewright/core/market';

import { getServiceUrl } from '../../dev/dev-environment';
import { linkSimulatedBroker } from '../../dev/seed/link-simulated-broker';
import type { StackUser } from '../../dev/seed/stack-user';
import { createBrokerControl } from '../../dev/simulated-broker/control/create-broker-control';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { linkBroker } from './support/link-broker';
import { submitTicket } from './support/order-ticket';

const TICKET_PATH = '/order-ticket?instrument=NSE:ITC&side=buy&quantity=10&product=intraday';

const control = createBrokerControl(getServiceUrl('broker'));

function getOrderState(page: Page, state: string) {
  return page.getByTestId('order-card').getByText(state, { exact: true });
}

async function openLinkedTicket(page: Page, user: StackUser, broker: BrokerId, path = TICKET_PATH) {
  const account = await linkSimulatedBroker(getStackContext(), user.userId, broker);
  await signIn(page, user, path);
  return account;
}

for (const broker of brokerIdSchema.options) {
  test.describe(BROKER_NAMES[broker], () => {
    test('a buy is pending, then complete, and its position can be exited', async ({
      page,
      user,
    }) => {
      await signIn(page, user);
      const account = await linkBroker(page, broker);
      await control.queueOrderOutcomes({ ...account, outcomes: [{ kind: 'holdPending' }] });
      await page.goto(TICKET_PATH);

      await submitTicket(page);
      await expect(getOrderState(page, 'Pending')).toBeVisible();
      await control.releaseOrders(account);
      await expect(getOrderState(page, 'Complete')).toBeVisible();

      await page.goto('/portfolio');
      await expect(getVisibleText(page, '10 shares · Intraday')).toBeVisible();
      await getButton(page, 'Exit ITC').click();
      await submitTicket(page);
      await expect(getOrderState(page, 'Complete')).toHaveCount(2);
      await getButton(page, 'Back').click();
      await expect(page.getByTestId('portfolio-row')).toContainText('Closed');
      expect((await control.readAccount(account)).positions).toMatchObject([{ quantity: 0 }]);
    });

    test('an open order can be modified and cancelled', async ({ page, user }) => {
      const account = await openLinkedTicket(page, user, broker);
      await control.queueOrderOutcomes({ ...account, outcomes: [{ kind: 'holdOpen' }] });
      await submitTicket(page);
      await expect(getOrderState(page, 'Open')).toBeVisible();

      await getButton(page, 'Modify').click();
      await getField(page, 'Quantity').fill('7');
      await expect(page.getByRole('dialog').getByText(/^₹\d/)).toBeVisible();
      await getButton(page, 'Send changes').click();
      await expect(getVisibleText(page, 'Changed: Buy 7 shares')).toBeVisible();

      await getButton(page, 'Cancel order').click();
      await getButton(page, 'Yes, cancel it').click();
      await expect(getOrderState(page, 'Cancelled')).toBeVisible();
      expect((await control.readAccount(account)).orders).toMatchObject([
        { quantity: 7, status: 'cancelled' },
      ]);
    });

    test('a rejection shows the broker’s reason verbatim', async ({ page, user }) => {
      const account = await openLinkedTicket(page, user, broker);
      const reason = 'RMS:Blocked for <nse_cm> ITC-EQ & "MIS" {{block}}';
      await control.queueOrderOutcomes({ ...account, outcomes: [{ kind: 'reject', reason }] });

      await submitTicket(page);

      await expect(getOrderState(page, 'Rejected')).toBeVisible();
      await expect(getVisibleText(page, reason)).toBeVisible();
    });
  });
}

test(
  'acceptance 8: with an expired session, the ticket shows the relink banner and disables Submit',
  { tag: '@acceptance' },
  async ({ page, user }) => {
    const account = await linkSimulatedBroker(getStackContext(), user.userId, 'kite');
    await control.expireTokens(account);
    await signIn(page, user, TICKET_PATH);

    await expect(getVisibleText(page, 'session has expired')).toBeVisible();
    await expect(getButton(page, 'Submit buy order')).toBeDisabled();

    await getField(page, 'Quantity').fill('37');
    await page.getByRole('radio', { name: 'Limit' }).click();
    await getField(page, 'Price').fill('401.5');
    await getButton(page, 'Relink').click();
    await linkBroker(page, 'kite', account.clientId);

    await expect(getButton(page, 'Submit buy order')).toBeEnabled();
    await expect(getField(page, 'Quantity')).toHaveValue('37');
    await expect(getField(page, 'Price')).toHaveValue('401.5');
  },
);

test('after a lost reply and a restart, the ticket shows the first order before it takes another', async ({
  page,
  user,
}) => {
  const account = await openLinkedTicket(page, user, 'upstox');
  await page.route('**/placeOrder', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await submitTicket(page);
  await expect(getVisibleText(page, 'already has an order')).toBeVisible();

  await page.reload();
  await getButton(page, 'Start another order').click();
  expect((await control.readAccount(account)).placements).toHaveLength(1);

  await submitTicket(page);
  await expect(getOrderState(page, 'Complete')).toHaveCount(2);
});

test('selling a holding at Kite leads through the depository’s authorisation', async ({
  page,
  user,
}) => {
  const account = await openLinkedTicket(page, user, 'kite', '/portfolio?tab=holdings');
  await control.setDepositoryAuthority({ ...account, hasAuthority: false });
  await getButton(page, 'Exit SBIN').click();
  await submitTicket(page);

  const popupPromise = page.context().waitForEvent('page');
  await getButton(page, 'Authorise with your TPIN').click();
  const depositoryPage = await popupPromise;
  await getButton(depositoryPage, 'Authorise').click();
  await depositoryPage.waitForURL(/finish/);
  await depositoryPage.close();
  await submitTicket(page);

  await expect(getOrderState(page, 'Complete')).toBeVisible();
});

test('without a broker, a large order asks once more and then fills on paper', async ({
  page,
  user,
}) => {
  await signIn(page, user, TICKET_PATH);
  await getField(page, 'Quantity').fill('1,00,000');
  await submitTicket(page);
  await expect(getVisibleText(page, 'This order is worth')).toBeVisible();
  await getButton(page, 'Send it').click();
  await expect(getOrderState(page, 'Paper')).toBeVisible();

  await page.goto('/portfolio');
  await expect(getVisibleText(page, '1,00,000 shares · Intraday')).toBeVisible();
});

test('an exit ticket sends nothing once the position was closed elsewhere', async ({
  page,
  user,
}) => {
  const account = await linkSimulatedBroker(getStackContext(), user.userId, 'upstox');
  const trade = { ...account, instrumentId: 'NSE:ITC', product: 'intraday', quantity: 10 } as const;
  await control.placeExternalOrder({ ...trade, side: 'buy' });
  await signIn(page, user, '/portfolio');
  await getButton(page, 'Exit ITC').click();
  await expect(getVisibleText(page, 'Sell · Intraday')).toBeVisible();
  await control.placeExternalOrder({ ...trade, side: 'sell' });

  await submitTicket(page);

  await expect(getVisibleText(page, /nothing left to exit/)).toBeVisible();
  expect((await control.readAccount(account)).orders).toHaveLength(2);
});

test('an open order says that it no longer updates after another account is linked', async ({
  page,
  user,
}) => {
  const account = await openLinkedTicket(page, user, 'upstox');
  await control.queueOrderOutcomes({ ...account, outcomes: [{ kind: 'holdOpen' }] });
  await submitTicket(page);
  await expect(getOrderState(page, 'Open')).toBeVisible();

  await linkSimulatedBroker(getStackContext(), user.userId, 'kite');

  await expect(getVisibleText(page, /no longer linked/)).toBeVisible();
});

test('a ticket opens as live after the broker was linked on another device', async ({
  page,
  user,
}) => {
  await signIn(page, user, TICKET_PATH);
  await expect(getButton(page, /^Submit paper/)).toBeVisible();
  await page.goto('about:blank');
  await linkSimulatedBroker(getStackContext(), user.userId, 'upstox');

  await page.goto(TICKET_PATH);

  await expect(getButton(page, 'Submit buy order')).toBeVisible();
});
