import { createEmptySession } from '@/src/clinical/session/create-session';
import type { Session } from '@/src/records/session';
import { buildPatient } from '@/test/builders/patient-builder';

export function buildSession(overrides: Partial<Session> = {}, patient = buildPatient()): Session {
  return createEmptySession(patient, {
    id: 'session-1',
    type: 'forced',
    location: 'office',
    refSet: 'GLI',
    status: 'completed',
    deviceSerial: 'SPL-0001',
    startedAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  });
}
