import { getReading, type Reading } from '@/src/clinical/oximetry/classify-sample';
import { calculateMedian } from '@/src/clinical/oximetry/median';
import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';

/** Each phase includes startS and excludes endS. */
export const SIT_TO_STAND_PHASES = {
  rest: { startS: 0, endS: 30 },
  exercise: { startS: 30, endS: 90 },
  recovery: { startS: 90, endS: 210 },
};
export const SIT_TO_STAND_DURATION_S = SIT_TO_STAND_PHASES.recovery.endS;
export const DESATURATION_FALL_POINTS = 4;

const DESATURATION_HOLD_S = 3;
const RECOVERY_MARGIN_POINTS = 1;

export type SitToStandPhase = keyof typeof SIT_TO_STAND_PHASES;

/** A figure is null without the readings that it needs. Readings below 70% take part. */
export type SitToStandFigures = {
  baselineSpo2Percent: number | null;
  nadirSpo2Percent: number | null;
  fallPoints: number | null;
  isDesaturation: boolean;
  peakHeartRateBpm: number | null;
  /** From the end of exercise; null when no reading shows the return to baseline. */
  recoveryTimeS: number | null;
};

type TimedReading = Reading & { timeS: number };

export function getSitToStandPhase(elapsedS: number): SitToStandPhase {
  if (elapsedS < SIT_TO_STAND_PHASES.rest.endS) return 'rest';
  return elapsedS < SIT_TO_STAND_PHASES.exercise.endS ? 'exercise' : 'recovery';
}

/** True when a recording of durationS has repetitions to report. */
export function includesExercise({ protocol }: OximetryContext, durationS: number): boolean {
  return protocol === 'sit_to_stand' && durationS > SIT_TO_STAND_PHASES.exercise.startS;
}

function getTimedReadings(samples: readonly OximetrySample[]): TimedReading[] {
  return samples.flatMap((sample, timeS) => {
    const reading = getReading(sample);
    return reading ? [{ ...reading, timeS }] : [];
  });
}

/** Rounds to 0.001 point, so that representation error cannot move a fall across a limit. */
function calculateFallPoints(baselinePercent: number, reading: Reading): number {
  return Math.max(0, Math.round((baselinePercent - reading.spo2Percent) * 1000) / 1000);
}

/** Returns the last of the lowest readings, so that recovery is timed after the final dip. */
function findNadir(readings: TimedReading[]): TimedReading | null {
  if (readings.length === 0) return null;
  return readings.reduce((nadir, reading) =>
    reading.spo2Percent <= nadir.spo2Percent ? reading : nadir,
  );
}

/** The seconds must be consecutive: a gap is never interpolated. */
function hasSustainedFall(readings: TimedReading[], baselinePercent: number): boolean {
  const lowTimesS = readings
    .filter((reading) => calculateFallPoints(baselinePercent, reading) >= DESATURATION_FALL_POINTS)
    .map(({ timeS }) => timeS);
  const lastOffset = DESATURATION_HOLD_S - 1;
  return lowTimesS.some((timeS, index) => lowTimesS[index + lastOffset] === timeS + lastOffset);
}

function findRecoveryTimeS(
  readings: TimedReading[],
  baselinePercent: number,
  nadir: TimedReading,
): number | null {
  const isAtBaseline = (reading: Reading): boolean =>
    calculateFallPoints(baselinePercent, reading) <= RECOVERY_MARGIN_POINTS;
  const { startS } = SIT_TO_STAND_PHASES.recovery;
  const searchStartS = isAtBaseline(nadir) ? startS : Math.max(startS, nadir.timeS);
  const recovery = readings.find(
    (reading) => reading.timeS >= searchStartS && isAtBaseline(reading),
  );
  return recovery ? recovery.timeS - startS : null;
}

export function analyzeSitToStand(samples: readonly OximetrySample[]): SitToStandFigures {
  const readings = getTimedReadings(samples);
  const restReadings = readings.filter(({ timeS }) => getSitToStandPhase(timeS) === 'rest');
  const laterReadings = readings.slice(restReadings.length);
  const heartRatesBpm = laterReadings.map(({ heartRateBpm }) => heartRateBpm);
  const baselinePercent = calculateMedian(restReadings.map(({ spo2Percent }) => spo2Percent));
  const nadir = findNadir(laterReadings);
  const isComparable = baselinePercent !== null && nadir !== null;
  return {
    baselineSpo2Percent: baselinePercent,
    nadirSpo2Percent: nadir && nadir.spo2Percent,
    fallPoints: isComparable ? calculateFallPoints(baselinePercent, nadir) : null,
    isDesaturation: isComparable && hasSustainedFall(laterReadings, baselinePercent),
    peakHeartRateBpm: heartRatesBpm.length > 0 ? Math.max(...heartRatesBpm) : null,
    recoveryTimeS: isComparable ? findRecoveryTimeS(laterReadings, baselinePercent, nadir) : null,
  };
}
