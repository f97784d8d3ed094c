import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './support/chromium.js';

export default defineConfig({
  globalSetup: './support/startSystem.js',
  outputDir: '../../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
