import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveTest } from '@/src/modules/spirometry/components/ActiveTest';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function SpirometryTestScreen({ route }: RootScreenProps<'SpirometryTest'>): ReactElement {
  const { t } = useTranslation(['spirometry', 'results', 'testSetup']);
  const session = useRecord('session', route.params.sessionId);
  const patient = useRecord('patient', session?.patientId);

  if (session?.status !== 'in_progress') {
    return (
      <ScreenLayout title={t('testSetup:setup.title')}>
        <EmptyState icon="air" title={t('unavailable.title')} message={t('unavailable.message')} />
      </ScreenLayout>
    );
  }
  const identityLine = patient ? formatIdentityLine(patient) : t('results:screen.deletedPatient');
  return <ActiveTest key={session.id} session={session} identityLine={identityLine} />;
}
