import { buildSection, buildText, type Block } from '@/src/modules/reports/document/layout';
import { COLUMN_WIDTH_PX, CONTENT_WIDTH_PX } from '@/src/modules/reports/document/page-metrics';
import type { Chart } from '@/src/shared/charts/chart';
import { renderChartSvg } from '@/src/shared/charts/render-chart-svg';
import { buildZScoreChart } from '@/src/shared/charts/z-score-chart';
import { html } from '@/src/shared/format/html';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { ZScoreRowModel } from '@/src/shared/presentation/display-models';

/** Reduces the labels of a chart, which are sized for a screen, to the size of the report's text. */
const CHART_SCALE = 0.85;

export const COLUMN_CHART_WIDTH = COLUMN_WIDTH_PX / CHART_SCALE;
export const FULL_CHART_WIDTH = CONTENT_WIDTH_PX / CHART_SCALE;

const translate = getTranslator('reports');

export function buildChartBlock(chart: Chart): Block {
  const heightPx = Math.ceil(chart.height * CHART_SCALE);
  const svg = { markup: renderChartSvg(chart) };
  return { content: html`<div style="height: ${heightPx}px">${svg}</div>`, heightPx };
}

export function buildZScoreSection(rows: ZScoreRowModel[]): Block | null {
  if (rows.length === 0) return null;
  const hasPostMarkers = rows.some((row) => row.postZScore !== null);
  return buildSection(
    translate('document.normalRange'),
    buildChartBlock(buildZScoreChart({ width: COLUMN_CHART_WIDTH, rows })),
    hasPostMarkers ? buildText(translate('document.markerKey'), 'caption') : null,
  );
}
