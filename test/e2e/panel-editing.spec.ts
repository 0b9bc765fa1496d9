import { expect, test, type Page } from '@playwright/test';

import { pressButton, typeText } from '@/test/e2e/support/account';
import {
  createAccountWithPatients,
  followLink,
  getListRows,
  PANEL_URL,
  signInToPanel,
} from '@/test/e2e/support/panel';

async function signInWithOnePatient(page: Page) {
  await signInToPanel(page, await createAccountWithPatients([{ lastName: 'Nowak' }]));
}

async function typeNewLastName(page: Page) {
  await signInWithOnePatient(page);
  await followLink(page, 'Marta Nowak');
  await followLink(page, 'Edit patient');
  await typeText(page, 'Last name', 'Kowalska');
}

test('adds a patient typed with a decimal comma and a dotted date', async ({ page }) => {
  await signInToPanel(page, await createAccountWithPatients([]), '/patients/new');
  await typeText(page, 'First name', 'Jonas');
  await typeText(page, 'Last name', 'Keller');
  await typeText(page, 'Patient ID number', '40188');
  await page.getByLabel('Sex at birth').selectOption({ label: 'Male' });
  await typeText(page, 'Date of birth', '1.11.2017');
  await page.getByLabel('Ethnicity group').selectOption({ label: 'Caucasian' });
  await typeText(page, 'Height in cm', '134,5');
  await page.getByLabel('Cystic fibrosis').check();

  await pressButton(page, 'Save');

  await expect(page.getByText('ID 40188 · Born 1 Nov 2017 · Male · 134.5 cm')).toBeVisible();
  await expect(page.getByText('Cystic fibrosis')).toBeVisible();
});

test('keeps the typed text after a failed save, and saves it on the next attempt', async ({
  page,
  context,
}) => {
  await typeNewLastName(page);
  await context.setOffline(true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Not saved.');

  await context.setOffline(false);
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Marta Kowalska' })).toBeVisible();
});

test('asks before leaving an edited form', async ({ page }) => {
  await typeNewLastName(page);

  await followLink(page, 'Recent sessions');
  await pressButton(page, 'Keep editing');

  await expect(page.getByLabel('Last name')).toHaveValue('Kowalska');
});

test('reports the lost connection, not an empty list, while offline', async ({ page, context }) => {
  await signInWithOnePatient(page);
  await context.setOffline(true);

  await followLink(page, 'Recent sessions');

  await expect(page.getByText('Waiting for a connection')).toBeVisible();
});

test('skips and reports a malformed patient', async ({ page }) => {
  const login = await createAccountWithPatients([{ lastName: 'Nowak' }, { email: 'marta@clinic' }]);

  await signInToPanel(page, login);

  await expect(page.getByText('1 record could not be read')).toBeVisible();
  await expect(getListRows(page)).toHaveCount(1);
});

test('recovers from a render error', async ({ page }) => {
  await signInWithOnePatient(page);
  await expect(getListRows(page)).toHaveCount(1);
  // The patient's page formats a date of birth while it renders.
  await page.evaluate(
    "addEventListener('click', () => (Date.prototype.getFullYear = undefined), { capture: true })",
  );
  await followLink(page, 'Marta Nowak');
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await followLink(page, 'Back to Patients');

  await expect(getListRows(page)).toHaveText([/Marta Nowak/]);
});

test('shows no patient after Sign out and Back', async ({ page }) => {
  await signInWithOnePatient(page);
  await followLink(page, 'Marta Nowak');
  await pressButton(page, 'Sign out');
  await page.waitForURL(PANEL_URL);

  await page.goBack();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signs out after 15 minutes without input', async ({ page }) => {
  await page.clock.install();
  await signInWithOnePatient(page);

  await page.clock.fastForward('15:10');

  await expect(page.getByText('You were signed out after 15 minutes')).toBeVisible();
});

test('sends a password reset link', async ({ page }) => {
  const { email } = await createAccountWithPatients([]);
  await page.goto(PANEL_URL);
  await typeText(page, 'Email', email);

  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send reset link');

  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();
});
