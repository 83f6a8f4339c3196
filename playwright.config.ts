import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { APP_URL } from './test/stack/appUrl';
import { launchOptions } from './test/stack/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/stack/playwrightSetup.ts',
  fullyParallel: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  retries: 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { baseURL: APP_URL, launchOptions: launchOptions(), screenshot: 'only-on-failure' },
});
