import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { SymptomFormFields } from '@/src/modules/symptoms/components/SymptomFormFields';
import {
  buildSymptomFormSchema,
  getSymptomFormValues,
  type SymptomFields,
} from '@/src/modules/symptoms/symptom-form';
import type { Patient } from '@/src/records/patient';
import type { Symptom } from '@/src/records/symptom';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useNow } from '@/src/shared/ui/use-now';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

type SymptomFormProps = { patient: Patient; symptom: Symptom | null };

function SymptomForm({ patient, symptom }: SymptomFormProps): ReactElement {
  const { t } = useTranslation('symptoms');
  const store = useStore();
  const navigation = useNavigation();
  const now = useNow();
  const [initialSymptom] = useState(symptom);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildSymptomFormSchema(patient.dob)),
    defaultValues: getSymptomFormValues(initialSymptom, now),
  });
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(formState.isDirty);

  function closeForm(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  function saveSymptom(fields: SymptomFields): void {
    saveAndLeave((writer) => {
      if (initialSymptom) {
        writer.saveEdit('symptom', initialSymptom.id, { base: initialSymptom, edited: fields });
      } else {
        const identity = { id: store.createId(), ownerId: store.ownerId, patientId: patient.id };
        writer.saveRecord('symptom', { ...identity, ...fields });
      }
    });
  }

  return (
    <ScreenLayout
      header="close"
      title={t(symptom ? 'form.editTitle' : 'form.newTitle')}
      subtitle={formatIdentityLine(patient)}
      gutter="narrow"
      footer={
        <>
          {writeError ? <Banner tone="danger" message={writeError} /> : null}
          <Button label={t('form.save')} onPress={handleSubmit(saveSymptom)} />
        </>
      }
    >
      <SymptomFormFields control={control} />
      {symptom && (
        <DestructiveButton
          label={t('delete.action')}
          title={t('delete.title', { date: formatCalendarDate(symptom.date) })}
          message={t('delete.message')}
          operation={(writer) => writer.deleteRecord('symptom', symptom.id)}
          onSaved={closeForm}
        />
      )}
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}

export function SymptomFormScreen({ route }: RootScreenProps<'SymptomForm'>): ReactElement {
  const { t } = useTranslation('symptoms');
  const { patientId, symptomId } = route.params;
  const patient = useRecord('patient', patientId);
  const symptom = useRecord('symptom', symptomId);
  if (patient === null) return <DeletedPatient />;
  if (symptomId !== undefined && symptom === null) {
    return (
      <ScreenLayout title={t('form.editTitle')}>
        <EmptyState
          icon="delete-outline"
          tone="neutral"
          title={t('deleted.title')}
          message={t('deleted.message')}
        />
      </ScreenLayout>
    );
  }
  return <SymptomForm key={symptomId} patient={patient} symptom={symptom} />;
}
