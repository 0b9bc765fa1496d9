import { useEffect } from 'react';

import { logError } from '@/src/lib/error-log/error-log';
import { downloadPatientSessions } from '@/src/modules/sync/download-patient-sessions';
import { useSyncEngine } from '@/src/modules/sync/SyncProvider';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';

const LATEST_SESSION_COUNT = 6;

/** Renders nothing. While it is mounted and online, it makes the latest results readable offline. */
export function LatestSessionsDownload({ patientId }: { patientId: string }): null {
  const store = useStore();
  const { firestore } = useServices().firebase;
  const isConnected = useSyncEngine().pullState === 'listening';

  useEffect(() => {
    if (!isConnected) return;
    const controller = new AbortController();
    const client = { store, firestore, signal: controller.signal };
    downloadPatientSessions(client, patientId, LATEST_SESSION_COUNT).catch((error) => {
      if (!controller.signal.aborted) logError('sync.prefetch', error);
    });
    return () => controller.abort();
  }, [store, firestore, patientId, isConnected]);

  return null;
}
