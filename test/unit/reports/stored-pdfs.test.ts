import { createPdfCache } from '@/src/modules/reports/pdf-cache';
import { MissingReportDataError } from '@/src/modules/reports/report-snapshot';
import { storeReportPdf } from '@/src/modules/reports/store-report-pdf';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { createFakeReportFiles } from '@/test/fakes/fake-report-files';
import { createReportStore } from '@/test/unit/reports/report-store';

async function createFixture(files = createFakeReportFiles()) {
  const store = await createReportStore();
  const pdfCache = createPdfCache(store, files);
  const stopCleanup = pdfCache.startCleanup();
  const storePdf = (sessionId = 'session-1') => storeReportPdf(store.database, pdfCache, sessionId);
  return { store, files, storePdf, stopCleanup };
}

async function createBdFixture() {
  const fixture = await createFixture();
  const { bdTest, pre, post } = buildBdPair();
  fixture.store.runTransaction((writer) => {
    writer.saveRecord('bdTest', bdTest);
    [pre, post!].forEach((details) => storeSessionDetails(writer, details));
  });
  return { ...fixture, preId: bdTest.preId, postId: bdTest.postId! };
}

describe('printing', () => {
  it('reuses the stored PDF while its data is unchanged', async () => {
    const { files, storePdf } = await createFixture();

    await storePdf();
    await storePdf();

    expect(files.printPdf).toHaveBeenCalledTimes(1);
  });

  it('replaces the PDF after the comment changes', async () => {
    const { store, files, storePdf } = await createFixture();
    await storePdf();
    store.runTransaction((writer) =>
      writer.updateRecord('session', 'session-1', { comment: 'Good effort' }),
    );

    const { fileName } = await storePdf();

    expect(files.storedPdfs.get(fileName)).toContain('Good effort');
  });

  it('prints again after the system has cleared the cache', async () => {
    const { files, storePdf } = await createFixture();
    await storePdf();
    files.storedPdfs.clear();

    await storePdf();

    expect(files.storedPdfs.size).toBe(1);
  });

  it('returns one PDF for both sessions of a bronchodilator test', async () => {
    const { storePdf, preId, postId } = await createBdFixture();

    expect(await storePdf(postId)).toEqual(await storePdf(preId));
  });

  it('refuses a bronchodilator test whose post session is not downloaded', async () => {
    const { store, storePdf, preId, postId } = await createBdFixture();
    store.runTransaction((writer) => writer.deleteLocalCopy('sessionResults', postId));

    await expect(storePdf(preId)).rejects.toThrow(MissingReportDataError);
  });
});

describe('cleanup', () => {
  it.each([
    ['patient', 'patient-1'],
    ['session', 'session-1'],
  ] as const)('deletes the PDF when its %s is deleted', async (recordType, recordId) => {
    const { store, files, storePdf } = await createFixture();
    await storePdf();

    store.runTransaction((writer) => writer.deleteLocalCopy(recordType, recordId));

    expect(files.storedPdfs.size).toBe(0);
  });

  it('deletes a PDF whose patient is deleted during printing', async () => {
    const { store, files, storePdf } = await createFixture();

    const printing = storePdf();
    store.runTransaction((writer) => writer.deleteRecord('patient', 'patient-1'));

    await expect(printing).rejects.toThrow('removed during printing');
    expect(files.storedPdfs.size).toBe(0);
  });

  it('deletes the PDFs at sign-out', async () => {
    const { files, storePdf, stopCleanup } = await createFixture();
    await storePdf();

    stopCleanup();

    expect(files.storedPdfs.size).toBe(0);
  });

  it('deletes the PDFs of an earlier launch', async () => {
    const files = createFakeReportFiles();
    files.storedPdfs.set('earlier.pdf', '%PDF-');

    await createFixture(files);

    expect(files.storedPdfs.size).toBe(0);
  });
});
