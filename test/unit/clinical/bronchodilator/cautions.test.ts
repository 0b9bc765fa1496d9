import { compareSessions } from '@/src/clinical/bronchodilator/compare-sessions';
import { buildExactComparison } from '@/test/builders/bd-test-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';

describe('bronchodilator cautions', () => {
  it('has none for a response at grade A after the planned wait', () => {
    expect(buildExactComparison({}, { fev1L: 2.4 }).cautions).toEqual([]);
  });

  it.each([
    ['D', [2, 1.76].map((fev1L) => buildForcedTrial({ fev1L }))],
    ['E', buildEqualTrials({ fev1L: 2 }, 1)],
    ['U', buildEqualTrials({ fev1L: 2, errorCodes: ['NO_PLATEAU'] })],
  ])('names each session of grade %s', (grade, trials) => {
    const { cautions } = buildExactComparison({}, {}, { preTrials: trials, postTrials: trials });

    expect(cautions).toEqual([
      { code: 'pre_low_grade', grade },
      { code: 'post_low_grade', grade },
    ]);
  });

  it.each([
    [14, [{ code: 'short_wait', overrideReason: 'Transport waiting' }]],
    [15, []],
  ])(
    'evaluates an overridden 15 min wait whose first blow came at %d min',
    (firstPostTrialMin, expected) => {
      const bdTest = { overrideReason: 'Transport waiting' };

      expect(buildExactComparison({}, {}, { bdTest, firstPostTrialMin }).cautions).toEqual(
        expected,
      );
    },
  );

  it.each([
    [58, []],
    [59, [{ code: 'long_wait', waitMin: 61 }]],
  ])('evaluates the last of three blows that start at %d min', (firstPostTrialMin, expected) => {
    expect(buildExactComparison({}, {}, { firstPostTrialMin }).cautions).toEqual(expected);
  });

  it('measures the wait without a rejected first blow', () => {
    const { bdTest, pre, post } = buildExactComparison({}, {}, { firstPostTrialMin: 105 });
    const rejectedTrial = buildForcedTrial({
      accepted: false,
      recordedAt: '2026-06-01T09:20:00.000Z',
    });

    const comparison = compareSessions(bdTest, pre, {
      ...post!,
      trials: [rejectedTrial, ...post!.trials],
    });

    expect(comparison).toMatchObject({
      wait: { firstBlowMin: 105 },
      cautions: [{ code: 'long_wait', waitMin: 107 }],
    });
  });

  it.each([
    [8.3, []],
    [8.31, [{ code: 'longer_fet', changeS: 2.01 }]],
  ])('evaluates an FVC-only response with FET from 6.3 s to %d s', (fetS, expected) => {
    expect(buildExactComparison({ fetS: 6.3 }, { fvcL: 4, fetS }).cautions).toEqual(expected);
  });

  it('ignores a longer FET when FEV1 responds too', () => {
    expect(buildExactComparison({}, { fev1L: 2.4, fvcL: 4, fetS: 10 }).cautions).toEqual([]);
  });

  it.each([
    [1.701, []],
    [1.699, [{ code: 'fall', param: 'FEV1' }]],
  ])(
    'evaluates a fall in FEV1 from 2.00 L to %d L against a predicted 3.00 L',
    (fev1L, expected) => {
      expect(buildExactComparison({}, { fev1L }).cautions).toMatchObject(expected);
    },
  );
});
