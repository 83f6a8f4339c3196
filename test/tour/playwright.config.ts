import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../../test-results',
  globalSetup: '../stack/playwrightSetup.ts',
  timeout: 0,
  use: { deviceScaleFactor: 1.5 },
});
