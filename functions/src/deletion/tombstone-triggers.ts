import { onDocumentUpdated } from 'firebase-functions/firestore';

import { DELETION_OPTIONS } from '@/functions/src/deletion/deletion-settings';
import { logDeferral } from '@/functions/src/deletion/log-deferral';
import { sweepTombstone, type ParentType } from '@/functions/src/deletion/sweep-tombstone';
import { getDocumentPath, isTombstone } from '@/src/records/server-documents';

function createSweepTrigger(parentType: ParentType): ReturnType<typeof onDocumentUpdated<string>> {
  const document = getDocumentPath(parentType, '{recordId}');
  return onDocumentUpdated({ ...DELETION_OPTIONS, document }, async (event) => {
    const data = event.data?.after.data();
    if (isTombstone(data) && !data.isSwept)
      await sweepTombstone(parentType, data).catch(logDeferral);
  });
}

export const deletePatientData = createSweepTrigger('patient');
export const deleteSessionData = createSweepTrigger('session');
export const deleteReportData = createSweepTrigger('report');
