import type { AdapterState, DeviceLink, Unsubscribe } from '@/src/lib/bluetooth/device-link';
import { createObservableState, type ObservableState } from '@/src/lib/observable-state';

/** The state is null until a screen needs a device, so that nothing prompts at launch. */
export type AdapterMonitor = ObservableState<AdapterState | null> & {
  requestAccess: () => Promise<AdapterState>;
  checkAccess: () => Promise<AdapterState>;
  stopWatching: () => void;
};

export function createAdapterMonitor(link: DeviceLink): AdapterMonitor {
  const { getState, subscribe, updateState } = createObservableState<{
    adapterState: AdapterState | null;
  }>({ adapterState: null });
  let unsubscribe: Unsubscribe | undefined;

  async function trackState(readState: () => Promise<AdapterState>): Promise<AdapterState> {
    unsubscribe ??= link.watchAdapterState((adapterState) => updateState({ adapterState }));
    const adapterState = await readState();
    updateState({ adapterState });
    return adapterState;
  }

  return {
    getState: () => getState().adapterState,
    subscribe,
    requestAccess: () => trackState(link.requestAccess),
    checkAccess: () => trackState(link.getAdapterState),
    stopWatching() {
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}
