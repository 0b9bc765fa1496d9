import { randomUUID } from 'node:crypto';

import { httpsCallable } from 'firebase/functions';

import { buildLinkEvent, buildMessageEvent, postEvent } from '@/dev/companion/patient-events';
import { runScheduledFunction } from '@/dev/scheduler/run-scheduled-function';
import { deleteCompanionData } from '@/functions/src/companion/delete-companion-data';
import { retryCompanionDeliveries } from '@/functions/src/companion/delivery-triggers';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import { buildMessage } from '@/test/builders/message-builder';
import { buildReminder } from '@/test/builders/reminder-builder';
import {
  closeConnections,
  connectAccount,
  createTestAccount,
} from '@/test/emulator/support/accounts';
import { setUpCompanionService } from '@/test/emulator/support/companion-lifecycle';
import {
  createServerPatient,
  readServerDocument,
  writeServerDocument,
} from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';

const companion = setUpCompanionService();

let firebase: FirebaseConnection;
let ownerId: string;
let patientId: string;

/** Resolves with the new link code. */
async function unlinkCompanion(id = patientId) {
  const callFunction = httpsCallable<object, string>(firebase.functions, 'unlinkCompanion');
  return (await callFunction({ patientId: id })).data;
}

async function isLinked() {
  return (await readServerDocument(`patients/${patientId}`))?.companionLinked;
}

beforeAll(async () => {
  const account = await createTestAccount();
  ownerId = account.uid;
  firebase = await connectAccount(account);
});

beforeEach(async () => {
  patientId = (await createServerPatient(ownerId, { companionLinked: true })).id;
});

afterAll(closeConnections);

describe('the revoked code', () => {
  it.each([
    ['link', buildLinkEvent],
    ['message', (code: string) => buildMessageEvent(code, 'Hello')],
  ])('is refused in a %s event after the new code is linked', async (_type, buildEvent) => {
    await postEvent(buildLinkEvent(await unlinkCompanion()));

    const response = await postEvent(buildEvent(patientId));

    expect(response).toMatchObject({ httpStatus: 404, error: 'unknown_patient' });
  });

  it('is refused after a second unlink', async () => {
    const secondCode = await unlinkCompanion();

    await unlinkCompanion();

    expect(await postEvent(buildLinkEvent(secondCode))).toMatchObject({ httpStatus: 404 });
  });

  it('is deleted at the companion service by the retry after an outage', async () => {
    companion.setFailing(true);
    await unlinkCompanion();
    companion.setFailing(false);

    await runScheduledFunction(retryCompanionDeliveries);

    expect(companion.getState().deletedIds).toContain(patientId);
  });
});

describe('the new code', () => {
  it('starts unlinked', async () => {
    await unlinkCompanion();

    expect(await isLinked()).toBe(false);
  });

  it('links the same patient', async () => {
    await postEvent(buildLinkEvent(await unlinkCompanion()));

    expect(await isLinked()).toBe(true);
  });

  it('receives the existing reminders', async () => {
    const reminder = buildReminder({ ownerId, patientId });
    await writeServerDocument(`reminders/${reminder.id}`, reminder);
    await waitUntil(() => companion.hasReminder(reminder.id));

    const linkCode = await unlinkCompanion();

    const delivery = await waitUntil(() => companion.getState().reminders.get(reminder.id));
    expect(delivery.patientId).toBe(linkCode);
  });

  it('receives later messages', async () => {
    const linkCode = await unlinkCompanion();
    const message = buildMessage({ ownerId, patientId });

    await writeServerDocument(`conversations/${patientId}/messages/${message.id}`, message);

    const delivery = await waitUntil(() => companion.getState().messages.get(message.id));
    expect(delivery.patientId).toBe(linkCode);
  });

  it('is deleted at the companion service with its patient', async () => {
    const linkCode = await unlinkCompanion();

    await deleteCompanionData({ ownerId, patientId });

    expect(companion.getState().deletedIds).toContain(linkCode);
  });
});

describe('refused calls', () => {
  it("refuses another clinician's patient", async () => {
    const otherPatient = await createServerPatient(randomUUID());

    await expect(unlinkCompanion(otherPatient.id)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  it('refuses a reserved id', async () => {
    await expect(unlinkCompanion('__x__')).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});
