import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { getLinkCode } from '@/src/records/companion';
import type { Patient } from '@/src/records/patient';
import { formatFullName } from '@/src/shared/format/patient-text';
import { Card } from '@/src/shared/ui/Card';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { Typography } from '@/src/shared/ui/Typography';

type LinkCodeDialogProps = { patient: Patient; onClose: () => void };

export function LinkCodeDialog({ patient, onClose }: LinkCodeDialogProps): ReactElement {
  const { t } = useTranslation('chat');
  const code = getLinkCode(patient);
  const sharing = useMutation({
    mutationFn: () => Share.share({ message: t('link.shareText', { code }) }),
  });

  return (
    <ConfirmDialog
      isVisible
      title={t('link.title')}
      message={t('link.instructions', { name: formatFullName(patient) })}
      confirmLabel={t('link.share')}
      cancelLabel={t('link.close')}
      error={sharing.isError ? t('link.shareFailed') : undefined}
      onConfirm={sharing.mutate}
      onCancel={onClose}
    >
      <Card variant="tinted">
        <Typography selectable variant="bodyStrong" align="center">
          {code}
        </Typography>
      </Card>
    </ConfirmDialog>
  );
}
