import type { Database } from '@/src/lib/database/database-driver';
import { buildReportHtml } from '@/src/modules/reports/document/build-report-html';
import type { PdfCache } from '@/src/modules/reports/pdf-cache';
import { readReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { findSourceHash } from '@/src/modules/reports/source-hash';
import { getReportFileName, type Report } from '@/src/records/report';

/** For a bronchodilator test, sessionId is the id of its pre session. */
type StoredPdf = Pick<Report, 'sessionId' | 'sourceHash'> & { fileName: string };

/** Stores the PDF of the session's current data. */
export async function storeReportPdf(
  database: Database,
  pdfCache: PdfCache,
  sessionId: string,
): Promise<StoredPdf> {
  const snapshot = readReportSnapshot(database, sessionId);
  // Read before the first await, so that an edit during printing makes the PDF outdated.
  const sourceHash = findSourceHash(database, sessionId);
  const reportSessionId = snapshot.details.session.id;
  const fileName = getReportFileName(reportSessionId);
  await pdfCache.storePdf({
    fileName,
    html: buildReportHtml(snapshot),
    sourceKeys: [
      { recordType: 'patient', recordId: snapshot.patient.id },
      { recordType: 'session', recordId: reportSessionId },
    ],
  });
  return { fileName, sessionId: reportSessionId, sourceHash };
}
