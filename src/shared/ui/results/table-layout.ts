import type { TableModel } from '@/src/shared/presentation/display-models';
import { estimateTextWidth } from '@/src/shared/theme/text-width';
import { textStyles } from '@/src/shared/theme/tokens';

const COLUMN_GAP = 6;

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

  const minColumnWidths = columns.map(
    (heading, columnIndex) =>
      COLUMN_GAP + getMaxWordWidth([heading, ...rows.map(({ cells }) => cells[columnIndex].text)]),
  );
  const freeWidth = availableWidth - sumWidths(minColumnWidths);
  const labels = rows.map(({ label, unit }) => (unit ? `${label} ${unit}` : label));
  const labelWidth =
    freeWidth < getMaxWordWidth(labels) ? null : Math.min(freeWidth, getMaxWidth(labels));
  const extraWidth = Math.max(0, freeWidth - (labelWidth ?? 0)) / columns.length;

  return {
    labelWidth,
    columnWidths: minColumnWidths.map((width) => width + extraWidth),
    width: Math.max(availableWidth, sumWidths(minColumnWidths)),
  };
}
