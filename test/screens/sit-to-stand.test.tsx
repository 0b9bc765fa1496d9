import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';

import { pressButton, pressControl, selectOption, typeText } from '@/test/screens/support/actions';
import { advanceSeconds, renderRecording, renderSetup } from '@/test/screens/support/oximetry';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** The seconds between announcements, from the start of the rest to the end of the recovery. */
const STEP_DURATIONS_S = [25, 5, 45, 15, 120];

function renderSitToStand(elapsedS: number) {
  return renderRecording(elapsedS, {
    protocol: 'sit_to_stand',
    oximetryScenario: 'exertional_desaturation',
  });
}

function listSpokenTexts() {
  return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}

async function enterRepetitions(text: string) {
  await pressButton('Enter repetitions');
  await typeText('Repetitions', text);
  await pressButton('Save');
}

beforeEach(() => {
  [Speech.speak, Haptics.impactAsync, useKeepAwake].forEach((mock) =>
    jest.mocked(mock).mockClear(),
  );
});

describe('coaching', () => {
  it('speaks each step when it begins', async () => {
    await renderSitToStand(0);

    for (const durationS of STEP_DURATIONS_S) await advanceSeconds(durationS);

    expect(listSpokenTexts()).toEqual([
      'Sit still and breathe normally.',
      'Get ready to stand.',
      'Go. Stand and sit as often as you can.',
      'Keep going for the last 15 seconds.',
      'Stop. Sit down and keep the hand still.',
      'The test is over. Sit and rest.',
    ]);
  });

  it('plays a haptic for each step, even when muted', async () => {
    await renderSitToStand(0);
    await pressButton('Mute spoken prompts');

    for (const durationS of STEP_DURATIONS_S) await advanceSeconds(durationS);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(6);
  });

  it('speaks in the selected language and shows the English', async () => {
    await renderSetup();
    await pressControl('radio', 'Sit-to-stand');
    await selectOption('Patient’s language', 'Polish · Polski');

    await pressButton('Start');
    await advanceSeconds(7);

    expect(listSpokenTexts()).toEqual(['Proszę siedzieć i spokojnie oddychać.']);
    expect(screen.getByText('Sit still and breathe normally.')).toBeVisible();
  });

  it('counts down the current phase', async () => {
    await renderSitToStand(40);

    expect(screen.getByText('0:50 left')).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    await renderSitToStand(0);

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('a resting SpO2 below the target', () => {
  function renderLowRest(elapsedS: number) {
    return renderRecording(elapsedS, { protocol: 'sit_to_stand', oximetryScenario: 'hypoxaemia' });
  }

  it('does not announce the exercise before the confirmation', async () => {
    await renderLowRest(26);

    await advanceSeconds(20);

    expect(screen.getByText('Resting SpO2 is 87%, below the target of 94–98%.')).toBeVisible();
    expect(listSpokenTexts()).toEqual(['Sit still and breathe normally.', 'Stay seated.']);
  });

  it('does not record the wait for the confirmation', async () => {
    await renderLowRest(75);

    await pressButton('Start exercise');
    await advanceSeconds(10);

    expect(screen.getByText('0:50 left')).toBeVisible();
  });
});

describe('an exercise that ends early', () => {
  it('is advised below 80%', async () => {
    await renderRecording(65, {
      protocol: 'sit_to_stand',
      oximetryScenario: 'severe_desaturation',
    });

    expect(screen.getByRole('heading', { name: 'Stopping is advised' })).toBeVisible();
  });

  it('continues with the full recovery and the live SpO2', async () => {
    await renderSitToStand(52);

    await pressButton('End exercise');
    await advanceSeconds(5);

    expect(screen.getByText('1:55 left')).toBeVisible();
    expect(screen.getByLabelText(/^SpO2 \d+%$/)).toBeVisible();
  });

  it('reports its duration and reason on the result', async () => {
    await renderSitToStand(52);
    await pressButton('End exercise');
    await pressControl('radio', 'Dizziness');

    await advanceSeconds(120);
    await pressButton('Skip to the result');

    expect(screen.getByText(/The exercise ended after 22 s because of dizziness/)).toBeVisible();
  });

  it('keeps the live SpO2 after the recording is stopped', async () => {
    await renderSitToStand(52);

    await pressButton('Stop');
    await pressButton('Stop and keep');
    await advanceSeconds(5);

    expect(screen.getByLabelText(/^SpO2 \d+%$/)).toBeVisible();
  });

  it('shows and speaks a disconnect as its cause', async () => {
    const { services } = await renderSitToStand(52);

    await act(async () => services.deviceLink.dropConnection('oximeter'));

    expect(screen.getByRole('heading', { name: 'Oximeter disconnected' })).toBeVisible();
    expect(listSpokenTexts().at(-1)).toBe('The oximeter has disconnected. Stop and sit down.');
  });
});

describe('the repetitions', () => {
  it('are requested before the result', async () => {
    await renderSitToStand(210);

    await enterRepetitions('23');

    expect(screen.getByRole('heading', { name: 'Desaturation on exertion' })).toBeVisible();
  });

  it('are kept when they are entered during the recovery', async () => {
    await renderSitToStand(95);

    await enterRepetitions('23');
    await advanceSeconds(115);

    expect(screen.getByText('23')).toBeVisible();
  });

  it('stay in the open dialog when the recording ends', async () => {
    await renderSitToStand(205);
    await pressButton('Enter repetitions');
    await typeText('Repetitions', '23');

    await advanceSeconds(10);

    expect(screen.getByLabelText('Repetitions')).toHaveDisplayValue('23');
  });

  it('can be added to the result later', async () => {
    await renderSitToStand(210);
    await pressButton('Skip to the result');

    await enterRepetitions('23');

    expect(screen.getByText('23')).toBeVisible();
  });

  it('are rejected above 120', async () => {
    await renderSitToStand(95);

    await enterRepetitions('230');

    expect(screen.getByText('Enter a value from 0 to 120.')).toBeVisible();
  });

  it('are not requested after a stop during the rest', async () => {
    await renderSitToStand(20);

    await pressButton('Stop');
    await pressButton('Stop and keep');

    expect(screen.getByRole('heading', { name: 'Sit-to-stand inconclusive' })).toBeVisible();
  });
});
