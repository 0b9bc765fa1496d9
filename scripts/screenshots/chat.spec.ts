import {
  LONG_NAME_PATIENT,
  signInToSeededAccount,
  toggleSwitch,
  waitForText,
} from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { openTab, pressButton, signUp, typeText } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';

test('conversations', async ({ page }) => {
  await signInToSeededAccount(page);
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat');
  await pressButton(page, /Marta Nowak.*See you then/);
  await captureScreen(page, 'chat-thread');
});

test('a first conversation', async ({ page }) => {
  await signUp(page);
  await addPatient(page, LONG_NAME_PATIENT);
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-empty');

  await openTab(page, 'Patients');
  await pressButton(page, 'Chat');
  await captureScreen(page, 'chat-thread-empty');
  await toggleSwitch(page, 'Airplane mode');
  await typeText(page, 'Message', 'Please bring your inhalers to the visit.');
  await pressButton(page, 'Send');
  await captureScreen(page, 'chat-thread-offline');
  await pressButton(page, 'How to link');
  await captureScreen(page, 'chat-link-dialog');

  await pressButton(page, 'Close');
  await toggleSwitch(page, 'Airplane mode');
  await waitForText(page, /Delivered$/);
  await pressButton(page, 'Unlink');
  await captureScreen(page, 'chat-unlink-dialog');
  await pressButton(page, 'Unlink and get a new code');
  await waitForText(page, 'Link the companion app');
});
