import type { Patient } from '@/src/records/patient';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { isolateDirection } from '@/src/shared/format/text-direction';
import { getTranslator } from '@/src/shared/i18n/i18n';

type PatientName = Pick<Patient, 'firstName' | 'lastName'>;

const t = getTranslator('ui');

export function formatFullName({ firstName, lastName }: PatientName): string {
  return isolateDirection(`${firstName} ${lastName}`);
}

export function formatInitials({ firstName, lastName }: PatientName): string {
  // Array.from splits by code point, so a letter outside the basic plane stays whole.
  return [firstName, lastName]
    .map((name) => Array.from(name.normalize())[0])
    .join('')
    .toUpperCase();
}

/** "Marta Nowak · 12 Aug 1968 · ID 40217" */
export function formatIdentityLine(
  patient: PatientName & Pick<Patient, 'dob' | 'patientIdNo'>,
): string {
  const idText = t('patientId', { patientIdNo: patient.patientIdNo });
  return [formatFullName(patient), formatCalendarDate(patient.dob), idText].join(' · ');
}
