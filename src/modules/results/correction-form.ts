import { z } from 'zod';

import type { EnteredDemographics } from '@/src/modules/results/corrections-repository';
import { ETHNICITIES, SEXES, type Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { formatCalendarDate, formatDateInput, toCalendarDate } from '@/src/shared/format/dates';
import { getChangedFields } from '@/src/shared/forms/changed-fields';
import { buildDobSchema, heightSchema, weightSchema } from '@/src/shared/forms/demographic-fields';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translate = getTranslator('results');

export type CorrectionFormValues = Pick<Patient, 'sex' | 'ethnicity'> &
  Record<'dob' | 'heightCm' | 'weightKg', string>;

export function isBornBySession(dob: string, { startedAt }: Session): boolean {
  return dob <= toCalendarDate(startedAt);
}

export function buildCorrectionSchema(
  session: Session,
  initialDob: string,
): z.ZodType<EnteredDemographics, CorrectionFormValues> {
  return z.object({
    sex: z.enum(SEXES),
    dob: buildDobSchema(initialDob).refine(
      (dob) => isBornBySession(dob, session),
      translate('correction.dobAfterTest', { date: formatCalendarDate(session.startedAt) }),
    ),
    heightCm: heightSchema,
    weightKg: weightSchema,
    ethnicity: z.enum(ETHNICITIES),
  });
}

export function getCorrectionFormValues(demographics: EnteredDemographics): CorrectionFormValues {
  const { sex, dob, heightCm, weightKg, ethnicity } = demographics;
  return {
    sex,
    dob: formatDateInput(dob),
    heightCm: String(heightCm),
    weightKg: String(weightKg ?? ''),
    ethnicity,
  };
}

/**
 * Returns the corrected fields whose wrong value patient still has. A height that was measured again
 * since the session is therefore kept.
 */
export function getSharedCorrections(
  patient: Patient,
  { demographics }: Session,
  corrected: EnteredDemographics,
): Partial<EnteredDemographics> {
  const entries = Object.entries(getChangedFields(demographics, corrected)).filter(([name]) => {
    const field = name as keyof EnteredDemographics;
    return patient[field] === demographics[field];
  });
  return Object.fromEntries(entries);
}
