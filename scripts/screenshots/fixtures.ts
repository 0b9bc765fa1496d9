import { test as baseTest, type ConsoleMessage, expect } from '@playwright/test';

export const SIMULATED_ERROR_MESSAGE = 'Simulated failure';

/** Chromium and the Firestore SDK log each request that a scenario blocks or has refused. */
const NETWORK_LOG_PATTERN = /Failed to load resource|@firebase\/firestore/;

function isWarningOrError(message: ConsoleMessage): boolean {
  return message.type() === 'warning' || message.type() === 'error';
}

function isUnexpectedLog(text: string): boolean {
  return !NETWORK_LOG_PATTERN.test(text) && !text.includes(SIMULATED_ERROR_MESSAGE);
}

/** Installs a controllable clock, and fails a scenario whose page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const logTexts: string[] = [];
    page.on('pageerror', (error) => logTexts.push(error.message));
    page.on('console', (message) => {
      if (isWarningOrError(message)) logTexts.push(message.text());
    });
    await page.clock.install();

    await runTest(page);

    expect([...new Set(logTexts.filter(isUnexpectedLog))], 'console output').toEqual([]);
  },
});
