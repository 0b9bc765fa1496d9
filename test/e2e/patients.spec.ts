import { expect, test } from '@playwright/test';

import { openTab, pressButton, signUp, typeText, tapControl } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await addPatient(page);
});

test('opens a recorded session from its point on the trend', async ({ page }) => {
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await startTest(page, 'Forced');
  await recordThreeTrials(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Patients');
  const marker = page.getByRole('img', { name: /^FEV1 trend with 1 result/ }).locator('circle');

  // The chart's container receives the presses, so Playwright's hit target check is skipped.
  await marker.dblclick({ force: true });

  await expect(page.getByRole('heading', { name: 'Forced spirometry' })).toBeVisible();
});

test('logs symptoms and shows them on the patient', async ({ page }) => {
  await pressButton(page, 'Add symptoms');

  await typeText(page, 'Date', '5.1.2026');
  await tapControl(
    page.getByRole('radiogroup', { name: 'Cough' }).getByRole('radio', { name: 'Moderate' }),
  );
  await typeText(page, 'Note (optional)', 'Worse at night');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: '5 Jan 2026 Cough 2 Dyspnoea 0 Wheeze 0 Worse at night' }),
  ).toBeVisible();
});
