import { defineConfig } from '@playwright/test';
import { browserOptions } from './e2e/support/chromium.js';

const use = {
  viewport: { width: 390, height: 800 },
  launchOptions: browserOptions(),
  screenshot: 'only-on-failure',
  actionTimeout: 30_000,
};

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use,
  projects: [
    { name: 'export', testMatch: 'exportWeb.setup.js', timeout: 900_000 },
    { name: 'web', testIgnore: 'phone*', dependencies: ['export'], fullyParallel: true },
    { name: 'phone', testMatch: 'phone*.spec.js' },
  ],
});
