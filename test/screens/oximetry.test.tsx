import { screen } from '@testing-library/react-native';

import { EMPTY_SUMMARY } from '@/src/records/session';
import {
  buildOximetryContext,
  buildOximetryTrial,
  buildSpo2Trace,
} from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildOximetryDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import {
  changeAppState,
  pressButton,
  pressControl,
  typeText,
} from '@/test/screens/support/actions';
import {
  advanceSeconds,
  renderRecording,
  renderSetup,
  SETUP_ROUTE,
} from '@/test/screens/support/oximetry';
import { renderApp } from '@/test/screens/support/render-app';

describe('setup', () => {
  it.each(['29', '301'])('rejects a duration of %s s', async (duration) => {
    await renderSetup();

    await typeText('Duration', duration);
    await pressButton('Start');

    expect(screen.getByText('Enter a value from 30 to 300 seconds.')).toBeVisible();
  });

  it('cannot start without a connected oximeter', async () => {
    await renderSetup({ areDevicesInRange: false });

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('remembers the target range for the patient', async () => {
    const { store, unmount } = await renderSetup();
    await pressControl('radio', '88–92%');
    await pressButton('Start');
    unmount();

    await renderApp({ store, route: SETUP_ROUTE });

    expect(screen.getByRole('radio', { name: '88–92%' })).toBeChecked();
  });

  it('evaluates the result with the chosen oxygen flow and target', async () => {
    await renderSetup();
    await pressControl('radio', '30 s');
    await pressControl('radio', 'Oxygen');
    await typeText('Oxygen flow', '1,5');
    await pressControl('radio', '88–92%');

    await pressButton('Start');
    await advanceSeconds(36);

    expect(screen.getByRole('heading', { name: 'SpO2 above target on oxygen' })).toBeVisible();
  });
});

describe('the oxygen flow of an earlier recording', () => {
  async function renderRepeat(elapsedMinutes: number) {
    const session = buildSession({
      type: 'oximetry',
      oximetryContext: buildOximetryContext({ oxygenFlowLpm: 1.5 }),
      startedAt: new Date(Date.now() - elapsedMinutes * 60_000).toISOString(),
    });
    await renderApp({
      route: SETUP_ROUTE,
      seed(writer) {
        writer.saveRecord('patient', buildPatient());
        writer.saveRecord('session', session);
      },
    });
  }

  it('is kept within 2 hours', async () => {
    await renderRepeat(119);

    expect(screen.getByLabelText('Oxygen flow')).toHaveDisplayValue('1.5');
  });

  it('is not kept after 2 hours', async () => {
    await renderRepeat(121);

    expect(screen.getByRole('radio', { name: 'Room air' })).toBeChecked();
  });
});

describe('the live screen', () => {
  it('shows both values', async () => {
    const recording = { spo2Samples: Array(20).fill(95), pulseSamples: Array(20).fill(81) };
    await renderRecording(3, { oximetryQueue: [recording] });

    expect(screen.getByLabelText('SpO2 95%')).toBeVisible();
    expect(screen.getByLabelText('Heart rate 81 bpm')).toBeVisible();
  });

  it('shows the time left', async () => {
    await renderRecording(18);

    expect(screen.getByText('0:42 left')).toBeVisible();
  });

  it('shows a reading below 70% with an alert', async () => {
    await renderRecording(1, { oximetryScenario: 'below_range' });

    expect(screen.getByLabelText('SpO2 < 70%')).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(/Assess the patient now/);
  });

  it('clears the value while the oximeter is silent', async () => {
    // The only reading arrives 10 s after the screen opens, which is 4 s ago.
    await renderRecording(8, { oximetryRateHz: 0.1 });

    expect(screen.getByLabelText('SpO2 not available')).toBeVisible();
  });

  it('starts manually without a valid signal', async () => {
    await renderRecording(10, { oximetryQueue: [{ spo2Samples: [], pulseSamples: [] }] });

    await pressButton('Start now');
    await advanceSeconds(60);

    expect(screen.getByRole('heading', { name: 'Not enough signal' })).toBeVisible();
  });

  it('keeps recording when closing is cancelled', async () => {
    await renderRecording(10);

    await pressButton('Close');
    await advanceSeconds(5);
    await pressButton('Keep recording');

    expect(screen.getByText('0:45 left')).toBeVisible();
  });

  it('returns to the setup if the app goes to the background before the countdown', async () => {
    const { navigation } = await renderSetup();
    await pressButton('Start');

    await changeAppState('background');

    expect(navigation.getCurrentRoute()?.name).toBe('OximetrySetup');
  });

  it('stops the stream at the end', async () => {
    const { services } = await renderRecording(60);

    expect(services.deviceLink.isStreaming('oximeter')).toBe(false);
  });
});

describe('the result', () => {
  it.each([
    ['normal', 'Mean SpO2 meets the target'],
    ['brief_dip', 'Low SpO2: 72%'],
    ['below_range', 'Severe hypoxaemia'],
    ['poor_perfusion', 'Excluded: poor perfusion'],
    ['finger_removed', 'Excluded: flagged by the oximeter'],
    ['disconnect', 'Partial recording: 20 s of 1 min. The oximeter disconnected.'],
  ] as const)('of the %s scenario reads "%s"', async (oximetryScenario, expectedText) => {
    await renderRecording(60, { oximetryScenario });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('navigates back to the tabs, not to the setup', async () => {
    const { navigation } = await renderSetup();
    await pressButton('Start');
    await advanceSeconds(66);

    await pressButton('Back');

    expect(navigation.getRootState().routes).toMatchObject([{ name: 'Tabs' }]);
  });

  it('of release 1.0.0 concludes a low reading after a recalculation', async () => {
    const { session, trials } = buildOximetryDetails({ samples: buildSpo2Trace([10, 75]) });
    const storedFields = {
      algorithmVersion: 1,
      interpretation: 'insufficient_signal',
      summary: EMPTY_SUMMARY,
    };
    await renderApp({
      route: { name: 'OximetryResult', params: { sessionId: session.id } },
      seed(writer) {
        writer.saveRecord('patient', buildPatient());
        storeSessionDetails(writer, {
          session: { ...session, ...storedFields },
          trials,
          results: [],
        });
      },
    });

    await pressButton('Recalculate');

    expect(screen.getByRole('heading', { name: 'Low SpO2: 75%' })).toBeVisible();
  });

  it('is partial after an early stop', async () => {
    await renderRecording(20);

    await pressButton('Stop');
    await pressButton('Stop and keep');

    expect(screen.getByText(/20 s of 1 min. It was stopped early/)).toBeVisible();
  });

  it('is partial after the app went to the background', async () => {
    await renderRecording(20);

    await changeAppState('background');

    expect(screen.getByText(/20 s of 1 min. The app went to the background/)).toBeVisible();
  });

  it('is partial after a process restart', async () => {
    const session = buildSession({
      type: 'oximetry',
      status: 'in_progress',
      oximetryContext: buildOximetryContext(),
    });

    await renderApp({
      route: { name: 'OximetryResult', params: { sessionId: session.id } },
      seed(writer) {
        writer.saveRecord('patient', buildPatient());
        writer.saveRecord('session', session);
        writer.saveRecord(
          'trial',
          buildOximetryTrial({ oximetrySamples: buildSpo2Trace([20, 96]) }),
        );
      },
    });

    expect(screen.getByText(/20 s of 1 min. The app closed/)).toBeVisible();
  });
});

describe('a failed write', () => {
  async function renderUnsavedRecording(elapsedS: number) {
    const { store } = await renderRecording(0);
    setStoreReadOnly(store, true);
    await advanceSeconds(elapsedS);
    return store;
  }

  it('is shown while the recording continues', async () => {
    await renderUnsavedRecording(5);

    expect(screen.getByRole('alert')).toHaveTextContent(/continues, but it is not being saved/);
  });

  it('stores every sample after a retry', async () => {
    setStoreReadOnly(await renderUnsavedRecording(60), false);

    await pressButton('Retry saving');

    expect(screen.getByText('Signal good · 100% valid')).toBeVisible();
  });

  it('requires a confirmation before the screen closes', async () => {
    await renderUnsavedRecording(60);

    await pressButton('Close');

    expect(screen.getByText('Discard this recording?')).toBeVisible();
  });
});
