import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { PatientFormFields } from '@/src/modules/patients/components/PatientFormFields';
import { hasDuplicateIdNo } from '@/src/modules/patients/patients-repository';
import { usePatientActions } from '@/src/modules/patients/use-patient-actions';
import type { Patient } from '@/src/records/patient';
import { formatFullName, formatIdentityLine } from '@/src/shared/format/patient-text';
import {
  buildPatientFormSchema,
  getPatientFormValues,
  type PatientFields,
} from '@/src/shared/forms/patient-form';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DeleteRecordButton } from '@/src/shared/ui/DeleteRecordButton';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { FieldError } from '@/src/shared/ui/FieldError';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

function PatientForm({ patient }: { patient: Patient | null }): ReactElement {
  const { t } = useTranslation('patients');
  const { database } = useStore();
  const navigation = useNavigation();
  const [initialPatient] = useState(patient);
  const [schema] = useState(() =>
    buildPatientFormSchema(patient, (patientIdNo) =>
      hasDuplicateIdNo(database, patientIdNo, patient?.id),
    ),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getPatientFormValues(initialPatient),
  });
  const guard = useDiscardGuard(formState.isDirty);
  const { addPatient, editPatient, removePatient } = usePatientActions(guard.allowLeave);
  const { runWrite, writeError } = useLocalWrite();

  function savePatient(fields: PatientFields): void {
    // Validation is asynchronous, so the second submit of a double tap arrives after the first left.
    if (!navigation.isFocused()) return;
    runWrite(() => (initialPatient ? editPatient(initialPatient, fields) : addPatient(fields)));
  }

  return (
    <ScreenLayout
      header="close"
      title={t(patient ? 'form.editTitle' : 'form.newTitle')}
      subtitle={patient ? formatIdentityLine(patient) : undefined}
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && <FieldError message={t('form.invalid')} />}
          {writeError ? <Banner tone="danger" message={writeError} /> : null}
          <Button label={t('form.save')} onPress={handleSubmit(savePatient)} />
        </>
      }
    >
      <PatientFormFields control={control} />
      {patient && (
        <DeleteRecordButton
          label={t('delete.action')}
          title={t('delete.title', { name: formatFullName(patient) })}
          message={t('delete.message')}
          onDelete={() => removePatient(patient.id)}
        />
      )}
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}

export function PatientFormScreen({ route }: RootScreenProps<'PatientForm'>): ReactElement {
  const patientId = route.params?.patientId;
  const patient = useRecord('patient', patientId);
  if (patientId !== undefined && patient === null) return <DeletedPatient />;
  return <PatientForm patient={patient} />;
}
