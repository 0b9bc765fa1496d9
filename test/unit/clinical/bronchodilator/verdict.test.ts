import { compareSessions } from '@/src/clinical/bronchodilator/compare-sessions';
import { buildBdPair, buildExactComparison, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';

describe('the bronchodilator verdict', () => {
  it('is positive when FEV1 rises from 2.00 L to 2.40 L, 13.3% of a predicted 3.00 L', () => {
    expect(buildExactComparison({ fev1L: 2 }, { fev1L: 2.4 }).decision).toEqual({
      verdict: 'positive',
      figures: [{ param: 'FEV1', changePctPred: expect.closeTo(13.3, 1) }],
    });
  });

  // ECSC predicts 4.30 x 1.70 - 0.029 x 60 - 2.49 = 3.080 L.
  it.each([
    ['negative at exactly 10%', 2.308, 'negative'],
    ['positive at 1 mL more than 10%', 2.309, 'positive'],
  ])('is %s of predicted', (_, fev1L, expected) => {
    const patient = { ...MAN_AGED_60, heightCm: 170 };

    const { decision } = buildExactComparison({}, { fev1L }, { patient, refSet: 'ERS' });

    expect(decision.verdict).toBe(expected);
  });

  it('is positive when only FVC responds', () => {
    expect(buildExactComparison({}, { fvcL: 4 }).decision).toMatchObject({
      verdict: 'positive',
      figures: [{ param: 'FVC' }],
    });
  });

  it('is negative after a fall of more than 10%', () => {
    expect(buildExactComparison({}, { fev1L: 1.6 }).decision.verdict).toBe('negative');
  });

  it('is positive on FEV1 while FVC is graded U', () => {
    expect(
      buildExactComparison({ errorCodes: ['NO_PLATEAU'] }, { fev1L: 2.4 }).decision.verdict,
    ).toBe('positive');
  });

  it.each([
    [
      'there is no post session',
      'post_missing',
      buildExactComparison({}, {}, { postTrials: null }),
    ],
    [
      'the pre session is graded F',
      'pre_grade_f',
      buildExactComparison({ errorCodes: ['BEV'] }, {}),
    ],
    [
      'the post session is graded F',
      'post_grade_f',
      buildExactComparison({}, { errorCodes: ['BEV'] }),
    ],
    [
      'FVC responds but FEV1 is graded F',
      'post_grade_f',
      buildExactComparison({}, { fvcL: 4, errorCodes: ['COUGH'] }),
    ],
    [
      'the patient is over 95',
      'no_predicted',
      buildExactComparison({}, { fev1L: 2.4 }, { patient: { ...MAN_AGED_60, dob: '1930-01-01' } }),
    ],
    [
      'the height is 70 cm',
      'implausible_value',
      buildExactComparison({}, { fev1L: 2.1 }, { patient: { ...MAN_AGED_60, heightCm: 70 } }),
    ],
    [
      'only an FVC of grade U rises',
      'grade_u',
      buildExactComparison({ errorCodes: ['NO_PLATEAU'] }, { fvcL: 4 }),
    ],
  ])('is incomplete when %s', (_, reason, { decision }) => {
    expect(decision).toEqual({ verdict: 'incomplete', reason });
  });

  it.each(['in_progress', 'abandoned'] as const)('ignores a post session that is %s', (status) => {
    const { bdTest, pre, post } = buildBdPair();

    const { decision } = compareSessions(bdTest, pre, {
      ...post!,
      session: { ...post!.session, status },
    });

    expect(decision).toEqual({ verdict: 'incomplete', reason: 'post_missing' });
  });
});

describe('obstruction', () => {
  it.each([
    [1.8, 2, 'persists'],
    [2, 2.8, 'resolved'],
    [2.8, 2.8, 'absent'],
    [2.8, 2, 'post_only'],
  ])('with FEV1 from %d L to %d L is %s', (preL, postL, expected) => {
    expect(buildExactComparison({ fev1L: preL }, { fev1L: postL }).obstruction).toBe(expected);
  });

  it('has no outcome when a session has no pattern', () => {
    expect(buildExactComparison({}, { errorCodes: ['BEV'] }).obstruction).toBeNull();
  });
});

describe('post blows of 2.10 L and 2.74 L that stop early, after obstruction at grade A', () => {
  const comparison = buildExactComparison(
    {},
    { fev1L: 2.1, fvcL: 2.74, errorCodes: ['EARLY_TERMINATION'] },
  );

  it('produce neither an obstruction outcome nor a GOLD criterion', () => {
    expect(comparison).toMatchObject({ obstruction: null, gold: null });
  });

  it('produce neither for the pattern that algorithm version 1 stored', () => {
    const { bdTest, pre, post } = comparison;
    const session = { ...post!.session, interpretation: 'possible_restriction' };

    expect(compareSessions(bdTest, pre, { ...post!, session })).toMatchObject({
      obstruction: null,
      gold: null,
    });
  });
});

describe('other criteria', () => {
  it.each([
    [1.12, true],
    [1.119, false],
  ])("the children's criterion with FEV1 from 1.00 L to %d L is met: %s", (fev1L, expected) => {
    const patient = { ...MAN_AGED_60, dob: '2018-01-01', heightCm: 128 };

    expect(buildExactComparison({ fev1L: 1 }, { fev1L }, { patient }).child?.isMet).toBe(expected);
  });

  it.each([
    [2, 2.24, true],
    [2, 2.239, false],
    [1, 1.2, true],
    [1, 1.199, false],
  ])('GINA with FEV1 from %d L to %d L is met: %s', (preL, postL, expected) => {
    expect(buildExactComparison({ fev1L: preL }, { fev1L: postL }).gina?.isMet).toBe(expected);
  });

  // Predicted FEV1 is 2.9994 L and FVC is 3.50 L.
  it.each([
    [2.45, null],
    [2.449, 1],
    [2.4, 1],
    [2.399, 2],
    [1.5, 2],
    [1.499, 3],
    [0.9, 3],
    [0.899, 4],
  ])('GOLD grades a post FEV1 of %d L as %s', (fev1L, expected) => {
    expect(buildExactComparison({}, { fev1L }).gold?.grade).toBe(expected);
  });

  it('GOLD uses the ratio that the comparison table shows', () => {
    const { gold, changes } = buildExactComparison({}, { fev1L: 1.2004, fvcL: 3.2006 });

    expect([gold?.ratio, changes.FEV1FVC.post]).toEqual([1200 / 3201, 1200 / 3201]);
  });

  it('GOLD does not apply when the post FEV1 exceeds the post FVC', () => {
    const postTrials = [
      buildForcedTrial({ fev1L: 2.6, fvcL: 4, errorCodes: ['NO_PLATEAU'] }),
      buildForcedTrial({ fev1L: 1.5, fvcL: 2.4 }),
    ];

    expect(buildExactComparison({}, {}, { postTrials }).gold).toBeNull();
  });

  it.each([
    ['2008-06-02', false],
    ['2008-06-01', true],
  ])('apply on 1 June 2026 to a patient born on %s: %s', (dob, expected) => {
    const { gina, gold } = buildExactComparison({}, {}, { patient: { ...MAN_AGED_60, dob } });

    expect([gina !== null, gold !== null]).toEqual([expected, expected]);
  });
});
