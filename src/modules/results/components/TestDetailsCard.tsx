import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncState } from '@/src/modules/sync/use-sync-state';
import type { Session } from '@/src/records/session';
import { buildSessionRows } from '@/src/shared/presentation/session/session-rows';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';

export function TestDetailsCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(['results', 'sync']);
  const syncState = useSyncState('session', session.id);
  const syncRow = { label: t('screen.syncState'), value: t(`sync:state.${syncState}`) };

  return (
    <KeyValueCard title={t('section.session')} rows={[...buildSessionRows(session), syncRow]} />
  );
}
