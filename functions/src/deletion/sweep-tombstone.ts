import type { Query } from 'firebase-admin/firestore';

import { EVENT_RECEIPTS_COLLECTION } from '@/functions/src/companion/apply-event';
import { deleteCompanionData } from '@/functions/src/companion/delete-companion-data';
import { deleteDocuments, drainQuery } from '@/functions/src/deletion/delete-documents';
import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import {
  COLLECTIONS,
  createTombstone,
  getChunksPath,
  getDocumentPath,
  getMessagesPath,
  getResultsPath,
  getTrialsPath,
} from '@/src/records/server-documents';

/** The record types that have children. */
export const PARENT_TYPES = ['patient', 'session', 'report'] as const;

export type ParentType = (typeof PARENT_TYPES)[number];

type Parent = { id: string; ownerId: string };

function queryChildren(
  collectionPath: string,
  parentField: string,
  { id, ownerId }: Parent,
): Query {
  return firestore
    .collection(collectionPath)
    .where('ownerId', '==', ownerId)
    .where(parentField, '==', id);
}

/** Each new tombstone triggers the sweep of its own children. */
function replaceWithTombstones(query: Query, ownerId: string): Promise<void> {
  return drainQuery(query, (reference) =>
    reference.set(addServerTimestamp(createTombstone({ id: reference.id, ownerId }))),
  );
}

async function sweepPatient(patient: Parent): Promise<void> {
  const { id: patientId, ownerId } = patient;
  // A stale phone could recreate a test under another patient, so tests need tombstones too.
  for (const path of [COLLECTIONS.session, COLLECTIONS.bdTest]) {
    await replaceWithTombstones(queryChildren(path, 'patientId', patient), ownerId);
  }
  await deleteDocuments(queryChildren(COLLECTIONS.symptom, 'patientId', patient));

  await deleteCompanionData({ ownerId, patientId });
  for (const path of [
    COLLECTIONS.reminder,
    getMessagesPath(patientId),
    EVENT_RECEIPTS_COLLECTION,
  ]) {
    await deleteDocuments(queryChildren(path, 'patientId', patient));
  }
}

async function sweepSession(session: Parent): Promise<void> {
  await deleteDocuments(firestore.collection(getTrialsPath(session.id)));
  await deleteDocuments(firestore.collection(getResultsPath(session.id)));
  await replaceWithTombstones(
    queryChildren(COLLECTIONS.report, 'sessionId', session),
    session.ownerId,
  );
}

const SWEEPS: Record<ParentType, (parent: Parent) => Promise<void>> = {
  patient: sweepPatient,
  session: sweepSession,
  report: ({ id }) => deleteDocuments(firestore.collection(getChunksPath(id))),
};

/** Removes the children of a deleted record. After a failure isSwept stays false, for the retry. */
export async function sweepTombstone(parentType: ParentType, parent: Parent): Promise<void> {
  await SWEEPS[parentType](parent);
  await firestore.runTransaction(async (transaction) => {
    const tombstone = await transaction.get(firestore.doc(getDocumentPath(parentType, parent.id)));
    // An account deletion may have removed it meanwhile.
    if (tombstone.exists) transaction.update(tombstone.ref, { isSwept: true });
  });
}
