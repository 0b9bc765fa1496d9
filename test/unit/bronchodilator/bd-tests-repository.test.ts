import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import {
  applySessionEnd,
  insertBdTest,
  reopenPreSession,
  saveDose,
  startPostSession,
} from '@/src/modules/bronchodilator/bd-tests-repository';
import { closeExpiredBdTests, listOpenBdTests } from '@/src/modules/bronchodilator/open-bd-tests';
import { closeSession, insertSession } from '@/src/modules/sessions/sessions-repository';
import { buildBdPair, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeOpenBdTest } from '@/test/builders/stored-bd-test';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

const bdTestId = 'pre-bd';
const NEW_SESSION = {
  id: 'pre',
  type: 'forced',
  patientId: 'patient-1',
  location: 'office',
} as const;
let store: LocalStore;

beforeEach(async () => {
  store = await createMemoryStore();
  jest.useFakeTimers({ now: new Date('2026-06-01T10:00:00Z') });
});
afterEach(() => jest.useRealTimers());

function seedOpenTest(elapsedMin: number | null) {
  const preTrials = buildEqualTrials({ fev1L: 2 });
  store.runTransaction((writer) =>
    storeOpenBdTest(writer, elapsedMin, {
      patient: MAN_AGED_60,
      preTrials,
      bdTest: { id: bdTestId, preId: 'pre' },
    }),
  );
}

function startPost(overrideReason: string | null = null, sessionId = 'post') {
  store.runTransaction((writer) =>
    startPostSession(writer, { bdTestId, sessionId, overrideReason }),
  );
  return getRecord(store.database, 'session', sessionId);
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
    store.runTransaction((writer) => {
      writer.saveRecord('patient', MAN_AGED_60);
      insertBdTest(writer, insertSession(writer, NEW_SESSION));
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
    const pre = getRecord(store.database, 'session', 'pre');

    expect(() => store.runTransaction((writer) => reopenPreSession(writer, pre))).toThrow(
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

    expect(findBdTest()?.overrideReason).toBeNull();
  });

  it('is refused when a post session exists', () => {
    seedOpenTest(15);
    startPost();

    expect(() => startPost(null, 'second-post')).toThrow('already has a post session');
  });

  it('keeps the pre reference set after the setting changed during the wait', () => {
    seedOpenTest(15);
    store.runTransaction((writer) =>
      writer.saveLocalCopy('clinician', buildClinician({ refSet: 'ERS' })),
    );

    expect(startPost().refSet).toBe('GLI');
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

  it('applies demographics that another device corrected on the pre session', () => {
    savePostTrial(2.4);
    const pre = getRecord(store.database, 'session', 'pre');
    const demographics = { ...pre.demographics, heightCm: 170 };
    store.runTransaction((writer) => writer.saveLocalCopy('session', { ...pre, demographics }));

    endSession('post', 'completed');

    expect(getRecord(store.database, 'session', 'post').demographics.heightCm).toBe(170);
  });

  it('returns to the wait without the override when the session is deleted', () => {
    endSession('post', 'deleted');

    expect(listOpenBdTests(store.database)).toMatchObject([
      { postId: null, actualWaitMin: null, overrideReason: null },
    ]);
  });
});

describe('saving a dose for a forced session', () => {
  const dose = {
    drug: 'salbutamol',
    doseMcg: 400,
    waitMin: 15,
    dosedAt: '2026-06-01T09:30:00.000Z',
  };

  beforeEach(() => {
    const pre = buildForcedDetails({
      session: { id: 'pre', comment: 'Good effort' },
      trials: buildEqualTrials(),
    });
    store.runTransaction((writer) => {
      writer.saveRecord('patient', MAN_AGED_60);
      storeSessionDetails(writer, pre);
      insertSession(writer, { ...NEW_SESSION, id: 'peak', type: 'peak' });
      saveDose(writer, 'pre', dose);
    });
  });

  it('converts it to the pre session of an open test', () => {
    expect(getRecord(store.database, 'session', 'pre')).toMatchObject({
      type: 'bd_pre',
      bdPairId: bdTestId,
    });
    expect(listOpenBdTests(store.database)).toMatchObject([{ preId: 'pre', ...dose }]);
  });

  it('moves its comment to the test', () => {
    expect(findBdTest()?.comment).toBe('Good effort');
  });

  it('sets priorDose of a session that started after a backdated dose', () => {
    expect(getRecord(store.database, 'session', 'peak').priorDose?.dosedAt).toBe(dose.dosedAt);
  });
});

describe('priorDose of a new session', () => {
  it.each([
    [239, { drug: 'salbutamol', doseMcg: 400, dosedAt: '2026-06-01T06:01:00.000Z' }],
    [240, null],
  ])('%d min after salbutamol is %j', (elapsedMin, expected) => {
    seedOpenTest(elapsedMin);

    const { priorDose } = store.runTransaction((writer) =>
      insertSession(writer, { ...NEW_SESSION, id: 'slow', type: 'slow' }),
    );

    expect(priorDose).toEqual(expected);
  });

  it("excludes the dose of a post session's own test", () => {
    seedOpenTest(15);

    expect(startPost().priorDose).toBeNull();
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

  it('skips a test that another phone started', () => {
    const { bdTest, pre } = buildBdPair({
      bdTest: { id: bdTestId },
      preTrials: buildEqualTrials(),
      postTrials: null,
    });
    store.runTransaction((writer) => {
      writer.saveLocalCopy('session', pre.session);
      writer.saveLocalCopy('bdTest', bdTest);
    });

    store.runTransaction((writer) => closeExpiredBdTests(writer, new Date('2026-06-03T10:00Z')));

    expect(findBdTest()?.closedAt).toBeNull();
  });

  it('skips a test whose post session is in progress', () => {
    seedOpenTest(700);
    startPost();

    store.runTransaction((writer) => closeExpiredBdTests(writer, new Date('2026-06-03T10:00Z')));

    expect(findBdTest()?.closedAt).toBeNull();
  });
});
