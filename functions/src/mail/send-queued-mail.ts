import type { DocumentReference } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { firestore } from '@/functions/src/firebase-admin';
import { MAIL_FUNCTION_OPTIONS } from '@/functions/src/mail/mail-settings';
import { deliverReport } from '@/functions/src/reports/deliver-report';
import { deliverSupportRequest } from '@/functions/src/support/deliver-support-request';
import { COLLECTIONS } from '@/src/records/server-documents';

/** No delivery starts later than this, so that the function's timeout interrupts none. */
const START_WINDOW_MS = 30_000;

async function deliverQueuedDocuments(
  collection: string,
  deliverDocument: (reference: DocumentReference) => Promise<void>,
): Promise<void> {
  const deadlineMs = Date.now() + START_WINDOW_MS;
  const { docs } = await firestore
    .collection(collection)
    .where('sendState', '==', 'queued')
    .select()
    .get();
  // Each attempt updates its document, so documents that fail repeatedly cannot starve the others.
  docs.sort((left, right) => left.updateTime.toMillis() - right.updateTime.toMillis());
  for (const { ref: reference } of docs) {
    if (Date.now() > deadlineMs) return;
    await deliverDocument(reference).catch((error) =>
      logError(`Delivery of ${reference.path} failed`, error),
    );
  }
}

/** Sends the documents that remain queued after an app exit, a function crash or a mail outage. */
export const sendQueuedMail = onSchedule(
  { ...MAIL_FUNCTION_OPTIONS, schedule: 'every 5 minutes' },
  async () => {
    await Promise.all([
      deliverQueuedDocuments(COLLECTIONS.report, deliverReport),
      deliverQueuedDocuments(COLLECTIONS.supportRequest, deliverSupportRequest),
    ]);
  },
);
