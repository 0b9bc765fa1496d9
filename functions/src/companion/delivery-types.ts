import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import type { CompanionRequest } from '@/functions/src/companion/companion-client';
import { linkCodes, readLinkCode } from '@/functions/src/companion/link-codes';
import type { DeliveryState } from '@/src/records/companion';
import { messageSchema } from '@/src/records/message';
import { getDeliveryStatus, reminderSchema, type Reminder } from '@/src/records/reminder';
import { COLLECTIONS, isTombstone, SUBCOLLECTIONS } from '@/src/records/server-documents';

type DeliveryType = {
  /** Rejects with a ZodError if snapshot is malformed. */
  buildRequest: (snapshot: DocumentSnapshot) => Promise<CompanionRequest>;
  /** The fields that record state in the document, if the app shows it. */
  buildOutcome?: (state: DeliveryState, snapshot: DocumentSnapshot) => Record<string, unknown>;
};

function toMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * 1e6 + Math.floor(nanoseconds / 1e3);
}

/**
 * The revision is the commit time of the change, because the clocks of two phones cannot order
 * their edits. Recording a failure is a commit too, so a retry uses the stored revision.
 */
function getReminderRevision(snapshot: DocumentSnapshot): number {
  return getDeliveryStatus(snapshot.data() as Reminder) === 'pending'
    ? toMicroseconds(snapshot.updateTime!)
    : snapshot.get('deliveryRevision');
}

const REMINDER: DeliveryType = {
  async buildRequest(snapshot) {
    const reminder = reminderSchema.parse(snapshot.data());
    const { id, ownerId, kind, timeLocal, timeZone, days, message, active } = reminder;
    const patientId = await readLinkCode(reminder.patientId);
    const revision = getReminderRevision(snapshot);
    const body = { patientId, revision, kind, timeLocal, timeZone, days, message, active };
    return { method: 'PUT', ownerId, path: `/reminders/${id}`, revision, body };
  },
  buildOutcome: (deliveryState, snapshot) => ({
    deliveryState,
    deliveryUpdatedAt: snapshot.get('updatedAt'),
    deliveryRevision: getReminderRevision(snapshot),
  }),
};

const DELETED_REMINDER: DeliveryType = {
  buildRequest: async (snapshot) => ({
    method: 'DELETE',
    ownerId: snapshot.get('ownerId'),
    path: `/reminders/${snapshot.id}`,
  }),
};

const MESSAGE: DeliveryType = {
  async buildRequest(snapshot) {
    const { id, ownerId, patientId, text, sentAt } = messageSchema.parse(snapshot.data());
    const body = { patientId: await readLinkCode(patientId), text, sentAt };
    return { method: 'PUT', ownerId, path: `/messages/${id}`, body };
  },
  buildOutcome: (deliveryState) => ({ deliveryState }),
};

const REVOKED_LINK_CODE: DeliveryType = {
  buildRequest: async (snapshot) => ({
    method: 'DELETE',
    ownerId: snapshot.get('ownerId'),
    path: `/patients/${snapshot.id}`,
  }),
};

const DELIVERY_TYPES: Record<string, DeliveryType> = {
  [COLLECTIONS.reminder]: REMINDER,
  [SUBCOLLECTIONS.message]: MESSAGE,
  [linkCodes.id]: REVOKED_LINK_CODE,
};

export function getDeliveryType(snapshot: DocumentSnapshot): DeliveryType {
  return isTombstone(snapshot.data()) ? DELETED_REMINDER : DELIVERY_TYPES[snapshot.ref.parent.id];
}
