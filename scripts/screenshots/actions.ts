import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/test-logins';
import { confirmRegion, submitSignIn, tapControl } from '@/test/e2e/support/account';

const PAUSE_DELAY_MS = 5_000;

export const LONG_NAME_PATIENT = {
  firstName: 'Maria Magdalena Konstancja',
  lastName: 'Wojciechowska-Brzęczyszczykiewicz',
  patientIdNo: 'PL-2026-0004021',
};

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function signInToSeededAccount(page: Page): Promise<void> {
  await confirmRegion(page);
  await submitSignIn(page, TEST_LOGINS.investigator);
  await waitForText(page, 'Anouk Bakker');
  await waitForText(page, /^Synced$/);
}

export async function selectRadio(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('radio', { name, exact: true }));
}

export async function selectOption(page: Page, name: string, label: string): Promise<void> {
  await page.getByRole('combobox', { name }).selectOption({ label });
}

export async function toggleSwitch(page: Page, name: string): Promise<void> {
  await page.getByRole('switch', { name }).click();
}

export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
}
