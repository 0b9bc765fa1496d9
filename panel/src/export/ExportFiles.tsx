import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCsv } from '@/panel/src/export/format-csv';
import { Banner } from '@/panel/src/ui/Banner';
import type { ExportTable, ExportTables } from '@/src/records/export';
import { toCalendarDate } from '@/src/shared/format/dates';

const TABLE_NAMES = ['sessions', 'trials'] as const;

type ExportFilesProps = { tables: ExportTables; studyCode: string | null };

function downloadCsv(table: ExportTable, nameParts: (string | null)[]): void {
  const date = toCalendarDate(Date.now());
  const fileName = `${['Spirolume', ...nameParts, date].filter(Boolean).join('-')}.csv`;
  const url = URL.createObjectURL(new Blob([formatCsv(table)], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

export function ExportFiles({ tables, studyCode }: ExportFilesProps): ReactElement {
  const { t } = useTranslation('export');

  return (
    <>
      {tables.malformedCount > 0 && (
        <Banner tone="danger" text={t('malformed', { count: tables.malformedCount })} />
      )}
      {tables.sessions.rows.length === 0 ? (
        <Banner tone="neutral" text={t('empty')} />
      ) : (
        <section className="card stack">
          <h2>{t('ready')}</h2>
          {TABLE_NAMES.map((tableName) => (
            <div key={tableName} className="row spread">
              <p role="status">
                {t(`rowCount.${tableName}`, { count: tables[tableName].rows.length })}
              </p>
              <button
                type="button"
                className="button"
                onClick={() => downloadCsv(tables[tableName], [studyCode, tableName])}
              >
                {t(`download.${tableName}`)}
              </button>
            </div>
          ))}
        </section>
      )}
    </>
  );
}
