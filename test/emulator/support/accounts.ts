import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { auth, firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import type { Account } from '@/panel/src/data/account';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import type { Clinician } from '@/src/records/clinician';
import { getDocumentPath } from '@/src/records/server-documents';
import { buildClinician } from '@/test/builders/clinician-builder';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';

export type TestAccount = { uid: string; email: string; password: string };

type AccountOptions = {
  uid?: string;
  emailVerified?: boolean;
  /** Null creates no clinician document. */
  clinician?: Partial<Clinician> | null;
};

/** A new verified investigator, so that no two tests share data. */
export async function createTestAccount({
  uid = randomUUID(),
  emailVerified = true,
  clinician = {},
}: AccountOptions = {}): Promise<TestAccount> {
  const login = { email: `${randomUUID()}@clinic.example`, password: randomUUID() };
  await auth.createUser({ ...login, uid, emailVerified });
  if (clinician) {
    await firestore
      .doc(getDocumentPath('clinician', uid))
      .set(addServerTimestamp(buildClinician({ id: uid, email: login.email, ...clinician })));
  }
  return { uid, ...login };
}

/** A client of its own, to which the security rules apply. */
export async function connectAccount({
  email,
  password,
}: TestAccount): Promise<FirebaseConnection> {
  const connection = createEmulatorConnection();
  await signInWithEmailAndPassword(connection.auth, email, password);
  return connection;
}

export async function connectPanel(account: TestAccount): Promise<Account> {
  return { ...(await connectAccount(account)), ownerId: account.uid };
}

/** Call this after the tests: an open client keeps the process alive. */
export async function closeConnections(): Promise<void> {
  await Promise.all(getApps().map((app) => deleteApp(app)));
}
