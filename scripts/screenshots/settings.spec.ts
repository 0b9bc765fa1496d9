import { toggleSwitch, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp, typeText } from '@/test/e2e/support/account';

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Settings');
});

test('settings and help', async ({ page }) => {
  await captureScreen(page, 'settings');

  await pressButton(page, /PDF header/);
  await captureScreen(page, 'report-header');
  await pressButton(page, /^(Back|Close)$/);

  await pressButton(page, /Instructions for use/);
  await captureScreen(page, 'instructions');
  await pressButton(page, 'Back');

  await pressButton(page, /Contact support/);
  await captureScreen(page, 'support');
  await toggleSwitch(page, 'Airplane mode');
  await typeText(page, 'Subject', 'Pairing');
  await typeText(page, 'Message', 'The spirometer is not listed.');
  await pressButton(page, 'Send message');
  await waitForText(page, 'will send when online');
  await captureScreen(page, 'support-offline');
});

test('sign-out and account deletion', async ({ page }) => {
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-dialog');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Request data deletion/);
  await captureScreen(page, 'delete-account');
  await toggleSwitch(page, 'Airplane mode');
  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'delete-account-dialog');
  await pressButton(page, 'Delete everything');
  await waitForText(page, 'Your request is saved');
  await captureScreen(page, 'deletion-offline');
});
