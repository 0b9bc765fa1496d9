import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { OutdatedSessionCard } from '@/src/modules/results/components/OutdatedSessionCard';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { isBornBySession } from '@/src/modules/results/correction-form';
import { listOutdatedSessions } from '@/src/modules/results/corrections-repository';
import { useBatchCorrection } from '@/src/modules/results/use-batch-correction';
import type { Patient } from '@/src/records/patient';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';
import { spacing } from '@/src/shared/theme/tokens';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ListSeparator } from '@/src/shared/ui/ListSeparator';
import { Typography } from '@/src/shared/ui/Typography';

function OutdatedSessionList({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('results', { keyPrefix: 'earlier' });
  const navigation = useNavigation();
  const [isExcludedById, setIsExcludedById] = useState<Record<string, boolean>>({});
  const { mutate, isPending, data: failureCount = 0 } = useBatchCorrection(patient);
  const sessions = useLocalQuery(listOutdatedSessions, patient);
  const selectedSessions = sessions.filter(
    (session) => !isExcludedById[session.id] && isBornBySession(patient.dob, session),
  );

  function correctSelected(): void {
    mutate(selectedSessions, { onSuccess: (count) => count === 0 && navigation.goBack() });
  }

  if (sessions.length === 0) {
    return (
      <PatientScreenLayout title={t('title')} patientId={patient.id}>
        <EmptyState icon="task-alt" title={t('emptyTitle')} message={t('emptyMessage')} />
      </PatientScreenLayout>
    );
  }
  return (
    <PatientScreenLayout
      title={t('title')}
      patientId={patient.id}
      isScrollable={false}
      footer={
        <>
          {failureCount > 0 && <Banner tone="danger" message={t('failed')} />}
          <Button
            label={t('submit', { count: selectedSessions.length })}
            isDisabled={selectedSessions.length === 0}
            isBusy={isPending}
            onPress={correctSelected}
          />
          <Button label={t('skip')} variant="secondary" onPress={navigation.goBack} />
        </>
      }
    >
      <FlashList
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item: session }) => (
          <OutdatedSessionCard
            session={session}
            isCorrectable={isBornBySession(patient.dob, session)}
            isChecked={!isExcludedById[session.id]}
            onChange={(isChecked) =>
              setIsExcludedById({ ...isExcludedById, [session.id]: !isChecked })
            }
          />
        )}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={<Typography variant="secondary">{t('description')}</Typography>}
        ListHeaderComponentStyle={styles.bottomPadding}
        contentContainerStyle={styles.bottomPadding}
      />
    </PatientScreenLayout>
  );
}

export function CorrectEarlierSessionsScreen({
  route,
}: RootScreenProps<'CorrectEarlierSessions'>): ReactElement {
  const patient = useRecord('patient', route.params.patientId);
  return patient ? <OutdatedSessionList patient={patient} /> : <DeletedPatient />;
}

const styles = StyleSheet.create({ bottomPadding: { paddingBottom: spacing.medium } });
