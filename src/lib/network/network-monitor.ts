/** True does not imply a reachable server: iOS reports a captive portal as online. */
export type NetworkMonitor = {
  isOnline: () => boolean;
  subscribe: (listener: () => void) => () => void;
};

export type SettableNetworkMonitor = NetworkMonitor & { setOnline: (isOnline: boolean) => void };

/** isOnline returns true until setOnline(false) is called. */
export function createNetworkMonitor(): SettableNetworkMonitor {
  const listeners = new Set<() => void>();
  let isCurrentlyOnline = true;

  return {
    isOnline: () => isCurrentlyOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener());
    },
  };
}
