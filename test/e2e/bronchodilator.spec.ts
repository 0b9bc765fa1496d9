import { expect, test } from '@playwright/test';

import { pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import {
  pairSpirometer,
  recordThreeTrials,
  selectLungs,
  startTest,
} from '@/test/e2e/support/spirometry';

test('a responder goes through the pre test, the wait and the post test to a positive verdict', async ({
  page,
}) => {
  await page.clock.install();
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await selectLungs(page, 'Reversible obstruction: pre');
  await startTest(page, 'Bronchodilator');
  await recordThreeTrials(page);

  await pressButton(page, 'Start the wait');
  await expect(page.getByText('Time until the post test')).toBeVisible();
  await pressButton(page, 'Back');
  await page.clock.fastForward('15:00');
  await pressButton(page, /Ready.*Marta Nowak/);

  await selectLungs(page, 'Reversible obstruction: post');
  await pressButton(page, 'Start post test');
  await pressButton(page, 'Confirm and start');
  await recordThreeTrials(page);

  await expect(page.getByRole('heading', { name: 'Positive response' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Synced' })).toBeVisible();
});
