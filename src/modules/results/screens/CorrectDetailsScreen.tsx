import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientPicker } from '@/src/modules/patients/components/PatientPicker';
import { CorrectionForm } from '@/src/modules/results/components/CorrectionForm';
import { DeletedTestView } from '@/src/modules/results/components/DeletedTestView';
import { DownloadState } from '@/src/modules/results/components/DownloadState';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { listMissingSessionIds } from '@/src/modules/results/corrections-repository';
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
  const { t } = useTranslation('results');

  return (
    <PatientScreenLayout
      title={t('correction.title')}
      patientId={session.patientId}
      footer={<Button label={t('correction.choosePatient')} onPress={onChoosePatient} />}
    >
      <Banner
        tone="warning"
        title={t('identity.deleted')}
        message={t('correction.patientDeleted')}
      />
      <KeyValueCard title={t('section.session')} rows={buildSessionRows(session)} />
    </PatientScreenLayout>
  );
}

function CorrectionView({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('results');
  const [patientId, setPatientId] = useState(session.patientId);
  const [isPicking, setIsPicking] = useState(false);
  const patient = useRecord('patient', patientId);
  const [missingSessionId] = useLocalQuery(listMissingSessionIds, session);

  function selectPatient({ id }: Patient): void {
    setPatientId(id);
    setIsPicking(false);
  }

  if (missingSessionId) {
    return (
      <PatientScreenLayout title={t('correction.title')} patientId={session.patientId}>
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
          session={session}
          patient={patient}
          onChangePatient={() => setIsPicking(true)}
        />
      )}
      <PatientPicker
        isVisible={isPicking}
        onSelect={selectPatient}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
}

export function CorrectDetailsScreen({ route }: RootScreenProps<'CorrectDetails'>): ReactElement {
  const session = useRecord('session', route.params.sessionId);
  return session ? <CorrectionView key={session.id} session={session} /> : <DeletedTestView />;
}
