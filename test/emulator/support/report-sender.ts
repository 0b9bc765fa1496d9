import { randomUUID } from 'node:crypto';

import { httpsCallable } from 'firebase/functions';

import { insertReport, requeueReport } from '@/src/modules/reports/reports-repository';
import { findSourceHash } from '@/src/modules/reports/source-hash';
import { pullChanges } from '@/src/modules/sync/pull-changes';
import { createTestAccount } from '@/test/emulator/support/accounts';
import { createPhone } from '@/test/emulator/support/phone';
import { createServerPatient, createServerSession } from '@/test/emulator/support/server-data';

export const RECIPIENT = 'gp@surgery.example';

/** A new account whose phone holds one synced session. */
export async function createReportSender({ emailVerified = true } = {}) {
  const account = await createTestAccount({ emailVerified });
  const phone = await createPhone(account);
  const { session } = await createServerSession(await createServerPatient(account.uid));
  await phone.pull();
  const sendReport = (reportId: string) =>
    httpsCallable(phone.firebase.functions, 'sendReport')({ reportId });

  return {
    account,
    phone,
    session,
    sendReport,

    /** Resolves with the id of the uploaded report. */
    async queueReport({
      sentTo = RECIPIENT,
      pdf = Buffer.from('%PDF-1.7'),
      sessionId = session.id,
      sourceHash = findSourceHash(phone.store.database, sessionId),
    } = {}) {
      const fields = { id: randomUUID(), sessionId, sentTo, sourceHash };
      phone.store.runTransaction((writer) =>
        insertReport(writer, { ...fields, pdfBase64: pdf.toString('base64') }),
      );
      await phone.upload();
      return fields.id;
    },

    async retryReport(reportId: string) {
      await pullChanges(phone.client, 'report');
      phone.store.runTransaction((writer) => requeueReport(writer, reportId));
      await phone.upload();
      await sendReport(reportId);
    },

    async pullReport(reportId: string) {
      await pullChanges(phone.client, 'report');
      return phone.findRecord('report', reportId);
    },
  };
}
