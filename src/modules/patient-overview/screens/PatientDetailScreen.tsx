import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenBdTestList } from '@/src/modules/bronchodilator/components/OpenBdTestList';
import { DemographicsCard } from '@/src/modules/patient-overview/components/DemographicsCard';
import { SessionHistory } from '@/src/modules/patient-overview/components/SessionHistory';
import type { OverviewScreenProps } from '@/src/modules/patient-overview/overview-routes';
import { usePatientOverview } from '@/src/modules/patient-overview/use-patient-overview';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { formatPatientId } from '@/src/modules/patients/patient-labels';
import { ReminderSection } from '@/src/modules/reminders/components/ReminderSection';
import { SymptomLog } from '@/src/modules/symptoms/components/SymptomLog';
import { TrendCard } from '@/src/modules/trends/components/TrendCard';
import { formatFullName } from '@/src/shared/format/patient-text';
import { Banner } from '@/src/shared/ui/Banner';
import { IconButton } from '@/src/shared/ui/IconButton';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function PatientDetailScreen({
  navigation,
  route,
}: OverviewScreenProps<'PatientDetail'>): ReactElement {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const overview = usePatientOverview(patientId);
  if (overview === null) return <DeletedPatient />;
  const { patient, hasDuplicateId } = overview;

  return (
    <ScreenLayout
      key={patientId}
      title={formatFullName(patient)}
      subtitle={formatPatientId(patient)}
      action={
        <IconButton
          icon="edit"
          label={t('detail.edit')}
          onPress={() => navigation.navigate('PatientForm', { patientId })}
        />
      }
    >
      {hasDuplicateId && (
        <Banner
          tone="warning"
          message={t('detail.duplicateId', { patientIdNo: patient.patientIdNo })}
        />
      )}
      <DemographicsCard patient={patient} />
      <OpenBdTestList patientId={patientId} />
      <TrendCard patientId={patientId} />
      <SessionHistory patientId={patientId} />
      <SymptomLog patientId={patientId} />
      <ReminderSection patient={patient} />
    </ScreenLayout>
  );
}
