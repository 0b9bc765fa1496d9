import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

// Playwright resolves these paths against the directory of this file.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../output/screenshot-failures',
  globalSetup: './build-bundle.ts',
  fullyParallel: true,
  timeout: 300_000,
  // The development build, because only it logs React's warnings.
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, command: 'tsx dev/serve.ts', cwd: '../..' })),
});
