import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import {
  buildCorrectionSchema,
  getCorrectionFormValues,
  getSharedCorrections,
  type CorrectionFormValues,
} from '@/src/modules/results/correction-form';
import {
  listOutdatedSessions,
  saveCorrection,
  type EnteredDemographics,
} from '@/src/modules/results/corrections-repository';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { getChangedFields } from '@/src/shared/forms/changed-fields';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import type { DiscardGuardState } from '@/src/shared/ui/use-discard-guard';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

export type CorrectionControl = Control<CorrectionFormValues, unknown, EnteredDemographics>;

type CorrectionOptions = { session: Session; patient: Patient; shouldCorrectPatient: boolean };

type CorrectionFormState = {
  control: CorrectionControl;
  guard: DiscardGuardState;
  /** The patient's record has a wrong value that the form corrects. */
  canCorrectPatient: boolean;
  submitCorrection: () => void;
  writeError: string | undefined;
};

function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}

/** A patient other than the session's own moves the session, starting from their demographics. */
export function useCorrectionForm(options: CorrectionOptions): CorrectionFormState {
  const { session, patient, shouldCorrectPatient } = options;
  const navigation = useNavigation<RootNavigation>();
  const store = useStore();
  const isMove = patient.id !== session.patientId;
  const initialDemographics = isMove ? patient : session.demographics;
  const schema = buildCorrectionSchema(session, initialDemographics.dob);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: getCorrectionFormValues(initialDemographics),
  });
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(formState.isDirty || isMove);
  const { data: entered } = schema.safeParse(useWatch({ control }));
  const patientChanges = entered && !isMove ? getSharedCorrections(patient, session, entered) : {};
  const isPatientCorrected = shouldCorrectPatient && hasFields(patientChanges);

  function writeCorrection(writer: RecordWriter, demographics: EnteredDemographics): void {
    if (!isMove && !hasFields(getChangedFields(session.demographics, demographics))) return;
    saveCorrection(writer, session, { patientId: patient.id, demographics });
    if (!isPatientCorrected) return;
    const updatedAt = new Date().toISOString();
    writer.updateRecord('patient', patient.id, { ...patientChanges, updatedAt });
  }

  function openNextScreen(): void {
    const correctedPatient = { ...patient, ...patientChanges };
    if (isPatientCorrected && listOutdatedSessions(store.database, correctedPatient).length > 0) {
      navigation.replace('CorrectEarlierSessions', { patientId: patient.id });
    } else {
      navigation.goBack();
    }
  }

  return {
    control,
    guard,
    canCorrectPatient: hasFields(patientChanges),
    submitCorrection: handleSubmit((demographics) =>
      saveAndLeave((writer) => writeCorrection(writer, demographics), openNextScreen),
    ),
    writeError,
  };
}
