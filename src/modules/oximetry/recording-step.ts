import { findRestWarning, isStopAdvised } from '@/src/clinical/oximetry/exercise-safety';
import {
  getActiveExercise,
  type RecordingProgress,
} from '@/src/modules/oximetry/recording-progress';
import { FULL_EXERCISE, type PartialReason } from '@/src/records/oximetry';

const READY_NOTICE_S = 5;
const EXERCISE_END_NOTICE_S = 15;

export type StepName =
  | RecordingProgress['status']
  | PartialReason
  | 'rest'
  | 'ready'
  | 'exercise'
  | 'exercise_ending'
  | 'stop_advised'
  | 'recovery';

export type RecordingStep = {
  name: StepName;
  /** Until the end of the spot check or of the sit-to-stand phase; null without a countdown. */
  remainingS: number | null;
};

export function getRecordingStep(progress: RecordingProgress): RecordingStep {
  const { status, context, samples } = progress;
  if (status !== 'recording') return { name: context.partialReason ?? status, remainingS: null };

  const exercise = getActiveExercise(progress);
  if (exercise) {
    const remainingS = exercise.endS - samples.length;
    if (isStopAdvised(samples.slice(exercise.startS))) return { name: 'stop_advised', remainingS };
    return {
      name: remainingS > EXERCISE_END_NOTICE_S ? 'exercise' : 'exercise_ending',
      remainingS,
    };
  }
  if (context.protocol === 'sit_to_stand' && !context.exercise) {
    const remainingS = FULL_EXERCISE.startS - samples.length;
    const isReady = remainingS <= READY_NOTICE_S && !findRestWarning(samples, context.spo2Target);
    return { name: isReady ? 'ready' : 'rest', remainingS };
  }
  const remainingS = context.plannedDurationS - samples.length;
  return { name: context.exercise ? 'recovery' : 'recording', remainingS };
}
