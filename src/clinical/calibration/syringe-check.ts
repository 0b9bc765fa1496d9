import type { SyringeStroke } from '@/src/clinical/calibration/measure-syringe-strokes';
import { toMillilitres } from '@/src/clinical/signal/units';
import {
  CHECK_STROKE_COUNT,
  type CheckStroke,
  STROKE_SPEEDS,
} from '@/src/records/calibration-check';

// ATS/ERS 2019: each stroke of a 3 L syringe must be within 3%.
export const SYRINGE_VOLUME_L = 3;
export const ERROR_LIMIT_PERCENT = 3;

type StrokeSpeed = CheckStroke['speed'];

/** Heuristic bands for the mean flow of a stroke of about durationS. */
export const SPEED_BANDS: Record<
  StrokeSpeed,
  { durationS: number; minLps: number; maxLps: number }
> = {
  low: { durationS: 6, minLps: 0.35, maxLps: 0.75 },
  medium: { durationS: 3, minLps: 0.75, maxLps: 1.5 },
  high: { durationS: 1, minLps: 2, maxLps: 6 },
};

export type SpeedFault = 'too_slow' | 'too_fast';

export type CheckProgress = {
  strokes: CheckStroke[];
  /** Why the latest stroke did not count. */
  speedFault: SpeedFault | null;
};

export function calculateErrorPercent(volumeL: number): number {
  const syringeVolumeMl = toMillilitres(SYRINGE_VOLUME_L);
  return (100 * (toMillilitres(volumeL) - syringeVolumeMl)) / syringeVolumeMl;
}

export function isStrokeAccurate({ volumeL }: Pick<CheckStroke, 'volumeL'>): boolean {
  return Math.abs(calculateErrorPercent(volumeL)) <= ERROR_LIMIT_PERCENT;
}

/** Returns null when direction has a stroke at every speed, so the next only returns the piston. */
export function getNextSpeed(
  strokes: readonly CheckStroke[],
  direction: CheckStroke['direction'],
): StrokeSpeed | null {
  return (
    STROKE_SPEEDS.at(strokes.filter((stroke) => stroke.direction === direction).length) ?? null
  );
}

/** Only the speed decides whether stroke counts, so an inaccurate stroke is never repeated. */
export function addStroke({ strokes }: CheckProgress, stroke: SyringeStroke): CheckProgress {
  const speed = getNextSpeed(strokes, stroke.direction);
  if (speed === null) return { strokes, speedFault: null };
  if (stroke.meanFlowLps < SPEED_BANDS[speed].minLps) return { strokes, speedFault: 'too_slow' };
  if (stroke.meanFlowLps > SPEED_BANDS[speed].maxLps) return { strokes, speedFault: 'too_fast' };
  return { strokes: [...strokes, { ...stroke, speed }], speedFault: null };
}

/** One inaccurate stroke fails the check, even when it ends before the last stroke. */
export function getCheckOutcome(
  strokes: readonly CheckStroke[],
): 'passed' | 'failed' | 'incomplete' {
  if (!strokes.every(isStrokeAccurate)) return 'failed';
  return strokes.length === CHECK_STROKE_COUNT ? 'passed' : 'incomplete';
}
