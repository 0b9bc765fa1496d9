import { randomUUID } from 'node:crypto';

import type { Report } from '@/src/records/report';
import { OWNER_ID } from '@/test/builders/patient-builder';

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    ownerId: OWNER_ID,
    sessionId: 'session-1',
    pdfPath: 'report.pdf',
    chunkCount: 1,
    sourceHash: '0'.repeat(64),
    sentTo: 'specialist@clinic.example',
    requestedAt: '2026-06-01T10:00:00.000Z',
    sendState: 'queued',
    sentAt: null,
    failureReason: null,
    ...overrides,
  };
}
