import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/panel/src/data/account-context';
import { ExportFiles } from '@/panel/src/export/ExportFiles';
import { fetchExport } from '@/panel/src/export/fetch-export';
import { Banner } from '@/panel/src/ui/Banner';
import type { ExportFilter } from '@/src/records/export';

type ExportRunProps = { filter: ExportFilter; onCancel: () => void };

/** Mounting starts one export, and unmounting aborts it. */
export function ExportRun({ filter, onCancel }: ExportRunProps): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const account = useAccount();
  const runId = useId();
  const [progress, setProgress] = useState<number>();
  const { data: tables, isError } = useQuery({
    queryKey: ['export', runId],
    queryFn: ({ signal }) => fetchExport(account, filter, { signal, onProgress: setProgress }),
    staleTime: Infinity,
  });

  if (isError) return <Banner tone="danger" text={t('failed')} />;
  if (tables) return <ExportFiles tables={tables} studyCode={filter.studyCode} />;
  return (
    <section className="card stack">
      <h2>{t('preparing')}</h2>
      <progress aria-label={t('preparing')} value={progress} />
      <div className="row spread">
        <p role="status" className="secondary">
          {t('progress', { percent: Math.floor((progress ?? 0) * 100) })}
        </p>
        <button type="button" className="button" onClick={onCancel}>
          {t('common:cancel')}
        </button>
      </div>
    </section>
  );
}
