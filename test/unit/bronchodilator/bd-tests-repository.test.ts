import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import {
  applySessionEnd,
  insertBdTest,
  reopenPreSession,
  startPostSession,
} from '@/src/modules/bronchodilator/bd-tests-repository';
import { closeExpiredBdTests, listOpenBdTests } from '@/src/modules/bronchodilator/open-bd-tests';
import { closeSession } from '@/src/modules/sessions/sessions-repository';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { storeOpenBdTest } from '@/test/builders/stored-bd-test';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

const bdTestId = 'bd-test-1';
let store: LocalStore;

beforeEach(async () => {
  store = await createMemoryStore();
  jest.useFakeTimers({ now: new Date('2026-06-01T10:00:00Z') });
});
afterEach(() => jest.useRealTimers());

function seedOpenTest(elapsedMin: number | null) {
  const preTrials = buildEqualTrials({ fev1L: 2 });
  store.runTransaction((writer) =>
    storeOpenBdTest(writer, elapsedMin, { patient: MAN_AGED_60, preTrials }),
  );
}

function startPost(overrideReason: string | null = null, sessionId = 'post') {
  return store.runTransaction((writer) =>
    startPostSession(writer, { bdTestId, sessionId, overrideReason }),
  );
}

function savePostTrial(fev1L: number, recordedAt = new Date().toISOString()) {
  const trial = buildForcedTrial({ sessionId: 'post', fev1L, recordedAt });
  store.runTransaction((writer) => writer.saveRecord('trial', trial));
}

function endSession(sessionId: string, outcome: 'completed' | 'abandoned' | 'deleted') {
  const session = getRecord(store.database, 'session', sessionId);
  store.runTransaction((writer) => {
    if (outcome === 'deleted') writer.deleteRecord('session', sessionId);
    else closeSession(writer, sessionId, outcome);
    applySessionEnd(writer, session);
  });
}

function findBdTest() {
  return findRecord(store.database, 'bdTest', bdTestId);
}

describe('the pre session', () => {
  beforeEach(() => {
    const sessionFields = { id: 'pre', patientId: MAN_AGED_60.id, location: 'office' } as const;
    store.runTransaction((writer) => {
      writer.saveRecord('patient', MAN_AGED_60);
      insertBdTest(writer, { bdTestId, sessionFields });
    });
  });

  it('leaves the test awaiting its dose when completed', () => {
    endSession('pre', 'completed');

    expect(listOpenBdTests(store.database)).toMatchObject([{ id: bdTestId, dosedAt: null }]);
  });

  it('closes the test as incomplete when abandoned', () => {
    endSession('pre', 'abandoned');

    expect(findBdTest()).toMatchObject({ verdict: 'incomplete', closedAt: expect.any(String) });
  });

  it('deletes the test when deleted', () => {
    endSession('pre', 'deleted');

    expect(findBdTest()).toBeNull();
  });

  it('cannot be reopened after the dose', () => {
    seedOpenTest(1);

    expect(() => store.runTransaction((writer) => reopenPreSession(writer, bdTestId))).toThrow(
      'dosedAt must be null',
    );
  });
});

describe('starting the post session', () => {
  it('is refused before the wait ends without a reason', () => {
    seedOpenTest(14);

    expect(() => startPost()).toThrow('overrideReason');
  });

  it('records no override when the wait ended while the reason was typed', () => {
    seedOpenTest(15);

    startPost('Patient must leave');

    expect(findBdTest()).toMatchObject({ actualWaitMin: 15, overrideReason: null });
  });

  it('creates one session when repeated', () => {
    seedOpenTest(15);
    startPost();

    expect(startPost(null, 'second-post')).toBe('post');
    expect(findRecord(store.database, 'session', 'second-post')).toBeNull();
  });

  it('keeps the pre demographics after the patient was edited during the wait', () => {
    seedOpenTest(15);
    const changes = { heightCm: 180, dob: '1980-01-01' };
    store.runTransaction((writer) => writer.updateRecord('patient', MAN_AGED_60.id, changes));

    const post = getRecord(store.database, 'session', startPost());

    expect(post.demographics).toMatchObject({ heightCm: 164, ageYears: 60 });
  });

  it('keeps the pre reference set after the setting changed during the wait', () => {
    seedOpenTest(15);
    store.runTransaction((writer) =>
      writer.saveLocalCopy('clinician', buildClinician({ refSet: 'ERS' })),
    );

    expect(getRecord(store.database, 'session', startPost()).refSet).toBe('GLI');
  });
});

describe('ending the post session', () => {
  beforeEach(() => {
    seedOpenTest(5);
    startPost('Patient must leave');
  });

  it.each([
    ['completed', 'positive'],
    ['abandoned', 'incomplete'],
  ] as const)('as %s after a rise of 0.40 L closes the test as %s', (outcome, verdict) => {
    savePostTrial(2.4);

    endSession('post', outcome);

    expect(findBdTest()).toMatchObject({ verdict, closedAt: '2026-06-01T10:00:00.000Z' });
  });

  it('measures the actual wait to a first trial that came an hour after the start', () => {
    savePostTrial(2.4, '2026-06-01T11:00:00.000Z');

    endSession('post', 'completed');

    expect(findBdTest()?.actualWaitMin).toBe(65);
  });

  it('returns to the wait without the override when the session is deleted', () => {
    endSession('post', 'deleted');

    expect(listOpenBdTests(store.database)).toMatchObject([
      { postId: null, actualWaitMin: null, overrideReason: null },
    ]);
  });
});

describe('expiry', () => {
  it.each([
    [719, null],
    [780, '2026-06-01T09:00:00.000Z'],
  ])('%d min after the dose sets closedAt to %s', (elapsedMin, expected) => {
    seedOpenTest(elapsedMin);

    store.runTransaction((writer) => closeExpiredBdTests(writer, new Date()));

    expect(findBdTest()?.closedAt).toBe(expected);
  });

  it('skips a test whose post session is in progress', () => {
    seedOpenTest(700);
    startPost();

    store.runTransaction((writer) => closeExpiredBdTests(writer, new Date('2026-06-03T10:00Z')));

    expect(findBdTest()?.closedAt).toBeNull();
  });
});
