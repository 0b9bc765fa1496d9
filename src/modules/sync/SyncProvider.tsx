import {
  createContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import {
  createSyncEngine,
  type SyncEngine,
  type SyncEngineState,
} from '@/src/modules/sync/sync-engine';
import { useServices } from '@/src/shared/services/services';
import { useRequiredContext } from '@/src/shared/services/use-required-context';
import { useStore } from '@/src/shared/store/store-context';

const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngineState & Pick<SyncEngine, 'restartSync'> {
  const { subscribe, getState, restartSync } = useRequiredContext(SyncContext, 'SyncContext');
  return { ...useSyncExternalStore(subscribe, getState), restartSync };
}

export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const store = useStore();
  const { firebase, network } = useServices();
  const engine = useMemo(
    () => createSyncEngine({ store, firebase, network }),
    [store, firebase, network],
  );

  useEffect(() => {
    const stopSync = engine.startSync();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') engine.restartSync();
    });
    return () => {
      subscription.remove();
      stopSync();
    };
  }, [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}
