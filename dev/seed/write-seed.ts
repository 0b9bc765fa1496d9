import { requireEmulators } from '@/dev/seed/require-emulators';
import { buildSampleClinic, type ClinicRecords } from '@/dev/seed/sample-clinic';
import { TEST_LOGINS } from '@/dev/test-logins';
import { auth, firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp, writeSessionDetails } from '@/functions/src/server-writes';
import type { Clinician } from '@/src/records/clinician';
import { toPatientDocument } from '@/src/records/patient-document';
import { getDocumentPath, getMessagesPath } from '@/src/records/server-documents';
import { buildClinician } from '@/test/builders/clinician-builder';

type TestLogin = { uid: string; email: string; password: string };

async function writeAccount(login: TestLogin, profile: Partial<Clinician>): Promise<void> {
  const { uid, email } = login;
  const { users } = await auth.getUsers([{ uid }]);
  if (users.length === 0) await auth.createUser({ ...login, emailVerified: true });
  const clinician = buildClinician({ id: uid, email, ...profile });
  await firestore.doc(getDocumentPath('clinician', uid)).set(addServerTimestamp(clinician));
}

async function writeClinic(clinic: ClinicRecords): Promise<void> {
  const batch = firestore.batch();
  function setDocument(path: string, data: object): void {
    batch.set(firestore.doc(path), addServerTimestamp(data));
  }

  for (const patient of clinic.patients) {
    setDocument(getDocumentPath('patient', patient.id), toPatientDocument(patient));
  }
  for (const details of clinic.sessions) writeSessionDetails(batch, details);
  for (const bdTest of clinic.bdTests) setDocument(getDocumentPath('bdTest', bdTest.id), bdTest);
  for (const symptom of clinic.symptoms) {
    setDocument(getDocumentPath('symptom', symptom.id), symptom);
  }
  for (const reminder of clinic.reminders) {
    setDocument(getDocumentPath('reminder', reminder.id), reminder);
  }
  for (const message of clinic.messages) {
    setDocument(`${getMessagesPath(message.patientId)}/${message.id}`, message);
  }
  await batch.commit();
}

/** Creates both test accounts. A second run overwrites the same documents. */
export async function writeSeed(now: Date): Promise<void> {
  requireEmulators(process.env);
  await writeAccount(TEST_LOGINS.investigator, { clinicName: 'Riverside Lung Clinic' });
  await writeAccount(TEST_LOGINS.empty, { profession: 'nurse', role: 'clinician' });
  await writeClinic(buildSampleClinic(TEST_LOGINS.investigator.uid, now));
}
