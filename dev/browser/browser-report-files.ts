import { fromByteArray } from 'base64-js';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { DEV_HOST, PORTS } from '@/dev/addresses';
import { fitLogoSize, type ReportFiles } from '@/src/lib/report-files/report-files';

const storedPdfs = new Map<string, Blob>();

function getStoredPdf(fileName: string): Blob {
  const pdf = storedPdfs.get(fileName);
  if (!pdf) throw new Error(`No stored PDF has fileName "${fileName}"`);
  return pdf;
}

/** Prints through dev/pdf, keeps the PDFs in memory, and shares one by downloading it. */
export const browserReportFiles: ReportFiles = {
  async printPdf(html, fileName) {
    const url = `http://${DEV_HOST}:${PORTS.pdfRenderer}/pdf`;
    const response = await fetch(url, { method: 'POST', body: html });
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
    storedPdfs.set(fileName, await response.blob());
  },

  hasPdf: (fileName) => storedPdfs.has(fileName),

  async sharePdf(fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(getStoredPdf(fileName));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async readPdfBase64(fileName) {
    return fromByteArray(new Uint8Array(await getStoredPdf(fileName).arrayBuffer()));
  },

  deleteStoredPdfs: () => storedPdfs.clear(),

  async pickLogo() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets?.[0].file) return null;
    const image = await createImageBitmap(assets[0].file);
    const canvas = Object.assign(document.createElement('canvas'), fitLogoSize(image));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png');
  },
};
