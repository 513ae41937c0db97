import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './tools/harness/browser';
import { PINNED_TODAY } from './tools/harness/server';

// At these hours the local date is not the UTC date, which shows up code that confuses the two.
const losAngeles = { timezoneId: 'America/Los_Angeles', now: `${PINNED_TODAY}T20:00:00-08:00` };
const auckland = { timezoneId: 'Pacific/Auckland', now: `${PINNED_TODAY}T08:00:00+13:00` };

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'los-angeles', use: losAngeles },
    { name: 'auckland', use: auckland, testMatch: 'acceptance/*.spec.ts' },
  ],
});
