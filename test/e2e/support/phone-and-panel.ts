import { test as baseTest, type Page } from '@playwright/test';

import { confirmRegion, submitSignIn, type Login } from '@/test/e2e/support/account';

/** page is the phone. panelPage has its own browser context, so it stays online. */
export const test = baseTest.extend<{ panelPage: Page }>({
  panelPage: async ({ browser }, runTest) => {
    const panelPage = await browser.newPage();
    await runTest(panelPage);
    await panelPage.close();
  },
});

export async function signInOnPhone(page: Page, login: Login) {
  await confirmRegion(page);
  await submitSignIn(page, login);
}
