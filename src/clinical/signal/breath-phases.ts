import { SAMPLE_INTERVAL_S } from '@/src/clinical/signal/samples';

/** A reversal of more than 100 mL, after rounding to integer millilitres, starts a new phase. */
const REVERSAL_THRESHOLD_L = 0.1005;

/** The cumulative volume after sample index. Index -1 is the start of the recording. */
type VolumePoint = { index: number; volumeL: number };

/** One inspiration or expiration, between two extremes of volume. Directions alternate. */
export type BreathPhase = {
  direction: 'inspiration' | 'expiration';
  start: VolumePoint;
  end: VolumePoint;
  /** The sample at which the phase exceeded the reversal threshold. */
  detectedIndex: number;
};

export type BreathTracker = {
  phases: BreathPhase[];
  sampleCount: number;
  volumeL: number;
  /** The running extremes. The one in the direction of the last phase is that phase's end. */
  minimum: VolumePoint;
  maximum: VolumePoint;
};

export function createBreathTracker(): BreathTracker {
  return {
    phases: [],
    sampleCount: 0,
    volumeL: 0,
    minimum: { index: -1, volumeL: 0 },
    maximum: { index: -1, volumeL: 0 },
  };
}

/** Extends tracker.phases with the next samples, so live and stored signals split identically. */
export function trackBreaths(tracker: BreathTracker, flowSamples: readonly number[]): void {
  const { phases, sampleCount } = tracker;
  let { volumeL, minimum, maximum } = tracker;
  let direction = phases.at(-1)?.direction;

  for (let offset = 0; offset < flowSamples.length; offset++) {
    const index = sampleCount + offset;
    volumeL += flowSamples[offset] * SAMPLE_INTERVAL_S;
    if (direction !== 'expiration' && volumeL - minimum.volumeL >= REVERSAL_THRESHOLD_L) {
      direction = 'expiration';
      maximum = { index, volumeL };
      phases.push({ direction, start: minimum, end: maximum, detectedIndex: index });
    } else if (direction !== 'inspiration' && maximum.volumeL - volumeL >= REVERSAL_THRESHOLD_L) {
      direction = 'inspiration';
      minimum = { index, volumeL };
      phases.push({ direction, start: maximum, end: minimum, detectedIndex: index });
    } else if (volumeL > maximum.volumeL) {
      maximum.index = index;
      maximum.volumeL = volumeL;
    } else if (volumeL < minimum.volumeL) {
      minimum.index = index;
      minimum.volumeL = volumeL;
    }
  }

  tracker.sampleCount += flowSamples.length;
  tracker.volumeL = volumeL;
  tracker.minimum = minimum;
  tracker.maximum = maximum;
}

/** Returns no phases when a sample is not finite, because no volume is then known. */
export function findBreathPhases(flowSamples: readonly number[]): BreathPhase[] {
  const tracker = createBreathTracker();
  trackBreaths(tracker, flowSamples);
  return Number.isFinite(tracker.volumeL) ? tracker.phases : [];
}

export function getPhaseVolumeL({ start, end }: BreathPhase): number {
  return Math.abs(end.volumeL - start.volumeL);
}
