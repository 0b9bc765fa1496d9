import { expect, type Page } from '@playwright/test';

import { pressButton, tapControl } from '@/test/e2e/support/account';

type TestType = 'Forced' | 'Bronchodilator' | 'Slow' | 'Peak flow';

export const CHILD_PATIENT = {
  firstName: 'Zosia',
  dob: `01/01/${new Date().getFullYear() - 8}`,
  heightCm: '130',
};

/** Starts and ends on the Test tab. It also sets the simulator to its fastest playback. */
export async function pairSpirometer(page: Page) {
  await tapControl(
    page.getByRole('radiogroup', { name: 'Playback speed' }).getByRole('radio', { name: '20x' }),
  );
  await pressButton(page, /Spirometer not paired/);
  await pressButton(page, 'Connect to Simulated spirometer');
  await pressButton(page, 'Back to the test');
  await expect(page.getByRole('button', { name: /Spirometer connected/ })).toBeVisible();
}

export async function selectLungs(page: Page, label: string) {
  await page.getByRole('combobox', { name: 'Lungs' }).selectOption({ label });
}

/** Goes from the Test tab, with a patient selected, to the "Start trial 1" button. */
export async function startTest(page: Page, testType: TestType) {
  await tapControl(page.getByRole('radio', { name: testType, exact: true }));
  await pressButton(page, 'Continue');
  if (testType === 'Forced' || testType === 'Bronchodilator')
    await pressButton(page, 'None apply, continue');
}

/** Accepts three trials, which finishes the session. */
export async function recordThreeTrials(page: Page) {
  await pressButton(page, 'Start trial 1');
  await pressButton(page, 'Accept and blow again');
  await pressButton(page, 'Accept and blow again');
  await pressButton(page, 'Accept and finish');
}

/** Advances a paused clock in steps shorter than any prompt. */
export async function runClockUntilPrompt(page: Page, name: string) {
  while (!(await page.getByRole('heading', { name, exact: true }).isVisible())) {
    await page.clock.runFor(160);
  }
}
