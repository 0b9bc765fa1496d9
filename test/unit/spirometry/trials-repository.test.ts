import { getRecord } from '@/src/lib/database/record-rows';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import { insertTrial, saveTrialDecision } from '@/src/modules/spirometry/trials-repository';
import { buildSession } from '@/test/builders/session-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

const firstDevice = { serial: 'A-1', lastCalibration: '2026-05-01' };

async function createStoreWithTrial() {
  const store = await createMemoryStore();
  store.runTransaction((writer) => {
    writer.saveRecord('session', buildSession({ status: 'in_progress' }));
    insertTrial(writer, buildForcedTrial({ index: 1 }), firstDevice);
  });
  return store;
}

describe('insertTrial', () => {
  it.each([
    [firstDevice, 'A-1', '2026-05-01'],
    [{ serial: 'B-2', lastCalibration: '2026-05-20' }, 'A-1, B-2', '2026-05-01'],
    [{ serial: 'B-2', lastCalibration: null }, 'A-1, B-2', null],
  ])(
    'after a second trial on %j records the serial %s and calibration %s',
    async (secondDevice, deviceSerial, deviceLastCalibration) => {
      const store = await createStoreWithTrial();

      store.runTransaction((writer) =>
        insertTrial(writer, buildForcedTrial({ index: 2 }), secondDevice),
      );

      expect(getRecord(store.database, 'session', 'session-1')).toMatchObject({
        deviceSerial,
        deviceLastCalibration,
      });
    },
  );
});

it('stores the decision on a trial', async () => {
  const store = await createStoreWithTrial();
  const trial = buildForcedTrial({ index: 2, accepted: null });
  store.runTransaction((writer) => insertTrial(writer, trial, firstDevice));

  store.runTransaction((writer) => saveTrialDecision(writer, trial.id, 'reject'));

  expect(listTrials(store.database, 'session-1')[1]).toMatchObject({ index: 2, accepted: false });
});
