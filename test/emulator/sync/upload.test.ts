import { randomUUID } from 'node:crypto';

import { setLogLevel } from 'firebase/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import { reportChunks } from '@/src/lib/database/tables';
import { commitTransaction } from '@/src/lib/firebase/commit-transaction';
import { getOutboxSummary } from '@/src/modules/sync/outbox-repository';
import { uploadOutbox } from '@/src/modules/sync/upload-outbox';
import { buildAccountRecords, storeAccountRecords } from '@/test/builders/account-records';
import { buildMessage } from '@/test/builders/message-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  recordSession,
  registerPatient,
  uploadWithoutAcknowledgement,
} from '@/test/emulator/support/phone-actions';
import { readServerDocument } from '@/test/emulator/support/server-data';

let phone: Phone;
let ownerId: string;

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

beforeEach(async () => {
  phone = await createPhone(await createTestAccount());
  ownerId = phone.store.ownerId;
});

afterEach(closeConnections);

async function countServerDocuments(collectionId: string) {
  return (await firestore.collectionGroup(collectionId).where('ownerId', '==', ownerId).get()).size;
}

it('marks a session synced only after its upload', async () => {
  const sessionId = recordSession(phone, registerPatient(phone));
  expect(phone.getSyncState('session', sessionId)).toBe('local');

  await phone.upload();

  expect(phone.getSyncState('session', sessionId)).toBe('synced');
  expect(await readServerDocument(`sessions/${sessionId}`)).toMatchObject({ syncState: 'synced' });
});

it('uploads nine sessions of different patients in one commit', async () => {
  const patients = Array.from({ length: 9 }, () => registerPatient(phone));
  await phone.upload();
  patients.forEach((patient) => recordSession(phone, patient));
  const waitingCounts: number[] = [];
  phone.store.subscribe(() =>
    waitingCounts.push(getOutboxSummary(phone.store.database).waitingCount),
  );

  await uploadOutbox(phone.client);

  expect(waitingCounts).toEqual([0]);
});

it('leaves one copy on the server when the acknowledgement is lost', async () => {
  const sessionId = recordSession(phone, registerPatient(phone));
  await uploadWithoutAcknowledgement(phone);

  await phone.upload();

  expect(phone.getSyncState('session', sessionId)).toBe('synced');
  expect(await countServerDocuments('sessions')).toBe(1);
  expect(await countServerDocuments('trials')).toBe(3);
});

it('keeps a session queued when its upload is aborted', async () => {
  const sessionId = recordSession(phone, registerPatient(phone));
  const controller = new AbortController();

  const upload = uploadOutbox({ ...phone.client, signal: controller.signal });
  controller.abort();

  await expect(upload).rejects.toThrow('aborted');
  expect(phone.getSyncState('session', sessionId)).toBe('local');
  await phone.upload();
  expect(await countServerDocuments('sessions')).toBe(1);
});

it('rejects a transaction after timeoutMs without a response', async () => {
  const commit = commitTransaction(phone.firebase.firestore, 50, () => new Promise(() => {}));

  await expect(commit).rejects.toMatchObject({ code: 'deadline-exceeded' });
});

it('uploads an edit that is made during an upload', async () => {
  const { id } = registerPatient(phone);

  const upload = phone.upload();
  phone.store.runTransaction((writer) => writer.updateRecord('patient', id, { heightCm: 170 }));
  await upload;

  expect(await readServerDocument(`patients/${id}`)).toMatchObject({ heightCm: 170 });
});

it('marks a refused session as an error without blocking the next one', async () => {
  const refusedId = recordSession(phone, buildPatient({ id: randomUUID(), ownerId }));
  const acceptedId = recordSession(phone, registerPatient(phone));

  await phone.upload();

  expect(phone.getSyncState('session', refusedId)).toBe('error');
  expect(phone.getSyncState('session', acceptedId)).toBe('synced');
});

it('does not upload a message after a failed one to the same patient', async () => {
  const patientId = registerPatient(phone).id;
  const messages = ['another-owner', ownerId].map((id) => buildMessage({ ownerId: id, patientId }));
  phone.store.runTransaction((writer) =>
    messages.forEach((message) => writer.saveRecord('message', message)),
  );

  await phone.upload();

  expect(messages.map(({ id }) => phone.getSyncState('message', id))).toEqual(['error', 'local']);
});

it('accepts an edit of a copy whose server-only field is stale', async () => {
  const { id } = registerPatient(phone);
  await phone.upload();
  await firestore.doc(`patients/${id}`).update(addServerTimestamp({ companionLinked: true }));
  phone.store.runTransaction((writer) => writer.updateRecord('patient', id, { heightCm: 170 }));

  await phone.upload();

  expect(await readServerDocument(`patients/${id}`)).toMatchObject({
    heightCm: 170,
    companionLinked: true,
  });
});

describe('a report', () => {
  let reportId: string;

  beforeEach(async () => {
    const { patient, session, report, reportChunk } = buildAccountRecords(ownerId);
    reportId = report.id;
    phone.store.runTransaction((writer) => storeAccountRecords(writer, { patient, session }));
    await phone.upload();
    phone.store.runTransaction((writer) => storeAccountRecords(writer, { report, reportChunk }));
  });

  it.each(['sent', 'failed'])('stays %s when its upload is repeated', async (sendState) => {
    await uploadWithoutAcknowledgement(phone);
    await firestore.doc(`reports/${reportId}`).update(addServerTimestamp({ sendState }));

    await phone.upload();

    expect(await readServerDocument(`reports/${reportId}`)).toMatchObject({ sendState });
    expect(phone.getSyncState('report', reportId)).toBe('synced');
  });

  it('is queued again by a Retry', async () => {
    await phone.upload();
    await firestore
      .doc(`reports/${reportId}`)
      .update(addServerTimestamp({ sendState: 'failed', failureReason: 'mail_unavailable' }));
    await phone.pull();
    const retry = { sendState: 'queued', requestedAt: '2026-06-02T10:00:00.000Z' } as const;
    phone.store.runTransaction((writer) =>
      writer.updateRecord('report', reportId, { ...retry, failureReason: null }),
    );

    await phone.upload();

    expect(await readServerDocument(`reports/${reportId}`)).toMatchObject(retry);
  });

  it('leaves no PDF in the database once it is uploaded', async () => {
    await phone.upload();

    expect(phone.store.database.select().from(reportChunks).all()).toEqual([]);
  });
});
