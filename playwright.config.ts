import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  // The Functions emulator starts one process per concurrent request.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
