import { evaluateOximetry } from '@/src/clinical/oximetry/evaluate-oximetry';
import { analyzeSitToStand, getSitToStandPhase } from '@/src/clinical/oximetry/sit-to-stand';
import {
  buildOximetryContext,
  buildSitToStandSamples,
  buildSpo2Trace,
  type Spo2Segment,
} from '@/test/builders/oximetry-builder';

function evaluateSpotCheck(...segments: Spo2Segment[]) {
  return evaluateOximetry(buildSpo2Trace(...segments), buildOximetryContext());
}

describe('evaluateOximetry', () => {
  it.each([
    [93, '94-98', null, 'below_target'],
    [94, '94-98', null, 'target_met'],
    [99, '94-98', null, 'target_met'],
    [98, '94-98', 2, 'target_met'],
    [99, '94-98', 2, 'above_target'],
    [87, '88-92', null, 'below_target'],
    [88, '88-92', null, 'target_met'],
    [92, '88-92', 2, 'target_met'],
    [93, '88-92', 2, 'above_target'],
  ] as const)(
    'finds SpO2 %d, target %s and oxygen flow %s to be %s',
    (spo2Percent, spo2Target, oxygenFlowLpm, expected) => {
      const context = buildOximetryContext({ spo2Target, oxygenFlowLpm });

      expect(evaluateOximetry(buildSpo2Trace([60, spo2Percent]), context).finding).toBe(expected);
    },
  );

  it('reads a steady 66% as severe hypoxaemia with a good signal', () => {
    expect(evaluateSpotCheck([60, 66])).toMatchObject({
      finding: 'severe_hypoxaemia',
      signalQuality: { level: 'good' },
      belowTargetDurationS: 60,
    });
  });

  it('reports the heart rate during a steady 66%', () => {
    expect(evaluateSpotCheck([60, 66]).heartRateBpm?.mean).toBe(72);
  });

  it('does not let a normal mean hide readings below 70%', () => {
    expect(evaluateSpotCheck([55, 96], [5, 66]).finding).toBe('below_range_readings');
  });

  it('does not let an insufficient signal hide readings below 70%', () => {
    expect(evaluateSpotCheck([10, 66], [50, null]).finding).toBe('below_range_readings');
  });

  it('gives no summary with an insufficient signal', () => {
    expect(evaluateSpotCheck([14, 96])).toMatchObject({
      finding: 'insufficient_signal',
      spo2Percent: null,
      heartRateBpm: null,
    });
  });
});

describe('sit-to-stand', () => {
  it.each([
    [29, 'rest'],
    [30, 'exercise'],
    [89, 'exercise'],
    [90, 'recovery'],
  ])('assigns second %d to %s', (elapsedS, expected) => {
    expect(getSitToStandPhase(elapsedS)).toBe(expected);
  });

  it('takes the resting median as the baseline', () => {
    expect(
      analyzeSitToStand(buildSpo2Trace([5, 80], [10, 95], [15, 96], [180, 90])).baselineSpo2Percent,
    ).toBe(95.5);
  });

  it('finds a nadir during recovery, and ignores a lower reading at rest', () => {
    const samples = buildSpo2Trace([1, 80], [99, 96], [10, 88], [100, 96]);

    expect(analyzeSitToStand(samples)).toMatchObject({ nadirSpo2Percent: 88, fallPoints: 8 });
  });

  it('reports the peak heart rate', () => {
    expect(analyzeSitToStand(buildSitToStandSamples()).peakHeartRateBpm).toBe(123);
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
  ])('times the recovery of %s', (_, samples, expectedS) => {
    expect(analyzeSitToStand(samples).recoveryTimeS).toBe(expectedS);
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
    ['a steady 85%', 'below_target', buildSpo2Trace([210, 85])],
    [
      'no signal during exercise',
      'exertion_inconclusive',
      buildSpo2Trace([30, 96], [60, null], [120, 96]),
    ],
    ['no signal at rest', 'exertion_inconclusive', buildSpo2Trace([30, null], [180, 96])],
    ['a stop before half of recovery', 'exertion_inconclusive', buildSpo2Trace([149, 96])],
    ['a stop at half of recovery', 'no_desaturation', buildSpo2Trace([150, 96])],
    ['a stop after a sustained fall', 'desaturation', buildSpo2Trace([40, 96], [10, 88])],
  ])('finds %s to be %s', (_, expected, samples) => {
    expect(
      evaluateOximetry(samples, buildOximetryContext({ protocol: 'sit_to_stand' })).finding,
    ).toBe(expected);
  });
});
