import { expect, type Page, test } from '@playwright/test';

import { pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import {
  CHILD_PATIENT,
  pairSpirometer,
  recordThreeTrials,
  selectLungs,
  startTest,
} from '@/test/e2e/support/spirometry';

async function openTestTab(page: Page, patient = {}) {
  await signUp(page);
  await addPatient(page, patient);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
}

test('a new clinician goes from sign-up to a grade A result', async ({ page }) => {
  await openTestTab(page);
  await startTest(page, 'Forced');

  await recordThreeTrials(page);

  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();
});

test('slow spirometry reports the simulated VC of about 4.5 L', async ({ page }) => {
  await openTestTab(page);
  await startTest(page, 'Slow');

  await recordThreeTrials(page);

  await expect(page.getByRole('group', { name: /^VC \(L\), Best 4\.[45]/ })).toBeVisible();
});

test('peak flow reports the simulated PEF of about 500 L/min', async ({ page }) => {
  await openTestTab(page);
  await startTest(page, 'Peak flow');

  await recordThreeTrials(page);

  await expect(
    page.getByRole('group', { name: /^PEF \(L\/min\), Best (49|5[012])\d/ }),
  ).toBeVisible();
});

test('a child reaches grade A after practice blows', async ({ page }) => {
  await openTestTab(page, CHILD_PATIENT);
  await selectLungs(page, 'Child of about 8');
  await page.getByRole('combobox', { name: 'Next blow' }).selectOption({ label: 'Cough' });
  await startTest(page, 'Forced');

  for (const name of [
    'Practise first',
    'Practise again',
    'Keep as trial 1',
    'Start trial 2',
    'Accept and blow again',
    'Accept and finish',
  ]) {
    await pressButton(page, name);
  }

  await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();
});

test('the widest prompt fits a window of 360 x 640', async ({ page }) => {
  await openTestTab(page);
  await startTest(page, 'Forced');
  await page.getByRole('combobox', { name: 'Patient’s language' }).selectOption('nl');
  await page.getByRole('radio', { name: '1x', exact: true }).click();
  await page.setViewportSize({ width: 360, height: 640 });

  await pressButton(page, 'Start trial 1');

  const overflowPx = await page
    .getByRole('heading', { name: 'Helemaal inademen' })
    .evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth);
  expect(overflowPx).toBe(0);
  await expect(page.getByText('Exhaled', { exact: true })).toBeInViewport({ ratio: 1 });
});
