import {
  SPO2_MIN_VALID_PERCENT,
  type ExclusionReason,
} from '@/src/clinical/oximetry/classify-sample';
import type { OximetryEvaluation } from '@/src/clinical/oximetry/evaluate-oximetry';
import type { SitToStandFigures } from '@/src/clinical/oximetry/sit-to-stand';
import type { Statistics } from '@/src/clinical/oximetry/summarize-oximetry';
import type { OximetryContext } from '@/src/records/oximetry';
import { formatDecimal, MISSING_VALUE } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import {
  formatDuration,
  formatFallPoints,
  formatOxygenSupply,
  formatSitToStandSpo2,
  formatSpo2Target,
} from '@/src/shared/presentation/oximetry/oximetry-format';

const translate = getTranslator('oximetry');

const EXCLUSION_REASONS: ExclusionReason[] = [
  'poor_perfusion',
  'device_flag',
  'out_of_range',
  'missing',
];

function formatHeartRates(statistics: Statistics | null): string {
  if (!statistics) return MISSING_VALUE;
  const { min, mean, max } = statistics;
  return translate('heartRate', {
    value: [min, mean, max].map((value) => formatDecimal(value, 0)).join(' / '),
  });
}

export function buildSummaryRows(
  evaluation: OximetryEvaluation,
  context: OximetryContext,
): KeyValueModel[] {
  if (evaluation.signalQuality.level === 'insufficient') return [];
  const { belowRangeDurationS, aboveTargetDurationS } = evaluation;
  const rows: KeyValueModel[] = [
    { label: translate('row.heartRate'), value: formatHeartRates(evaluation.heartRateBpm) },
    { label: translate('row.belowTarget'), value: formatDuration(evaluation.belowTargetDurationS) },
    { label: translate('row.below90'), value: formatDuration(evaluation.below90DurationS) },
    { label: translate('row.below88'), value: formatDuration(evaluation.below88DurationS) },
  ];
  if (belowRangeDurationS > 0) {
    rows.push({ label: translate('row.below70'), value: formatDuration(belowRangeDurationS) });
  }
  if (context.oxygenFlowLpm !== null) {
    rows.push({ label: translate('row.aboveTarget'), value: formatDuration(aboveTargetDurationS) });
  }
  return rows;
}

/** A reading below 70% has no trusted value, so a fall to it is given as a lower bound. */
function formatFall({
  baselineSpo2Percent,
  nadirSpo2Percent,
  fallPoints,
}: SitToStandFigures): string {
  if (fallPoints === null || nadirSpo2Percent === null || baselineSpo2Percent === null)
    return MISSING_VALUE;
  if (nadirSpo2Percent >= SPO2_MIN_VALID_PERCENT) return formatFallPoints(fallPoints);
  const validFallPoints = baselineSpo2Percent - SPO2_MIN_VALID_PERCENT;
  return validFallPoints > 0
    ? translate('moreThan', { fall: formatFallPoints(validFallPoints) })
    : MISSING_VALUE;
}

function formatRecoveryTime({ recoveryTimeS, fallPoints }: SitToStandFigures): string {
  if (recoveryTimeS !== null) return formatDuration(recoveryTimeS);
  return fallPoints === null ? MISSING_VALUE : translate('notRecovered');
}

export function buildSitToStandRows(
  figures: SitToStandFigures | null,
  { repetitionCount }: OximetryContext,
): KeyValueModel[] {
  const repetitionsRow = {
    label: translate('row.repetitions'),
    value: formatDecimal(repetitionCount, 0),
  };
  // The clinician counts the repetitions, so they are reported whatever the signal quality.
  if (figures === null) return repetitionCount === null ? [] : [repetitionsRow];

  const { peakHeartRateBpm } = figures;
  const peakHeartRate =
    peakHeartRateBpm === null
      ? MISSING_VALUE
      : translate('heartRate', { value: formatDecimal(peakHeartRateBpm, 0) });
  return [
    { label: translate('row.baseline'), value: formatSitToStandSpo2(figures.baselineSpo2Percent) },
    { label: translate('row.nadir'), value: formatSitToStandSpo2(figures.nadirSpo2Percent) },
    { label: translate('row.fall'), value: formatFall(figures) },
    { label: translate('row.peakHeartRate'), value: peakHeartRate },
    repetitionsRow,
    { label: translate('row.recoveryTime'), value: formatRecoveryTime(figures) },
  ];
}

export function buildRecordingRows(
  evaluation: OximetryEvaluation,
  context: OximetryContext,
): KeyValueModel[] {
  const { excludedDurationsS, validDurationS, belowRangeDurationS } = evaluation;
  const excludedRows = EXCLUSION_REASONS.filter((reason) => excludedDurationsS[reason] > 0).map(
    (reason) => ({
      label: translate(`excluded.${reason}`),
      value: formatDuration(excludedDurationsS[reason]),
    }),
  );
  return [
    { label: translate('row.oxygenSupply'), value: formatOxygenSupply(context) },
    { label: translate('row.target'), value: formatSpo2Target(context.spo2Target) },
    { label: translate('row.recorded'), value: formatDuration(evaluation.totalDurationS) },
    {
      label: translate('row.goodSignal'),
      value: formatDuration(validDurationS + belowRangeDurationS),
    },
    ...excludedRows,
  ];
}
