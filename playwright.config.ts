import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/findChromium.ts';

// The defaults differ from those of `npm run dev`. Set APP_PORT to test a running preview.
const APP_PORT = process.env.APP_PORT || '8090';
const PORT = process.env.PORT || '3090';
const baseURL = `http://localhost:${APP_PORT}`;

export default defineConfig({
  projects: [
    { name: 'chromium', testDir: 'test/chromium' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  globalSetup: './test/support/browser/warmUpBundler.ts',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node test/support/browser/startPreview.ts',
    url: `${baseURL}/status`,
    env: { APP_PORT, PORT },
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
