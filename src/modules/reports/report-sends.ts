import type { Database } from '@/src/lib/database/database-driver';
import { getRecord } from '@/src/lib/database/record-rows';
import { listReports } from '@/src/modules/reports/reports-repository';
import { findSourceHash } from '@/src/modules/reports/source-hash';
import type { Report } from '@/src/records/report';

/** `unconfirmed`: the mail server may have accepted it. `blocked`: its PDF will never be sent. */
export type SendStatus = 'queued' | 'sent' | 'unconfirmed' | 'failed' | 'blocked';

export type ReportSend = {
  report: Report;
  status: SendStatus;
  /** The test or the patient's identity has changed since the PDF was made. */
  isOutdated: boolean;
};

function getSendStatus(report: Report, isOutdated: boolean): SendStatus {
  const { sendState, failureReason, sourceHash } = report;
  if (sendState === 'sent') return 'sent';
  if (sendState === 'failed' && failureReason === 'interrupted') return 'unconfirmed';
  return isOutdated || sourceHash === null ? 'blocked' : sendState;
}

/** The emails of the session's report, the latest request first. */
export function listReportSends(database: Database, sessionId: string): ReportSend[] {
  const reports = listReports(database, sessionId);
  if (reports.length === 0) return [];
  const currentHash = findSourceHash(database, sessionId);
  const { updatedAt } = getRecord(database, 'session', sessionId);
  return reports.map((report) => {
    const isOutdated =
      report.sourceHash === null
        ? updatedAt > report.requestedAt
        : report.sourceHash !== currentHash;
    return { report, status: getSendStatus(report, isOutdated), isOutdated };
  });
}

/** One report for each recipient who may hold an outdated PDF and has not been sent the current one. */
export function listOutdatedCopies(sends: ReportSend[]): Report[] {
  const currentRecipients = sends
    .filter(({ status, isOutdated }) => !isOutdated && (status === 'sent' || status === 'queued'))
    .map(({ report }) => report.sentTo);
  const copies = sends
    .filter(
      ({ status, isOutdated }) => isOutdated && (status === 'sent' || status === 'unconfirmed'),
    )
    .map(({ report }) => report)
    .filter(({ sentTo }) => !currentRecipients.includes(sentTo));
  return [...new Map(copies.map((report) => [report.sentTo, report])).values()];
}
