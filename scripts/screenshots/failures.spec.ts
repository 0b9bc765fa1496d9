import { toggleSwitch, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp, typeText } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';

test('a failed email', async ({ page }) => {
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await startTest(page, 'Peak flow');
  await recordThreeTrials(page);
  await toggleSwitch(page, 'Mail service fails');
  await pressButton(page, 'Email report');
  await pressButton(page, 'Open the verification link');
  await typeText(page, 'Recipient’s email', 'gp@surgery.example');
  await pressButton(page, 'Send report');
  await waitForText(page, /^Failed$/);
  await captureScreen(page, 'result-email-failed');

  await pressButton(page, 'Back');
  await openTab(page, 'Patients');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-problems-email');
});
