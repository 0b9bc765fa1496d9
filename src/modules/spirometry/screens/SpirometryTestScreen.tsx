import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveTest } from '@/src/modules/spirometry/components/ActiveTest';
import { MANOEUVRES } from '@/src/modules/spirometry/manoeuvres/manoeuvres';
import type { Session } from '@/src/records/session';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function SpirometryTestScreen({
  route,
  navigation,
}: RootScreenProps<'SpirometryTest'>): ReactElement {
  const { t } = useTranslation(['spirometry', 'results', 'testSetup']);
  const session = useRecord('session', route.params.sessionId);
  const patient = useRecord('patient', session?.patientId);
  const definition = session && MANOEUVRES[session.type];

  function openResult({ id, bdPairId }: Session): void {
    if (bdPairId) navigation.replace('BronchodilatorTest', { bdTestId: bdPairId });
    else navigation.replace('SpirometryResult', { sessionId: id });
  }

  if (session?.status !== 'in_progress' || !definition) {
    return (
      <ScreenLayout title={t('testSetup:setup.title')}>
        <EmptyState icon="air" title={t('unavailable.title')} message={t('unavailable.message')}>
          {session && (
            <Button label={t('unavailable.openResult')} onPress={() => openResult(session)} />
          )}
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <ActiveTest
      key={session.id}
      definition={definition}
      session={session}
      identityLine={patient ? formatIdentityLine(patient) : t('results:screen.deletedPatient')}
      onFinished={() => openResult(session)}
    />
  );
}
