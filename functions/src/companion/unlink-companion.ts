import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { companionSecret } from '@/functions/src/companion/companion-settings';
import { deliverDocument } from '@/functions/src/companion/deliver-document';
import { linkCodes } from '@/functions/src/companion/link-codes';
import { firestore } from '@/functions/src/firebase-admin';
import { parseCall } from '@/functions/src/parse-call';
import { addServerTimestamp } from '@/functions/src/server-writes';
import { idSchema } from '@/src/records/fields';
import { COLLECTIONS, getDocumentPath, isTombstone } from '@/src/records/server-documents';

const requestSchema = z.object({ patientId: idSchema });

async function replaceLinkCode(
  transaction: Transaction,
  ownerId: string,
  patientId: string,
): Promise<{ revokedCode: string; linkCode: string }> {
  const patient = await transaction.get(firestore.doc(getDocumentPath('patient', patientId)));
  if (patient.get('ownerId') !== ownerId || isTombstone(patient.data())) {
    throw new HttpsError(
      'permission-denied',
      `The caller owns no patient with patientId "${patientId}"`,
    );
  }
  const reminders = await transaction.get(
    firestore.collection(COLLECTIONS.reminder).where('patientId', '==', patientId),
  );

  const revokedCode: string = patient.get('linkCode') ?? patientId;
  const linkCode = randomUUID();
  transaction.set(linkCodes.doc(revokedCode), { ownerId, patientId });
  transaction.create(linkCodes.doc(linkCode), { ownerId, patientId });
  transaction.update(patient.ref, addServerTimestamp({ linkCode, companionLinked: false }));
  // A new updatedAt makes pushReminder deliver the reminder under linkCode.
  const updatedAt = new Date().toISOString();
  reminders.forEach(({ ref }) => transaction.update(ref, addServerTimestamp({ updatedAt })));
  return { revokedCode, linkCode };
}

/** Revokes the patient's link code, also during an outage of the service, and returns the new one. */
export const unlinkCompanion = onCall({ secrets: [companionSecret] }, async (request) => {
  const { uid, data } = parseCall(request, requestSchema);
  const { revokedCode, linkCode } = await firestore.runTransaction((transaction) =>
    replaceLinkCode(transaction, uid, data.patientId),
  );
  await deliverDocument(linkCodes.doc(revokedCode));
  return linkCode;
});
