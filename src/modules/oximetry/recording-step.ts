import {
  getSitToStandPhase,
  SIT_TO_STAND_PHASES,
  type SitToStandPhase,
} from '@/src/clinical/oximetry/sit-to-stand';
import type { RecorderState } from '@/src/modules/oximetry/oximetry-recorder';
import type { OximetryContext } from '@/src/records/oximetry';

const READY_NOTICE_S = 5;
const EXERCISE_END_NOTICE_S = 15;

export type RecordingStep = {
  name: RecorderState['status'] | SitToStandPhase | 'ready' | 'exercise_ending';
  /** Until the end of the spot check or of the sit-to-stand phase; null without a countdown. */
  remainingS: number | null;
};

export function getRecordingStep(
  status: RecorderState['status'],
  elapsedS: number,
  { protocol, plannedDurationS }: OximetryContext,
): RecordingStep {
  if (status !== 'recording') return { name: status, remainingS: null };
  if (protocol === 'spot_check') return { name: status, remainingS: plannedDurationS - elapsedS };

  const phase = getSitToStandPhase(elapsedS);
  const remainingS = SIT_TO_STAND_PHASES[phase].endS - elapsedS;
  if (phase === 'rest' && remainingS <= READY_NOTICE_S) return { name: 'ready', remainingS };
  if (phase === 'exercise' && remainingS <= EXERCISE_END_NOTICE_S) {
    return { name: 'exercise_ending', remainingS };
  }
  return { name: phase, remainingS };
}
