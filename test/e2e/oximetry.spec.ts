import { expect, test } from '@playwright/test';

import { pressButton, signUp, typeText, tapControl } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';

test('a 30 s spot check ends on its result', async ({ page }) => {
  await page.clock.install();
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await tapControl(page.getByRole('radio', { name: 'Oximetry' }));
  await pressButton(page, 'Continue');
  await pressButton(page, /Oximeter not paired/);
  await pressButton(page, 'Connect to Simulated oximeter');
  await pressButton(page, 'Back to the test');

  await typeText(page, 'Duration', '30');
  await pressButton(page, 'Start');
  await expect(page.getByLabel(/^SpO2 9[6-8]%$/)).toBeVisible();
  await page.clock.runFor(35_000);

  await expect(page.getByText('Mean SpO2 was 97%; the target is 94–98%.')).toBeVisible();
  await expect(page.getByText('Signal good · 100% valid')).toBeVisible();
  await expect(page.getByText('Time recorded').locator('..')).toContainText('30 s');
});
