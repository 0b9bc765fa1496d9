import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { Patient } from '@/src/records/patient';
import { formatFullName } from '@/src/shared/format/patient-text';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { Typography } from '@/src/shared/ui/Typography';

/** The link code is patient.id: a random UUID, unlike the clinic's patient ID number. */
export function LinkNotice({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('chat');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const sharing = useMutation({
    mutationFn: () => Share.share({ message: t('link.shareText', { code: patient.id }) }),
  });

  function closeDialog(): void {
    sharing.reset();
    setIsDialogVisible(false);
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="link-off"
        message={t('link.notLinked')}
        action={{ label: t('link.action'), onPress: () => setIsDialogVisible(true) }}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('link.title')}
        message={t('link.instructions', { name: formatFullName(patient) })}
        confirmLabel={t('link.share')}
        cancelLabel={t('link.close')}
        error={sharing.isError ? t('link.shareFailed') : undefined}
        onConfirm={sharing.mutate}
        onCancel={closeDialog}
      >
        <Card variant="tinted">
          <Typography selectable variant="bodyStrong" align="center">
            {patient.id}
          </Typography>
        </Card>
      </ConfirmDialog>
    </>
  );
}
