import {
  classifyPattern,
  classifySeverity,
  interpretSpirometry,
} from '@/src/clinical/interpretation/interpret-spirometry';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';

describe('classifyPattern', () => {
  it.each([
    [-1.645, -1.645, -1.645, 'normal'],
    [-1.646, 0, -1.646, 'obstruction_mild'],
    [-3, 0, -3, 'obstruction_moderate'],
    [-3, 0, -4.5, 'obstruction_severe'],
    [-1.646, 0, -1.645, 'obstruction_normal_fev1'],
    [-2, -1.646, -3, 'mixed_moderate'],
    [-2, -2, -1, 'mixed_mild'],
    [-1.645, -1.646, 0, 'possible_restriction'],
    [0, -3, -3, 'possible_restriction'],
    [0, -1.645, -1.646, 'low_fev1_preserved_ratio'],
  ])('names ratio z %d, FVC z %d and FEV1 z %d as %s', (ratioZ, fvcZ, fev1Z, expected) => {
    expect(classifyPattern({ ratioZ, fvcZ, fev1Z }, 'complete')).toBe(expected);
  });
});

describe('classifyPattern for an FVC that may be too small', () => {
  it.each([
    ['usable', -3, -3, -3, 'obstruction_moderate'],
    ['usable', 0, 0, 0, 'obstruction_not_excluded'],
    ['usable', 0, -3, 0, 'obstruction_not_excluded'],
    ['usable', 0, -3, -3, 'low_fev1_obstruction_not_excluded'],
    ['waived', 0, -3, -3, 'low_fvc_no_plateau'],
    ['waived', -3, -3, -4.5, 'obstruction_severe'],
    ['waived', 0, 0, 0, 'normal'],
  ] as const)(
    'names a %s FVC with ratio z %d, FVC z %d and FEV1 z %d as %s',
    (fvcQuality, ratioZ, fvcZ, fev1Z, expected) => {
      expect(classifyPattern({ ratioZ, fvcZ, fev1Z }, fvcQuality)).toBe(expected);
    },
  );
});

describe('classifySeverity', () => {
  it.each([
    [-2.499, 'mild'],
    [-2.5, 'moderate'],
    [-2.4999999999999996, 'moderate'],
    [-4, 'moderate'],
    [-4.001, 'severe'],
  ])('grades an FEV1 z-score of %d as %s', (fev1Z, expected) => {
    expect(classifySeverity(fev1Z)).toBe(expected);
  });
});

describe('interpretSpirometry', () => {
  const { results } = buildForcedDetails({ trials: buildEqualTrials() });
  const quality = { fev1Grade: 'A', fvcGrade: 'A', isFvcWaived: false } as const;

  it.each([
    ['E', 'normal'],
    ['U', null],
    ['F', null],
  ] as const)('at FEV1 grade %s returns %s', (fev1Grade, expected) => {
    expect(interpretSpirometry(results, { ...quality, fev1Grade })).toBe(expected);
  });

  it.each([
    ['FEV1', 5, 'normal'],
    ['FEV1', 5.01, null],
    ['FVC', 5.01, null],
  ])('with an %s z-score of %d returns %s', (param, z, expected) => {
    const scoredResults = results.map((result) =>
      result.param === param ? { ...result, z } : result,
    );

    expect(interpretSpirometry(scoredResults, quality)).toBe(expected);
  });

  it('returns null without FVC', () => {
    expect(
      interpretSpirometry(
        results.filter(({ param }) => param === 'FEV1'),
        quality,
      ),
    ).toBeNull();
  });

  it('returns null without z-scores', () => {
    expect(
      interpretSpirometry(
        results.map((result) => ({ ...result, z: null })),
        quality,
      ),
    ).toBeNull();
  });
});

describe('three blows of 1.70 L and 2.10 L without a plateau', () => {
  it.each([
    [false, 'low_fev1_obstruction_not_excluded'],
    [true, 'low_fvc_no_plateau'],
  ])('with isPlateauWaived %s are stored as %s', (isPlateauWaived, expected) => {
    const trials = buildEqualTrials({ fev1L: 1.7, fvcL: 2.1, errorCodes: ['NO_PLATEAU'] });

    expect(
      buildForcedDetails({ session: { isPlateauWaived }, trials }).session.interpretation,
    ).toBe(expected);
  });
});
