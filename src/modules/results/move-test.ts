import { isHeightDue } from '@/src/clinical/height';
import type { HeightCheck, Revision } from '@/src/clinical/session/revise-test';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { listPairedSessionIds } from '@/src/modules/sessions/session-pairs';
import type { Patient, PatientDetails } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { toCalendarDate } from '@/src/shared/format/dates';

/** The session that holds the pre-test check: the pre session of a pair. */
function getFirstSession(database: Database, sessionId: string): Session {
  const [firstId] = listPairedSessionIds(database, getRecord(database, 'session', sessionId));
  return getRecord(database, 'session', firstId);
}

export function hasMeasuredHeight({ preTestCheck }: Session): boolean {
  return Boolean(preTestCheck?.replacedHeight);
}

/** The details of patient, with the height of session if it was measured for that session. */
export function getMovedDetails(session: Session, patient: Patient): PatientDetails {
  const { sex, dob, weightKg, ethnicity } = patient;
  const { heightCm } = hasMeasuredHeight(session) ? session.demographics : patient;
  return { sex, dob, heightCm, weightKg, ethnicity };
}

/** Does nothing when the former patient's height has been entered again since session. */
function restoreFormerHeight(writer: RecordWriter, session: Session): void {
  const replacedHeight = session.preTestCheck?.replacedHeight;
  const patient = findRecord(writer.database, 'patient', session.patientId);
  if (!replacedHeight || patient?.heightCm !== session.demographics.heightCm) return;
  if (patient.heightConfirmedOn !== toCalendarDate(session.startedAt)) return;
  const updatedAt = new Date().toISOString();
  writer.updateRecord('patient', patient.id, { ...replacedHeight, updatedAt });
}

/** Stores the measured heightCm on patient, unless their own height is more recent. */
function transferHeight(
  writer: RecordWriter,
  { startedAt }: Session,
  patient: Patient,
  heightCm: number,
): HeightCheck {
  const heightConfirmedOn = toCalendarDate(startedAt);
  if (patient.heightConfirmedOn > heightConfirmedOn)
    return { isHeightCurrent: true, replacedHeight: null };
  const updatedAt = new Date().toISOString();
  writer.updateRecord('patient', patient.id, { heightCm, heightConfirmedOn, updatedAt });
  const replacedHeight = {
    heightCm: patient.heightCm,
    heightConfirmedOn: patient.heightConfirmedOn,
  };
  return { isHeightCurrent: true, replacedHeight };
}

function checkCopiedHeight(
  { startedAt }: Session,
  patient: Patient,
  heightCm: number,
): HeightCheck {
  const isHeightCurrent =
    heightCm !== patient.heightCm || !isHeightDue(patient, new Date(startedAt));
  return { isHeightCurrent, replacedHeight: null };
}

/** Moves the test of sessionId to patientId. edits overrides what the test would take by default. */
export function moveTest(
  writer: RecordWriter,
  sessionId: string,
  patientId: string,
  edits: Pick<Revision, 'details' | 'dose'> = {},
): void {
  const session = getFirstSession(writer.database, sessionId);
  const patient = getRecord(writer.database, 'patient', patientId);
  const details = { ...getMovedDetails(session, patient), ...edits.details };
  restoreFormerHeight(writer, session);
  const heightCheck = hasMeasuredHeight(session)
    ? transferHeight(writer, session, patient, details.heightCm)
    : checkCopiedHeight(session, patient, details.heightCm);
  saveCorrection(writer, sessionId, {
    kind: 'move',
    patientId,
    details,
    heightCheck,
    dose: edits.dose,
  });
}
