import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { firestore } from '@/functions/src/firebase-admin';
import type { AccountStatus } from '@/src/records/deletion-request';
import { idSchema } from '@/src/records/fields';
import { getDocumentPath } from '@/src/records/server-documents';

const requestSchema = z.object({ uid: idSchema });

/**
 * Needs no ID token, because a deleted user cannot get one. An unknown uid has the same status as
 * an active one.
 */
export const getAccountStatus = onCall(async ({ data }): Promise<AccountStatus> => {
  const uid = requestSchema.safeParse(data).data?.uid;
  if (uid === undefined) throw new HttpsError('invalid-argument', 'uid must be a user id');
  const request = await firestore.doc(getDocumentPath('deletionRequest', uid)).get();
  return { uid, isDeleted: request.exists };
});
