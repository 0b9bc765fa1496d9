import { classifySample } from '@/src/clinical/oximetry/classify-sample';
import { assessSignalQuality, hasStableSignal } from '@/src/clinical/oximetry/signal-quality';
import { summarizeOximetry } from '@/src/clinical/oximetry/summarize-oximetry';
import { buildOximetrySamples, buildSpo2Trace } from '@/test/builders/oximetry-builder';

describe('classifySample', () => {
  const OUT_OF_RANGE = { status: 'excluded', reason: 'out_of_range' };

  it.each([
    [0, 72, OUT_OF_RANGE],
    [69, 72, { status: 'below_range' }],
    [70, 72, { status: 'valid' }],
    [100, 72, { status: 'valid' }],
    [101, 72, OUT_OF_RANGE],
    [NaN, 72, OUT_OF_RANGE],
    [96, 24, OUT_OF_RANGE],
    [96, 25, { status: 'valid' }],
    [96, 250, { status: 'valid' }],
    [96, 251, OUT_OF_RANGE],
    [null, 72, { status: 'excluded', reason: 'missing' }],
    [96, null, { status: 'excluded', reason: 'missing' }],
  ])(
    'classifies an ok sample of SpO2 %s and %s bpm as %j',
    (spo2Percent, heartRateBpm, expected) => {
      expect(classifySample({ spo2Percent, heartRateBpm, signalStatus: 'ok' })).toMatchObject(
        expected,
      );
    },
  );
});

describe('summarizeOximetry', () => {
  it('returns the minimum, mean and maximum of both signals', () => {
    const samples = [
      ...buildOximetrySamples(10, { spo2Percent: 92, heartRateBpm: 100 }),
      ...buildOximetrySamples(30, { spo2Percent: 96, heartRateBpm: 60 }),
    ];

    expect(summarizeOximetry(samples)).toMatchObject({
      spo2Percent: { min: 92, mean: 95, max: 96 },
      heartRateBpm: { min: 60, mean: 70, max: 100 },
    });
  });

  it('drops a low reading that has poor perfusion', () => {
    const samples = [
      ...buildSpo2Trace([20, 96]),
      ...buildOximetrySamples(5, { spo2Percent: 60, signalStatus: 'poor_perfusion' }),
    ];

    expect(summarizeOximetry(samples)).toMatchObject({
      belowRangeDurationS: 0,
      below90DurationS: 0,
      spo2Percent: { min: 96 },
    });
  });

  it('counts the excluded time by reason', () => {
    const samples = [
      ...buildOximetrySamples(1, { signalStatus: 'poor_perfusion' }),
      ...buildOximetrySamples(2, { signalStatus: 'device_flag' }),
      ...buildSpo2Trace([3, 101], [4, null]),
    ];

    expect(summarizeOximetry(samples).excludedDurationsS).toEqual({
      poor_perfusion: 1,
      device_flag: 2,
      out_of_range: 3,
      missing: 4,
    });
  });

  it('returns no statistics without a valid sample', () => {
    expect(summarizeOximetry(buildSpo2Trace([30, null]))).toMatchObject({
      validDurationS: 0,
      spo2Percent: null,
      heartRateBpm: null,
    });
  });

  it('reports readings below 70% apart from the statistics', () => {
    expect(summarizeOximetry(buildSpo2Trace([20, 80], [10, 66]))).toMatchObject({
      validDurationS: 20,
      belowRangeDurationS: 10,
      spo2Percent: { min: 80, mean: 80 },
    });
  });

  it('counts the time strictly below 90% and 88%, readings below 70% included', () => {
    const samples = buildSpo2Trace([1, 90], [2, 89], [4, 88], [8, 87], [16, 66]);

    expect(summarizeOximetry(samples)).toMatchObject({
      below90DurationS: 30,
      below88DurationS: 24,
    });
  });
});

describe('assessSignalQuality', () => {
  it.each([
    [80, 20, 'good'],
    [79, 21, 'limited'],
    [50, 50, 'limited'],
    [49, 51, 'insufficient'],
    [15, 0, 'good'],
    [14, 0, 'insufficient'],
    [0, 0, 'insufficient'],
  ])('classifies %d s of signal and %d s without as %s', (validS, missingS, expected) => {
    const summary = summarizeOximetry(buildSpo2Trace([validS, 96], [missingS, null]));

    expect(assessSignalQuality(summary).level).toBe(expected);
  });
});

describe('hasStableSignal', () => {
  it.each([
    ['4 s of signal', buildSpo2Trace([4, 96]), false],
    ['5 s of signal after a gap', buildSpo2Trace([3, null], [5, 96]), true],
    ['5 s below 70%', buildSpo2Trace([5, 66]), true],
    ['an interrupted signal', buildSpo2Trace([4, 96], [1, null], [4, 96]), false],
  ])('evaluates %s', (_, samples, expected) => {
    expect(hasStableSignal(samples)).toBe(expected);
  });
});
