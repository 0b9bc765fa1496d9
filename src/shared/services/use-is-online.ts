import { useSyncExternalStore } from 'react';

import { useServices } from '@/src/shared/services/services';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
