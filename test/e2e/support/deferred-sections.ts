import type { Page } from '@playwright/test';

/** Sends each screen the first scroll event, so that a locator finds its lower sections. */
export async function mountDeferredSections(page: Page) {
  await page.addInitScript(() => {
    const spacers = new WeakSet<Element>();
    new MutationObserver(() => {
      for (const spacer of document.querySelectorAll('[aria-label="More below"]')) {
        if (spacers.has(spacer)) continue;
        spacers.add(spacer);
        let scrollView = spacer;
        while (getComputedStyle(scrollView).overflowY !== 'auto')
          scrollView = scrollView.parentElement!;
        scrollView.dispatchEvent(new Event('scroll'));
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
