import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteReplacedReports, insertReport } from '@/src/modules/reports/reports-repository';
import { usePdfCache } from '@/src/modules/reports/ReportsProvider';
import { storeReportPdf } from '@/src/modules/reports/store-report-pdf';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';

/** The mutation queues the session's current PDF for the recipient that it is given. */
export function useQueueReport(
  sessionId: string,
  replacedReportId?: string,
): UseMutationResult<void, Error, string> {
  const store = useStore();
  const pdfCache = usePdfCache();
  const { reportFiles } = useServices();

  return useMutation({
    async mutationFn(sentTo: string) {
      const { fileName, ...source } = await storeReportPdf(store.database, pdfCache, sessionId);
      const pdfBase64 = await reportFiles.readPdfBase64(fileName);
      store.runTransaction((writer) => {
        deleteReplacedReports(writer, { sessionId, sentTo, replacedReportId });
        insertReport(writer, { ...source, id: store.createId(), sentTo, pdfBase64 });
      });
    },
  });
}
