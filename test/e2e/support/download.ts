import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { tapControl } from '@/test/e2e/support/account';

export async function downloadFile(control: Locator) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    tapControl(control),
  ]);
  return readFile(await download.path());
}

export function exportPdf(page: Page) {
  return downloadFile(page.getByRole('button', { name: 'Export PDF' }));
}
