import { and, count, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { mergeCalibration } from '@/src/clinical/calibration/calibration-state';
import type { ForcedAssessment } from '@/src/clinical/forced/findings';
import type { Database } from '@/src/lib/database/database-driver';
import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { sessions, trials } from '@/src/lib/database/tables';
import { findCalibration } from '@/src/modules/calibration/checks-repository';
import { saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import {
  type FlowTrial,
  getDecisionFields,
  type TrialDecision,
} from '@/src/modules/spirometry/flow-trial';
import { type Device, DEVICE_TEXT_MAX_LENGTH } from '@/src/records/device';

const SERIAL_SEPARATOR = ', ';

export function countTrials(database: Database, sessionId: string): number {
  const [{ trialCount }] = database
    .select({ trialCount: count() })
    .from(trials)
    .where(eq(trials.sessionId, sessionId))
    .all();
  return trialCount;
}

export function findLastTrialTime(database: Database, sessionId: string): string | undefined {
  const row = database
    .select({ recordedAt: sql<string>`json_extract(${trials.record}, '$.recordedAt')` })
    .from(trials)
    .where(eq(trials.sessionId, sessionId))
    .orderBy(desc(trials.index))
    .limit(1)
    .get();
  return row?.recordedAt;
}

/** Leaves out home tests, in which nobody checked the effort. */
export function findLastFvcL(database: Database, patientId: string): number | null {
  const fvcL = sql<number>`json_extract(${sessions.record}, '$.summary.fvcL')`;
  const isSupervised = sql`json_extract(${sessions.record}, '$.isSupervised')`;
  const row = database
    .select({ fvcL })
    .from(sessions)
    .where(
      and(
        eq(sessions.patientId, patientId),
        eq(sessions.status, 'completed'),
        isSupervised,
        isNotNull(fvcL),
      ),
    )
    .orderBy(desc(sessions.startedAt))
    .limit(1)
    .get();
  return row?.fvcL ?? null;
}

/** After a change of spirometer, a session has every serial. */
function mergeSerials(...serials: (string | null)[]): string | null {
  const distinctSerials = new Set(
    serials.flatMap((serial) => serial?.split(SERIAL_SEPARATOR) ?? []),
  );
  return [...distinctSerials].join(SERIAL_SEPARATOR).slice(0, DEVICE_TEXT_MAX_LENGTH) || null;
}

/** Stores trial, and records on its session the device that measured it. */
export function insertTrial(writer: RecordWriter, trial: FlowTrial, device: Device): void {
  const session = getRecord(writer.database, 'session', trial.sessionId);
  const calibration = findCalibration(writer.database, device, new Date(trial.recordedAt));
  const deviceFields =
    trial.index === 1
      ? { deviceSerial: device.serial, ...calibration }
      : {
          deviceSerial: mergeSerials(session.deviceSerial, device.serial),
          ...mergeCalibration(session, calibration),
        };
  saveSessionChanges(writer, session.id, deviceFields);
  writer.saveRecord('trial', trial);
}

export function saveTrialDecision(
  writer: RecordWriter,
  trialId: string,
  decision: TrialDecision,
): void {
  writer.updateRecord('trial', trialId, getDecisionFields(decision));
}

export function saveTrialAssessment(
  writer: RecordWriter,
  trialId: string,
  { findings, errorCodes, fev1Status, fvcStatus }: ForcedAssessment,
): void {
  writer.updateRecord('trial', trialId, { findings, errorCodes, fev1Status, fvcStatus });
}
