import { expect, test } from '@playwright/test';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import {
  confirmRegion,
  createLogin,
  pressButton,
  signUp,
  submitSignIn,
  typeText,
} from '@/test/e2e/support/account';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';

async function createAccount() {
  const login = createLogin();
  await createUserWithEmailAndPassword(
    createEmulatorConnection().auth,
    login.email,
    login.password,
  );
  return login;
}

test('shows an error for a wrong password', async ({ page }) => {
  const { email } = await createAccount();
  await confirmRegion(page);

  await submitSignIn(page, { email, password: 'wrong-password' });

  await expect(page.getByText('The email or password is incorrect.')).toBeVisible();
});

test('sends a password reset link to an address typed with capitals and spaces', async ({
  page,
}) => {
  const { email } = await createAccount();
  await confirmRegion(page);

  await pressButton(page, 'Forgot your password?');
  await typeText(page, 'Email', ` ${email.toUpperCase()} `);
  await pressButton(page, 'Send reset link');

  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();
});

test('confirms a password reset for an unknown address like any other', async ({ page }) => {
  const { email } = createLogin();
  await confirmRegion(page);

  await pressButton(page, 'Forgot your password?');
  await typeText(page, 'Email', email);
  await pressButton(page, 'Send reset link');

  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();
});

test('stays signed in after a restart', async ({ page }) => {
  await signUp(page);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Patients' })).toBeVisible();
});
