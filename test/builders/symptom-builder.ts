import type { Symptom } from '@/src/records/symptom';
import { OWNER_ID } from '@/test/builders/patient-builder';

export function buildSymptom(overrides: Partial<Symptom> = {}): Symptom {
  return {
    id: 'symptom-1',
    ownerId: OWNER_ID,
    patientId: 'patient-1',
    date: '2026-06-01',
    cough: 1,
    dyspnoea: 2,
    wheeze: 0,
    note: null,
    ...overrides,
  };
}
