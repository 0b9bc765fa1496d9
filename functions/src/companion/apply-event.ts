import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { CompanionEvent } from '@/functions/src/companion/companion-event';
import { EventRefusal } from '@/functions/src/companion/event-refusal';
import { gradeHomeTest } from '@/functions/src/companion/grade-home-test';
import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp, writeSessionDetails } from '@/functions/src/server-writes';
import type { Message } from '@/src/records/message';
import { patientSchema, type Patient } from '@/src/records/patient';
import { getDocumentPath, getMessagesPath, isTombstone } from '@/src/records/server-documents';

/** One document for each applied event. It outlives the event's record, but not the patient. */
export const EVENT_RECEIPTS_COLLECTION = 'companionEvents';

/** Returns null for a missing or deleted patient, and for one whose account is being deleted. */
async function findActivePatient(
  transaction: Transaction,
  patientId: string,
): Promise<Patient | null> {
  const snapshot = await transaction.get(firestore.doc(getDocumentPath('patient', patientId)));
  if (!snapshot.exists || isTombstone(snapshot.data())) return null;
  const patient = patientSchema.parse(snapshot.data());
  const deletionRequest = await transaction.get(
    firestore.doc(getDocumentPath('deletionRequest', patient.ownerId)),
  );
  return deletionRequest.exists ? null : patient;
}

function writeEventRecords(
  transaction: Transaction,
  event: CompanionEvent,
  patient: Patient,
): void {
  switch (event.type) {
    case 'link': {
      const reference = firestore.doc(getDocumentPath('patient', patient.id));
      transaction.update(reference, addServerTimestamp({ companionLinked: true }));
      return;
    }
    case 'message': {
      const message: Message = {
        id: randomUUID(),
        ownerId: patient.ownerId,
        patientId: patient.id,
        sender: 'patient',
        text: event.text,
        sentAt: new Date().toISOString(),
        writtenAt: event.writtenAt,
        isRead: false,
        deliveryState: null,
      };
      const reference = firestore.collection(getMessagesPath(patient.id)).doc(message.id);
      transaction.create(reference, addServerTimestamp(message));
      return;
    }
    case 'home_test':
      writeSessionDetails(transaction, gradeHomeTest(event, patient, new Date()));
  }
}

/** Stores event at most once. Rejects with an EventRefusal, and then stores nothing. */
export function applyEvent(event: CompanionEvent): Promise<'accepted' | 'duplicate'> {
  const { eventId, patientId } = event;
  const receipt = firestore.collection(EVENT_RECEIPTS_COLLECTION).doc(`${patientId}:${eventId}`);

  return firestore.runTransaction(async (transaction) => {
    const patient = await findActivePatient(transaction, patientId);
    if (!patient) {
      throw new EventRefusal('unknown_patient', `patientId "${patientId}" is unknown or deleted`);
    }
    if (event.type !== 'link' && !patient.companionLinked) {
      throw new EventRefusal('patient_not_linked', `patientId "${patientId}" has no link event`);
    }
    if ((await transaction.get(receipt)).exists) return 'duplicate';

    writeEventRecords(transaction, event, patient);
    transaction.create(receipt, { ownerId: patient.ownerId, patientId });
    return 'accepted';
  });
}
