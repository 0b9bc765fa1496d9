import { act, screen } from '@testing-library/react-native';

import type { LocalStore } from '@/src/lib/database/local-store';
import { listReports } from '@/src/modules/reports/reports-repository';
import type { ReportFailureReason } from '@/src/records/report';
import { buildPeakFlowDetails } from '@/test/builders/session-details-builder';
import { FAKE_LOGO_URI } from '@/test/fakes/fake-report-files';
import { createSystemError } from '@/test/fakes/system-error';
import {
  advanceTime,
  pressButton,
  pressButtonTwice,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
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

async function receiveFailure(store: LocalStore, failureReason: ReportFailureReason) {
  const [report] = listReports(store.database, sessionId);
  await writeRecords(store, (writer) =>
    writer.saveLocalCopy('report', { ...report, sendState: 'failed', failureReason }),
  );
}

describe('Export PDF', () => {
  it('opens the share sheet once after a double tap', async () => {
    const { services } = await renderResult(details);

    await pressButtonTwice('Export PDF');

    expect(services.reportFiles.sharePdf.mock.calls).toEqual([[FILE_NAME]]);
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

  it('queues one email after a double tap', async () => {
    const { store } = await renderResult(details);
    await pressButton('Email report');
    await typeText('Recipient’s email', ' GP@Surgery.example ');

    await pressButtonTwice('Send report');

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

  it('offers no Retry for a PDF made before a correction', async () => {
    const { store } = await renderResult(details);
    await emailReport();
    await receiveFailure(store, 'mail_unavailable');

    const corrections = [
      {
        correctedAt: new Date(Date.now() + 1).toISOString(),
        kind: 'move',
        reason: null,
        before: {},
        after: {},
      },
    ];
    await writeRecords(store, (writer) =>
      writer.updateRecord('session', sessionId, { corrections }),
    );

    expect(screen.getByText(/made before the test was corrected/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Retry sending/ })).toBeNull();
  });

  it('removes an email that is waiting offline', async () => {
    const { store, services } = await renderResult(details);
    await act(async () => services.network.setOnline(false));
    await emailReport();

    await pressButton(`Remove the email to ${RECIPIENT}`);

    expect(listReports(store.database, sessionId)).toEqual([]);
  });
});
