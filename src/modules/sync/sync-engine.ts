import { onAuthStateChanged } from 'firebase/auth';

import type { LocalStore } from '@/src/lib/database/local-store';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import type { NetworkMonitor } from '@/src/lib/network/network-monitor';
import { createObservableState, type ObservableState } from '@/src/lib/observable-state';
import { startPulls, type PullState } from '@/src/modules/sync/pull-scheduler';
import { startUploads } from '@/src/modules/sync/upload-scheduler';

export type SyncEngineState = {
  /** `signedIn` means that the Firebase user is the owner of the store. */
  authState: 'unknown' | 'signedIn' | 'signedOut';
  pullState: PullState | 'stopped';
};

export type SyncEngine = ObservableState<SyncEngineState> & {
  /** Returns the function that stops the engine. */
  startSync: () => () => void;
  /** Uploads and pulls without waiting for a backoff to end. */
  restartSync: () => void;
};

type SyncEngineOptions = {
  store: LocalStore;
  firebase: FirebaseConnection;
  network: NetworkMonitor;
};

/** Runs the upload and the pull while the phone is online and the store's owner is signed in. */
export function createSyncEngine({ store, firebase, network }: SyncEngineOptions): SyncEngine {
  const { getState, subscribe, updateState } = createObservableState<SyncEngineState>({
    authState: 'unknown',
    pullState: 'stopped',
  });
  let currentRun: AbortController | undefined;

  function restartSync(): void {
    currentRun?.abort();
    const canSync = getState().authState === 'signedIn' && network.isOnline();
    updateState({ pullState: canSync ? 'pulling' : 'stopped' });
    if (!canSync) return;
    currentRun = new AbortController();
    const client = { store, firestore: firebase.firestore, signal: currentRun.signal };
    startUploads(client);
    startPulls(client, (pullState) => updateState({ pullState }));
  }

  function setAuthState(authState: SyncEngineState['authState']): void {
    updateState({ authState });
    restartSync();
  }

  /** The monitor also reports changes that leave the phone online. They must not abort an upload. */
  function handleNetworkChange(): void {
    const isRunning = getState().pullState !== 'stopped';
    if (network.isOnline() !== isRunning) restartSync();
  }

  function startSync(): () => void {
    const unsubscribeNetwork = network.subscribe(handleNetworkChange);
    const unsubscribeAuth = onAuthStateChanged(firebase.auth, (user) =>
      setAuthState(user?.uid === store.ownerId ? 'signedIn' : 'signedOut'),
    );
    return () => {
      unsubscribeNetwork();
      unsubscribeAuth();
      setAuthState('unknown');
    };
  }

  return { getState, subscribe, startSync, restartSync };
}
