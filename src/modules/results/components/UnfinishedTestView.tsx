import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import type { Session } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';

export function UnfinishedTestView({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<RootNavigation>();

  return (
    <PatientScreenLayout title={getTestTitle(session)} patientId={session.patientId}>
      <EmptyState icon="air" title={t('unfinished.title')} message={t('unfinished.message')}>
        <Button
          label={t('unfinished.action')}
          onPress={() => navigation.replace('SpirometryTest', { sessionId: session.id })}
        />
      </EmptyState>
    </PatientScreenLayout>
  );
}
