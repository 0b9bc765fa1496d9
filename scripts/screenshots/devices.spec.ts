import { selectOption, toggleSwitch, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp } from '@/test/e2e/support/account';

test('device pairing', async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /Devices/);
  await waitForText(page, 'Simulated oximeter');
  await captureScreen(page, 'pairing');

  await selectOption(page, 'Connection result', 'No answer');
  await pressButton(page, 'Connect to Simulated spirometer');
  await waitForText(page, 'Could not connect');
  await captureScreen(page, 'pairing-error');

  await selectOption(page, 'Connection result', 'Success');
  await toggleSwitch(page, 'Calibration overdue');
  await pressButton(page, 'Connect to Simulated spirometer');
  await waitForText(page, 'Calibration check overdue');
  await captureScreen(page, 'pairing-connected');

  await selectOption(page, 'Adapter state', 'Permission denied');
  await captureScreen(page, 'pairing-permission-denied');
});
