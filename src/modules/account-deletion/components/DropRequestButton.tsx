import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  removePendingDeletion,
  type PendingDeletion,
} from '@/src/modules/account-deletion/pending-deletions';
import { useServices } from '@/src/shared/services/services';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

type DropRequestButtonProps = { deletion: PendingDeletion; onDropped: () => void };

/** For a clinician who cannot sign in to send the request. */
export function DropRequestButton({ deletion, onDropped }: DropRequestButtonProps): ReactElement {
  const { t } = useTranslation(['sync', 'auth']);
  const { secureStorage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const drop = useMutation({
    mutationFn: () => removePendingDeletion(secureStorage, deletion.uid),
    onSuccess: () => onDropped(),
  });

  return (
    <>
      <Button
        label={t('deletionProgress.drop')}
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deletionProgress.dropTitle')}
        message={t('deletionProgress.dropMessage', { email: deletion.email })}
        confirmLabel={t('deletionProgress.dropConfirm')}
        isDestructive
        isBusy={drop.isPending}
        error={drop.isError ? t('auth:failure.unknown') : undefined}
        onConfirm={drop.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
