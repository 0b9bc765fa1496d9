import type { ReactElement } from 'react';

import { OpenBdTestList } from '@/src/modules/bronchodilator/components/OpenBdTestList';
import { DemographicsCard } from '@/src/modules/patient-overview/components/DemographicsCard';
import { SessionHistory } from '@/src/modules/patient-overview/components/SessionHistory';
import type { OverviewScreenProps } from '@/src/modules/patient-overview/overview-routes';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { formatPatientId } from '@/src/modules/patients/patient-labels';
import { hasDuplicateIdNo } from '@/src/modules/patients/patients-repository';
import { ReminderSection } from '@/src/modules/reminders/components/ReminderSection';
import { SymptomLog } from '@/src/modules/symptoms/components/SymptomLog';
import { LatestSessionsDownload } from '@/src/modules/sync/components/LatestSessionsDownload';
import { TrendSection } from '@/src/modules/trends/components/TrendSection';
import { formatFullName } from '@/src/shared/format/patient-text';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { IconButton } from '@/src/shared/ui/IconButton';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

const t = getTranslator('patients');

export function PatientDetailScreen({
  navigation,
  route,
}: OverviewScreenProps<'PatientDetail'>): ReactElement {
  const { patientId } = route.params;
  const patient = useRecord('patient', patientId);
  const hasDuplicateId = useLocalQuery(hasDuplicateIdNo, patient?.patientIdNo ?? '', patientId);
  if (patient === null) return <DeletedPatient />;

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
          action={{
            label: t('detail.reviewDuplicate'),
            onPress: () => navigation.navigate('SyncProblems'),
          }}
        />
      )}
      <DeferredSections>
        {/* The fragment mounts these in one commit. */}
        <>
          <DemographicsCard patient={patient} />
          <OpenBdTestList patientId={patientId} />
          <TrendSection patientId={patientId} />
        </>
        <SessionHistory patientId={patientId} />
        <SymptomLog patientId={patientId} />
        <ReminderSection patient={patient} />
      </DeferredSections>
      <LatestSessionsDownload patientId={patientId} />
    </ScreenLayout>
  );
}
