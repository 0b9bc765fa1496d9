import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { findRecord } from '@/src/lib/database/record-rows';
import { insertReport } from '@/src/modules/reports/reports-repository';
import { usePdfCache } from '@/src/modules/reports/ReportsProvider';
import { storeReportPdf } from '@/src/modules/reports/store-report-pdf';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';

/** Queues at most one email for the calling component, so a double tap sends one message. */
export function useQueueReport(sessionId: string): UseMutationResult<void, Error, string> {
  const store = useStore();
  const pdfCache = usePdfCache();
  const { reportFiles } = useServices();
  const [id] = useState(store.createId);

  return useMutation({
    // Mutations with the same scope run one after the other.
    scope: { id },
    async mutationFn(sentTo: string) {
      const { database } = store;
      if (findRecord(database, 'report', id)) return;
      const { fileName, reportSessionId } = await storeReportPdf(database, pdfCache, sessionId);
      const pdfBase64 = await reportFiles.readPdfBase64(fileName);
      store.runTransaction((writer) =>
        insertReport(writer, { id, sessionId: reportSessionId, sentTo, pdfBase64 }),
      );
    },
  });
}
