import type { LocalStore } from '@/src/lib/database/local-store';
import { deleteOutboxEntry } from '@/src/lib/database/outbox-entries';
import { findRecord } from '@/src/lib/database/record-rows';
import { deletedPatients } from '@/src/lib/database/tables';
import { applyServerCopy } from '@/src/modules/sync/apply-server-copy';
import { applyTombstone } from '@/src/modules/sync/apply-tombstone';
import { getBackoffDelayMs } from '@/src/modules/sync/backoff';
import {
  deleteEntries,
  findNextAttemptMs,
  getOutboxSummary,
  getSyncState,
  listDueEntries,
  markEntryFailed,
  resetBackoff,
} from '@/src/modules/sync/outbox-repository';
import { findNextBatch } from '@/src/modules/sync/upload-batch';
import { createTombstone } from '@/src/records/server-documents';
import { buildAccountRecords } from '@/test/builders/account-records';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { createMemoryStore } from '@/test/fakes/memory-store';

const patient = buildPatient();

let store: LocalStore;

beforeEach(async () => {
  store = await createMemoryStore();
});

function listDue(nowMs = Date.now()) {
  return listDueEntries(store.database, nowMs, 10);
}

function listDueTypes(nowMs?: number) {
  return listDue(nowMs).map(({ recordType }) => recordType);
}

it('uploads a patient before their session, even when the patient was edited later', () => {
  store.runTransaction((writer) => {
    writer.saveRecord('session', buildSession());
    writer.saveRecord('patient', patient);
  });

  expect(listDueTypes()).toEqual(['patient', 'session']);
});

it("uploads a session's move before the deletion of its former patient", () => {
  store.runTransaction((writer) => {
    writer.saveLocalCopy('patient', patient);
    writer.saveLocalCopy('session', buildSession());
    writer.updateRecord('session', 'session-1', { patientId: 'patient-2' });
    writer.deleteRecord('patient', patient.id);
  });
  expect(listDueTypes()).toEqual(['session']);

  store.runTransaction((writer) => deleteEntries(writer, listDue()));

  expect(listDueTypes()).toEqual(['patient']);
});

it("does not delay a patient's deletion for a queued move off another patient", () => {
  store.runTransaction((writer) => {
    writer.saveLocalCopy('patient', patient);
    writer.saveLocalCopy('session', buildSession({ patientId: 'patient-2' }));
    writer.updateRecord('session', 'session-1', { patientId: 'patient-3' });
    writer.deleteRecord('patient', patient.id);
  });

  expect(listDueTypes()).toEqual(['patient', 'session']);
});

it('keeps a session in progress on the phone, and counts it as unsynced but not as waiting', () => {
  store.runTransaction((writer) =>
    writer.saveRecord('session', buildSession({ status: 'in_progress' })),
  );

  expect(findNextAttemptMs(store.database)).toBeNull();
  expect(getOutboxSummary(store.database)).toEqual({
    waitingCount: 0,
    failedCount: 0,
    unsyncedSessionCount: 1,
  });
});

it('puts a report above MAX_BATCH_BYTE_COUNT in a separate batch', () => {
  const { report, reportChunk } = buildAccountRecords();
  store.runTransaction((writer) => {
    writer.saveRecord('patient', patient);
    writer.saveRecord('report', report);
    writer.saveRecord('reportChunk', { ...reportChunk, data: 'A'.repeat(600_000) });
  });

  expect(findNextBatch(store.database, Date.now(), 9)?.entries).toMatchObject([
    { recordType: 'patient' },
  ]);
});

it('keeps an edit queued when a different server copy arrives before its acknowledgement', () => {
  store.runTransaction((writer) => {
    writer.saveLocalCopy('patient', patient);
    writer.updateRecord('patient', patient.id, { heightCm: 170 });
  });
  const entriesInFlight = listDue();

  store.runTransaction((writer) => {
    applyServerCopy(writer, 'patient', { ...patient, heightCm: 180 });
    deleteEntries(writer, entriesInFlight);
  });

  expect(listDue()).toMatchObject([{ changedFields: ['heightCm'] }]);
});

describe('an open bronchodilator test', () => {
  const { bdTest, pre } = buildBdPair({ preTrials: buildEqualTrials(), postTrials: null });

  beforeEach(() => {
    store.runTransaction((writer) => {
      storeSessionDetails(writer, pre);
      writer.saveRecord('bdTest', bdTest);
    });
  });

  it('uploads with its completed pre session', () => {
    expect(listDueTypes()).toEqual(['session', 'bdTest']);
  });

  it("keeps a reopened pre session in progress when the server's completed copy arrives", () => {
    store.runTransaction((writer) => {
      deleteEntries(writer, listDue());
      writer.updateRecord('session', bdTest.preId, { status: 'in_progress' });
      applyServerCopy(writer, 'session', pre.session);
    });

    expect(findRecord(store.database, 'session', bdTest.preId)?.status).toBe('in_progress');
  });

  it('is held while its pre session is in progress', () => {
    store.runTransaction((writer) =>
      writer.updateRecord('session', bdTest.preId, { status: 'in_progress' }),
    );

    expect(listDueTypes()).toEqual([]);
  });

  it('keeps its sessions local while its own record is queued', () => {
    const key = { recordType: 'session', recordId: bdTest.preId } as const;
    deleteOutboxEntry(store.database, key);

    expect(getSyncState(store.database, key)).toBe('local');
  });
});

it('uploads a report only after the acknowledgement of its session', () => {
  const { session, report } = buildAccountRecords();
  store.runTransaction((writer) => {
    writer.saveRecord('session', session);
    writer.saveRecord('report', report);
  });
  expect(listDueTypes()).toEqual(['session']);

  store.runTransaction((writer) => deleteEntries(writer, listDue()));

  expect(listDueTypes()).toEqual(['report']);
});

describe("a patient's tombstone", () => {
  beforeEach(() => {
    store.runTransaction((writer) => {
      writer.saveLocalCopy('patient', patient);
      writer.saveLocalCopy('session', buildSession());
    });
  });

  function applyPatientTombstone(isSwept: boolean) {
    store.runTransaction((writer) =>
      applyTombstone(writer, 'patient', { ...createTombstone(patient), isSwept }),
    );
  }

  it('deletes no session before it is swept', () => {
    applyPatientTombstone(false);

    expect(findRecord(store.database, 'session', 'session-1')).not.toBeNull();
  });

  it('keeps an unsynced session, and holds its upload', () => {
    store.runTransaction((writer) =>
      writer.saveRecord('session', buildSession({ id: 'unsynced' })),
    );

    applyPatientTombstone(true);

    expect(getOutboxSummary(store.database)).toMatchObject({
      unsyncedSessionCount: 1,
      waitingCount: 0,
    });
  });

  it("erases the patient's details once it is swept and no record remains", () => {
    applyPatientTombstone(true);

    expect(store.database.select().from(deletedPatients).all()).toMatchObject([{ record: null }]);
  });
});

describe('a failed entry', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    store.runTransaction((writer) => {
      writer.saveRecord('patient', patient);
      markEntryFailed(writer, listDue()[0], 'unavailable');
    });
  });

  afterEach(() => jest.useRealTimers());

  it('is due again after 2 s', () => {
    expect(listDueTypes(Date.now() + 1999)).toEqual([]);
    expect(listDueTypes(Date.now() + 2000)).toEqual(['patient']);
  });

  it('is due at once after Retry now', () => {
    store.runTransaction(resetBackoff);

    expect(listDueTypes()).toEqual(['patient']);
  });
});

it.each([
  [2, 4000],
  [8, 256_000],
  [9, 300_000],
  [5000, 300_000],
])('backs off after %d failures for %d ms', (failureCount, expectedDelayMs) => {
  expect(getBackoffDelayMs(failureCount)).toBe(expectedDelayMs);
});
