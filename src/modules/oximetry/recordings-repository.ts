import { getOximetryContext } from '@/src/clinical/oximetry/evaluate-oximetry';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import {
  closeSession,
  insertSession,
  listInProgressSessions,
  saveSessionChanges,
} from '@/src/modules/sessions/sessions-repository';
import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import type { Session } from '@/src/records/session';

export type PartialReason = NonNullable<OximetryContext['partialReason']>;

type Recording = {
  session: Pick<
    Session,
    'id' | 'patientId' | 'location' | 'deviceSerial' | 'startedAt' | 'oximetryContext'
  >;
  trialId: string;
  samples: OximetrySample[];
};

/** The first call creates the session. The samples are queued for upload when it closes. */
export function saveRecording(
  writer: RecordWriter,
  { session, trialId, samples }: Recording,
): void {
  const { ownerId } =
    findRecord(writer.database, 'session', session.id) ??
    insertSession(writer, { ...session, type: 'oximetry' });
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

export function saveContextChanges(
  writer: RecordWriter,
  sessionId: string,
  changes: Partial<OximetryContext>,
): void {
  const context = getOximetryContext(getRecord(writer.database, 'session', sessionId));
  saveSessionChanges(writer, sessionId, { oximetryContext: { ...context, ...changes } });
}

/** partialReason is null for a recording that reached its planned duration. */
export function closeRecording(
  writer: RecordWriter,
  sessionId: string,
  partialReason: PartialReason | null,
): void {
  saveContextChanges(writer, sessionId, { partialReason });
  closeSession(writer, sessionId, 'completed');
}

/** Call only while nothing is being recorded. */
export function closeInterruptedRecordings(writer: RecordWriter): void {
  listInProgressSessions(writer.database)
    .filter(({ type }) => type === 'oximetry')
    .forEach(({ id }) => closeRecording(writer, id, 'interrupted'));
}
