import {
  evaluateOximetry,
  getOximetryContext,
  getOximetrySamples,
  type OximetryEvaluation,
} from '@/src/clinical/oximetry/evaluate-oximetry';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type {
  HeadlineModel,
  KeyValueModel,
  NoticeModel,
  TileModel,
} from '@/src/shared/presentation/display-models';
import { hasLowSpo2Finding } from '@/src/shared/presentation/oximetry/oximetry-conclusion';
import { formatDuration, formatSpo2 } from '@/src/shared/presentation/oximetry/oximetry-format';
import { buildOximetryHeadline } from '@/src/shared/presentation/oximetry/oximetry-headline';
import {
  buildRecordingRows,
  buildSitToStandRows,
  buildSummaryRows,
} from '@/src/shared/presentation/oximetry/oximetry-rows';
import { buildOximetryTiles } from '@/src/shared/presentation/oximetry/oximetry-tiles';
import { buildProvenanceNotices } from '@/src/shared/presentation/session/provenance-notices';

const translate = getTranslator('oximetry');

/** A list is empty when its section does not apply. */
export type OximetryModel = {
  headline: HeadlineModel;
  /** Minimum, mean and maximum SpO2; for sit-to-stand, the baseline, nadir and fall. */
  tiles: TileModel[];
  summaryRows: KeyValueModel[];
  sitToStandRows: KeyValueModel[];
  /** The conditions of the recording, and its excluded time by reason. */
  recordingRows: KeyValueModel[];
  notices: NoticeModel[];
  /** The limits of pulse oximetry, which every result states. */
  footnote: string;
};

function buildNotices(session: Session, evaluation: OximetryEvaluation): NoticeModel[] {
  const context = getOximetryContext(session);
  const notices: NoticeModel[] = [];
  // Algorithm version 1 had no rule for low readings.
  if (evaluation.lowReading && !hasLowSpo2Finding(session)) {
    const lowest = formatSpo2(evaluation.lowReading.lowestSpo2Percent, context.spo2Target);
    notices.push({ text: translate('notice.omittedLowReading', { lowest }), tone: 'danger' });
  }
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
  const { ageYears } = session.demographics;
  const evaluation = evaluateOximetry(getOximetrySamples(trials), context, ageYears);
  return {
    headline: buildOximetryHeadline(session, evaluation),
    tiles: buildOximetryTiles(evaluation, context),
    summaryRows: buildSummaryRows(evaluation, context),
    sitToStandRows: buildSitToStandRows(evaluation.sitToStand, context),
    recordingRows: buildRecordingRows(evaluation, context),
    notices: [...buildNotices(session, evaluation), ...buildProvenanceNotices(session)],
    footnote: translate('footnote'),
  };
}
