import { expect, test, type Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/test-logins';
import { pressButton } from '@/test/e2e/support/account';
import {
  createAccountWithPatients,
  followLink,
  getListRows,
  signInToPanel,
} from '@/test/e2e/support/panel';

/** Scrolls to the end of the second page of a search, and returns that state. */
async function openSecondPage(page: Page) {
  const patients = Array.from({ length: 50 }, (_, index) => ({
    lastName: `Nowak ${100 + index}`,
    patientIdNo: `SITE ${149 - index}`,
  }));
  await signInToPanel(page, await createAccountWithPatients([...patients, { lastName: 'Adler' }]));
  await page.getByRole('searchbox').fill('Nowak');
  await expect(getListRows(page).first()).toContainText('Nowak 100');
  await pressButton(page, 'Next');
  await page.getByRole('link', { name: 'Marta Nowak 149' }).hover();
  return readListState(page);
}

async function readListState(page: Page) {
  return {
    firstRow: await getListRows(page).first().textContent(),
    searchText: await page.getByRole('searchbox').inputValue(),
    scrollY: await page.evaluate(() => window.scrollY),
  };
}

test('restores the page, filter and scroll position after a reload and Back', async ({ page }) => {
  const expectedState = await openSecondPage(page);
  await followLink(page, 'Marta Nowak 149');

  await page.reload();
  await page.goBack();

  expect(expectedState.scrollY).toBeGreaterThan(0);
  await expect.poll(() => readListState(page)).toEqual(expectedState);
});

test('restores the trend choice after a reload', async ({ page }) => {
  await signInToPanel(page, TEST_LOGINS.investigator);
  await followLink(page, 'Marta Nowak');
  await pressButton(page, 'PEF');
  await pressButton(page, 'All');

  await page.reload();

  await expect(page.getByRole('button', { pressed: true })).toHaveText(['PEF', 'All']);
});

test('leaves the search text in neither the address nor browser storage after sign-out', async ({
  page,
}) => {
  await signInToPanel(page, TEST_LOGINS.investigator);
  await page.getByRole('searchbox').fill('Nowak');
  await expect(getListRows(page)).toHaveCount(1);
  const historyEntry = await page.evaluate(() => JSON.stringify([location.href, history.state]));

  await Promise.all([page.waitForEvent('load'), pressButton(page, 'Sign out')]);

  const storedText = await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  expect(historyEntry + storedText).not.toMatch(/nowak/i);
});

test('lists a whole ID number before the longer ones that start with it', async ({ page }) => {
  const patients = Array.from({ length: 30 }, (_, index) => ({ patientIdNo: `01-1${index}` }));
  await signInToPanel(
    page,
    await createAccountWithPatients([...patients, { lastName: 'Zielinska', patientIdNo: '01-1' }]),
  );

  await page.getByRole('searchbox').fill('01/1');

  await expect(getListRows(page).first()).toContainText('Zielinska');
});
