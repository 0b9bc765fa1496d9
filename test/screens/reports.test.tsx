import { act, screen } from '@testing-library/react-native';

import type { LocalStore } from '@/src/lib/database/local-store';
import { listReportSends } from '@/src/modules/reports/report-sends';
import { listReports } from '@/src/modules/reports/reports-repository';
import type { Report, ReportFailureReason } from '@/src/records/report';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildReport } from '@/test/builders/report-builder';
import { buildPeakFlowDetails } from '@/test/builders/session-details-builder';
import { FAKE_LOGO_URI } from '@/test/fakes/fake-report-files';
import { createSystemError } from '@/test/fakes/system-error';
import { advanceTime, pressButton, typeText, writeRecords } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { renderResult } from '@/test/screens/support/results';

const RECIPIENT = 'gp@surgery.example';
const FILE_NAME = 'Spirolume-report-session-1.pdf';
const details = buildPeakFlowDetails();
const sessionId = details.session.id;

async function emailReport(recipient = RECIPIENT) {
  await pressButton('Email report');
  await typeText('Recipient’s email', recipient);
  await pressButton('Send report');
  await advanceTime(10);
}

async function receiveOutcome(store: LocalStore, outcome: Partial<Report>) {
  const [report] = listReports(store.database, sessionId);
  await writeRecords(store, (writer) => writer.saveLocalCopy('report', { ...report, ...outcome }));
}

function receiveFailure(store: LocalStore, failureReason: ReportFailureReason) {
  return receiveOutcome(store, { sendState: 'failed', failureReason });
}

function renamePatient(store: LocalStore) {
  return writeRecords(store, (writer) =>
    writer.updateRecord('patient', 'patient-1', { lastName: 'Kowalska' }),
  );
}

describe('Export PDF', () => {
  it('opens the share sheet', async () => {
    const { services } = await renderResult(details);

    await pressButton('Export PDF');

    expect(services.reportFiles.sharePdf.mock.calls).toEqual([[FILE_NAME]]);
  });

  it('prints nothing while the comment is too long to save', async () => {
    const { services } = await renderResult(details);
    await typeText(/^Comment/, 'a'.repeat(2001));

    await pressButton('Export PDF');

    expect(screen.getByText(/The comment is not saved/)).toBeVisible();
    expect(services.reportFiles.storedPdfs.size).toBe(0);
  });

  it('shows a failed print', async () => {
    const { services } = await renderResult(details);
    services.reportFiles.printPdf.mockRejectedValue(createSystemError('ENOSPC'));

    await pressButton('Export PDF');

    expect(screen.getByText(/The PDF could not be exported/)).toBeVisible();
  });

  it('prints the saved PDF header', async () => {
    const { services, navigation } = await renderResult(details);
    await act(async () => navigation.navigate('ReportHeader'));
    await typeText('Clinic name (optional)', 'Poradnia Łódź');
    await typeText('Your name (optional)', 'Dr Anna Kowalska');
    await pressButton('Choose logo');
    await pressButton('Save');

    await pressButton('Export PDF');

    const pdf = services.reportFiles.storedPdfs.get(FILE_NAME);
    expect(pdf).toContain('Poradnia Łódź');
    expect(pdf).toContain('Dr Anna Kowalska');
    expect(pdf).toContain(FAKE_LOGO_URI);
  });
});

describe('Email report', () => {
  it('shows "will send when online" while offline', async () => {
    const { services } = await renderResult(details);
    await act(async () => services.network.setOnline(false));

    await emailReport();

    expect(screen.getByText('Offline · will send when online')).toBeVisible();
  });

  it('normalises the address', async () => {
    const { store } = await renderResult(details);

    await emailReport(' GP@Surgery.example ');

    expect(listReports(store.database, sessionId)).toMatchObject([{ sentTo: RECIPIENT }]);
  });

  it.each([',', '\n'])('refuses two addresses separated by %j', async (separator) => {
    await renderResult(details);

    await emailReport(`${RECIPIENT}${separator}other@surgery.example`);

    expect(screen.getByText('Enter one email address only.')).toBeVisible();
  });

  it('refuses an oversized PDF and keeps the address', async () => {
    const { services } = await renderResult(details);
    services.reportFiles.readPdfBase64.mockResolvedValue('A'.repeat(4_200_004));

    await emailReport();

    expect(screen.getByText(/larger than 3 MB/)).toBeVisible();
    expect(screen.getByDisplayValue(RECIPIENT)).toBeVisible();
  });

  it('states the daily limit when the server refuses for it', async () => {
    const { store } = await renderResult(details);
    await emailReport();

    await receiveFailure(store, 'daily_limit');

    expect(screen.getByText(/limit of 100 emailed reports a day/)).toBeVisible();
  });

  it('queues a failed email again on Retry', async () => {
    const { store } = await renderResult(details);
    await emailReport();
    await receiveFailure(store, 'mail_unavailable');

    await pressButton(`Retry sending to ${RECIPIENT}`);

    expect(screen.getByText('Queued')).toBeVisible();
  });

  it('states that an interrupted email may have been delivered', async () => {
    const { store } = await renderResult(details);
    await emailReport();

    await receiveFailure(store, 'interrupted');

    expect(screen.getByText(/it may have been delivered/)).toBeVisible();
  });

  it('removes a queued email while the phone is online and the server unreachable', async () => {
    const { store } = await renderResult(details);
    await emailReport();

    await pressButton(`Remove the email to ${RECIPIENT}`);
    await pressButton('Remove email');

    expect(listReports(store.database, sessionId)).toEqual([]);
  });

  it('fills in a recent recipient', async () => {
    const { store } = await renderResult(details);
    await emailReport();
    await receiveOutcome(store, { sendState: 'sent' });

    await pressButton('Email report');
    await pressButton(RECIPIENT);

    expect(screen.getByLabelText('Recipient’s email')).toHaveDisplayValue(RECIPIENT);
  });
});

describe('a failed email', () => {
  function openPatientList() {
    return renderApp({
      seed(writer) {
        writer.saveLocalCopy('patient', buildPatient());
        writer.saveLocalCopy('session', details.session);
        writer.saveLocalCopy('report', buildReport({ sentTo: RECIPIENT, sendState: 'failed' }));
      },
    });
  }

  it('is marked on its session row', async () => {
    await openPatientList();

    await pressButton(/Marta Nowak/);

    expect(screen.getByRole('button', { name: /Peak flow/ })).toHaveTextContent(/Email failed/);
  });

  it('is listed under Sync problems', async () => {
    await openPatientList();

    await pressButton('Review');

    expect(screen.getByRole('button', { name: /gp@surgery.example/ })).toBeVisible();
  });
});

describe('an outdated PDF', () => {
  it('has no Retry', async () => {
    const { store } = await renderResult(details);
    await emailReport();
    await receiveFailure(store, 'mail_unavailable');

    await renamePatient(store);

    expect(screen.getByText(/changed after this PDF was made/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Retry sending/ })).toBeNull();
  });

  it('is replaced in the queue by the current one', async () => {
    const { store } = await renderResult(details);
    await emailReport();
    await renamePatient(store);

    await pressButton(/^Email the current report/);
    await pressButton('Send report');
    await advanceTime(10);

    expect(listReportSends(store.database, sessionId)).toMatchObject([
      { status: 'queued', report: { sentTo: RECIPIENT } },
    ]);
  });

  it('does not prefill its recipient after a move', async () => {
    const { store } = await renderResult(details);
    await emailReport();
    const move = { correctedAt: new Date().toISOString(), reason: null, before: {}, after: {} };
    await writeRecords(store, (writer) =>
      writer.updateRecord('session', sessionId, { corrections: [{ ...move, kind: 'move' }] }),
    );

    await pressButton(/^Email the current report/);

    expect(screen.getByLabelText('Recipient’s email')).toHaveDisplayValue('');
  });

  it('has its recipient named on the result once it has been sent', async () => {
    const { store } = await renderResult(details);
    await emailReport();
    await receiveOutcome(store, { sendState: 'sent' });

    await renamePatient(store);

    expect(screen.getByText(/gp@surgery.example has the earlier version/)).toBeVisible();
  });
});
