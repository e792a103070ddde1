import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './tests/support/browser/chromium';

export default defineConfig({
  testDir: 'tests/acceptance',
  globalSetup: './tests/support/browser/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
