import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import { getChromiumOptions } from '@/dev/chromium';

const APP_URL = `http://${LOOPBACK_HOST}:${PORTS.metro}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/e2e',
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
    command: 'tsx dev/serve.ts --production',
    url: APP_URL,
    timeout: 480_000,
    reuseExistingServer: true,
  },
});
