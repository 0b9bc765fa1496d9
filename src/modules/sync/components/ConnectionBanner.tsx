import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '@/src/modules/auth/use-stored-account';
import { lastSyncedAtPreference } from '@/src/modules/sync/pull-cursor';
import { useSyncEngine } from '@/src/modules/sync/SyncProvider';
import { useIsRestored } from '@/src/modules/sync/use-is-restored';
import { useSyncSummary } from '@/src/modules/sync/use-sync-summary';
import { formatDateTime } from '@/src/shared/format/dates';
import { usePreference } from '@/src/shared/store/use-preference';
import { Banner } from '@/src/shared/ui/Banner';

function SignedOutBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const signOut = useMutation({ mutationFn: useAccountActions().signOutAccount });
  return (
    <Banner
      tone="warning"
      message={signOut.isError ? t('auth:failure.unknown') : message}
      action={{
        label: t('banner.signInAgain'),
        onPress: signOut.mutate,
        isBusy: signOut.isPending,
      }}
    />
  );
}

/** States how current this phone's records are. */
function useFreshnessText(): string {
  const { t } = useTranslation('sync');
  const lastSyncedAt = usePreference(lastSyncedAtPreference);
  if (!useIsRestored()) return t('banner.incomplete');
  return lastSyncedAt ? t('banner.lastSynced', { time: formatDateTime(lastSyncedAt) }) : '';
}

/** Shows the reason that this phone and the server differ. Renders nothing during a routine sync. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { status, waitingCount, failedCount } = useSyncSummary();
  const isRestored = useIsRestored();
  const freshnessText = useFreshnessText();
  const retryAction = { label: t('banner.retryNow'), onPress: useSyncEngine().restartSync };
  const appendFreshness = (message: string): string => `${message} ${freshnessText}`.trim();

  switch (status) {
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-off"
          message={appendFreshness(t('banner.offline', { count: waitingCount }))}
        />
      );
    case 'signedOut':
      return <SignedOutBanner message={appendFreshness(t('banner.signedOut'))} />;
    case 'uploadFailed':
      return (
        <Banner
          tone="danger"
          message={appendFreshness(t('banner.uploadFailed', { count: failedCount }))}
          action={retryAction}
        />
      );
    case 'pullFailed':
      return (
        <Banner
          tone="warning"
          message={appendFreshness(t('banner.pullFailed'))}
          action={retryAction}
        />
      );
    default:
      if (isRestored) return null;
      return <Banner icon="cloud-download" message={appendFreshness(t('banner.restoring'))} />;
  }
}
