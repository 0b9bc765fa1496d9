import type { TableModel } from '@/src/shared/presentation/display-models';
import { estimateTextWidth } from '@/src/shared/theme/text-width';
import { textStyles } from '@/src/shared/theme/tokens';

export const MIN_COLUMN_GAP = 6;
/** A label wraps before the gaps shrink below this. */
const PREFERRED_COLUMN_GAP = 11;

export type TableLayout = {
  /** Null when the labels do not fit beside the cells, and each takes a line above them. */
  labelWidth: number | null;
  columnWidths: number[];
  /** Exceeds the available width only when the cells alone do. */
  width: number;
};

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Gives each column at least the width of its longest word, so that no number wraps. */
export function calculateTableLayout(
  { columns, rows }: TableModel,
  availableWidth: number,
  fontScale: number,
): TableLayout {
  const getMaxWidth = (texts: string[]): number =>
    Math.max(
      0,
      ...texts.map((text) => estimateTextWidth(text, textStyles.cell.fontSize * fontScale)),
    );
  const getMaxWordWidth = (texts: string[]): number =>
    getMaxWidth(texts.flatMap((text) => text.split(' ')));
  const getColumnWidths = (getWidth: (texts: string[]) => number): number[] =>
    columns.map(
      (heading, index) =>
        MIN_COLUMN_GAP + getWidth([heading, ...rows.map(({ cells }) => cells[index].text)]),
    );

  const labels = rows.map(({ label, unit }) => (unit ? `${label} ${unit}` : label));
  const unwrappedWidths = getColumnWidths(getMaxWidth);
  const isWrapping = sumWidths(unwrappedWidths) + getMaxWidth(labels) > availableWidth;
  const minColumnWidths = isWrapping ? getColumnWidths(getMaxWordWidth) : unwrappedWidths;
  const freeWidth = availableWidth - sumWidths(minColumnWidths);
  const minLabelWidth = getMaxWordWidth(labels);
  const gapReserve = (PREFERRED_COLUMN_GAP - MIN_COLUMN_GAP) * columns.length;
  const preferredLabelWidth = Math.min(freeWidth - gapReserve, getMaxWidth(labels));
  const labelWidth =
    freeWidth < minLabelWidth ? null : Math.max(minLabelWidth, preferredLabelWidth);
  const extraWidth = Math.max(0, freeWidth - (labelWidth ?? 0)) / columns.length;

  return {
    labelWidth,
    columnWidths: minColumnWidths.map((width) => width + extraWidth),
    width: Math.max(availableWidth, sumWidths(minColumnWidths)),
  };
}
