import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function DeletedPatientNotice(): ReactElement {
  const { t } = useTranslation('oximetry');

  return (
    <ScreenLayout title={t('title')}>
      <EmptyState
        icon="person-off"
        title={t('patientDeleted.title')}
        message={t('patientDeleted.message')}
      />
    </ScreenLayout>
  );
}
