import { type BreathPhase, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import {
  getRecentFlowLps,
  hasZeroFlow,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';
import { PLATEAU_LIMIT_L } from '@/src/clinical/signal/plateau';
import { calculateMedian, findOnsetIndex } from '@/src/clinical/signal/samples';
import { toSampleCount, toSeconds } from '@/src/clinical/signal/units';

// Every threshold here is a heuristic. Volumes are fractions of the expected FVC: a tidal breath
// on a mouthpiece is 0.1 to 0.35 of it, and a full inspiration 0.55 to 0.8.
const TYPICAL_VT_FRACTION = 0.2;
const LARGE_VT_FRACTION = 0.35;
const MIN_IC_FRACTION = 0.4;
const TYPICAL_IC_FRACTION = 0.65;
/** Ratios to the median of the patient's own tidal breaths. */
const LARGER_THAN_TIDAL_RATIO = 1.2;
const BEYOND_TIDAL_RATIO = 1.6;

/** An inspiration has levelled off when it gains less than this fraction of its volume in 1 s. */
const LEVEL_FLOW_PER_S = 0.1;
const SHORT_HOLD_S = 0.4;
/** Longer than a swallow. */
const LONG_HOLD_S = 1.5;

/** Peak flow / FVC is about 2 per second in a healthy blow, and 0.4 in a relaxed expiration. */
const MIN_PEAK_FLOW_PER_S = {
  afterDeepInspiration: { sharp: 0.25, gradual: 0.5 },
  otherwise: { sharp: 0.5, gradual: 0.75 },
};
/** Volume before the peak / peak flow: about 0.05 s in a blast, 0.3 s in a 1 s sine wave. */
const MAX_SHARP_RISE_S = 0.15;
const PEAK_CONFIRMATION_SAMPLE_COUNT = toSampleCount(0.16);
const RISE_START_FRACTION_OF_PEAK = 0.1;
const MAX_THROAT_CLEARING_L = 0.75;
/** A relaxed expiration has stopped by then. */
const PROLONGED_EXPIRATION_S = 6;
/** Mean flow / peak flow: 0.64 in a sine wave, about 0.1 in a complete blow. */
const MAX_LONG_TAIL_FLOW_RATIO = 0.25;

/** The medians of the tidal breaths. Both are 0 before the first complete expiration. */
type TidalBreathing = { volumeL: number; peakFlowLps: number };

/** Describes the phases before endIndex. The first is left out: it can start in mid-breath. */
function describeTidalBreathing(phases: readonly BreathPhase[], endIndex: number): TidalBreathing {
  const tidalPhases = phases.slice(1, Math.max(0, endIndex));
  const expirations = tidalPhases.filter(({ direction }) => direction === 'expiration');
  if (expirations.length === 0) return { volumeL: 0, peakFlowLps: 0 };
  return {
    volumeL: calculateMedian(tidalPhases.map(getPhaseVolumeL)),
    peakFlowLps: calculateMedian(expirations.map(({ peakFlowLps }) => peakFlowLps)),
  };
}

/** A 'deep' inspiration is too small for the expected FVC: a sigh, or all that small lungs hold. */
export function classifyInspiration(
  phases: readonly BreathPhase[],
  phaseIndex: number,
  expectedFvcL: number,
): 'tidal' | 'large' | 'deep' | 'full' {
  const fraction = getPhaseVolumeL(phases[phaseIndex]) / expectedFvcL;
  const vtFraction = describeTidalBreathing(phases, phaseIndex).volumeL / expectedFvcL;
  if (fraction >= BEYOND_TIDAL_RATIO * (vtFraction || LARGE_VT_FRACTION)) {
    return fraction >= MIN_IC_FRACTION ? 'full' : 'deep';
  }
  if (fraction < (LARGER_THAN_TIDAL_RATIO * vtFraction || TYPICAL_VT_FRACTION)) return 'tidal';
  return fraction >= TYPICAL_IC_FRACTION ? 'full' : 'large';
}

/** The less deep the inspiration in progress is, the longer the patient must hold it. */
export function isAtFullInflation(recording: LiveRecording, expectedFvcL: number): boolean {
  const { phases } = recording;
  const phaseIndex = phases.length - 1;
  switch (classifyInspiration(phases, phaseIndex, expectedFvcL)) {
    case 'full':
      return -getRecentFlowLps(recording) < LEVEL_FLOW_PER_S * getPhaseVolumeL(phases[phaseIndex]);
    case 'deep':
      return hasZeroFlow(recording, SHORT_HOLD_S);
    case 'large':
      return hasZeroFlow(recording, LONG_HOLD_S);
    case 'tidal':
      return false;
  }
}

/** The expiration in progress, from the rise to its peak, so without a tidal breath that led into it. */
function measureEffort({
  phases,
  flowSamples,
  volumeSamples,
  volumeL,
  sampleCount,
}: LiveRecording): {
  volumeL: number;
  durationS: number;
  isSharp: boolean;
} {
  const { peakIndex, peakFlowLps } = phases[phases.length - 1];
  const riseFlowLps = RISE_START_FRACTION_OF_PEAK * peakFlowLps;
  const riseIndex = Math.max(0, findOnsetIndex(flowSamples, peakIndex, riseFlowLps));
  const riseVolumeL = volumeSamples[peakIndex] - volumeSamples[riseIndex];
  return {
    volumeL: volumeL - volumeSamples[riseIndex],
    durationS: toSeconds(sampleCount - riseIndex),
    isSharp:
      sampleCount - peakIndex > PEAK_CONFIRMATION_SAMPLE_COUNT &&
      riseVolumeL <= MAX_SHARP_RISE_S * peakFlowLps,
  };
}

/** Whether the expiration in progress is a blow. isPrompted means that it follows "blast out". */
export function isBlow(
  recording: LiveRecording,
  expectedFvcL: number,
  isPrompted: boolean,
): boolean {
  const { phases } = recording;
  const inspirationIndex = phases.length - 2;
  const { peakFlowLps } = phases[phases.length - 1];
  const tidal = describeTidalBreathing(phases, inspirationIndex);
  const { volumeL, durationS, isSharp } = measureEffort(recording);
  const depth =
    inspirationIndex < 0 ? 'tidal' : classifyInspiration(phases, inspirationIndex, expectedFvcL);
  const isDeep = depth === 'deep' || depth === 'full';
  // The volume exhaled reveals an inspiration that was taken away from the mouthpiece.
  const hasFullVolume =
    volumeL >= Math.max(TYPICAL_IC_FRACTION * expectedFvcL, BEYOND_TIDAL_RATIO * tidal.volumeL);
  const isAfterDeepInspiration = isPrompted || isDeep || hasFullVolume;
  const minVolumeL = Math.max(MAX_THROAT_CLEARING_L, TYPICAL_VT_FRACTION * expectedFvcL);
  if (!isAfterDeepInspiration && volumeL < minVolumeL) return false;

  // In severe obstruction, peak flow can be as low as in tidal breathing.
  const isFlowing = getRecentFlowLps(recording, 1) > PLATEAU_LIMIT_L;
  const isProlonged = isFlowing && durationS >= PROLONGED_EXPIRATION_S;
  if (isProlonged && (isAfterDeepInspiration || isSharp)) return true;

  const fvcL = isDeep
    ? Math.min(expectedFvcL, getPhaseVolumeL(phases[inspirationIndex]) / MIN_IC_FRACTION)
    : expectedFvcL;
  const hasLongTail =
    depth !== 'tidal' && isFlowing && volumeL / durationS <= MAX_LONG_TAIL_FLOW_RATIO * peakFlowLps;
  const limits =
    MIN_PEAK_FLOW_PER_S[
      isAfterDeepInspiration || hasLongTail ? 'afterDeepInspiration' : 'otherwise'
    ];
  const minPeakFlowLps = (isSharp || hasLongTail ? limits.sharp : limits.gradual) * fvcL;
  return peakFlowLps >= Math.max(minPeakFlowLps, BEYOND_TIDAL_RATIO * tidal.peakFlowLps);
}
