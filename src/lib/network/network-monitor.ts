/** A hint only: on iOS a captive portal counts as online. */
export type NetworkMonitor = {
  isOnline: () => boolean;
  subscribe: (listener: () => void) => () => void;
};

export type SettableNetworkMonitor = NetworkMonitor & { setOnline: (isOnline: boolean) => void };

/** Reports online until setOnline says otherwise. */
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
