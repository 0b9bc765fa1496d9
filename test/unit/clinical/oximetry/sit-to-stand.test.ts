import { evaluateOximetry } from '@/src/clinical/oximetry/evaluate-oximetry';
import { findRestWarning, isStopAdvised } from '@/src/clinical/oximetry/exercise-safety';
import { analyzeSitToStand } from '@/src/clinical/oximetry/sit-to-stand';
import { FULL_EXERCISE, type OximetrySample } from '@/src/records/oximetry';
import {
  buildOximetryContext,
  buildSitToStandSamples,
  buildSpo2Trace,
} from '@/test/builders/oximetry-builder';

function analyzeFullTest(samples: OximetrySample[]) {
  return analyzeSitToStand(samples, FULL_EXERCISE);
}

describe('sit-to-stand', () => {
  it('uses the resting median as the baseline', () => {
    expect(
      analyzeFullTest(buildSpo2Trace([5, 80], [10, 95], [15, 96], [180, 90])).baselineSpo2Percent,
    ).toBe(95.5);
  });

  it('finds a nadir during recovery, and ignores a lower reading at rest', () => {
    const samples = buildSpo2Trace([1, 80], [99, 96], [10, 88], [100, 96]);

    expect(analyzeFullTest(samples)).toMatchObject({ nadirSpo2Percent: 88, fallPoints: 8 });
  });

  it('reports the peak heart rate', () => {
    expect(analyzeFullTest(buildSitToStandSamples()).peakHeartRateBpm).toBe(123);
  });

  it.each([
    [
      'a return to 1 point below baseline',
      buildSpo2Trace([60, 96], [40, 90], [15, 94], [95, 95]),
      25,
    ],
    ['a dip that starts after exercise', buildSpo2Trace([100, 96], [20, 90], [90, 96]), 30],
    ['a dip that ends during exercise', buildSpo2Trace([40, 96], [20, 90], [150, 96]), 0],
    ['a late fall of only 1 point', buildSpo2Trace([200, 96], [10, 95]), 0],
    ['no return', buildSpo2Trace([60, 96], [150, 94]), null],
  ])('measures the recovery time of %s', (_, samples, expectedS) => {
    expect(analyzeFullTest(samples).recoveryTimeS).toBe(expectedS);
  });

  it.each([
    ['4 points for 3 s', 'desaturation', buildSpo2Trace([60, 96], [3, 92], [147, 96])],
    ['4 points for 2 s', 'no_desaturation', buildSpo2Trace([60, 96], [2, 92], [148, 96])],
    ['3.9 points for 10 s', 'no_desaturation', buildSpo2Trace([60, 96], [10, 92.1], [140, 96])],
    [
      'a fall split by a gap',
      'no_desaturation',
      buildSpo2Trace([60, 96], [2, 92], [1, null], [2, 92], [145, 96]),
    ],
    ['a fall below 70%', 'desaturation', buildSpo2Trace([60, 96], [3, 66], [147, 96])],
    ['a steady 85%', 'low_reading', buildSpo2Trace([210, 85])],
    [
      'no signal during exercise',
      'exertion_inconclusive',
      buildSpo2Trace([30, 96], [60, null], [120, 96]),
    ],
    ['no signal at rest', 'exertion_inconclusive', buildSpo2Trace([30, null], [180, 96])],
    ['a steady 92%', 'below_target', buildSpo2Trace([210, 92])],
    ['47 s of recovery', 'exertion_inconclusive', buildSpo2Trace([137, 96])],
    ['48 s of recovery', 'no_desaturation', buildSpo2Trace([138, 96])],
    [
      '23 s of late exercise',
      'exertion_inconclusive',
      buildSpo2Trace([83, 96], [7, null], [120, 96]),
    ],
    ['24 s of late exercise', 'no_desaturation', buildSpo2Trace([84, 96], [6, null], [120, 96])],
    [
      'a fall after 10 s of rest signal',
      'desaturation',
      buildSpo2Trace([10, 96], [50, null], [3, 91], [147, null]),
    ],
    [
      'a fall after 9 s of rest signal',
      'exertion_inconclusive',
      buildSpo2Trace([9, 96], [51, null], [3, 91], [147, null]),
    ],
    ['a stop after a sustained fall', 'desaturation', buildSpo2Trace([40, 96], [10, 88])],
  ])('evaluates %s as %s', (_, expected, samples) => {
    expect(
      evaluateOximetry(samples, buildOximetryContext({ protocol: 'sit_to_stand' }), 58).finding,
    ).toBe(expected);
  });
});

describe('an exercise that ended early', () => {
  const exercise = { startS: 30, endS: 89, endReason: null };

  it('cannot rule out desaturation', () => {
    const figures = analyzeSitToStand(buildSpo2Trace([209, 96]), exercise);

    expect(figures.inconclusiveReason).toBe('short_exercise');
  });

  it('measures the recovery time from the stored end', () => {
    const samples = buildSpo2Trace([60, 96], [40, 90], [109, 96]);

    expect(analyzeSitToStand(samples, exercise).recoveryTimeS).toBe(11);
  });
});

describe('findRestWarning', () => {
  it.each([
    ['a median of 93%', '94-98', 'below_target', buildSpo2Trace([30, 93])],
    ['a median of 94%', '94-98', undefined, buildSpo2Trace([30, 94])],
    ['a median of 88%', '88-92', undefined, buildSpo2Trace([30, 88])],
    ['a low reading', '94-98', 'low_reading', buildSpo2Trace([25, 96], [5, 78])],
    ['9 s of signal', '94-98', 'no_baseline', buildSpo2Trace([9, 96], [21, null])],
  ] as const)('for %s and target %s returns %s', (_, spo2Target, expected, samples) => {
    expect(findRestWarning(samples, spo2Target)?.code).toBe(expected);
  });
});

describe('isStopAdvised', () => {
  it.each([
    ['3 s at 79%', true, buildSpo2Trace([3, 79])],
    ['2 s at 79%', false, buildSpo2Trace([2, 79])],
    ['10 s at 80%', false, buildSpo2Trace([10, 80])],
    ['a signal loss after 3 s at 79%', true, buildSpo2Trace([3, 79], [5, null])],
  ])('for %s returns %s', (_, expected, samples) => {
    expect(isStopAdvised(samples)).toBe(expected);
  });
});
