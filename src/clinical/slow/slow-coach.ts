import type { BreathPhase } from '@/src/clinical/signal/breath-phases';
import { type Coach, type CoachState, createCoach } from '@/src/clinical/signal/coach';
import { startExpiration } from '@/src/clinical/signal/live-expiration';
import {
  hasZeroFlow,
  isIdleTimeoutReached,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';
import { toSeconds } from '@/src/clinical/signal/units';
import {
  DEEP_BREATH_TO_VT_RATIO,
  estimateRestingBreath,
  findTidalBaseline,
  findTidalBreaths,
  isPastRestingLevel,
  STABLE_BREATH_COUNT,
  type TidalBreath,
} from '@/src/clinical/slow/tidal-baseline';

/** After this many breaths without a stable baseline, the manoeuvre proceeds and gives VC only. */
const MAX_TIDAL_BREATH_COUNT = 10;
// Heuristics. A sigh returns to about the resting level without a pause, and a VC goes beyond it.
// An expiration without a deep inspiration before it must go further, to exceed tidal variation.
const MIN_ERV_TO_VT_RATIO = { afterInspiration: 0.4, beforeInspiration: 0.8 };
const FULL_INFLATION_HOLD_S = 0.4;
const MIN_VC_DURATION_S = 3;

/** The latest inspiration, with the expirations on both sides of it. */
type Breath = {
  tidalBreaths: TidalBreath[];
  resting: TidalBreath;
  isDeep: boolean;
  /** Whether the expiration before, or after, the inspiration reached the expiratory reserve. */
  hasEmptiedBefore: boolean;
  hasEmptiedAfter: boolean;
};

function describeBreath(phases: readonly BreathPhase[], inspirationIndex: number): Breath {
  const tidalBreaths = findTidalBreaths(phases.slice(0, inspirationIndex));
  const resting = estimateRestingBreath(tidalBreaths);
  const getDepthInVt = (phase?: BreathPhase): number =>
    phase ? (phase.end.volumeL - resting.endVolumeL) / resting.vtL : 0;
  const isDeep = -getDepthInVt(phases[inspirationIndex]) >= DEEP_BREATH_TO_VT_RATIO;
  const { afterInspiration, beforeInspiration } = MIN_ERV_TO_VT_RATIO;
  return {
    tidalBreaths,
    resting,
    isDeep,
    hasEmptiedBefore: getDepthInVt(phases[inspirationIndex - 1]) >= beforeInspiration,
    hasEmptiedAfter:
      getDepthInVt(phases[inspirationIndex + 1]) >= (isDeep ? afterInspiration : beforeInspiration),
  };
}

function coachInspiration(recording: LiveRecording, state: CoachState): Partial<CoachState> {
  const phaseIndex = recording.phases.length - 1;
  const { tidalBreaths, isDeep, hasEmptiedBefore } = describeBreath(recording.phases, phaseIndex);
  const isHeld = isDeep && hasZeroFlow(recording, FULL_INFLATION_HOLD_S);
  if (state.prompt === 'breatheAgain') return {};
  if (state.expiration && hasEmptiedBefore) {
    return { prompt: isHeld ? 'breatheAgain' : 'inhaleAgain', hasManoeuvre: isDeep };
  }
  if (state.expiration) return restartTrial(phaseIndex);
  if (isHeld || state.prompt === 'exhaleSlowly') return { prompt: 'exhaleSlowly' };
  const isSettled =
    findTidalBaseline(tidalBreaths) !== null || tidalBreaths.length >= MAX_TIDAL_BREATH_COUNT;
  const hasBreathedSinceRestart = phaseIndex > state.restartPhaseIndex + 1;
  return isDeep || (isSettled && hasBreathedSinceRestart) ? { prompt: 'inhaleFully' } : {};
}

function coachExpiration(recording: LiveRecording, state: CoachState): Partial<CoachState> {
  const phaseIndex = recording.phases.length - 1;
  const isAfterVcInspiration = state.expiration && state.expiration.phaseIndex < phaseIndex;
  if (isAfterVcInspiration) {
    return state.hasManoeuvre ? { prompt: 'breatheAgain' } : restartTrial(phaseIndex);
  }
  const { tidalBreaths, resting, isDeep, hasEmptiedAfter } = describeBreath(
    recording.phases,
    phaseIndex - 1,
  );
  const { start, end } = recording.phases[phaseIndex];
  const isSlow = toSeconds(end.index - start.index) >= MIN_VC_DURATION_S;
  // The first breaths are too irregular for their depth alone to identify a manoeuvre.
  const isEmptying =
    hasEmptiedAfter && (isSlow || !isDeep) && tidalBreaths.length >= STABLE_BREATH_COUNT;
  const isAtRest = Math.abs(recording.volumeL - resting.endVolumeL) < resting.vtL / 2;
  const hasStopped = (isDeep ? !isAtRest : hasEmptiedAfter) && hasZeroFlow(recording, 1);
  if (state.prompt !== 'exhaleSlowly' && !state.expiration && !isEmptying && !hasStopped) return {};

  const expiration = state.expiration ?? startExpiration(recording);
  const hasPlateau = expiration.plateauProgress === 1;
  if (!isDeep) return { expiration, prompt: hasPlateau ? 'inhaleAgain' : 'exhaleSlowly' };
  const isEmpty = hasPlateau && isPastRestingLevel(recording.maximum.volumeL, resting);
  return {
    expiration,
    prompt: isEmpty ? 'breatheAgain' : 'exhaleSlowly',
    hasManoeuvre: hasEmptiedAfter || isEmpty || isIdleTimeoutReached(recording),
  };
}

function restartTrial(phaseIndex: number): Partial<CoachState> {
  return { prompt: 'breathe', expiration: null, restartPhaseIndex: phaseIndex };
}

/**
 * Accepts both orders: in then out, and out then in. Ends after the expiration that follows the full
 * inspiration, or at the idle timeout.
 */
export function createSlowCoach(): Coach {
  let isLastExpiration = false;

  return createCoach('breathe', (recording, state) => {
    const isExhaling = recording.phases.at(-1)?.direction === 'expiration';
    if (isLastExpiration && !isExhaling) return { prompt: 'done' };
    const changes = (isExhaling ? coachExpiration : coachInspiration)(recording, state);
    const hasManoeuvre = changes.hasManoeuvre ?? state.hasManoeuvre;
    isLastExpiration = hasManoeuvre && isExhaling;
    return hasManoeuvre && isIdleTimeoutReached(recording)
      ? { ...changes, prompt: 'done' }
      : changes;
  });
}
