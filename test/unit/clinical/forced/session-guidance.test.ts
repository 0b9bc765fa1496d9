import { getNextBlowGuidance, getStopAdvice } from '@/src/clinical/forced/session-guidance';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { ADULT_AGE_YEARS, buildForcedTrial } from '@/test/builders/trial-builder';

function buildTrials(...trialOverrides: Partial<ForcedTrial>[]): ForcedTrial[] {
  return trialOverrides.map((overrides, index) =>
    buildForcedTrial({ index: index + 1, ...overrides }),
  );
}

describe('getNextBlowGuidance', () => {
  it('counts the missing trials of the parameter with fewer acceptable values', () => {
    const trials = buildTrials({}, { errorCodes: ['NO_PLATEAU'] });

    expect(getNextBlowGuidance(trials, ADULT_AGE_YEARS)).toEqual([
      { code: 'MORE_ACCEPTABLE_TRIALS', trialCount: 2 },
    ]);
  });

  it('returns the minimum FVC that would repeat the largest', () => {
    const trials = buildTrials({ fvcL: 4 }, { fvcL: 3.7 }, { fvcL: 3.6 });

    expect(getNextBlowGuidance(trials, ADULT_AGE_YEARS)).toEqual([
      { code: 'FVC_NOT_REPEATABLE', differenceL: 0.3, minimumL: 3.85 },
    ]);
  });

  it('returns FVC_NOT_REPEATABLE at grade A when a small FVC is not repeatable', () => {
    const trials = buildTrials(...[1, 0.88, 0.88].map((fvcL) => ({ fvcL, fev1L: 0.7 })));

    expect(getNextBlowGuidance(trials, ADULT_AGE_YEARS)).toMatchObject([
      { code: 'FVC_NOT_REPEATABLE' },
    ]);
  });
});

describe('getStopAdvice', () => {
  it.each<[Partial<ForcedTrial>, string | null]>([
    [{ fev1L: 2.4 }, null],
    [{ fev1L: 2.399 }, 'FEV1_FALL'],
    [{ fev1L: 2, accepted: null }, 'FEV1_FALL'],
    [{ fev1L: 2, accepted: false }, null],
    [{ fev1L: 2, errorCodes: ['COUGH'] }, null],
  ])('after a first FEV1 of 3 L, %j gives %s', (overrides, expected) => {
    expect(getStopAdvice(buildTrials({ fev1L: 3 }, overrides), ADULT_AGE_YEARS)).toBe(expected);
  });

  it('advises stopping at a repeatable grade A', () => {
    expect(getStopAdvice(buildTrials({}, {}, {}), ADULT_AGE_YEARS)).toBe('QUALITY_MET');
  });

  it.each([
    [7, null],
    [8, 'TRIAL_LIMIT'],
  ])('after %s rejected trials gives %s', (trialCount, expected) => {
    const trials = buildTrials(...Array(trialCount).fill({ accepted: false }));

    expect(getStopAdvice(trials, ADULT_AGE_YEARS)).toBe(expected);
  });
});
