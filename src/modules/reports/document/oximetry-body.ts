import { getOximetryContext, getOximetrySamples } from '@/src/clinical/oximetry/evaluate-oximetry';
import { buildChartBlock, FULL_CHART_WIDTH } from '@/src/modules/reports/document/chart-blocks';
import { buildSection, stackBlocks, type Block } from '@/src/modules/reports/document/layout';
import { BLOCK_GAP_PX, TILE_HEIGHT_PX } from '@/src/modules/reports/document/page-metrics';
import type { ReportBody } from '@/src/modules/reports/document/report-body';
import {
  buildFields,
  buildFieldSection,
  buildHeadline,
  buildNotice,
} from '@/src/modules/reports/document/result-blocks';
import type { SessionDetails } from '@/src/records/session-details';
import { buildHeartRateChart, buildSpo2Chart } from '@/src/shared/charts/oximetry-charts';
import { html } from '@/src/shared/format/html';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { getTestTitle } from '@/src/shared/presentation/labels';
import {
  presentOximetry,
  type OximetryModel,
} from '@/src/shared/presentation/oximetry/present-oximetry';

const translate = getTranslator('reports');

function buildSummary({ tiles, summaryRows }: OximetryModel): Block | null {
  if (tiles.length === 0) return null;
  const items = tiles.map(
    ({ label, value, tone }) =>
      html`<div class="tile ${tone}">
        <p class="value">${value}</p>
        <p class="caption">${label}</p>
      </div>`,
  );
  const tileRow = { content: html`<div class="tiles">${items}</div>`, heightPx: TILE_HEIGHT_PX };
  return buildSection(
    translate('document.spo2'),
    stackBlocks([tileRow, buildFields(summaryRows, 4)], BLOCK_GAP_PX),
  );
}

export function buildOximetryBody(details: SessionDetails): ReportBody {
  const { session, trials } = details;
  const model = presentOximetry(details);
  const options = {
    width: FULL_CHART_WIDTH,
    samples: getOximetrySamples(trials),
    context: getOximetryContext(session),
  };
  return {
    testTitle: getTestTitle(session),
    blocks: [
      buildHeadline(model.headline),
      ...model.notices.map(buildNotice),
      buildSummary(model),
      buildChartBlock(buildSpo2Chart({ ...options, height: 210 })),
      buildChartBlock(buildHeartRateChart({ ...options, height: 160 })),
      buildFieldSection(translate('document.sitToStand'), model.sitToStandRows, 6),
      buildFieldSection(translate('document.recording'), model.recordingRows, 4),
    ],
    comment: session.comment,
    footnote: model.footnote,
  };
}
