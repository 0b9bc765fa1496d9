import {
  buildText,
  estimateTextHeight,
  stackBlocks,
  type Block,
} from '@/src/modules/reports/document/layout';
import {
  COLUMN_GAP_PX,
  COLUMN_WIDTH_PX,
  CONTENT_WIDTH_PX,
  TABLE_LABEL_WIDTH_PX,
  TABLE_ROW_SPACING_PX,
  TEXT_STYLES,
} from '@/src/modules/reports/document/page-metrics';
import { html } from '@/src/shared/format/html';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TableModel, TableRowModel } from '@/src/shared/presentation/display-models';

const ROW_HEIGHT_PX = TEXT_STYLES.body.lineHeight + TABLE_ROW_SPACING_PX;

const translate = getTranslator('reports');

function buildRow({ label, unit, cells, note }: TableRowModel): Block {
  return {
    content: html`<tr>
      <th>${label} <span class="label">${unit}</span></th>
      ${cells.map(({ text, emphasis }) => html`<td class="${emphasis}">${text}</td>`)}
      ${note && html`<td class="note">${note}</td>`}
    </tr>`,
    heightPx: note
      ? estimateTextHeight(note, 'body', COLUMN_WIDTH_PX) + TABLE_ROW_SPACING_PX
      : ROW_HEIGHT_PX,
  };
}

/** The cells fill the left column of the page. Notes, if the rows have any, fill the right one. */
export function buildTable({ columns, rows, footnote }: TableModel): Block {
  const hasNotes = rows.some((row) => row.note);
  const rowBlocks = rows.map(buildRow);
  const noteWidthPx = COLUMN_GAP_PX + COLUMN_WIDTH_PX;
  const noteHeading = html`<th class="note" style="width: ${noteWidthPx}px">
    ${translate('document.assessment')}
  </th>`;
  const table = {
    content: html`<table>
      <thead>
        <tr>
          <th style="width: ${TABLE_LABEL_WIDTH_PX}px"></th>
          ${columns.map((column) => html`<th>${column}</th>`)} ${hasNotes && noteHeading}
        </tr>
      </thead>
      <tbody>
        ${rowBlocks.map((row) => row.content)}
      </tbody>
    </table>`,
    heightPx: rowBlocks.reduce((sum, row) => sum + row.heightPx, ROW_HEIGHT_PX),
  };
  const widthPx = hasNotes ? CONTENT_WIDTH_PX : COLUMN_WIDTH_PX;
  return stackBlocks(
    [table, footnote ? buildText(footnote, 'caption', widthPx) : null],
    TABLE_ROW_SPACING_PX,
  );
}
