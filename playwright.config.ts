import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './e2e/support/chromium';
import { E2E_API_PORT, E2E_APP_URL } from './scripts/lib/e2e-config';

export default defineConfig({
  outputDir: `test-results/${E2E_API_PORT}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Tests share one fake carrier, and a fault that one test injects would reach the others.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: E2E_APP_URL,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.bench.ts', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
    },
  ],
  webServer: {
    command: 'npm run --silent e2e:stack',
    url: E2E_APP_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
