import { calculateAgeYears } from '@/src/clinical/age';
import type { Patient } from '@/src/records/patient';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translate = getTranslator('patients');
const translateUi = getTranslator('ui');

/** "ID 40217" */
export function formatPatientId({ patientIdNo }: Patient): string {
  return translateUi('patientId', { patientIdNo });
}

/** "58 y" */
export function formatCurrentAge({ dob }: Patient, now: Date): string {
  return translate('age', { years: Math.floor(calculateAgeYears(dob, now)) });
}
