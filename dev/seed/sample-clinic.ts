import { minutesInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { SAMPLE_PATIENTS } from '@/dev/seed/sample-patients';
import type { SamplePatient } from '@/dev/seed/sample-types';
import { simulateVisit } from '@/dev/seed/sample-visits';
import type { BdTest } from '@/src/records/bd-test';
import type { Message } from '@/src/records/message';
import type { Patient } from '@/src/records/patient';
import type { Reminder } from '@/src/records/reminder';
import type { SessionDetails } from '@/src/records/session-details';
import type { Symptom } from '@/src/records/symptom';
import { toCalendarDate } from '@/src/shared/format/dates';
import { buildPatient } from '@/test/builders/patient-builder';

export type ClinicRecords = {
  patients: Patient[];
  sessions: SessionDetails[];
  bdTests: BdTest[];
  symptoms: Symptom[];
  reminders: Reminder[];
  messages: Message[];
};

const SYMPTOMS = [
  { patientIdNo: '40217', daysAgo: 80, cough: 2, dyspnoea: 2, wheeze: 3, note: 'Wakes at night.' },
  { patientIdNo: '40217', daysAgo: 21, cough: 1, dyspnoea: 1, wheeze: 2, note: null },
  { patientIdNo: '40217', daysAgo: 0, cough: 0, dyspnoea: 1, wheeze: 1, note: null },
  { patientIdNo: '39105', daysAgo: 62, cough: 3, dyspnoea: 3, wheeze: 1, note: 'Admitted.' },
  { patientIdNo: '37761', daysAgo: 8, cough: 2, dyspnoea: 2, wheeze: 0, note: 'Dry cough.' },
];

const REMINDERS = [
  {
    patientIdNo: '40217',
    kind: 'test',
    timeLocal: '08:00',
    days: [1, 4],
    message: 'Time for your breathing test.',
  },
  {
    patientIdNo: '39574',
    kind: 'medication',
    timeLocal: '20:30',
    days: [0, 1, 2, 3, 4, 5, 6],
    message: 'Time for your evening nebuliser.',
  },
] as const;

const MESSAGES = [
  ['40217', 2950, 'clinician', 'Please do not use your reliever for 6 hours before your visit.'],
  ['40217', 2890, 'patient', 'Understood. Should I bring my peak flow diary?'],
  ['40217', 2875, 'clinician', 'Yes, please. See you then.'],
  ['39574', 95, 'patient', 'I sent my home test yesterday. The cough is much better.'],
] as const;

function getPatientId(ownerId: string, patientIdNo: string): string {
  return `${ownerId}-${patientIdNo}`;
}

function buildSamplePatient(
  { fields, demographics, clinicalFields }: SamplePatient,
  ownerId: string,
  now: Date,
): Patient {
  return buildPatient({
    ...fields,
    ...demographics,
    ...clinicalFields,
    id: getPatientId(ownerId, fields.patientIdNo),
    ownerId,
    heightConfirmedOn: toCalendarDate(subDays(now, 30)),
    updatedAt: now.toISOString(),
  });
}

function buildFollowUpRecords(
  ownerId: string,
  now: Date,
): Pick<ClinicRecords, 'symptoms' | 'reminders' | 'messages'> {
  const buildIds = (
    patientIdNo: string,
    idSuffix: string,
  ): Pick<Symptom, 'id' | 'ownerId' | 'patientId'> => ({
    id: `${ownerId}-${idSuffix}`,
    ownerId,
    patientId: getPatientId(ownerId, patientIdNo),
  });
  return {
    symptoms: SYMPTOMS.map(({ patientIdNo, daysAgo, ...fields }, index) => ({
      ...buildIds(patientIdNo, `symptom-${index}`),
      ...fields,
      date: toCalendarDate(subDays(now, daysAgo)),
    })),
    reminders: REMINDERS.map(({ patientIdNo, days, ...fields }, index) => ({
      ...buildIds(patientIdNo, `reminder-${index}`),
      ...fields,
      days: [...days],
      timeZone: 'Europe/Warsaw',
      active: true,
      updatedAt: now.toISOString(),
      deliveryState: 'delivered',
      deliveryUpdatedAt: now.toISOString(),
    })),
    messages: MESSAGES.map(([patientIdNo, minutesAgo, sender, text], index) => ({
      ...buildIds(patientIdNo, `message-${index}`),
      sender,
      text,
      sentAt: subMinutes(now, minutesAgo).toISOString(),
      writtenAt: subMinutes(now, minutesAgo).toISOString(),
      isRead: sender === 'patient' ? minutesAgo > minutesInDay : null,
      deliveryState: null,
    })),
  };
}

/** Equal arguments give equal records. Ids start with ownerId, so two accounts never share one. */
export function buildSampleClinic(ownerId: string, now: Date): ClinicRecords {
  const patients = SAMPLE_PATIENTS.map((sample) => buildSamplePatient(sample, ownerId, now));
  const visitRecords = SAMPLE_PATIENTS.flatMap(({ lungFunction, visits }, index) =>
    visits.map((visit) => simulateVisit(patients[index], lungFunction, visit, now)),
  );
  return {
    patients,
    sessions: visitRecords.flatMap(({ sessions }) => sessions),
    bdTests: visitRecords.flatMap(({ bdTest }) => bdTest ?? []),
    ...buildFollowUpRecords(ownerId, now),
  };
}
