import type { LocalStore } from '@/src/lib/database/local-store';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { listRecentRecipients } from '@/src/modules/reports/recent-recipients';
import { listOutdatedCopies, listReportSends } from '@/src/modules/reports/report-sends';
import { findSourceHash } from '@/src/modules/reports/source-hash';
import type { Correction } from '@/src/records/correction';
import type { Report } from '@/src/records/report';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildReport } from '@/test/builders/report-builder';
import { storeBdTest } from '@/test/builders/stored-bd-test';
import { createReportStore } from '@/test/unit/reports/report-store';

const LATER_INSTANT = '2026-06-02T09:00:00.000Z';

let store: LocalStore;

function buildCorrection(kind: Correction['kind']): Correction {
  return { correctedAt: LATER_INSTANT, kind, reason: null, before: {}, after: {} };
}

function storeReport({ sessionId = 'session-1', ...fields }: Partial<Report> = {}) {
  const sourceHash = findSourceHash(store.database, sessionId);
  const report = buildReport({ sessionId, sourceHash, ...fields });
  store.runTransaction((writer) => writer.saveLocalCopy('report', report));
}

const updateRecord: RecordWriter['updateRecord'] = (recordType, recordId, changes) =>
  store.runTransaction((writer) => writer.updateRecord(recordType, recordId, changes));

function listStatuses(sessionId = 'session-1') {
  return listReportSends(store.database, sessionId).map(({ status }) => status);
}

function listOutdatedRecipients() {
  const sends = listReportSends(store.database, 'session-1');
  return listOutdatedCopies(sends).map(({ sentTo }) => sentTo);
}

beforeEach(async () => {
  store = await createReportStore();
  store.runTransaction((writer) => writer.saveRecord('patient', buildPatient({ id: 'patient-2' })));
});

describe('a queued report', () => {
  it.each([
    { firstName: 'Martha' },
    { lastName: 'Kowalska' },
    { patientIdNo: '40218' },
    { dob: '1968-08-13' },
    { studyCode: 'AIRE-3' },
  ])('is blocked by the patient change %j', (changes) => {
    storeReport();

    updateRecord('patient', 'patient-1', changes);

    expect(listStatuses()).toEqual(['blocked']);
  });

  it.each([
    ['a comment', { comment: 'Good effort' }],
    ['a move to a patient with equal details', { patientId: 'patient-2' }],
    ['a review', { corrections: [buildCorrection('review')] }],
  ])('is blocked by %s', (_change, changes) => {
    storeReport();

    updateRecord('session', 'session-1', changes);

    expect(listStatuses()).toEqual(['blocked']);
  });

  it('is blocked by a review of the post session', () => {
    const { preId, postId } = store.runTransaction(storeBdTest).bdTest;
    storeReport({ sessionId: preId });

    updateRecord('session', postId!, { corrections: [buildCorrection('review')] });

    expect(listStatuses(preId)).toEqual(['blocked']);
  });

  it('is blocked by a changed dose', () => {
    const { id, preId } = store.runTransaction(storeBdTest).bdTest;
    storeReport({ sessionId: preId });

    updateRecord('bdTest', id, { doseMcg: 200 });

    expect(listStatuses(preId)).toEqual(['blocked']);
  });

  it('stays queued after a change to fields that the PDF omits', () => {
    storeReport();

    updateRecord('patient', 'patient-1', { diagnoses: ['copd'], companionLinked: true });

    expect(listStatuses()).toEqual(['queued']);
  });

  it('is blocked without a sourceHash', () => {
    storeReport({ sourceHash: null });

    expect(listStatuses()).toEqual(['blocked']);
  });
});

describe('outdated copies', () => {
  it('include sent and interrupted emails, and exclude failed ones', () => {
    storeReport({ sentTo: 'a@gp.example', sendState: 'sent' });
    storeReport({ sentTo: 'b@gp.example', sendState: 'failed', failureReason: 'interrupted' });
    storeReport({ sentTo: 'c@gp.example', sendState: 'failed', failureReason: 'daily_limit' });

    updateRecord('session', 'session-1', { comment: 'Good effort' });

    expect(listOutdatedRecipients().sort()).toEqual(['a@gp.example', 'b@gp.example']);
  });

  it('exclude a recipient who has been sent the current PDF', () => {
    storeReport({ sendState: 'sent' });
    updateRecord('session', 'session-1', { comment: 'Good effort' });

    storeReport({ sendState: 'sent' });

    expect(listOutdatedRecipients()).toEqual([]);
  });

  it.each([
    [0, '2026-06-01T09:59:00.000Z'],
    [1, LATER_INSTANT],
  ])('number %i for a 1.0.0 email of a session updated at %s', (expectedCount, updatedAt) => {
    storeReport({ sendState: 'sent', sourceHash: null, requestedAt: '2026-06-01T10:00:00.000Z' });

    updateRecord('session', 'session-1', { updatedAt });

    expect(listOutdatedRecipients()).toHaveLength(expectedCount);
  });
});

describe('recent recipients', () => {
  it('are the distinct addresses of sent emails, the latest first', () => {
    for (const name of ['a', 'b', 'a']) {
      storeReport({ sentTo: `${name}@gp.example`, sendState: 'sent' });
    }
    storeReport({ sentTo: 'typo@gp.example', sendState: 'failed' });

    expect(listRecentRecipients(store.database)).toEqual(['a@gp.example', 'b@gp.example']);
  });

  it("exclude a patient's own address", () => {
    updateRecord('patient', 'patient-1', { email: 'marta@home.example' });
    storeReport({ sentTo: 'marta@home.example', sendState: 'sent' });

    expect(listRecentRecipients(store.database)).toEqual([]);
  });

  it('exclude the recipient of a moved session', () => {
    storeReport({ sendState: 'sent' });

    updateRecord('session', 'session-1', { corrections: [buildCorrection('move')] });

    expect(listRecentRecipients(store.database)).toEqual([]);
  });
});
