import { pauseClock, selectOption, selectRadio, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp, typeText } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import {
  pairSpirometer,
  runClockUntilPrompt,
  selectLungs,
  startTest,
} from '@/test/e2e/support/spirometry';

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await selectLungs(page, 'Reversible obstruction: pre');
});

test('a forced test', async ({ page }) => {
  await captureScreen(page, 'test-setup');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'pre-test-check');
  await pressButton(page, 'None apply, continue');
  await captureScreen(page, 'trial-preparation');

  await pressButton(page, 'Start trial 1');
  await waitForText(page, 'Acceptable blow');
  await captureScreen(page, 'trial-review');

  await selectRadio(page, '1x');
  await selectOption(page, 'Next blow', 'No plateau');
  await pauseClock(page);
  await pressButton(page, 'Accept and blow again');
  await runClockUntilPrompt(page, 'Keep going');
  await page.clock.runFor(2000);
  await captureScreen(page, 'live-manoeuvre');

  await waitForText(page, 'Keep squeezing the air out');
  await captureScreen(page, 'trial-review-fault');
  await pressButton(page, 'End test');
  await captureScreen(page, 'end-test-dialog');
});

test('an interrupted test', async ({ page }) => {
  await startTest(page, 'Forced');
  await pressButton(page, 'Start trial 1');
  await waitForText(page, 'Acceptable blow');
  await selectOption(page, 'Next blow', 'Lost packet');
  await pressButton(page, 'Accept and blow again');
  await waitForText(page, 'Trial discarded');
  await captureScreen(page, 'trial-discarded');

  await pressButton(page, 'Close');
  await pressButton(page, 'Leave');
  await captureScreen(page, 'test-setup-unfinished');
});

test('a sensor that cannot be zeroed, a low battery and no blow', async ({ page }) => {
  await selectRadio(page, '3%');
  await selectRadio(page, '150');
  await selectRadio(page, '1x');
  await startTest(page, 'Forced');
  await pauseClock(page);
  await pressButton(page, 'Start trial 1');
  await page.clock.runFor(1200);
  await captureScreen(page, 'live-zeroing-again');
  await waitForText(page, 'could not be zeroed');
  await captureScreen(page, 'trial-not-zeroed');

  await selectRadio(page, '30');
  await pauseClock(page);
  await pressButton(page, 'Start trial 1');
  await runClockUntilPrompt(page, 'Inhale fully');
  await pressButton(page, 'End trial now');
  await captureScreen(page, 'trial-no-blow');
});

test('a review of a finished test', async ({ page }) => {
  await startTest(page, 'Forced');
  await selectOption(page, 'Next blow', 'Cough');
  for (const name of ['Start trial 1', 'Repeat', 'Accept and blow again', 'Accept']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'trial-rest');
  await pressButton(page, 'End test');
  await pressButton(page, 'Finish anyway');
  await pressButton(page, /^Review trials/);
  await captureScreen(page, 'review-trials');
  await page.getByRole('checkbox', { name: /^Dismiss/ }).click();
  await selectRadio(page, 'Accepted');
  await captureScreen(page, 'review-trials-changed');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'review-trials-reason');
});

test('a test at the trial limit', async ({ page }) => {
  await startTest(page, 'Forced');
  await pressButton(page, 'Start trial 1');
  for (let trialCount = 1; trialCount < 8; trialCount++) await pressButton(page, 'Repeat');
  await waitForText(page, 'The limit of 8 trials');
  await captureScreen(page, 'trial-limit');
});

test('a slow test', async ({ page }) => {
  await startTest(page, 'Slow');
  await pressButton(page, 'Start trial 1');
  await waitForText(page, 'Manoeuvre recorded');
  await captureScreen(page, 'trial-review-slow');
});

test('a peak flow test, then a correction of the patient', async ({ page }) => {
  await startTest(page, 'Peak flow');
  await pressButton(page, 'Start trial 1');
  await pressButton(page, 'Accept and blow again');
  await pressButton(page, 'Accept and blow again');
  await waitForText(page, 'Accept and finish');
  await captureScreen(page, 'trial-review-peak-flow');
  await pressButton(page, 'Accept and finish');

  await pressButton(page, 'Email report');
  await waitForText(page, 'Verify your email address');
  await captureScreen(page, 'email-report-unverified');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openTab(page, 'Patients');
  await pressButton(page, 'Edit patient');
  await typeText(page, 'Date of birth', '12/08/1958');
  await pressButton(page, 'Save');
  await waitForText(page, 'Correct other tests');
  await captureScreen(page, 'correct-earlier-tests');
});
