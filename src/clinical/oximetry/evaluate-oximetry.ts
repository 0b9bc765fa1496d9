import {
  listReadings,
  listSpo2Percents,
  SPO2_MIN_VALID_PERCENT,
} from '@/src/clinical/oximetry/classify-sample';
import { findLowReading, type LowReading } from '@/src/clinical/oximetry/low-reading';
import {
  calculateRestingHeartRateBpm,
  getHeartRateFlag,
  type HeartRateFlag,
} from '@/src/clinical/oximetry/resting-heart-rate';
import { assessSignalQuality, type SignalQuality } from '@/src/clinical/oximetry/signal-quality';
import { analyzeSitToStand, type SitToStandFigures } from '@/src/clinical/oximetry/sit-to-stand';
import {
  getTargetFlag,
  SPO2_TARGET_RANGES,
  type TargetFlag,
} from '@/src/clinical/oximetry/spo2-target';
import {
  calculateStatistics,
  summarizeOximetry,
  type OximetrySummary,
} from '@/src/clinical/oximetry/summarize-oximetry';
import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import type { Session } from '@/src/records/session';
import { filterTrialsByKind, type Trial } from '@/src/records/trial';

/** The codes that Session.interpretation stores for an oximetry session. */
const OXIMETRY_FINDINGS = [
  'severe_hypoxaemia',
  'desaturation',
  'below_range_readings',
  'low_reading',
  'low_heart_rate',
  'high_heart_rate',
  'below_target',
  'above_target',
  'insufficient_signal',
  'exertion_inconclusive',
  'no_desaturation',
  'above_target_on_air',
  'target_met',
] as const;

export type OximetryFinding = (typeof OXIMETRY_FINDINGS)[number];
type TargetComparison = TargetFlag | 'above_target_on_air' | 'target_met';

/** spo2Percent and heartRateBpm are null when the signal is insufficient. */
export type OximetryEvaluation = OximetrySummary & {
  finding: OximetryFinding;
  signalQuality: SignalQuality;
  /** Over every second with a good signal, whatever the signal quality. It can be below 70. */
  lowestSpo2Percent: number | null;
  lowReading: LowReading | null;
  /** The mean of a spot check, or the baseline of a sit-to-stand test. */
  restingSpo2Percent: number | null;
  /** Compares restingSpo2Percent with the target. */
  targetComparison: TargetComparison | null;
  restingHeartRateBpm: number | null;
  heartRateFlag: HeartRateFlag | null;
  belowTargetDurationS: number;
  /** Always 0 on room air. */
  aboveTargetDurationS: number;
  /** Null for a spot check. */
  sitToStand: SitToStandFigures | null;
};

type Figures = Omit<OximetryEvaluation, 'finding'>;

function compareWithTarget(spo2Percent: number, context: OximetryContext): TargetComparison {
  const isAboveTarget = spo2Percent > SPO2_TARGET_RANGES[context.spo2Target].maxPercent;
  return (
    getTargetFlag(spo2Percent, context) ?? (isAboveTarget ? 'above_target_on_air' : 'target_met')
  );
}

/** Returns the most serious abnormal finding that figures support. */
function findAbnormality(figures: Figures): OximetryFinding | null {
  const { belowRangeDurationS, validDurationS, signalQuality, targetComparison } = figures;
  if (signalQuality.level !== 'insufficient' && belowRangeDurationS >= validDurationS) {
    return 'severe_hypoxaemia';
  }
  if (figures.sitToStand?.isDesaturation) return 'desaturation';
  if (belowRangeDurationS > 0) return 'below_range_readings';
  if (figures.lowReading) return 'low_reading';
  if (figures.heartRateFlag) return figures.heartRateFlag;
  const isOffTarget = targetComparison === 'below_target' || targetComparison === 'above_target';
  return isOffTarget ? targetComparison : null;
}

/** A reassuring finding needs enough data to rule the abnormality out. */
function selectFinding(figures: Figures): OximetryFinding {
  const { targetComparison, sitToStand } = figures;
  const abnormality = findAbnormality(figures);
  if (abnormality) return abnormality;
  if (!sitToStand) return targetComparison ?? 'insufficient_signal';
  return sitToStand.inconclusiveReason ? 'exertion_inconclusive' : 'no_desaturation';
}

export function getOximetryContext({ id, oximetryContext }: Session): OximetryContext {
  if (!oximetryContext) throw new TypeError(`oximetryContext of session ${id} must not be null`);
  return oximetryContext;
}

export function getOximetrySamples(trials: readonly Trial[]): OximetrySample[] {
  return filterTrialsByKind(trials, 'oximetry')[0]?.oximetrySamples ?? [];
}

/** Returns null for an open session, and for a code that a later release stored. */
export function getStoredFinding({ interpretation }: Session): OximetryFinding | null {
  return OXIMETRY_FINDINGS.find((finding) => finding === interpretation) ?? null;
}

export function evaluateOximetry(
  samples: readonly OximetrySample[],
  context: OximetryContext,
  ageYears: number,
): OximetryEvaluation {
  const summary = summarizeOximetry(samples);
  const signalQuality = assessSignalQuality(summary);
  const isReportable = signalQuality.level !== 'insufficient';
  const spo2Percent = isReportable ? summary.spo2Percent : null;
  const readings = listReadings(samples);
  const valuesPercent = listSpo2Percents(samples);
  const flags = valuesPercent.map((valuePercent) => getTargetFlag(valuePercent, context));
  // A recording that is below 70% throughout has no valid second, but its heart rate was measured.
  const heartRateBpm =
    summary.heartRateBpm ?? calculateStatistics(readings.map((reading) => reading.heartRateBpm));
  const sitToStand =
    context.protocol === 'sit_to_stand' ? analyzeSitToStand(samples, context.exercise) : null;
  const restingSpo2Percent = sitToStand
    ? sitToStand.baselineSpo2Percent
    : (spo2Percent?.mean ?? null);
  const restSamples = samples.slice(0, context.exercise?.startS);
  const restingHeartRateBpm = calculateRestingHeartRateBpm(restSamples);
  const figures = {
    ...summary,
    // Unlike summary.belowRangeDurationS, it includes seconds with an invalid heart rate.
    belowRangeDurationS: valuesPercent.filter((value) => value < SPO2_MIN_VALID_PERCENT).length,
    spo2Percent,
    heartRateBpm: isReportable ? heartRateBpm : null,
    signalQuality,
    lowestSpo2Percent: calculateStatistics(valuesPercent)?.min ?? null,
    lowReading: findLowReading(samples, context.spo2Target),
    restingSpo2Percent,
    targetComparison:
      restingSpo2Percent === null ? null : compareWithTarget(restingSpo2Percent, context),
    restingHeartRateBpm,
    heartRateFlag: getHeartRateFlag(restingHeartRateBpm, ageYears),
    belowTargetDurationS: flags.filter((flag) => flag === 'below_target').length,
    aboveTargetDurationS: flags.filter((flag) => flag === 'above_target').length,
    sitToStand,
  };
  return { ...figures, finding: selectFinding(figures) };
}
