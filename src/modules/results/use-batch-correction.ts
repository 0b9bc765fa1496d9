import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { findRecord } from '@/src/lib/database/record-rows';
import {
  isSessionOutdated,
  listMissingSessionIds,
  saveCorrection,
} from '@/src/modules/results/corrections-repository';
import { downloadSession } from '@/src/modules/sync/download-session';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';

/** Reads the session again, because it may have been deleted, moved or corrected meanwhile. */
function applyPatientDetails({ store }: SyncClient, sessionId: string, patient: Patient): void {
  const session = findRecord(store.database, 'session', sessionId);
  if (session?.patientId !== patient.id || !isSessionOutdated(session, patient)) return;
  const { id: patientId, sex, dob, ethnicity } = patient;
  const demographics = { ...session.demographics, sex, dob, ethnicity };
  store.runTransaction((writer) => saveCorrection(writer, session, { patientId, demographics }));
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Gives sessions the sex, dob and ethnicity of patient, one transaction each, until the screen is
 * left. Resolves to the number of sessions that failed.
 */
export function useBatchCorrection(patient: Patient): UseMutationResult<number, Error, Session[]> {
  const store = useStore();
  const { firebase, network } = useServices();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadAndCorrect(client: SyncClient, session: Session): Promise<void> {
    await yieldToEventLoop();
    throwIfAborted(client);
    const missingIds = network.isOnline() ? listMissingSessionIds(store.database, session) : [];
    for (const sessionId of missingIds) await downloadSession(client, sessionId);
    applyPatientDetails(client, session.id, patient);
  }

  return useMutation({
    async mutationFn(sessions) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const client = { store, firestore: firebase.firestore, signal: controllerRef.current.signal };
      let failureCount = 0;
      for (const session of sessions) {
        await downloadAndCorrect(client, session).catch(() => (failureCount += 1));
      }
      return failureCount;
    },
  });
}
