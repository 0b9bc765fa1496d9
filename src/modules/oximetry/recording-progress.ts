import { findRestWarning, isStopAdvised } from '@/src/clinical/oximetry/exercise-safety';
import { RECOVERY_DURATION_S } from '@/src/clinical/oximetry/sit-to-stand';
import {
  type Exercise,
  FULL_EXERCISE,
  type OximetryContext,
  type OximetrySample,
  type PartialReason,
} from '@/src/records/oximetry';

export type RecordingProgress = {
  /** No sample is recorded while the status is 'confirming', between the rest and the exercise. */
  status: 'waiting' | 'recording' | 'confirming' | 'ended';
  context: OximetryContext;
  /** One per recorded second. */
  samples: OximetrySample[];
};

/** Returns null outside the exercise phase. */
export function getActiveExercise({
  status,
  context,
  samples,
}: RecordingProgress): Exercise | null {
  const { exercise } = context;
  return status === 'recording' && exercise && samples.length < exercise.endS ? exercise : null;
}

export function startExercise({ context, samples }: RecordingProgress): RecordingProgress {
  return { status: 'recording', context: { ...context, exercise: FULL_EXERCISE }, samples };
}

export function appendSample(
  progress: RecordingProgress,
  sample: OximetrySample,
): RecordingProgress {
  const { status, context } = progress;
  if (status !== 'recording') return progress;

  const samples = [...progress.samples, sample];
  const next = { status, context, samples };
  if (samples.length === context.plannedDurationS) return { ...next, status: 'ended' };
  const isEndOfRest =
    context.protocol === 'sit_to_stand' && samples.length === FULL_EXERCISE.startS;
  if (!isEndOfRest) return next;
  const needsConfirmation = findRestWarning(samples, context.spo2Target) !== null;
  return needsConfirmation ? { ...next, status: 'confirming' } : startExercise(next);
}

/** Starts the recovery phase now, at its full length. */
export function endExercise(progress: RecordingProgress): RecordingProgress {
  const activeExercise = getActiveExercise(progress);
  if (!activeExercise) return progress;

  const { status, context, samples } = progress;
  const { startS } = activeExercise;
  const endReason = isStopAdvised(samples.slice(startS)) ? 'low_spo2' : null;
  const exercise: Exercise = { startS, endS: samples.length, endReason };
  const plannedDurationS = exercise.endS + RECOVERY_DURATION_S;
  return { status, context: { ...context, exercise, plannedDurationS }, samples };
}

export function endRecordingEarly(
  progress: RecordingProgress,
  partialReason: PartialReason,
): RecordingProgress {
  const { context, samples } = progress;
  const activeExercise = getActiveExercise(progress);
  const exercise = activeExercise ? { ...activeExercise, endS: samples.length } : context.exercise;
  return { status: 'ended', context: { ...context, exercise, partialReason }, samples };
}
