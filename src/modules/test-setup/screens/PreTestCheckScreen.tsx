import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreTestForm } from '@/src/modules/test-setup/components/PreTestForm';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function PreTestCheckScreen({ route }: RootScreenProps<'PreTestCheck'>): ReactElement {
  const { t } = useTranslation('spirometry');
  const patient = useRecord('patient', route.params.patientId);
  if (patient) return <PreTestForm patient={patient} newTest={route.params} />;

  return (
    <ScreenLayout title={t('check.title')}>
      <EmptyState
        icon="person-off"
        title={t('check.patientMissing')}
        message={t('check.patientMissingHint')}
      />
    </ScreenLayout>
  );
}
