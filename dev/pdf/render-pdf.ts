import type { Browser } from '@playwright/test';

import { A4_SIZE_PT } from '@/src/lib/report-files/report-files';

const POINTS_PER_INCH = 72;

/** Prints as expo-print does on Android: without margins and without scripts. */
export async function renderPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${A4_SIZE_PT.width / POINTS_PER_INCH}in`,
      height: `${A4_SIZE_PT.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await page.close();
  }
}
