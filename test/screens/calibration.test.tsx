import { act, screen } from '@testing-library/react-native';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import { listChecks } from '@/src/modules/calibration/checks-repository';
import { buildCalibrationCheck } from '@/test/builders/calibration-check-builder';
import type { SyringeScenario } from '@/test/fakes/device/simulated-syringe';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import { advanceTime, changeAppState, pressButton } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import {
  createPairedStore,
  recordTrial,
  renderSpirometryTest,
} from '@/test/screens/support/spirometry';

const CHECK_DURATION_S = 40;

async function runCheck(syringeScenario: SyringeScenario, durationS = CHECK_DURATION_S) {
  const { store, services } = await renderApp({
    store: await createPairedStore(),
    route: { name: 'CalibrationCheck' },
  });
  services.deviceLink.updateSettings({ syringeScenario, flowSpeed: 4 });
  await pressButton('Start check');
  await advanceTime(250 * durationS);
  return { store, services, getChecks: () => listChecks(store.database, 'SIM-S-0001', 10) };
}

describe('a check', () => {
  it('passes with a correct sensor', async () => {
    const { getChecks } = await runCheck('accurate');

    expect(screen.getByRole('heading', { name: 'Check passed' })).toBeVisible();
    expect(getChecks()).toMatchObject([{ isPassed: true }]);
  });

  it('fails with advice when the sensor reads 5% high', async () => {
    await runCheck('reads_high');

    expect(screen.getByText(/It reads high/)).toBeVisible();
  });

  it('repeats a stroke at the wrong speed', async () => {
    await runCheck('first_stroke_fast', 7);

    expect(screen.getByRole('alert')).toHaveTextContent(/too fast: it will be repeated/);
    expect(screen.getByText('Stroke 1 of 6')).toBeVisible();
  });

  it('is stored as failed when it is closed after an inaccurate stroke', async () => {
    const { getChecks } = await runCheck('reads_high', 11);

    await pressButton('Close');

    expect(getChecks()).toMatchObject([{ isPassed: false, strokes: [{ speed: 'low' }] }]);
  });

  it('is not stored after a disconnect that follows an accurate stroke', async () => {
    const { getChecks, services } = await runCheck('accurate', 11);

    await act(async () => services.deviceLink.dropConnection('spirometer'));

    expect(screen.getByText(/The spirometer disconnected/)).toBeVisible();
    expect(getChecks()).toEqual([]);
  });

  it('stops its stream in the background', async () => {
    const { services } = await runCheck('accurate', 3);

    await changeAppState('background');

    expect(services.deviceLink.isStreaming('spirometer')).toBe(false);
  });

  it('is stored by a retry after a failed write', async () => {
    const { store, getChecks } = await runCheck('accurate', 0);
    setStoreReadOnly(store, true);
    await advanceTime(250 * CHECK_DURATION_S);
    setStoreReadOnly(store, false);

    await pressButton('Retry saving');

    expect(getChecks()).toHaveLength(1);
  });

  it('explains a spirometer that does not support the command', async () => {
    await runCheck('unsupported', 1);

    expect(screen.getByText(/You can still use it for tests/)).toBeVisible();
  });

  it('stays in the log as failed after a later pass', async () => {
    const { services } = await runCheck('reads_high');
    services.deviceLink.updateSettings({ syringeScenario: 'accurate' });
    await pressButton('Check again');
    await advanceTime(250 * CHECK_DURATION_S);

    await pressButton('Log');

    expect(screen.getAllByText(/^(Passed|Failed)$/).map(({ props }) => props.children)).toEqual([
      'Passed',
      'Failed',
    ]);
  });
});

describe('a test', () => {
  function seedFailedCheck(writer: RecordWriter) {
    const checkedAt = new Date().toISOString();
    writer.saveLocalCopy('calibrationCheck', buildCalibrationCheck({ isPassed: false, checkedAt }));
  }

  it('needs a confirmation after a failed check, and stores that state', async () => {
    const { getSession } = await renderSpirometryTest({ seed: seedFailedCheck });

    await pressButton('Test anyway');
    await recordTrial();

    expect(getSession().calibrationState).toBe('failed');
  });

  it('needs no confirmation without a check today', async () => {
    await renderSpirometryTest();

    expect(screen.getByText('Calibration not checked today')).toBeVisible();
    expect(screen.queryByText('Test anyway')).toBeNull();
  });
});
