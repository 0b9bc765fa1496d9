import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientPicker } from '@/src/modules/patients/components/PatientPicker';
import { CorrectionForm } from '@/src/modules/results/components/CorrectionForm';
import { DeletedTestView } from '@/src/modules/results/components/DeletedTestView';
import { DownloadState } from '@/src/modules/results/components/DownloadState';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { findTestDetails, listMissingSessionIds } from '@/src/modules/sessions/session-pairs';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { buildSessionRows } from '@/src/shared/presentation/session/session-rows';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';

type MissingPatientViewProps = { session: Session; onChoosePatient: () => void };

function MissingPatientView({ session, onChoosePatient }: MissingPatientViewProps): ReactElement {
  const { t } = useTranslation(['corrections', 'results']);

  return (
    <PatientScreenLayout
      title={t('form.title')}
      patientId={session.patientId}
      footer={<Button label={t('form.choosePatient')} onPress={onChoosePatient} />}
    >
      <Banner
        tone="warning"
        title={t('results:identity.deleted')}
        message={t('form.patientDeleted')}
      />
      <KeyValueCard title={t('results:section.session')} rows={buildSessionRows(session)} />
    </PatientScreenLayout>
  );
}

function CorrectionView({
  session,
  patientId,
}: {
  session: Session;
  patientId: string;
}): ReactElement {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation<RootScreenProps<'CorrectDetails'>['navigation']>();
  const [isPicking, setIsPicking] = useState(false);
  const patient = useRecord('patient', patientId);
  const test = useLocalQuery(findTestDetails, session.id);
  const [missingSessionId] = useLocalQuery(listMissingSessionIds, session);

  function selectPatient({ id }: Patient): void {
    navigation.setParams({ patientId: id });
    setIsPicking(false);
  }

  if (test === null) {
    return (
      <PatientScreenLayout title={t('form.title')} patientId={session.patientId}>
        <DownloadState sessionId={missingSessionId} />
      </PatientScreenLayout>
    );
  }
  return (
    <>
      {patient === null ? (
        <MissingPatientView session={session} onChoosePatient={() => setIsPicking(true)} />
      ) : (
        <CorrectionForm
          key={patient.id}
          test={test}
          patient={patient}
          onChangePatient={() => setIsPicking(true)}
        />
      )}
      <PatientPicker
        isVisible={isPicking}
        selectFor={{ sessionId: session.id }}
        onSelect={selectPatient}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
}

/** The patientId parameter is the patient that the test is to move to. */
export function CorrectDetailsScreen({ route }: RootScreenProps<'CorrectDetails'>): ReactElement {
  const session = useRecord('session', route.params.sessionId);
  if (session === null) return <DeletedTestView />;
  const patientId = route.params.patientId ?? session.patientId;
  return <CorrectionView key={session.id} session={session} patientId={patientId} />;
}
