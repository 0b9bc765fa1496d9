import { SAMPLE_INTERVAL_S } from '@/src/clinical/signal/samples';

/** A reversal of more than 100 mL, after rounding to integer millilitres, starts a new phase. */
export const REVERSAL_THRESHOLD_L = 0.1005;

/** The cumulative volume after sample index. Index -1 is the start of the recording. */
type VolumePoint = { index: number; volumeL: number };

/** One inspiration or expiration, between two extremes of volume. Directions alternate. */
export type BreathPhase = {
  direction: 'inspiration' | 'expiration';
  start: VolumePoint;
  end: VolumePoint;
  /** The sample at which the phase exceeded the reversal threshold. */
  detectedIndex: number;
  /** The first largest sample of an expiration. peakFlowLps is 0 in an inspiration. */
  peakIndex: number;
  peakFlowLps: number;
};

export type BreathTracker = {
  phases: BreathPhase[];
  sampleCount: number;
  volumeL: number;
  /** The running extremes. The one in the direction of the last phase is that phase's end. */
  minimum: VolumePoint;
  maximum: VolumePoint;
  /** The largest flow since the minimum. During an expiration, this is that phase itself. */
  peak: Pick<BreathPhase, 'peakIndex' | 'peakFlowLps'>;
};

export function createBreathTracker(): BreathTracker {
  return {
    phases: [],
    sampleCount: 0,
    volumeL: 0,
    minimum: { index: -1, volumeL: 0 },
    maximum: { index: -1, volumeL: 0 },
    peak: { peakIndex: -1, peakFlowLps: 0 },
  };
}

/**
 * Integrates the next samples and extends tracker.phases, so live and stored signals split
 * identically. The volume after each sample is appended to volumeSamples.
 */
export function trackBreaths(
  tracker: BreathTracker,
  flowSamples: readonly number[],
  volumeSamples?: number[],
): void {
  const { phases, sampleCount } = tracker;
  let { volumeL, minimum, maximum, peak } = tracker;
  let direction = phases.at(-1)?.direction;

  for (let offset = 0; offset < flowSamples.length; offset++) {
    const index = sampleCount + offset;
    const flowLps = flowSamples[offset];
    volumeL += flowLps * SAMPLE_INTERVAL_S;
    volumeSamples?.push(volumeL);
    if (flowLps > peak.peakFlowLps) {
      peak.peakIndex = index;
      peak.peakFlowLps = flowLps;
    }
    if (direction !== 'expiration' && volumeL - minimum.volumeL >= REVERSAL_THRESHOLD_L) {
      direction = 'expiration';
      maximum = { index, volumeL };
      const phase = { direction, start: minimum, end: maximum, detectedIndex: index, ...peak };
      phases.push(phase);
      peak = phase;
    } else if (direction !== 'inspiration' && maximum.volumeL - volumeL >= REVERSAL_THRESHOLD_L) {
      direction = 'inspiration';
      minimum = { index, volumeL };
      peak = { peakIndex: index, peakFlowLps: 0 };
      phases.push({ direction, start: maximum, end: minimum, detectedIndex: index, ...peak });
    } else if (volumeL > maximum.volumeL) {
      maximum.index = index;
      maximum.volumeL = volumeL;
    } else if (volumeL < minimum.volumeL) {
      minimum.index = index;
      minimum.volumeL = volumeL;
      peak.peakFlowLps = 0;
    }
  }

  tracker.sampleCount += flowSamples.length;
  Object.assign(tracker, { volumeL, minimum, maximum, peak });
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
