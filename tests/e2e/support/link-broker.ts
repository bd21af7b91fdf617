import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { BROKER_NAMES, type BrokerId } from '@candlewright/core/market';

import { getButton, getField } from './actions';

/** Returns the popup that shows the simulated consent page. `page` must be on Broker Link. */
export async function openConsentPage(page: Page, broker: BrokerId) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, `Link ${BROKER_NAMES[broker]}`).click();
  return popupPromise;
}

/** Without `clientId`, authorises a new simulated account. Returns the client id that was used. */
export async function grantConsent(consentPage: Page, clientId = `SIM${randomInt(1e6, 1e7)}`) {
  await getField(consentPage, 'Client ID').fill(clientId);
  await getButton(consentPage, 'Authorise').click();
  return clientId;
}

/** Links from Broker Link, waits until the app has left it, and returns the simulated account. */
export async function linkBroker(page: Page, broker: BrokerId, existingClientId?: string) {
  const clientId = await grantConsent(await openConsentPage(page, broker), existingClientId);
  await expect(page).not.toHaveURL(/link-broker/);
  return { broker, clientId };
}
