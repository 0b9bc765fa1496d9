import { signInToSeededAccount, toggleSwitch, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { pressButton } from '@/test/e2e/support/account';
import { openPatient } from '@/test/e2e/support/patients';

test.beforeEach(async ({ page }) => {
  await signInToSeededAccount(page);
  await page.getByPlaceholder('Name or patient ID').fill('Nowak');
  await openPatient(page);
});

test('a forced result, its report and its correction', async ({ page }) => {
  await pressButton(page, /Forced.*Today/);
  await waitForText(page, 'Mild obstruction');
  await captureScreen(page, 'result');

  await pressButton(page, 'Email report');
  await captureScreen(page, 'email-report');
  await toggleSwitch(page, 'Airplane mode');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'email-report-invalid-offline');
  await pressButton(page, 'Close');

  await pressButton(page, 'Correct details');
  await captureScreen(page, 'correct-details');
});

test('the other result types', async ({ page }) => {
  await pressButton(page, 'Show earlier sessions');

  for (const [name, sessionLabel, expectedText] of [
    ['comparison', /Bronchodilator/, 'Pre test result'],
    ['oximetry', /Sit-to-stand/, 'Desaturation on exertion'],
    ['result-spot-check', /Oximetry|Spot/, 'Mean SpO2 meets the target'],
    ['result-peak-flow', /Peak flow/, 'PEF is the highest'],
    ['result-slow', /Slow/, 'VC is the largest'],
    ['result-unsupervised', /unsupervised/, 'Unsupervised home test'],
  ] as const) {
    await pressButton(page, sessionLabel);
    await waitForText(page, expectedText);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});
