import { randomUUID } from 'node:crypto';

import type { Message } from '@/src/records/message';
import { OWNER_ID } from '@/test/builders/patient-builder';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    ownerId: OWNER_ID,
    patientId: 'patient-1',
    sender: 'clinician',
    text: 'How is your breathing today?',
    sentAt: '2026-06-01T09:00:00.000Z',
    isRead: overrides.sender === 'patient' ? false : null,
    deliveryState: null,
    ...overrides,
  };
}
