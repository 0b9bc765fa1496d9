import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { A4_SIZE_PT, fitLogoSize, type ReportFiles } from '@/src/lib/report-files/report-files';

/** expo-print writes here too, so deleting it also removes the file of an interrupted print. */
const PDF_DIRECTORY_NAME = 'Print';

function getPdfFile(fileName: string): File {
  return new File(Paths.cache, PDF_DIRECTORY_NAME, fileName);
}

export const nativeReportFiles: ReportFiles = {
  async printPdf(html, fileName) {
    // Without textZoom, Android's WebView applies the system font size to the page.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
    await new File(uri).move(getPdfFile(fileName), { overwrite: true });
  },

  hasPdf: (fileName) => getPdfFile(fileName).exists,

  sharePdf: (fileName) =>
    shareAsync(getPdfFile(fileName).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  readPdfBase64: (fileName) => getPdfFile(fileName).base64(),

  deleteStoredPdfs() {
    const directory = new Directory(Paths.cache, PDF_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },

  async pickLogo() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets) return null;
    // The picker may report a size of 0, so the size is read from the decoded image.
    const context = ImageManipulator.manipulate(assets[0].uri);
    const original = await context.renderAsync();
    const logo = await context.resize(fitLogoSize(original)).renderAsync();
    const { base64 } = await logo.saveAsync({ format: SaveFormat.PNG, base64: true });
    return `data:image/png;base64,${base64}`;
  },
};
