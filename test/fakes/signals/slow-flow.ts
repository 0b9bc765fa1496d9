import {
  applySensorNoise,
  generateHalfBreath,
  generatePause,
  generateSegment,
  generateTidalBreaths,
  type NoiseOptions,
  sumVolumeL,
} from '@/test/fakes/signals/flow-segments';
import { generateIrregularBreathing } from '@/test/fakes/signals/irregular-breathing';

export type SlowFlowOptions = NoiseOptions & {
  vcL: number;
  /** Defaults to 70% of vcL. */
  icL?: number;
  vtL?: number;
  /** Defaults to 4. Fewer than 3 give no baseline, so the trial has VC only. */
  tidalBreathCount?: number;
  isIrregular?: boolean;
};

/** 100 Hz flow in L/s: tidal breaths, a full inspiration, a slow expiration, a relaxed breath in. */
export function generateSlowFlow(options: SlowFlowOptions): number[] {
  const { vcL, icL = 0.7 * vcL, vtL = 0.1 + 0.11 * vcL, tidalBreathCount = 4 } = options;
  const expirationShape = generateSegment(7, (fraction) => fraction * (1 - fraction) ** 3);
  const scale = vcL / sumVolumeL(expirationShape);
  const flowSamples = [
    ...generatePause(0.3),
    ...(options.isIrregular
      ? generateIrregularBreathing(tidalBreathCount, vtL, options.seed ?? 1)
      : generateTidalBreaths(tidalBreathCount, vtL)),
    ...generateHalfBreath(-icL, 2.5),
    ...generatePause(0.5),
    ...expirationShape.map((value) => value * scale),
    ...generatePause(1.2),
    ...generateHalfBreath(icL - vcL - vtL, 1.5),
  ];
  return applySensorNoise(flowSamples, options);
}
