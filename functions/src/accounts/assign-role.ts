import { clinicianSchema, type Clinician } from '@/src/records/clinician';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestore } from '@/functions/src/firebase-admin';

export const assignRole = onDocumentCreated('clinicians/{clinicianId}', async (event) => {
  const { profession } = clinicianSchema.parse(event.data?.data());
  const role: Clinician['role'] = profession === 'investigator' ? 'investigator' : 'clinician';
  await firestore.doc(event.document).update({ role });
});
