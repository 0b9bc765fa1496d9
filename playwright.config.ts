import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import { getChromiumOptions } from '@/dev/chromium';

const APP_URL = `http://${LOOPBACK_HOST}:${PORTS.metro}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/e2e',
  globalSetup: './test/e2e/support/build-bundle.ts',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: APP_URL,
    launchOptions: getChromiumOptions(),
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    actionTimeout: 60_000,
    // Wide enough for the dev controls to stand beside the app.
    viewport: { width: 1100, height: 844 },
  },
  webServer: {
    // A production build of React loads and renders several times faster.
    command: 'tsx dev/serve.ts --no-dev',
    url: `${APP_URL}/status`,
    timeout: 180_000,
    reuseExistingServer: true,
  },
});
