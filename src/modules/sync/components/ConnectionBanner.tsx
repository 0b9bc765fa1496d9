import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '@/src/modules/auth/use-stored-account';
import { useSyncEngine } from '@/src/modules/sync/SyncProvider';
import { useSyncSummary } from '@/src/modules/sync/use-sync-summary';
import { Banner } from '@/src/shared/ui/Banner';

function SignedOutBanner(): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const signOut = useMutation({ mutationFn: useAccountActions().signOutAccount });
  return (
    <Banner
      tone="warning"
      message={t(signOut.isError ? 'auth:failure.unknown' : 'banner.signedOut')}
      action={{
        label: t('banner.signInAgain'),
        onPress: signOut.mutate,
        isBusy: signOut.isPending,
      }}
    />
  );
}

/** Says why changes are not being exchanged with the server. Renders nothing while they are. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { status, waitingCount, failedCount } = useSyncSummary();
  const retryAction = { label: t('banner.retryNow'), onPress: useSyncEngine().restartSync };

  switch (status) {
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-off"
          message={t('banner.offline', { count: waitingCount })}
        />
      );
    case 'signedOut':
      return <SignedOutBanner />;
    case 'uploadFailed':
      return (
        <Banner
          tone="danger"
          message={t('banner.uploadFailed', { count: failedCount })}
          action={retryAction}
        />
      );
    case 'pullFailed':
      return <Banner tone="warning" message={t('banner.pullFailed')} action={retryAction} />;
    default:
      return null;
  }
}
