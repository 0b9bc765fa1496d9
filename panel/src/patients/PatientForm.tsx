import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';

import { useAccount } from '@/panel/src/data/account-context';
import { EntryQuestionDialog } from '@/panel/src/patients/EntryQuestionDialog';
import { findPatientWithSimilarId } from '@/panel/src/patients/patient-queries';
import type { SaveOutcome } from '@/panel/src/patients/patient-writes';
import { PatientFormFields } from '@/panel/src/patients/PatientFormFields';
import { SavedPatientView } from '@/panel/src/patients/SavedPatientView';
import { Banner } from '@/panel/src/ui/Banner';
import { DiscardDialog } from '@/panel/src/ui/DiscardDialog';
import { getRecordedHeight } from '@/src/clinical/height';
import { diffDetails } from '@/src/clinical/session/correction-offers';
import type { Patient } from '@/src/records/patient';
import { buildHeightQuestion, buildSamePatientQuestion } from '@/src/shared/forms/entry-questions';
import {
  buildPatientFormSchema,
  getPatientFormValues,
  isNewIdNo,
  type PatientFields,
} from '@/src/shared/forms/patient-form';
import { useEntryQuestions } from '@/src/shared/forms/use-entry-questions';

type PatientFormProps = {
  patientId: string;
  initialPatient: Patient | null;
  onSave: (fields: PatientFields) => Promise<SaveOutcome>;
};

export function PatientForm({ patientId, initialPatient, onSave }: PatientFormProps): ReactElement {
  const { t } = useTranslation(['panel', 'patients', 'common']);
  const account = useAccount();
  const questions = useEntryQuestions();
  const [existingPatientId, setExistingPatientId] = useState<string | null>(null);
  const { register, handleSubmit, setError, setValue, formState } = useForm({
    // onSave checks for a duplicate ID, because the schema would query the server on each keystroke.
    resolver: zodResolver(buildPatientFormSchema(initialPatient, () => false)),
    defaultValues: getPatientFormValues(initialPatient),
  });
  const request = useMutation({
    async mutationFn(fields: PatientFields) {
      const change =
        initialPatient && diffDetails(initialPatient, fields, new Date().toISOString());
      return { ...(await onSave(fields)), change };
    },
    onSuccess({ status }) {
      if (status !== 'duplicateId') return;
      const message = t('patients:error.patientIdDuplicate');
      setError('patientIdNo', { message }, { shouldFocus: true });
    },
  });
  const similarIdLookup = useMutation({
    mutationFn: async ({ patientIdNo }: PatientFields) =>
      isNewIdNo(initialPatient, patientIdNo)
        ? findPatientWithSimilarId(account, patientIdNo, patientId)
        : null,
    onSuccess: (similarPatient, fields) =>
      questions.askQuestions(
        [
          buildHeightQuestion(
            { ...fields, measuredAt: new Date() },
            initialPatient && getRecordedHeight(initialPatient),
            setValue,
          ),
          similarPatient &&
            buildSamePatientQuestion(similarPatient, () => setExistingPatientId(similarPatient.id)),
        ],
        () => request.mutate(fields),
      ),
  });
  const patientPath = `/patients/${patientId}`;

  if (existingPatientId) return <Navigate to={`/patients/${existingPatientId}`} replace />;
  if (request.data?.status === 'saved')
    return <SavedPatientView patientId={patientId} {...request.data} />;
  return (
    <form
      noValidate
      autoComplete="off"
      className="stack"
      onSubmit={handleSubmit((fields) => similarIdLookup.mutate(fields))}
    >
      <PatientFormFields register={register} errors={formState.errors} />
      {(request.isError || similarIdLookup.isError) && (
        <Banner tone="danger" text={t('patients.saveFailed')} />
      )}
      {request.data?.status === 'deleted' && <Banner tone="danger" text={t('patients.deleted')} />}
      <div className="row">
        <button
          className="button primary"
          disabled={request.isPending || similarIdLookup.isPending}
        >
          {t('common:save')}
        </button>
        <Link to={initialPatient ? patientPath : '/patients'} className="button">
          {t('common:cancel')}
        </Link>
      </div>
      <EntryQuestionDialog questions={questions} />
      {formState.isDirty && <DiscardDialog />}
    </form>
  );
}
