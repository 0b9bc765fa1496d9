import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/panel/src/data/account-context';
import { Page } from '@/panel/src/layout/Page';
import { insertPatient } from '@/panel/src/patients/patient-writes';
import { PatientForm } from '@/panel/src/patients/PatientForm';
import { buildNewPatient } from '@/src/shared/forms/patient-form';

export function AddPatientPage(): ReactElement {
  const { t } = useTranslation('patients');
  const account = useAccount();
  const [identity] = useState(() => ({ id: crypto.randomUUID(), ownerId: account.ownerId }));

  return (
    <Page title={t('form.newTitle')}>
      <PatientForm
        patientId={identity.id}
        initialPatient={null}
        onSave={(fields) => insertPatient(account, buildNewPatient(identity, fields, new Date()))}
      />
    </Page>
  );
}
