import { TEST_LOGINS } from '@/dev/test-logins';
import { selectOption, waitForText } from '@/scripts/screenshots/actions';
import { capturePanelPage } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { pressButton } from '@/test/e2e/support/account';
import { signInToPanel } from '@/test/e2e/support/panel';

test('the CSV export', async ({ page }) => {
  await signInToPanel(page, TEST_LOGINS.investigator, '/export');
  await selectOption(page, 'Study code', 'AIRE-2');
  // A route handler that never responds keeps the export in progress.
  await page.route('**/exportSessions', () => {});
  await pressButton(page, 'Prepare files');
  await waitForText(page, 'sessions checked');
  await capturePanelPage(page, 'panel-export-progress');

  await pressButton(page, 'Cancel');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Prepare files');
  await waitForText(page, 'The files are ready');
  await capturePanelPage(page, 'panel-export');
});
