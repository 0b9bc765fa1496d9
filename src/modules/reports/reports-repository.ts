import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { findOutboxEntry } from '@/src/lib/database/outbox-entries';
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

type NewReport = Pick<Report, 'id' | 'sessionId' | 'sentTo'> & { pdfBase64: string };

export class ReportSizeError extends RangeError {
  readonly code = 'report-too-large';
}

/** Queues an email. The PDF is stored with it, so a later edit cannot change what is sent. */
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
    sourceHash: null,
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
  return database
    .select({ record: reports.record })
    .from(reports)
    .where(inArray(reports.sessionId, listPairedSessionIds(database, session)))
    .all()
    .map((row) => row.record)
    .sort((left, right) => Date.parse(right.requestedAt) - Date.parse(left.requestedAt));
}

export function listUploadedQueuedReports(database: Database): Report[] {
  return database
    .select({ record: reports.record })
    .from(reports)
    .leftJoin(outbox, and(eq(outbox.recordType, 'report'), eq(outbox.recordId, reports.id)))
    .where(and(eq(reports.sendState, 'queued'), isNull(outbox.revision)))
    .all()
    .map((row) => row.record);
}

/**
 * Call this in the transaction that corrects a session, so that no PDF with the earlier details is
 * uploaded. Each withdrawn email stays listed on this phone as failed.
 */
export function withdrawQueuedReports(writer: RecordWriter, sessionId: string): void {
  for (const report of listReports(writer.database, sessionId)) {
    if (!findOutboxEntry(writer.database, { recordType: 'report', recordId: report.id })) continue;
    writer.deleteLocalCopy('report', report.id);
    writer.saveLocalCopy('report', { ...report, sendState: 'failed' });
  }
}
