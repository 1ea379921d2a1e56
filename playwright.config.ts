import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 6),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    // Each test has fresh storage, and would store the whole app in it. offline.spec.ts allows them.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
