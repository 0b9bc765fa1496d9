import type { ServerRecords } from '@/scripts/release-fixtures/server-records';
import { toPatientDocument } from '@/src/records/patient-document';
import {
  createTombstone,
  getChunksPath,
  getDocumentPath,
  getMessagesPath,
  listDetailDocuments,
  toSessionDocument,
  type COLLECTIONS,
  type ServerDocument,
} from '@/src/records/server-documents';
import { OWNER_ID } from '@/test/builders/patient-builder';

const DELETED_TYPES = ['patient', 'session', 'bdTest', 'symptom', 'reminder', 'report'] as const;

function buildDocument(recordType: string, data: { id: string }): ServerDocument {
  return { path: getDocumentPath(recordType as keyof typeof COLLECTIONS, data.id), data };
}

/** Adds a swept tombstone of each deletable type. The documents have no server timestamps. */
export function listServerDocuments(serverRecords: ServerRecords): ServerDocument[] {
  const { sessions, reportChunk } = serverRecords;
  const { patient, message, ...otherRecords } = serverRecords.records;
  return [
    ...patient.map((record) => buildDocument('patient', toPatientDocument(record))),
    ...sessions.flatMap((details) => [
      buildDocument('session', toSessionDocument(details.session)),
      ...listDetailDocuments(details),
    ]),
    ...Object.entries(otherRecords).flatMap(([recordType, records]) =>
      records.map((record) => buildDocument(recordType, record)),
    ),
    ...message.map((data) => ({ path: `${getMessagesPath(data.patientId)}/${data.id}`, data })),
    { path: `${getChunksPath(reportChunk.reportId)}/${reportChunk.index}`, data: reportChunk },
    ...DELETED_TYPES.map((recordType) => {
      const tombstone = createTombstone({ id: `swept-${recordType}`, ownerId: OWNER_ID });
      const sweptTombstone = { ...tombstone, isSwept: true };
      return buildDocument(recordType, sweptTombstone);
    }),
  ];
}
