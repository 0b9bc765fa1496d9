import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import type { ParameterChange } from '@/src/clinical/trend/compare-tests';
import { buildChangeBlock } from '@/src/modules/reports/document/change-block';
import {
  buildChartBlock,
  buildZScoreSection,
  COLUMN_CHART_WIDTH,
} from '@/src/modules/reports/document/chart-blocks';
import {
  buildColumns,
  buildSection,
  stackBlocks,
  type Block,
} from '@/src/modules/reports/document/layout';
import {
  BLOCK_GAP_PX,
  COLUMN_WIDTH_PX,
  TEXT_STYLES,
} from '@/src/modules/reports/document/page-metrics';
import type { ReportBody } from '@/src/modules/reports/document/report-body';
import {
  buildFields,
  buildFieldSection,
  buildHeadline,
  buildMeasurementList,
  buildNotice,
} from '@/src/modules/reports/document/result-blocks';
import { buildTable } from '@/src/modules/reports/document/table-block';
import { findResult } from '@/src/records/result';
import type { SessionDetails } from '@/src/records/session-details';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import { buildComparisonSeries, buildSessionSeries } from '@/src/shared/charts/session-series';
import { buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import { formatDateTime } from '@/src/shared/format/dates';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { presentComparison } from '@/src/shared/presentation/bronchodilator/present-comparison';
import type { TableModel } from '@/src/shared/presentation/display-models';
import { getTestTitle, SEPARATOR } from '@/src/shared/presentation/labels';
import { presentSpirometry } from '@/src/shared/presentation/spirometry/present-spirometry';

const translate = getTranslator('reports');
const translateComparison = getTranslator('comparison');

/** Its headings wrap to a second line. */
function buildWideTable(table: TableModel): Block {
  const { content, heightPx } = buildTable(table);
  return { content, heightPx: heightPx + TEXT_STYLES.body.lineHeight };
}

function buildOverlaidCurves({ pre, post }: Comparison, units: Units): Block | null {
  const series = buildComparisonSeries({ pre, post });
  if (series.length === 0) return null;
  const options = { width: COLUMN_CHART_WIDTH, units, series };
  const flowVolume = buildFlowVolumeChart({ ...options, maxHeight: 290, hasInspiratoryLimb: true });
  const predictedFvcL = findResult(pre.results, 'FVC')?.predicted;
  const volumeTime = buildVolumeTimeChart({ ...options, height: flowVolume.height, predictedFvcL });
  return buildColumns(buildChartBlock(flowVolume), buildChartBlock(volumeTime));
}

/** The title repeats the device serial, because the two sessions may use different spirometers. */
function buildSessionBlocks(details: SessionDetails, units: Units): (Block | null)[] {
  const { session } = details;
  const model = presentSpirometry(details, units);
  const title = [getTestTitle(session), formatDateTime(session.startedAt), session.deviceSerial];
  const series = buildSessionSeries(details);
  const results = buildColumns(
    stackBlocks(
      [buildTable(model.parameterTable), buildMeasurementList(model.furtherParameterRows)],
      BLOCK_GAP_PX,
    ),
    buildChartBlock(
      buildFlowVolumeChart({ width: COLUMN_CHART_WIDTH, maxHeight: 255, units, series }),
    ),
  );
  return [
    buildFieldSection(
      translate('document.preTest'),
      session.type === 'bd_pre' ? model.preTestRows : [],
      3,
    ),
    buildSection(
      title.filter(Boolean).join(SEPARATOR),
      stackBlocks([results, buildTable(model.trialTable)], BLOCK_GAP_PX),
    ),
  ];
}

export function buildBronchodilatorBody(
  comparison: Comparison,
  units: Units,
  changes: ParameterChange[],
): ReportBody {
  const { bdTest, pre, post } = comparison;
  const model = presentComparison(comparison, units);
  const dose = buildSection(
    translate('document.bronchodilator'),
    buildFields(model.doseRows, 2, COLUMN_WIDTH_PX),
  );
  return {
    testTitle: translate('document.bronchodilatorTest'),
    blocks: [
      buildHeadline(model.headline),
      ...model.notices.map(buildNotice),
      buildSection(translate('document.comparison'), buildWideTable(model.table)),
      buildChangeBlock(changes, units),
      buildOverlaidCurves(comparison, units),
      buildColumns(dose, buildZScoreSection(model.zScoreRows)),
      buildFieldSection(translateComparison('section.quality'), model.qualityRows, 2),
      buildFieldSection(translateComparison('section.guidelines'), model.guidelineRows, 2),
      ...buildSessionBlocks(pre, units),
      ...(post ? buildSessionBlocks(post, units) : []),
    ],
    comment: bdTest.comment,
    footnote: `${model.footnote} ${translate('document.abbreviations')}`,
  };
}
