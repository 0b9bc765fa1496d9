import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { logError } from '@/src/lib/error-log/error-log';
import { createNetworkMonitor, type NetworkMonitor } from '@/src/lib/network/network-monitor';

export function createSystemNetworkMonitor(): NetworkMonitor {
  const monitor = createNetworkMonitor();
  let updateCount = 0;

  function applyState({ isConnected }: NetworkState): void {
    updateCount += 1;
    monitor.setOnline(isConnected !== false);
  }

  /** An event during the read takes precedence: iOS returns isConnected false on a 5 s timeout. */
  async function readState(): Promise<void> {
    const initialUpdateCount = updateCount;
    const state = await getNetworkStateAsync().catch((error) => logError('network.read', error));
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
