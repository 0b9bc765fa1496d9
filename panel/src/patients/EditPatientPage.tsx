import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { useAccount } from '@/panel/src/data/account-context';
import { Page } from '@/panel/src/layout/Page';
import { savePatientChanges } from '@/panel/src/patients/patient-writes';
import { PatientForm } from '@/panel/src/patients/PatientForm';
import { PatientLoader } from '@/panel/src/patients/PatientLoader';
import type { Patient } from '@/src/records/patient';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { getPatientChanges } from '@/src/shared/forms/patient-form';

function PatientEditor({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('patients');
  const account = useAccount();
  // patient follows the server, but the changes are relative to the copy that the form opened with.
  const [initialPatient] = useState(patient);

  return (
    <Page title={t('form.editTitle')} subtitle={formatIdentityLine(patient)}>
      <PatientForm
        patientId={patient.id}
        initialPatient={initialPatient}
        onSave={(fields) =>
          savePatientChanges(
            account,
            initialPatient,
            getPatientChanges(initialPatient, fields, new Date()),
          )
        }
      />
    </Page>
  );
}

export function EditPatientPage(): ReactElement {
  const { patientId = null } = useParams();
  return (
    <PatientLoader patientId={patientId}>
      {(patient) => <PatientEditor patient={patient} />}
    </PatientLoader>
  );
}
