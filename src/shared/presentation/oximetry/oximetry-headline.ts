import { SPO2_MIN_VALID_PERCENT } from '@/src/clinical/oximetry/classify-sample';
import type { OximetryEvaluation } from '@/src/clinical/oximetry/evaluate-oximetry';
import { isRecordingTooShort, type SignalQuality } from '@/src/clinical/oximetry/signal-quality';
import type { SitToStandFigures } from '@/src/clinical/oximetry/sit-to-stand';
import type { OximetryContext } from '@/src/records/oximetry';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { BadgeModel, HeadlineModel } from '@/src/shared/presentation/display-models';
import {
  formatDuration,
  formatFallPoints,
  formatOxygenSupply,
  formatSitToStandSpo2,
  formatSpo2,
  formatSpo2Target,
} from '@/src/shared/presentation/oximetry/oximetry-format';
import type { Tone } from '@/src/shared/theme/tokens';

const translate = getTranslator('oximetry');

const SIGNAL_TONES: Record<SignalQuality['level'], Tone> = {
  good: 'success',
  limited: 'warning',
  insufficient: 'danger',
};

function describeFall(figures: SitToStandFigures): string | null {
  const { baselineSpo2Percent, nadirSpo2Percent, fallPoints, isDesaturation } = figures;
  if (fallPoints === null || nadirSpo2Percent === null || baselineSpo2Percent === null) return null;
  if (baselineSpo2Percent < SPO2_MIN_VALID_PERCENT) return null;

  const baseline = formatSitToStandSpo2(baselineSpo2Percent);
  if (nadirSpo2Percent < SPO2_MIN_VALID_PERCENT)
    return translate('sentence.fallBelowRange', { baseline });
  if (fallPoints === 0) return translate('sentence.noFall', { baseline });
  return translate(isDesaturation ? 'sentence.desaturation' : 'sentence.minorFall', {
    fall: formatFallPoints(fallPoints),
    baseline,
    nadir: formatSitToStandSpo2(nadirSpo2Percent),
  });
}

function describeTarget(evaluation: OximetryEvaluation, { spo2Target }: OximetryContext): string[] {
  const { spo2Percent, targetFlag, belowTargetDurationS, belowRangeDurationS } = evaluation;
  // The mean leaves out readings below 70%, so comparing it with the target would reassure falsely.
  if (spo2Percent === null || belowRangeDurationS > 0) return [];
  const meanSentence = translate(`sentence.${targetFlag ?? 'target_met'}`, {
    mean: formatSpo2(spo2Percent.mean, spo2Target),
    target: formatSpo2Target(spo2Target),
  });
  if (targetFlag === 'below_target' || belowTargetDurationS === 0) return [meanSentence];
  return [
    meanSentence,
    translate('sentence.timeBelowTarget', { duration: formatDuration(belowTargetDurationS) }),
  ];
}

function describeMissingSummary(signalQuality: SignalQuality): string | null {
  if (isRecordingTooShort(signalQuality)) return translate('sentence.tooShort');
  return signalQuality.level === 'insufficient' ? translate('sentence.insufficient') : null;
}

function buildSentences(evaluation: OximetryEvaluation, context: OximetryContext): string[] {
  const { finding, belowRangeDurationS, signalQuality, sitToStand } = evaluation;
  return [
    belowRangeDurationS > 0
      ? translate('sentence.belowRange', { duration: formatDuration(belowRangeDurationS) })
      : null,
    describeMissingSummary(signalQuality),
    evaluation.isExertionInconclusive
      ? translate('sentence.inconclusive')
      : sitToStand && describeFall(sitToStand),
    ...(finding === 'desaturation' ? [] : describeTarget(evaluation, context)),
  ].filter((sentence) => sentence !== null);
}

function formatSignalQuality(signalQuality: SignalQuality): string {
  if (isRecordingTooShort(signalQuality)) return translate('signal.tooShort');
  const { level, goodSignalPercent } = signalQuality;
  // Rounding down keeps 79.6% from reading as the 80% that a good signal needs.
  return translate(`signal.${level}`, { percent: Math.floor(goodSignalPercent) });
}

function buildBadges(signalQuality: SignalQuality, context: OximetryContext): BadgeModel[] {
  const badges: BadgeModel[] = [
    { label: formatSignalQuality(signalQuality), tone: SIGNAL_TONES[signalQuality.level] },
    { label: formatOxygenSupply(context), tone: 'neutral' },
  ];
  if (context.partialReason) badges.push({ label: translate('partial'), tone: 'warning' });
  return badges;
}

export function buildOximetryHeadline(
  evaluation: OximetryEvaluation,
  context: OximetryContext,
): HeadlineModel {
  return {
    title: translate(`finding.${evaluation.finding}`),
    sentences: buildSentences(evaluation, context),
    badges: buildBadges(evaluation.signalQuality, context),
    grade: null,
  };
}
