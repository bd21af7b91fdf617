import type { Page } from '@playwright/test';

import { getButton, getVisibleText } from './actions';

/** Until the price has loaded, Submit asks once more. */
export async function waitForTicketPrice(page: Page) {
  await getVisibleText(page, 'Order value').locator('..').getByText('₹').waitFor();
}

export async function submitTicket(page: Page) {
  await waitForTicketPrice(page);
  await getButton(page, /^Submit/).click();
}
