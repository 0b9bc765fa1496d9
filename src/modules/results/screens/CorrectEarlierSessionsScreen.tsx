import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DetailsChange } from '@/src/clinical/session/correction-offers';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { CorrectionOfferCard } from '@/src/modules/results/components/CorrectionOfferCard';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { useBatchCorrection } from '@/src/modules/results/use-batch-correction';
import { listPatientOffers } from '@/src/modules/sessions/offers-repository';
import type { Patient } from '@/src/records/patient';
import { useOfferSelection } from '@/src/shared/forms/use-offer-selection';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';
import { spacing } from '@/src/shared/theme/tokens';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ListSeparator } from '@/src/shared/ui/ListSeparator';
import { Typography } from '@/src/shared/ui/Typography';
import { useNow } from '@/src/shared/ui/use-now';

function OfferList({ patient, change }: { patient: Patient; change: DetailsChange }): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'offers' });
  const navigation = useNavigation();
  const { mutate, isPending, data: failureCount = 0 } = useBatchCorrection(change);
  const offers = useLocalQuery(listPatientOffers, patient.id, change, useNow());
  const { selectedOffers, setOfferSelected } = useOfferSelection(offers);
  const hasSelection = selectedOffers.length > 0;

  function correctSelected(): void {
    const sessions = selectedOffers.map(({ session }) => session);
    mutate(sessions, { onSuccess: (count) => count === 0 && navigation.goBack() });
  }

  if (offers.length === 0) {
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
          {hasSelection && (
            <Button
              label={t('submit', { count: selectedOffers.length })}
              isBusy={isPending}
              onPress={correctSelected}
            />
          )}
          <Button
            label={t('skip')}
            variant={hasSelection ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <FlashList
        data={offers}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item: offer }) => (
          <CorrectionOfferCard
            offer={offer}
            isChecked={selectedOffers.includes(offer)}
            onChange={(isChecked) => setOfferSelected(offer, isChecked)}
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
  return patient ? (
    <OfferList patient={patient} change={route.params.change} />
  ) : (
    <DeletedPatient />
  );
}

const styles = StyleSheet.create({ bottomPadding: { paddingBottom: spacing.medium } });
