import { getReading } from '@/src/clinical/oximetry/classify-sample';
import { assessSignalQuality, type SignalQuality } from '@/src/clinical/oximetry/signal-quality';
import {
  analyzeSitToStand,
  SIT_TO_STAND_PHASES,
  type SitToStandFigures,
} from '@/src/clinical/oximetry/sit-to-stand';
import { getTargetFlag, type TargetFlag } from '@/src/clinical/oximetry/spo2-target';
import {
  calculateStatistics,
  summarizeOximetry,
  type OximetrySummary,
} from '@/src/clinical/oximetry/summarize-oximetry';
import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import type { Session } from '@/src/records/session';
import { filterTrialsByKind, type Trial } from '@/src/records/trial';

/** The code that Session.interpretation stores for an oximetry session. */
type OximetryFinding =
  | 'severe_hypoxaemia'
  | 'below_range_readings'
  | 'insufficient_signal'
  | 'desaturation'
  | 'no_desaturation'
  | 'exertion_inconclusive'
  | TargetFlag
  | 'target_met';

/** spo2Percent and heartRateBpm are null when the signal is insufficient. */
export type OximetryEvaluation = OximetrySummary & {
  finding: OximetryFinding;
  signalQuality: SignalQuality;
  /** The flag of the mean SpO2. */
  targetFlag: TargetFlag | null;
  belowTargetDurationS: number;
  /** Always 0 on room air. */
  aboveTargetDurationS: number;
  /** Null for a spot check, and when the signal is insufficient. */
  sitToStand: SitToStandFigures | null;
  /** Sit-to-stand found no desaturation, but a phase has too little signal to rule it out. */
  isExertionInconclusive: boolean;
};

/** Heuristic: desaturation is ruled out only with a good signal in this share of each phase. */
const PHASE_MIN_COVERAGE = 0.5;

function coversEveryPhase(samples: readonly OximetrySample[]): boolean {
  return Object.values(SIT_TO_STAND_PHASES).every(({ startS, endS }) => {
    const goodDurationS = samples.slice(startS, endS).filter(getReading).length;
    return goodDurationS >= PHASE_MIN_COVERAGE * (endS - startS);
  });
}

/** The most serious finding comes first, so that a reassuring one never hides a low reading. */
function selectFinding(figures: Omit<OximetryEvaluation, 'finding'>): OximetryFinding {
  const { belowRangeDurationS, validDurationS, signalQuality, sitToStand, targetFlag } = figures;
  if (signalQuality.level === 'insufficient') {
    return belowRangeDurationS > 0 ? 'below_range_readings' : 'insufficient_signal';
  }
  if (belowRangeDurationS >= validDurationS) return 'severe_hypoxaemia';
  if (sitToStand?.isDesaturation) return 'desaturation';
  if (belowRangeDurationS > 0) return 'below_range_readings';
  if (targetFlag) return targetFlag;
  if (!sitToStand) return 'target_met';
  return figures.isExertionInconclusive ? 'exertion_inconclusive' : 'no_desaturation';
}

export function getOximetryContext({ id, oximetryContext }: Session): OximetryContext {
  if (!oximetryContext) throw new TypeError(`oximetryContext of session ${id} must not be null`);
  return oximetryContext;
}

export function getOximetrySamples(trials: readonly Trial[]): OximetrySample[] {
  return filterTrialsByKind(trials, 'oximetry')[0]?.oximetrySamples ?? [];
}

export function evaluateOximetry(
  samples: readonly OximetrySample[],
  context: OximetryContext,
): OximetryEvaluation {
  const summary = summarizeOximetry(samples);
  const signalQuality = assessSignalQuality(summary);
  const isReportable = signalQuality.level !== 'insufficient';
  const spo2Percent = isReportable ? summary.spo2Percent : null;
  const readings = samples.map(getReading).filter((reading) => reading !== null);
  const flags = readings.map((reading) => getTargetFlag(reading.spo2Percent, context));
  // A recording that is below 70% throughout has no valid second, but its heart rate was measured.
  const heartRateBpm =
    summary.heartRateBpm ?? calculateStatistics(readings.map((reading) => reading.heartRateBpm));
  const sitToStand =
    isReportable && context.protocol === 'sit_to_stand' ? analyzeSitToStand(samples) : null;
  const figures = {
    ...summary,
    spo2Percent,
    heartRateBpm: isReportable ? heartRateBpm : null,
    signalQuality,
    targetFlag: spo2Percent && getTargetFlag(spo2Percent.mean, context),
    belowTargetDurationS: flags.filter((flag) => flag === 'below_target').length,
    aboveTargetDurationS: flags.filter((flag) => flag === 'above_target').length,
    sitToStand,
    isExertionInconclusive: sitToStand?.isDesaturation === false && !coversEveryPhase(samples),
  };
  return { ...figures, finding: selectFinding(figures) };
}
