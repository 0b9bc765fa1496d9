import { z } from 'zod';

import { emailSchema, idSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const REPORT_CHUNK_MAX_LENGTH = 700_000;
export const REPORT_MAX_CHUNK_COUNT = 6;
export const REPORT_DAILY_LIMIT = 100;

const failureReasonSchema = z.enum([
  'mail_unavailable',
  'recipient_refused',
  'unverified_sender',
  'daily_limit',
  'invalid_pdf',
  'interrupted',
  'outdated',
]);

/** One request to email the PDF of a session. */
export const reportSchema = ownedRecordSchema.extend({
  sessionId: idSchema,
  /** The name of the file on the phone. The server never opens it. */
  pdfPath: z.string().min(1).max(200),
  chunkCount: z.int().min(1).max(REPORT_MAX_CHUNK_COUNT),
  /** hashReportSource of the records that the PDF shows. Null in a report that 1.0.0 queued. */
  sourceHash: z.hash('sha256').nullable().default(null),
  sentTo: emailSchema,
  /** The time of the latest Send or Retry. */
  requestedAt: instantSchema,
  /** Only the server writes `sent`, `failed`, sentAt and failureReason. */
  sendState: z.enum(['queued', 'sent', 'failed']),
  sentAt: instantSchema.nullable(),
  failureReason: failureReasonSchema.nullable(),
});

/** A part of the PDF in base64. A Firestore document holds at most 1 MiB. */
export const reportChunkSchema = ownedRecordSchema.extend({
  reportId: idSchema,
  index: z.int().min(0).lt(REPORT_MAX_CHUNK_COUNT),
  data: z.string().max(REPORT_CHUNK_MAX_LENGTH),
});

export type Report = z.infer<typeof reportSchema>;
export type ReportChunk = z.infer<typeof reportChunkSchema>;
export type ReportFailureReason = z.infer<typeof failureReasonSchema>;

/** Whether a Retry of the same PDF can succeed. */
export const IS_FAILURE_RETRYABLE: Record<ReportFailureReason, boolean> = {
  mail_unavailable: true,
  recipient_refused: true,
  unverified_sender: true,
  daily_limit: true,
  interrupted: true,
  invalid_pdf: false,
  outdated: false,
};

/** The name of the exported file and of the attachment. It identifies no patient. */
export function getReportFileName(sessionId: string): string {
  return `Spirolume-report-${sessionId.slice(-12)}.pdf`;
}
