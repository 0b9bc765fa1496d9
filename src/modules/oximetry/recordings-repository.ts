import { subHours } from 'date-fns/subHours';
import { and, between, desc, eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { getOximetryContext } from '@/src/clinical/oximetry/evaluate-oximetry';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { sessions } from '@/src/lib/database/tables';
import {
  closeSession,
  insertSession,
  listInProgressSessions,
  saveSessionChanges,
} from '@/src/modules/sessions/sessions-repository';
import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import type { Session } from '@/src/records/session';

const VISIT_DURATION_HOURS = 2;

type Recording = {
  session: Pick<Session, 'id' | 'patientId' | 'location' | 'deviceSerial' | 'startedAt'>;
  trialId: string;
  context: OximetryContext;
  samples: OximetrySample[];
};

/** The flow of the patient's latest recording in this visit. Null on room air or without one. */
export function findVisitOxygenFlowLpm(
  database: Database,
  patientId: string,
  now: Date,
): number | null {
  const visitStartedAt = subHours(now, VISIT_DURATION_HOURS).toISOString();
  const row = database
    .select({ record: sessions.record })
    .from(sessions)
    .where(
      and(
        eq(sessions.patientId, patientId),
        eq(sessions.type, 'oximetry'),
        between(sessions.startedAt, visitStartedAt, now.toISOString()),
      ),
    )
    .orderBy(desc(sessions.startedAt))
    .get();
  return row ? getOximetryContext(row.record).oxygenFlowLpm : null;
}

/** Writes nothing when the stored context already has the values of changes. */
export function saveContextChanges(
  writer: RecordWriter,
  sessionId: string,
  changes: Partial<OximetryContext>,
): void {
  const context = getOximetryContext(getRecord(writer.database, 'session', sessionId));
  const oximetryContext = { ...context, ...changes };
  if (!isEqual(oximetryContext, context))
    saveSessionChanges(writer, sessionId, { oximetryContext });
}

/** The first call creates the session. The samples are queued for upload when it closes. */
export function saveRecording(
  writer: RecordWriter,
  { session, trialId, context, samples }: Recording,
): void {
  const { ownerId } =
    findRecord(writer.database, 'session', session.id) ??
    insertSession(writer, { ...session, type: 'oximetry', oximetryContext: context });
  // RepetitionsDialog stores repetitionCount itself, so context does not have its current value.
  const { exercise, plannedDurationS, partialReason } = context;
  saveContextChanges(writer, session.id, { exercise, plannedDurationS, partialReason });
  writer.saveLocalCopy('trial', {
    id: trialId,
    ownerId,
    sessionId: session.id,
    index: 1,
    recordedAt: session.startedAt,
    kind: 'oximetry',
    oximetrySamples: samples,
  });
}

/** Call only while nothing is being recorded. */
export function closeInterruptedRecordings(writer: RecordWriter): void {
  for (const { id, type } of listInProgressSessions(writer.database)) {
    if (type !== 'oximetry') continue;
    saveContextChanges(writer, id, { partialReason: 'interrupted' });
    closeSession(writer, id, 'completed');
  }
}
