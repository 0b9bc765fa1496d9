import { DIAGNOSES, ETHNICITIES, SEXES } from '@/src/records/patient';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { Option } from '@/src/shared/ui/option';

const translate = getTranslator('patients');
const translateResults = getTranslator('results');

export function listSexOptions(): Option<string>[] {
  return SEXES.map((value) => ({ value, label: translate(`sex.${value}`) }));
}

export function listEthnicityOptions(): Option<string>[] {
  return ETHNICITIES.map((value) => ({ value, label: translateResults(`ethnicity.${value}`) }));
}

export function listDiagnosisOptions(): Option<string>[] {
  return DIAGNOSES.map((value) => ({ value, label: translate(`diagnosis.${value}`) }));
}
