import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import { retryDeletions } from '@/functions/src/deletion/retry-deletions';
import { auth, firestore } from '@/functions/src/firebase-admin';
import type { StoredRecords } from '@/src/lib/database/record-types';
import { isAccountDeleted } from '@/src/lib/firebase/account-status';
import {
  addPendingDeletion,
  listPendingDeletions,
} from '@/src/modules/account-deletion/pending-deletions';
import { sendDeletionRequest } from '@/src/modules/account-deletion/send-deletion-request';
import { watchRemoteDeletion } from '@/src/modules/account-deletion/watch-remote-deletion';
import { createDeletionRequest } from '@/src/records/deletion-request';
import { buildAccountRecords, storeAccountRecords } from '@/test/builders/account-records';
import {
  closeConnections,
  connectAccount,
  createTestAccount,
  type TestAccount,
} from '@/test/emulator/support/accounts';
import { setUpCompanionService } from '@/test/emulator/support/companion-lifecycle';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  createServerPatient,
  createServerSession,
  readServerDocument,
  writeServerDocument,
} from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';
import { createMemorySecureStorage } from '@/test/fakes/memory-secure-storage';

const CREATED_AT = '2026-06-01T10:00:00.000Z';

const companion = setUpCompanionService();
let account: TestAccount;
let phone: Phone;
let records: StoredRecords;

beforeEach(async () => {
  account = await createTestAccount();
  phone = await createPhone(account);
  records = buildAccountRecords(account.uid);
  phone.store.runTransaction((writer) => {
    storeAccountRecords(writer, records);
    // A support request requires a running mail catcher.
    writer.deleteLocalCopy('supportRequest', records.supportRequest.id);
  });
  await phone.upload();
  await firestore
    .collection('companionEvents')
    .add({ ownerId: account.uid, patientId: records.patient.id });
  await companion.waitForDelivery(records);
});

afterEach(closeConnections);

async function listOwnedDocuments() {
  const topLevelIds = (await firestore.listCollections()).map(({ id }) => id);
  const snapshots = await Promise.all(
    [...topLevelIds, 'trials', 'results', 'chunks', 'messages'].map((id) =>
      firestore.collectionGroup(id).where('ownerId', '==', account.uid).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

async function listCollectionsWithData() {
  const documents = (await listOwnedDocuments()).filter((document) => !document.get('isDeleted'));
  return [...new Set(documents.map(({ ref }) => ref.parent.id))].sort();
}

function waitForSweep(path: string) {
  return waitUntil(async () => (await readServerDocument(path))?.isSwept);
}

async function deleteRecord(recordType: 'patient' | 'session') {
  phone.store.runTransaction((writer) => writer.deleteRecord(recordType, records[recordType].id));
  await phone.upload();
  await waitForSweep(`reports/${records.report.id}`);
}

function requestDeletion(firebase = phone.firebase, secureStorage = createMemorySecureStorage()) {
  return sendDeletionRequest({ firebase, secureStorage }, { ...account, createdAt: CREATED_AT });
}

async function getRequestState() {
  return (await readServerDocument(`deletionRequests/${account.uid}`))?.state;
}

function waitForDeletion() {
  return waitUntil(async () => (await getRequestState()) === 'done');
}

async function runScheduledRetry(elapsedDays = 0) {
  Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
  await retryDeletions.run({ scheduleTime: addDays(Date.now(), elapsedDays).toISOString() });
}

it('removes the trials, results, reports and PDFs of a deleted session', async () => {
  await deleteRecord('session');

  expect(await listCollectionsWithData()).toEqual([
    'bdTests',
    'calibrationChecks',
    'clinicians',
    'companionEvents',
    'messages',
    'patients',
    'reminders',
    'symptoms',
  ]);
});

describe('deleting a patient', () => {
  it('removes all their data, also at the companion service', async () => {
    await deleteRecord('patient');
    await waitForSweep(`patients/${records.patient.id}`);

    expect(await listCollectionsWithData()).toEqual(['calibrationChecks', 'clinicians']);
    expect(companion.hasReminder(records.reminder.id)).toBe(false);
  });

  it("does not change another patient's session", async () => {
    const { session } = await createServerSession(await createServerPatient(account.uid));

    await deleteRecord('patient');

    expect(await readServerDocument(`sessions/${session.id}`)).toMatchObject(session);
  });

  it('is finished by the scheduled retry after a companion service outage', async () => {
    companion.setFailing(true);
    await deleteRecord('patient');
    await expect(runScheduledRetry()).rejects.toThrow('deletions failed');
    expect(await listCollectionsWithData()).toContain('messages');
    companion.setFailing(false);

    await runScheduledRetry();

    expect(await listCollectionsWithData()).toEqual(['calibrationChecks', 'clinicians']);
    expect(companion.hasReminder(records.reminder.id)).toBe(false);
  });

  it('is finished after 21 days without a confirmation from the companion service', async () => {
    companion.setFailing(true);
    await deleteRecord('patient');

    await runScheduledRetry(21);

    expect(await listCollectionsWithData()).toEqual(['calibrationChecks', 'clinicians']);
  });
});

it('reports a tombstone without an ownerId once, and does not retry it', async () => {
  await firestore.doc(`sessions/${randomUUID()}`).set({ isDeleted: true, isSwept: false });

  await expect(runScheduledRetry()).rejects.toThrow('1 deletions failed');
  await expect(runScheduledRetry()).resolves.toBeUndefined();
});

describe('getAccountStatus', () => {
  const fetchIsDeleted = (uid: string) =>
    isAccountDeleted(createEmulatorConnection().functions, uid);

  it('reports a deleted account to a signed-out client', async () => {
    await requestDeletion();

    expect(await fetchIsDeleted(account.uid)).toBe(true);
  });

  it('does not report a missing Auth user without a request as deleted', async () => {
    await auth.deleteUser(account.uid);

    expect(await fetchIsDeleted(account.uid)).toBe(false);
  });

  it('answers invalid-argument to a reserved id', async () => {
    await expect(fetchIsDeleted('__x__')).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});

describe('a deletion request', () => {
  it('deletes the user and every document except the request', async () => {
    await firestore.doc(`mailQuotas/${account.uid}`).set({ ownerId: account.uid });

    await requestDeletion();
    await waitForDeletion();

    expect((await listOwnedDocuments()).map(({ ref }) => ref.path)).toEqual([
      `deletionRequests/${account.uid}`,
    ]);
    await expect(auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(companion.hasReminder(records.reminder.id)).toBe(false);
  });

  it("does not change another clinician's data", async () => {
    const patient = await createServerPatient((await createTestAccount()).uid);

    await requestDeletion();
    await waitForDeletion();

    expect(await readServerDocument(`patients/${patient.id}`)).toMatchObject(patient);
  });

  it('stays pending during a companion service outage, until the scheduled retry', async () => {
    companion.setFailing(true);
    await requestDeletion();
    await expect(runScheduledRetry()).rejects.toThrow('deletions failed');
    expect(await getRequestState()).toBe('pending');
    companion.setFailing(false);

    await runScheduledRetry();

    expect(await getRequestState()).toBe('done');
  });

  it('is stored on a second phone that is online', async () => {
    const services = {
      firebase: await connectAccount(account),
      secureStorage: createMemorySecureStorage(),
    };
    const onDeleted = jest.fn();
    const { checkAccounts, stopWatch } = watchRemoteDeletion(services, account, onDeleted);
    await checkAccounts();

    await requestDeletion();
    await waitUntil(() => onDeleted.mock.calls.length);
    stopWatch();

    expect(await listPendingDeletions(services.secureStorage)).toMatchObject([
      { uid: account.uid, isRemote: true },
    ]);
  });

  it('returns sent when the request document already exists', async () => {
    await writeServerDocument(
      `deletionRequests/${account.uid}`,
      createDeletionRequest(account.uid, CREATED_AT),
    );
    await waitForDeletion();

    expect(await requestDeletion()).toBe('sent');
  });

  it('stays on the phone while another clinician is signed in', async () => {
    const secureStorage = createMemorySecureStorage();
    await addPendingDeletion(secureStorage, {
      uid: account.uid,
      email: account.email,
      createdAt: CREATED_AT,
    });

    const outcome = await requestDeletion(
      await connectAccount(await createTestAccount()),
      secureStorage,
    );

    expect(outcome).toBe('needsSignIn');
    expect(await listPendingDeletions(secureStorage)).toMatchObject([{ uid: account.uid }]);
  });
});
