import type { Page } from '@playwright/test';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { collection, getDocs, query, setDoc, where } from 'firebase/firestore';

import { PORTS } from '@/dev/addresses';
import { signInToSeededAccount, toggleSwitch, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { COLLECTIONS, createTombstone } from '@/src/records/server-documents';
import { type Login, openTab, pressButton, signUp, typeText } from '@/test/e2e/support/account';
import { addPatient, openPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';

async function startPeakFlowTest(page: Page): Promise<Login> {
  const login = await signUp(page);
  await addPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await startTest(page, 'Peak flow');
  return login;
}

async function deletePatientOnServer({ email, password }: Login): Promise<void> {
  const { auth, firestore } = createEmulatorConnection();
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const {
    docs: [patient],
  } = await getDocs(
    query(collection(firestore, COLLECTIONS.patient), where('ownerId', '==', user.uid)),
  );
  await setDoc(
    patient.ref,
    addServerTimestamp(createTombstone({ id: patient.id, ownerId: user.uid })),
  );
}

test('a failed email', async ({ page }) => {
  await startPeakFlowTest(page);
  await recordThreeTrials(page);
  await toggleSwitch(page, 'Mail service fails');
  await pressButton(page, 'Email report');
  await pressButton(page, 'Open the verification link');
  await typeText(page, 'Recipient’s email', 'gp@surgery.example');
  await pressButton(page, 'Send report');
  await waitForText(page, /^Failed$/);
  await captureScreen(page, 'result-email-failed');
});

test('a failed download of a result', async ({ page }) => {
  await signInToSeededAccount(page);
  await openPatient(page, 'Luca Ferri');
  await page.route(`**:${PORTS.firestore}/**`, (route) => route.abort());
  await pressButton(page, /Forced.*1\.42 L/);
  await waitForText(page, 'The result could not be downloaded');
  await captureScreen(page, 'result-download-error');
});

test('an offline test whose patient is deleted on another device', async ({ page }) => {
  const login = await startPeakFlowTest(page);
  await toggleSwitch(page, 'Airplane mode');
  await recordThreeTrials(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Patients');
  await deletePatientOnServer(login);
  await toggleSwitch(page, 'Airplane mode');
  await waitForText(page, 'This patient has been deleted');
  await captureScreen(page, 'patient-deleted');

  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await waitForText(page, 'Tests without a patient');
  await captureScreen(page, 'sync-problems-orphan');
});
