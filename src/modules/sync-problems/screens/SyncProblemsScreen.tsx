import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedReportList } from '@/src/modules/reports/components/FailedReportList';
import { ConnectionBanner } from '@/src/modules/sync/components/ConnectionBanner';
import { useSyncProblems } from '@/src/modules/sync/use-sync-problems';
import { DuplicatePairCard } from '@/src/modules/sync-problems/components/DuplicatePairCard';
import { MalformedRecordList } from '@/src/modules/sync-problems/components/MalformedRecordList';
import { OrphanGroupCard } from '@/src/modules/sync-problems/components/OrphanGroupCard';
import { SyncNoticeCard } from '@/src/modules/sync-problems/components/SyncNoticeCard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Section } from '@/src/shared/ui/Section';

export function SyncProblemsScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { orphanGroups, duplicatePairs, notices, malformedPaths, mostUrgent } = useSyncProblems();

  return (
    <ScreenLayout title={t('problems.title')}>
      <ConnectionBanner />
      {mostUrgent === undefined && (
        <EmptyState
          icon="task-alt"
          title={t('problems.emptyTitle')}
          message={t('problems.emptyMessage')}
        />
      )}
      {orphanGroups.length > 0 && (
        <Section title={t('orphans.title')} description={t('orphans.description')}>
          {orphanGroups.map((group) => (
            <OrphanGroupCard key={group.patientId} {...group} />
          ))}
        </Section>
      )}
      <FailedReportList />
      {duplicatePairs.length > 0 && (
        <Section title={t('duplicates.title')} description={t('duplicates.description')}>
          {duplicatePairs.map((pair) => (
            <DuplicatePairCard key={pair[0].id + pair[1].id} pair={pair} />
          ))}
        </Section>
      )}
      {notices.length > 0 && (
        <Section title={t('notices.title')} description={t('notices.description')}>
          {notices.map((notice) => (
            <SyncNoticeCard key={notice.id} notice={notice} />
          ))}
        </Section>
      )}
      {malformedPaths.length > 0 && <MalformedRecordList paths={malformedPaths} />}
    </ScreenLayout>
  );
}
