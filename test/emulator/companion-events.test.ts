import { randomUUID } from 'node:crypto';

import {
  buildHomeTestEvent,
  buildLinkEvent,
  buildMessageEvent,
  postEvent,
} from '@/dev/companion/patient-events';
import { FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import { receiveCompanionEvent } from '@/functions/src/companion/receive-companion-event';
import { firestore } from '@/functions/src/firebase-admin';
import { createTombstone } from '@/src/records/server-documents';
import { sessionSchema } from '@/src/records/session';
import { trialSchema } from '@/src/records/trial';
import { buildClinician } from '@/test/builders/clinician-builder';
import {
  createServerPatient,
  readServerDocument,
  writeServerDocument,
} from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';

const RECORDING = generateForcedFlow({ fvcL: 3.5, fev1L: 2.8 });

function createLinkedPatient() {
  return createServerPatient(randomUUID(), { companionLinked: true });
}

async function listDocuments(path: string) {
  return (await firestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

function listMessages(patientId: string) {
  return listDocuments(`conversations/${patientId}/messages`);
}

async function listSessions(patientId: string) {
  const { docs } = await firestore.collection('sessions').where('patientId', '==', patientId).get();
  return docs.map((snapshot) => sessionSchema.parse(snapshot.data()));
}

describe('accepted events', () => {
  it('links a patient', async () => {
    const { id } = await createServerPatient(randomUUID());

    const response = await postEvent(buildLinkEvent(id));

    expect(response).toEqual({ httpStatus: 200, status: 'accepted' });
    expect((await readServerDocument(`patients/${id}`))?.companionLinked).toBe(true);
  });

  it("stores a message for the patient's clinician", async () => {
    const { id, ownerId } = await createLinkedPatient();

    await postEvent(buildMessageEvent(id, ' I feel better '));

    expect(await listMessages(id)).toMatchObject([
      { ownerId, sender: 'patient', text: 'I feel better' },
    ]);
  });

  it('orders a late message by its arrival, and keeps its own time in UTC', async () => {
    const { id } = await createLinkedPatient();
    const startMs = Date.now();

    await postEvent(buildMessageEvent(id, 'Hello', '2020-03-01T10:00:00+01:00'));

    const [{ sentAt, writtenAt }] = await listMessages(id);
    expect(Date.parse(sentAt)).toBeGreaterThanOrEqual(startMs);
    expect(writtenAt).toBe('2020-03-01T09:00:00.000Z');
  });

  it('stores a home test as an unsupervised session with its trials and results', async () => {
    const { id, ownerId } = await createLinkedPatient();

    await postEvent(buildHomeTestEvent(id, [RECORDING, RECORDING]));

    const [session] = await listSessions(id);
    const trials = await listDocuments(`sessions/${session.id}/trials`);
    const fvcResult = await readServerDocument(`sessions/${session.id}/results/FVC`);
    expect(session).toMatchObject({ ownerId, isSupervised: false, location: 'home', grade: 'B' });
    expect(trialSchema.array().parse(trials)).toHaveLength(2);
    expect(fvcResult?.value).toBeCloseTo(3.5, 2);
  });

  it("grades a home test with the account's reference set", async () => {
    const { id, ownerId } = await createLinkedPatient();
    const clinician = buildClinician({ id: ownerId, refSet: 'GLI_GLOBAL' });
    await writeServerDocument(`clinicians/${ownerId}`, clinician);

    await postEvent(buildHomeTestEvent(id, [RECORDING]));

    expect(await listSessions(id)).toMatchObject([{ equationSet: 'gli_global_2022' }]);
  });
});

describe('repeated events', () => {
  it('stores one message for two simultaneous copies', async () => {
    const { id } = await createLinkedPatient();
    const event = buildMessageEvent(id, 'Hello');

    const responses = await Promise.all([postEvent(event), postEvent(event)]);

    expect(responses.map(({ status }) => status).sort()).toEqual(['accepted', 'duplicate']);
    expect(await listMessages(id)).toHaveLength(1);
  });

  it('does not restore a home test that was deleted', async () => {
    const { id } = await createLinkedPatient();
    const event = buildHomeTestEvent(id, [RECORDING]);
    await postEvent(event);
    const [session] = await listSessions(id);
    await writeServerDocument(`sessions/${session.id}`, createTombstone(session));

    const response = await postEvent(event);

    expect(response).toEqual({ httpStatus: 200, status: 'duplicate' });
    expect(await listSessions(id)).toEqual([]);
  });

  it('accepts an event that was refused before the patient was linked', async () => {
    const { id } = await createServerPatient(randomUUID());
    const event = buildMessageEvent(id, 'Hello');
    await postEvent(event);

    await postEvent(buildLinkEvent(id));

    expect(await postEvent(event)).toMatchObject({ status: 'accepted' });
  });
});

describe('refused events', () => {
  it.each(['', 'wrong-secret'])('refuses the secret "%s"', async (secret) => {
    const { id } = await createLinkedPatient();

    const response = await postEvent(buildMessageEvent(id, 'Hello'), secret);

    expect(response).toMatchObject({ httpStatus: 401, error: 'wrong_secret' });
    expect(await listMessages(id)).toEqual([]);
  });

  it('refuses a patient who is not linked', async () => {
    const { id } = await createServerPatient(randomUUID());

    const response = await postEvent(buildHomeTestEvent(id, [RECORDING]));

    expect(response).toMatchObject({ httpStatus: 409, error: 'patient_not_linked' });
    expect(await listSessions(id)).toEqual([]);
  });

  it('refuses an unknown patient', async () => {
    const response = await postEvent(buildLinkEvent(randomUUID()));

    expect(response).toMatchObject({ httpStatus: 404, error: 'unknown_patient' });
  });

  it('refuses a malformed patient with a status that is not retried', async () => {
    const { id } = await createServerPatient(randomUUID(), { dob: '2026-13-45' });

    const response = await postEvent(buildLinkEvent(id));

    expect(response).toMatchObject({ httpStatus: 422, error: 'invalid_patient' });
  });

  it('refuses a deleted patient', async () => {
    const patient = await createLinkedPatient();
    await writeServerDocument(`patients/${patient.id}`, createTombstone(patient));

    const response = await postEvent(buildLinkEvent(patient.id));

    expect(response).toMatchObject({ httpStatus: 404, error: 'unknown_patient' });
  });

  it('refuses an existing patient of an account with a deletion request', async () => {
    const ownerId = randomUUID();
    const request = { id: ownerId, ownerId, clinicianId: ownerId, state: 'pending' };
    await writeServerDocument(`deletionRequests/${ownerId}`, request);
    // The patient is created after the sweep, so that only the request can cause the refusal.
    await waitUntil(
      async () => (await readServerDocument(`deletionRequests/${ownerId}`))?.state === 'done',
    );
    const { id } = await createServerPatient(ownerId, { companionLinked: true });

    const response = await postEvent(buildMessageEvent(id, 'Hello'));

    expect(response).toMatchObject({ httpStatus: 404, error: 'unknown_patient' });
  });

  it.each([
    ['an unknown type', { ...buildLinkEvent('p1'), type: 'unlink' }, 'body.type'],
    ['a path as patientId', buildLinkEvent('p1/messages/m1'), 'body.patientId'],
    ['a reserved patientId', buildLinkEvent('__p1__'), 'body.patientId'],
    ['a blank message', buildMessageEvent('p1', '  '), 'body.text'],
    ['an oversized message', buildMessageEvent('p1', 'a'.repeat(2001)), 'body.text'],
    ['a time without a zone', buildMessageEvent('p1', 'Hi', '2026-06-01T09:00:00'), 'writtenAt'],
    ['nine trials', buildHomeTestEvent('p1', new Array(9).fill([0])), 'body.trials'],
    ['50 Hz', { ...buildHomeTestEvent('p1', [[0]]), sampleRateHz: 50 }, 'body.sampleRateHz'],
    ['flow in L/min', buildHomeTestEvent('p1', [[0, 420]]), 'body.trials.0.flowSamples'],
  ])('refuses %s and names the field', async (_, event, expectedField) => {
    const response = await postEvent(event);

    expect(response).toMatchObject({ httpStatus: 400, error: 'malformed_body' });
    expect(response.message).toContain(expectedField);
  });

  // Calls the handler directly: forwarding this body can crash the Functions emulator with EPIPE.
  it('refuses a body over 2 MiB', async () => {
    Object.assign(process.env, FUNCTION_SECRETS);
    const request = {
      method: 'POST',
      headers: {},
      get: () => `Bearer ${FUNCTION_SECRETS.COMPANION_SECRET}`,
      rawBody: Buffer.alloc(2 * 1024 * 1024 + 1),
    };
    const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };

    await receiveCompanionEvent(request, response);

    expect(response.status).toHaveBeenCalledWith(413);
    expect(response.json).toHaveBeenCalledWith(
      expect.objectContaining({ error: 'body_too_large' }),
    );
  });
});
