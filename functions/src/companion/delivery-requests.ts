import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import type { CompanionRequest } from '@/functions/src/companion/companion-client';
import { messageSchema } from '@/src/records/message';
import { getDeliveryStatus, reminderSchema } from '@/src/records/reminder';
import { COLLECTIONS, isTombstone } from '@/src/records/server-documents';

function toMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * 1e6 + Math.floor(nanoseconds / 1e3);
}

/**
 * The revision is the commit time of the change, because the clocks of two phones cannot order
 * their edits. Recording a failure is a commit too, so a retry uses the stored revision.
 */
function buildReminderRequest(snapshot: DocumentSnapshot): CompanionRequest {
  const reminder = reminderSchema.parse(snapshot.data());
  const { id, ownerId, patientId, kind, timeLocal, timeZone, days, message, active } = reminder;
  const revision: number =
    getDeliveryStatus(reminder) === 'pending'
      ? toMicroseconds(snapshot.updateTime!)
      : snapshot.get('deliveryRevision');
  const body = { patientId, revision, kind, timeLocal, timeZone, days, message, active };
  return { method: 'PUT', ownerId, path: `/reminders/${id}`, revision, body };
}

function buildMessageRequest(snapshot: DocumentSnapshot): CompanionRequest {
  const { id, ownerId, patientId, text, sentAt } = messageSchema.parse(snapshot.data());
  return { method: 'PUT', ownerId, path: `/messages/${id}`, body: { patientId, text, sentAt } };
}

export function isLiveReminder(snapshot: DocumentSnapshot): boolean {
  return snapshot.ref.parent.id === COLLECTIONS.reminder && !isTombstone(snapshot.data());
}

/** snapshot is an existing reminder, reminder tombstone or clinician's message. */
export function buildDeliveryRequest(snapshot: DocumentSnapshot): CompanionRequest {
  const data = snapshot.data();
  if (isTombstone(data)) {
    return { method: 'DELETE', ownerId: data.ownerId, path: `/reminders/${data.id}` };
  }
  return isLiveReminder(snapshot) ? buildReminderRequest(snapshot) : buildMessageRequest(snapshot);
}
