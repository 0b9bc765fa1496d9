import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { sizes } from '@/src/shared/theme/tokens';

const CONTROL_SELECTOR = '[role=button], [role=radio], [role=checkbox], [role=tab]';

export async function expectNoSeriousViolations(
  page: Page,
  screenName: string,
  disabledRules: string[] = [],
): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(disabledRules)
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}

export async function expectLargeTouchTargets(page: Page, screenName: string): Promise<void> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        label: ariaLabel ?? innerText,
        sizePx: Math.min(offsetWidth, offsetHeight),
      })),
    );
  const smallControls = controls.filter(({ sizePx }) => sizePx < sizes.touchTarget);
  expect.soft(smallControls, `small touch targets on ${screenName}`).toEqual([]);
}
