import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pagination } from '@/panel/src/data/use-live-page';
import type { catalogue } from '@/src/shared/i18n/catalogue';

type PagedTableProps = {
  label: string;
  columns: readonly (keyof typeof catalogue.panel.column)[];
  rows: ReactElement[];
  pagination: Pagination;
  /** Shown when no page has a row. */
  emptyState: ReactElement;
};

export function PagedTable({
  label,
  columns,
  rows,
  pagination,
  emptyState,
}: PagedTableProps): ReactElement {
  const { t } = useTranslation('panel');
  const { pageNumber, showPrevious, showNext } = pagination;
  const hasOtherPages = Boolean(showPrevious ?? showNext);
  if (rows.length === 0 && !hasOtherPages) return emptyState;

  return (
    <>
      <div className="card table-card record-table">
        <table aria-label={label}>
          <thead>
            <tr>
              {columns.map((column) => (
                <th key={column} scope="col">
                  {t(`column.${column}`)}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>{rows}</tbody>
        </table>
        {rows.length === 0 && <p className="placeholder secondary">{t('pager.empty')}</p>}
      </div>
      {hasOtherPages && (
        <nav aria-label={t('pager.label')} className="row spread">
          <button type="button" className="button" disabled={!showPrevious} onClick={showPrevious}>
            {t('pager.previous')}
          </button>
          <span className="secondary">{t('pager.page', { pageNumber })}</span>
          <button type="button" className="button" disabled={!showNext} onClick={showNext}>
            {t('pager.next')}
          </button>
        </nav>
      )}
    </>
  );
}
