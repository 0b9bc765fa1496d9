import { randomUUID } from 'node:crypto';

import { setLogLevel } from 'firebase/firestore';

import { findSessionDetails, saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { downloadPatientSessions } from '@/src/modules/sync/download-patient-sessions';
import { listSyncNotices } from '@/src/modules/sync/problems-repository';
import type { Patient } from '@/src/records/patient';
import { findResult } from '@/src/records/result';
import { buildBdPair, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  correctDetails,
  editRecord,
  moveSession,
  recordSession,
  registerPatient,
  rejectTrial,
  syncPhones,
  uploadWithoutAcknowledgement,
} from '@/test/emulator/support/phone-actions';

let first: Phone;
let second: Phone;
let patient: Patient;
let sessionId: string;

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

async function copyRecords(source: Phone, target: Phone) {
  await source.upload();
  await target.pull();
  await downloadPatientSessions(target.client, patient.id);
}

beforeEach(async () => {
  const account = await createTestAccount();
  [first, second] = await Promise.all([createPhone(account), createPhone(account)]);
  patient = registerPatient(first);
  sessionId = recordSession(first, patient);
  await copyRecords(first, second);
});

afterEach(closeConnections);

function editPatient(phone: Phone, changes: Partial<Patient>) {
  editRecord(phone, 'patient', patient.id, changes);
}

function saveComment({ store }: Phone, comment: string) {
  store.runTransaction((writer) => saveSessionChanges(writer, sessionId, { comment }));
}

function getDetails({ store }: Phone) {
  return findSessionDetails(store.database, sessionId)!;
}

/** Syncs both phones, and returns the session's details once they are equal on both. */
async function syncDetails(phones = [first, second]) {
  await syncPhones(...phones);
  expect(getDetails(first)).toEqual(getDetails(second));
  return getDetails(first);
}

function listOverwrittenValues({ store }: Phone) {
  return listSyncNotices(store.database).map(({ overwrittenValue }) => overwrittenValue);
}

describe('concurrent edits of a patient', () => {
  it('keep different fields from both phones', async () => {
    editPatient(first, { heightCm: 170 });
    editPatient(second, { weightKg: 80 });

    await syncPhones(first, second);

    expect(first.findRecord('patient', patient.id)).toMatchObject({ heightCm: 170, weightKg: 80 });
  });

  it('keep a diagnosis from each phone, also with a pull before the upload', async () => {
    editPatient(first, { diagnoses: ['copd'] });
    editPatient(second, { diagnoses: ['bronchiectasis'] });
    await copyRecords(first, second);

    await syncPhones(first, second);

    for (const phone of [first, second]) {
      expect(phone.findRecord('patient', patient.id)?.diagnoses).toEqual([
        'copd',
        'bronchiectasis',
      ]);
    }
  });

  it('list the value that the later upload overwrites', async () => {
    editPatient(first, { heightCm: 170 });
    editPatient(second, { heightCm: 168 });

    await syncPhones(first, second);

    expect(listOverwrittenValues(second)).toEqual([
      { field: 'heightCm', lostValue: 170, keptValue: 168 },
    ]);
  });
});

describe('a comment', () => {
  it('keeps the line that each phone added', async () => {
    saveComment(first, 'Seated');
    await copyRecords(first, second);
    saveComment(first, 'Seated\nCoughed');
    saveComment(second, 'Seated\nTired');

    expect((await syncDetails()).session.comment).toBe('Seated\nCoughed\nTired');
  });

  it('replaces its own unacknowledged upload', async () => {
    saveComment(first, 'Tried');
    await uploadWithoutAcknowledgement(first);
    saveComment(first, 'Tired');

    expect((await syncDetails()).session.comment).toBe('Tired');
  });

  it('does not download the trials again on the other phone', async () => {
    const trialsVersion = second.store.getVersion(['trials']);
    saveComment(first, 'Tired');

    await syncDetails();

    expect(second.store.getVersion(['trials'])).toBe(trialsVersion);
  });

  it('from a stale phone keeps a correction and its results', async () => {
    correctDetails(first, sessionId, { heightCm: 180 });
    const { results } = getDetails(first);
    saveComment(second, 'Tired');

    expect(await syncDetails()).toMatchObject({
      session: { comment: 'Tired', demographics: { heightCm: 180 } },
      results,
    });
  });
});

describe('concurrent corrections of a session', () => {
  it('keep both history entries', async () => {
    correctDetails(first, sessionId, { heightCm: 180 });
    rejectTrial(second, sessionId, 1);

    const { session } = await syncDetails();

    expect(session.corrections.map(({ kind }) => kind)).toEqual(['details', 'review']);
  });

  it('grade the trial decisions of both phones together', async () => {
    rejectTrial(first, sessionId, 1);
    await first.upload();
    rejectTrial(second, sessionId, 2);

    expect(await syncDetails()).toMatchObject({
      session: { grade: 'E' },
      trials: [{ accepted: false }, { accepted: false }, { accepted: true }],
    });
  });

  it('calculate the predicted values from the details of both phones', async () => {
    correctDetails(first, sessionId, { heightCm: MAN_AGED_60.heightCm });
    await first.upload();
    correctDetails(second, sessionId, { sex: 'M', dob: MAN_AGED_60.dob });

    const { results } = await syncDetails();

    expect(findResult(results, 'FEV1')?.predicted).toBeCloseTo(3, 2);
  });

  it('list a detail that both phones changed', async () => {
    correctDetails(first, sessionId, { heightCm: 180 });
    await first.upload();
    correctDetails(second, sessionId, { heightCm: 178 });

    await syncDetails();

    expect(listOverwrittenValues(second)).toEqual([
      { field: 'heightCm', lostValue: 180, keptValue: 178 },
    ]);
  });

  it.each(['first', 'last'])(
    'keep no detail of the former patient when a move uploads %s',
    async (order) => {
      const { id: patientId } = registerPatient(first, { heightCm: 150 });
      moveSession(first, sessionId, patientId);
      correctDetails(second, sessionId, { heightCm: 199 });

      const { session } = await syncDetails(order === 'first' ? [first, second] : [second, first]);

      expect(session).toMatchObject({ patientId, demographics: { heightCm: 150 } });
      expect(JSON.stringify(session.corrections)).not.toContain('heightCm');
    },
  );

  it('recalculate a bronchodilator verdict from the merged sessions', async () => {
    // A rise of 0.29 L exceeds 10% of predicted only with both the new height and the new sex.
    const { bdTest, pre, post } = buildBdPair({
      patient: { ...MAN_AGED_60, id: patient.id, ownerId: patient.ownerId, heightCm: 185 },
      bdTest: { id: randomUUID() },
      preTrials: buildEqualTrials({ fev1L: 2 }),
      postTrials: buildEqualTrials({ fev1L: 2.29 }),
    });
    first.store.runTransaction((writer) => {
      [pre, post!].forEach((details) => storeSessionDetails(writer, details));
      writer.saveRecord('bdTest', bdTest);
    });
    await copyRecords(first, second);
    correctDetails(first, bdTest.preId, { heightCm: 164 });
    await first.upload();
    correctDetails(second, bdTest.preId, { sex: 'F' });
    const listVerdicts = () =>
      [first, second].map((phone) => phone.findRecord('bdTest', bdTest.id)?.verdict);
    expect(listVerdicts()).toEqual(['negative', 'negative']);

    await syncPhones(first, second);

    expect(listVerdicts()).toEqual(['positive', 'positive']);
  });
});

it('removes a result that a correction drops', async () => {
  sessionId = randomUUID();
  const child = { ...patient, dob: '2021-01-01', heightCm: 110 };
  const details = buildForcedDetails({ patient: child, session: { id: sessionId } });
  first.store.runTransaction((writer) => storeSessionDetails(writer, details));
  await copyRecords(first, second);
  expect(findResult(getDetails(second).results, 'FEV075')).toBeDefined();

  correctDetails(first, sessionId, { dob: patient.dob, heightCm: patient.heightCm });

  expect(findResult((await syncDetails()).results, 'FEV075')).toBeUndefined();
});

it('downloads a trial that was added to a synced session without changing its results', async () => {
  const ids = { id: randomUUID(), ownerId: patient.ownerId, sessionId };
  first.store.runTransaction((writer) => {
    writer.saveRecord('trial', buildForcedTrial({ ...ids, index: 4, accepted: false }));
    saveSessionChanges(writer, sessionId, {});
  });

  expect((await syncDetails()).trials).toHaveLength(4);
});

describe('a repeated upload', () => {
  async function correctAfterLostAcknowledgement() {
    await uploadWithoutAcknowledgement(second);
    await first.pull();
    await downloadPatientSessions(first.client, patient.id);
    correctDetails(first, sessionId, { heightCm: 180 });
    return (await syncDetails()).session.demographics.heightCm;
  }

  it('of a new session does not undo a later correction', async () => {
    sessionId = recordSession(second, patient);

    expect(await correctAfterLostAcknowledgement()).toBe(180);
  });

  it('of a correction does not undo a later correction', async () => {
    correctDetails(second, sessionId, { heightCm: 170 });

    expect(await correctAfterLostAcknowledgement()).toBe(180);
  });
});
