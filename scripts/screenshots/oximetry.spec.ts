import { pauseClock, selectOption, selectRadio, toggleSwitch } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await selectRadio(page, 'Oximetry');
  await pressButton(page, 'Continue');
  await pressButton(page, /Oximeter not paired/);
  await pressButton(page, 'Connect to Simulated oximeter');
  await pressButton(page, 'Back to the test');
});

test('a spot check', async ({ page }) => {
  await captureScreen(page, 'oximetry-setup');

  await selectOption(page, 'Scenario', 'Below 70%');
  await pauseClock(page);
  await pressButton(page, 'Start');
  await captureScreen(page, 'oximetry-live-waiting');
  await page.clock.runFor(20_000);
  await captureScreen(page, 'oximetry-live-below-range');
});

test('a sit-to-stand test', async ({ page }) => {
  await selectRadio(page, 'Sit-to-stand');
  await captureScreen(page, 'oximetry-setup-sit-to-stand');

  await selectOption(page, 'Scenario', 'Exertional desaturation');
  await pressButton(page, 'Start');
  await page.clock.runFor(60_000);
  await captureScreen(page, 'oximetry-live-exercise');
  await page.clock.runFor(45_000);
  await captureScreen(page, 'oximetry-live-recovery');
  await pressButton(page, 'Enter repetitions');
  await captureScreen(page, 'oximetry-repetitions-dialog');
});

test('a low reading', async ({ page }) => {
  await selectOption(page, 'Scenario', 'Brief dip (8 s at 72%)');
  await pressButton(page, 'Start');
  await page.clock.runFor(67_000);
  await captureScreen(page, 'oximetry-low-reading');
  await pressButton(page, 'Back');
  await openTab(page, 'Patients');
  await captureScreen(page, 'oximetry-low-reading-history');
});

test('a sit-to-stand test with a low resting value and a disconnect', async ({ page }) => {
  await selectRadio(page, 'Sit-to-stand');
  await selectOption(page, 'Scenario', 'Hypoxaemia');
  await pressButton(page, 'Start');
  await page.clock.runFor(40_000);
  await captureScreen(page, 'oximetry-live-confirmation');
  await pressButton(page, 'Start exercise');
  await page.clock.runFor(10_000);
  await toggleSwitch(page, 'Devices in range');
  await captureScreen(page, 'oximetry-live-disconnected');
});

test('a sit-to-stand test that ends early', async ({ page }) => {
  await selectRadio(page, 'Sit-to-stand');
  await selectOption(page, 'Scenario', 'Exertional fall below 80%');
  await pressButton(page, 'Start');
  await page.clock.runFor(68_000);
  await captureScreen(page, 'oximetry-live-stop-advised');
  await pressButton(page, 'End exercise');
  await captureScreen(page, 'oximetry-live-end-reason');
  await page.clock.runFor(120_000);
  await pressButton(page, 'Skip to the result');
  await captureScreen(page, 'oximetry-ended-early');
});
