import type { Database } from '@/src/lib/database/database-driver';
import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { listPatientRecords } from '@/src/modules/sync/orphans-repository';
import type { Patient } from '@/src/records/patient';
import type { Reminder } from '@/src/records/reminder';
import { PATIENT_RECORD_TYPES } from '@/src/records/server-documents';

const ID_MAX_LENGTH = 128;

type MergePair = { kept: Patient; duplicate: Patient };

/**
 * The companion service treats a deleted reminder id as final, so a reminder moves as a copy. Two
 * phones derive the same id, and therefore create one copy.
 */
function moveReminder(writer: RecordWriter, reminder: Reminder, patientId: string): void {
  writer.saveRecord('reminder', {
    ...reminder,
    id: `${reminder.id}-${patientId.slice(-8)}`.slice(0, ID_MAX_LENGTH),
    patientId,
    updatedAt: new Date().toISOString(),
    deliveryState: null,
    deliveryUpdatedAt: null,
  });
  writer.deleteRecord('reminder', reminder.id);
}

/** For two records of one person: each test keeps the details that it was calculated with. */
export function movePatientRecords(
  writer: RecordWriter,
  formerPatientId: string,
  patientId: string,
): void {
  const records = listPatientRecords(writer.database, formerPatientId);
  records.session.forEach(({ id }) => saveSessionChanges(writer, id, { patientId }));
  records.reminder.forEach((reminder) => moveReminder(writer, reminder, patientId));
  for (const recordType of ['bdTest', 'symptom', 'message'] as const) {
    records[recordType].forEach(({ id }) => writer.updateRecord(recordType, id, { patientId }));
  }
}

/** Keeps the patient who is linked to the companion app, or else the one with more sessions. */
export function orderMergePair(database: Database, [first, second]: [Patient, Patient]): MergePair {
  const countSessions = ({ id }: Patient): number =>
    listPatientRecords(database, id).session.length;
  const isFirstKept =
    first.companionLinked === second.companionLinked
      ? countSessions(first) >= countSessions(second)
      : first.companionLinked;
  return isFirstKept ? { kept: first, duplicate: second } : { kept: second, duplicate: first };
}

/** keptId also receives the diagnoses, the more recent height and any detail that it lacks. */
export function mergePatients(writer: RecordWriter, keptId: string, duplicateId: string): void {
  const kept = getRecord(writer.database, 'patient', keptId);
  const duplicate = getRecord(writer.database, 'patient', duplicateId);
  const { heightCm, heightConfirmedOn } =
    duplicate.heightConfirmedOn > kept.heightConfirmedOn ? duplicate : kept;
  writer.updateRecord('patient', keptId, {
    heightCm,
    heightConfirmedOn,
    diagnoses: [...new Set([...kept.diagnoses, ...duplicate.diagnoses])],
    weightKg: kept.weightKg ?? duplicate.weightKg,
    studyCode: kept.studyCode ?? duplicate.studyCode,
    email: kept.email ?? duplicate.email,
    updatedAt: new Date().toISOString(),
  });
  movePatientRecords(writer, duplicateId, keptId);
  writer.deleteRecord('patient', duplicateId);
}

/** A deleted id is final, so the patient gets patientId and no link to the companion app. */
export function registerPatientAgain(
  writer: RecordWriter,
  deletedPatient: Patient,
  patientId: string,
): void {
  writer.saveRecord('patient', {
    ...deletedPatient,
    id: patientId,
    companionLinked: false,
    linkCode: null,
    updatedAt: new Date().toISOString(),
  });
  movePatientRecords(writer, deletedPatient.id, patientId);
}

export function discardPatientRecords(writer: RecordWriter, patientId: string): void {
  const { message, ...records } = listPatientRecords(writer.database, patientId);
  for (const recordType of PATIENT_RECORD_TYPES) {
    records[recordType].forEach(({ id }) => writer.deleteRecord(recordType, id));
  }
  message.forEach(({ id }) => writer.deleteLocalCopy('message', id));
}
