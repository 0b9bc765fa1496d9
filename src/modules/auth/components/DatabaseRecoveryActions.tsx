import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccountDatabase } from '@/src/modules/auth/account-database';
import { useAccountActions } from '@/src/modules/auth/use-stored-account';
import { useServices } from '@/src/shared/services/services';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

type DatabaseRecoveryActionsProps = { uid: string; onReset: () => void };

export function DatabaseRecoveryActions({
  uid,
  onReset,
}: DatabaseRecoveryActionsProps): ReactElement {
  const { t } = useTranslation('auth');
  const services = useServices();
  const { signOutAccount } = useAccountActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: signOutAccount });
  const reset = useMutation({
    mutationFn: () => deleteAccountDatabase(services, uid),
    onSuccess: () => onReset(),
  });

  return (
    <>
      <Button label={t('signOut')} variant="secondary" onPress={signOut.mutate} />
      {signOut.isError && <Banner tone="danger" message={t('failure.unknown')} />}
      <Button
        label={t('storage.reset')}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('storage.resetTitle')}
        message={t('storage.resetMessage')}
        confirmLabel={t('storage.resetConfirm')}
        isDestructive
        isBusy={reset.isPending}
        error={reset.isError ? t('failure.unknown') : undefined}
        onConfirm={reset.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
