import type { Page } from '@playwright/test';
import { signInWithEmailAndPassword } from 'firebase/auth';
import {
  collection,
  doc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  type DocumentReference,
} from 'firebase/firestore';

import { PORTS } from '@/dev/addresses';
import { TEST_LOGINS } from '@/dev/test-logins';
import {
  LONG_NAME_PATIENT,
  signInToSeededAccount,
  toggleSwitch,
  waitForText,
} from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { writeDeletionRequest } from '@/src/lib/firebase/write-deletion-request';
import { COLLECTIONS, createTombstone } from '@/src/records/server-documents';
import { buildSymptom } from '@/test/builders/symptom-builder';
import {
  confirmRegion,
  type Login,
  openTab,
  pressButton,
  signUp,
  submitSignIn,
  typeText,
} from '@/test/e2e/support/account';
import { createAccountWithPatients } from '@/test/e2e/support/panel';
import { addPatient, openPatient } from '@/test/e2e/support/patients';
import { pairSpirometer, recordThreeTrials, startTest } from '@/test/e2e/support/spirometry';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';

type OtherDevice = { ownerId: string; patient: DocumentReference };

/** Signs in a second client, and returns the account's only patient. */
async function connectOtherDevice({ email, password }: Login): Promise<OtherDevice> {
  const { auth, firestore } = createEmulatorConnection();
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const { docs } = await getDocs(
    query(collection(firestore, COLLECTIONS.patient), where('ownerId', '==', user.uid)),
  );
  return { ownerId: user.uid, patient: docs[0].ref };
}

async function blockFirestore(page: Page): Promise<void> {
  await page.route(
    ({ port }) => port === String(PORTS.firestore),
    (route) => route.abort(),
  );
}

async function createSyncedPatient(page: Page): Promise<OtherDevice> {
  const login = await signUp(page);
  await addPatient(page);
  await pressButton(page, 'Back');
  await waitForText(page, /^Synced$/);
  return connectOtherDevice(login);
}

test('a failed upload', async ({ page }) => {
  await blockFirestore(page);
  await signUp(page);
  await waitForText(page, 'could not be uploaded');
  await captureScreen(page, 'patients-upload-error');
});

test('a new phone that goes offline before its first pull', async ({ page }) => {
  await blockFirestore(page);
  await confirmRegion(page);
  await submitSignIn(page, TEST_LOGINS.investigator);
  await waitForText(page, 'Patients not downloaded yet');
  await toggleSwitch(page, 'Airplane mode');
  await captureScreen(page, 'patients-incomplete');
});

test('results that are not downloaded', async ({ page }) => {
  await signInToSeededAccount(page);
  await blockFirestore(page);
  await page.reload();
  await waitForText(page, 'cannot reach the server');
  await captureScreen(page, 'patients-server-unreachable');

  await openPatient(page, 'Luca Ferri');
  await pressButton(page, /Forced.*1\.42 L/);
  await waitForText(page, 'could not be downloaded');
  await captureScreen(page, 'result-download-error');

  await toggleSwitch(page, 'Airplane mode');
  await pressButton(page, 'Back');
  await pressButton(page, /Bronchodilator/);
  await waitForText(page, 'when you are back online');
  await captureScreen(page, 'comparison-not-downloaded');
});

test('an offline test whose patient is deleted on another device', async ({ page }) => {
  const { ownerId, patient } = await createSyncedPatient(page);
  await openPatient(page);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await startTest(page, 'Peak flow');
  await toggleSwitch(page, 'Airplane mode');
  await recordThreeTrials(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Patients');
  await setDoc(patient, addServerTimestamp(createTombstone({ id: patient.id, ownerId })));
  await toggleSwitch(page, 'Airplane mode');
  await waitForText(page, 'This patient has been deleted');
  await captureScreen(page, 'patient-deleted');

  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await waitForText(page, 'Records of a deleted patient');
  await captureScreen(page, 'sync-problems-orphan');
  await pressButton(page, 'Restore the patient');
  await pressButton(page, 'Back');
  await waitForText(page, /^Synced$/);
});

test('an overwritten height and an undone deletion', async ({ page }) => {
  const { ownerId, patient } = await createSyncedPatient(page);
  const symptom = buildSymptom({ id: patient.id, ownerId, patientId: patient.id });
  await setDoc(
    doc(patient.firestore, COLLECTIONS.symptom, symptom.id),
    addServerTimestamp(symptom),
  );
  await setDoc(patient, addServerTimestamp(createTombstone({ id: patient.id, ownerId })));
  await waitForText(page, 'clashed');

  await openPatient(page);
  await pressButton(page, /^Edit/);
  await updateDoc(patient, addServerTimestamp({ heightCm: 167 }));
  await typeText(page, 'Height', '164');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review');
  await waitForText(page, 'Replaced: 167 cm');
  await captureScreen(page, 'sync-problems-notices');
});

test('a duplicate ID and a malformed record', async ({ page }) => {
  const login = await createAccountWithPatients([
    { patientIdNo: LONG_NAME_PATIENT.patientIdNo, dob: '1968-12-08' },
    LONG_NAME_PATIENT,
    { email: 'no-domain@clinic' },
  ]);
  await confirmRegion(page);
  await submitSignIn(page, login);
  await waitForText(page, 'Needs review');
  await captureScreen(page, 'patients-sync-problems');
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-problems');
  await pressButton(page, 'Merge');
  await captureScreen(page, 'sync-problems-merge');
});

test('an account that is deleted on another device', async ({ page }) => {
  const { ownerId, patient } = await createSyncedPatient(page);
  await writeDeletionRequest(patient.firestore, ownerId, new Date().toISOString());
  await waitForText(page, 'erased from this phone');
  await page.reload();
  await waitForText(page, 'erased from this phone');
  await captureScreen(page, 'account-deleted-elsewhere');
});
