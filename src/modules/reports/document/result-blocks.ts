import {
  buildSection,
  buildText,
  estimateTextHeight,
  splitIntoGroups,
  stackBlocks,
  type Block,
} from '@/src/modules/reports/document/layout';
import {
  BOX_PADDING_PX,
  CONTENT_WIDTH_PX,
  FIELD_GAP_PX,
  GRADE_SIZE_PX,
  TABLE_ROW_SPACING_PX,
  TEXT_STYLES,
} from '@/src/modules/reports/document/page-metrics';
import { html } from '@/src/shared/format/html';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type {
  HeadlineModel,
  KeyValueModel,
  NoticeModel,
} from '@/src/shared/presentation/display-models';
import { SEPARATOR } from '@/src/shared/presentation/labels';

const translate = getTranslator('reports');

function buildFieldRow(fields: KeyValueModel[], fieldWidthPx: number): Block {
  const blocks = fields.map(({ label, value }) =>
    stackBlocks([
      buildText(label, 'caption', fieldWidthPx),
      buildText(value, 'body', fieldWidthPx),
    ]),
  );
  const style = `grid-template-columns: repeat(${fields.length}, ${fieldWidthPx}px)`;
  return {
    content: html`<div class="fields" style="${style}">
      ${blocks.map(({ content }) => html`<div>${content}</div>`)}
    </div>`,
    heightPx: Math.max(...blocks.map((block) => block.heightPx)) + FIELD_GAP_PX.row,
  };
}

/** A grid of values, each under its label. */
export function buildFields(
  fields: KeyValueModel[],
  columnCount: number,
  widthPx = CONTENT_WIDTH_PX,
): Block {
  const fieldWidthPx = Math.floor(
    (widthPx - (columnCount - 1) * FIELD_GAP_PX.column) / columnCount,
  );
  const rows = splitIntoGroups(fields, columnCount);
  return stackBlocks(rows.map((row) => buildFieldRow(row, fieldWidthPx)));
}

/** Returns null when fields is empty. */
export function buildFieldSection(
  title: string,
  fields: KeyValueModel[],
  columnCount: number,
): Block | null {
  return fields.length > 0 ? buildSection(title, buildFields(fields, columnCount)) : null;
}

/** One line of running text for each field. */
export function buildFieldLines(fields: KeyValueModel[], widthPx: number): Block {
  return stackBlocks(
    fields.map(({ label, value }) => ({
      content: html`<p><span class="label">${label}:</span> ${value}</p>`,
      heightPx: estimateTextHeight(`${label}: ${value}`, 'body', widthPx),
    })),
  );
}

/** Two lists side by side, for measurements that each fit on one line. */
export function buildMeasurementList(fields: KeyValueModel[]): Block {
  const rowCount = Math.ceil(fields.length / 2);
  const items = fields.map(
    ({ label, value }) => html`<p><span class="label">${label}</span> ${value}</p>`,
  );
  const style = `grid-template-rows: repeat(${rowCount}, auto)`;
  return {
    content: html`<div class="measurements" style="${style}">${items}</div>`,
    heightPx: rowCount * TEXT_STYLES.body.lineHeight,
  };
}

export function buildHeadline({ title, sentences, badges, grade }: HeadlineModel): Block {
  const widthPx = CONTENT_WIDTH_PX - GRADE_SIZE_PX - 3 * BOX_PADDING_PX;
  const badgeLine = buildText(badges.map(({ label }) => label).join(SEPARATOR), 'body', widthPx);
  const text = stackBlocks([
    buildText(title, 'title', widthPx),
    buildText(sentences.join(' '), 'body', widthPx),
    { ...badgeLine, content: html`<b>${badgeLine.content}</b>` },
  ]);
  const gradeBox = html`<div class="grade">
    <p class="value">${grade}</p>
    <p class="caption">${translate('document.quality')}</p>
  </div>`;
  return {
    content: html`<div class="headline">
      <div>${text.content}</div>
      ${grade && gradeBox}
    </div>`,
    heightPx: Math.max(text.heightPx, GRADE_SIZE_PX) + 2 * BOX_PADDING_PX,
  };
}

export function buildNotice({ text, tone }: NoticeModel): Block {
  const { content, heightPx } = buildText(text, 'body', CONTENT_WIDTH_PX - 2 * BOX_PADDING_PX);
  return {
    content: html`<div class="notice ${tone}">${content}</div>`,
    heightPx: heightPx + TABLE_ROW_SPACING_PX,
  };
}
