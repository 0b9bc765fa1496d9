import { act, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { getPreference } from '@/src/lib/database/preferences';
import { patientLanguagePreference } from '@/src/shared/feedback/patient-language';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { advanceTime, pressButton, selectOption } from '@/test/screens/support/actions';
import {
  buildSessionAtAge,
  recordTrial,
  renderSpirometryTest,
  startVisibleTrial,
  waitForTrialEnd,
} from '@/test/screens/support/spirometry';

const THREE_LITRE_BLOW = generateForcedFlow({ fvcL: 3, fev1L: 2.4 });

describe('sensor zero', () => {
  it('stores the samples without the offset', async () => {
    const { getTrials } = await renderSpirometryTest({
      simulator: { zeroOffsetLps: -0.05, flowQueue: [THREE_LITRE_BLOW] },
    });

    await recordTrial();

    expect(getTrials()).toMatchObject([{ fvcL: expect.closeTo(3, 2), errorCodes: [] }]);
  });

  it('shows the reason while it zeroes again after an unsteady baseline', async () => {
    await renderSpirometryTest({ simulator: { nextFault: 'unsteady_baseline' } });
    await pressButton('Start trial 1');

    await advanceTime(1500);

    expect(screen.getByText('Air moved through the sensor. Zeroing again')).toBeVisible();
  });

  it('records the trial after one unsteady baseline', async () => {
    const { getTrials } = await renderSpirometryTest({
      simulator: { nextFault: 'unsteady_baseline', flowQueue: [THREE_LITRE_BLOW] },
    });

    await recordTrial();

    expect(getTrials()).toMatchObject([{ index: 1, fvcL: expect.closeTo(3, 2) }]);
  });

  it('stops the stream with an explanation after two faulty baselines', async () => {
    const { deviceLink } = await renderSpirometryTest({ simulator: { zeroOffsetLps: 0.15 } });
    await pressButton('Start trial 1');

    await advanceTime(2500);

    expect(screen.getByText(/could not be zeroed/)).toBeVisible();
    expect(deviceLink.isStreaming('spirometer')).toBe(false);
  });
});

it('shows the low battery warning on the trial review', async () => {
  const { deviceLink } = await renderSpirometryTest({
    trials: [buildForcedTrial({ accepted: null })],
    simulator: { batteryPercent: 3 },
  });

  await act(async () => deviceLink.dropConnection('spirometer'));
  await advanceTime(3000);

  expect(screen.getByText(/battery is low/)).toBeVisible();
});

describe('practice blows', () => {
  it('are reviewed but not stored', async () => {
    const { getTrials } = await renderSpirometryTest({ simulator: { nextFault: 'COUGH' } });

    await recordTrial('Practise first');

    expect(screen.getByText(/^Say: “Clear your throat/)).toBeVisible();
    expect(getTrials()).toEqual([]);
  });

  it('stores only the one that is kept, as accepted trial 1', async () => {
    const flowQueue = [generateForcedFlow({ fvcL: 2.5, fev1L: 2 }), THREE_LITRE_BLOW];
    const { getTrials } = await renderSpirometryTest({ simulator: { flowQueue } });
    await recordTrial('Practise first');
    await recordTrial('Practise again');

    await pressButton('Keep as trial 1');

    expect(getTrials()).toMatchObject([{ index: 1, accepted: true, fvcL: expect.closeTo(3, 2) }]);
  });

  it('are not offered after the first trial', async () => {
    await renderSpirometryTest({ trials: [buildForcedTrial()] });

    expect(screen.queryByText('Practise first')).toBeNull();
  });
});

describe('the dandelion', () => {
  it.each([
    [11.9, /^A dandelion/],
    [12, /^Flow-volume/],
  ])('at age %s defaults to the display %s', async (ageYears, expectedLabel) => {
    await renderSpirometryTest({ session: buildSessionAtAge(ageYears) });

    await startVisibleTrial();

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('switches to the curves without interrupting the trial', async () => {
    const { getTrials } = await renderSpirometryTest({
      session: buildSessionAtAge(6),
      simulator: { flowQueue: [THREE_LITRE_BLOW] },
    });
    await pressButton('Start trial 1');
    await advanceTime(4000);

    await pressButton('Show the curves');
    expect(screen.getByLabelText('Exhaled')).toBeVisible();
    await waitForTrialEnd();

    expect(getTrials()).toMatchObject([{ fvcL: expect.closeTo(3, 2) }]);
  });
});

it('stores the language that is selected on the preparation screen', async () => {
  const { store } = await renderSpirometryTest();

  await selectOption('Patient’s language', 'Polish · Polski');

  expect(getPreference(store.database, patientLanguagePreference)).toBe('pl');
});

describe('with Polish as the patient language', () => {
  function renderInPolish(trials = [buildForcedTrial()]) {
    return renderSpirometryTest({
      trials,
      seed: (writer) => writer.savePreference(patientLanguagePreference, 'pl'),
    });
  }

  it('shows a prompt in Polish and English', async () => {
    await renderInPolish();

    await pressButton('Start trial 2');

    expect(screen.getByText('Bez ruchu')).toBeVisible();
    expect(screen.getByText('Hold still')).toBeVisible();
  });

  it('shows the advice for a fault in Polish and English', async () => {
    await renderInPolish([buildForcedTrial({ accepted: null, errorCodes: ['NO_PLATEAU'] })]);

    expect(screen.getByText('Say: “Proszę wydychać dłużej, aż powiem stop.”')).toBeVisible();
    expect(screen.getByText(/^Keep squeezing the air out/)).toBeVisible();
  });

  it('shows a notice when the phone has no Polish voice', async () => {
    jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValueOnce([]);

    await renderInPolish();

    expect(await screen.findByText(/no voice for this language/)).toBeVisible();
  });
});
