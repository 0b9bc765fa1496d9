import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import { startPostSession } from '@/src/modules/bronchodilator/bd-tests-repository';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { moveTest } from '@/src/modules/results/move-test';
import { updateOpenTests } from '@/src/modules/results/open-tests';
import { findComparison } from '@/src/modules/sessions/session-pairs';
import { closeSession, insertSession } from '@/src/modules/sessions/sessions-repository';
import { insertCheckedSession } from '@/src/modules/test-setup/pre-test-repository';
import type { Patient } from '@/src/records/patient';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { storeBdTest, storeOpenBdTest } from '@/test/builders/stored-bd-test';
import { createMemoryStore } from '@/test/fakes/memory-store';

const bdTestId = 'bd-test-1';
const PRE_ID = 'bd-test-1-pre';
const POST_ID = 'bd-test-1-post';
const NEW_SESSION = {
  id: 'new',
  type: 'peak',
  patientId: 'patient-1',
  location: 'office',
} as const;
const OTHER_PATIENT = buildPatient({
  id: 'patient-2',
  heightCm: 175,
  heightConfirmedOn: '2025-03-01',
});
let store: LocalStore;

beforeEach(async () => {
  store = await createMemoryStore();
  store.runTransaction((writer) => writer.saveRecord('patient', OTHER_PATIENT));
  jest.useFakeTimers({ now: new Date('2026-06-01T11:00:00Z') });
});
afterEach(() => jest.useRealTimers());

function getSession(sessionId: string) {
  return getRecord(store.database, 'session', sessionId);
}

function getPatient(patientId: string) {
  return getRecord(store.database, 'patient', patientId);
}

function correctHeight(sessionId: string, heightCm: number) {
  store.runTransaction((writer) =>
    saveCorrection(writer, sessionId, { kind: 'details', details: { heightCm } }),
  );
}

function editPatient(changes: Partial<Patient>, patientId = 'patient-1') {
  const updatedAt = new Date().toISOString();
  store.runTransaction((writer) =>
    writer.updateRecord('patient', patientId, { ...changes, updatedAt }),
  );
}

function moveToOtherPatient(sessionId: string) {
  store.runTransaction((writer) => moveTest(writer, sessionId, OTHER_PATIENT.id));
}

describe('a closed test whose FEV1 rose by 11% of the predicted 3.00 L', () => {
  beforeEach(() => {
    store.runTransaction((writer) => {
      storeBdTest(writer, {
        patient: MAN_AGED_60,
        preTrials: buildEqualTrials({ fev1L: 2 }),
        postTrials: buildEqualTrials({ fev1L: 2.33 }),
      });
      insertSession(writer, NEW_SESSION);
    });
  });

  it('corrects the pre session with the post session', () => {
    correctHeight(POST_ID, 184);

    expect(getSession(PRE_ID).demographics.heightCm).toBe(184);
  });

  it('becomes negative when a greater height raises the predicted FEV1', () => {
    correctHeight(PRE_ID, 184);

    expect(getRecord(store.database, 'bdTest', bdTestId).verdict).toBe('negative');
  });

  it('moves with both sessions', () => {
    const moved = { patientId: OTHER_PATIENT.id };

    moveToOtherPatient(POST_ID);

    expect(findComparison(store.database, bdTestId)).toMatchObject({
      bdTest: moved,
      pre: { session: moved },
      post: { session: moved },
    });
  });

  it("clears priorDose of the former patient's later session when it moves", () => {
    moveToOtherPatient(PRE_ID);

    expect(getSession('new').priorDose).toBeNull();
  });

  it('updates priorDose of a later session when its drug is corrected', () => {
    const dose = {
      drug: 'ipratropium',
      doseMcg: 160,
      waitMin: 30,
      dosedAt: '2026-06-01T09:05:00.000Z',
    };

    store.runTransaction((writer) => saveCorrection(writer, PRE_ID, { kind: 'details', dose }));

    expect(getSession('new').priorDose?.drug).toBe('ipratropium');
  });

  it('refuses a correction while one session is not downloaded', () => {
    store.runTransaction((writer) => writer.deleteLocalCopy('sessionResults', POST_ID));

    expect(() => correctHeight(PRE_ID, 184)).toThrow('has no trials on this phone');
  });
});

describe('updateOpenTests', () => {
  beforeEach(() => {
    store.runTransaction((writer) =>
      storeOpenBdTest(writer, 15, { preTrials: buildEqualTrials() }),
    );
  });

  it('updates a session in progress without a history entry or results', () => {
    store.runTransaction((writer) => insertSession(writer, NEW_SESSION));
    editPatient({ heightCm: 156 });

    store.runTransaction(updateOpenTests);

    expect(getSession('new')).toMatchObject({ demographics: { heightCm: 156 }, corrections: [] });
    expect(findRecord(store.database, 'sessionResults', 'new')).toBeNull();
  });

  it('updates a post session in progress with its pre session', () => {
    store.runTransaction((writer) =>
      startPostSession(writer, { bdTestId, sessionId: POST_ID, overrideReason: null }),
    );
    editPatient({ heightCm: 156 });

    store.runTransaction(updateOpenTests);

    expect([PRE_ID, POST_ID].map((id) => getSession(id).demographics.heightCm)).toEqual([156, 156]);
  });

  it('records one history entry on the pre session when it runs twice', () => {
    editPatient({ heightCm: 156 });

    store.runTransaction(updateOpenTests);
    store.runTransaction(updateOpenTests);

    expect(getSession(PRE_ID).corrections).toMatchObject([{ kind: 'patient_record' }]);
  });

  it('keeps a correction that is newer than the patient record', () => {
    correctHeight(PRE_ID, 156);

    store.runTransaction(updateOpenTests);

    expect(getSession(PRE_ID).demographics.heightCm).toBe(156);
  });
});

describe('moving a test whose check replaced a height of 160 cm with 177 cm', () => {
  const formerHeight = { heightCm: 160, heightConfirmedOn: '2025-01-10' };

  beforeEach(() => {
    const answers = {
      measuredHeightCm: 177,
      contraindications: [],
      purpose: null,
      medications: null,
    };
    store.runTransaction((writer) => {
      writer.saveRecord('patient', buildPatient(formerHeight));
      insertCheckedSession(writer, 'moved', { ...NEW_SESSION, sessionType: 'forced' }, answers);
      closeSession(writer, 'moved', 'completed');
    });
  });

  it("restores the former patient's height and its date", () => {
    moveToOtherPatient('moved');

    expect(getPatient('patient-1')).toMatchObject(formerHeight);
  });

  it('keeps the measured height on the test', () => {
    moveToOtherPatient('moved');

    expect(getSession('moved').demographics.heightCm).toBe(177);
  });

  it('stores the measured height on the new patient', () => {
    moveToOtherPatient('moved');

    expect(getPatient(OTHER_PATIENT.id)).toMatchObject({
      heightCm: 177,
      heightConfirmedOn: '2026-06-01',
    });
  });

  it("replaces the former patient's height in the check", () => {
    moveToOtherPatient('moved');

    expect(getSession('moved').preTestCheck?.replacedHeight).toEqual({
      heightCm: 175,
      heightConfirmedOn: '2025-03-01',
    });
  });

  it.each([
    ['former', 'patient-1'],
    ['new', OTHER_PATIENT.id],
  ])('keeps a later measurement of the %s patient', (_, patientId) => {
    editPatient({ heightCm: 170, heightConfirmedOn: '2026-06-02' }, patientId);

    moveToOtherPatient('moved');

    expect(getPatient(patientId).heightCm).toBe(170);
  });
});
