import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { outbox, reportChunks, reports } from '@/src/lib/database/tables';
import {
  getReportFileName,
  REPORT_CHUNK_MAX_LENGTH,
  REPORT_MAX_CHUNK_COUNT,
  type Report,
} from '@/src/records/report';

type NewReport = Pick<Report, 'id' | 'ownerId' | 'sessionId' | 'sentTo'> & { pdfBase64: string };

export class ReportSizeError extends RangeError {}

function createQueuedFields(): Pick<
  Report,
  'requestedAt' | 'sendState' | 'sentAt' | 'failureReason'
> {
  return {
    requestedAt: new Date().toISOString(),
    sendState: 'queued',
    sentAt: null,
    failureReason: null,
  };
}

/** A sent report cannot be retried, so its PDF only takes up storage. */
function deleteSentChunks(writer: RecordWriter): void {
  const sentChunks = writer.database
    .select({ id: reportChunks.id })
    .from(reportChunks)
    .innerJoin(reports, eq(reports.id, reportChunks.reportId))
    .where(eq(reports.sendState, 'sent'))
    .all();
  sentChunks.forEach(({ id }) => writer.deleteLocalCopy('reportChunk', id));
}

/** Queues an email. The PDF is stored with it, so a later edit cannot change what is sent. */
export function insertReport(writer: RecordWriter, { pdfBase64, ...fields }: NewReport): void {
  const chunkCount = Math.ceil(pdfBase64.length / REPORT_CHUNK_MAX_LENGTH);
  if (chunkCount > REPORT_MAX_CHUNK_COUNT) {
    throw new ReportSizeError(
      `chunkCount must be at most ${REPORT_MAX_CHUNK_COUNT}, received ${chunkCount}`,
    );
  }
  deleteSentChunks(writer);
  const pdfPath = getReportFileName(fields.sessionId);
  writer.saveRecord('report', { ...fields, ...createQueuedFields(), pdfPath, chunkCount });
  for (let index = 0; index < chunkCount; index += 1) {
    writer.saveRecord('reportChunk', {
      id: `${fields.id}-${index}`,
      ownerId: fields.ownerId,
      reportId: fields.id,
      index,
      data: pdfBase64.slice(index * REPORT_CHUNK_MAX_LENGTH, (index + 1) * REPORT_CHUNK_MAX_LENGTH),
    });
  }
}

export function requeueReport(writer: RecordWriter, reportId: string): void {
  writer.updateRecord('report', reportId, createQueuedFields());
}

/** The latest request comes first. */
export function listReports(database: Database, sessionIds: string[]): Report[] {
  return database
    .select({ record: reports.record })
    .from(reports)
    .where(inArray(reports.sessionId, sessionIds))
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
