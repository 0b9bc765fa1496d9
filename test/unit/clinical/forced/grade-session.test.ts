import { assessRepeatability } from '@/src/clinical/forced/assess-repeatability';
import { gradeSession } from '@/src/clinical/forced/grade-session';
import { applyPlateauWaiver, canWaivePlateau } from '@/src/clinical/forced/plateau-waiver';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { ADULT_AGE_YEARS, buildForcedTrial } from '@/test/builders/trial-builder';

function buildTrials(fvcsL: number[], overrides: Partial<ForcedTrial> = {}): ForcedTrial[] {
  return fvcsL.map((fvcL) => buildForcedTrial({ fvcL, fev1L: 0.5, ...overrides }));
}

describe('gradeSession', () => {
  it.each([
    [[3.45, 3.3, 2], 'A'],
    [[3.45, 3.3], 'B'],
    [[3.451, 3.3, 3.3], 'C'],
    [[3.5, 3.3], 'C'],
    [[3.501, 3.3], 'D'],
    [[3.55, 3.3], 'D'],
    [[3.551, 3.3], 'E'],
    [[3.5], 'E'],
    [[], 'F'],
  ])('grades adult FVCs of %j L as %s', (fvcsL, expected) => {
    expect(gradeSession(buildTrials(fvcsL), ADULT_AGE_YEARS).fvcGrade).toBe(expected);
  });

  it.each([
    [[0.9, 0.8, 0.8], 6.9, 'A'],
    [[0.9, 0.799, 0.7], 6.9, 'C'],
    [[0.9, 0.799, 0.7], 7, 'A'],
    [[0.9, 0.75], 6.9, 'C'],
    [[0.9, 0.749], 6.9, 'D'],
    [[0.9, 0.7], 6.9, 'D'],
    [[0.9, 0.699], 6.9, 'E'],
    [[1.8, 1.62], 6.9, 'B'],
    [[1.8, 1.619], 6.9, 'D'],
  ])('grades FVCs of %j L at age %s as %s', (fvcsL, ageYears, expected) => {
    expect(gradeSession(buildTrials(fvcsL), ageYears).fvcGrade).toBe(expected);
  });

  it.each([
    ['NO_PLATEAU', { grade: 'U', fev1Grade: 'A', fvcGrade: 'U' }],
    ['COUGH', { grade: 'F', fev1Grade: 'F', fvcGrade: 'A' }],
  ] as const)('selects the worse grade when every trial has %s', (code, expected) => {
    expect(gradeSession(buildTrials([3, 3, 3], { errorCodes: [code] }), ADULT_AGE_YEARS)).toEqual(
      expected,
    );
  });

  it.each([false, null])('ignores trials whose accepted field is %s', (accepted) => {
    expect(gradeSession(buildTrials([3, 3, 3], { accepted }), ADULT_AGE_YEARS).grade).toBe('F');
  });
});

describe('assessRepeatability', () => {
  it.each([
    [[3.45, 3.3], true],
    [[3.451, 3.3], false],
    [[1, 0.9], true],
    [[1, 0.899], false],
    [[1.001, 0.851], true],
    [[3], false],
  ])('FVCs of %j L are repeatable: %s', (fvcsL, expected) => {
    expect(assessRepeatability(buildTrials(fvcsL), ADULT_AGE_YEARS).isRepeatable).toBe(expected);
  });

  it.each([
    [1, 0.1],
    [2, 0.15],
  ])('with FVC %s L, limits an FEV1 below 1 L to %s L', (fvcL, expected) => {
    expect(assessRepeatability(buildTrials([fvcL, fvcL]), ADULT_AGE_YEARS).fev1?.limitL).toBe(
      expected,
    );
  });
});

describe('the plateau waiver', () => {
  it.each<[number[], Partial<ForcedTrial>, boolean]>([
    [[3.45, 3.3], { errorCodes: ['NO_PLATEAU'] }, true],
    [[3.45, 3.3], { errorCodes: ['EARLY_TERMINATION'] }, true],
    [[3.451, 3.3], { errorCodes: ['NO_PLATEAU'] }, false],
    [[3.3], { errorCodes: ['NO_PLATEAU'] }, false],
    [[3.3, 3.3], { errorCodes: ['NO_PLATEAU', 'LEAK'] }, false],
    [[3.3, 3.3], { errorCodes: ['NO_PLATEAU'], accepted: false }, false],
    [[3.3, 3.3], { errorCodes: ['EARLY_TERMINATION'], fvcStatus: 'unusable' }, false],
    [[3.3, 3.3], {}, false],
  ])('for FVCs of %j L with %j is offered: %s', (fvcsL, overrides, expected) => {
    expect(canWaivePlateau(buildTrials(fvcsL, overrides), ADULT_AGE_YEARS)).toBe(expected);
  });

  it('is not offered when a complete blow gave a much larger FVC', () => {
    const trials = [...buildTrials([3, 3], { errorCodes: ['NO_PLATEAU'] }), ...buildTrials([3.5])];

    expect(canWaivePlateau(trials, ADULT_AGE_YEARS)).toBe(false);
  });

  it.each([
    ['COUGH', false],
    ['NO_PLATEAU', false],
    ['BEV', true],
  ] as const)('after an excluded, larger trial with %s is offered: %s', (code, expected) => {
    const trials = [
      ...buildTrials([3.93], { errorCodes: [code], accepted: false }),
      ...buildTrials([3, 3, 3], { errorCodes: ['EARLY_TERMINATION'] }),
    ];

    expect(canWaivePlateau(trials, ADULT_AGE_YEARS)).toBe(expected);
  });

  it('makes only the FVCs within the limit of the largest acceptable', () => {
    const trials = buildTrials([3.45, 3.3, 3.299], { errorCodes: ['NO_PLATEAU'] });

    const statuses = applyPlateauWaiver(trials, ADULT_AGE_YEARS, true).map(
      ({ fvcStatus }) => fvcStatus,
    );

    expect(statuses).toEqual(['acceptable', 'acceptable', 'usable']);
  });

  it('returns grade A for three repeatable trials without a plateau', () => {
    const trials = buildTrials([3, 3, 3], { errorCodes: ['NO_PLATEAU'] });

    expect(gradeSession(trials, ADULT_AGE_YEARS, true).grade).toBe('A');
  });
});
