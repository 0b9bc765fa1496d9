import { count, eq } from 'drizzle-orm';

import type { ForcedAssessment } from '@/src/clinical/forced/findings';
import type { Database } from '@/src/lib/database/database-driver';
import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { trials } from '@/src/lib/database/tables';
import { saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import type { FlowTrial, TrialDecision } from '@/src/modules/spirometry/flow-trial';
import { type Device, DEVICE_TEXT_MAX_LENGTH } from '@/src/records/device';
import type { Session } from '@/src/records/session';

const SERIAL_SEPARATOR = ', ';

type DeviceIdentity = Pick<Device, 'serial' | 'lastCalibration'>;
type DeviceFields = Pick<Session, 'deviceSerial' | 'deviceLastCalibration'>;

export function countTrials(database: Database, sessionId: string): number {
  const [{ trialCount }] = database
    .select({ trialCount: count() })
    .from(trials)
    .where(eq(trials.sessionId, sessionId))
    .all();
  return trialCount;
}

/** After a change of spirometer, a session has every serial and the oldest calibration check. */
function mergeDeviceFields(earlier: DeviceFields, device: DeviceIdentity): DeviceFields {
  const serials = new Set(earlier.deviceSerial?.split(SERIAL_SEPARATOR));
  device.serial?.split(SERIAL_SEPARATOR).forEach((serial) => serials.add(serial));
  const dates = [earlier.deviceLastCalibration, device.lastCalibration];
  return {
    deviceSerial: [...serials].join(SERIAL_SEPARATOR).slice(0, DEVICE_TEXT_MAX_LENGTH) || null,
    deviceLastCalibration: dates.includes(null) ? null : dates.sort()[0],
  };
}

/** Stores trial, and records on its session the device that measured it. */
export function insertTrial(writer: RecordWriter, trial: FlowTrial, device: DeviceIdentity): void {
  const session = getRecord(writer.database, 'session', trial.sessionId);
  const deviceFields =
    trial.index === 1
      ? { deviceSerial: device.serial, deviceLastCalibration: device.lastCalibration }
      : mergeDeviceFields(session, device);
  saveSessionChanges(writer, session.id, deviceFields);
  writer.saveRecord('trial', trial);
}

export function saveTrialDecision(
  writer: RecordWriter,
  trialId: string,
  decision: TrialDecision,
): void {
  writer.updateRecord('trial', trialId, {
    accepted: decision === 'accept',
    isRepeated: decision === 'repeat',
  });
}

export function saveTrialAssessment(
  writer: RecordWriter,
  trialId: string,
  { findings, errorCodes, fev1Status, fvcStatus }: ForcedAssessment,
): void {
  writer.updateRecord('trial', trialId, { findings, errorCodes, fev1Status, fvcStatus });
}
