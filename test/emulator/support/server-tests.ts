import { firestore } from '@/functions/src/firebase-admin';
import { writeSessionDetails } from '@/functions/src/server-writes';
import { getDocumentPath } from '@/src/records/server-documents';
import type { TestDetails } from '@/src/records/test-details';
import { writeServerDocument } from '@/test/emulator/support/server-data';

/** Writes with the Admin SDK, to which the security rules do not apply. */
export async function writeServerTest({ bdTest, sessions }: TestDetails) {
  const batch = firestore.batch();
  sessions.forEach((details) => writeSessionDetails(batch, details));
  await batch.commit();
  if (bdTest) await writeServerDocument(getDocumentPath('bdTest', bdTest.id), bdTest);
}
