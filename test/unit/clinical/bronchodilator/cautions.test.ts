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

  it('records an overridden wait with its reason', () => {
    const bdTest = { overrideReason: 'Transport waiting', actualWaitMin: 8 };

    expect(buildExactComparison({}, {}, { bdTest }).cautions).toEqual([
      { code: 'wait_overridden', reason: 'Transport waiting' },
    ]);
  });

  it('reports a long wait when the first post trial came long after an override', () => {
    const bdTest = { overrideReason: 'Transport waiting', actualWaitMin: 75 };

    const { cautions } = buildExactComparison({}, {}, { bdTest });

    expect(cautions).toContainEqual({ code: 'long_wait', waitMin: 75 });
  });

  it.each([
    [60, []],
    [60.1, [{ code: 'long_wait', waitMin: 60.1 }]],
  ])('judges a wait of %d min', (actualWaitMin, expected) => {
    expect(buildExactComparison({}, {}, { bdTest: { actualWaitMin } }).cautions).toEqual(expected);
  });

  it.each([
    [8.3, []],
    [8.31, [{ code: 'longer_fet', changeS: 2.01 }]],
  ])('judges an FVC-only response with FET from 6.3 s to %d s', (fetS, expected) => {
    expect(buildExactComparison({ fetS: 6.3 }, { fvcL: 4, fetS }).cautions).toEqual(expected);
  });

  it('ignores a longer FET when FEV1 responds too', () => {
    expect(buildExactComparison({}, { fev1L: 2.4, fvcL: 4, fetS: 10 }).cautions).toEqual([]);
  });

  it.each([
    [1.701, []],
    [1.699, [{ code: 'fall', param: 'FEV1' }]],
  ])('judges a fall in FEV1 from 2.00 L to %d L against a predicted 3.00 L', (fev1L, expected) => {
    expect(buildExactComparison({}, { fev1L }).cautions).toMatchObject(expected);
  });
});
