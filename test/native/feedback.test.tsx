import '@/src/shared/i18n/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import type { LocalStore } from '@/src/lib/database/local-store';
import { playHaptic } from '@/src/shared/feedback/haptics';
import { MuteButton } from '@/src/shared/feedback/MuteButton';
import { useBackgroundListener } from '@/src/shared/feedback/use-background-listener';
import { useSpokenPrompt } from '@/src/shared/feedback/use-spoken-prompt';
import { createQueryClient } from '@/src/shared/store/query-client';
import { StoreContext } from '@/src/shared/store/store-context';
import { createMemoryStore } from '@/test/fakes/memory-store';
import { changeAppState } from '@/test/screens/support/actions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

describe('useSpokenPrompt', () => {
  let store: LocalStore;
  /** Both platforms append to their queue on speak, and clear it on stop. */
  let utteranceQueue: string[];

  function renderPrompt(initialProps: string | null) {
    const queryClient = createQueryClient();
    const Providers = ({ children }: PropsWithChildren) => (
      <QueryClientProvider client={queryClient}>
        <StoreContext value={store}>
          <MuteButton />
          {children}
        </StoreContext>
      </QueryClientProvider>
    );
    return renderHook(useSpokenPrompt, { initialProps, wrapper: Providers });
  }

  function pressMute() {
    fireEvent.press(screen.getByRole('button', { name: 'Mute spoken prompts' }));
  }

  beforeEach(async () => {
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

  it('asks for English in the form that the platform parses', () => {
    renderPrompt('Rest');

    expect(Speech.speak).toHaveBeenCalledWith(
      'Rest',
      expect.objectContaining({ language: Platform.select({ ios: 'en-GB', android: 'en' }) }),
    );
  });

  it('interrupts the previous prompt', () => {
    renderPrompt('Rest').rerender('Stand up');

    expect(utteranceQueue).toEqual(['Stand up']);
  });

  it('does not repeat an unchanged prompt', () => {
    renderPrompt('Rest').rerender('Rest');

    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('stops on unmount', () => {
    renderPrompt('Rest').unmount();

    expect(utteranceQueue).toEqual([]);
  });

  it('stops when it is muted', () => {
    renderPrompt('Rest');

    pressMute();

    expect(utteranceQueue).toEqual([]);
  });

  it('stays muted on the next screen', () => {
    const { unmount } = renderPrompt(null);
    pressMute();
    unmount();

    renderPrompt('Rest');

    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

describe('playHaptic', () => {
  it('plays a heavy impact for a prompt', () => {
    playHaptic('prompt');

    expect(Haptics.impactAsync).toHaveBeenLastCalledWith('heavy');
  });

  it.each(['success', 'warning', 'error'] as const)('plays the %s notification', (effect) => {
    playHaptic(effect);

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(effect);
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
