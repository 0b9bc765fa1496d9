import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { PatientFormFields } from '@/src/modules/patients/components/PatientFormFields';
import { hasDuplicateIdNo, hasSessions } from '@/src/modules/patients/patients-repository';
import type { Patient } from '@/src/records/patient';
import { formatFullName, formatIdentityLine } from '@/src/shared/format/patient-text';
import {
  buildNewPatient,
  buildPatientFormSchema,
  getPatientChanges,
  getPatientFormValues,
  type PatientFields,
} from '@/src/shared/forms/patient-form';
import {
  PATIENT_LIST_PARAMS,
  type RootNavigation,
  type RootScreenProps,
} from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { FieldError } from '@/src/shared/ui/FieldError';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

/** These do not change in life, so an edit means that earlier sessions used a wrong value. */
const CONSTANT_DEMOGRAPHICS = ['sex', 'dob', 'ethnicity'] as const;

function PatientForm({ patient }: { patient: Patient | null }): ReactElement {
  const { t } = useTranslation('patients');
  const { database, ownerId, createId } = useStore();
  const navigation = useNavigation<RootNavigation>();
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
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(formState.isDirty);

  function addPatient(fields: PatientFields): void {
    const patientId = createId();
    const newPatient = buildNewPatient({ id: patientId, ownerId }, fields, new Date());
    const params = { screen: 'PatientDetail', params: { patientId }, initial: false } as const;
    saveAndLeave(
      (writer) => writer.saveRecord('patient', newPatient),
      () => navigation.popTo('Tabs', { screen: 'PatientsTab', params }),
    );
  }

  function editPatient(patientId: string, changes: Partial<Patient>): void {
    const isCorrection = CONSTANT_DEMOGRAPHICS.some((name) => name in changes);
    saveAndLeave(
      (writer) => writer.updateRecord('patient', patientId, changes),
      () =>
        isCorrection && hasSessions(database, patientId)
          ? navigation.replace('CorrectEarlierSessions', { patientId })
          : navigation.goBack(),
    );
  }

  function savePatient(fields: PatientFields): void {
    if (initialPatient === null) addPatient(fields);
    else editPatient(initialPatient.id, getPatientChanges(initialPatient, fields, new Date()));
  }

  function openPatientList(): void {
    guard.allowLeave();
    navigation.popTo('Tabs', PATIENT_LIST_PARAMS);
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
        <DestructiveButton
          label={t('delete.action')}
          title={t('delete.title', { name: formatFullName(patient) })}
          message={t('delete.message')}
          operation={(writer) => writer.deleteRecord('patient', patient.id)}
          onSaved={openPatientList}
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
  return <PatientForm key={patientId} patient={patient} />;
}
