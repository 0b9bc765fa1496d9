import { mergeCalibration } from '@/src/clinical/calibration/calibration-state';
import { findCalibration } from '@/src/modules/calibration/checks-repository';
import type { CalibrationCheck } from '@/src/records/calibration-check';
import type { Device } from '@/src/records/device';
import { buildCalibrationCheck } from '@/test/builders/calibration-check-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

const NOW = new Date('2027-01-08T15:00');
const DEVICE: Device = {
  id: 'AA:BB',
  kind: 'spirometer',
  name: null,
  serial: 'SN-42',
  firmware: null,
  lastCalibration: '2026-01-08',
  serviceIntervalDays: 365,
};

function buildCheck(localTime: string, isPassed: boolean, deviceSerial = 'SN-42') {
  return buildCalibrationCheck({
    checkedAt: new Date(localTime).toISOString(),
    isPassed,
    deviceSerial,
  });
}

async function queryCalibration(device: Partial<Device>, ...checks: CalibrationCheck[]) {
  const store = await createMemoryStore();
  store.runTransaction((writer) =>
    checks.forEach((check) =>
      writer.saveLocalCopy('calibrationCheck', { ...check, id: store.createId() }),
    ),
  );
  return findCalibration(store.database, { ...DEVICE, ...device }, NOW);
}

it.each([
  ['the last day of the interval', '2026-01-08', 365, 'not_checked_today'],
  ['the day after the interval', '2026-01-07', 365, 'overdue'],
  ['a device that was never calibrated', null, 365, 'unknown'],
  ['a date one day ahead, from another time zone', '2027-01-09', 365, 'checked_today'],
  ['a date further in the future', '2027-01-10', 365, 'unknown'],
  ['a device without a service interval', null, null, 'not_checked_today'],
])('without a check, evaluates %s', async (_, lastCalibration, serviceIntervalDays, expected) => {
  const { calibrationState } = await queryCalibration({ lastCalibration, serviceIntervalDays });

  expect(calibrationState).toBe(expected);
});

it.each([
  ['a pass after local midnight', 'checked_today', [buildCheck('2027-01-08T00:01', true)]],
  ['a pass before local midnight', 'not_checked_today', [buildCheck('2027-01-07T23:59', true)]],
  ['a failure last week', 'failed', [buildCheck('2027-01-01T08:00', false)]],
  [
    'a failure after a pass',
    'failed',
    [buildCheck('2027-01-08T08:00', true), buildCheck('2027-01-08T09:00', false)],
  ],
  [
    'a pass after a failure',
    'checked_today',
    [buildCheck('2027-01-08T08:00', false), buildCheck('2027-01-08T09:00', true)],
  ],
  [
    'a failure and a pass dated tomorrow',
    'failed',
    [buildCheck('2027-01-08T08:00', false), buildCheck('2027-01-09T07:00', true)],
  ],
  [
    'a failure of another device',
    'not_checked_today',
    [buildCheck('2027-01-08T08:00', false, 'SN-7')],
  ],
])('evaluates %s as %s', async (_, expected, checks) => {
  expect((await queryCalibration({}, ...checks)).calibrationState).toBe(expected);
});

it('uses a passed check as the last calibration of an overdue device', async () => {
  expect(
    await queryCalibration({ lastCalibration: '2024-01-01' }, buildCheck('2026-12-01T08:00', true)),
  ).toEqual({
    calibrationState: 'not_checked_today',
    deviceLastCalibration: '2026-12-01',
  });
});

it('clears a failure when the device reports a later calibration', async () => {
  const { calibrationState } = await queryCalibration(
    { lastCalibration: '2027-01-05' },
    buildCheck('2027-01-01T08:00', false),
  );

  expect(calibrationState).toBe('not_checked_today');
});

it('finds the checks of a device without a serial by its id', async () => {
  const { calibrationState } = await queryCalibration(
    { serial: null },
    buildCheck('2027-01-08T08:00', false, DEVICE.id),
  );

  expect(calibrationState).toBe('failed');
});

it('keeps the failed state of a session whose later trial follows a pass', () => {
  const earlier = { calibrationState: 'failed', deviceLastCalibration: '2026-12-01' } as const;

  expect(
    mergeCalibration(earlier, {
      calibrationState: 'checked_today',
      deviceLastCalibration: '2027-01-08',
    }),
  ).toEqual(earlier);
});
