import { expect } from '@playwright/test';

import { pressButton, signUp } from '@/test/e2e/support/account';
import { followLink, signInToPanel } from '@/test/e2e/support/panel';
import { addPatient } from '@/test/e2e/support/patients';
import { test } from '@/test/e2e/support/phone-and-panel';
import {
  pairSpirometer,
  recordThreeTrials,
  selectLungs,
  startTest,
} from '@/test/e2e/support/spirometry';

test('a forced result becomes a bronchodilator test, and the panel shows each stage', async ({
  page,
  panelPage,
}) => {
  await page.clock.install();
  const login = await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await selectLungs(page, 'Reversible obstruction: pre');
  await startTest(page, 'Forced');
  await recordThreeTrials(page);
  await signInToPanel(panelPage, login, '/sessions');
  await followLink(panelPage, 'Forced');
  await expect(panelPage.getByRole('heading', { name: /obstruction$/ })).toBeVisible();

  await pressButton(page, 'Give bronchodilator');
  await pressButton(page, 'Start the wait');
  await expect(
    panelPage.getByRole('heading', { name: 'obstruction; test in progress' }),
  ).toBeVisible();

  await pressButton(page, 'Back');
  await page.clock.fastForward('15:00');
  await pressButton(page, /Ready.*Marta Nowak/);
  await selectLungs(page, 'Reversible obstruction: post');
  await pressButton(page, 'Start post test');
  await pressButton(page, 'Confirm and start');
  await recordThreeTrials(page);

  for (const screen of [page, panelPage]) {
    await expect(
      screen.getByRole('heading', { name: 'obstruction; significant response' }),
    ).toBeVisible();
  }
});
