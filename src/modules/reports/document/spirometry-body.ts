import { summarizeSlowTrials } from '@/src/clinical/slow/summarize-slow-trials';
import {
  buildChartBlock,
  buildZScoreSection,
  COLUMN_CHART_WIDTH,
  FULL_CHART_WIDTH,
  listAcceptedTrials,
} from '@/src/modules/reports/document/chart-blocks';
import {
  buildColumns,
  buildSection,
  stackBlocks,
  type Block,
} from '@/src/modules/reports/document/layout';
import { BLOCK_GAP_PX, COLUMN_WIDTH_PX } from '@/src/modules/reports/document/page-metrics';
import type { ReportBody } from '@/src/modules/reports/document/report-body';
import {
  buildFields,
  buildFieldSection,
  buildHeadline,
  buildNotice,
} from '@/src/modules/reports/document/result-blocks';
import { buildTable } from '@/src/modules/reports/document/table-block';
import { findResult } from '@/src/records/result';
import type { SessionDetails } from '@/src/records/session-details';
import { filterTrialsByKind } from '@/src/records/trial';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import { buildSpirogramChart, buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { presentSpirometry } from '@/src/shared/presentation/present-spirometry';

const translate = getTranslator('reports');

function buildForcedCurves(
  details: SessionDetails,
  furtherRows: KeyValueModel[],
  units: Units,
): Block | null {
  const series = listAcceptedTrials(details).map(({ trial, isBest }): ForcedSeries =>
    isBest
      ? { trial, style: 'current', label: translate('document.bestTrial', { index: trial.index }) }
      : { trial, style: 'earlier', label: translate('document.otherTrials') },
  );
  if (series.length === 0) return null;

  const options = { width: COLUMN_CHART_WIDTH, units, series };
  const predictedFvcL = findResult(details.results, 'FVC')?.predicted;
  const flowVolume = buildFlowVolumeChart({ ...options, maxHeight: 325, hasInspiratoryLimb: true });
  const volumeTime = buildVolumeTimeChart({ ...options, height: 200, predictedFvcL });
  const furtherParameters = buildSection(
    translate('document.furtherParameters'),
    buildFields(furtherRows, 5, COLUMN_WIDTH_PX),
  );
  return buildColumns(
    buildChartBlock(flowVolume),
    stackBlocks(
      [buildChartBlock(volumeTime), furtherRows.length > 0 ? furtherParameters : null],
      BLOCK_GAP_PX,
    ),
  );
}

function buildSpirogram({ trials }: SessionDetails, units: Units): Block | null {
  const summary = summarizeSlowTrials(filterTrialsByKind(trials, 'slow'));
  if (!summary) return null;
  const { index, volumeSamples } = summary.bestTrial;
  return buildSection(
    translate('document.spirogram', { index }),
    buildChartBlock(
      buildSpirogramChart({ width: FULL_CHART_WIDTH, height: 280, units, volumeSamples }),
    ),
  );
}

/** For a forced, slow or peak flow session. */
export function buildSpirometryBody(details: SessionDetails, units: Units): ReportBody {
  const model = presentSpirometry(details, units);
  const results = buildColumns(
    buildSection(translate('document.results'), buildTable(model.parameterTable)),
    buildZScoreSection(model.zScoreRows),
  );
  return {
    testTitle: getTestTitle(details.session),
    blocks: [
      buildHeadline(model.headline),
      ...model.notices.map(buildNotice),
      details.results.length > 0 ? results : null,
      buildForcedCurves(details, model.furtherParameterRows, units),
      buildSpirogram(details, units),
      buildSection(translate('document.trials'), buildTable(model.trialTable)),
      buildFieldSection(translate('document.preTest'), model.preTestRows, 3),
    ],
    comment: details.session.comment,
    footnote: `${model.footnote} ${translate('document.abbreviations')}`,
  };
}
