import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS, isDoubleTap, type Tap } from '@/src/shared/ui/double-tap';
import { mountDeferredSections } from '@/test/e2e/support/deferred-sections';

export type Login = { email: string; password: string };

export function createLogin(): Login {
  return { email: `${randomUUID()}@clinic.example`, password: randomUUID() };
}

const lastTaps = new WeakMap<Page, Tap>();

/** Clicks control, after a pause if the app would otherwise ignore the click as a double tap. */
export async function tapControl(control: Locator) {
  await control.hover();
  const { x, y, width, height } = await control.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  const position = { pageX: x + width / 2, pageY: y + height / 2 };
  const lastTap = lastTaps.get(control.page());
  if (lastTap && isDoubleTap(lastTap, { ...position, timestampMs: Date.now() })) {
    await setTimeout(DOUBLE_TAP_INTERVAL_MS);
  }
  await control.click();
  lastTaps.set(control.page(), { ...position, timestampMs: Date.now() });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await tapControl(page.getByRole('button', { name, exact: true }));
}

export async function typeText(page: Page, label: string | RegExp, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string) {
  await tapControl(page.getByRole('tab', { name }));
}

export async function confirmRegion(page: Page) {
  await mountDeferredSections(page);
  await page.goto('/');
  await page.getByRole('checkbox', { name: /EEA\/EU/ }).click();
  await page.getByRole('checkbox', { name: /instructions for use/ }).click();
  await pressButton(page, 'Continue');
}

export async function submitSignIn(page: Page, { email, password }: Login) {
  await typeText(page, 'Email', email);
  await typeText(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Creates a new account through the screens, so that no two tests share data. */
export async function signUp(page: Page, profession = 'Trial investigator') {
  const login = createLogin();
  await confirmRegion(page);
  await pressButton(page, 'Create an account');
  await typeText(page, 'Email', login.email);
  await page.getByRole('combobox', { name: 'Profession' }).selectOption({ label: profession });
  await typeText(page, 'Licence number', 'PL-123456');
  await typeText(page, 'Password', login.password);
  await pressButton(page, 'Create account');
  await expect(page.getByRole('tab', { name: 'Patients' })).toBeVisible();
  return login;
}
