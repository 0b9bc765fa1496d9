import { EVENT_RECEIPTS_COLLECTION } from '@/functions/src/companion/apply-event';
import {
  requestCompanionDeletion,
  type DeletionOptions,
} from '@/functions/src/deletion/companion-deadline';
import { deleteDocuments, drainQuery } from '@/functions/src/deletion/delete-documents';
import { hasLiveRecords, hasUnseenData } from '@/functions/src/deletion/restore-patient';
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
  type Tombstone,
} from '@/src/records/server-documents';

/** The record types that have children. */
export const PARENT_TYPES = ['report', 'session', 'patient'] as const;

export type ParentType = (typeof PARENT_TYPES)[number];

/**
 * Deletes the documents in collectionPaths and applies update to the tombstone at path, atomically.
 * Does nothing if the record has been restored, or its account deleted, in the meantime.
 */
function finishSweep(path: string, collectionPaths: string[], update: object): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const tombstone = await transaction.get(firestore.doc(path));
    if (tombstone.get('isSwept') !== false) return;
    const snapshots = await Promise.all(
      collectionPaths.map((childPath) => transaction.get(firestore.collection(childPath).select())),
    );
    snapshots.flatMap(({ docs }) => docs).forEach(({ ref }) => transaction.delete(ref));
    transaction.update(tombstone.ref, update);
  });
}

/** Never deletes a test, symptom or reminder: each has a tombstone of its own. */
async function sweepPatient(tombstone: Tombstone, options: DeletionOptions): Promise<void> {
  const { id: patientId, ownerId } = tombstone;
  // The patient's trigger restores a patient with unseen data. It no longer runs once isOverdue.
  if (await (options.isOverdue ? hasLiveRecords(tombstone) : hasUnseenData(tombstone))) return;
  await requestCompanionDeletion({ ownerId, patientId }, options);
  for (const path of [getMessagesPath(patientId), EVENT_RECEIPTS_COLLECTION]) {
    await deleteDocuments(firestore.collection(path).where('patientId', '==', patientId));
  }
  // Phones keep the patient's details and conversation until they have pulled isSwept.
  await finishSweep(
    getDocumentPath('patient', patientId),
    [],
    addServerTimestamp({ isSwept: true }),
  );
}

async function sweepSession({ id, ownerId }: Tombstone): Promise<void> {
  const reports = firestore
    .collection(COLLECTIONS.report)
    .where('ownerId', '==', ownerId)
    .where('sessionId', '==', id);
  // Each new tombstone triggers the sweep of its report.
  await drainQuery(reports, (reference) =>
    reference.set(addServerTimestamp(createTombstone({ id: reference.id, ownerId }))),
  );
  await finishSweep(getDocumentPath('session', id), [getTrialsPath(id), getResultsPath(id)], {
    isSwept: true,
  });
}

function sweepReport({ id }: Tombstone): Promise<void> {
  return finishSweep(getDocumentPath('report', id), [getChunksPath(id)], { isSwept: true });
}

const SWEEPS: Record<ParentType, typeof sweepPatient> = {
  patient: sweepPatient,
  session: sweepSession,
  report: sweepReport,
};

/** Removes the children of a deleted record. After a failure isSwept stays false, for the retry. */
export async function sweepTombstone(
  parentType: ParentType,
  id: string,
  options: DeletionOptions = {},
): Promise<void> {
  const snapshot = await firestore.doc(getDocumentPath(parentType, id)).get();
  if (snapshot.get('isSwept') !== false) return;
  const ownerId = snapshot.get('ownerId');
  if (typeof ownerId !== 'string') {
    // Null takes the document out of the retry queue.
    await snapshot.ref.update({ isSwept: null });
    throw new TypeError(`ownerId of ${snapshot.ref.path} must be a string, received ${ownerId}`);
  }
  await SWEEPS[parentType]({ ...(snapshot.data() as Tombstone), id }, options);
}
