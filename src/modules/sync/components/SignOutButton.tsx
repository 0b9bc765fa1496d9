import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '@/src/modules/auth/use-stored-account';
import { useSyncSummary } from '@/src/modules/sync/use-sync-summary';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const { unsyncedSessionCount, waitingCount } = useSyncSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: useAccountActions().signOutAccount });

  function getMessage(): string {
    if (unsyncedSessionCount > 0)
      return t('signOut.unsyncedTests', { count: unsyncedSessionCount });
    if (waitingCount > 0) return t('signOut.unsyncedChanges', { count: waitingCount });
    return t('signOut.synced');
  }

  return (
    <>
      <Button
        label={t('auth:signOut')}
        variant="secondary"
        icon="logout"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={getMessage()}
        confirmLabel={t('signOut.confirm')}
        isBusy={signOut.isPending}
        error={signOut.isError ? t('auth:failure.unknown') : undefined}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
