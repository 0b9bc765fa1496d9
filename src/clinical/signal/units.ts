import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';

/** Limits compare integers: in floating point, 3.45 - 3.3 > 0.15. Also converts L/s to mL/s. */
export function toMillilitres(volumeL: number): number {
  return Math.round(volumeL * 1000);
}

export function toMilliseconds(durationS: number): number {
  return Math.round(durationS * 1000);
}

export function toSeconds(sampleCount: number): number {
  return sampleCount / FLOW_SAMPLE_RATE_HZ;
}

export function toSampleCount(durationS: number): number {
  return Math.round(durationS * FLOW_SAMPLE_RATE_HZ);
}
