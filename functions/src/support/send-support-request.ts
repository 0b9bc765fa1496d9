import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { MAIL_FUNCTION_OPTIONS } from '@/functions/src/mail/mail-settings';
import { deliverSupportRequest } from '@/functions/src/support/deliver-support-request';
import { getDocumentPath } from '@/src/records/server-documents';

export const sendSupportRequest = onDocumentCreated(
  { ...MAIL_FUNCTION_OPTIONS, document: getDocumentPath('supportRequest', '{requestId}') },
  (event) => deliverSupportRequest(firestore.doc(event.document)),
);
