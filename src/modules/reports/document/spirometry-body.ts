import { buildChangeBlock } from '@/src/modules/reports/document/change-block';
import {
  buildChartBlock,
  buildZScoreSection,
  COLUMN_CHART_WIDTH,
  FULL_CHART_WIDTH,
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
  buildFieldLines,
  buildHeadline,
  buildMeasurementList,
  buildNotice,
} from '@/src/modules/reports/document/result-blocks';
import { buildTable } from '@/src/modules/reports/document/table-block';
import type { ReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { findResult } from '@/src/records/result';
import type { SessionDetails } from '@/src/records/session-details';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import { buildSessionSeries, findBestSlowTrial } from '@/src/shared/charts/session-series';
import { buildSpirogramChart, buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { presentSpirometry } from '@/src/shared/presentation/spirometry/present-spirometry';

const translate = getTranslator('reports');

function buildForcedCurves(
  details: SessionDetails,
  furtherRows: KeyValueModel[],
  units: Units,
): Block | null {
  const series = buildSessionSeries(details);
  if (series.length === 0) return null;

  const options = { width: COLUMN_CHART_WIDTH, units, series };
  const predictedFvcL = findResult(details.results, 'FVC')?.predicted;
  const flowVolume = buildFlowVolumeChart({ ...options, maxHeight: 310, hasInspiratoryLimb: true });
  const volumeTime = buildVolumeTimeChart({ ...options, height: 185, predictedFvcL });
  const furtherParameters = buildSection(
    translate('document.furtherParameters'),
    buildMeasurementList(furtherRows),
  );
  return buildColumns(
    buildChartBlock(flowVolume),
    stackBlocks(
      [buildChartBlock(volumeTime), furtherRows.length > 0 ? furtherParameters : null],
      BLOCK_GAP_PX,
    ),
  );
}

function buildSpirogram(details: SessionDetails, units: Units): Block | null {
  const bestTrial = findBestSlowTrial(details);
  if (!bestTrial) return null;
  const { index, volumeSamples } = bestTrial;
  return buildSection(
    translate('document.spirogram', { index }),
    buildChartBlock(
      buildSpirogramChart({ width: FULL_CHART_WIDTH, height: 280, units, volumeSamples }),
    ),
  );
}

/** For a forced, slow or peak flow session. */
export function buildSpirometryBody({ details, changes, units }: ReportSnapshot): ReportBody {
  const model = presentSpirometry(details, units);
  const preTest = buildSection(
    translate('document.preTest'),
    buildFieldLines(model.preTestRows, COLUMN_WIDTH_PX),
  );
  const results = buildColumns(
    buildSection(translate('document.results'), buildTable(model.parameterTable)),
    stackBlocks([
      buildZScoreSection(model.zScoreRows),
      model.preTestRows.length > 0 ? preTest : null,
    ]),
  );
  return {
    testTitle: getTestTitle(details.session),
    blocks: [
      buildHeadline(model.headline),
      ...model.notices.map(buildNotice),
      details.results.length > 0 ? results : null,
      buildChangeBlock(changes, units),
      buildForcedCurves(details, model.furtherParameterRows, units),
      buildSpirogram(details, units),
      buildTable(model.trialTable),
    ],
    comment: details.session.comment,
    footnote: `${model.footnote} ${translate('document.abbreviations')}`,
  };
}
