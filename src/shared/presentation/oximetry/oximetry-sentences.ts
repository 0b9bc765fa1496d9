import { SPO2_MIN_VALID_PERCENT } from '@/src/clinical/oximetry/classify-sample';
import type { OximetryEvaluation } from '@/src/clinical/oximetry/evaluate-oximetry';
import { LOW_READING_LIMITS_PERCENT } from '@/src/clinical/oximetry/low-reading';
import { isRecordingTooShort } from '@/src/clinical/oximetry/signal-quality';
import { EXERCISE_DURATION_S } from '@/src/clinical/oximetry/sit-to-stand';
import type { OximetryContext } from '@/src/records/oximetry';
import { getTranslator } from '@/src/shared/i18n/i18n';
import {
  formatDuration,
  formatFallPoints,
  formatHeartRate,
  formatSpo2,
  formatSpo2Target,
} from '@/src/shared/presentation/oximetry/oximetry-format';

const translate = getTranslator('oximetry');

function describeBelowRange({ belowRangeDurationS }: OximetryEvaluation): string | null {
  if (belowRangeDurationS === 0) return null;
  return translate('sentence.belowRange', { duration: formatDuration(belowRangeDurationS) });
}

function describeLowReading(
  { lowReading, belowRangeDurationS }: OximetryEvaluation,
  { spo2Target }: OximetryContext,
): string | null {
  if (!lowReading || lowReading.durationS === belowRangeDurationS) return null;
  return translate(belowRangeDurationS > 0 ? 'sentence.lowDuration' : 'sentence.lowReading', {
    limitPercent: LOW_READING_LIMITS_PERCENT[spo2Target],
    duration: formatDuration(lowReading.durationS),
    lowest: formatSpo2(lowReading.lowestSpo2Percent, spo2Target),
  });
}

function describeFall(
  { sitToStand }: OximetryEvaluation,
  { spo2Target }: OximetryContext,
): string | null {
  // A small fall in an inconclusive test would reassure falsely.
  if (!sitToStand || (sitToStand.inconclusiveReason && !sitToStand.isDesaturation)) return null;
  const { baselineSpo2Percent, nadirSpo2Percent, fallPoints, isDesaturation } = sitToStand;
  if (fallPoints === null || nadirSpo2Percent === null || baselineSpo2Percent === null) return null;
  if (baselineSpo2Percent < SPO2_MIN_VALID_PERCENT) return null;

  const baseline = formatSpo2(baselineSpo2Percent, spo2Target);
  if (nadirSpo2Percent < SPO2_MIN_VALID_PERCENT) {
    return translate('sentence.fallBelowRange', { baseline });
  }
  if (fallPoints === 0) return translate('sentence.noFall', { baseline });
  return translate(isDesaturation ? 'sentence.desaturation' : 'sentence.minorFall', {
    fall: formatFallPoints(fallPoints),
    baseline,
    nadir: formatSpo2(nadirSpo2Percent, spo2Target),
  });
}

function describeHeartRate(evaluation: OximetryEvaluation): string | null {
  const { heartRateFlag, restingHeartRateBpm } = evaluation;
  const heartRate = formatHeartRate(restingHeartRateBpm);
  return heartRateFlag && translate(`sentence.${heartRateFlag}`, { heartRate });
}

function describeEarlyEnd(
  { sitToStand }: OximetryEvaluation,
  { exercise }: OximetryContext,
): string | null {
  const durationS = sitToStand?.exerciseDurationS ?? 0;
  if (durationS === 0 || durationS >= EXERCISE_DURATION_S) return null;
  return translate(`sentence.earlyEnd.${exercise?.endReason ?? 'other'}`, {
    duration: formatDuration(durationS),
  });
}

function describeMissingData(evaluation: OximetryEvaluation): string | null {
  const { sitToStand, signalQuality, finding } = evaluation;
  if (sitToStand) {
    const reason = sitToStand.isDesaturation ? null : sitToStand.inconclusiveReason;
    return reason && translate(`sentence.inconclusive.${reason}`);
  }
  if (signalQuality.level !== 'insufficient') return null;
  // Advice to warm the hand and record again would discredit an abnormal finding.
  if (finding !== 'insufficient_signal') return translate('sentence.noMean');
  return translate(
    isRecordingTooShort(signalQuality) ? 'sentence.tooShort' : 'sentence.insufficient',
  );
}

function describeTarget(evaluation: OximetryEvaluation, context: OximetryContext): string | null {
  const { targetComparison, restingSpo2Percent, belowRangeDurationS, finding } = evaluation;
  // The mean excludes readings below 70%, so comparing it with the target would reassure falsely.
  if (targetComparison === null || belowRangeDurationS > 0) return null;
  const isOffTarget = targetComparison === 'below_target' || targetComparison === 'above_target';
  if (finding === 'desaturation' && !isOffTarget) return null;
  return translate(`sentence.${targetComparison}`, {
    subject: translate(`sentence.restingValue.${context.protocol}`),
    value: formatSpo2(restingSpo2Percent, context.spo2Target),
    target: formatSpo2Target(context.spo2Target),
  });
}

function describeTimeBelowTarget(
  evaluation: OximetryEvaluation,
  { spo2Target }: OximetryContext,
): string | null {
  const { belowTargetDurationS, belowRangeDurationS, lowReading, finding } = evaluation;
  const isLowestStated = lowReading || belowRangeDurationS > 0 || finding === 'desaturation';
  if (belowTargetDurationS === 0 || isLowestStated) return null;
  return translate('sentence.timeBelowTarget', {
    duration: formatDuration(belowTargetDurationS),
    lowest: formatSpo2(evaluation.lowestSpo2Percent, spo2Target),
  });
}

/** States what the samples show, the most serious first. */
export function buildOximetrySentences(
  evaluation: OximetryEvaluation,
  context: OximetryContext,
): string[] {
  return [
    describeBelowRange(evaluation),
    describeLowReading(evaluation, context),
    describeFall(evaluation, context),
    describeHeartRate(evaluation),
    describeEarlyEnd(evaluation, context),
    describeMissingData(evaluation),
    describeTarget(evaluation, context),
    describeTimeBelowTarget(evaluation, context),
  ].filter((sentence) => sentence !== null);
}
