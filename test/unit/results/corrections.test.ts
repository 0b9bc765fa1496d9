import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import { startPostSession } from '@/src/modules/bronchodilator/bd-tests-repository';
import { insertReport, listReports } from '@/src/modules/reports/reports-repository';
import { getSharedCorrections } from '@/src/modules/results/correction-form';
import {
  listOutdatedSessions,
  saveCorrection,
  type EnteredDemographics,
} from '@/src/modules/results/corrections-repository';
import { findComparison } from '@/src/modules/sessions/session-pairs';
import type { Session } from '@/src/records/session';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { storeBdTest, storeOpenBdTest } from '@/test/builders/stored-bd-test';
import { createMemoryStore } from '@/test/fakes/memory-store';

const bdTestId = 'bd-test-1';
let store: LocalStore;

beforeEach(async () => {
  store = await createMemoryStore();
});

/** FEV1 rises by 0.33 L, which is 11% of the predicted 3.00 L. */
function seedPositiveTest() {
  const { pre, post } = store.runTransaction((writer) =>
    storeBdTest(writer, {
      patient: MAN_AGED_60,
      preTrials: buildEqualTrials({ fev1L: 2 }),
      postTrials: buildEqualTrials({ fev1L: 2.33 }),
    }),
  );
  return { pre: pre.session, post: post!.session };
}

function correctDetails(
  session: Session,
  changes: Partial<EnteredDemographics>,
  patientId = session.patientId,
) {
  const demographics = { ...session.demographics, ...changes };
  store.runTransaction((writer) => saveCorrection(writer, session, { patientId, demographics }));
}

describe('correcting one session of a bronchodilator test', () => {
  it('corrects the other session too', () => {
    const { pre, post } = seedPositiveTest();

    correctDetails(post, { heightCm: 184 });

    expect(getRecord(store.database, 'session', pre.id).demographics.heightCm).toBe(184);
  });

  it('turns the verdict negative when a greater height raises the predicted FEV1', () => {
    correctDetails(seedPositiveTest().pre, { heightCm: 184 });

    expect(getRecord(store.database, 'bdTest', bdTestId).verdict).toBe('negative');
  });

  it('moves the test and both sessions to another patient', () => {
    const moved = { patientId: 'patient-2' };

    correctDetails(seedPositiveTest().pre, {}, moved.patientId);

    expect(findComparison(store.database, bdTestId)).toMatchObject({
      bdTest: moved,
      pre: { session: moved },
      post: { session: moved },
    });
  });

  it('withdraws a queued email, whose PDF has the uncorrected values', () => {
    const { pre, post } = seedPositiveTest();
    const report = { id: 'report-1', sessionId: pre.id, sentTo: 'gp@clinic.example' };
    store.runTransaction((writer) => insertReport(writer, { ...report, pdfBase64: 'JVBERi0=' }));

    correctDetails(post, { heightCm: 184 });

    const sendStates = listReports(store.database, pre.id).map(({ sendState }) => sendState);
    expect(sendStates).toEqual(['failed']);
  });

  it('is refused while the other session is not downloaded', () => {
    const { pre, post } = seedPositiveTest();
    store.runTransaction((writer) => writer.deleteLocalCopy('sessionResults', post.id));

    expect(() => correctDetails(pre, { heightCm: 184 })).toThrow('has no trials on this phone');
  });

  it('updates a post session in progress without giving it results', () => {
    const { pre } = store.runTransaction((writer) => storeOpenBdTest(writer, 15));
    const fields = { bdTestId, sessionId: 'post', overrideReason: null };
    store.runTransaction((writer) => startPostSession(writer, fields));

    correctDetails(pre.session, { heightCm: 184 });

    expect(getRecord(store.database, 'session', 'post').demographics.heightCm).toBe(184);
    expect(findRecord(store.database, 'sessionResults', 'post')).toBeNull();
  });
});

describe('listOutdatedSessions', () => {
  it.each([
    [{ sex: 'F' }, 1],
    [{ dob: '1976-06-01' }, 1],
    [{ ethnicity: 'other' }, 1],
    [{ heightCm: 170 }, 0],
  ] as const)('after an edit of %j lists a pair %d times', (changes, expectedCount) => {
    seedPositiveTest();

    const sessions = listOutdatedSessions(store.database, { ...MAN_AGED_60, ...changes });

    expect(sessions).toHaveLength(expectedCount);
  });
});

describe('a session height corrected from 166 to 156 cm', () => {
  it.each([
    [166, { heightCm: 156 }],
    [158, {}],
  ])('changes a patient record of %d cm by %j', (heightCm, expected) => {
    const session = buildSession();
    const corrected = { ...session.demographics, heightCm: 156 };

    expect(getSharedCorrections(buildPatient({ heightCm }), session, corrected)).toEqual(expected);
  });
});
