import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  // Without a GPU one browser keeps two cores busy, and a starved one misreads gestures.
  workers: 1,
  // Gestures are told apart by real time, which one stalled frame can upset. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
