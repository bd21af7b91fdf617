import { startBrokerLinkCall } from '@candlewright/core/broker-links';
import { BROKER_NAMES, brokerIdSchema } from '@candlewright/core/market';

import { getServiceUrl } from '../../dev/dev-environment';
import { linkSimulatedBroker } from '../../dev/seed/link-simulated-broker';
import { createBrokerControl } from '../../dev/simulated-broker/control/create-broker-control';
import { getStackContext } from '../../dev/stack/stack-context';

import { getButton, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { grantConsent, linkBroker, openConsentPage } from './support/link-broker';

for (const broker of brokerIdSchema.options) {
  test(`after linking ${BROKER_NAMES[broker]}, prices come from the user's own session`, async ({
    page,
    user,
  }) => {
    await signIn(page, user);
    await linkBroker(page, broker);
    await expect(getVisibleText(page, `${BROKER_NAMES[broker]} · `)).toBeVisible();
  });
}

test('after the consent page is closed, linking can start again', async ({ page, user }) => {
  await signIn(page, user);
  const consentPage = await openConsentPage(page, 'kite');
  await expect(getButton(page, 'Link Upstox')).toBeDisabled();
  await consentPage.close();
  await expect(getButton(page, 'Link Upstox')).toBeEnabled();
});

test('Skip is remembered after a restart', async ({ page, user }) => {
  await signIn(page, user);
  await getButton(page, 'Skip').click();
  await page.goto('/');
  await expect(getVisibleText(page, 'shared feed')).toBeVisible();
});

test('a consent reply that starts the app completes the link', async ({ page, user }) => {
  await signIn(page, user);
  const returnUrl = `${getServiceUrl('app')}/broker-callback`;
  const { consentUrl } = await user.call(startBrokerLinkCall, { broker: 'kite', returnUrl });
  await page.goto(consentUrl);
  await grantConsent(page);
  await expect(getVisibleText(page, 'Zerodha Kite · ')).toBeVisible();
});

test('a session that expires by the clock shows a banner until it is relinked', async ({
  page,
  user,
}) => {
  const context = getStackContext();
  await linkSimulatedBroker(context, user.userId, 'kite');
  await signIn(page, user);
  await context.db
    .doc(`brokerStatuses/${user.userId}`)
    .update({ expiresAt: context.clock.now() + 1500 });

  await getButton(page, 'Relink').click();
  await linkBroker(page, 'kite');

  await expect(page).toHaveURL(/technicals/);
  await expect(getButton(page, 'Relink')).toBeHidden();
});

test('unlinking ends the session at the broker', async ({ page, user }) => {
  const account = await linkSimulatedBroker(getStackContext(), user.userId, 'kite');
  await signIn(page, user);
  await getButton(page, 'Profile').click();
  await getButton(page, 'Unlink').click();
  await getButton(page, 'Unlink broker').click();

  await expect(getVisibleText(page, 'Not linked')).toBeVisible();
  const { activeSessionCount } = await createBrokerControl(getServiceUrl('broker')).readAccount(
    account,
  );
  expect(activeSessionCount).toBe(0);
});
