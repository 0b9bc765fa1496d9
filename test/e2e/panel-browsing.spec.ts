import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/test-logins';
import { pressButton } from '@/test/e2e/support/account';
import { followLink, getListRows, PANEL_URL, signInToPanel } from '@/test/e2e/support/panel';

// These tests only read the seeded clinic, so they share one signed-in page.
let page: Page;

test.beforeAll(async ({ browser }) => {
  page = await (await browser.newContext()).newPage();
  await signInToPanel(page, TEST_LOGINS.investigator);
});

test.afterAll(() => page.context().close());

async function filterPatients({ searchText = '', studyCode = 'All patients' }) {
  await page.goto(PANEL_URL);
  await page.getByRole('combobox', { name: 'Study code' }).selectOption({ label: studyCode });
  await page.getByRole('searchbox').fill(searchText);
}

async function openMartaNowak() {
  await filterPatients({});
  await followLink(page, 'Marta Nowak');
}

async function listAxeViolations() {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id }) => id);
}

test('finds a patient by a name typed without accents, last name first', async () => {
  await filterPatients({ searchText: 'OSTERGAARD, sor' });

  await expect(getListRows(page)).toHaveText([/Søren Østergaard/]);
});

test('filters patients by study code', async () => {
  await filterPatients({ studyCode: 'CF-LONG' });

  await expect(getListRows(page)).toHaveText([/Jonas Keller/, /Aoife O’Sullivan/]);
});

test('splits the 44 seeded sessions into pages of 25 and 19', async () => {
  await followLink(page, 'Recent sessions');
  await expect(getListRows(page)).toHaveCount(25);

  await pressButton(page, 'Next');

  await expect(getListRows(page)).toHaveCount(19);
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('marks a home test as unsupervised', async () => {
  await openMartaNowak();

  await expect(getListRows(page).filter({ hasText: 'Unsupervised' })).toHaveText([/FEV1 1.84 L/]);
});

test('opens the session of an FVC trend point with the keyboard', async () => {
  await openMartaNowak();
  await pressButton(page, 'FVC');

  await page
    .getByRole('link', { name: /^3\.12 L/ })
    .last()
    .press('Enter');

  await expect(page.getByRole('row', { name: /^FVC L 3\.12 3\.37/ })).toBeVisible();
});

for (const [linkName, heading] of [
  ['Forced', 'Mild obstruction'],
  ['Post-bronchodilator', '; significant response'],
  ['Sit-to-stand', 'Desaturation on exertion'],
  ['Edit patient', 'Identity'],
]) {
  test(`opens "${linkName}" as an accessible page with the heading "${heading}"`, async () => {
    await openMartaNowak();

    await followLink(page, linkName);

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    expect(await listAxeViolations()).toEqual([]);
  });
}
