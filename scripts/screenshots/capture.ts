import { cp } from 'node:fs/promises';

import type { Page, ViewportSize } from '@playwright/test';

import {
  expectLargeTouchTargets,
  expectNoSeriousViolations,
} from '@/scripts/screenshots/accessibility';

const OUTPUT_DIRECTORY = 'output/screenshots';
const DOCS_DIRECTORY = 'docs/images';
const DOCS_IMAGE_NAMES = [
  'patients',
  'live-manoeuvre',
  'result',
  'comparison',
  'oximetry',
  'panel',
];

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const HIDDEN_DEV_TOOLS_CSS =
  '[aria-label="Simulator controls"], .__expo_fast_refresh { display: none !important }';
const LAYOUT_DELAY_MS = 100;

/** onLayout fires from a timer after a resize, so a paused clock must advance too. */
async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.clock.runFor(LAYOUT_DELAY_MS);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

function measureScrollRange(page: Page): Promise<number> {
  return page.locator('div').evaluateAll((elements) => {
    const scrollRanges = elements
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => element.closest('[aria-hidden=true]') === null)
      .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
    return Math.max(0, ...scrollRanges);
  });
}

async function saveImage(page: Page, directoryName: string, name: string): Promise<string> {
  const path = `${OUTPUT_DIRECTORY}/${directoryName}/${name}.png`;
  await page.screenshot({ path, fullPage: true });
  return path;
}

async function updateDocsImage(imagePath: string, name: string): Promise<void> {
  if (DOCS_IMAGE_NAMES.includes(name)) await cp(imagePath, `${DOCS_DIRECTORY}/${name}.png`);
}

/**
 * Saves the app at both phone sizes and at the full height of its content, and checks its
 * accessibility. Resumes a paused clock, because axe needs timers.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const originalViewport = page.viewportSize() ?? REGULAR_PHONE;
  const styleElement = await page.addStyleTag({ content: HIDDEN_DEV_TOOLS_CSS });

  await resizeViewport(page, REGULAR_PHONE);
  await updateDocsImage(await saveImage(page, '390x844', name), name);

  await resizeViewport(page, SMALL_PHONE);
  await saveImage(page, '360x640', name);
  await expectLargeTouchTargets(page, name);

  const fullHeight = SMALL_PHONE.height + (await measureScrollRange(page));
  await resizeViewport(page, { ...SMALL_PHONE, height: fullHeight });
  await saveImage(page, '360-full-height', name);

  await page.clock.resume();
  // A phone scrolls by touch, so its scroll views take no keyboard focus.
  await expectNoSeriousViolations(page, name, ['scrollable-region-focusable']);

  await styleElement.evaluate((element: HTMLElement) => element.remove());
  await page.setViewportSize(originalViewport);
}

export async function capturePanelPage(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await updateDocsImage(await saveImage(page, 'panel', name), name);
  await expectNoSeriousViolations(page, name);
}
