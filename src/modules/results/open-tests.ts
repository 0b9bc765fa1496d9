import {
  diffDetails,
  hasDetails,
  selectOfferedDetails,
} from '@/src/clinical/session/correction-offers';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { listOwnOpenBdTests } from '@/src/modules/sessions/own-bd-tests';
import { listInProgressSessions } from '@/src/modules/sessions/sessions-repository';
import type { Patient, PatientDetails } from '@/src/records/patient';
import type { Session } from '@/src/records/session';

type OutdatedTest = { sessionId: string; details: Partial<PatientDetails> };

/** The first session of each test that this phone can still continue. */
function listOpenTestSessions(database: Database): Session[] {
  return [
    ...listInProgressSessions(database).filter(({ bdPairId }) => bdPairId === null),
    ...listOwnOpenBdTests(database).flatMap(
      ({ preId }) => findRecord(database, 'session', preId) ?? [],
    ),
  ];
}

/** Details that the clinician entered on the test take precedence over an older patient record. */
function isCorrectedSince({ corrections }: Session, { updatedAt }: Patient): boolean {
  return corrections.some(
    ({ kind, correctedAt }) => (kind === 'details' || kind === 'move') && correctedAt >= updatedAt,
  );
}

export function listOutdatedOpenTests(database: Database): OutdatedTest[] {
  return listOpenTestSessions(database).flatMap((session) => {
    const patient = findRecord(database, 'patient', session.patientId);
    if (patient === null || isCorrectedSince(session, patient)) return [];
    const change = diffDetails(session.demographics, patient, patient.updatedAt);
    const details = selectOfferedDetails(session, change);
    return hasDetails(details) ? { sessionId: session.id, details } : [];
  });
}

export function updateOpenTests(writer: RecordWriter): void {
  for (const { sessionId, details } of listOutdatedOpenTests(writer.database)) {
    saveCorrection(writer, sessionId, { kind: 'patient_record', details });
  }
}
