import type { BrowserContextOptions } from '@playwright/test';

export const CHROMIUM_ARGS: string[] = ['--disable-gpu', '--disable-quic'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  colorScheme: 'dark',
  // Far from exchange time, so that any use of the device's zone shows.
  timezoneId: 'America/Los_Angeles',
} satisfies BrowserContextOptions;
