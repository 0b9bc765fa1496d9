import {
  evaluateOximetry,
  getOximetryContext,
  getOximetrySamples,
  type OximetryEvaluation,
} from '@/src/clinical/oximetry/evaluate-oximetry';
import { getTargetFlag } from '@/src/clinical/oximetry/spo2-target';
import type { Statistics } from '@/src/clinical/oximetry/summarize-oximetry';
import type { OximetryContext } from '@/src/records/oximetry';
import type { SessionDetails } from '@/src/records/session-details';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type {
  HeadlineModel,
  KeyValueModel,
  NoticeModel,
  TileModel,
} from '@/src/shared/presentation/display-models';
import { formatDuration, formatSpo2 } from '@/src/shared/presentation/oximetry/oximetry-format';
import { buildOximetryHeadline } from '@/src/shared/presentation/oximetry/oximetry-headline';
import {
  buildRecordingRows,
  buildSitToStandRows,
  buildSummaryRows,
} from '@/src/shared/presentation/oximetry/oximetry-rows';
import { buildProvenanceNotices } from '@/src/shared/presentation/session/provenance-notices';

const translate = getTranslator('oximetry');

const TILE_STATISTICS = ['min', 'mean', 'max'] as const;

/** A list is empty when its section does not apply. */
export type OximetryModel = {
  headline: HeadlineModel;
  /** Minimum, mean and maximum SpO2. */
  tiles: TileModel[];
  summaryRows: KeyValueModel[];
  sitToStandRows: KeyValueModel[];
  /** The conditions of the recording, and its excluded time by reason. */
  recordingRows: KeyValueModel[];
  notices: NoticeModel[];
  /** The limits of pulse oximetry, which every result states. */
  footnote: string;
};

function buildTile(
  statistic: keyof Statistics,
  evaluation: OximetryEvaluation,
  context: OximetryContext,
): TileModel {
  const label = translate(`statistic.${statistic}`);
  const spo2Percent = evaluation.spo2Percent?.[statistic] ?? null;
  const hasBelowRange = evaluation.belowRangeDurationS > 0;
  if (hasBelowRange && (statistic === 'min' || spo2Percent === null)) {
    return { label, value: translate('belowRange'), tone: 'danger' };
  }
  const isOffTarget = spo2Percent !== null && getTargetFlag(spo2Percent, context) !== null;
  const isFlagged = isOffTarget || (hasBelowRange && statistic === 'mean');
  return {
    label,
    value: formatSpo2(spo2Percent, context.spo2Target),
    tone: isFlagged ? 'warning' : 'primary',
  };
}

function buildNotices(evaluation: OximetryEvaluation, context: OximetryContext): NoticeModel[] {
  const notices: NoticeModel[] = [];
  if (evaluation.belowRangeDurationS > 0) {
    notices.push({ text: translate('notice.belowRange'), tone: 'danger' });
  }
  if (evaluation.signalQuality.level === 'limited') {
    notices.push({ text: translate('notice.limitedSignal'), tone: 'warning' });
  }
  if (context.partialReason) {
    const text = translate('notice.partial', {
      recorded: formatDuration(evaluation.totalDurationS),
      planned: formatDuration(context.plannedDurationS),
      reason: translate(`partialReason.${context.partialReason}`),
    });
    notices.push({ text, tone: 'warning' });
  }
  return notices;
}

export function presentOximetry({ session, trials }: SessionDetails): OximetryModel {
  const context = getOximetryContext(session);
  const evaluation = evaluateOximetry(getOximetrySamples(trials), context);
  const hasSummary = evaluation.signalQuality.level !== 'insufficient';
  return {
    headline: buildOximetryHeadline(evaluation, context),
    tiles: hasSummary
      ? TILE_STATISTICS.map((statistic) => buildTile(statistic, evaluation, context))
      : [],
    summaryRows: buildSummaryRows(evaluation, context),
    sitToStandRows: buildSitToStandRows(evaluation.sitToStand, context),
    recordingRows: buildRecordingRows(evaluation, context),
    notices: [...buildNotices(evaluation, context), ...buildProvenanceNotices(session)],
    footnote: translate('footnote'),
  };
}
