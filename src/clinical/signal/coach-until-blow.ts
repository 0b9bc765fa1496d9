import { getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import type { CoachState } from '@/src/clinical/signal/coach';
import { startExpiration } from '@/src/clinical/signal/live-expiration';
import { hasZeroFlow, type LiveRecording } from '@/src/clinical/signal/live-recording';
import {
  classifyInspiration,
  isAtFullInflation,
  isBlow,
} from '@/src/clinical/signal/recognize-blow';

/** The session's largest FVC so far, else the patient's last, else the predicted value. */
export type BlowCoachOptions = { expectedFvcL: number };

const TIDAL_BREATH_COUNT = 2;
/** A smaller loss, as a fraction of the inspiration, is a wobble at full inflation. */
const MIN_DEFLATION_FRACTION = 0.25;

/** Whether the patient has finished an expiration that left the lungs no longer full. */
function hasDeflated(recording: LiveRecording, { restartPhaseIndex }: CoachState): boolean {
  const inspirations = recording.phases
    .slice(restartPhaseIndex)
    .filter(({ direction }) => direction === 'inspiration')
    .sort((left, right) => getPhaseVolumeL(right) - getPhaseVolumeL(left));
  const [deepest] = inspirations;
  const lostVolumeL = recording.volumeL - deepest.end.volumeL;
  if (lostVolumeL < MIN_DEFLATION_FRACTION * getPhaseVolumeL(deepest)) return false;
  return recording.phases.at(-1)?.direction === 'inspiration' || hasZeroFlow(recording, 1);
}

/** The steps of a forced or peak flow trial from 'breathe' to the start of the blow. */
export function coachUntilBlow(
  recording: LiveRecording,
  state: CoachState,
  { expectedFvcL }: BlowCoachOptions,
): Partial<CoachState> {
  const { phases } = recording;
  const phaseIndex = phases.length - 1;
  const isExhaling = phases[phaseIndex].direction === 'expiration';
  if (isExhaling && isBlow(recording, expectedFvcL, state.prompt === 'blastOut')) {
    return { hasManoeuvre: true, expiration: startExpiration(recording) };
  }
  if (state.prompt === 'blastOut') {
    return hasDeflated(recording, state)
      ? { prompt: 'breathe', restartPhaseIndex: phaseIndex }
      : {};
  }
  if (isExhaling) return {};
  if (isAtFullInflation(recording, expectedFvcL)) return { prompt: 'blastOut' };

  const expirationCount = Math.ceil((phaseIndex - state.restartPhaseIndex) / 2);
  const depth = classifyInspiration(phases, phaseIndex, expectedFvcL);
  return expirationCount >= TIDAL_BREATH_COUNT || depth !== 'tidal'
    ? { prompt: 'inhaleFully' }
    : {};
}
