import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { applySessionEnd } from '@/src/modules/bronchodilator/bd-tests-repository';
import { listPairedSessionIds } from '@/src/modules/sessions/session-pairs';
import { closeSession, listTrials } from '@/src/modules/sessions/sessions-repository';
import type { Session } from '@/src/records/session';

/** Only an ended session can be moved, and the patient may have been deleted during the test. */
export function endInterruptedSessions(writer: RecordWriter, session: Session): void {
  const { database } = writer;
  for (const sessionId of listPairedSessionIds(database, session)) {
    if (findRecord(database, 'session', sessionId)?.status !== 'in_progress') continue;
    const hasResult = listTrials(database, sessionId).some(
      (trial) => trial.kind === 'oximetry' || trial.accepted,
    );
    const details = closeSession(writer, sessionId, hasResult ? 'completed' : 'abandoned');
    applySessionEnd(writer, details.session);
  }
}
