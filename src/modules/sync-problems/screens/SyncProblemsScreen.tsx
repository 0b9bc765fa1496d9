import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/src/modules/sync/components/ConnectionBanner';
import { useSyncProblems } from '@/src/modules/sync/use-sync-problems';
import { DuplicatePatientList } from '@/src/modules/sync-problems/components/DuplicatePatientList';
import { MalformedRecordList } from '@/src/modules/sync-problems/components/MalformedRecordList';
import { OrphanedSessionCard } from '@/src/modules/sync-problems/components/OrphanedSessionCard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Section } from '@/src/shared/ui/Section';

export function SyncProblemsScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { orphanedSessions, duplicatePatients, malformedPaths } = useSyncProblems();
  const problemCount = orphanedSessions.length + duplicatePatients.length + malformedPaths.length;

  return (
    <ScreenLayout title={t('problems.title')}>
      <ConnectionBanner />
      {problemCount === 0 && (
        <EmptyState
          icon="task-alt"
          title={t('problems.emptyTitle')}
          message={t('problems.emptyMessage')}
        />
      )}
      {orphanedSessions.length > 0 && (
        <Section title={t('problems.orphansTitle')} description={t('problems.orphansDescription')}>
          {orphanedSessions.map((session) => (
            <OrphanedSessionCard key={session.id} session={session} />
          ))}
        </Section>
      )}
      {duplicatePatients.length > 0 && <DuplicatePatientList patients={duplicatePatients} />}
      {malformedPaths.length > 0 && <MalformedRecordList paths={malformedPaths} />}
    </ScreenLayout>
  );
}
