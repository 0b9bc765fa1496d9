import { chromium, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 360_000;

/** Metro bundles on the first request, which would otherwise count towards a test's timeout. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  await page.goto('/', { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Continue' }).waitFor({ timeout: BUNDLE_TIMEOUT_MS });
  await browser.close();
}
