import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPatientRecords } from '@/src/modules/sync/orphans-repository';
import { mergePatients, orderMergePair } from '@/src/modules/sync-problems/merge-patients';
import { formatRecordCounts } from '@/src/modules/sync-problems/problem-text';
import { useRecordTransfer } from '@/src/modules/sync-problems/use-record-transfer';
import type { Patient } from '@/src/records/patient';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Stack } from '@/src/shared/ui/Stack';

function DuplicateRow({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const countsText = formatRecordCounts(useLocalQuery(listPatientRecords, patient.id));
  return (
    <ListRow
      title={formatIdentityLine(patient)}
      subtitle={
        patient.companionLinked ? [countsText, t('duplicates.linked')].join(SEPARATOR) : countsText
      }
      hasChevron
      onPress={() => navigation.navigate('PatientForm', { patientId: patient.id })}
    />
  );
}

export function DuplicatePairCard({ pair }: { pair: [Patient, Patient] }): ReactElement {
  const { t } = useTranslation('sync');
  const [isConfirming, setIsConfirming] = useState(false);
  const { kept, duplicate } = useLocalQuery(orderMergePair, pair);
  const { startTransfer, isBusy, error } = useRecordTransfer(duplicate.id);
  const mayBeTwoPeople = kept.dob !== duplicate.dob || kept.sex !== duplicate.sex;

  return (
    <Stack>
      <DividedCard>
        <DuplicateRow patient={kept} />
        <DuplicateRow patient={duplicate} />
      </DividedCard>
      <Button
        label={t('duplicates.merge')}
        variant="secondary"
        icon="merge"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('duplicates.mergeTitle')}
        message={t(kept.companionLinked ? 'duplicates.keepLinked' : 'duplicates.keepFirst', {
          identity: formatIdentityLine(kept),
        })}
        confirmLabel={t('duplicates.mergeConfirm')}
        isBusy={isBusy}
        error={error}
        onConfirm={() => startTransfer((writer) => mergePatients(writer, kept.id, duplicate.id))}
        onCancel={() => setIsConfirming(false)}
      >
        {mayBeTwoPeople && <Banner tone="warning" message={t('duplicates.differentDetails')} />}
        {duplicate.companionLinked && (
          <Banner tone="warning" message={t('duplicates.bothLinked')} />
        )}
      </ConfirmDialog>
    </Stack>
  );
}
