import { getRecord } from '@/src/lib/database/record-rows';
import { insertTrial } from '@/src/modules/spirometry/trials-repository';
import { isHeightDue } from '@/src/modules/test-setup/pre-test-form';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

describe('insertTrial', () => {
  const firstDevice = { serial: 'A-1', lastCalibration: '2026-05-01' };

  it.each([
    [firstDevice, 'A-1', '2026-05-01'],
    [{ serial: 'B-2', lastCalibration: '2026-05-20' }, 'A-1, B-2', '2026-05-01'],
    [{ serial: 'B-2', lastCalibration: null }, 'A-1, B-2', null],
  ])(
    'after a second trial on %j records the serial %s and calibration %s',
    async (secondDevice, deviceSerial, deviceLastCalibration) => {
      const store = await createMemoryStore();

      store.runTransaction((writer) => {
        writer.saveRecord('session', buildSession({ status: 'in_progress' }));
        insertTrial(writer, buildForcedTrial({ index: 1 }), firstDevice);
        insertTrial(writer, buildForcedTrial({ index: 2 }), secondDevice);
      });

      expect(getRecord(store.database, 'session', 'session-1')).toMatchObject({
        deviceSerial,
        deviceLastCalibration,
      });
    },
  );
});

describe('isHeightDue on 1 June 2026', () => {
  it.each([
    { dob: '2006-06-02', heightConfirmedOn: '2026-06-01', expected: false },
    { dob: '2006-06-02', heightConfirmedOn: '2026-05-31', expected: true },
    { dob: '2006-06-01', heightConfirmedOn: '2025-06-02', expected: false },
    { dob: '2006-06-01', heightConfirmedOn: '2025-06-01', expected: true },
  ])(
    'is $expected for a birth on $dob and a height from $heightConfirmedOn',
    ({ expected, ...fields }) => {
      expect(isHeightDue(buildPatient(fields), new Date(2026, 5, 1, 9))).toBe(expected);
    },
  );
});
