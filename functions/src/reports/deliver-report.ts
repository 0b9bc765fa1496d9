import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { claimSend, releaseSend } from '@/functions/src/mail/send-claim';
import { sendMail } from '@/functions/src/mail/send-mail';
import { readSourceHash } from '@/functions/src/reports/read-source-hash';
import { emailSchema } from '@/src/records/fields';
import {
  getReportFileName,
  IS_FAILURE_RETRYABLE,
  REPORT_DAILY_LIMIT,
  reportSchema,
  type Report,
  type ReportFailureReason,
} from '@/src/records/report';
import { getChunksPath } from '@/src/records/server-documents';

const PDF_SIGNATURE = '%PDF-';

type SendOutcome = 'sent' | ReportFailureReason;

/** Returns null if a chunk is missing or the content is not a PDF. */
async function readPdf({ id, chunkCount }: Report): Promise<Buffer | null> {
  const chunks = await firestore.collection(getChunksPath(id)).orderBy('index').get();
  const pdf = Buffer.from(chunks.docs.map((chunk) => chunk.get('data')).join(''), 'base64');
  const isPdf = pdf.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE;
  return chunks.size === chunkCount && isPdf ? pdf : null;
}

function formatBody(senderEmail: string): string {
  return [
    `${senderEmail} has sent you a clinical test report from Spirolume. It is attached as a PDF.`,
    'Reply to this email to contact them.',
    'The report is confidential. If it was not meant for you, please tell the sender and delete it.',
  ].join('\n\n');
}

async function mailReport(data: DocumentData, sender: UserRecord): Promise<SendOutcome> {
  if (!emailSchema.safeParse(data.sentTo).success) return 'recipient_refused';
  const { data: report } = reportSchema.safeParse(data);
  // A PDF without sourceHash cannot be checked. Its 1.0.0 app can display invalid_pdf only.
  if (!report?.sourceHash) return 'invalid_pdf';
  if (report.sourceHash !== (await readSourceHash(report.sessionId))) return 'outdated';
  if (!sender.email || !sender.emailVerified) return 'unverified_sender';
  const pdf = await readPdf(report);
  if (!pdf) return 'invalid_pdf';
  return sendMail({
    to: report.sentTo,
    replyTo: sender.email,
    subject: 'Spirolume test report',
    text: formatBody(sender.email),
    attachments: [{ filename: getReportFileName(report.sessionId), content: pdf }],
  });
}

/** Mails a queued report at most once, and sets it to `sent` or `failed`. */
export async function deliverReport(reference: DocumentReference): Promise<void> {
  const claim = await claimSend(reference, REPORT_DAILY_LIMIT);
  if (!claim) return;
  const outcome =
    claim.status === 'granted' ? await mailReport(claim.data, claim.sender) : claim.status;
  await releaseSend(
    reference,
    outcome === 'sent'
      ? { sendState: 'sent', sentAt: new Date().toISOString(), failureReason: null }
      : { sendState: 'failed', failureReason: outcome },
  );
  // The chunks are kept only for a Retry.
  if (outcome === 'sent' || !IS_FAILURE_RETRYABLE[outcome]) {
    await firestore.recursiveDelete(firestore.collection(getChunksPath(reference.id)));
  }
}
