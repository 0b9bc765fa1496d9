import { type BreathPhase, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { type Coach, type CoachPrompt, createCoach } from '@/src/clinical/signal/coach';
import { type LiveExpiration, trackExpiration } from '@/src/clinical/signal/live-expiration';
import {
  hasLeftMouthpiece,
  isInhaling,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';
import { calculateMean } from '@/src/clinical/signal/samples';
import {
  findTidalBaseline,
  findTidalBreaths,
  MIN_VC_TO_VT_RATIO,
  STABLE_BREATH_COUNT,
} from '@/src/clinical/slow/tidal-baseline';

/** A description of the breaths before the latest inspiration. */
type BreathingPattern = {
  breathCount: number;
  vtL: number;
  /** The baseline is stable, or has had long enough to become so. */
  isSettled: boolean;
};

/** After this many breaths without a stable baseline, the manoeuvre proceeds and gives VC only. */
const MAX_TIDAL_BREATH_COUNT = 10;
/** Before the first breath, VT is assumed to be that of a large adult. */
const INITIAL_PATTERN: BreathingPattern = { breathCount: 0, vtL: 0.7, isSettled: false };
/** Heuristic: a sigh returns to about the level at which it began, and a VC goes beyond it. */
const MIN_ERV_TO_VT_RATIO = 0.5;

function describeBreathing(phases: readonly BreathPhase[]): BreathingPattern {
  const breaths = findTidalBreaths(phases.slice(-2 * MAX_TIDAL_BREATH_COUNT - 1));
  if (breaths.length === 0) return INITIAL_PATTERN;
  const baseline = findTidalBaseline(breaths);
  return {
    breathCount: breaths.length,
    vtL: baseline?.vtL ?? calculateMean(breaths.map(({ vtL }) => vtL)),
    isSettled: baseline !== null || breaths.length >= MAX_TIDAL_BREATH_COUNT,
  };
}

function isDeepInspiration(phase: BreathPhase | undefined, { vtL }: BreathingPattern): boolean {
  return phase?.direction === 'inspiration' && getPhaseVolumeL(phase) >= MIN_VC_TO_VT_RATIO * vtL;
}

/** Whether the expiration that followed a deep inspiration was the manoeuvre. */
function isVcExpiration(
  phases: readonly BreathPhase[],
  { phaseIndex, progress }: LiveExpiration,
  { breathCount, vtL }: BreathingPattern,
): boolean {
  const ervL = getPhaseVolumeL(phases[phaseIndex]) - getPhaseVolumeL(phases[phaseIndex - 1]);
  const hasReserve = ervL >= MIN_ERV_TO_VT_RATIO * vtL;
  const hasPlateau = progress.plateauProgress === 1;
  // The first breaths are too irregular for either sign alone.
  if (breathCount < STABLE_BREATH_COUNT) return hasReserve && hasPlateau;
  return hasReserve || (hasPlateau && ervL > 0);
}

function getExpirationPrompt(recording: LiveRecording, { progress }: LiveExpiration): CoachPrompt {
  if (hasLeftMouthpiece(recording)) return 'done';
  return progress.plateauProgress === 1 ? 'breathe' : 'exhaleSlowly';
}

function getPreparationPrompt(recording: LiveRecording, pattern: BreathingPattern): CoachPrompt {
  if (isDeepInspiration(recording.phases.at(-1), pattern)) {
    return isInhaling(recording) ? 'inhaleFully' : 'exhaleSlowly';
  }
  return pattern.isSettled ? 'inhaleFully' : 'breathe';
}

/** Ends at the inspiration that follows the slow expiration, or after 4 s without flow. */
export function createSlowCoach(): Coach {
  let pattern = INITIAL_PATTERN;
  let expiration: LiveExpiration | null = null;

  return createCoach('breathe', (recording) => {
    const { phases } = recording;
    if (phases.at(-1)?.direction === 'inspiration') {
      if (expiration && isVcExpiration(phases, expiration, pattern)) {
        return { prompt: 'done', progress: expiration.progress };
      }
      expiration = null;
      pattern = describeBreathing(phases);
    } else if (isDeepInspiration(phases.at(-2), pattern)) {
      expiration = trackExpiration(recording, expiration);
    }
    if (!expiration) return { prompt: getPreparationPrompt(recording, pattern) };
    return { prompt: getExpirationPrompt(recording, expiration), progress: expiration.progress };
  });
}
