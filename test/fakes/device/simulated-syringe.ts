export type SyringeScenario = 'accurate' | 'reads_high' | 'first_stroke_fast' | 'unsupported';

const SAMPLE_RATE_HZ = 100;
const PAUSE_SAMPLE_COUNT = 120;
const STROKE_DURATIONS_S = [5.8, 6.1, 3.1, 2.8, 1.1, 0.9];

/** One stroke by hand, then a pause. volumeL is negative for an inspiration. */
export function generateStrokeFlow(volumeL: number, durationS: number): number[] {
  const sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
  const weights = Array.from({ length: sampleCount }, (_, index) => {
    const progress = (index + 0.5) / sampleCount;
    const ramp = Math.min(1, 15 * progress, 30 * (1 - progress));
    return ramp * (1 + 0.08 * Math.sin(17 * progress));
  });
  const scaleLps = (volumeL * SAMPLE_RATE_HZ) / weights.reduce((sum, weight) => sum + weight);
  return [...weights.map((weight) => weight * scaleLps), ...Array(PAUSE_SAMPLE_COUNT).fill(0)];
}

/** A whole check with a 3 L syringe, starting with the piston pushed in. It has no baseline. */
export function generateSyringeFlow(scenario: SyringeScenario): number[] {
  const gain = scenario === 'reads_high' ? 1.05 : 1;
  const durationsS =
    scenario === 'first_stroke_fast' ? [2, ...STROKE_DURATIONS_S] : STROKE_DURATIONS_S;
  const strokes = durationsS.map((durationS, index) => {
    const volumeL = gain * (3 + 0.02 * Math.sin(2 * index + 1));
    return generateStrokeFlow(index % 2 === 0 ? -volumeL : volumeL, durationS);
  });
  return [...Array(PAUSE_SAMPLE_COUNT).fill(0), ...strokes.flat()];
}
