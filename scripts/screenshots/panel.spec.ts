import { TEST_LOGINS } from '@/dev/test-logins';
import { waitForText } from '@/scripts/screenshots/actions';
import { capturePanelPage } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { pressButton } from '@/test/e2e/support/account';
import { followLink, PANEL_URL, signInToPanel } from '@/test/e2e/support/panel';

test('the panel of a clinic with patients', async ({ page }) => {
  await signInToPanel(page, TEST_LOGINS.investigator, '/sessions');
  await waitForText(page, 'Marta Nowak');
  await capturePanelPage(page, 'panel-sessions');
  await followLink(page, 'Patients');
  await waitForText(page, 'Inês Sousa');
  await capturePanelPage(page, 'panel');
  await followLink(page, 'Marta Nowak');
  await waitForText(page, 'Sit-to-stand');
  await capturePanelPage(page, 'panel-patient');

  for (const [name, linkName, expectedText] of [
    ['panel-result', 'Forced', 'Mild obstruction'],
    ['panel-comparison', 'Post-bronchodilator', '; significant response'],
    ['panel-oximetry', 'Sit-to-stand', 'Desaturation on exertion'],
    ['panel-patient-form', 'Edit patient', 'Identity'],
  ]) {
    await followLink(page, linkName);
    await page.getByRole('heading', { name: expectedText }).waitFor();
    await capturePanelPage(page, name);
    await page.goBack();
  }
});

test('the change between tests in the panel', async ({ page }) => {
  await signInToPanel(page, TEST_LOGINS.investigator);
  await followLink(page, 'Søren Østergaard');
  await waitForText(page, 'Normal range');
  await capturePanelPage(page, 'panel-patient-decline');
  await followLink(page, 'Forced');
  await waitForText(page, 'The previous comparable test');
  await capturePanelPage(page, 'panel-result-decline');
});

test('account deletion in the panel', async ({ page }) => {
  await signInToPanel(page, TEST_LOGINS.empty, '/delete-account');
  await capturePanelPage(page, 'panel-delete-account');
  await page.goto(`${PANEL_URL}/delete-account/requested`);
  await waitForText(page, 'Deletion requested');
  await capturePanelPage(page, 'panel-deletion-requested');
});

test('the panel of a new clinic', async ({ page, context }) => {
  await page.goto(PANEL_URL);
  await waitForText(page, 'Online panel');
  await capturePanelPage(page, 'panel-sign-in');
  await pressButton(page, 'Forgot your password?');
  await capturePanelPage(page, 'panel-reset-password');

  await signInToPanel(page, TEST_LOGINS.empty, '/unknown');
  await capturePanelPage(page, 'panel-not-found');
  await followLink(page, 'Go to Patients');
  await waitForText(page, 'No patients yet');
  await capturePanelPage(page, 'panel-empty');

  await context.setOffline(true);
  await followLink(page, 'Recent sessions');
  await waitForText(page, 'Waiting for a connection');
  await capturePanelPage(page, 'panel-offline');
});
