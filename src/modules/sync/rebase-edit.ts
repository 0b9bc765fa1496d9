import isEqual from 'fast-deep-equal';

import { recalculateSession } from '@/src/clinical/session/revise-test';
import type { Database } from '@/src/lib/database/database-driver';
import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { insertOverwrittenValues } from '@/src/lib/database/sync-notices';
import { getTrialField, getTrialValue } from '@/src/lib/database/trial-edits';
import { findSessionBdTest } from '@/src/modules/sessions/session-pairs';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import { saveLocalDetails, type Subcollections } from '@/src/modules/sync/download-session';
import { isSameMeasurement } from '@/src/modules/sync/merge-session';
import { mergeTrials } from '@/src/modules/sync/merge-trials';
import { getBaseValues } from '@/src/modules/sync/pending-edits';
import { resolveConflict } from '@/src/modules/sync/resolve-conflict';
import { pickFields, type FieldValues } from '@/src/records/field-values';
import type { MergeOutcome } from '@/src/records/merge-edits';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

type SyncedRecord = StoredRecords[SyncedRecordType];

function mergeEntry(
  database: Database,
  entry: OutboxEntry,
  server: SyncedRecord,
): MergeOutcome<SyncedRecord> {
  const { recordType, recordId, changedFields } = entry;
  return resolveConflict(recordType, {
    base: getBaseValues(entry, server),
    edited: pickFields(getRecord(database, recordType, recordId), changedFields),
    current: server,
  });
}

/** Whether server changes the measurement of a session whose trials are on this phone. */
export function needsServerDetails(
  database: Database,
  entry: OutboxEntry,
  server: Session,
): boolean {
  if (findRecord(database, 'sessionResults', server.id) === null) return false;
  const merged = mergeEntry(database, entry, server).merged as Session;
  return !isSameMeasurement(merged, getRecord(database, 'session', server.id));
}

/** Call this after the merged session is stored. It evaluates only if both sides have changes. */
function rebaseDetails(writer: RecordWriter, entry: OutboxEntry, server: SessionDetails): void {
  const { database } = writer;
  const session = getRecord(database, 'session', entry.recordId);
  const { merged: trials, overwrittenValues } = mergeTrials(
    getBaseValues(entry, server.session),
    listTrials(database, session.id),
    server.trials,
  );
  const isUnchanged = isSameMeasurement(session, server.session) && isEqual(trials, server.trials);
  saveLocalDetails(
    writer,
    isUnchanged ? { ...server, session } : recalculateSession({ session, trials }),
  );
  insertOverwrittenValues(database, entry, overwrittenValues);
}

/** A bronchodilator test always belongs to the patient of its pre session. */
function alignBdTestPatient(writer: RecordWriter, session: Session): void {
  const { id, patientId } = session;
  const bdTest = findSessionBdTest(writer.database, session);
  if (bdTest?.preId !== id || bdTest.patientId === patientId) return;
  writer.updateRecord('bdTest', bdTest.id, { patientId });
}

/**
 * Stores the merge of entry's edit and server as the local copy, and returns the edit's new base
 * values. subcollections is required when needsServerDetails is true.
 */
export function rebaseEdit(
  writer: RecordWriter,
  entry: OutboxEntry,
  server: SyncedRecord,
  subcollections: Subcollections | null,
): FieldValues {
  const { database } = writer;
  const { recordType, recordId, changedFields } = entry;
  const { merged, overwrittenValues } = mergeEntry(database, entry, server);
  if (!isEqual(merged, getRecord(database, recordType, recordId))) {
    writer.saveLocalCopy(recordType, merged);
  }
  insertOverwrittenValues(database, entry, overwrittenValues);
  if (recordType === 'session') alignBdTestPatient(writer, merged as Session);
  if (subcollections)
    rebaseDetails(writer, entry, { ...subcollections, session: server as Session });

  const trials = subcollections?.trials ?? [];
  const trialValues = trials.map((trial) => [getTrialField(trial), getTrialValue(trial)]);
  const baseValues = {
    ...getBaseValues(entry, server),
    ...server,
    ...Object.fromEntries(trialValues),
  };
  return pickFields(baseValues, changedFields);
}
