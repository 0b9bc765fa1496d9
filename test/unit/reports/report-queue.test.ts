import type { LocalStore } from '@/src/lib/database/local-store';
import { deleteOutboxEntry } from '@/src/lib/database/outbox-entries';
import { getRecord } from '@/src/lib/database/record-rows';
import { reportChunks } from '@/src/lib/database/tables';
import { createNetworkMonitor } from '@/src/lib/network/network-monitor';
import { startReportDispatcher } from '@/src/modules/reports/report-dispatcher';
import {
  insertReport,
  ReportSizeError,
  requeueReport,
} from '@/src/modules/reports/reports-repository';
import { createSystemError } from '@/test/fakes/system-error';
import { createReportStore } from '@/test/unit/reports/report-store';

const reportId = 'report-1';

let store: LocalStore;

function queueReport(pdfBase64 = 'JVBERi0=') {
  const fields = {
    id: reportId,
    sessionId: 'session-1',
    sentTo: 'gp@surgery.example',
    sourceHash: null,
    pdfBase64,
  };
  store.runTransaction((writer) => insertReport(writer, fields));
}

function acknowledgeUpload() {
  store.runTransaction((writer) => {
    deleteOutboxEntry(writer.database, { recordType: 'report', recordId: reportId });
  });
}

function getReport() {
  return getRecord(store.database, 'report', reportId);
}

function receiveState(sendState: 'sent' | 'failed') {
  store.runTransaction((writer) => writer.saveLocalCopy('report', { ...getReport(), sendState }));
}

function startDispatcher(network = createNetworkMonitor()) {
  const sendReport = jest.fn(async () => {});
  startReportDispatcher({ store, network, sendReport });
  return sendReport;
}

beforeEach(async () => {
  store = await createReportStore();
  jest.useFakeTimers({ now: new Date('2026-06-01T10:00:00.000Z') });
});

afterEach(() => jest.useRealTimers());

describe('a queued report', () => {
  it('is split into chunks of at most 700,000 characters', () => {
    queueReport('A'.repeat(1_400_004));

    const chunks = store.database.select().from(reportChunks).all();
    expect(chunks.map(({ record }) => record.data.length)).toEqual([700_000, 700_000, 4]);
  });

  it('is refused when it needs more than 6 chunks', () => {
    expect(() => queueReport('A'.repeat(4_200_004))).toThrow(ReportSizeError);
  });

  it('gets a later requestedAt on retry although the clock was set back', () => {
    queueReport();
    receiveState('failed');
    jest.setSystemTime(new Date('2026-06-01T09:00:00.000Z'));

    store.runTransaction((writer) => requeueReport(writer, reportId));

    expect(getReport().requestedAt).toBe('2026-06-01T10:00:00.001Z');
  });
});

describe('the dispatcher', () => {
  it('does not call sendReport before the upload', () => {
    const sendReport = startDispatcher();

    queueReport();

    expect(sendReport).not.toHaveBeenCalled();
  });

  it('calls sendReport at launch for a report that was uploaded earlier', () => {
    queueReport();
    acknowledgeUpload();

    expect(startDispatcher().mock.calls).toEqual([[{ reportId }]]);
  });

  it('waits for the network', () => {
    const network = createNetworkMonitor();
    network.setOnline(false);
    queueReport();
    acknowledgeUpload();
    const sendReport = startDispatcher(network);
    expect(sendReport).not.toHaveBeenCalled();

    network.setOnline(true);

    expect(sendReport).toHaveBeenCalledTimes(1);
  });

  it('repeats a failed call after 30 s', async () => {
    const sendReport = startDispatcher().mockRejectedValueOnce(createSystemError('unavailable'));
    queueReport();
    acknowledgeUpload();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(sendReport).toHaveBeenCalledTimes(2);
  });

  it('stops calling once the report is sent', async () => {
    const sendReport = startDispatcher();
    queueReport();
    acknowledgeUpload();
    receiveState('sent');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(sendReport).toHaveBeenCalledTimes(1);
  });
});
