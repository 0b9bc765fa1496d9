import { z } from 'zod';

import { calculateAgeYears } from '@/src/clinical/age';
import { HEIGHT_MAX_CM, HEIGHT_MIN_CM, WEIGHT_MAX_KG, WEIGHT_MIN_KG } from '@/src/records/patient';
import {
  buildDateSchema,
  buildDecimalSchema,
  makeOptional,
} from '@/src/shared/format/field-schemas';
import { normalizeInput } from '@/src/shared/format/normalize-input';
import { getTranslator } from '@/src/shared/i18n/i18n';

/** The range of the GLI equations, in completed years, as people state an age. */
const AGE_RANGE_YEARS = { min: 3, max: 95 };

/** Matches "1.72", "1,72 m" and "1m72". */
const METRES_PATTERN = /^[0-2]([.,]\d+ ?m?| ?m ?\d*)$/;

const t = getTranslator('patients');

export function buildHeightSchema(): z.ZodType<number, string> {
  return z
    .string()
    .refine((text) => !METRES_PATTERN.test(normalizeInput(text)), t('error.heightInMetres'))
    .pipe(
      buildDecimalSchema({
        min: HEIGHT_MIN_CM,
        max: HEIGHT_MAX_CM,
        unit: 'cm',
        rangeMessage: t('error.heightRange', { min: HEIGHT_MIN_CM, max: HEIGHT_MAX_CM }),
      }),
    );
}

export function buildWeightSchema(): z.ZodType<number | null, string> {
  return makeOptional(
    buildDecimalSchema({
      min: WEIGHT_MIN_KG,
      max: WEIGHT_MAX_KG,
      unit: 'kg',
      rangeMessage: t('error.weightRange', { min: WEIGHT_MIN_KG, max: WEIGHT_MAX_KG }),
    }),
  );
}

function isAgeInRange(dob: string): boolean {
  const ageYears = Math.floor(calculateAgeYears(dob, new Date()));
  return ageYears >= AGE_RANGE_YEARS.min && ageYears <= AGE_RANGE_YEARS.max;
}

/** registeredDob is exempt from the age range, so that a patient who has passed it stays editable. */
export function buildDobSchema(registeredDob: string | undefined): z.ZodType<string, string> {
  return buildDateSchema({
    requiredMessage: t('error.dobRequired'),
    futureMessage: t('error.dobFuture'),
  }).refine(
    (dob) => dob === registeredDob || isAgeInRange(dob),
    t('error.ageRange', AGE_RANGE_YEARS),
  );
}
