import { DIAGNOSES, ETHNICITIES, SEXES } from '@/src/records/patient';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translate = getTranslator('patients');
const translateResults = getTranslator('results');

export const SEX_OPTIONS = SEXES.map((value) => ({ value, label: translate(`sex.${value}`) }));

export const ETHNICITY_OPTIONS = ETHNICITIES.map((value) => ({
  value,
  label: translateResults(`ethnicity.${value}`),
}));

export const DIAGNOSIS_OPTIONS = DIAGNOSES.map((value) => ({
  value,
  label: translate(`diagnosis.${value}`),
}));
