import type { ServerRecords } from '@/scripts/release-fixtures/server-records';
import type { LocalStore } from '@/src/lib/database/local-store';
import { getRecord } from '@/src/lib/database/record-rows';
import { SYNCED_RECORD_TYPES, type RecordType } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { markConversationRead } from '@/src/modules/chat/unread-messages';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { advanceCursor, isRestoredPreference } from '@/src/modules/sync/pull-cursor';

function storeServerCopies(writer: RecordWriter, { records, sessions }: ServerRecords): void {
  for (const [recordType, typeRecords] of Object.entries(records)) {
    typeRecords.forEach((record) => writer.saveLocalCopy(recordType as RecordType, record));
  }
  for (const { session, trials, results } of sessions) {
    writer.saveLocalCopy('session', session);
    if (session.id !== 'corrected') continue;
    trials.forEach((trial) => writer.saveLocalCopy('trial', trial));
    writer.saveLocalCopy('sessionResults', { id: session.id, results });
  }
  writer.savePreference(isRestoredPreference, true);
}

function storeEdits(writer: RecordWriter): void {
  const session = getRecord(writer.database, 'session', 'corrected');
  writer.updateRecord('patient', 'patient-1', { diagnoses: ['asthma', 'copd'], weightKg: 68 });
  saveSessionChanges(writer, 'slow', { comment: 'Tired today.' });
  saveCorrection(writer, session.id, { kind: 'details', details: { heightCm: 168 } });
  writer.deleteRecord('patient', 'patient-2');
  markConversationRead(writer, 'patient-1');
  writer.updateRecord('clinician', session.ownerId, {
    refSet: 'ERS',
    clinicianName: 'Dr Ewa Lis',
    logoUri: 'data:image/png;base64,iVBORw0KGgo=',
  });
}

/** A phone that pulled serverRecords and then made edits offline. */
export function storeSyncedRecords(store: LocalStore, serverRecords: ServerRecords): void {
  store.runTransaction((writer) => storeServerCopies(writer, serverRecords));
  SYNCED_RECORD_TYPES.forEach((recordType) => advanceCursor(store, recordType, Date.now()));
  store.runTransaction(storeEdits);
}
