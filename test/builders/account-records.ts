import { randomUUID } from 'node:crypto';

import { type RecordType, type StoredRecords } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { buildBdTest } from '@/test/builders/bd-test-builder';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildMessage } from '@/test/builders/message-builder';
import { buildPatient, OWNER_ID } from '@/test/builders/patient-builder';
import { buildReminder } from '@/test/builders/reminder-builder';
import { buildReport } from '@/test/builders/report-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';

const INSTANT = '2026-06-01T10:00:00.000Z';

/** One new record of every type, all for one patient, as a phone creates them. */
export function buildAccountRecords(ownerId = OWNER_ID): StoredRecords {
  const createIds = () => ({ id: randomUUID(), ownerId });
  const patient = buildPatient(createIds());
  const patientId = patient.id;
  const { session, trials, results } = buildForcedDetails({
    patient,
    session: createIds(),
    trials: buildEqualTrials({}, 1),
  });
  const reportIds = createIds();

  return {
    clinician: buildClinician({ id: ownerId, role: null }),
    patient,
    session,
    trial: trials[0],
    sessionResults: { id: session.id, results },
    bdTest: buildBdTest({ ...createIds(), closedAt: INSTANT }, patient),
    symptom: {
      ...createIds(),
      patientId,
      date: '2026-06-01',
      cough: 1,
      dyspnoea: 2,
      wheeze: 0,
      note: null,
    },
    reminder: buildReminder({ ownerId, patientId }),
    message: buildMessage({ ownerId, patientId }),
    report: buildReport({ ...reportIds, sessionId: session.id }),
    reportChunk: { ...createIds(), reportId: reportIds.id, index: 0, data: 'JVBERi0=' },
    supportRequest: {
      ...createIds(),
      subject: 'Pairing',
      message: 'The spirometer is not listed.',
      errorLog: null,
      appVersion: '1.0.0',
      createdAt: INSTANT,
      sendState: 'queued',
      sentAt: null,
    },
    calibrationCheck: {
      ...createIds(),
      deviceSerial: 'SPL-0001',
      checkedAt: INSTANT,
      isPassed: false,
      strokes: [{ speed: 'low', direction: 'inspiration', volumeL: 3.15, meanFlowLps: 0.52 }],
    },
  };
}

export function storeAccountRecords(writer: RecordWriter, records: Partial<StoredRecords>): void {
  for (const [recordType, record] of Object.entries(records)) {
    writer.saveRecord(recordType as RecordType, record);
  }
}
