import type { Grade } from '@/src/records/session';
import type { Tone } from '@/src/shared/theme/tokens';

export type BadgeModel = { label: string; tone: Tone };

export type HeadlineModel = {
  title: string;
  sentences: string[];
  badges: BadgeModel[];
  /** The overall quality grade of a forced session. */
  grade: Grade | null;
};

export type NoticeModel = { text: string; tone: Extract<Tone, 'info' | 'warning' | 'danger'> };

export type KeyValueModel = { label: string; value: string };

export type TileModel = KeyValueModel & { tone: Tone };

export type TableCellModel = {
  text: string;
  /** strong is a reported value, warning a flagged one, and highlight a deciding one. */
  emphasis?: 'strong' | 'warning' | 'highlight';
  /** Replaces text for a screen reader when text ends with a symbol. */
  accessibilityLabel?: string;
};

export type TableRowModel = {
  /** Unique within its table. */
  label: string;
  unit: string | null;
  cells: TableCellModel[];
  /** A full-width line under the cells. */
  note?: string;
};

/** columns names the cells of each row; the label column has no heading. */
export type TableModel = { columns: string[]; rows: TableRowModel[]; footnote: string | null };

export type ZScoreRowModel = {
  label: string;
  zScore: number;
  /** The second marker of a bronchodilator comparison. */
  postZScore: number | null;
  accessibilityLabel: string;
};

export type ListEntryModel = {
  title: string;
  subtitle: string;
  grade: Grade | null;
  values: KeyValueModel[];
};
