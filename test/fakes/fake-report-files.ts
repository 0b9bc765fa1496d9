import type { ReportFiles } from '@/src/lib/report-files/report-files';

/** A PNG of one pixel. */
export const FAKE_LOGO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** A stored file holds the PDF signature followed by the printed HTML. */
export function createFakeReportFiles() {
  const storedPdfs = new Map<string, string>();
  const reportFiles = {
    printPdf: jest.fn(async (html: string, fileName: string) => {
      storedPdfs.set(fileName, `%PDF-${html}`);
    }),
    hasPdf: (fileName: string) => storedPdfs.has(fileName),
    sharePdf: jest.fn(async (_fileName: string) => {}),
    readPdfBase64: jest.fn(async (fileName: string) =>
      Buffer.from(storedPdfs.get(fileName)!).toString('base64'),
    ),
    deleteStoredPdfs: () => storedPdfs.clear(),
    pickLogo: jest.fn(async (): Promise<string | null> => FAKE_LOGO_URI),
  } satisfies ReportFiles;
  return { ...reportFiles, storedPdfs };
}
