import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { FUNCTION_PARAMETERS } from '@/dev/emulators/function-settings';
import { openTab, pressButton, signUp, typeText, tapControl } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';

test.use({ timezoneId: 'Europe/Warsaw' });

/** Registers a patient in the app, and returns the stand-in's page with that patient selected. */
async function setUpPatient(page: Page) {
  const patientIdNo = randomUUID().slice(0, 8);
  await signUp(page);
  await addPatient(page, { patientIdNo });

  const companionPage = await page.context().newPage();
  await expect(async () => {
    await companionPage.goto(FUNCTION_PARAMETERS.COMPANION_URL);
    const option = companionPage.getByRole('option', { name: patientIdNo });
    const patientId = await option.getAttribute('value', { timeout: 500 });
    await companionPage.goto(`${FUNCTION_PARAMETERS.COMPANION_URL}/?patientId=${patientId}`);
  }).toPass();
  return companionPage;
}

async function listDeliveries(companionPage: Page, sectionName: string) {
  await companionPage.reload();
  return companionPage
    .getByRole('region', { name: sectionName })
    .getByRole('listitem')
    .allInnerTexts();
}

async function sendMessage(page: Page, text: string) {
  await typeText(page, 'Message', text);
  await pressButton(page, /^Send( message)?$/);
}

test('acceptance check 12: a daily 08:00 test reminder is active and delivered to the companion endpoint', async ({
  page,
}) => {
  const companionPage = await setUpPatient(page);

  await pressButton(page, 'Add reminder');
  await tapControl(page.getByRole('radio', { name: 'Test', exact: true }));
  await typeText(page, 'Time', '8:00');
  await typeText(page, 'Message', 'Blow before breakfast');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Test · 08:00' })).toContainText(
    /Every day.*Active.*Delivered/,
  );
  expect(await listDeliveries(companionPage, 'Delivered reminders')).toEqual([
    'Active · test · Every day at 08:00 (Europe/Warsaw) · Blow before breakfast',
  ]);
});

test('a link event removes the "not linked" notice', async ({ page }) => {
  const companionPage = await setUpPatient(page);
  await pressButton(page, 'Chat');
  await expect(page.getByText('Companion app not linked')).toBeVisible();

  await pressButton(companionPage, 'Link companion app');

  await expect(page.getByText('Companion app not linked')).toBeHidden();
});

test('offline messages are delivered once and in order after reconnecting', async ({ page }) => {
  const companionPage = await setUpPatient(page);
  const airplaneMode = page.getByRole('switch', { name: 'Airplane mode' });
  await pressButton(page, 'Chat');
  await airplaneMode.check();
  await sendMessage(page, 'First question');
  await sendMessage(page, 'Second question');
  await expect(page.getByRole('article', { name: 'Will send when online' })).toHaveCount(2);

  await airplaneMode.uncheck();

  await expect(page.getByRole('article', { name: /Delivered$/ })).toHaveCount(2);
  expect(await listDeliveries(companionPage, 'Delivered messages')).toEqual([
    expect.stringContaining('First question'),
    expect.stringContaining('Second question'),
  ]);
});

test("a patient's message arrives as unread", async ({ page }) => {
  const companionPage = await setUpPatient(page);
  await pressButton(companionPage, 'Link companion app');

  await sendMessage(companionPage, 'Much better');

  await openTab(page, 'Chat, 1 unread');
  await expect(page.getByRole('button', { name: /Much better/ })).toContainText('1 unread');
});

test('a home test appears as unsupervised, with its grade', async ({ page }) => {
  const companionPage = await setUpPatient(page);

  await pressButton(companionPage, 'Link companion app');
  await pressButton(companionPage, 'Send home test');

  await pressButton(page, /Forced.*unsupervised/);
  await expect(page.getByText('Unsupervised home test: no clinician')).toBeVisible();
  await expect(page.getByText('FEV1 grade A')).toBeVisible();
});
