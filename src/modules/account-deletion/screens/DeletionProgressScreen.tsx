import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DropRequestButton } from '@/src/modules/account-deletion/components/DropRequestButton';
import {
  useDeletionProgress,
  type DeletionScreenProps,
  type DeletionStatus,
} from '@/src/modules/account-deletion/use-deletion-progress';
import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import type { Tone } from '@/src/shared/theme/tokens';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';

const STATUS_TONES: Record<DeletionStatus, Tone> = {
  erasing: 'info',
  eraseFailed: 'danger',
  offline: 'warning',
  sending: 'info',
  sendFailed: 'warning',
  needsSignIn: 'warning',
  sent: 'success',
};

/** onContinue is unavailable until the request is sent: a sign-in would replace the Firebase user. */
export function DeletionProgressScreen({
  deletion,
  databaseOwner,
  onContinue,
}: DeletionScreenProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { status, retryErase } = useDeletionProgress(deletion, databaseOwner);

  return (
    <BrandLayout title={t('deletionProgress.title')} subtitle={deletion.email}>
      <Banner tone={STATUS_TONES[status]} message={t(`deletionProgress.${status}`)} />
      {status === 'eraseFailed' && <Button label={t('common:retry')} onPress={retryErase} />}
      {(status === 'sent' || status === 'needsSignIn') && (
        <Button label={t('common:continue')} onPress={onContinue} />
      )}
      {status === 'needsSignIn' && <DropRequestButton deletion={deletion} onDropped={onContinue} />}
    </BrandLayout>
  );
}
