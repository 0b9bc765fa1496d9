import { selectReportedValues } from '@/src/clinical/forced/select-reported-values';
import { ADULT_AGE_YEARS, buildForcedTrial } from '@/test/builders/trial-builder';

describe('selectReportedValues', () => {
  const acceptableTrial = buildForcedTrial({ fev1L: 3, fvcL: 3.8, pefLps: 7, fetS: 6 });
  const usableTrial = buildForcedTrial({
    fev1L: 3.2,
    fvcL: 4.2,
    fef2575Lps: 3.3,
    errorCodes: ['LEAK'],
  });

  it('calculates the ratio from the largest FEV1 and FVC of different trials', () => {
    const trials = [acceptableTrial, buildForcedTrial({ fev1L: 2.9, fvcL: 4 })];

    expect(selectReportedValues(trials, ADULT_AGE_YEARS)).toMatchObject({
      fev1L: 3,
      fvcL: 4,
      fev1FvcRatio: 0.75,
    });
  });

  it.each([
    [3.8, 1],
    [3.801, null],
  ])('with FVC 3.8 L and FEV1 %d L from another trial gives the ratio %s', (fev1L, expected) => {
    const shortTrial = buildForcedTrial({ fev1L, fvcL: 4.5, errorCodes: ['NO_PLATEAU'] });

    const { fev1FvcRatio } = selectReportedValues([acceptableTrial, shortTrial], ADULT_AGE_YEARS);

    expect(fev1FvcRatio).toBe(expected);
  });

  it('selects FET from the trial with the largest FVC', () => {
    const trials = [acceptableTrial, buildForcedTrial({ fev1L: 2, fvcL: 4, fetS: 5 })];

    expect(selectReportedValues(trials, ADULT_AGE_YEARS).fetS).toBe(5);
  });

  it('prefers acceptable values to larger usable ones', () => {
    expect(selectReportedValues([acceptableTrial, usableTrial], ADULT_AGE_YEARS)).toMatchObject({
      fev1L: 3,
      fvcL: 3.8,
    });
  });

  it('selects FEF25-75 from a usable trial with the largest FEV1 + FVC', () => {
    expect(selectReportedValues([acceptableTrial, usableTrial], ADULT_AGE_YEARS).fef2575Lps).toBe(
      3.3,
    );
  });

  it('reports the usable values at grade U', () => {
    expect(selectReportedValues([usableTrial], ADULT_AGE_YEARS)).toMatchObject({
      fev1L: 3.2,
      fvcL: 4.2,
    });
  });

  it('returns null values at grade F', () => {
    const { isFvcWaived, ...values } = selectReportedValues(
      [buildForcedTrial({ errorCodes: ['BEV'] })],
      ADULT_AGE_YEARS,
    );

    expect(new Set(Object.values(values))).toEqual(new Set([null]));
  });

  it('selects FVC but not FEV1 or PEF from a trial with a cough', () => {
    const coughTrial = buildForcedTrial({ fev1L: 3.4, fvcL: 4, pefLps: 11, errorCodes: ['COUGH'] });

    expect(selectReportedValues([acceptableTrial, coughTrial], ADULT_AGE_YEARS)).toMatchObject({
      fev1L: 3,
      fvcL: 4,
      pefLps: 7,
    });
  });

  it.each([
    [6.9, 0.9],
    [7, null],
  ])('at age %s reports FEV0.75 as %s', (ageYears, expected) => {
    expect(selectReportedValues([buildForcedTrial({ fev075L: 0.9 })], ageYears).fev075L).toBe(
      expected,
    );
  });
});
