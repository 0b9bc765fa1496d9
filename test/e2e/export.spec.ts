import { expect, test, type Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/test-logins';
import { pressButton } from '@/test/e2e/support/account';
import { downloadFile } from '@/test/e2e/support/download';
import { PANEL_URL, signInToPanel } from '@/test/e2e/support/panel';

/** No cell of the seeded clinic needs quotes. */
async function downloadRows(page: Page, name: string) {
  const bytes = await downloadFile(page.getByRole('button', { name }));
  const lines = new TextDecoder().decode(bytes).split('\r\n');
  const [columns, ...rows] = lines.map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [columns[index], cell])));
}

/** The numbers in the table row with this heading, as the screen rounds them. */
async function readRowValues(page: Page, name: RegExp) {
  const row = page.getByRole('row').filter({ has: page.getByRole('rowheader', { name }) });
  await row.waitFor();
  const texts = await row.getByRole('cell').allInnerTexts();
  return texts.map((text) => parseFloat(text.replace('−', '-')));
}

/** closeTo allows half of the last digit. The margin covers a cell that is exactly half-way. */
function expectRounded(cell: string, decimalCount: number) {
  return expect.closeTo(Number(cell), decimalCount - 0.01);
}

test.beforeEach(({ page }) => signInToPanel(page, TEST_LOGINS.investigator, '/export'));

test('both files of a study have the values that the result page shows', async ({ page }) => {
  await page.getByRole('combobox', { name: 'Study code' }).selectOption('AIRE-2');
  await pressButton(page, 'Prepare files');
  const sessions = await downloadRows(page, 'Download sessions');
  const trials = await downloadRows(page, 'Download trials');
  await expect(page.getByRole('status')).toHaveText([
    `${sessions.length} sessions`,
    `${trials.length} trials`,
  ]);
  const session = sessions.find((row) => row.test_type === 'forced' && Number(row.fev1_z) < 0)!;
  const trial = trials.find((row) => row.session_id === session.session_id)!;

  await page.goto(`${PANEL_URL}/sessions/${session.session_id}`);

  await expect(page.getByText(`ID ${session.patient_id}`)).toBeVisible();
  expect(await readRowValues(page, /^FEV1 L$/)).toEqual([
    expectRounded(session.fev1_l, 2),
    expectRounded(session.fev1_predicted_l, 2),
    expectRounded(session.fev1_lln_l, 2),
    expectRounded(session.fev1_z, 2),
    expectRounded(session.fev1_pct_predicted, 0),
  ]);
  expect((await readRowValues(page, /^Trial 1/)).slice(0, 3)).toEqual([
    expectRounded(trial.fev1_l, 2),
    expectRounded(trial.fvc_l, 2),
    expectRounded(trial.pef_l_s, 2),
  ]);
});

test('a failed export shows an error and offers no file', async ({ page }) => {
  await page.route('**/exportSessions', (route) => route.abort());

  await pressButton(page, 'Prepare files');

  await expect(page.getByRole('alert')).toContainText('The export failed');
  await expect(page.getByRole('button', { name: /^Download/ })).toHaveCount(0);
});
