import type { KeyValueModel, TableModel } from '@/src/shared/presentation/display-models';

export function getCellTexts(table: TableModel, rowLabel: string) {
  return table.rows.find(({ label }) => label === rowLabel)?.cells.map(({ text }) => text);
}

export function getValuesByLabel(rows: KeyValueModel[]) {
  return Object.fromEntries(rows.map(({ label, value }) => [label, value]));
}
