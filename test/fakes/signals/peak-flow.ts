import {
  applySensorNoise,
  generateHalfBreath,
  generatePause,
  generateSegment,
  type NoiseOptions,
} from '@/test/fakes/signals/flow-segments';

export type PeakFlowOptions = NoiseOptions & { pefLps: number };

/** 100 Hz flow in L/s: a full inspiration and a short, hard blow. */
export function generatePeakFlow(options: PeakFlowOptions): number[] {
  const { pefLps } = options;
  const flowSamples = [
    ...generatePause(0.3),
    ...generateHalfBreath(-0.4 * pefLps, 1.4),
    ...generatePause(0.5),
    ...generateSegment(0.08, (fraction) => pefLps * Math.sin((Math.PI / 2) * fraction) ** 2),
    pefLps,
    ...generateSegment(1, (fraction) => pefLps * (1 - fraction) ** 2),
    ...generatePause(1.2),
  ];
  return applySensorNoise(flowSamples, options);
}
