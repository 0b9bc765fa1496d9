import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Patient } from '@/src/records/patient';
import {
  BRONCHODILATOR_CLASSES,
  CONTRAINDICATIONS,
  MAX_HOURS_SINCE_DOSE,
  TEST_PURPOSES,
  type BronchodilatorClass,
  type PreTestCheck,
} from '@/src/records/pre-test-check';
import { buildDecimalSchema, makeOptional } from '@/src/shared/format/field-schemas';
import { buildHeightSchema } from '@/src/shared/forms/demographic-fields';

type Choices = {
  isHeightConfirmed: boolean;
  contraindications: NonNullable<PreTestCheck['contraindications']>;
  purpose: NonNullable<PreTestCheck['purpose']>;
};

type PreTestFormInput = Choices & {
  heightCm: string;
  medications: { drugClass: BronchodilatorClass; hoursSinceDose: string }[] | null;
};
export type PreTestFormValues = Choices & Pick<PreTestCheck, 'medications'> & { heightCm: number };
export type PreTestControl = Control<PreTestFormInput, unknown, PreTestFormValues>;

export function buildHoursSchema(): z.ZodType<number | null, string> {
  return makeOptional(
    buildDecimalSchema({
      min: 0,
      max: MAX_HOURS_SINCE_DOSE,
      unit: 'h',
      unitAliases: ['hours', 'hour', 'hrs', 'hr'],
    }),
  );
}

export function buildPreTestSchema(): z.ZodType<PreTestFormValues, PreTestFormInput> {
  const medicationSchema = z.object({
    drugClass: z.enum(BRONCHODILATOR_CLASSES),
    hoursSinceDose: buildHoursSchema(),
  });
  return z.object({
    heightCm: buildHeightSchema(),
    isHeightConfirmed: z.boolean(),
    contraindications: z.array(z.enum(CONTRAINDICATIONS)),
    purpose: z.enum(TEST_PURPOSES),
    medications: z.array(medicationSchema).nullable(),
  });
}

export function getInitialFormInput({ heightCm }: Patient): PreTestFormInput {
  return {
    heightCm: String(heightCm),
    isHeightConfirmed: false,
    contraindications: [],
    purpose: 'diagnostic',
    medications: null,
  };
}
