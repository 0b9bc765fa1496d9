import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeReportFiles } from '@/src/lib/report-files/native-report-files';

// expo-file-system runs on the in-memory file system that it ships for jest-expo.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

function mockPickedImage(size: { width: number; height: number }) {
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...size, saveAsync: async () => ({ base64: 'bG9nbw==' }) }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///logo.heic', width: 0, height: 0 }],
  });
  return context;
}

beforeEach(() => {
  nativeReportFiles.deleteStoredPdfs();
  // Both native modules write to Print/ in the cache directory.
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'Print', 'generated.pdf');
    file.create({ intermediates: true });
    file.write(options?.html ?? '');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('prints on A4 at a fixed text size', async () => {
  await nativeReportFiles.printPdf('<p>', 'report.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('replaces an earlier PDF of the same name', async () => {
  await nativeReportFiles.printPdf('first', 'report.pdf');
  await nativeReportFiles.printPdf('second', 'report.pdf');

  expect(await nativeReportFiles.readPdfBase64('report.pdf')).toBe(btoa('second'));
});

it('shares the stored file as a PDF', async () => {
  await nativeReportFiles.sharePdf('report.pdf');

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Print/report.pdf`, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('deletes the stored PDFs', async () => {
  await nativeReportFiles.printPdf('<p>', 'report.pdf');
  expect(nativeReportFiles.hasPdf('report.pdf')).toBe(true);

  nativeReportFiles.deleteStoredPdfs();

  expect(nativeReportFiles.hasPdf('report.pdf')).toBe(false);
});

it('deletes the file of an interrupted print too', async () => {
  const { uri } = await printToFileAsync({ html: '<p>' });

  nativeReportFiles.deleteStoredPdfs();

  expect(new File(uri).exists).toBe(false);
});

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 192, height: 144 },
  ],
  [
    { width: 4800, height: 600 },
    { width: 480, height: 60 },
  ],
  [
    { width: 100, height: 40 },
    { width: 100, height: 40 },
  ],
])('resizes a logo of %j to %j', async (size, expectedSize) => {
  const context = mockPickedImage(size);

  await nativeReportFiles.pickLogo();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('returns the logo as a data URI', async () => {
  mockPickedImage({ width: 100, height: 40 });

  expect(await nativeReportFiles.pickLogo()).toBe('data:image/png;base64,bG9nbw==');
});

it('returns no logo when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeReportFiles.pickLogo()).toBeNull();
});
