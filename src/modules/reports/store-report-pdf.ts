import type { Database } from '@/src/lib/database/database-driver';
import { buildReportHtml } from '@/src/modules/reports/document/build-report-html';
import type { PdfCache } from '@/src/modules/reports/pdf-cache';
import { readReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { getReportFileName } from '@/src/records/report';

/** lastSessionId is the post session of a bronchodilator test that has one. */
type StoredPdf = { fileName: string; lastSessionId: string };

/** Stores the PDF of the session's current data. */
export async function storeReportPdf(
  database: Database,
  pdfCache: PdfCache,
  sessionId: string,
): Promise<StoredPdf> {
  const snapshot = readReportSnapshot(database, sessionId);
  const { patient, details, comparison } = snapshot;
  const lastSessionId = (comparison?.post ?? details).session.id;
  const fileName = getReportFileName(lastSessionId);
  await pdfCache.storePdf({
    fileName,
    html: buildReportHtml(snapshot),
    sourceKeys: [
      { recordType: 'patient', recordId: patient.id },
      { recordType: 'session', recordId: details.session.id },
      { recordType: 'session', recordId: lastSessionId },
    ],
  });
  return { fileName, lastSessionId };
}
