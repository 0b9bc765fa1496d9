import { unparse } from 'papaparse';

import type { ExportTable } from '@/src/records/export';

/** Excel reads a CSV file as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = '\ufeff';

/** escapeFormulae prefixes an apostrophe to text that a spreadsheet would evaluate, not to a number. */
export function formatCsv({ columns, rows }: ExportTable): string {
  return BYTE_ORDER_MARK + unparse([columns, ...rows], { escapeFormulae: true });
}
