import { type BreathPhase, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { type BlowConfidence, classifyExpiration } from '@/src/clinical/signal/classify-expiration';
import { type LiveExpiration, trackExpiration } from '@/src/clinical/signal/live-expiration';
import type { LiveRecording } from '@/src/clinical/signal/live-recording';

export type LiveBlow = LiveExpiration & { confidence: BlowConfidence };

// Heuristics.
const DEEP_INSPIRATION_RATIO = 1.5;
/** Two expirations are alike when the smaller effort reaches this fraction of the larger. */
const SIMILAR_EFFORT_RATIO = 0.7;

/** Whether the inspiration at phaseIndex is much larger than the expiration before it. */
export function isDeepInspiration(phases: readonly BreathPhase[], phaseIndex: number): boolean {
  if (phaseIndex < 1) return false;
  const previousVolumeL = getPhaseVolumeL(phases[phaseIndex - 1]);
  return getPhaseVolumeL(phases[phaseIndex]) >= DEEP_INSPIRATION_RATIO * previousVolumeL;
}

/** The measure by which the analysis selects the blow. */
function getEffort(expiration: LiveExpiration | null): number {
  return expiration ? expiration.peakFlowLps * expiration.progress.exhaledVolumeL : 0;
}

/** Returns a function to call after each packet. It gives the best candidate for the blow. */
export function createBlowDetector(): (recording: LiveRecording) => LiveBlow | null {
  let expiration: LiveExpiration | null = null;
  let previousEffort = 0;
  let blow: LiveBlow | null = null;

  /** A breath in that is much larger than the blow shows that the lungs had not been full. */
  function reviseAfterInspiration({ phases }: LiveRecording): LiveBlow | null {
    if (blow?.phaseIndex !== phases.length - 2) return blow;
    return isDeepInspiration(phases, phases.length - 1) ? null : blow;
  }

  function reviseAfterExpiration(
    { phases }: LiveRecording,
    latest: LiveExpiration,
  ): LiveBlow | null {
    const effort = getEffort(latest);
    const followsDeepInspiration = isDeepInspiration(phases, latest.phaseIndex - 1);
    const confidence = classifyExpiration(latest, followsDeepInspiration);
    // A candidate is never dropped before it ends, so "keep going" is not interrupted.
    if (blow?.phaseIndex === latest.phaseIndex) {
      return { ...latest, confidence: confidence ?? 'possible' };
    }
    if (effort < SIMILAR_EFFORT_RATIO * getEffort(blow)) return blow;

    // Breaths that resemble each other are tidal, however brisk they are.
    const isOutlier = followsDeepInspiration || previousEffort < SIMILAR_EFFORT_RATIO * effort;
    if (!confidence || (confidence === 'possible' && !isOutlier)) return null;
    return { ...latest, confidence };
  }

  return (recording) => {
    const latest = trackExpiration(recording, expiration);
    if (latest?.phaseIndex !== expiration?.phaseIndex) previousEffort = getEffort(expiration);
    expiration = latest;
    blow =
      latest?.phaseIndex === recording.phases.length - 1
        ? reviseAfterExpiration(recording, latest)
        : reviseAfterInspiration(recording);
    return blow;
  };
}
