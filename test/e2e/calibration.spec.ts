import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import { readPdf } from '@/test/e2e/support/pdf';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';

async function runCheck(page: Page, syringeLabel: string) {
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await page.getByRole('combobox', { name: 'Syringe check' }).selectOption({ label: syringeLabel });
  await pressButton(page, /Calibration not checked today/);
  await pressButton(page, 'Start check');
}

async function exportReportText(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export PDF'),
  ]);
  return (await readPdf(await readFile(await download.path()))).pageTexts.join(' ');
}

test('a passed check is printed in the report', async ({ page }) => {
  await runCheck(page, 'Correct sensor');
  await pressButton(page, 'Done');
  await expect(page.getByText('Calibration checked today')).toBeVisible();

  await startTest(page, 'Forced');
  await recordThreeTrials(page);

  expect(await exportReportText(page)).toContain('Checked that day');
});

test('a failed check is a notice in the report', async ({ page }) => {
  await runCheck(page, 'Sensor reads 5% high');
  await expect(page.getByRole('heading', { name: 'Check failed' })).toBeVisible();
  await pressButton(page, 'Back');

  await startTest(page, 'Forced');
  await pressButton(page, 'Test anyway');
  await recordThreeTrials(page);

  expect(await exportReportText(page)).toContain('had failed its last calibration check');
});
