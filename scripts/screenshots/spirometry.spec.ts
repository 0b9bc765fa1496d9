import { pauseClock, selectOption, selectRadio, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp, typeText } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, selectLungs, startTest } from '@/test/e2e/support/spirometry';

/** From the start of a trial to about 2 s into the simulated blow. */
const MID_BLOW_DELAY_MS = 7_000;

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
  await waitForText(page, 'Hold still');
  await page.clock.runFor(MID_BLOW_DELAY_MS);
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
  await waitForText(page, 'Correct earlier tests');
  await captureScreen(page, 'correct-earlier-tests');
});
