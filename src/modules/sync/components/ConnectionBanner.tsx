import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/modules/auth/account-context';
import { useAccountActions } from '@/src/modules/auth/use-stored-account';
import { isRestoredPreference } from '@/src/modules/sync/pull-cursor';
import { useSyncEngine } from '@/src/modules/sync/SyncProvider';
import { useSyncSummary } from '@/src/modules/sync/use-sync-summary';
import { usePreference } from '@/src/shared/store/use-preference';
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

function RestoreBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const isRestored = usePreference(isRestoredPreference);
  const isNewAccount = useAccount().signUpProfile !== null;
  if (isRestored || isNewAccount) return null;
  return <Banner icon="cloud-download" message={t('banner.restoring')} />;
}

/** Says why this phone and the server differ. Renders nothing during a routine sync. */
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
    case 'pulling':
      return <RestoreBanner />;
    default:
      return null;
  }
}
