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

  it('does not write the session when the device is unchanged', async () => {
    const store = await createStoreWithTrial();
    const sessionVersion = store.getVersion(['session']);

    store.runTransaction((writer) =>
      insertTrial(writer, buildForcedTrial({ index: 2 }), firstDevice),
    );

    expect(store.getVersion(['session'])).toBe(sessionVersion);
  });
});

describe('listTrials after a decision on the second trial', () => {
  async function rejectSecondTrial() {
    const store = await createStoreWithTrial();
    const trial = buildForcedTrial({ index: 2, accepted: null });
    store.runTransaction((writer) => insertTrial(writer, trial, firstDevice));
    const earlierTrials = listTrials(store.database, 'session-1');
    store.runTransaction((writer) => saveTrialDecision(writer, trial.id, 'reject'));
    return { earlierTrials, trials: listTrials(store.database, 'session-1') };
  }

  it('returns the decision', async () => {
    const { trials } = await rejectSecondTrial();

    expect(trials[1]).toMatchObject({ index: 2, accepted: false });
  });

  it('does not parse the first trial again', async () => {
    const { earlierTrials, trials } = await rejectSecondTrial();

    expect(trials[0]).toBe(earlierTrials[0]);
  });
});
