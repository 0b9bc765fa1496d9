import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Patient } from '@/src/records/patient';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatFullName } from '@/src/shared/format/patient-text';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Section } from '@/src/shared/ui/Section';

export function DuplicatePatientList({ patients }: { patients: Patient[] }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  return (
    <Section
      title={t('problems.duplicatesTitle')}
      description={t('problems.duplicatesDescription')}
    >
      <DividedCard>
        {patients.map((patient) => (
          <ListRow
            key={patient.id}
            title={formatFullName(patient)}
            subtitle={t('problems.duplicateSubtitle', {
              patientIdNo: patient.patientIdNo,
              date: formatCalendarDate(patient.dob),
            })}
            hasChevron
            onPress={() => navigation.navigate('PatientForm', { patientId: patient.id })}
          />
        ))}
      </DividedCard>
    </Section>
  );
}
