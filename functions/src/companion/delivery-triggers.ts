import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { assignServerTime } from '@/functions/src/companion/assign-server-time';
import { companionSecret } from '@/functions/src/companion/companion-settings';
import { deliverDocument, retryFailedDeliveries } from '@/functions/src/companion/deliver-document';
import { firestore } from '@/functions/src/firebase-admin';
import { getDeliveryStatus, type Reminder } from '@/src/records/reminder';
import {
  getDocumentPath,
  getMessagesPath,
  isTombstone,
  SERVER_UPDATED_AT,
} from '@/src/records/server-documents';

const secrets = [companionSecret];

export const pushReminder = onDocumentWritten(
  { document: getDocumentPath('reminder', '{reminderId}'), secrets, retry: true },
  async (event) => {
    const data = event.data?.after.data();
    if (!data) return;
    // Recording an outcome triggers this function again, with a status that is not pending.
    if (isTombstone(data) || getDeliveryStatus(data as Reminder) === 'pending') {
      await deliverDocument(firestore.doc(event.document));
    }
  },
);

export const pushMessage = onDocumentCreated(
  { document: `${getMessagesPath('{patientId}')}/{messageId}`, secrets, retry: true },
  async (event) => {
    if (event.data?.get('sender') !== 'clinician') return;
    const reference = firestore.doc(event.document);
    await assignServerTime(reference.parent, event.data.get(SERVER_UPDATED_AT));
    await deliverDocument(reference);
  },
);

export const retryCompanionDeliveries = onSchedule(
  { schedule: 'every 5 minutes', secrets },
  retryFailedDeliveries,
);
