import '@/src/shared/i18n/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import type { LocalStore } from '@/src/lib/database/local-store';
import { MuteButton } from '@/src/shared/feedback/MuteButton';
import type { PhraseKey } from '@/src/shared/feedback/patient-language';
import { useBackgroundListener } from '@/src/shared/feedback/use-background-listener';
import { useSpokenPrompt } from '@/src/shared/feedback/use-spoken-prompt';
import { createQueryClient } from '@/src/shared/store/query-client';
import { StoreContext } from '@/src/shared/store/store-context';
import { createMemoryStore } from '@/test/fakes/memory-store';
import { advanceTime, changeAppState } from '@/test/screens/support/actions';

describe('useSpokenPrompt', () => {
  let store: LocalStore;
  /** Both platforms append to their queue on speak, and clear it on stop. */
  let utteranceQueue: string[];

  async function renderPrompt(initialProps: PhraseKey = 'prompt.blastOut') {
    const queryClient = createQueryClient();
    const Providers = ({ children }: PropsWithChildren) => (
      <QueryClientProvider client={queryClient}>
        <StoreContext value={store}>
          <MuteButton />
          {children}
        </StoreContext>
      </QueryClientProvider>
    );
    const hook = renderHook(useSpokenPrompt, { initialProps, wrapper: Providers });
    await advanceTime(0);
    return hook;
  }

  function pressMute() {
    fireEvent.press(screen.getByRole('button', { name: 'Mute spoken prompts' }));
  }

  function setPhoneLanguage(languageCode: string) {
    jest.mocked(getLocales).mockReturnValue([{ languageCode }]);
  }

  beforeEach(async () => {
    setPhoneLanguage('en');
    store = await createMemoryStore();
    utteranceQueue = [];
    jest
      .mocked(Speech.speak)
      .mockReset()
      .mockImplementation((text) => utteranceQueue.push(text));
    jest.mocked(Speech.stop).mockImplementation(async () => {
      utteranceQueue = [];
    });
  });

  it('passes the language in the form that the platform parses', async () => {
    await renderPrompt();

    expect(Speech.speak).toHaveBeenCalledWith(
      'Blast out!',
      expect.objectContaining({ language: Platform.select({ ios: 'en-GB', android: 'en' }) }),
    );
  });

  it.each([
    ['pl', ['Mocny wydech!']],
    ['sv', ['Blast out!']],
  ])('on a phone with language %s speaks %j', async (languageCode, expected) => {
    setPhoneLanguage(languageCode);

    await renderPrompt();

    expect(utteranceQueue).toEqual(expected);
  });

  it('speaks nothing without a voice for the language', async () => {
    setPhoneLanguage('de');

    await renderPrompt();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('speaks only the current prompt once the speech engine has started', async () => {
    let resolveVoices;
    jest
      .mocked(Speech.getAvailableVoicesAsync)
      .mockReturnValueOnce(new Promise((resolve) => (resolveVoices = resolve)));
    (await renderPrompt('prompt.holdStill')).rerender('prompt.breathe');

    resolveVoices([{ language: 'en-US' }]);
    await advanceTime(0);

    expect(jest.mocked(Speech.speak).mock.calls.map(([text]) => text)).toEqual([
      'Breathe normally',
    ]);
  });

  it('interrupts the previous prompt', async () => {
    (await renderPrompt()).rerender('prompt.keepGoing');

    expect(utteranceQueue).toEqual(['Keep going']);
  });

  it('does not repeat an unchanged prompt', async () => {
    (await renderPrompt()).rerender('prompt.blastOut');

    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('stops on unmount', async () => {
    (await renderPrompt()).unmount();

    expect(utteranceQueue).toEqual([]);
  });

  it('stops when it is muted', async () => {
    await renderPrompt();

    pressMute();

    expect(utteranceQueue).toEqual([]);
  });

  it('stays muted after a remount', async () => {
    const { unmount } = await renderPrompt();
    pressMute();
    unmount();

    await renderPrompt();

    expect(utteranceQueue).toEqual([]);
  });
});

describe('useBackgroundListener', () => {
  it.each([
    ['background', 1],
    ['inactive', 0],
    ['active', 0],
  ] as const)('on the state %s calls the listener %d times', async (appState, expectedCount) => {
    const listener = jest.fn();
    renderHook(() => useBackgroundListener(listener));

    await changeAppState(appState);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('calls the listener of the latest render', async () => {
    const latestListener = jest.fn();
    renderHook(useBackgroundListener, { initialProps: jest.fn() }).rerender(latestListener);

    await changeAppState('background');

    expect(latestListener).toHaveBeenCalledTimes(1);
  });

  it('removes the listener on unmount', async () => {
    const listener = jest.fn();
    renderHook(() => useBackgroundListener(listener)).unmount();

    await changeAppState('background');

    expect(listener).not.toHaveBeenCalled();
  });
});
