import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { CompanionEvent } from '@/functions/src/companion/companion-event';
import { EventRefusal } from '@/functions/src/companion/event-refusal';
import { linkCodes } from '@/functions/src/companion/link-codes';
import { writeHomeTest } from '@/functions/src/companion/write-home-test';
import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import { getLinkCode } from '@/src/records/companion';
import type { Message } from '@/src/records/message';
import { patientSchema, type Patient } from '@/src/records/patient';
import { getDocumentPath, getMessagesPath, isTombstone } from '@/src/records/server-documents';

/** One document for each applied event. It is deleted with the patient, not with the event's record. */
export const EVENT_RECEIPTS_COLLECTION = 'companionEvents';

/** Returns null for a revoked linkCode, a missing or deleted patient, and a deleted account. */
async function findActivePatient(
  transaction: Transaction,
  linkCode: string,
): Promise<Patient | null> {
  const patientId = (await transaction.get(linkCodes.doc(linkCode))).get('patientId') ?? linkCode;
  const snapshot = await transaction.get(firestore.doc(getDocumentPath('patient', patientId)));
  if (!snapshot.exists || isTombstone(snapshot.data())) return null;
  const { data: patient } = patientSchema.safeParse(snapshot.data());
  // Status 500 would make the service repeat the event indefinitely.
  if (!patient) {
    throw new EventRefusal('invalid_patient', `The record of patientId "${linkCode}" is malformed`);
  }
  const deletionRequest = await transaction.get(
    firestore.doc(getDocumentPath('deletionRequest', patient.ownerId)),
  );
  return getLinkCode(patient) === linkCode && !deletionRequest.exists ? patient : null;
}

async function writeEventRecords(
  transaction: Transaction,
  event: CompanionEvent,
  patient: Patient,
): Promise<void> {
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
      await writeHomeTest(transaction, event, patient);
  }
}

/** Stores event at most once. Rejects with an EventRefusal, and then stores nothing. */
export function applyEvent(event: CompanionEvent): Promise<'accepted' | 'duplicate'> {
  const { eventId, patientId } = event;
  const receipt = firestore.collection(EVENT_RECEIPTS_COLLECTION).doc(`${patientId}:${eventId}`);

  return firestore.runTransaction(async (transaction) => {
    const patient = await findActivePatient(transaction, patientId);
    if (!patient) {
      throw new EventRefusal(
        'unknown_patient',
        `patientId "${patientId}" is unknown, revoked or deleted`,
      );
    }
    if (event.type !== 'link' && !patient.companionLinked) {
      throw new EventRefusal('patient_not_linked', `patientId "${patientId}" has no link event`);
    }
    if ((await transaction.get(receipt)).exists) return 'duplicate';

    await writeEventRecords(transaction, event, patient);
    transaction.create(receipt, { ownerId: patient.ownerId, patientId: patient.id });
    return 'accepted';
  });
}
