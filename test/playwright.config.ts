import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './browser/chromium';

export default defineConfig({
  testDir: 'browser',
  globalSetup: './browser/certificate.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000 },
});
