import { measureSyringeStrokes } from '@/src/clinical/calibration/measure-syringe-strokes';
import { getCheckOutcome } from '@/src/clinical/calibration/syringe-check';
import { createSyringeCoach } from '@/src/clinical/calibration/syringe-coach';
import { generateStrokeFlow, generateSyringeFlow } from '@/test/fakes/device/simulated-syringe';
import { createSeededRandom } from '@/test/fakes/signals/seeded-random';

function generateConstantFlow(flowLps: number, durationS: number): number[] {
  return Array(Math.round(100 * durationS)).fill(flowLps);
}

/** Returns the last frame of a stream that starts with its baseline. */
function replayStream(rawSamples: number[]) {
  const pushSamples = createSyringeCoach();
  for (let index = 0; index < rawSamples.length; index += 8)
    pushSamples(rawSamples.slice(index, index + 8));
  return pushSamples([]);
}

function replayStrokes(...segments: number[][]) {
  return replayStream([...generateConstantFlow(0, 1), ...segments.flat()]);
}

describe('measureSyringeStrokes', () => {
  it('measures strokes that follow each other without a pause', () => {
    const flowSamples = [...generateConstantFlow(-0.5, 6), ...generateConstantFlow(3, 1)];

    expect(measureSyringeStrokes(flowSamples)).toEqual([
      { direction: 'inspiration', volumeL: 3, meanFlowLps: 0.5 },
      { direction: 'expiration', volumeL: 3, meanFlowLps: 3 },
    ]);
  });

  it('excludes the volume of a 10 mL/s offset during the pauses', () => {
    const pause = generateConstantFlow(0.01, 20);

    expect(
      measureSyringeStrokes([...pause, ...generateConstantFlow(1, 3), ...pause]),
    ).toMatchObject([{ volumeL: 3 }]);
  });

  it.each([
    ['no samples', []],
    ['an adjustment of 0.3 L', generateConstantFlow(0.3, 1)],
    ['an offset alone', generateConstantFlow(0.015, 60)],
    ['a sample that is not finite', [...generateConstantFlow(1, 3), NaN]],
  ])('returns no stroke for %s', (_, flowSamples) => {
    expect(measureSyringeStrokes(flowSamples)).toEqual([]);
  });
});

describe('the outcome', () => {
  it.each([
    [2.909, 'failed'],
    [2.91, 'passed'],
    [3.09, 'passed'],
    [3.091, 'failed'],
  ])('with a last stroke of %d L is %s', (volumeL, expected) => {
    const strokes = [6, 6, 3, 3, 1].map((durationS, index) =>
      generateStrokeFlow(index % 2 === 0 ? -3 : 3, durationS),
    );

    const { step } = replayStrokes(
      ...strokes,
      generateStrokeFlow(volumeL, 1),
      generateConstantFlow(0, 2),
    );

    expect(getCheckOutcome(step.strokes)).toBe(expected);
  });

  it.each([
    [2.909, 'failed'],
    [2.91, 'incomplete'],
    [3.09, 'incomplete'],
    [3.091, 'failed'],
  ])('after only one inspiration of %d L is %s', (volumeL, expected) => {
    const { step } = replayStrokes(generateStrokeFlow(-volumeL, 6), generateConstantFlow(0, 2));

    expect(getCheckOutcome(step.strokes)).toBe(expected);
  });

  it.each([
    ['accurate', 0.05, 'passed'],
    ['accurate', -0.05, 'passed'],
    ['first_stroke_fast', 0, 'passed'],
    ['reads_high', 0, 'failed'],
  ] as const)(
    'of the noisy %s syringe with an offset of %d L/s is %s',
    (scenario, offsetLps, expected) => {
      const random = createSeededRandom(3);
      const rawSamples = generateSyringeFlow(scenario).map(
        (flowLps) => flowLps + offsetLps + random.nextNumber(-0.02, 0.02),
      );

      expect(getCheckOutcome(replayStream(rawSamples).step.strokes)).toBe(expected);
    },
  );
});

describe('the coach', () => {
  it.each([
    [3, 'too_fast'],
    [10, 'too_slow'],
  ])('does not count a first stroke of %d s, which is %s', (durationS, speedFault) => {
    expect(replayStrokes(generateStrokeFlow(-3, durationS)).step).toEqual({
      strokes: [],
      speedFault,
      direction: 'expiration',
    });
  });

  it('does not count the stroke that returns the piston for a repeat', () => {
    const strokes = [6, 6, 3, 3, 1, 4, 9, 1].map((durationS, index) =>
      generateStrokeFlow(index % 2 === 0 ? -3 : 3, durationS),
    );

    expect(getCheckOutcome(replayStrokes(...strokes).step.strokes)).toBe('passed');
  });

  it('reports the volume of the stroke in progress', () => {
    expect(replayStrokes(generateConstantFlow(-0.5, 2.4)).volumeL).toBe(1.2);
  });

  it('measures a stroke with a pause as one stroke', () => {
    const half = generateStrokeFlow(-1.5, 2.5);

    expect(replayStrokes(half, half).step.strokes).toMatchObject([{ speed: 'low', volumeL: 3 }]);
  });

  it('times out after 30 s without flow', () => {
    expect(replayStream(generateConstantFlow(0, 30)).hasTimedOut).toBe(true);
  });
});
