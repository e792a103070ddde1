import { defineConfig } from '@playwright/test';

import acceptanceConfig from '../../playwright.config';

export default defineConfig(acceptanceConfig, {
  testDir: '.',
  globalSetup: '../support/browser/globalSetup.ts',
  timeout: 240_000,
  projects: [
    { name: 'states', testMatch: '*.spec.ts' },
    { name: 'docs', testMatch: 'docsImages.ts' },
  ],
});
