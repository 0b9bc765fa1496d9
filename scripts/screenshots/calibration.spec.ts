import { pauseClock, selectOption, selectRadio, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, startTest } from '@/test/e2e/support/spirometry';

test('a calibration check', async ({ page }) => {
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await captureScreen(page, 'calibration-row');
  await pressButton(page, /Calibration not checked today/);
  await captureScreen(page, 'calibration-preparation');

  await selectOption(page, 'Syringe check', 'First stroke too fast');
  await selectRadio(page, '1x');
  await pauseClock(page);
  await pressButton(page, 'Start check');
  await page.clock.runFor(8000);
  await captureScreen(page, 'calibration-live');
  await selectRadio(page, '20x');
  await waitForText(page, 'Check passed');
  await captureScreen(page, 'calibration-passed');
  await pressButton(page, 'Done');

  await selectOption(page, 'Syringe check', 'Sensor reads 5% high');
  await pressButton(page, /Calibration checked today/);
  await pressButton(page, 'Start check');
  await waitForText(page, 'What to try next');
  await captureScreen(page, 'calibration-failed');
  await pressButton(page, 'Log');
  await pressButton(page, /Failed/);
  await captureScreen(page, 'calibration-log');
  await pressButton(page, 'Back');

  await selectOption(page, 'Syringe check', 'Command unsupported');
  await pressButton(page, 'Check again');
  await waitForText(page, 'cannot be checked here');
  await captureScreen(page, 'calibration-unsupported');
  await pressButton(page, 'Done');

  await startTest(page, 'Forced');
  await captureScreen(page, 'calibration-failed-dialog');
});
