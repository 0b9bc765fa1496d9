import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import {
  hasDetails,
  selectOfferedDetails,
  type DetailsChange,
} from '@/src/clinical/session/correction-offers';
import { findRecord } from '@/src/lib/database/record-rows';
import { logError } from '@/src/lib/error-log/error-log';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { listMissingSessionIds } from '@/src/modules/sessions/session-pairs';
import { downloadSession } from '@/src/modules/sync/download-session';
import { type SyncClient } from '@/src/modules/sync/sync-client';
import type { Session } from '@/src/records/session';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';

/** Reads the session again, because it may have been deleted, moved or corrected meanwhile. */
function applyChange(
  { store }: SyncClient,
  { id, patientId }: Session,
  change: DetailsChange,
): void {
  const session = findRecord(store.database, 'session', id);
  const details = session?.patientId === patientId ? selectOfferedDetails(session, change) : {};
  if (!hasDetails(details)) return;
  store.runTransaction((writer) => saveCorrection(writer, id, { kind: 'patient_record', details }));
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Applies change to sessions, one transaction each, until the screen is left. Resolves to the number
 * of sessions that failed.
 */
export function useBatchCorrection(
  change: DetailsChange,
): UseMutationResult<number, Error, Session[]> {
  const store = useStore();
  const { firebase, network } = useServices();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to false when the trials of session are missing and the phone is offline. */
  async function downloadAndCorrect(client: SyncClient, session: Session): Promise<boolean> {
    const missingIds = listMissingSessionIds(store.database, session);
    if (missingIds.length > 0 && !network.isOnline()) return false;
    for (const sessionId of missingIds) await downloadSession(client, sessionId);
    applyChange(client, session, change);
    return true;
  }

  return useMutation({
    async mutationFn(sessions) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const client = { store, firestore: firebase.firestore, signal: controllerRef.current.signal };
      let failureCount = 0;
      for (const session of sessions) {
        await yieldToEventLoop();
        if (client.signal.aborted) break;
        const isCorrected = await downloadAndCorrect(client, session).catch((error) =>
          logError('results.correctTests', error),
        );
        if (!isCorrected) failureCount += 1;
      }
      return failureCount;
    },
  });
}
