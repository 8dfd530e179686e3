import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/e2e/chromium';
import { API_URL } from './test/e2e/stack';

// The tests build the release and serve it, unless E2E_BASE_URL names a running `npm run dev`.
const running = process.env.E2E_BASE_URL;
const baseURL = running ?? API_URL;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    serviceWorkers: 'block',
    launchOptions,
  },
  webServer: running
    ? undefined
    : {
        command: 'tsx test/e2e/serve.ts',
        url: `${baseURL}/health`,
        timeout: 120_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
});
