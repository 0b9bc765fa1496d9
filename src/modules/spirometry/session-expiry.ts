import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { LocalStore } from '@/src/lib/database/local-store';
import { listInProgressSessions } from '@/src/modules/sessions/sessions-repository';
import { MANOEUVRES } from '@/src/modules/spirometry/manoeuvres/manoeuvres';
import { completeSession, deleteSessionIfEmpty } from '@/src/modules/spirometry/session-ending';
import { findLastTrialTime } from '@/src/modules/spirometry/trials-repository';
import type { Session } from '@/src/records/session';

/** Heuristic: lung function can change within hours, so later blows belong to another test. */
const SESSION_IDLE_TIMEOUT_MS = hoursToMilliseconds(2);

export function isSessionExpired(
  session: Session,
  lastTrialAt: string | undefined,
  now: Date,
): boolean {
  const lastActivityAt = lastTrialAt ?? session.startedAt;
  return now.getTime() - Date.parse(lastActivityAt) > SESSION_IDLE_TIMEOUT_MS;
}

/** Completes each expired spirometry session with the trials that it has, or deletes an empty one. */
export function closeExpiredSessions(store: LocalStore, now: Date): void {
  for (const session of listInProgressSessions(store.database)) {
    const lastTrialAt = findLastTrialTime(store.database, session.id);
    if (!MANOEUVRES[session.type] || !isSessionExpired(session, lastTrialAt, now)) continue;
    store.tryTransaction((writer) => {
      if (!deleteSessionIfEmpty(writer, session)) completeSession(writer, session);
    });
  }
}
