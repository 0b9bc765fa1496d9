import { z } from 'zod';

import { isOnOrAfterDate } from '@/src/clinical/session/correction-offers';
import { CORRECTION_REASON_MAX_LENGTH } from '@/src/records/correction';
import { ETHNICITIES, SEXES, type PatientDetails } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { formatCalendarDate, formatDateInput } from '@/src/shared/format/dates';
import { buildTextSchema } from '@/src/shared/format/field-schemas';
import {
  buildDobSchema,
  buildHeightSchema,
  buildWeightSchema,
} from '@/src/shared/forms/demographic-fields';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translate = getTranslator('corrections');

export type CorrectionFormValues = Pick<PatientDetails, 'sex' | 'ethnicity'> &
  Record<'dob' | 'heightCm' | 'weightKg' | 'reason', string>;
export type CorrectionFields = PatientDetails & { reason: string };

export function buildReasonSchema(): z.ZodType<string, string> {
  return buildTextSchema({
    maxLength: CORRECTION_REASON_MAX_LENGTH,
    requiredMessage: translate('reason.required'),
  });
}

export function buildCorrectionSchema(
  { startedAt }: Session,
  initialDob: string,
): z.ZodType<CorrectionFields, CorrectionFormValues> {
  return z.object({
    sex: z.enum(SEXES),
    dob: buildDobSchema(initialDob).refine(
      (dob) => isOnOrAfterDate(startedAt, dob),
      translate('form.dobAfterTest', { date: formatCalendarDate(startedAt) }),
    ),
    heightCm: buildHeightSchema(),
    weightKg: buildWeightSchema(),
    ethnicity: z.enum(ETHNICITIES),
    reason: buildReasonSchema(),
  });
}

export function getCorrectionFormValues(details: PatientDetails): CorrectionFormValues {
  const { sex, dob, heightCm, weightKg, ethnicity } = details;
  return {
    sex,
    dob: formatDateInput(dob),
    heightCm: String(heightCm),
    weightKg: String(weightKg ?? ''),
    ethnicity,
    reason: translate('reason.default'),
  };
}
