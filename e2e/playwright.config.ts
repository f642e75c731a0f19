import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, DATABASE_NAME, MEDIA_PORT } from './support/addresses';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    // Differs from the zones of the stores and the server.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: `go -C ../server run ./dev -database ${DATABASE_NAME} -empty`,
      url: `${API_URL}/readyz`,
      // The fixtures upload to the fake S3 server, and an emptied database must not meet an earlier run's jobs.
      env: {
        DEV_API_PORT: String(API_PORT),
        DEV_MEDIA_PORT: String(MEDIA_PORT),
        DEV_APP_PORT: String(APP_PORT),
        S3_ENDPOINT: '',
        REDIS_URL: '',
      },
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      timeout: 600_000,
    },
    { command: `npx sirv ../dev/dist-web --single --dev --quiet --host 127.0.0.1 --port ${APP_PORT}`, url: APP_URL },
  ],
});
