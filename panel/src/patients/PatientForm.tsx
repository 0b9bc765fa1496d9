import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';

import type { SaveOutcome } from '@/panel/src/patients/patient-writes';
import { PatientFormFields } from '@/panel/src/patients/PatientFormFields';
import { Banner } from '@/panel/src/ui/Banner';
import { DiscardDialog } from '@/panel/src/ui/DiscardDialog';
import type { Patient } from '@/src/records/patient';
import {
  buildPatientFormSchema,
  getPatientFormValues,
  type PatientFields,
} from '@/src/shared/forms/patient-form';

type PatientFormProps = {
  patientId: string;
  initialPatient: Patient | null;
  onSave: (fields: PatientFields) => Promise<SaveOutcome>;
};

export function PatientForm({ patientId, initialPatient, onSave }: PatientFormProps): ReactElement {
  const { t } = useTranslation(['panel', 'patients', 'common']);
  const { register, handleSubmit, setError, formState } = useForm({
    // onSave checks for a duplicate ID, because the schema would query the server on each keystroke.
    resolver: zodResolver(buildPatientFormSchema(initialPatient, () => false)),
    defaultValues: getPatientFormValues(initialPatient),
  });
  const request = useMutation({
    mutationFn: onSave,
    onSuccess(outcome) {
      if (outcome !== 'duplicateId') return;
      const message = t('patients:error.patientIdDuplicate');
      setError('patientIdNo', { message }, { shouldFocus: true });
    },
  });
  const patientPath = `/patients/${patientId}`;

  if (request.data === 'saved') return <Navigate to={patientPath} replace />;
  return (
    <form
      noValidate
      autoComplete="off"
      className="stack"
      onSubmit={handleSubmit((fields) => request.mutate(fields))}
    >
      <PatientFormFields register={register} errors={formState.errors} />
      {request.isError && <Banner tone="danger" text={t('patients.saveFailed')} />}
      {request.data === 'deleted' && <Banner tone="danger" text={t('patients.deleted')} />}
      <div className="row">
        <button className="button primary" disabled={request.isPending}>
          {t('common:save')}
        </button>
        <Link to={initialPatient ? patientPath : '/patients'} className="button">
          {t('common:cancel')}
        </Link>
      </div>
      {formState.isDirty && <DiscardDialog />}
    </form>
  );
}
