import { toggleSwitch, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { SIMULATED_ERROR_MESSAGE, test } from '@/scripts/screenshots/fixtures';
import {
  confirmRegion,
  createLogin,
  pressButton,
  signUp,
  submitSignIn,
} from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';

test('before sign-in', async ({ page }) => {
  await page.goto('/');
  await waitForText(page, 'Before you start');
  await captureScreen(page, 'region');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'region-invalid');
  await pressButton(page, 'Instructions for use');
  await captureScreen(page, 'region-instructions');

  await confirmRegion(page);
  await captureScreen(page, 'sign-in');
  await submitSignIn(page, createLogin());
  await waitForText(page, 'The email or password is incorrect.');
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'reset-password');
  await pressButton(page, 'Back to sign in');

  await pressButton(page, 'Create an account');
  await captureScreen(page, 'sign-up');
  await pressButton(page, 'Create account');
  await toggleSwitch(page, 'Airplane mode');
  await captureScreen(page, 'sign-up-invalid-offline');
});

test('a missing database key', async ({ page }) => {
  await signUp(page);
  await addPatient(page);
  await page.evaluate(() => {
    const keyNames = Object.keys(localStorage).filter((name) => name.startsWith('database-key'));
    keyNames.forEach((name) => localStorage.removeItem(name));
  });
  await page.reload();
  await waitForText(page, 'Your records cannot be opened');
  await captureScreen(page, 'storage-error');
});

test('a render error', async ({ page }) => {
  await signUp(page);
  await addPatient(page);
  // The reminder form reads the time zone while it renders.
  await page.evaluate((message) => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error(message);
    };
  }, SIMULATED_ERROR_MESSAGE);
  await pressButton(page, 'Add reminder');
  await waitForText(page, 'Something went wrong');
  await captureScreen(page, 'recovery');
});
