import { expect, test } from '@playwright/test';

import { pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
});

test('a new clinician goes from sign-up to a grade A result', async ({ page }) => {
  await startTest(page, 'Forced');

  await recordThreeTrials(page);

  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();
});

test('slow spirometry reports the simulated VC of about 4.5 L', async ({ page }) => {
  await startTest(page, 'Slow');

  await recordThreeTrials(page);

  await expect(page.getByRole('group', { name: /^VC \(L\), Best 4\.[45]/ })).toBeVisible();
});

test('peak flow reports the simulated PEF of about 500 L/min', async ({ page }) => {
  await startTest(page, 'Peak flow');

  await recordThreeTrials(page);

  await expect(
    page.getByRole('group', { name: /^PEF \(L\/min\), Best (49|5[012])\d/ }),
  ).toBeVisible();
});
