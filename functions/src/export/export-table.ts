import type { ExportCell, ExportTable } from '@/src/records/export';

/** Removes floating-point noise, and keeps a number out of exponent notation. */
const DECIMAL_COUNT = 6;

/** A getter for each column name, in the order of the file. */
export type Columns<Source> = Record<string, (source: Source) => ExportCell | undefined>;

function toCell(value: ExportCell | undefined): ExportCell {
  return typeof value === 'number' ? Number(value.toFixed(DECIMAL_COUNT)) : (value ?? null);
}

export function buildTable<Source>(columns: Columns<Source>, sources: Source[]): ExportTable {
  const getters = Object.values(columns);
  return {
    columns: Object.keys(columns),
    rows: sources.map((source) => getters.map((getValue) => toCell(getValue(source)))),
  };
}
