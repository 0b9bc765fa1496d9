import { useMutation } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removePendingDeletion } from '@/src/modules/account-deletion/pending-deletions';
import {
  useLocalErasure,
  type DeletionScreenProps,
} from '@/src/modules/account-deletion/use-deletion-progress';
import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import { useServices } from '@/src/shared/services/services';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';

/** Erases an account that another device deleted. It returns after a restart until it is dismissed. */
export function RemoteDeletionScreen({
  deletion,
  databaseOwner,
  onContinue,
}: DeletionScreenProps): ReactElement {
  const { t } = useTranslation(['sync', 'auth', 'common']);
  const { firebase, secureStorage } = useServices();
  const erasure = useLocalErasure(deletion.uid, databaseOwner);
  const dismissal = useMutation({
    async mutationFn() {
      await signOut(firebase.auth);
      await removePendingDeletion(secureStorage, deletion.uid);
    },
    onSuccess: () => onContinue(),
  });

  return (
    <BrandLayout title={t('remoteDeletion.title')} subtitle={deletion.email}>
      {erasure.isPending && <Banner message={t('deletionProgress.erasing')} />}
      {erasure.isError && (
        <>
          <Banner tone="danger" message={t('deletionProgress.eraseFailed')} />
          <Button label={t('common:retry')} onPress={() => erasure.refetch()} />
        </>
      )}
      {erasure.isSuccess && (
        <>
          <Banner tone="warning" icon="phonelink-erase" message={t('remoteDeletion.message')} />
          {dismissal.isError && <Banner tone="danger" message={t('auth:failure.unknown')} />}
          <Button
            label={t('common:continue')}
            isBusy={dismissal.isPending}
            onPress={() => dismissal.mutate()}
          />
        </>
      )}
    </BrandLayout>
  );
}
