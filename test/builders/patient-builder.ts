import type { Patient } from '@/src/records/patient';

export const OWNER_ID = 'clinician-1';

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: 'patient-1',
    ownerId: OWNER_ID,
    patientIdNo: '40217',
    firstName: 'Marta',
    lastName: 'Nowak',
    sex: 'F',
    dob: '1968-08-12',
    heightCm: 166,
    heightConfirmedOn: new Date().toISOString().slice(0, 10),
    weightKg: 71,
    ethnicity: 'caucasian',
    diagnoses: [],
    studyCode: null,
    email: null,
    spo2Target: '94-98',
    companionLinked: false,
    linkCode: null,
    updatedAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  };
}
