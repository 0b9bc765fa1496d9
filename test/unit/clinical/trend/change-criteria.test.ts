import {
  assessFev1Change,
  assessFibrosisFvc,
  type ScoredValue,
} from '@/src/clinical/trend/change-criteria';

function buildValue(date: string, overrides: Partial<ScoredValue> = {}): ScoredValue {
  const timeMs = Date.parse(`${date}T12:00`);
  return { timeMs, ageYears: 50, valueL: 3, predictedL: 3.5, z: -1, pctPred: 80, ...overrides };
}

describe('assessFev1Change for an adult', () => {
  // The limit is 0.85 × 3.00 − (3.50 − 3.47) = 2.52 L.
  it.each([
    [3, 'within'],
    [2.52, 'within'],
    [2.519, 'fall'],
  ])('classifies a change from 3 L to %d L as %s', (valueL, outcome) => {
    const current = buildValue('2027-01-01', { valueL, predictedL: 3.47 });

    expect(assessFev1Change(buildValue('2026-01-01'), current)).toEqual({
      kind: 'adult',
      outcome,
      limitL: 2.52,
    });
  });

  it('applies no criterion to a rise', () => {
    const current = buildValue('2027-01-01', { valueL: 3.9 });

    expect(assessFev1Change(buildValue('2026-01-01'), current)).toBeNull();
  });
});

describe('assessFev1Change for a child', () => {
  it('reproduces the score of −2.17 in ERS/ATS 2022, Box 2', () => {
    const earlier = buildValue('2026-01-01', { ageYears: 14, z: -0.78 });

    expect(assessFev1Change(earlier, buildValue('2026-04-02', { z: -1.6 }))).toEqual({
      kind: 'child',
      outcome: 'fall',
      score: expect.closeTo(-2.17, 2),
    });
  });

  // At age 10 and one year apart, r = 0.802, so the limit is z = ±1.96 × 0.597 = ±1.171.
  it.each([
    [-1.18, 'fall'],
    [-1.16, 'within'],
    [1.16, 'within'],
    [1.18, 'rise'],
  ])('classifies a change from z = 0 to %d as %s, although the volume rose', (z, outcome) => {
    const earlier = buildValue('2026-01-01', { ageYears: 10, z: 0 });
    const current = buildValue('2027-01-01', { valueL: 3.1, z });

    expect(assessFev1Change(earlier, current)).toMatchObject({ outcome });
  });

  it.each([
    { ageYears: 17.9, date: '2027-01-01', kind: 'child' },
    { ageYears: 18, date: '2027-01-01', kind: 'adult' },
    { ageYears: 17.9, date: '2026-02-01', kind: 'adult' },
    { ageYears: 4, date: '2076-01-01', kind: 'adult' },
  ])('uses the $kind criterion from age $ageYears to $date', ({ ageYears, date, kind }) => {
    const earlier = buildValue('2026-01-01', { ageYears });

    expect(assessFev1Change(earlier, buildValue(date))).toMatchObject({ kind });
  });
});

describe('assessFibrosisFvc', () => {
  const earlier = buildValue('2026-01-10', { pctPred: 64.1 });

  it.each([
    [59.2, 'within'],
    [59.1, 'fall'],
  ])('classifies a change from 64.1 to %d percent of predicted as %s', (pctPred, outcome) => {
    const current = buildValue('2027-01-10', { valueL: 2.8, pctPred });

    expect(assessFibrosisFvc(earlier, current)).toMatchObject({ outcome });
  });

  it.each([
    ['2027-04-10', 'fall'],
    ['2027-04-11', undefined],
  ])('ends its 15 months so that a test on %s gives %s', (date, expectedOutcome) => {
    const current = buildValue(date, { valueL: 2.5, pctPred: 50 });

    expect(assessFibrosisFvc(earlier, current)?.outcome).toBe(expectedOutcome);
  });

  it("applies no criterion to an adult's rise", () => {
    const current = buildValue('2027-01-10', { valueL: 3.2, pctPred: 70 });

    expect(assessFibrosisFvc(earlier, current)).toBeNull();
  });
});
