import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { firestore } from '@/functions/src/firebase-admin';
import { MAIL_FUNCTION_OPTIONS } from '@/functions/src/mail/mail-settings';
import { parseCall } from '@/functions/src/parse-call';
import { deliverReport } from '@/functions/src/reports/deliver-report';
import { idSchema } from '@/src/records/fields';
import { getDocumentPath } from '@/src/records/server-documents';

const requestSchema = z.object({ reportId: idSchema });

/** Mails the caller's report if it is queued. The outcome is written to the report document. */
export const sendReport = onCall(MAIL_FUNCTION_OPTIONS, async (request) => {
  const { uid, data } = parseCall(request, requestSchema);
  const reference = firestore.doc(getDocumentPath('report', data.reportId));
  if ((await reference.get()).get('ownerId') !== uid) {
    throw new HttpsError(
      'permission-denied',
      `The caller owns no report with reportId "${reference.id}"`,
    );
  }
  await deliverReport(reference);
});
