import { expect, test, type Page } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import { openTab, pressButton, signUp, typeText } from '@/test/e2e/support/account';
import { downloadFile, exportPdf } from '@/test/e2e/support/download';
import { addPatient } from '@/test/e2e/support/patients';
import { readPdf } from '@/test/e2e/support/pdf';
import { openNewAccountResult } from '@/test/e2e/support/reports';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';

async function findCaughtMessages(page: Page, senderEmail: string) {
  const inbox = await page.context().newPage();
  await inbox.goto(`http://${LOOPBACK_HOST}:${PORTS.mailInbox}`);
  return inbox.getByRole('article').filter({ hasText: senderEmail });
}

test('acceptance check 8: the PDF has the patient ID, parameter table, grade and curves', async ({
  page,
}) => {
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await startTest(page, 'Forced');
  await recordThreeTrials(page);

  const { pageTexts, curveCount } = await readPdf(await exportPdf(page));

  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain('Patient ID 40217');
  expect(pageTexts[0]).toMatch(/Best Pred LLN z % FVC L \d\.\d\d .* FEV1 L \d\.\d\d /);
  expect(pageTexts[0]).toContain('FEV1 grade A · FVC grade A');
  expect(curveCount).toBe(6);
});

test('an unverified clinician cannot send until the link is opened', async ({ page }) => {
  await openNewAccountResult(page, { emailVerified: false });
  await pressButton(page, 'Email report');
  await expect(page.getByText('Verify your email address')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send report' })).toBeDisabled();

  await pressButton(page, 'Open the verification link');

  await expect(page.getByRole('button', { name: 'Send report' })).toBeEnabled();
});

test('acceptance check 9: a failed email shows Retry, which delivers the exported PDF', async ({
  page,
}) => {
  const { email: senderEmail } = await openNewAccountResult(page, { emailVerified: true });
  const exportedPdf = await exportPdf(page);
  const failSwitch = page.getByRole('switch', { name: 'Mail service fails' });
  await failSwitch.click();
  await pressButton(page, 'Email report');
  await typeText(page, 'Recipient’s email', 'gp@surgery.example');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();

  await failSwitch.click();
  await expect(failSwitch).not.toBeChecked();
  await pressButton(page, 'Retry sending to gp@surgery.example');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  const messages = await findCaughtMessages(page, senderEmail);
  const attachment = await downloadFile(messages.getByRole('link'));
  expect(attachment.equals(exportedPdf)).toBe(true);
});

test('a support message written offline is mailed once online', async ({ page }) => {
  const { email } = await signUp(page);
  await page.getByRole('switch', { name: 'Airplane mode' }).click();
  await openTab(page, 'Settings');
  await pressButton(page, /Contact support/);
  await typeText(page, 'Subject', 'Pairing');
  await typeText(page, 'Message', 'The spirometer is not listed.');
  await pressButton(page, 'Send message');
  await expect(page.getByText('will send when online')).toBeVisible();

  await page.getByRole('switch', { name: 'Airplane mode' }).click();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(await findCaughtMessages(page, email)).toContainText(
    'The spirometer is not listed.',
  );
});
