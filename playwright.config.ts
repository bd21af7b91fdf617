import { defineConfig } from '@playwright/test';

import { getServiceUrl } from './dev/dev-environment';
import { CHROMIUM_ARGS, PHONE_CONTEXT_OPTIONS } from './dev/stack/browser-options';
import { requireChromium } from './dev/stack/prerequisites';

/** These advance the shared clock, or depend on the age of prices, so they run one at a time. */
const MARKET_SPECS = /\/(deployments|orders|scanners|technicals)\.spec/;

export default defineConfig({
  testDir: 'tests/e2e',
  workers: 2,
  projects: [
    { name: 'market', testMatch: MARKET_SPECS, workers: 1 },
    { name: 'research', testIgnore: MARKET_SPECS },
  ],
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
