import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkMonitor, type NetworkMonitor } from '@/src/lib/network/network-monitor';

export function createSystemNetworkMonitor(): NetworkMonitor {
  const monitor = createNetworkMonitor();

  function applyState({ isConnected }: NetworkState): void {
    monitor.setOnline(isConnected !== false);
  }

  addNetworkStateListener(applyState);
  void getNetworkStateAsync().then(applyState);
  return monitor;
}
