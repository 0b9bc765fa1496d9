import type { LocalStore } from '@/src/lib/database/local-store';
import { getPreference } from '@/src/lib/database/preferences';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordType } from '@/src/lib/database/record-types';
import { outbox } from '@/src/lib/database/tables';
import { listSyncNotices } from '@/src/modules/sync/problems-repository';
import { isRestoredPreference } from '@/src/modules/sync/pull-cursor';
import type { Patient } from '@/src/records/patient';
import { buildAccountRecords, storeAccountRecords } from '@/test/builders/account-records';
import { createMemoryStore } from '@/test/fakes/memory-store';

const records = buildAccountRecords();
const { patient, session } = records;

let store: LocalStore;

beforeEach(async () => {
  store = await createMemoryStore();
});

function listEntries() {
  return store.database.select().from(outbox).orderBy(outbox.revision).all();
}

function listStoredTypes() {
  return (Object.keys(records) as RecordType[]).filter((recordType) =>
    findRecord(store.database, recordType, records[recordType].id),
  );
}

function editPatient(changes: Partial<Patient>) {
  store.runTransaction((writer) => writer.updateRecord('patient', patient.id, changes));
}

describe('a transaction', () => {
  it('stores a record together with its outbox entry', () => {
    store.runTransaction((writer) => writer.saveRecord('patient', patient));

    expect(findRecord(store.database, 'patient', patient.id)).toEqual(patient);
    expect(listEntries()).toMatchObject([{ recordId: patient.id, operation: 'save' }]);
  });

  it('stores neither when it throws', () => {
    expect(() =>
      store.runTransaction((writer) => {
        writer.saveRecord('patient', patient);
        throw new Error('disk full');
      }),
    ).toThrow('disk full');

    expect([listStoredTypes(), listEntries()]).toEqual([[], []]);
  });

  it('queues nothing for a local copy or a preference', () => {
    store.runTransaction((writer) => {
      writer.saveLocalCopy('patient', patient);
      writer.savePreference(isRestoredPreference, true);
    });

    expect(getPreference(store.database, isRestoredPreference)).toBe(true);
    expect(listEntries()).toEqual([]);
  });

  it('changes the version of the written tables only', () => {
    store.runTransaction((writer) => writer.saveRecord('patient', patient));

    expect([store.getVersion(['patients']), store.getVersion(['sessions'])]).toEqual([1, 0]);
  });

  it('notifies subscribers of a silent transaction with the next one', () => {
    const listener = jest.fn();
    store.subscribe(listener);

    store.runSilentTransaction((writer) => writer.saveLocalCopy('patient', patient));
    store.runTransaction((writer) => writer.saveLocalCopy('session', session));

    expect(listener.mock.calls).toEqual([[new Set(['patients', 'sessions'])]]);
  });
});

describe('with every record type synced', () => {
  beforeEach(() => {
    store.runTransaction((writer) => storeAccountRecords(writer, records));
    store.database.delete(outbox).run();
  });

  it('collects the fields that successive edits alter in one entry', () => {
    editPatient({ heightCm: 170, diagnoses: [...patient.diagnoses] });
    editPatient({ weightKg: 80 });

    expect(listEntries()).toMatchObject([{ changedFields: ['heightCm', 'weightKg'] }]);
  });

  it('keeps the base value of the first edit of a field', () => {
    editPatient({ heightCm: 170 });
    editPatient({ heightCm: 171 });

    expect(listEntries()[0].baseFields).toEqual({ heightCm: 166 });
  });

  it('assigns each edit a later revision', () => {
    editPatient({ heightCm: 170 });
    const [{ revision }] = listEntries();

    editPatient({ heightCm: 171 });

    expect(listEntries()[0].revision).toBeGreaterThan(revision);
  });

  it('queues the session of a saved trial', () => {
    store.runTransaction((writer) => writer.saveRecord('trial', records.trial));

    expect(listEntries()).toMatchObject([{ recordType: 'session', recordId: session.id }]);
  });

  it('deletes every record that belongs to a patient', () => {
    store.runTransaction((writer) => writer.deleteRecord('patient', patient.id));

    expect(listStoredTypes()).toEqual(['clinician', 'supportRequest', 'calibrationCheck']);
  });

  it("queues a tombstone for each of a deleted patient's tests, symptoms and reminders", () => {
    store.runTransaction((writer) => writer.deleteRecord('patient', patient.id));

    const scope = { formerPatientId: patient.id };
    expect(
      listEntries().map(({ recordType, deletionScope }) => [recordType, deletionScope]),
    ).toEqual([
      ['session', scope],
      ['bdTest', scope],
      ['symptom', scope],
      ['reminder', scope],
      ['patient', { messageCount: 1 }],
    ]);
  });

  it('queues no tombstone for a record that is not on the phone', () => {
    store.runTransaction((writer) => writer.deleteRecord('session', 'unknown'));

    expect(listEntries()).toEqual([]);
  });

  it('merges a form with a diagnosis that arrived while it was open', () => {
    store.runTransaction((writer) => {
      writer.saveLocalCopy('patient', { ...patient, diagnoses: ['copd'] });
      writer.saveEdit('patient', patient.id, { base: patient, edited: { diagnoses: ['ipf'] } });
    });

    expect(findRecord(store.database, 'patient', patient.id)?.diagnoses).toEqual(['copd', 'ipf']);
  });

  it('lists a value that arrived while a form was open, and that the form overwrites', () => {
    store.runTransaction((writer) => {
      writer.saveLocalCopy('patient', { ...patient, weightKg: 68 });
      writer.saveEdit('patient', patient.id, { base: patient, edited: { weightKg: 70 } });
    });

    expect(listSyncNotices(store.database)).toMatchObject([
      { overwrittenValue: { field: 'weightKg', lostValue: 68, keptValue: 70 } },
    ]);
  });

  it('refuses to update a deleted record', () => {
    store.runTransaction((writer) => writer.deleteRecord('patient', patient.id));

    expect(() => editPatient({ heightCm: 170 })).toThrow(patient.id);
  });
});
