import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { createBdTest } from '@/src/clinical/bronchodilator/create-bd-test';
import {
  diffDetails,
  hasDetails,
  selectSharedErrors,
  type DetailsChange,
} from '@/src/clinical/session/correction-offers';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import {
  buildCorrectionSchema,
  getCorrectionFormValues,
  type CorrectionFields,
  type CorrectionFormValues,
} from '@/src/modules/results/correction-form';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { getMovedDetails, moveTest } from '@/src/modules/results/move-test';
import { useCorrectionOffer } from '@/src/modules/sessions/use-correction-offer';
import type { Dose } from '@/src/records/bd-test';
import type { Patient } from '@/src/records/patient';
import type { TestDetails } from '@/src/records/test-details';
import { getChangedFields } from '@/src/shared/forms/changed-fields';
import { buildDoseSchema, getDoseFormValues, type DoseForm } from '@/src/shared/forms/dose-form';
import { buildHeightQuestion } from '@/src/shared/forms/entry-questions';
import { useEntryQuestions, type EntryQuestions } from '@/src/shared/forms/use-entry-questions';
import type { DiscardGuardState } from '@/src/shared/ui/use-discard-guard';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

export type CorrectionControl = Control<CorrectionFormValues, unknown, CorrectionFields>;

type CorrectionOptions = { test: TestDetails; patient: Patient; shouldCorrectPatient: boolean };

type CorrectionFormState = {
  control: CorrectionControl;
  /** Null for a test without a dose. */
  doseForm: DoseForm | null;
  guard: DiscardGuardState;
  questions: EntryQuestions;
  /** The patient's record has a wrong value that the form corrects. */
  canCorrectPatient: boolean;
  submitCorrection: () => void;
  writeError: string | undefined;
};

/** A patient other than the test's own moves the test, starting from that patient's details. */
export function useCorrectionForm(options: CorrectionOptions): CorrectionFormState {
  const { test, patient, shouldCorrectPatient } = options;
  const navigation = useNavigation();
  const offerCorrections = useCorrectionOffer();
  const questions = useEntryQuestions();
  const { session } = test.sessions[0];
  const isMove = patient.id !== session.patientId;
  const [initialDetails] = useState(
    isMove ? getMovedDetails(session, patient) : session.demographics,
  );
  const [schema] = useState(() => buildCorrectionSchema(session, initialDetails.dob));
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getCorrectionFormValues(initialDetails),
  });
  const [initialBdTest] = useState(test.bdTest ?? createBdTest(session));
  const hasDose = initialBdTest.dosedAt !== null;
  const doseForm = useForm({
    resolver: zodResolver(buildDoseSchema(initialBdTest, test.sessions)),
    defaultValues: getDoseFormValues(initialBdTest),
  });
  const hasChanges = [formState.isDirty, doseForm.formState.isDirty, isMove].includes(true);
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(hasChanges);
  const { data: entered } = schema.safeParse(useWatch({ control }));

  function getChange(fields: CorrectionFields): DetailsChange {
    return diffDetails(initialDetails, fields, session.startedAt);
  }

  function writeCorrection(writer: RecordWriter, fields: CorrectionFields, dose?: Dose): void {
    const change = getChange(fields);
    const details = change.after;
    if (isMove) return moveTest(writer, session.id, patient.id, { details, dose });
    if (!hasDetails(details) && !dose) return;
    const patientChanges = selectSharedErrors(patient, change);
    if (shouldCorrectPatient && hasDetails(patientChanges)) {
      const updatedAt = new Date().toISOString();
      writer.updateRecord('patient', patient.id, { ...patientChanges, updatedAt });
    }
    saveCorrection(writer, session.id, { kind: 'details', reason: fields.reason, details, dose });
  }

  function confirmAndSave(fields: CorrectionFields, dose?: Dose): void {
    const measuredAt = new Date(session.startedAt);
    const previous = { ...initialDetails, measuredAt };
    const heightQuestion = buildHeightQuestion({ ...fields, measuredAt }, previous, setValue);
    questions.askQuestions([heightQuestion], () =>
      saveAndLeave(
        (writer) => writeCorrection(writer, fields, dose),
        () => {
          navigation.goBack();
          if (!isMove) offerCorrections(patient.id, getChange(fields));
        },
      ),
    );
  }

  async function submitFields(fields: CorrectionFields): Promise<void> {
    if (!hasDose) return confirmAndSave(fields);
    await doseForm.handleSubmit((dose) => {
      const isChanged = Object.keys(getChangedFields<object>(initialBdTest, dose)).length > 0;
      confirmAndSave(fields, isChanged ? dose : undefined);
    })();
  }

  return {
    control,
    doseForm: hasDose ? doseForm : null,
    guard,
    questions,
    canCorrectPatient:
      !isMove &&
      entered !== undefined &&
      hasDetails(selectSharedErrors(patient, getChange(entered))),
    submitCorrection: handleSubmit(submitFields),
    writeError,
  };
}
