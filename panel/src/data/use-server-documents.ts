import { onSnapshot, queryEqual, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';

import type { LiveState } from '@/panel/src/data/live-state';

const OFFLINE_DELAY_MS = 5000;

type ListenerState = {
  documents?: QueryDocumentSnapshot[];
  isOffline?: boolean;
  hasFailed?: boolean;
};

type ServerDocuments = Pick<ListenerState, 'documents'> &
  Pick<LiveState<unknown>, 'isOffline' | 'retry'>;

/** Ignores cached snapshots, because offline Firestore reports an unread collection as empty. */
function listenToServer(query: Query, onChange: (state: ListenerState) => void): () => void {
  let documents: ListenerState['documents'];
  const startOfflineTimer = (): number =>
    window.setTimeout(() => onChange({ documents, isOffline: true }), OFFLINE_DELAY_MS);
  let timerId = startOfflineTimer();

  const unsubscribe = onSnapshot(
    query,
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        clearTimeout(timerId);
        if (snapshot.metadata.fromCache) {
          timerId = startOfflineTimer();
          return;
        }
        documents = snapshot.docs;
        onChange({ documents });
      },
      error() {
        clearTimeout(timerId);
        onChange({ hasFailed: true });
      },
    },
  );
  return () => {
    clearTimeout(timerId);
    unsubscribe();
  };
}

/** query is compared by value, so callers can rebuild it in each render. */
export function useServerDocuments(query: Query): ServerDocuments {
  const [subscription, setSubscription] = useState({ query });
  const [{ documents, isOffline = false, hasFailed }, setState] = useState<ListenerState>({});
  useEffect(() => listenToServer(subscription.query, setState), [subscription]);

  function restartListener(): void {
    setSubscription({ query });
    setState({});
  }

  if (!queryEqual(subscription.query, query)) restartListener();
  return { documents, isOffline, retry: hasFailed ? restartListener : null };
}
