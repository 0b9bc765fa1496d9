import { onDocumentUpdated } from 'firebase-functions/firestore';

import { DELETION_OPTIONS, logDeferral } from '@/functions/src/deletion/deletion-settings';
import { hasUnseenData, restorePatient } from '@/functions/src/deletion/restore-patient';
import { sweepTombstone, type ParentType } from '@/functions/src/deletion/sweep-tombstone';
import { getDocumentPath, isTombstone } from '@/src/records/server-documents';

/** Only the event holds a deleted patient's data, so a failed restoration needs the event's retry. */
function createSweepTrigger(parentType: ParentType): ReturnType<typeof onDocumentUpdated<string>> {
  const document = getDocumentPath(parentType, '{recordId}');
  return onDocumentUpdated({ ...DELETION_OPTIONS, document, retry: true }, async (event) => {
    const { before, after } = event.data!;
    const tombstone = after.data();
    if (!isTombstone(tombstone) || isTombstone(before.data())) return;
    if (parentType === 'patient' && (await hasUnseenData(tombstone))) {
      await restorePatient(after.id, before.data());
    } else {
      await sweepTombstone(parentType, after.id).catch(logDeferral);
    }
  });
}

export const deletePatientData = createSweepTrigger('patient');
export const deleteSessionData = createSweepTrigger('session');
export const deleteReportData = createSweepTrigger('report');
