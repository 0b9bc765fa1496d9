import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { createNetworkMonitor, type NetworkMonitor } from '@/src/lib/network/network-monitor';

export function createSystemNetworkMonitor(): NetworkMonitor {
  const monitor = createNetworkMonitor();
  let updateCount = 0;

  function applyState({ isConnected }: NetworkState): void {
    updateCount += 1;
    monitor.setOnline(isConnected !== false);
  }

  /** An update that arrives during the read wins: iOS answers "disconnected" after a 5 s timeout. */
  async function readState(): Promise<void> {
    const initialUpdateCount = updateCount;
    const state = await getNetworkStateAsync().catch(() => null);
    if (state && updateCount === initialUpdateCount) applyState(state);
  }

  addNetworkStateListener(applyState);
  // Android reports no network while it blocks a background app, and no event when the block ends.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void readState();
  });
  void readState();
  return monitor;
}
