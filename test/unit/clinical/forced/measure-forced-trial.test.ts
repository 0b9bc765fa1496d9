import { measureForcedTrial } from '@/src/clinical/forced/measure-forced-trial';
import {
  generateConstantFlow,
  generateHalfBreath,
  generatePause,
  generateSegment,
  generateTidalBreaths,
} from '@/test/fakes/signals/flow-segments';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';

/** V(t) = 4 (1 - e^(-2t)), so flow is twice the remaining volume. */
const EXPONENTIAL_BLOW = generateSegment(8, (fraction) => 8 * Math.exp(-16 * fraction));

/** A linear rise to 4 L/s over 0.2 s: time zero is at 0.1 s, when 0.1 L has been exhaled. */
const RAMPED_BLOW = [
  ...generateSegment(0.2, (fraction) => 4 * fraction),
  ...generateConstantFlow(4, 0.2),
  ...generateConstantFlow(1, 2),
];

describe('measureForcedTrial', () => {
  it.each([
    ['fvcL', 4],
    ['fev075L', 4 * (1 - Math.exp(-1.5))],
    ['fev1L', 4 * (1 - Math.exp(-2))],
    ['fev6L', 4],
    ['fef25Lps', 6],
    ['fef50Lps', 4],
    ['fef75Lps', 2],
    ['fef2575Lps', 4 / Math.log(3)],
    ['bevL', 0],
  ] as const)('matches the closed form of %s for an exponential blow', (field, expected) => {
    expect(measureForcedTrial(EXPONENTIAL_BLOW)?.[field]).toBeCloseTo(expected, 3);
  });

  it.each([
    ['bevL', 0.1],
    ['fev1L', 0.4 + 0.8 + 0.7],
    ['fetS', 2.3],
    ['riseTimeS', 0.16],
    ['pefLps', 4],
  ] as const)('matches the closed form of %s for a ramped start', (field, expected) => {
    expect(measureForcedTrial(RAMPED_BLOW)?.[field]).toBeCloseTo(expected, 3);
  });

  it.each([
    ['no samples', []],
    ['zero flow', generatePause(5)],
    ['an inspiration alone', generateHalfBreath(-3, 2)],
    ['a puff of 0.100 L', generateHalfBreath(0.1, 0.3)],
    ['a sample that is not a number', [...EXPONENTIAL_BLOW, NaN]],
  ])('returns null for %s', (_, flowSamples) => {
    expect(measureForcedTrial(flowSamples)).toBeNull();
  });

  it.each([
    { leadL: 0.1, expectedFvcL: 3.2 },
    { leadL: 0.101, expectedFvcL: 3.301 },
  ])('returns FVC $expectedFvcL L when $leadL L precedes a pause', ({ leadL, expectedFvcL }) => {
    const flowSamples = [...generateHalfBreath(leadL, 0.3), ...generatePause(0.3), ...RAMPED_BLOW];

    expect(measureForcedTrial(flowSamples)?.fvcL).toBeCloseTo(expectedFvcL, 3);
  });

  it.each([
    { inhaledL: 0.1, expectedFvcL: 3.6 },
    { inhaledL: 0.101, expectedFvcL: 3.2 },
  ])(
    'returns FVC $expectedFvcL L when $inhaledL L is inhaled mid-blow',
    ({ inhaledL, expectedFvcL }) => {
      const flowSamples = [
        ...RAMPED_BLOW,
        ...generateHalfBreath(-inhaledL, 0.3),
        ...generateHalfBreath(0.5, 1),
      ];

      expect(measureForcedTrial(flowSamples)?.fvcL).toBeCloseTo(expectedFvcL, 3);
    },
  );

  it('selects an obstructed blow over tidal breaths with a higher flow', () => {
    const blow = generateForcedFlow({ fvcL: 1.6, fev1L: 0.5, pefLps: 1 });

    expect(measureForcedTrial([...generateTidalBreaths(3, 0.7, 1.5), ...blow])?.fvcL).toBeCloseTo(
      1.6,
      2,
    );
  });

  it('ignores a later cough with a higher flow', () => {
    const flowSamples = [
      ...RAMPED_BLOW,
      ...generateHalfBreath(-2, 1),
      ...generateHalfBreath(0.6, 0.15),
    ];

    expect(measureForcedTrial(flowSamples)?.pefLps).toBe(4);
  });

  it('measures FIVC from the inspiration after the blow', () => {
    expect(measureForcedTrial([...RAMPED_BLOW, ...generateHalfBreath(-3.1, 2)])?.fivcL).toBeCloseTo(
      3.1,
      3,
    );
  });

  it('measures hesitation from full inflation to time zero', () => {
    const flowSamples = [...generateConstantFlow(-3, 1), ...generatePause(1.5), ...RAMPED_BLOW];

    expect(measureForcedTrial(flowSamples)?.hesitationTimeS).toBeCloseTo(1.6, 3);
  });

  it('has no FIVC or hesitation time for an expiration alone', () => {
    expect(measureForcedTrial(RAMPED_BLOW)).toMatchObject({ fivcL: null, hesitationTimeS: null });
  });
});
