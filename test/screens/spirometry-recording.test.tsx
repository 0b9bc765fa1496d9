import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { setUpTests } from 'react-native-reanimated';

import { buildBdTest } from '@/test/builders/bd-test-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { generateHalfBreath, generateTidalBreaths } from '@/test/fakes/signals/flow-segments';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { advanceTime, changeAppState, pressButton } from '@/test/screens/support/actions';
import {
  buildSessionAtAge,
  startVisibleTrial,
  recordTrial,
  renderSpirometryTest,
  waitForTrialEnd,
} from '@/test/screens/support/spirometry';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

setUpTests();

/** The blast comes 3.2 s into the stream, and air flows for several seconds after it. */
const OBSTRUCTED_BLOW = generateForcedFlow({ fvcL: 3, fev1L: 1.7 });

function listSpokenPrompts() {
  return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}

beforeEach(() => jest.mocked(Speech.speak).mockClear());

describe('a live trial', () => {
  it('speaks the prompts in the order of the manoeuvre', async () => {
    await renderSpirometryTest({ simulator: { flowQueue: [OBSTRUCTED_BLOW] } });

    await pressButton('Start trial 1');
    await waitForTrialEnd(240);

    // StrictMode runs the effect of the first prompt twice.
    expect(listSpokenPrompts().slice(1)).toEqual([
      'Hold still',
      'Breathe normally',
      'Inhale fully',
      'Blast out!',
      'Keep going',
      'Inhale fully again',
    ]);
  });

  it('shows a prompt without speaking it when muted', async () => {
    await renderSpirometryTest({ simulator: { flowQueue: [OBSTRUCTED_BLOW] } });
    await pressButton('Start trial 1');

    await pressButton('Mute spoken prompts');
    await advanceTime(4000);

    expect(screen.getByText('Keep going')).toBeVisible();
    expect(listSpokenPrompts()).not.toContain('Keep going');
  });

  it.each([
    ['curves', 40],
    ['dandelion', 6],
  ])('commits no render for the packets under one prompt with the %s', async (_, ageYears) => {
    const onRender = jest.fn();
    await renderSpirometryTest({
      session: buildSessionAtAge(ageYears),
      simulator: { flowQueue: [OBSTRUCTED_BLOW] },
      onRender,
    });
    await startVisibleTrial();
    await advanceTime(4000);
    expect(onRender).toHaveBeenCalled();
    onRender.mockClear();

    await advanceTime(2000);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('updates the time of the blow', async () => {
    await renderSpirometryTest({ simulator: { flowQueue: [OBSTRUCTED_BLOW] } });
    await startVisibleTrial();

    await advanceTime(6040);

    expect(screen.getByLabelText('Time')).toHaveAnimatedProps({
      text: '2.8 s',
      defaultValue: '2.8 s',
    });
  });

  it('extends the axes for a blow far above the predicted values', async () => {
    await renderSpirometryTest({
      simulator: { flowQueue: [generateForcedFlow({ fvcL: 6, fev1L: 5, pefLps: 14 })] },
    });
    await startVisibleTrial();
    expect(screen.UNSAFE_queryAllByProps({ content: '15' })).toHaveLength(0);

    await advanceTime(4000);

    expect(screen.UNSAFE_queryAllByProps({ content: '15' })).not.toHaveLength(0);
  });

  it('draws the best pre-bronchodilator curve behind a post trial', async () => {
    const bdTest = buildBdTest({ postId: 'session-1' });
    const pre = buildForcedDetails({
      session: { id: bdTest.preId, type: 'bd_pre', bdPairId: bdTest.id },
    });
    await renderSpirometryTest({
      session: { type: 'bd_post', bdPairId: bdTest.id },
      seed(writer) {
        storeSessionDetails(writer, pre);
        writer.saveRecord('bdTest', bdTest);
      },
    });

    await startVisibleTrial();

    expect(screen.getByLabelText(/^Flow-volume.*Best pre:.*FVC 3\.12 L/)).toBeVisible();
  });

  it.each([
    ['none', 'success'],
    ['COUGH', 'warning'],
    ['lost_packet', 'error'],
  ] as const)('signals the fault "%s" with the %s haptic', async (nextFault, expected) => {
    await renderSpirometryTest({ simulator: { nextFault } });

    await recordTrial();

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(expected);
  });

  it('records the serial and calibration of the spirometer on the session', async () => {
    jest.setSystemTime(new Date(2026, 5, 13, 12));
    const { getSession } = await renderSpirometryTest();

    await recordTrial();

    expect(getSession()).toMatchObject({
      deviceSerial: 'SIM-S-0001',
      deviceLastCalibration: '2026-06-01',
    });
  });

  it('measures an unrecognised blow after "Measure it anyway"', async () => {
    const { getTrials } = await renderSpirometryTest({
      simulator: { flowQueue: [generateHalfBreath(0.4, 2)] },
    });
    await pressButton('Start trial 1');
    await advanceTime(20_000);

    await pressButton('End trial now');
    await pressButton('Measure it anyway');

    expect(getTrials()).toMatchObject([{ fvcL: expect.closeTo(0.4, 2) }]);
  });
});

describe('a discarded trial', () => {
  it.each(['forced', 'slow', 'peak'] as const)(
    'is not stored when a %s trial is ended during tidal breathing',
    async (type) => {
      const { getTrials } = await renderSpirometryTest({
        session: { type },
        simulator: { flowQueue: [generateTidalBreaths(5, 0.5)] },
      });
      await pressButton('Start trial 1');
      await advanceTime(9000);

      await pressButton('End trial now');

      expect(screen.getByText(/No blow was detected/)).toBeVisible();
      expect(getTrials()).toEqual([]);
    },
  );

  it('is discarded on a disconnect, and its index is reused after reconnecting', async () => {
    const { getTrials } = await renderSpirometryTest({
      trials: [buildForcedTrial()],
      simulator: { nextFault: 'disconnect' },
    });
    await recordTrial();
    expect(screen.getByText(/The spirometer disconnected/)).toBeVisible();

    await advanceTime(3000);
    await recordTrial('Start trial 2');

    expect(getTrials()).toMatchObject([
      { index: 1, accepted: true },
      { index: 2, accepted: null },
    ]);
  });

  it.each([
    ['a packet is lost', { nextFault: 'lost_packet' as const }, /did not reach this phone/],
    ['no blow comes', { flowQueue: [[0]] }, /No blow was detected/],
  ])('is discarded with the reason when %s', async (_cause, simulator, expectedReason) => {
    const { getTrials } = await renderSpirometryTest({ simulator });

    await recordTrial();

    expect(screen.getByText(expectedReason)).toBeVisible();
    expect(getTrials()).toEqual([]);
  });

  it('is discarded without the stored trials when the app goes to the background', async () => {
    const { getTrials } = await renderSpirometryTest({
      trials: [buildForcedTrial()],
      simulator: { flowQueue: [OBSTRUCTED_BLOW] },
    });
    await pressButton('Start trial 2');
    await advanceTime(3000);

    await changeAppState('background');
    await advanceTime(30_000);

    expect(screen.getByText(/You left the test screen/)).toBeVisible();
    expect(getTrials()).toHaveLength(1);
  });

  it('stops the stream when the screen loses focus', async () => {
    const { navigation, deviceLink } = await renderSpirometryTest();
    await pressButton('Start trial 1');

    await act(async () => navigation.navigate('DevicePairing'));

    expect(deviceLink.isStreaming('spirometer')).toBe(false);
  });

  it('is not stored when it is cancelled', async () => {
    const { getTrials } = await renderSpirometryTest({
      simulator: { flowQueue: [OBSTRUCTED_BLOW] },
    });
    await pressButton('Start trial 1');
    await advanceTime(3000);

    await pressButton('Cancel trial');
    await advanceTime(30_000);

    expect(getTrials()).toEqual([]);
  });
});
