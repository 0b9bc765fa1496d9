import type { RecordWriter } from '@/src/lib/database/record-writer';
import { applySessionEnd } from '@/src/modules/bronchodilator/bd-tests-repository';
import { closeSession } from '@/src/modules/sessions/sessions-repository';
import { countTrials } from '@/src/modules/spirometry/trials-repository';
import type { Session } from '@/src/records/session';

export function completeSession(writer: RecordWriter, session: Session): void {
  applySessionEnd(writer, closeSession(writer, session.id, 'completed').session);
}

/** Returns whether it deleted session. An in-progress session is not uploaded, so needs no tombstone. */
export function deleteSessionIfEmpty(writer: RecordWriter, session: Session): boolean {
  if (countTrials(writer.database, session.id) > 0) return false;
  writer.deleteLocalCopy('session', session.id);
  applySessionEnd(writer, session);
  return true;
}

export function abandonSession(writer: RecordWriter, session: Session): void {
  if (deleteSessionIfEmpty(writer, session)) return;
  applySessionEnd(writer, closeSession(writer, session.id, 'abandoned').session);
}
