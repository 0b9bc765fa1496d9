import { randomBytes, randomUUID } from 'node:crypto';

import {
  DISCONNECTING_DOMAIN,
  REFUSED_DOMAIN,
  startMailCatcher,
  type MailCatcher,
} from '@/dev/mail/mail-catcher';
import { runScheduledFunction } from '@/dev/scheduler/run-scheduled-function';
import { auth, firestore } from '@/functions/src/firebase-admin';
import { sendQueuedMail } from '@/functions/src/mail/send-queued-mail';
import { insertSupportRequest } from '@/src/modules/support/support-repository';
import { downloadSession } from '@/src/modules/sync/download-session';
import { storeBdTest } from '@/test/builders/stored-bd-test';
import { closeConnections } from '@/test/emulator/support/accounts';
import { correctDetails, editRecord } from '@/test/emulator/support/phone-actions';
import { createReportSender, RECIPIENT } from '@/test/emulator/support/report-sender';
import { createServerPatient, readServerDocument } from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';

let catcher: MailCatcher;
let sender: Awaited<ReturnType<typeof createReportSender>>;

function listMessages() {
  return catcher.messages.filter(({ mail }) => mail.replyTo?.text === sender.account.email);
}

async function emailReport(options?: Parameters<typeof sender.queueReport>[0]) {
  const reportId = await sender.queueReport(options);
  await sender.sendReport(reportId);
  return (await sender.pullReport(reportId))!;
}

async function setSendCount(collection: string, sendCount: number, date = new Date()) {
  const ownerId = sender.account.uid;
  const utcDate = date.toISOString().slice(0, 10);
  await firestore.doc(`mailQuotas/${ownerId}-${collection}`).set({ ownerId, utcDate, sendCount });
}

function runSchedule() {
  return runScheduledFunction(sendQueuedMail);
}

beforeAll(async () => {
  catcher = await startMailCatcher();
});

beforeEach(async () => {
  sender = await createReportSender();
});

afterAll(() => Promise.all([catcher.close(), closeConnections()]));

describe('sendReport', () => {
  it('mails one recipient and sets the report to sent', async () => {
    expect(await emailReport()).toMatchObject({ sendState: 'sent' });
    expect(listMessages()).toMatchObject([{ recipients: [RECIPIENT] }]);
  });

  it('derives neither the subject nor the file name from pdfPath', async () => {
    const reportId = await sender.queueReport();
    await firestore.doc(`reports/${reportId}`).update({ pdfPath: 'Marta-Nowak.pdf' });

    await sender.sendReport(reportId);

    const { subject, attachments } = listMessages()[0].mail;
    expect(subject).toBe('Spirolume test report');
    expect(attachments[0].filename).toMatch(/^Spirolume-report-[\da-f]{12}\.pdf$/);
  });

  it('acceptance check 9: fails while mail is down, and Retry delivers the same PDF', async () => {
    const pdf = Buffer.concat([Buffer.from('%PDF-'), randomBytes(600_000)]);
    catcher.failingSenders.add(sender.account.email);
    const report = await emailReport({ pdf });
    expect(report).toMatchObject({ sendState: 'failed', failureReason: 'mail_unavailable' });
    catcher.failingSenders.clear();

    await sender.retryReport(report.id);

    expect(listMessages().map(({ mail }) => mail.attachments[0].content.equals(pdf))).toEqual([
      true,
    ]);
  });

  it('sends a PDF that was made after offline edits', async () => {
    const { phone, session } = sender;
    await downloadSession(phone.client, session.id);
    editRecord(phone, 'patient', session.patientId, { lastName: 'Żółć' });
    editRecord(phone, 'session', session.id, { comment: 'Good effort 👍 ' });
    correctDetails(phone, session.id, { heightCm: 168 });

    expect(await emailReport()).toMatchObject({ sendState: 'sent' });
  });

  it('sends the PDF of a bronchodilator test', async () => {
    const { phone, session } = sender;
    const patient = phone.findRecord('patient', session.patientId)!;
    const { bdTest } = phone.store.runTransaction((writer) =>
      storeBdTest(writer, { patient, bdTest: { id: randomUUID() } }),
    );

    expect(await emailReport({ sessionId: bdTest.preId })).toMatchObject({ sendState: 'sent' });
  });

  it('sends one message for concurrent and repeated calls', async () => {
    const reportId = await sender.queueReport();

    await Promise.all([sender.sendReport(reportId), sender.sendReport(reportId)]);
    await sender.sendReport(reportId);

    expect(listMessages()).toHaveLength(1);
  });

  it('deletes the PDF from the server once it is sent', async () => {
    const { id } = await emailReport();

    expect((await firestore.collection(`reports/${id}/chunks`).get()).size).toBe(0);
  });

  it("refuses another clinician's report id", async () => {
    const reportId = await sender.queueReport();
    const otherSender = await createReportSender();

    await expect(otherSender.sendReport(reportId)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  it.each(['report/chunks/0', '__x__'])('refuses the report id "%s"', async (reportId) => {
    await expect(sender.sendReport(reportId)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  it('fails the report of an unverified sender', async () => {
    sender = await createReportSender({ emailVerified: false });

    expect(await emailReport()).toMatchObject({ failureReason: 'unverified_sender' });
  });

  it.each([
    ['recipient_refused', { sentTo: `gp@${REFUSED_DOMAIN}` }],
    ['interrupted', { sentTo: `gp@${DISCONNECTING_DOMAIN}` }],
    ['invalid_pdf', { pdf: Buffer.from('Plain text') }],
  ])('fails with %s', async (failureReason, options) => {
    expect(await emailReport(options)).toMatchObject({ sendState: 'failed', failureReason });
  });

  it('refuses the 101st report of a day, although the 100th was deleted', async () => {
    await setSendCount('reports', 99);
    const { id, sendState } = await emailReport();
    expect(sendState).toBe('sent');
    sender.phone.store.runTransaction((writer) => writer.deleteRecord('report', id));

    expect(await emailReport()).toMatchObject({ failureReason: 'daily_limit' });
  });

  it('ignores the count of an earlier day', async () => {
    await setSendCount('reports', 100, new Date('2026-01-05'));

    expect(await emailReport()).toMatchObject({ sendState: 'sent' });
  });
});

describe('an outdated PDF', () => {
  async function expectRefusal(reportId: string, failureReason = 'outdated') {
    expect(await sender.pullReport(reportId)).toMatchObject({ sendState: 'failed', failureReason });
    expect(listMessages()).toEqual([]);
  }

  it('is not sent after another device has moved its session', async () => {
    const { id: patientId } = await createServerPatient(sender.account.uid);
    await firestore.doc(`sessions/${sender.session.id}`).update({ patientId });

    const { id } = await emailReport();

    await expectRefusal(id);
  });

  it("is not sent by a Retry after an edit of the patient's name", async () => {
    catcher.failingSenders.add(sender.account.email);
    const { id } = await emailReport();
    catcher.failingSenders.clear();
    await firestore.doc(`patients/${sender.session.patientId}`).update({ lastName: 'Kowalska' });

    await sender.retryReport(id);

    await expectRefusal(id);
  });

  it('is not sent by the schedule after an edit of the comment', async () => {
    const reportId = await sender.queueReport();
    await firestore.doc(`sessions/${sender.session.id}`).update({ comment: 'Poor effort' });

    await runSchedule();

    await expectRefusal(reportId);
  });

  it('is deleted from the server', async () => {
    const { id } = await emailReport({ sourceHash: '0'.repeat(64) });

    expect((await firestore.collection(`reports/${id}/chunks`).get()).size).toBe(0);
  });

  it('is assumed for a report that 1.0.0 queued', async () => {
    const { id } = await emailReport({ sourceHash: null });

    await expectRefusal(id, 'invalid_pdf');
  });
});

describe('sendQueuedMail', () => {
  it('fails a malformed report and sends the next one', async () => {
    const malformedId = await sender.queueReport();
    await firestore
      .doc(`reports/${malformedId}`)
      .update({ requestedAt: '2026-02-30T09:00:00.000Z' });
    await sender.queueReport();

    await runSchedule();

    expect((await readServerDocument(`reports/${malformedId}`))?.sendState).toBe('failed');
    expect(listMessages()).toHaveLength(1);
  });

  it('removes the report of a deleted user from the queue', async () => {
    const reportId = await sender.queueReport();
    await auth.deleteUser(sender.account.uid);

    await runSchedule();

    expect((await readServerDocument(`reports/${reportId}`))?.sendState).toBe('failed');
  });

  it('sends a report whose phone never called sendReport', async () => {
    await sender.queueReport();

    await runSchedule();

    expect(listMessages()).toHaveLength(1);
  });

  it('writes no quota for a deleted account', async () => {
    await sender.queueReport();
    await auth.deleteUser(sender.account.uid);

    await runSchedule();

    expect(await readServerDocument(`mailQuotas/${sender.account.uid}-reports`)).toBeUndefined();
  });

  it('fails a report whose send crashed, without sending it again', async () => {
    const reportId = await sender.queueReport();
    await firestore.doc(`reports/${reportId}`).update({ leaseExpiresAtMs: Date.now() - 1 });

    await runSchedule();

    expect(await sender.pullReport(reportId)).toMatchObject({ failureReason: 'interrupted' });
    expect(listMessages()).toEqual([]);
  });
});

describe('sendSupportRequest', () => {
  /** Resolves with the server's document after the first attempt to mail it. */
  async function submitRequest(subject = 'Pairing', errorLog: string | null = null) {
    const fields = { id: randomUUID(), ownerId: sender.account.uid, subject, message: 'No device' };
    sender.phone.store.runTransaction((writer) =>
      insertSupportRequest(writer, { ...fields, errorLog }),
    );
    await sender.phone.upload();
    return waitUntil(async () => {
      const data = await readServerDocument(`supportRequests/${fields.id}`);
      return data?.countedOn !== undefined && !data.leaseExpiresAtMs && data;
    });
  }

  it('mails the message to the support mailbox', async () => {
    expect(await submitRequest()).toMatchObject({ sendState: 'sent' });
    expect(listMessages()).toMatchObject([
      {
        recipients: ['support@spirolume.example'],
        mail: { text: expect.stringContaining('No device') },
      },
    ]);
  });

  it('attaches the error log', async () => {
    await submitRequest('Pairing', 'sync.pull unavailable');

    const [{ filename, content }] = listMessages()[0].mail.attachments;
    expect([filename, content.toString()]).toEqual(['error-log.txt', 'sync.pull unavailable']);
  });

  it('keeps a subject with a line break in one header', async () => {
    await submitRequest('Help\r\nBcc: other@clinic.example');

    expect(listMessages()[0].mail.subject).toBe(
      'Spirolume support: Help Bcc: other@clinic.example',
    );
  });

  it('is retried by the schedule after a mail outage', async () => {
    catcher.failingSenders.add(sender.account.email);
    expect(await submitRequest()).toMatchObject({ sendState: 'queued' });
    catcher.failingSenders.clear();

    await runSchedule();

    expect(listMessages()).toHaveLength(1);
  });

  it('is refused after a week of failed attempts', async () => {
    catcher.failingSenders.add(sender.account.email);
    const { id } = await submitRequest();
    await firestore.doc(`supportRequests/${id}`).update({ failureCount: 7 * 24 * 12 });

    await runSchedule();

    expect((await readServerDocument(`supportRequests/${id}`))?.sendState).toBe('refused');
  });

  it('refuses the eleventh request of a day', async () => {
    await setSendCount('supportRequests', 10);

    expect(await submitRequest()).toMatchObject({ sendState: 'refused' });
  });
});
