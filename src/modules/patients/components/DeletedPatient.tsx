import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

/** Replaces a screen whose patient was deleted while it was open. */
export function DeletedPatient(): ReactElement {
  const { t } = useTranslation('patients');
  return (
    <ScreenLayout title={t('deleted.header')}>
      <EmptyState
        icon="person-off"
        tone="neutral"
        title={t('deleted.title')}
        message={t('deleted.message')}
      />
    </ScreenLayout>
  );
}
