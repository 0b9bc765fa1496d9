import type { StoredRecords } from '@/src/lib/database/record-types';
import { toPatientDocument } from '@/src/records/patient-document';
import {
  getChunksPath,
  getDocumentPath,
  getMessagesPath,
  listDetailDocuments,
  toSessionDocument,
  type COLLECTIONS,
  type ServerDocument,
} from '@/src/records/server-documents';

function buildDocument(recordType: keyof typeof COLLECTIONS, data: { id: string }): ServerDocument {
  return { path: getDocumentPath(recordType, data.id), data };
}

/** One document of each collection and subcollection, without server timestamps. */
export function buildAccountDocuments(records: StoredRecords) {
  const { session, message, reportChunk } = records;
  const [trial, result] = listDetailDocuments({
    session,
    trials: [records.trial],
    results: records.sessionResults.results,
  });
  return {
    clinician: buildDocument('clinician', records.clinician),
    patient: buildDocument('patient', toPatientDocument(records.patient)),
    session: buildDocument('session', toSessionDocument(session)),
    trial,
    result,
    bdTest: buildDocument('bdTest', records.bdTest),
    symptom: buildDocument('symptom', records.symptom),
    reminder: buildDocument('reminder', records.reminder),
    message: { path: `${getMessagesPath(message.patientId)}/${message.id}`, data: message },
    report: buildDocument('report', records.report),
    chunk: { path: `${getChunksPath(reportChunk.reportId)}/0`, data: reportChunk },
    supportRequest: buildDocument('supportRequest', records.supportRequest),
    calibrationCheck: buildDocument('calibrationCheck', records.calibrationCheck),
  } satisfies Record<string, ServerDocument>;
}
