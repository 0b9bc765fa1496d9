import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '@/dev/addresses';
import type { Patient } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { getDocumentPath, SERVER_UPDATED_AT } from '@/src/records/server-documents';
import { buildPatient } from '@/test/builders/patient-builder';
import { createLogin, submitSignIn, type Login } from '@/test/e2e/support/account';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';

export const PANEL_URL = `http://${LOOPBACK_HOST}:${PORTS.panel}`;

/** Creates an account with one patient for each element of patientOverrides. */
export async function createAccountWithPatients(patientOverrides: Partial<Patient>[]) {
  const login = createLogin();
  const { auth, firestore } = createEmulatorConnection();
  const { user } = await createUserWithEmailAndPassword(auth, login.email, login.password);
  const batch = writeBatch(firestore);
  for (const overrides of patientOverrides) {
    const patient = buildPatient({ id: randomUUID(), ownerId: user.uid, ...overrides });
    batch.set(doc(firestore, getDocumentPath('patient', patient.id)), {
      ...toPatientDocument(patient),
      [SERVER_UPDATED_AT]: serverTimestamp(),
    });
  }
  await batch.commit();
  return login;
}

export async function signInToPanel(page: Page, login: Login, path = '/') {
  await page.goto(PANEL_URL + path);
  await submitSignIn(page, login);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

export async function followLink(page: Page, name: string | RegExp) {
  await page.getByRole('link', { name, exact: true }).first().click();
}

/** The rows of the patient or session list, without the headings. */
export function getListRows(page: Page) {
  return page.getByRole('row').filter({ has: page.getByRole('link') });
}
