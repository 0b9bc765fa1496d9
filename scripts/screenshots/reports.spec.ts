import type { Page } from '@playwright/test';

import { DISCONNECTING_DOMAIN } from '@/dev/mail/mail-catcher';
import { toggleSwitch, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { pressButton, typeText } from '@/test/e2e/support/account';
import { openNewAccountResult } from '@/test/e2e/support/reports';

async function emailReport(page: Page, recipient: string): Promise<void> {
  await typeText(page, 'Recipient’s email', recipient);
  await pressButton(page, 'Send report');
}

test('emails of a result that changes', async ({ page }) => {
  await openNewAccountResult(page, { emailVerified: true });
  await pressButton(page, 'Email report');
  await emailReport(page, 'gp@surgery.example');
  await waitForText(page, /^Sent$/);

  await pressButton(page, 'Email report');
  await captureScreen(page, 'email-report-recent');
  await emailReport(page, `ward@${DISCONNECTING_DOMAIN}`);
  await waitForText(page, /^Unconfirmed$/);
  await captureScreen(page, 'result-email-unconfirmed');

  await toggleSwitch(page, 'Airplane mode');
  await pressButton(page, 'Email report');
  await emailReport(page, 'chest.clinic@hospital.example');
  await typeText(page, 'Comment', 'Good effort.');
  await waitForText(page, /^Not sent$/);
  await toggleSwitch(page, 'Airplane mode');
  await page.getByText('This result changed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'result-email-outdated');

  await pressButton(page, 'Back');
  await page.getByText('Email failed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'patient-email-failed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await waitForText(page, 'chest.clinic@hospital.example');
  await captureScreen(page, 'sync-problems-email');
});
