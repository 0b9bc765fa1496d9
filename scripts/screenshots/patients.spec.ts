import {
  LONG_NAME_PATIENT,
  signInToSeededAccount,
  toggleSwitch,
  waitForText,
} from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp, tapControl, typeText } from '@/test/e2e/support/account';
import { addPatient, openPatient } from '@/test/e2e/support/patients';

test('a clinic with patients', async ({ page }) => {
  await signInToSeededAccount(page);
  await captureScreen(page, 'patients');
  await toggleSwitch(page, 'Airplane mode');
  await captureScreen(page, 'patients-offline');
  await toggleSwitch(page, 'Airplane mode');

  await page.getByPlaceholder('Name or patient ID').fill('Zielinski');
  await captureScreen(page, 'patients-no-match');
  await page.getByPlaceholder('Name or patient ID').fill('Nowak');
  await openPatient(page);
  await captureScreen(page, 'patient');
  await pressButton(page, 'Edit patient');
  await captureScreen(page, 'patient-form');
  await pressButton(page, 'Close');

  await openTab(page, 'Test');
  await captureScreen(page, 'test-setup-empty');
  await pressButton(page, /Choose a patient/);
  await captureScreen(page, 'patient-picker');
});

test('the change between tests', async ({ page }) => {
  await signInToSeededAccount(page);
  await page.getByPlaceholder('Name or patient ID').fill('s');
  await captureScreen(page, 'patients-marks');
  await openPatient(page, 'Søren Østergaard');
  await captureScreen(page, 'patient-decline');
  await tapControl(page.getByRole('button', { name: /Forced/ }).first());
  await waitForText(page, 'The previous comparable test');
  await captureScreen(page, 'result-decline');
});

test('a new clinic', async ({ page }) => {
  await signUp(page);
  await waitForText(page, 'No patients yet');
  await captureScreen(page, 'patients-empty');
  await pressButton(page, 'Add patient');
  await pressButton(page, 'Save');
  await captureScreen(page, 'patient-form-invalid');
  await pressButton(page, 'Close');

  await addPatient(page, LONG_NAME_PATIENT);
  await captureScreen(page, 'patient-empty');

  await pressButton(page, 'Add symptoms');
  await captureScreen(page, 'symptom-form');
  await typeText(page, 'Note (optional)', 'Worse at night');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-dialog');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Add reminder');
  await captureScreen(page, 'reminder-form');
});
