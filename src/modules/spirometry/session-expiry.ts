import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { Database } from '@/src/lib/database/database-driver';
import type { LocalStore } from '@/src/lib/database/local-store';
import { listInProgressSessions } from '@/src/modules/sessions/sessions-repository';
import { MANOEUVRES } from '@/src/modules/spirometry/manoeuvres/manoeuvres';
import { completeSession, deleteSessionIfEmpty } from '@/src/modules/spirometry/session-ending';
import { findLastTrialTime } from '@/src/modules/spirometry/trials-repository';
import type { Session } from '@/src/records/session';

/** Heuristic: lung function can change within hours, so later blows belong to another test. */
const SESSION_IDLE_TIMEOUT_MS = hoursToMilliseconds(2);

export function isSessionExpired(database: Database, session: Session, now: Date): boolean {
  const lastActivityAt = findLastTrialTime(database, session.id) ?? session.startedAt;
  return now.getTime() - Date.parse(lastActivityAt) > SESSION_IDLE_TIMEOUT_MS;
}

/** Completes each expired spirometry session with the trials that it has, or deletes an empty one. */
export function closeExpiredSessions(store: LocalStore, now: Date): void {
  for (const session of listInProgressSessions(store.database)) {
    if (!MANOEUVRES[session.type] || !isSessionExpired(store.database, session, now)) continue;
    store.tryTransaction((writer) => {
      if (!deleteSessionIfEmpty(writer, session)) completeSession(writer, session);
    });
  }
}
