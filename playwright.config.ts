import { defineConfig } from '@playwright/test';

import { getServiceUrl } from './dev/dev-environment';
import { CHROMIUM_ARGS, PHONE_CONTEXT_OPTIONS } from './dev/stack/browser-options';
import { requireChromium } from './dev/stack/prerequisites';

export default defineConfig({
  testDir: 'tests/e2e',
  // The tests share one clock, and some of them advance it.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: getServiceUrl('app'),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: requireChromium(), args: CHROMIUM_ARGS },
  },
});
