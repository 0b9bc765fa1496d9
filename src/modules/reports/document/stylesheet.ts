import * as metrics from '@/src/modules/reports/document/page-metrics';
import type { Html } from '@/src/shared/format/html';
import { chartColors, colors, tones } from '@/src/shared/theme/tokens';

const { title, subtitle, body, caption } = metrics.TEXT_STYLES;

function formatFont({ fontSize, lineHeight }: metrics.TextStyle): string {
  return `font-size: ${fontSize}px; line-height: ${lineHeight}px`;
}

const CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  width: ${metrics.PAGE_WIDTH_PX}px; color: ${colors.text}; overflow-wrap: anywhere;
  font-family: Helvetica, Roboto, Arial, sans-serif; ${formatFont(body)};
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.page {
  display: flex; flex-direction: column; min-height: ${metrics.PAGE_HEIGHT_PX}px;
  padding: ${metrics.TOP_MARGIN_PX}px ${metrics.SIDE_MARGIN_PX}px 0;
}
.page + .page { page-break-before: always; }
.block { margin-bottom: ${metrics.BLOCK_GAP_PX}px; }
.columns { display: grid; grid-template-columns: 1fr 1fr; column-gap: ${metrics.COLUMN_GAP_PX}px; }

.title { ${formatFont(title)}; font-weight: bold; }
.subtitle { ${formatFont(subtitle)}; font-weight: bold; }
.caption { ${formatFont(caption)}; color: ${colors.textSecondary}; font-weight: normal; }
h2 { height: ${metrics.HEADING_HEIGHT_PX}px; font-size: 12px; color: ${colors.primary}; }

header { display: flex; padding-bottom: ${metrics.BOX_PADDING_PX - 2}px; align-items: center; gap: ${metrics.BOX_PADDING_PX}px; border-bottom: 2px solid ${colors.primary}; }
header img { max-width: ${metrics.LOGO_SIZE_PX.width}px; max-height: ${metrics.LOGO_SIZE_PX.height}px; }
header h1 { flex: 0 0 ${metrics.TITLE_WIDTH_PX}px; margin-left: auto; text-align: right; color: ${colors.primary}; }
footer { margin-top: auto; padding-top: ${metrics.TABLE_ROW_SPACING_PX - 1}px; border-top: 1px solid ${colors.borderStrong}; }
footer .page-number { float: right; }

.fields { display: grid; column-gap: ${metrics.FIELD_GAP_PX.column}px; padding-bottom: ${metrics.FIELD_GAP_PX.row}px; }
.measurements { display: grid; grid-auto-flow: column; column-gap: ${metrics.COLUMN_GAP_PX}px; white-space: nowrap; }
.measurements p { display: flex; justify-content: space-between; }
.headline {
  display: flex; align-items: center; justify-content: space-between; gap: ${metrics.BOX_PADDING_PX}px;
  padding: ${metrics.BOX_PADDING_PX - 1}px ${metrics.BOX_PADDING_PX}px;
  border: 1px solid ${colors.primaryBorder}; border-radius: 10px; background: ${colors.tint};
}
.grade {
  flex: 0 0 ${metrics.GRADE_SIZE_PX}px; height: ${metrics.GRADE_SIZE_PX}px; padding-top: 4px; text-align: center;
  border: 1px solid ${colors.primary}; border-radius: 8px; background: ${colors.card};
}
.value { font-size: 26px; line-height: 30px; font-weight: bold; }
.tiles { display: flex; gap: ${metrics.FIELD_GAP_PX.column}px; }
.tile {
  flex: 1; height: ${metrics.TILE_HEIGHT_PX}px; padding: 4px ${metrics.BOX_PADDING_PX}px;
  border: 1px solid ${colors.borderStrong}; border-radius: 8px;
}
.notice { padding: ${metrics.TABLE_ROW_SPACING_PX / 2}px ${metrics.BOX_PADDING_PX - 2}px; border-left: 3px solid; }
.notice.info { border-color: ${colors.outline}; background: ${colors.disabled}; }
.notice.warning, .tile.warning { border-color: ${colors.warning}; background: ${tones.warning.background}; }
.notice.danger, .tile.danger { border-color: ${colors.danger}; background: ${tones.danger.background}; font-weight: bold; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 2px 0 1px; border-bottom: 1px solid ${colors.borderStrong}; text-align: right; vertical-align: top; }
thead th { border-color: ${colors.outline}; color: ${colors.textSecondary}; }
tbody th, .note { text-align: left; }
.label { font-weight: normal; color: ${colors.textSecondary}; }
.note { padding-left: ${metrics.COLUMN_GAP_PX}px; }
td.strong { font-weight: bold; }
td.warning { font-weight: bold; color: ${colors.warning}; }
td.highlight { font-weight: bold; color: ${colors.primary}; }

svg { display: block; width: 100%; height: 100%; font-family: inherit; }
svg [stroke='${colors.border}'] { stroke: ${colors.borderStrong}; }
svg [stroke='${colors.borderStrong}'] { stroke: ${colors.outline}; }
/* Darker than on screen, so that the range below the LLN differs in greyscale too. */
svg [stroke='${chartColors.belowNormal}'] { stroke: ${chartColors.threshold}; stroke-opacity: 0.6; }
.signature { display: grid; grid-template-columns: 2fr 1fr; gap: ${metrics.FIELD_GAP_PX.column}px; align-items: end; height: ${metrics.SIGNATURE_HEIGHT_PX}px; }
.signature p { border-top: 1px solid ${colors.text}; }
`;

export const STYLESHEET: Html = { markup: `<style>${CSS}</style>` };
