import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import {
  downloadPatientSessions,
  listUndownloadedSessionIds,
} from '@/src/modules/sync/download-patient-sessions';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';

type Operation = (writer: RecordWriter) => void;

type RecordTransfer = {
  startTransfer: (operation: Operation) => void;
  isBusy: boolean;
  error: string | undefined;
};

/**
 * Commits an operation that moves the records of patientId. It first downloads their trials, so that
 * this phone can upload a moved test again if another device deletes patientId meanwhile.
 */
export function useRecordTransfer(patientId: string): RecordTransfer {
  const { t } = useTranslation('sync');
  const store = useStore();
  const { firestore } = useServices().firebase;
  const { commitWrite, writeError } = useLocalWrite();
  const download = useMutation({
    mutationFn: () =>
      downloadPatientSessions(
        { store, firestore, signal: new AbortController().signal },
        patientId,
      ),
  });

  function startTransfer(operation: Operation): void {
    if (listUndownloadedSessionIds(store.database, patientId).length === 0) commitWrite(operation);
    else download.mutate(undefined, { onSuccess: () => commitWrite(operation) });
  }

  const error = download.isError ? t('problems.downloadFailed') : writeError;
  return { startTransfer, isBusy: download.isPending, error };
}
