import { evaluateOximetry } from '@/src/clinical/oximetry/evaluate-oximetry';
import {
  buildOximetryContext,
  buildOximetrySamples,
  buildSpo2Trace,
  type Spo2Segment,
} from '@/test/builders/oximetry-builder';

const AGE_YEARS = 58;

function evaluateSpotCheck(...segments: Spo2Segment[]) {
  return evaluateOximetry(buildSpo2Trace(...segments), buildOximetryContext(), AGE_YEARS);
}

describe('evaluateOximetry', () => {
  it.each([
    [93, '94-98', null, 'below_target'],
    [94, '94-98', null, 'target_met'],
    [99, '94-98', null, 'above_target_on_air'],
    [98, '94-98', 2, 'target_met'],
    [99, '94-98', 2, 'above_target'],
    [84, '88-92', null, 'low_reading'],
    [85, '88-92', null, 'below_target'],
    [97, '88-92', null, 'above_target_on_air'],
    [88, '88-92', null, 'target_met'],
    [92, '88-92', 2, 'target_met'],
    [93, '88-92', 2, 'above_target'],
  ] as const)(
    'evaluates SpO2 %d, target %s and oxygen flow %s as %s',
    (spo2Percent, spo2Target, oxygenFlowLpm, expected) => {
      const context = buildOximetryContext({ spo2Target, oxygenFlowLpm });

      expect(evaluateOximetry(buildSpo2Trace([60, spo2Percent]), context, AGE_YEARS).finding).toBe(
        expected,
      );
    },
  );

  it('evaluates a steady 66% as severe hypoxaemia with a good signal', () => {
    expect(evaluateSpotCheck([60, 66])).toMatchObject({
      finding: 'severe_hypoxaemia',
      signalQuality: { level: 'good' },
      belowTargetDurationS: 60,
    });
  });

  it('reports the heart rate during a steady 66%', () => {
    expect(evaluateSpotCheck([60, 66]).heartRateBpm?.mean).toBe(72);
  });

  it('reports readings below 70% when the mean is normal', () => {
    expect(evaluateSpotCheck([55, 96], [5, 66]).finding).toBe('below_range_readings');
  });

  it('reports readings below 70% when signal quality is insufficient', () => {
    expect(evaluateSpotCheck([10, 66], [50, null]).finding).toBe('below_range_readings');
  });

  it('returns a null summary when signal quality is insufficient', () => {
    expect(evaluateSpotCheck([14, 96])).toMatchObject({
      finding: 'insufficient_signal',
      spo2Percent: null,
      heartRateBpm: null,
    });
  });
});

describe('a low reading', () => {
  it.each<[string, string, Spo2Segment[]]>([
    [
      '5 s at 89.9%',
      'low_reading',
      [
        [55, 97],
        [5, 89.9],
      ],
    ],
    [
      '5 s at 90%',
      'target_met',
      [
        [55, 97],
        [5, 90],
      ],
    ],
    [
      '4 s at 80%',
      'target_met',
      [
        [56, 97],
        [4, 80],
      ],
    ],
    [
      'two runs of 3 s around a gap',
      'target_met',
      [
        [53, 97],
        [3, 85],
        [1, null],
        [3, 85],
      ],
    ],
    ['a recording of only 5 s at 75%', 'low_reading', [[5, 75]]],
  ])('evaluates %s as %s', (_, expected, segments) => {
    expect(evaluateSpotCheck(...segments).finding).toBe(expected);
  });

  it('ignores low values that the oximeter flagged', () => {
    const samples = buildOximetrySamples(60, { spo2Percent: 75, signalStatus: 'poor_perfusion' });

    expect(evaluateOximetry(samples, buildOximetryContext(), AGE_YEARS).lowReading).toBeNull();
  });

  it('reports the lowest value and total duration of all runs', () => {
    expect(evaluateSpotCheck([6, 88], [40, 97], [7, 81]).lowReading).toEqual({
      lowestSpo2Percent: 81,
      durationS: 13,
    });
  });
});

describe('the resting heart rate', () => {
  it.each([
    [40, 16, 'low_heart_rate'],
    [41, 16, 'target_met'],
    [130, 16, 'target_met'],
    [131, 16, 'high_heart_rate'],
    [131, 15.9, 'target_met'],
  ])('evaluates %d bpm at age %d as %s', (heartRateBpm, ageYears, expected) => {
    const samples = buildOximetrySamples(60, { heartRateBpm });

    expect(evaluateOximetry(samples, buildOximetryContext(), ageYears).finding).toBe(expected);
  });

  it('excludes the exercise and recovery phases', () => {
    const samples = [
      ...buildOximetrySamples(30),
      ...buildOximetrySamples(180, { heartRateBpm: 150 }),
    ];
    const context = buildOximetryContext({ protocol: 'sit_to_stand' });

    expect(evaluateOximetry(samples, context, AGE_YEARS).heartRateFlag).toBeNull();
  });
});
