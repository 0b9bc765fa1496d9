import type { z } from 'zod';

import { COMMENT_MAX_LENGTH } from '@/src/records/fields';
import { symptomSchema, type Symptom } from '@/src/records/symptom';
import { formatDateInput } from '@/src/shared/format/dates';
import { buildDateSchema, buildTextSchema, makeOptional } from '@/src/shared/format/field-schemas';
import { getTranslator } from '@/src/shared/i18n/i18n';

export type SymptomFields = Omit<Symptom, 'id' | 'ownerId' | 'patientId'>;
export type SymptomFormValues = Omit<SymptomFields, 'note'> & { note: string };

const t = getTranslator('symptoms');

export function buildSymptomFormSchema(dob: string): z.ZodType<SymptomFields, SymptomFormValues> {
  return symptomSchema.pick({ cough: true, dyspnoea: true, wheeze: true }).extend({
    date: buildDateSchema().refine((date) => date >= dob, t('form.dateBeforeBirth')),
    note: makeOptional(buildTextSchema({ maxLength: COMMENT_MAX_LENGTH })),
  });
}

export function getSymptomFormValues(symptom: Symptom | null, now: Date): SymptomFormValues {
  return {
    date: formatDateInput(symptom?.date ?? now),
    cough: symptom?.cough ?? 0,
    dyspnoea: symptom?.dyspnoea ?? 0,
    wheeze: symptom?.wheeze ?? 0,
    note: symptom?.note ?? '',
  };
}
