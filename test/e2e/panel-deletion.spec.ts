import { expect, test, type Page } from '@playwright/test';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { pressButton, typeText } from '@/test/e2e/support/account';
import { createAccountWithPatients, signInToPanel } from '@/test/e2e/support/panel';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';

async function submitDeletion(page: Page, password: string) {
  await typeText(page, 'Password', password);
  await pressButton(page, 'Delete my account and data');
}

test('deletes the account from the web route', async ({ page }) => {
  const { email, password } = await createAccountWithPatients([{}]);
  await signInToPanel(page, { email, password }, '/delete-account');

  await submitDeletion(page, password);

  await expect(page.getByRole('heading', { name: 'Deletion requested' })).toBeVisible();
  const { auth } = createEmulatorConnection();
  await expect
    .poll(() => signInWithEmailAndPassword(auth, email, password).catch(({ code }) => code))
    .toBe('auth/user-not-found');
});

test('refuses deletion with a wrong password', async ({ page }) => {
  await signInToPanel(page, await createAccountWithPatients([]), '/delete-account');

  await submitDeletion(page, 'wrong password');

  await expect(page.getByRole('alert')).toHaveText('The email or password is incorrect.');
});
