import type { Clinician } from '@/src/records/clinician';
import { OWNER_ID } from '@/test/builders/patient-builder';

export function buildClinician(overrides: Partial<Clinician> = {}): Clinician {
  return {
    id: OWNER_ID,
    ownerId: overrides.id ?? OWNER_ID,
    email: 'clinician@clinic.example',
    profession: 'investigator',
    licenceNo: 'PL-123456',
    clinicName: null,
    clinicianName: null,
    logoUri: null,
    refSet: 'GLI',
    role: 'investigator',
    createdAt: '2026-01-05T08:00:00.000Z',
    ...overrides,
  };
}
