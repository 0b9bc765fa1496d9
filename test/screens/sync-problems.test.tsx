import { screen } from '@testing-library/react-native';

import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { applyServerCopy } from '@/src/modules/sync/apply-server-copy';
import { applyTombstone } from '@/src/modules/sync/apply-tombstone';
import { malformedPathsPreference } from '@/src/modules/sync/problems-repository';
import { createTombstone } from '@/src/records/server-documents';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildSymptom } from '@/test/builders/symptom-builder';
import { pressButton } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

const IDENTITY_LINE = 'Marta Nowak · 12 Aug 1968 · ID 40217';

const patient = buildPatient();
const details = buildForcedDetails({ trials: buildEqualTrials() });

function storeUnsyncedTest(writer: RecordWriter) {
  storeSessionDetails(writer, details);
}

function storeLinkedDuplicate(writer: RecordWriter) {
  writer.saveLocalCopy('patient', { ...patient, id: 'patient-2', companionLinked: true });
}

function applyPatientTombstone(writer: RecordWriter) {
  applyTombstone(writer, 'patient', createTombstone(patient));
}

async function openProblems(...seeds: ((writer: RecordWriter) => void)[]) {
  const { store, navigation } = await renderApp({
    seed(writer) {
      writer.saveLocalCopy('patient', patient);
      seeds.forEach((seed) => seed(writer));
    },
  });
  await pressButton('Review');
  return { database: store.database, navigation };
}

describe('records of a deleted patient', () => {
  it("are listed with the patient's name and ID number", async () => {
    await openProblems(
      (writer) => writer.saveRecord('symptom', buildSymptom()),
      applyPatientTombstone,
    );

    expect(screen.getByText(IDENTITY_LINE)).toBeOnTheScreen();
    expect(screen.getByText('1 symptom entry')).toBeOnTheScreen();
  });

  it('move to a new copy of the patient', async () => {
    const { database } = await openProblems(storeUnsyncedTest, applyPatientTombstone);

    await pressButton('Restore the patient');

    const { patientId } = getRecord(database, 'session', 'session-1');
    expect(findRecord(database, 'patient', patientId)).toMatchObject({ patientIdNo: '40217' });
  });

  it('move to an existing patient with the same ID number and dob', async () => {
    const { database } = await openProblems(
      storeUnsyncedTest,
      storeLinkedDuplicate,
      applyPatientTombstone,
    );

    await pressButton('Add to Marta Nowak');

    expect(getRecord(database, 'session', 'session-1').patientId).toBe('patient-2');
  });

  it('open Correct details to move one test', async () => {
    const { navigation } = await openProblems(storeUnsyncedTest, applyPatientTombstone);

    await pressButton(/Move the test/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CorrectDetails',
      params: { sessionId: 'session-1' },
    });
  });

  it('include a test in progress, which is graded before its move', async () => {
    const { database } = await openProblems((writer) => {
      const now = new Date().toISOString();
      writer.saveRecord('session', {
        ...details.session,
        status: 'in_progress',
        grade: null,
        startedAt: now,
      });
      details.trials.forEach((trial) => writer.saveRecord('trial', { ...trial, recordedAt: now }));
    }, applyPatientTombstone);

    await pressButton(/Move the test/);

    expect(findRecord(database, 'session', 'session-1')).toMatchObject({
      status: 'completed',
      grade: 'A',
    });
  });

  it('are discarded after a confirmation', async () => {
    const { database } = await openProblems(storeUnsyncedTest, applyPatientTombstone);

    await pressButton('Discard');
    await pressButton('Discard records');

    expect(findRecord(database, 'session', 'session-1')).toBeNull();
  });
});

it('merges two patients with one ID number into the linked one', async () => {
  const { database } = await openProblems(storeUnsyncedTest, storeLinkedDuplicate);

  await pressButton('Merge');
  await pressButton('Merge records');

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  expect(getRecord(database, 'session', 'session-1').patientId).toBe('patient-2');
});

it('lists an overwritten value until it is dismissed', async () => {
  await openProblems((writer) =>
    writer.saveEdit('patient', patient.id, { base: { heightCm: 160 }, edited: { heightCm: 168 } }),
  );
  expect(screen.getByText('Replaced: 166 cm')).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

it('lists a patient whose deletion the server has undone', async () => {
  await openProblems(applyPatientTombstone, (writer) =>
    applyServerCopy(writer, 'patient', patient),
  );

  expect(screen.getByText(IDENTITY_LINE)).toBeOnTheScreen();
  expect(screen.getByText(/This patient was not deleted/)).toBeOnTheScreen();
});

it('lists the path of a malformed server document', async () => {
  await openProblems((writer) => writer.savePreference(malformedPathsPreference, ['patients/p-9']));

  expect(screen.getByText('patients/p-9')).toBeOnTheScreen();
});
