import { expect, type Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/test-logins';
import { pressButton, typeText, tapControl } from '@/test/e2e/support/account';
import {
  createAccountWithPatients,
  followLink,
  getListRows,
  signInToPanel,
} from '@/test/e2e/support/panel';
import { openPatient } from '@/test/e2e/support/patients';
import { signInOnPhone, test } from '@/test/e2e/support/phone-and-panel';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';

const MARTA_NOWAK = { firstName: 'Marta', lastName: 'Nowak' };

async function setAirplaneMode(page: Page, isEnabled: boolean) {
  await page.context().setOffline(isEnabled);
  await page.getByRole('switch', { name: 'Airplane mode' }).setChecked(isEnabled);
}

test('acceptance check 7: a session completed offline is local, then synced and in the panel', async ({
  page,
  panelPage,
}) => {
  const login = await createAccountWithPatients([MARTA_NOWAK]);
  await signInToPanel(panelPage, login, '/sessions');
  await signInOnPhone(page, login);
  await openPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);

  await setAirplaneMode(page, true);
  await startTest(page, 'Forced');
  await recordThreeTrials(page);

  await expect(page.getByRole('img', { name: 'Saved on this phone' })).toBeVisible();
  await expect(panelPage.getByText('No sessions yet')).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(page.getByRole('img', { name: 'Synced', exact: true })).toBeVisible();
  await expect(getListRows(panelPage)).toHaveText([/Marta Nowak.*Forced/]);
});

test('shows on the phone a patient edit that was made in the panel', async ({
  page,
  panelPage,
}) => {
  const login = await createAccountWithPatients([MARTA_NOWAK]);
  await signInOnPhone(page, login);
  await openPatient(page);
  await signInToPanel(panelPage, login);
  await followLink(panelPage, 'Marta Nowak');
  await followLink(panelPage, 'Edit patient');

  await typeText(panelPage, 'Last name', 'Kowalska');
  await pressButton(panelPage, 'Save');

  await expect(page.getByRole('heading', { name: 'Marta Kowalska' })).toBeVisible();
});

test('restores the history on a second phone and opens a result with its curves', async ({
  page,
}) => {
  await signInOnPhone(page, TEST_LOGINS.investigator);
  await openPatient(page, 'Luca Ferri');

  await tapControl(page.getByRole('button', { name: /Forced.*1\.42 L/ }));

  await expect(page.getByRole('heading', { name: 'Moderate obstruction' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Flow-volume.*FEV1 1\.42 L/ })).toBeVisible();
});
