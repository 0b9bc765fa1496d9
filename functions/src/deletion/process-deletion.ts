import { onDocumentCreated } from 'firebase-functions/firestore';

import { EVENT_RECEIPTS_COLLECTION } from '@/functions/src/companion/apply-event';
import {
  requestCompanionDeletion,
  type DeletionOptions,
} from '@/functions/src/deletion/companion-deadline';
import { deleteDocuments } from '@/functions/src/deletion/delete-documents';
import { DELETION_OPTIONS, logDeferral } from '@/functions/src/deletion/deletion-settings';
import { auth, firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import type { DeletionRequest } from '@/src/records/deletion-request';
import { COLLECTIONS, getDocumentPath, SUBCOLLECTIONS } from '@/src/records/server-documents';

/** deleteCompanionData queries these collections, so they are deleted after it has run. */
const COMPANION_COLLECTIONS: string[] = [
  COLLECTIONS.reminder,
  SUBCOLLECTIONS.message,
  EVENT_RECEIPTS_COLLECTION,
];

/** Queries Firestore, so that the result includes the collections that only functions write. */
async function listCollectionIds(): Promise<string[]> {
  const topLevelIds = (await firestore.listCollections()).map(({ id }) => id);
  return [...topLevelIds, ...Object.values(SUBCOLLECTIONS)].filter(
    (id) => id !== COLLECTIONS.deletionRequest,
  );
}

async function deleteOwnedDocuments(ownerId: string, collectionIds: string[]): Promise<void> {
  const subcollectionIds: string[] = Object.values(SUBCOLLECTIONS);
  for (const id of collectionIds) {
    // Only the subcollections have a collection group index.
    const source = subcollectionIds.includes(id)
      ? firestore.collectionGroup(id)
      : firestore.collection(id);
    await deleteDocuments(source.where('ownerId', '==', ownerId));
  }
}

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Idempotent. After a failure the request stays `pending`, for the scheduled retry. */
export async function deleteAccount(uid: string, options: DeletionOptions = {}): Promise<void> {
  await deleteAuthUser(uid);
  const collectionIds = await listCollectionIds();
  await deleteOwnedDocuments(
    uid,
    collectionIds.filter((id) => !COMPANION_COLLECTIONS.includes(id)),
  );
  await requestCompanionDeletion({ ownerId: uid }, options);
  // Covers every collection again, because another function may have written during the first pass.
  await deleteOwnedDocuments(uid, await listCollectionIds());
  const state: DeletionRequest['state'] = 'done';
  await firestore
    .doc(getDocumentPath('deletionRequest', uid))
    .update(addServerTimestamp({ state }));
}

export const processDeletion = onDocumentCreated(
  { ...DELETION_OPTIONS, document: `${COLLECTIONS.deletionRequest}/{uid}` },
  (event) => deleteAccount(event.params.uid).catch(logDeferral),
);
