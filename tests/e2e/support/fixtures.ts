import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { createStackUser, type StackUser } from '../../../dev/seed/stack-user';

interface Fixtures {
  /** A new trial user, not yet signed in. */
  user: StackUser;
  checkPageHealth: undefined;
}

// Chromium logs each refused or failed request, and the app shows those failures itself.
const NETWORK_LOG_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore backend/;

export async function expectAccessible(page: Page) {
  // Retried, because contrast is measured wrongly while a sheet or toast is fading.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousFindings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(seriousFindings).toEqual([]);
  }).toPass({ timeout: 20_000 });
}

/** Each test also fails on a console error, and on a serious axe finding on its last screen. */
export const test = base.extend<Fixtures>({
  user: async ({}, provide) => provide(await createStackUser()),
  checkPageHealth: [
    async ({ page }, provide, testInfo) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      // Against `npm run dev`, Fast Refresh would otherwise reload the page in the middle of a test.
      await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
      await provide(undefined);
      expect(errors).toEqual([]);
      if (testInfo.status === 'passed' && page.url() !== 'about:blank')
        await expectAccessible(page);
    },
    { auto: true },
  ],
});

export { expect };
