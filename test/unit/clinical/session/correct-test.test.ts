import { createSignalFinding, setFaultMarked } from '@/src/clinical/forced/findings';
import { correctTest, type CorrectionRequest } from '@/src/clinical/session/correct-test';
import { sessionSchema } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { buildPairedTest, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildPreTestCheck } from '@/test/builders/pre-test-check-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';
import { buildMeasuredTrial } from '@/test/builders/trial-builder';

const correctedAt = '2026-06-02T10:00:00.000Z';

function correctSession(details: SessionDetails, request: Partial<CorrectionRequest>) {
  return correctTest(
    { bdTest: null, sessions: [details] },
    { kind: 'details', ...request },
    correctedAt,
  ).sessions[0];
}

describe('a details correction', () => {
  const original = buildForcedDetails({
    session: { preTestCheck: buildPreTestCheck({ isHeightCurrent: false }) },
  });

  it('records the reason, and the old and new values that differ', () => {
    const { session } = correctSession(original, { details: { heightCm: 146 }, reason: 'Typo' });

    expect(session.corrections).toEqual([
      {
        correctedAt,
        kind: 'details',
        reason: 'Typo',
        before: { heightCm: 166, interpretation: 'obstruction_mild' },
        after: { heightCm: 146, interpretation: 'obstruction_normal_fev1' },
      },
    ]);
  });

  it('counts a corrected height as confirmed', () => {
    expect(
      correctSession(original, { details: { heightCm: 156 } }).session.preTestCheck
        ?.isHeightCurrent,
    ).toBe(true);
  });

  it('calculates the age on the date of the test', () => {
    expect(
      correctSession(original, { details: { dob: '1986-06-02' } }).session.demographics.ageYears,
    ).toBe(39.9);
  });

  it('refuses a date of birth after the test', () => {
    expect(() => correctSession(original, { details: { dob: '2026-06-03' } })).toThrow(RangeError);
  });

  it("loses the former patient's details and its reason after a move", () => {
    const corrected = correctSession(original, {
      details: { heightCm: 156 },
      reason: 'Marta is 156',
    });

    const { session } = correctSession(corrected, {
      kind: 'move',
      patientId: 'patient-2',
      details: { heightCm: 180, dob: '1970-01-01' },
    });

    expect(session.corrections.map(({ kind }) => kind)).toEqual(['details', 'move']);
    expect(JSON.stringify(session.corrections)).not.toMatch(/156|166|1968|Marta/);
  });
});

describe('a review that rejects the best of three trials', () => {
  const original = buildForcedDetails({
    trials: [...buildEqualTrials({ fev1L: 2.9 }, 1), ...buildEqualTrials({}, 2)],
  });
  const trials = original.trials.map((trial) => ({ ...trial, accepted: trial.index > 1 }));
  const reviews = [{ sessionId: 'session-1', trials, isPlateauWaived: false }];
  const { session } = correctSession(original, { kind: 'review', reviews });

  it('records the decision, the value and the grades', () => {
    expect(session.corrections).toMatchObject([
      {
        before: { trials: [{ index: 1, accepted: true }], fev1L: 2.9, fev1Grade: 'A' },
        after: { trials: [{ index: 1, accepted: false }], fev1L: 2.8, fev1Grade: 'B' },
      },
    ]);
  });

  it('returns a session that its schema parses unchanged', () => {
    expect(sessionSchema.parse(session)).toEqual(session);
  });
});

describe('a bronchodilator test', () => {
  const original = buildPairedTest({
    patient: MAN_AGED_60,
    preTrials: buildEqualTrials({ fev1L: 2 }),
    postTrials: [...buildEqualTrials({ fev1L: 2.35 }, 1), ...buildEqualTrials({ fev1L: 2.25 }, 2)],
  });

  it('changes its verdict when a review rejects the deciding post trial', () => {
    const { session, trials } = original.sessions[1];
    const review = {
      sessionId: session.id,
      trials: [{ ...trials[0], accepted: false }],
      isPlateauWaived: false,
    };

    const { bdTest } = correctTest(original, { kind: 'review', reviews: [review] }, correctedAt);

    expect([original.bdTest?.verdict, bdTest?.verdict]).toEqual(['positive', 'negative']);
  });

  it('measures the wait from a corrected dose time', () => {
    const dose = {
      drug: 'ipratropium',
      doseMcg: 160,
      waitMin: 30,
      dosedAt: '2026-06-01T09:10:00.000Z',
    };

    expect(correctTest(original, { kind: 'details', dose }, correctedAt).bdTest).toMatchObject({
      ...dose,
      actualWaitMin: 11,
    });
  });
});

describe('a recalculation of algorithm version 1', () => {
  it('replaces the automatic findings and keeps a marked fault', () => {
    const trial = buildMeasuredTrial(
      { fev1L: 2.8, fvcL: 3.5 },
      { findings: [createSignalFinding('COUGH', 0.1)] },
    );
    const details = buildForcedDetails({ trials: [setFaultMarked(trial, 'LEAK', true)] });
    const session = { ...details.session, algorithmVersion: 1 };

    expect(correctSession({ ...details, session }, { kind: 'recalculation' }).trials).toMatchObject(
      [{ errorCodes: ['LEAK'] }],
    );
  });
});
