import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateAgeYears } from '@/src/clinical/age';
import type { Patient } from '@/src/records/patient';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatFullName, formatInitials } from '@/src/shared/format/patient-text';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Button } from '@/src/shared/ui/Button';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { ListCard } from '@/src/shared/ui/ListCard';
import { useNow } from '@/src/shared/ui/use-now';

type SelectedPatientCardProps = { patient: Patient | null; onChoose: () => void };

export function SelectedPatientCard({ patient, onChoose }: SelectedPatientCardProps): ReactElement {
  const { t } = useTranslation('testSetup');
  const now = useNow();
  if (!patient) {
    return (
      <ListCard
        hasChevron
        leading={<IconSquare icon="person-search" />}
        title={t('setup.choosePatient')}
        subtitle={t('setup.choosePatientHint')}
        onPress={onChoose}
      />
    );
  }

  const { dob, heightCm, patientIdNo } = patient;
  const ageYears = formatDecimal(calculateAgeYears(dob, now), 1);
  return (
    <ListCard
      leading={<Avatar initials={formatInitials(patient)} />}
      title={formatFullName(patient)}
      subtitle={t('setup.patientSummary', { ageYears, heightCm, patientIdNo })}
      trailing={
        <Button
          variant="link"
          label={t('setup.change')}
          aria-label={t('setup.changePatient')}
          onPress={onChoose}
        />
      }
    />
  );
}
