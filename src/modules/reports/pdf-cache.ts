import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord, type RecordKey } from '@/src/lib/database/record-rows';
import { logError } from '@/src/lib/error-log/error-log';
import type { ReportFiles } from '@/src/lib/report-files/report-files';
import { MissingReportDataError } from '@/src/modules/reports/report-snapshot';

export type PdfRequest = {
  fileName: string;
  html: string;
  /** The PDF is deleted as soon as one of these records is. */
  sourceKeys: RecordKey[];
};

export type PdfCache = {
  /** Prints only if no stored PDF has the same HTML, so an export and an email share one file. */
  storePdf: (request: PdfRequest) => Promise<void>;
  /** Deletes the stored PDFs now, after a source record is deleted, and when it is stopped. */
  startCleanup: () => () => void;
};

export function createPdfCache(store: LocalStore, files: ReportFiles): PdfCache {
  const requestsByFileName = new Map<string, PdfRequest>();
  let isStopped = false;

  function deletePdfs(): void {
    try {
      files.deleteStoredPdfs();
      requestsByFileName.clear();
    } catch (error) {
      // A file error must not fail the triggering write. The next write or launch retries.
      logError('reports.deletePdfs', error);
    }
  }

  function hasDeletedSource({ sourceKeys }: PdfRequest): boolean {
    return sourceKeys.some((key) => !findRecord(store.database, key.recordType, key.recordId));
  }

  return {
    async storePdf(request) {
      const { fileName, html } = request;
      if (requestsByFileName.get(fileName)?.html === html && files.hasPdf(fileName)) return;
      await files.printPdf(html, fileName);
      requestsByFileName.set(fileName, request);
      if (isStopped || hasDeletedSource(request)) {
        deletePdfs();
        throw new MissingReportDataError(
          `The source of fileName "${fileName}" was removed during printing`,
        );
      }
    },

    startCleanup() {
      isStopped = false;
      deletePdfs();
      const unsubscribe = store.subscribe((changedTables) => {
        if (!changedTables.has('sessions') && !changedTables.has('patients')) return;
        if ([...requestsByFileName.values()].some(hasDeletedSource)) deletePdfs();
      });
      return () => {
        isStopped = true;
        unsubscribe();
        deletePdfs();
      };
    },
  };
}
