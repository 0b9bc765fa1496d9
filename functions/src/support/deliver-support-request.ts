import type { DocumentReference } from 'firebase-admin/firestore';

import { supportEmail } from '@/functions/src/mail/mail-settings';
import { claimSend, releaseSend } from '@/functions/src/mail/send-claim';
import { sendMail } from '@/functions/src/mail/send-mail';
import { SUPPORT_DAILY_LIMIT, supportRequestSchema } from '@/src/records/support-request';

/** One week of runs of sendQueuedMail. */
const MAX_FAILURE_COUNT = 2016;

/**
 * Mails a queued request, which stays queued for up to MAX_FAILURE_COUNT failures. An interrupted
 * send is repeated, because a duplicate in the support mailbox does less harm than a lost request.
 */
export async function deliverSupportRequest(reference: DocumentReference): Promise<void> {
  const claim = await claimSend(reference, SUPPORT_DAILY_LIMIT);
  if (!claim) return;
  if (claim.status === 'unverified_sender' || claim.status === 'daily_limit') {
    return releaseSend(reference, { sendState: 'refused' });
  }
  const { data: request } = supportRequestSchema.safeParse(claim.data);
  const { failureCount = 0 } = claim.data;
  if (!request || failureCount >= MAX_FAILURE_COUNT) {
    return releaseSend(reference, { sendState: 'refused' });
  }

  const { email = '', emailVerified } = claim.sender;
  const outcome = await sendMail({
    to: supportEmail.value(),
    replyTo: email,
    subject: `Spirolume support: ${request.subject.replace(/\s+/g, ' ')}`,
    text: [
      `Account: ${email} (${emailVerified ? 'verified' : 'not verified'}), uid ${request.ownerId}`,
      `App version: ${request.appVersion}`,
      `Written: ${request.createdAt}`,
      '',
      request.message,
    ].join('\n'),
    attachments: request.errorLog
      ? [{ filename: 'error-log.txt', content: Buffer.from(request.errorLog) }]
      : [],
  });
  const sentFields = { sendState: 'sent', sentAt: new Date().toISOString() };
  await releaseSend(
    reference,
    outcome === 'sent' ? sentFields : { failureCount: failureCount + 1 },
  );
}
