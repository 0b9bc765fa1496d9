import { randomUUID } from 'node:crypto';

import type { Reminder } from '@/src/records/reminder';
import { OWNER_ID } from '@/test/builders/patient-builder';

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    ownerId: OWNER_ID,
    patientId: 'patient-1',
    kind: 'test',
    timeLocal: '08:00',
    timeZone: 'Europe/Warsaw',
    days: [0, 1, 2, 3, 4, 5, 6],
    message: 'Time for your breathing test.',
    active: true,
    updatedAt: '2026-06-01T09:00:00.000Z',
    deliveryState: null,
    deliveryUpdatedAt: null,
    ...overrides,
  };
}
