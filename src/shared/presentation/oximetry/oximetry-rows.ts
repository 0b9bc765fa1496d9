import type { ExclusionReason } from '@/src/clinical/oximetry/classify-sample';
import type { OximetryEvaluation } from '@/src/clinical/oximetry/evaluate-oximetry';
import type { SitToStandFigures } from '@/src/clinical/oximetry/sit-to-stand';
import type { Statistics } from '@/src/clinical/oximetry/summarize-oximetry';
import type { OximetryContext } from '@/src/records/oximetry';
import { formatDecimal, MISSING_VALUE } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import {
  formatDuration,
  formatHeartRate,
  formatOxygenSupply,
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

function formatRecoveryTime({ recoveryTimeS, fallPoints }: SitToStandFigures): string {
  if (recoveryTimeS !== null) return formatDuration(recoveryTimeS);
  return fallPoints === null ? MISSING_VALUE : translate('notRecovered');
}

export function buildSitToStandRows(
  figures: SitToStandFigures | null,
  { repetitionCount, exercise }: OximetryContext,
): KeyValueModel[] {
  if (figures === null || exercise === null) return [];
  const { endReason } = exercise;
  return [
    { label: translate('row.exerciseTime'), value: formatDuration(figures.exerciseDurationS) },
    endReason && { label: translate('row.endReason'), value: translate(`endReason.${endReason}`) },
    { label: translate('row.repetitions'), value: formatDecimal(repetitionCount, 0) },
    { label: translate('row.peakHeartRate'), value: formatHeartRate(figures.peakHeartRateBpm) },
    { label: translate('row.recoveryTime'), value: formatRecoveryTime(figures) },
  ].filter((row) => row !== null);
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
