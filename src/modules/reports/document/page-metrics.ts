// Lengths are CSS pixels, of which an A4 sheet has 793 x 1122. WebKit lays a sheet out 744 px wide
// and shrinks wider content to fit, so the fixed width gives iOS the same scale as Android.
// Margins are padding, because iOS ignores @page margins and Android ignores expo-print's.

export const PAGE_WIDTH_PX = 793;
/** Less than the sheet, so that rounding never adds a blank one. The rest is the bottom margin. */
export const PAGE_HEIGHT_PX = 1092;
export const TOP_MARGIN_PX = 34;
export const SIDE_MARGIN_PX = 44;
export const CONTENT_WIDTH_PX = PAGE_WIDTH_PX - 2 * SIDE_MARGIN_PX;
/** A report is reduced by at most this factor to fit one page. Its body text is then 6.6 pt. */
export const MIN_PAGE_SCALE = 0.8;

export const BLOCK_GAP_PX = 11;
export const COLUMN_GAP_PX = 25;
export const COLUMN_WIDTH_PX = (CONTENT_WIDTH_PX - COLUMN_GAP_PX) / 2;

export const HEADING_HEIGHT_PX = 20;
export const LOGO_SIZE_PX = { width: 160, height: 48 };
export const TITLE_WIDTH_PX = 270;
export const BOX_PADDING_PX = 10;
export const GRADE_SIZE_PX = 56;
export const TILE_HEIGHT_PX = 54;
export const FIELD_GAP_PX = { row: 4, column: 12 };
export const TABLE_LABEL_WIDTH_PX = 88;
/** The padding and border of a table row. */
export const TABLE_ROW_SPACING_PX = 4;
export const SIGNATURE_HEIGHT_PX = 40;

export type TextStyle = { fontSize: number; lineHeight: number };

export const TEXT_STYLES = {
  title: { fontSize: 18, lineHeight: 24 },
  subtitle: { fontSize: 14, lineHeight: 18 },
  body: { fontSize: 11, lineHeight: 15 },
  caption: { fontSize: 9.5, lineHeight: 13 },
} satisfies Record<string, TextStyle>;
