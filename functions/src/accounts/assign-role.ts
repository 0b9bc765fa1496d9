import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import type { Clinician } from '@/src/records/clinician';
import { COLLECTIONS } from '@/src/records/server-documents';

/** Does nothing when the role is already set or the account has been deleted. */
export const assignRole = onDocumentCreated(
  { document: `${COLLECTIONS.clinician}/{clinicianId}`, retry: true },
  (event) =>
    firestore.runTransaction(async (transaction) => {
      const clinician = await transaction.get(firestore.doc(event.document));
      if (clinician.get('role') !== null) return;
      const role: Clinician['role'] =
        clinician.get('profession') === 'investigator' ? 'investigator' : 'clinician';
      transaction.update(clinician.ref, addServerTimestamp({ role }));
    }),
);
