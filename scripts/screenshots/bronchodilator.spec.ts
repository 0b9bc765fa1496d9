import { LONG_NAME_PATIENT, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';

test('the dose and the wait', async ({ page }) => {
  await signUp(page);
  await addPatient(page, LONG_NAME_PATIENT);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await startTest(page, 'Bronchodilator');
  await recordThreeTrials(page);
  await waitForText(page, 'Start the wait');
  await captureScreen(page, 'bronchodilator-dose');

  await pressButton(page, 'Start the wait');
  await waitForText(page, 'Time until the post test');
  await page.clock.fastForward('04:00');
  await captureScreen(page, 'bronchodilator-wait');
  await pressButton(page, 'Start early');
  await captureScreen(page, 'bronchodilator-early-dialog');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Back');
  await captureScreen(page, 'test-setup-waiting');

  await page.clock.fastForward('11:00');
  await pressButton(page, /Ready.*Maria/);
  // The notification banner covers the header for a few seconds.
  await page.clock.fastForward('00:10');
  await captureScreen(page, 'bronchodilator-ready');

  await pressButton(page, 'End without a post test');
  await pressButton(page, 'End test');
  await waitForText(page, 'Email report');
  await captureScreen(page, 'comparison-incomplete');
});
