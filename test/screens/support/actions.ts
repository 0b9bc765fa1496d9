import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { LocalStore } from '@/src/lib/database/local-store';
import type { RecordWriter } from '@/src/lib/database/record-writer';

type Name = string | RegExp;

// Every test that drives a screen through this module runs on fake timers.
jest.useFakeTimers();

/** Runs the timers that are due, and the promises that they release. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

// ActionPressable remembers its last tap across tests, so each double tap has a later timestamp.
let touchTimestampMs = 0;

/** Two touches at one position, which both arrive before the next render. */
export async function pressButtonTwice(name: Name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    for (const delayMs of [1000, 100]) {
      touchTimestampMs += delayMs;
      const nativeEvent = { pageX: 0, pageY: 0, timestamp: touchTimestampMs };
      fireEvent(button, 'pressIn', { nativeEvent });
      fireEvent.press(button);
    }
  });
  await advanceTime(10);
}

export async function pressTab(name: string) {
  // The tab bar is rendered last, and a screen may have a button with the same name.
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(100);
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function selectOption(label: string, optionLabel: string) {
  await pressControl('combobox', label);
  await pressControl('radio', optionLabel);
}

/** Calls the AppState listeners that have not been removed. */
export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}

/** Writes behind the rendered screens, as sync does. */
export async function writeRecords(store: LocalStore, operation: (writer: RecordWriter) => void) {
  await act(async () => store.runTransaction(operation));
}
