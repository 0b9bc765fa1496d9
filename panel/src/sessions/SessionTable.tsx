import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/panel/src/data/account-context';
import { useLivePage } from '@/panel/src/data/use-live-page';
import { buildSessionList } from '@/panel/src/sessions/session-queries';
import { SessionRow } from '@/panel/src/sessions/SessionRow';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { PagedTable } from '@/panel/src/ui/PagedTable';
import { Placeholder } from '@/panel/src/ui/Placeholder';
import { sessionSchema } from '@/src/records/session';

const COLUMNS = ['test', 'date', 'location', 'result', 'grade'] as const;

/** Without patientId, it lists the sessions of all patients and names each patient. */
export function SessionTable({
  label,
  patientId,
}: {
  label: string;
  patientId?: string;
}): ReactElement {
  const { t } = useTranslation('panel');
  const pageState = useLivePage(buildSessionList(useAccount(), patientId), sessionSchema);

  return (
    <LiveContent state={pageState}>
      {({ records, pagination }) => (
        <PagedTable
          label={label}
          columns={patientId ? COLUMNS : ['patient', ...COLUMNS]}
          rows={records.map((session) => (
            <SessionRow key={session.id} session={session} hasPatientCell={!patientId} />
          ))}
          pagination={pagination}
          emptyState={
            <Placeholder title={t('noSessions.title')} message={t('noSessions.message')} />
          }
        />
      )}
    </LiveContent>
  );
}
