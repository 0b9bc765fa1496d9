import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import { getTrialField, getTrialValue } from '@/src/lib/database/trial-edits';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import { listAddedCorrections } from '@/src/modules/sync/merge-session';
import type { Correction } from '@/src/records/correction';
import { pickFields, type FieldValues } from '@/src/records/field-values';
import type { Tombstone } from '@/src/records/server-documents';

type SyncedRecord = StoredRecords[SyncedRecordType];

/** The current local value of each of entry.changedFields. */
export function getEditedValues(database: Database, entry: OutboxEntry): FieldValues {
  const { recordType, recordId, changedFields } = entry;
  const trials = recordType === 'session' ? listTrials(database, recordId) : [];
  const trialValues = trials.map((trial) => [getTrialField(trial), getTrialValue(trial)]);
  const values = {
    ...getRecord(database, recordType, recordId),
    ...Object.fromEntries(trialValues),
  };
  return pickFields(values, changedFields);
}

/** A history entry proves that an upload was committed, even after later changes on the server. */
function hasSentCorrections(
  { baseFields, sentFields }: OutboxEntry,
  server: SyncedRecord,
): boolean {
  if (!('corrections' in server && baseFields.corrections && sentFields.corrections)) return false;
  const sentCorrections = listAddedCorrections(
    sentFields.corrections as Correction[],
    baseFields.corrections as Correction[],
  );
  return (
    sentCorrections.length > 0 &&
    listAddedCorrections(sentCorrections, server.corrections).length === 0
  );
}

/**
 * The values that the unsent part of the edit started from. A sent value that server has committed
 * replaces the original one. An entry of release 1.0.0 has no base values, and therefore overwrites.
 */
export function getBaseValues(entry: OutboxEntry, server: SyncedRecord): FieldValues {
  const { changedFields, baseFields, sentFields } = entry;
  const serverValues: FieldValues = pickFields(server, changedFields);
  const committedFields = hasSentCorrections(entry, server)
    ? changedFields
    : changedFields.filter((field) => isEqual(sentFields[field], serverValues[field]));
  return { ...serverValues, ...baseFields, ...pickFields(sentFields, committedFields) };
}

/** A queued deletion does not apply to a record that another device has moved to another patient. */
export function isDeletionTarget(entry: OutboxEntry, { patientId }: FieldValues): boolean {
  const { formerPatientId } = entry.deletionScope;
  const seenPatientIds = [formerPatientId, entry.baseFields.patientId, entry.sentFields.patientId];
  return formerPatientId === undefined || seenPatientIds.includes(patientId);
}

/** Whether entry moves a complete record away from the patient that it was deleted under. */
export function hasPendingMove(
  database: Database,
  { recordType, recordId, changedFields }: OutboxEntry,
  { formerPatientId }: Tombstone,
): boolean {
  if (!changedFields.includes('patientId')) return false;
  const record: FieldValues = getRecord(database, recordType, recordId);
  const isComplete =
    recordType !== 'session' || findRecord(database, 'sessionResults', recordId) !== null;
  return isComplete && record.patientId !== formerPatientId;
}
