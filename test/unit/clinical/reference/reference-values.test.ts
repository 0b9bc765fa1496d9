import fc from 'fast-check';

import {
  calculateReferenceValues,
  type ReferenceInput,
} from '@/src/clinical/reference/calculate-reference-values';
import { selectEquationSet } from '@/src/clinical/reference/select-equation-set';
import { ETHNICITIES, SEXES } from '@/src/records/patient';
import { RESULT_PARAMS } from '@/src/records/result';

const MAN = { sex: 'M', ethnicity: 'caucasian', ageYears: 40, heightCm: 180 } as const;

function calculateValues(overrides: Partial<ReferenceInput>) {
  return calculateReferenceValues({
    ...MAN,
    equationSet: 'gli_2012',
    parameter: 'FEV1',
    ...overrides,
  });
}

describe('GLI equations', () => {
  it('predicts an FEV1 of 3.00 L for a Caucasian man of 60.0 years and 164 cm', () => {
    expect(calculateValues({ ageYears: 60, heightCm: 164 })?.predicted).toBeCloseTo(3, 2);
  });

  it('applies the published GLI-2012 ethnicity term', () => {
    const ratio =
      calculateValues({ ethnicity: 'african_american' })!.predicted /
      calculateValues({})!.predicted;

    expect(ratio).toBeCloseTo(Math.exp(-0.1589), 9);
  });

  it('ignores ethnicity under GLI Global', () => {
    const equationSet = 'gli_global_2022';

    expect(calculateValues({ equationSet, ethnicity: 'se_asian' })!.lln).toBe(
      calculateValues({ equationSet })!.lln,
    );
  });

  it('uses untransformed age for FEV0.75', () => {
    const values = calculateValues({ parameter: 'FEV075', ageYears: 5, heightCm: 110 });

    expect(values?.predicted).toBeCloseTo(
      Math.exp(-9.2847 + 1.9527 * Math.log(110) + 0.0295 * 5),
      9,
    );
  });

  it('interpolates the spline between its rows at 3 and 3.25 years', () => {
    const splineTerm = 0.6 * -0.1133230622 + 0.4 * -0.1072635241;
    const expectedL = Math.exp(
      -10.342 + 2.2196 * Math.log(98) + 0.0574 * Math.log(3.1) + splineTerm,
    );

    expect(calculateValues({ ageYears: 3.1, heightCm: 98 })?.predicted).toBeCloseTo(expectedL, 9);
  });

  it.each([undefined, null, -0.1])(
    'returns no z-score for a measured value of %s',
    (measuredValue) => {
      expect(calculateValues({ measuredValue })).toMatchObject({ z: null, pctPred: null });
    },
  );
});

describe('ECSC equations', () => {
  const equationSet = 'ecsc_1993';

  it('calculates FEV1 as 4.30 x height - 0.029 x age - 2.49, with an RSD of 0.51', () => {
    expect(calculateValues({ equationSet, measuredValue: 3.07 })).toEqual({
      predicted: expect.closeTo(4.09, 6),
      lln: expect.closeTo(3.25105, 6),
      z: expect.closeTo(-2, 6),
      pctPred: expect.closeTo(75.06, 2),
    });
  });

  it('returns the ratio as a fraction', () => {
    expect(calculateValues({ equationSet, parameter: 'FEV1FVC' })?.predicted).toBeCloseTo(
      0.8001,
      6,
    );
  });

  it('enters 25 years for an 18-year-old', () => {
    expect(calculateValues({ equationSet, ageYears: 18 })?.predicted).toBeCloseTo(4.525, 6);
  });
});

describe('equation ranges', () => {
  it.each([
    ['gli_2012', 'FEV1', 3, 95],
    ['gli_2012', 'FEF2575', 3, 90],
    ['gli_2012', 'FEV075', 3, 7],
    ['gli_global_2022', 'FVC', 3, 95],
    ['gli_2021_volumes', 'VC', 5, 80],
    ['ecsc_1993', 'PEF', 18, 70],
  ] as const)('%s covers %s from %d to %d years', (equationSet, parameter, minYears, maxYears) => {
    const coverage = [minYears - 0.1, minYears, maxYears, maxYears + 0.1].map(
      (ageYears) => calculateValues({ equationSet, parameter, ageYears }) !== null,
    );

    expect(coverage).toEqual([false, true, true, false]);
  });

  it.each<Partial<ReferenceInput>>([
    { parameter: 'PEF' },
    { equationSet: 'gli_global_2022', parameter: 'FEF2575' },
    { parameter: 'FEV075', ageYears: 5, ethnicity: 'ne_asian' },
  ])('has no equation for %j', (overrides) => {
    expect(calculateValues(overrides)).toBeNull();
  });
});

describe('selectEquationSet', () => {
  it.each([
    [{ ageYears: 17.9 }, 'age'],
    [{ ageYears: 70.1 }, 'age'],
    [{ heightCm: 154.9 }, 'height'],
    [{ heightCm: 195.1 }, 'height'],
    [{ sex: 'F', heightCm: 144.9 }, 'height'],
    [{ sex: 'F', heightCm: 180.1 }, 'height'],
  ] as const)('falls back from ERS to GLI-2012 for %j', (overrides, fallbackReason) => {
    expect(selectEquationSet('ERS', { ...MAN, ...overrides })).toEqual({
      equationSet: 'gli_2012',
      fallbackReason,
    });
  });

  it.each([
    { ageYears: 18, heightCm: 155 },
    { ageYears: 70, heightCm: 195 },
    { sex: 'F', heightCm: 145 },
    { sex: 'F', heightCm: 180 },
  ] as const)('keeps ERS at the boundary %j', (overrides) => {
    expect(selectEquationSet('ERS', { ...MAN, ...overrides }).equationSet).toBe('ecsc_1993');
  });

  it('keeps GLI Global for a child', () => {
    expect(selectEquationSet('GLI_GLOBAL', { ...MAN, ageYears: 9 })).toEqual({
      equationSet: 'gli_global_2022',
      fallbackReason: null,
    });
  });
});

describe('any covered subject', () => {
  const PROPERTY_OPTIONS = { seed: 2012, numRuns: 1000 };
  const inputArbitrary = fc
    .record({
      equationSet: fc.constantFrom('gli_2012', 'gli_global_2022', 'gli_2021_volumes', 'ecsc_1993'),
      parameter: fc.constantFrom(...RESULT_PARAMS),
      sex: fc.constantFrom(...SEXES),
      ethnicity: fc.constantFrom(...ETHNICITIES),
      ageYears: fc.integer({ min: 0, max: 1000 }).map((tenths) => tenths / 10),
      heightCm: fc.integer({ min: 50, max: 250 }),
      measuredValue: fc.double({ min: 0, max: 33, noNaN: true }),
    })
    .filter((input) => calculateReferenceValues(input) !== null);

  it('has finite values and an LLN between 0 and predicted', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const values = calculateReferenceValues(input)!;

      expect(Object.values(values).every(Number.isFinite)).toBe(true);
      expect(values.lln).toBeGreaterThan(0);
      expect(values.lln).toBeLessThan(values.predicted);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has a z-score of -1.645 at the LLN', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const measuredValue = calculateReferenceValues(input)!.lln;

      expect(calculateReferenceValues({ ...input, measuredValue })?.z).toBeCloseTo(-1.645, 9);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
