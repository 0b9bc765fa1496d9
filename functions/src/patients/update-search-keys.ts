import type { Query } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

import { firestore } from '@/functions/src/firebase-admin';
import { patientSchema } from '@/src/records/patient';
import { buildSearchFields, SEARCH_VERSION_ENTRY } from '@/src/records/patient-document';
import { COLLECTIONS } from '@/src/records/server-documents';

const sourceSchema = patientSchema.pick({ patientIdNo: true, firstName: true, lastName: true });

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/**
 * Rewrites the search fields of the caller's patients that release 1.0.0 wrote. serverUpdatedAt is
 * unchanged, so phones do not download them again. A concurrent edit fails the call, which the
 * panel retries.
 */
export const updateSearchKeys = onCall(async ({ auth }) => {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');

  // Ordering by sortKey excludes tombstones, which do not have that field.
  const patients = firestore
    .collection(COLLECTIONS.patient)
    .where('ownerId', '==', auth.uid)
    .orderBy('sortKey');
  const [totalCount, currentCount] = await Promise.all([
    countDocuments(patients),
    countDocuments(patients.where('searchPrefixes', 'array-contains', SEARCH_VERSION_ENTRY)),
  ]);
  if (currentCount === totalCount) return;

  const { docs } = await patients.select('searchPrefixes', ...sourceSchema.keyof().options).get();
  const writer = firestore.bulkWriter();
  const writes = docs.flatMap((document) => {
    const source = sourceSchema.safeParse(document.data()).data;
    if (!source || document.get('searchPrefixes').includes(SEARCH_VERSION_ENTRY)) return [];
    const precondition = { lastUpdateTime: document.updateTime };
    return writer.update(document.ref, buildSearchFields(source), precondition);
  });
  await Promise.all([...writes, writer.close()]);
});
