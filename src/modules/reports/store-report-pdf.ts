import type { Database } from '@/src/lib/database/database-driver';
import { buildReportHtml } from '@/src/modules/reports/document/build-report-html';
import type { PdfCache } from '@/src/modules/reports/pdf-cache';
import { readReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { getReportFileName } from '@/src/records/report';

/** reportSessionId is the pre session for a bronchodilator test, which is only deleted whole. */
type StoredPdf = { fileName: string; reportSessionId: string };

/** Stores the PDF of the session's current data. */
export async function storeReportPdf(
  database: Database,
  pdfCache: PdfCache,
  sessionId: string,
): Promise<StoredPdf> {
  const snapshot = readReportSnapshot(database, sessionId);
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
  return { fileName, reportSessionId };
}
