import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lastSyncedAtPreference } from '@/src/modules/sync/pull-cursor';
import { formatSyncedStatus } from '@/src/modules/sync/sync-time-text';
import { useSyncProblems } from '@/src/modules/sync/use-sync-problems';
import { useSyncSummary, type OverallStatus } from '@/src/modules/sync/use-sync-summary';
import { usePreference } from '@/src/shared/store/use-preference';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';
import { useNow } from '@/src/shared/ui/use-now';

const STATUS_ICONS: Record<OverallStatus | 'needsReview', IconName> = {
  offline: 'cloud-off',
  signedOut: 'sync-disabled',
  uploadFailed: 'sync-problem',
  pullFailed: 'sync-problem',
  waiting: 'cloud-upload',
  pulling: 'sync',
  unfinished: 'smartphone',
  needsReview: 'sync-problem',
  synced: 'cloud-done',
};

export function SyncStatus(): ReactElement {
  const { t } = useTranslation('sync');
  const { status: syncStatus, waitingCount, unsyncedSessionCount } = useSyncSummary();
  const { mostUrgent } = useSyncProblems();
  const status = syncStatus === 'synced' && mostUrgent ? 'needsReview' : syncStatus;
  const syncedText = formatSyncedStatus(usePreference(lastSyncedAtPreference), useNow());
  return (
    <Row gap="tiny">
      <Icon name={STATUS_ICONS[status]} size="small" color="textSecondary" />
      <Typography variant="caption">
        {status === 'synced'
          ? syncedText
          : t(`status.${status}`, { waitingCount, unsyncedSessionCount })}
      </Typography>
    </Row>
  );
}
