import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { calculateAgeYears } from '@/src/clinical/age';
import type { Patient } from '@/src/records/patient';
import { CONTRAINDICATIONS, preTestCheckSchema } from '@/src/records/pre-test-check';
import { toCalendarDate } from '@/src/shared/format/dates';
import { buildDecimalSchema, makeOptional } from '@/src/shared/format/field-schemas';
import { heightSchema } from '@/src/shared/forms/demographic-fields';

const ADULT_HEIGHT_AGE_YEARS = 20;

export const preTestFormSchema = z.object({
  heightCm: heightSchema,
  isHeightConfirmed: z.boolean(),
  contraindications: z.array(z.enum(CONTRAINDICATIONS)),
  lastBronchodilator: preTestCheckSchema.shape.lastBronchodilator,
  hoursSinceBronchodilator: makeOptional(
    buildDecimalSchema({
      min: 0,
      max: 999,
      unit: 'h',
      unitAliases: ['hours', 'hour', 'hrs', 'hr'],
    }),
  ),
});

export type PreTestFormInput = z.input<typeof preTestFormSchema>;
export type PreTestFormValues = z.output<typeof preTestFormSchema>;

export function getInitialFormInput({ heightCm }: Patient): PreTestFormInput {
  return {
    heightCm: String(heightCm),
    isHeightConfirmed: false,
    contraindications: [],
    lastBronchodilator: null,
    hoursSinceBronchodilator: '',
  };
}

/** Height is confirmed at each visit while the patient may still grow, and yearly after that. */
export function isHeightDue({ dob, heightConfirmedOn }: Patient, now: Date): boolean {
  return calculateAgeYears(dob, now) < ADULT_HEIGHT_AGE_YEARS
    ? heightConfirmedOn < toCalendarDate(now)
    : differenceInYears(now, parseISO(heightConfirmedOn)) >= 1;
}
