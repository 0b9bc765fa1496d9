/** The shape that useSyncExternalStore reads. */
export type ObservableState<State> = {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
};

export type WritableState<State> = ObservableState<State> & {
  updateState: (changes: Partial<State>) => void;
};

export function createObservableState<State extends object>(
  initialState: State,
): WritableState<State> {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
