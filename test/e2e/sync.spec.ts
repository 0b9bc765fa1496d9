import { expect, test, type Page } from '@playwright/test';

import { PORTS } from '@/dev/addresses';
import { openTab, pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';

/** The phone reports a connection but cannot reach Firestore, as behind a captive portal. */
async function blockFirestore(page: Page) {
  await page.route(
    ({ port }) => port === String(PORTS.firestore),
    (route) => route.abort(),
  );
}

test('a failed upload is shown, and succeeds once the server is reachable', async ({ page }) => {
  await blockFirestore(page);
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'Back');
  await expect(page.getByText('2 changes could not be uploaded')).toBeVisible();

  await pressButton(page, 'Retry now');
  await page.unrouteAll();

  await expect(page.getByText('Synced', { exact: true })).toBeVisible({ timeout: 70_000 });
});

test('a deletion request survives a restart and is sent later', async ({ page }) => {
  await signUp(page);
  await blockFirestore(page);
  await openTab(page, 'Settings');
  await pressButton(page, /Request data deletion/);
  await pressButton(page, 'Delete my account and data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('the server could not be reached')).toBeVisible();

  await page.reload();
  await expect(page.getByText('the server could not be reached')).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByText('Your request was received')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByText('Welcome back')).toBeVisible();
});
