import { z } from 'zod';

import {
  ETHNICITIES,
  NAME_MAX_LENGTH,
  PATIENT_ID_NO_MAX_LENGTH,
  patientSchema,
  SEXES,
  STUDY_CODE_MAX_LENGTH,
  type Patient,
} from '@/src/records/patient';
import { getPatientIdKey, normalizeCode } from '@/src/records/patient-keys';
import { formatDateInput, toCalendarDate } from '@/src/shared/format/dates';
import {
  buildChoiceSchema,
  buildEmailSchema,
  buildTextSchema,
  makeOptional,
} from '@/src/shared/format/field-schemas';
import { getChangedFields } from '@/src/shared/forms/changed-fields';
import { buildDobSchema, heightSchema, weightSchema } from '@/src/shared/forms/demographic-fields';
import { getTranslator } from '@/src/shared/i18n/i18n';

const t = getTranslator('patients');

const formSchema = z.object({
  firstName: buildTextSchema({
    maxLength: NAME_MAX_LENGTH,
    requiredMessage: t('error.firstNameRequired'),
  }),
  lastName: buildTextSchema({
    maxLength: NAME_MAX_LENGTH,
    requiredMessage: t('error.lastNameRequired'),
  }),
  patientIdNo: buildTextSchema({
    maxLength: PATIENT_ID_NO_MAX_LENGTH,
    requiredMessage: t('error.patientIdRequired'),
  }),
  sex: buildChoiceSchema(SEXES, { requiredMessage: t('error.sexRequired') }),
  dob: z.string(),
  heightCm: heightSchema,
  weightKg: weightSchema,
  ethnicity: buildChoiceSchema(ETHNICITIES, { requiredMessage: t('error.ethnicityRequired') }),
  diagnoses: patientSchema.shape.diagnoses,
  studyCode: z
    .string()
    .transform(normalizeCode)
    .pipe(makeOptional(buildTextSchema({ maxLength: STUDY_CODE_MAX_LENGTH }))),
  email: makeOptional(buildEmailSchema()),
});

/** The form's values as typed. */
export type PatientFormValues = z.input<typeof formSchema>;
/** The patient's fields that the form edits, as stored. */
export type PatientFields = z.output<typeof formSchema>;

/**
 * patient is null for a new patient. isPatientIdTaken is called only for a new or changed ID number,
 * so a duplicate that arrived by sync does not block other edits.
 */
export function buildPatientFormSchema(
  patient: Patient | null,
  isPatientIdTaken: (patientIdNo: string) => boolean | Promise<boolean>,
): z.ZodType<PatientFields, PatientFormValues> {
  const registeredIdKey = patient && getPatientIdKey(patient.patientIdNo);
  return formSchema.extend({
    dob: buildDobSchema(patient?.dob),
    patientIdNo: formSchema.shape.patientIdNo.refine(
      async (patientIdNo) =>
        getPatientIdKey(patientIdNo) === registeredIdKey || !(await isPatientIdTaken(patientIdNo)),
      t('error.patientIdDuplicate'),
    ),
  });
}

export function getPatientFormValues(patient: Patient | null): PatientFormValues {
  return {
    firstName: patient?.firstName ?? '',
    lastName: patient?.lastName ?? '',
    patientIdNo: patient?.patientIdNo ?? '',
    sex: patient?.sex ?? null,
    dob: patient ? formatDateInput(patient.dob) : '',
    heightCm: String(patient?.heightCm ?? ''),
    weightKg: String(patient?.weightKg ?? ''),
    ethnicity: patient?.ethnicity ?? null,
    diagnoses: patient?.diagnoses ?? [],
    studyCode: patient?.studyCode ?? '',
    email: patient?.email ?? '',
  };
}

export function buildNewPatient(
  identity: Pick<Patient, 'id' | 'ownerId'>,
  fields: PatientFields,
  now: Date,
): Patient {
  return {
    ...identity,
    ...fields,
    heightConfirmedOn: toCalendarDate(now),
    spo2Target: '94-98',
    companionLinked: false,
    linkCode: null,
    updatedAt: now.toISOString(),
  };
}

/** Returns only what the form changed in initialPatient. A new height counts as confirmed now. */
export function getPatientChanges(
  initialPatient: Patient,
  fields: PatientFields,
  now: Date,
): Partial<Patient> {
  const changes = getChangedFields(initialPatient, fields);
  return {
    ...changes,
    ...('heightCm' in changes && { heightConfirmedOn: toCalendarDate(now) }),
    updatedAt: now.toISOString(),
  };
}
