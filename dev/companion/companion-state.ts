import type { Message } from '@/src/records/message';
import type { Reminder } from '@/src/records/reminder';

export type DeliveredReminder = Omit<
  Reminder,
  'updatedAt' | 'deliveryState' | 'deliveryUpdatedAt'
> & { revision: number };

export type DeliveredMessage = Pick<Message, 'id' | 'ownerId' | 'patientId' | 'text' | 'sentAt'>;

export type CompanionState = {
  /** While true, every delivery is answered with status 503. */
  isFailing: boolean;
  reminders: Map<string, DeliveredReminder>;
  messages: Map<string, DeliveredMessage>;
  /** The ids of deleted clinicians, patients and reminders. */
  deletedIds: Set<string>;
  /** The Idempotency-Key of every authenticated request, failed ones included. */
  idempotencyKeys: string[];
};

export function createCompanionState(): CompanionState {
  return {
    isFailing: false,
    reminders: new Map(),
    messages: new Map(),
    deletedIds: new Set(),
    idempotencyKeys: [],
  };
}

function isDeleted(state: CompanionState, record: DeliveredReminder | DeliveredMessage): boolean {
  return [record.ownerId, record.patientId, record.id].some((id) => state.deletedIds.has(id));
}

export function storeReminder(state: CompanionState, reminder: DeliveredReminder): void {
  const storedRevision = state.reminders.get(reminder.id)?.revision ?? 0;
  if (reminder.revision > storedRevision && !isDeleted(state, reminder)) {
    state.reminders.set(reminder.id, reminder);
  }
}

export function storeMessage(state: CompanionState, message: DeliveredMessage): void {
  if (!isDeleted(state, message)) state.messages.set(message.id, message);
}

/** Deletes a clinician, patient or reminder permanently, with everything that belongs to it. */
export function deleteResource(state: CompanionState, id: string): void {
  state.deletedIds.add(id);
  for (const records of [state.reminders, state.messages]) {
    for (const record of records.values()) {
      if (isDeleted(state, record)) records.delete(record.id);
    }
  }
}
