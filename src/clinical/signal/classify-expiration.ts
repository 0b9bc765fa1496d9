import type { LiveExpiration } from '@/src/clinical/signal/live-expiration';
import { toSampleCount, toSeconds } from '@/src/clinical/signal/units';

/** A possible blow is coached, but only a certain one lets the next breath end the trial. */
export type BlowConfidence = 'possible' | 'certain';

// Heuristics. Flow alone cannot identify a blow, because PEF in severe obstruction is below the
// flow of brisk tidal breathing, so most of these describe the shape of the curve.

/** Below these, an expiration is sensor drift or a puff while the mouthpiece goes in. */
const MIN_VOLUME_L = 0.15;
const MIN_PEAK_FLOW_LPS = 0.25;
const HIGH_PEAK_FLOW_LPS = 3;
/** Volume before the peak / peak flow: about 0.05 s in a blast, 0.3 s in a 1 s sine wave. */
const MAX_SHARP_RISE_S = 0.15;
const PEAK_CONFIRMATION_SAMPLE_COUNT = toSampleCount(0.08);
/** Mean flow after the peak / peak flow: 0.64 in a sine wave, about 0.15 in an adult's blow. */
const MAX_DECAYING_FLOW_RATIO = 0.5;
const MAX_LONG_TAIL_FLOW_RATIO = 0.22;

function hasSharpRise({ lastIndex, peakIndex, riseVolumeL, peakFlowLps }: LiveExpiration): boolean {
  return (
    lastIndex - peakIndex >= PEAK_CONFIRMATION_SAMPLE_COUNT &&
    riseVolumeL / peakFlowLps <= MAX_SHARP_RISE_S
  );
}

function getMeanToPeakFlowRatio(expiration: LiveExpiration): number {
  const { lastGain, peakIndex, peakFlowLps, riseVolumeL } = expiration;
  if (lastGain.index === peakIndex) return 1;
  return (lastGain.volumeL - riseVolumeL) / toSeconds(lastGain.index - peakIndex) / peakFlowLps;
}

/** Returns null while expiration looks like a tidal breath. */
export function classifyExpiration(
  expiration: LiveExpiration,
  followsDeepInspiration: boolean,
): BlowConfidence | null {
  const { peakFlowLps, progress } = expiration;
  if (progress.exhaledVolumeL < MIN_VOLUME_L || peakFlowLps < MIN_PEAK_FLOW_LPS) return null;

  const isSharp = hasSharpRise(expiration);
  const isFast = peakFlowLps >= HIGH_PEAK_FLOW_LPS;
  const hasPlateau = progress.plateauProgress === 1;
  const flowRatio = getMeanToPeakFlowRatio(expiration);
  if (flowRatio <= MAX_LONG_TAIL_FLOW_RATIO || (isSharp && isFast)) return 'certain';
  if (isSharp && hasPlateau && followsDeepInspiration) return 'certain';
  if (isSharp || isFast || followsDeepInspiration) return 'possible';
  return hasPlateau && flowRatio <= MAX_DECAYING_FLOW_RATIO ? 'possible' : null;
}
