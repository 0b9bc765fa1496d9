import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { outbox, reports } from '@/src/lib/database/tables';
import { listPairedSessionIds } from '@/src/modules/sessions/session-pairs';
import {
  getReportFileName,
  REPORT_CHUNK_MAX_LENGTH,
  REPORT_MAX_CHUNK_COUNT,
  type Report,
} from '@/src/records/report';

type NewReport = Pick<Report, 'id' | 'sessionId' | 'sourceHash' | 'sentTo'> & { pdfBase64: string };
type Replacement = Pick<Report, 'sessionId' | 'sentTo'> & { replacedReportId?: string };

const getReportQueries = definePreparedQuery((database) => ({
  bySession: database
    .select({ record: reports.record })
    .from(reports)
    .where(eq(reports.sessionId, sql.placeholder('sessionId')))
    .prepare(),
  uploadedAndQueued: database
    .select({ record: reports.record })
    .from(reports)
    .leftJoin(outbox, and(eq(outbox.recordType, 'report'), eq(outbox.recordId, reports.id)))
    .where(and(eq(reports.sendState, 'queued'), isNull(outbox.revision)))
    .prepare(),
}));

export class ReportSizeError extends RangeError {
  readonly code = 'report-too-large';
}

/** Queues an email with its PDF. The server sends it only while sourceHash is current. */
export function insertReport(writer: RecordWriter, { pdfBase64, ...fields }: NewReport): void {
  const chunkCount = Math.ceil(pdfBase64.length / REPORT_CHUNK_MAX_LENGTH);
  if (chunkCount > REPORT_MAX_CHUNK_COUNT) {
    throw new ReportSizeError(
      `chunkCount must be at most ${REPORT_MAX_CHUNK_COUNT}, received ${chunkCount}`,
    );
  }
  const { ownerId } = getRecord(writer.database, 'session', fields.sessionId);
  writer.saveRecord('report', {
    ...fields,
    ownerId,
    pdfPath: getReportFileName(fields.sessionId),
    chunkCount,
    requestedAt: new Date().toISOString(),
    sendState: 'queued',
    sentAt: null,
    failureReason: null,
  });
  for (let index = 0; index < chunkCount; index += 1) {
    writer.saveRecord('reportChunk', {
      id: `${fields.id}-${index}`,
      ownerId,
      reportId: fields.id,
      index,
      data: pdfBase64.slice(index * REPORT_CHUNK_MAX_LENGTH, (index + 1) * REPORT_CHUNK_MAX_LENGTH),
    });
  }
}

export function requeueReport(writer: RecordWriter, reportId: string): void {
  const report = getRecord(writer.database, 'report', reportId);
  if (report.sendState !== 'failed') return;
  // The security rules need a later requestedAt, even if the phone's clock has been set back.
  const requestedAtMs = Math.max(Date.now(), Date.parse(report.requestedAt) + 1);
  writer.updateRecord('report', reportId, {
    sendState: 'queued',
    requestedAt: new Date(requestedAtMs).toISOString(),
  });
}

/** Both sessions of a bronchodilator test share one list. The latest request comes first. */
export function listReports(database: Database, sessionId: string): Report[] {
  const session = findRecord(database, 'session', sessionId);
  if (session === null) return [];
  return listPairedSessionIds(database, session)
    .flatMap((id) => getReportQueries(database).bySession.all({ sessionId: id }))
    .map((row) => row.record)
    .sort((left, right) => Date.parse(right.requestedAt) - Date.parse(left.requestedAt));
}

export function listUploadedQueuedReports(database: Database): Report[] {
  return getReportQueries(database)
    .uploadedAndQueued.all()
    .map((row) => row.record);
}

/** Deletes the unsent emails that a new one to sentTo replaces: replacedReportId, and failed ones. */
export function deleteReplacedReports(
  writer: RecordWriter,
  { sessionId, sentTo, replacedReportId }: Replacement,
): void {
  for (const report of listReports(writer.database, sessionId)) {
    const isRepeat = report.sendState === 'failed' && report.sentTo === sentTo;
    // An interrupted email is the only record that its recipient may hold a PDF.
    const isUnsent = report.sendState !== 'sent' && report.failureReason !== 'interrupted';
    if (isRepeat || (isUnsent && report.id === replacedReportId)) {
      writer.deleteRecord('report', report.id);
    }
  }
}
