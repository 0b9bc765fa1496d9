import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRecordedHeight } from '@/src/clinical/height';
import { diffDetails } from '@/src/clinical/session/correction-offers';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { EntryQuestionDialog } from '@/src/modules/patients/components/EntryQuestionDialog';
import { PatientFormFields } from '@/src/modules/patients/components/PatientFormFields';
import { hasDuplicateIdNo } from '@/src/modules/patients/patients-repository';
import { findPatientWithSimilarId } from '@/src/modules/patients/similar-id-repository';
import { useCorrectionOffer } from '@/src/modules/sessions/use-correction-offer';
import type { Patient } from '@/src/records/patient';
import { formatFullName, formatIdentityLine } from '@/src/shared/format/patient-text';
import {
  buildHeightQuestion,
  buildSamePatientQuestion,
  type EntryQuestion,
} from '@/src/shared/forms/entry-questions';
import {
  buildNewPatient,
  buildPatientFormSchema,
  getPatientChanges,
  getPatientFormValues,
  isNewIdNo,
  type PatientFields,
} from '@/src/shared/forms/patient-form';
import { useEntryQuestions } from '@/src/shared/forms/use-entry-questions';
import {
  createPatientListParams,
  type PatientSelector,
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

type PatientFormProps = { patient: Patient | null; selectFor?: PatientSelector };

function PatientForm({ patient, selectFor }: PatientFormProps): ReactElement {
  const { t } = useTranslation('patients');
  const { database, ownerId, createId } = useStore();
  const navigation = useNavigation<RootNavigation>();
  const offerCorrections = useCorrectionOffer();
  const questions = useEntryQuestions();
  const [initialPatient] = useState(patient);
  const [schema] = useState(() =>
    buildPatientFormSchema(patient, (patientIdNo) =>
      hasDuplicateIdNo(database, patientIdNo, patient?.id),
    ),
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getPatientFormValues(initialPatient),
  });
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(formState.isDirty);

  /** Returns to the picker's screen with the patient selected, or opens the patient. */
  function openPatient(patientId: string): void {
    guard.allowLeave();
    if (selectFor === 'newTest')
      return navigation.popTo('Tabs', { screen: 'TestTab', params: { patientId } });
    if (selectFor) return navigation.popTo('CorrectDetails', { ...selectFor, patientId });
    const params = { screen: 'PatientDetail', params: { patientId }, initial: false } as const;
    navigation.popTo('Tabs', { screen: 'PatientsTab', params });
  }

  function addPatient(fields: PatientFields): void {
    const newPatient = buildNewPatient({ id: createId(), ownerId }, fields, new Date());
    saveAndLeave(
      (writer) => writer.saveRecord('patient', newPatient),
      () => openPatient(newPatient.id),
    );
  }

  function editPatient(base: Patient, fields: PatientFields): void {
    const now = new Date();
    const edited = { ...base, ...getPatientChanges(base, fields, now) };
    saveAndLeave(
      (writer) => writer.saveEdit('patient', base.id, { base, edited }),
      () => {
        navigation.goBack();
        offerCorrections(base.id, diffDetails(base, fields, now.toISOString()));
      },
    );
  }

  function findSamePatientQuestion({ patientIdNo }: PatientFields): EntryQuestion | null {
    if (!isNewIdNo(initialPatient, patientIdNo)) return null;
    const similarPatient = findPatientWithSimilarId(database, patientIdNo, initialPatient?.id);
    return (
      similarPatient &&
      buildSamePatientQuestion(similarPatient, () => openPatient(similarPatient.id))
    );
  }

  function savePatient(fields: PatientFields): void {
    const previousHeight = initialPatient && getRecordedHeight(initialPatient);
    questions.askQuestions(
      [
        buildHeightQuestion({ ...fields, measuredAt: new Date() }, previousHeight, setValue),
        findSamePatientQuestion(fields),
      ],
      () => (initialPatient ? editPatient(initialPatient, fields) : addPatient(fields)),
    );
  }

  function openPatientList(): void {
    guard.allowLeave();
    navigation.popTo('Tabs', createPatientListParams());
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
      <EntryQuestionDialog questions={questions} />
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}

export function PatientFormScreen({ route }: RootScreenProps<'PatientForm'>): ReactElement {
  const { patientId, selectFor } = route.params ?? {};
  const patient = useRecord('patient', patientId);
  if (patientId !== undefined && patient === null) return <DeletedPatient />;
  return <PatientForm key={patientId} patient={patient} selectFor={selectFor} />;
}
