import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { calculateIncentiveProgress } from '@/src/modules/spirometry/incentive/incentive-progress';
import { generateSegment, prependBaseline } from '@/test/fakes/signals/flow-segments';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';

const EXPECTED_VALUES = { expectedVolumeL: 1.5, expectedFlowLps: 3 };
const BLOW = generateSegment(4, (fraction) => 3 * Math.exp(-8 * fraction));

function calculateFinalProgress(flowSamples: number[]) {
  const coach = createForcedCoach({ expectedFvcL: 1.5 });
  const { expiration } = coach.pushSamples(prependBaseline(flowSamples));
  return calculateIncentiveProgress(expiration, EXPECTED_VALUES);
}

it('is larger after a harder blast of the same volume', () => {
  const [weak, hard] = [1.5, 3].map((flowLps) =>
    calculateFinalProgress(generateSegment(0.9 / flowLps, () => flowLps)),
  );

  expect(hard).toBeGreaterThan(weak);
});

it('rises with the volume after the blast', () => {
  expect(calculateFinalProgress(BLOW.slice(0, 90))).toBeGreaterThan(
    calculateFinalProgress(BLOW.slice(0, 50)),
  );
});

it.each([
  ['a tapered plateau', BLOW],
  [
    'a tapered plateau at half the expected volume',
    generateForcedFlow({ fvcL: 0.75, fev1L: 0.7, tidalBreathCount: 2 }),
  ],
  [
    '15 s without a plateau',
    [...BLOW.slice(0, 100), ...generateSegment(14.2, (fraction) => 0.4 * Math.exp(-2 * fraction))],
  ],
])('is 1 after %s', (_, flowSamples) => {
  expect(calculateFinalProgress(flowSamples)).toBe(1);
});

it.each(['EARLY_TERMINATION', 'NO_PLATEAU'] as const)(
  'stays below 1 with %s at twice the expected volume',
  (fault) => {
    expect(calculateFinalProgress(generateForcedFlow({ fvcL: 4, fev1L: 3, fault }))).toBeLessThan(
      1,
    );
  },
);

it.each(['EARLY_TERMINATION', 'GLOTTIC_CLOSURE'] as const)(
  'stays below 1 for a child with %s',
  (fault) => {
    expect(
      calculateFinalProgress(generateForcedFlow({ fvcL: 1.4, fev1L: 1.25, fault })),
    ).toBeLessThan(1);
  },
);
