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
import {
  buildDobSchema,
  buildHeightSchema,
  buildWeightSchema,
} from '@/src/shared/forms/demographic-fields';
import { getTranslator } from '@/src/shared/i18n/i18n';

const t = getTranslator('patients');

type TextFieldName =
  | 'firstName'
  | 'lastName'
  | 'patientIdNo'
  | 'dob'
  | 'heightCm'
  | 'weightKg'
  | 'studyCode'
  | 'email';

/** The patient's fields that the form edits, as stored. */
export type PatientFields = Pick<Patient, TextFieldName | 'sex' | 'ethnicity' | 'diagnoses'>;

/** The form's values as typed. */
export type PatientFormValues = Record<TextFieldName, string> & {
  sex: Patient['sex'] | null;
  ethnicity: Patient['ethnicity'] | null;
  diagnoses: Patient['diagnoses'];
};

/** A duplicate or similar ID number that arrived by sync must not block other edits. */
export function isNewIdNo(patient: Patient | null, patientIdNo: string): boolean {
  return patient === null || getPatientIdKey(patientIdNo) !== getPatientIdKey(patient.patientIdNo);
}

/** patient is null for a new patient. isPatientIdTaken is called only for a new ID number. */
export function buildPatientFormSchema(
  patient: Patient | null,
  isPatientIdTaken: (patientIdNo: string) => boolean | Promise<boolean>,
): z.ZodType<PatientFields, PatientFormValues> {
  return z.object({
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
    }).refine(
      async (patientIdNo) =>
        !isNewIdNo(patient, patientIdNo) || !(await isPatientIdTaken(patientIdNo)),
      t('error.patientIdDuplicate'),
    ),
    sex: buildChoiceSchema(SEXES, { requiredMessage: t('error.sexRequired') }),
    dob: buildDobSchema(patient?.dob),
    heightCm: buildHeightSchema(),
    weightKg: buildWeightSchema(),
    ethnicity: buildChoiceSchema(ETHNICITIES, { requiredMessage: t('error.ethnicityRequired') }),
    diagnoses: patientSchema.shape.diagnoses,
    studyCode: z
      .string()
      .transform(normalizeCode)
      .pipe(makeOptional(buildTextSchema({ maxLength: STUDY_CODE_MAX_LENGTH }))),
    email: makeOptional(buildEmailSchema()),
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
