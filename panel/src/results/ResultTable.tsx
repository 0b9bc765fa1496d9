import type { ReactElement } from 'react';

import type { TableModel, TableRowModel } from '@/src/shared/presentation/display-models';

function ResultRow({ label, unit, cells, note }: TableRowModel): ReactElement {
  return (
    <>
      <tr>
        <th scope="row">
          {label} <span className="caption">{unit}</span>
        </th>
        {cells.map(({ text, emphasis, accessibilityLabel }, columnIndex) => (
          <td key={columnIndex} data-emphasis={emphasis} aria-label={accessibilityLabel}>
            {text}
          </td>
        ))}
      </tr>
      {note && (
        <tr className="note">
          <td colSpan={cells.length + 1} className="caption">
            {note}
          </td>
        </tr>
      )}
    </>
  );
}

export function ResultTable({
  title,
  table,
}: {
  title?: string;
  table: TableModel;
}): ReactElement | null {
  if (table.rows.length === 0) return null;

  return (
    <section className="card table-card stack tight">
      {title && <h3>{title}</h3>}
      <table className="result-table">
        <thead>
          <tr>
            <td />
            {table.columns.map((heading, columnIndex) => (
              <th key={columnIndex} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {table.rows.map((row) => (
            <ResultRow key={row.label} {...row} />
          ))}
        </tbody>
      </table>
      {table.footnote && <p className="caption">{table.footnote}</p>}
    </section>
  );
}
