import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';

import { waitForText } from '@/scripts/screenshots/actions';
import { capturePanelPage, captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { buildPairedTest } from '@/test/builders/bd-test-builder';
import { buildMeasuredTrials } from '@/test/builders/session-details-builder';
import { buildMeasuredTrial } from '@/test/builders/trial-builder';
import { pressButton } from '@/test/e2e/support/account';
import { exportPdf } from '@/test/e2e/support/download';
import { signInToPanel } from '@/test/e2e/support/panel';
import { openPatient } from '@/test/e2e/support/patients';
import { signInOnPhone } from '@/test/e2e/support/phone-and-panel';
import { createTestAccount } from '@/test/emulator/support/accounts';
import { createServerPatient } from '@/test/emulator/support/server-data';
import { writeServerTest } from '@/test/emulator/support/server-tests';

const PDF_DIRECTORY = 'output/screenshots/pdf';

const COMPARISONS = [
  {
    name: 'responder',
    preTrials: buildMeasuredTrials(1.78, 3.12),
    postTrials: buildMeasuredTrials(2.3, 3.24),
  },
  {
    name: 'non-responder',
    preTrials: buildMeasuredTrials(1.42, 2.8),
    postTrials: buildMeasuredTrials(1.5, 2.85),
  },
  {
    name: 'child',
    details: { dob: '2017-03-01', heightCm: 134, weightKg: 29 },
    preTrials: buildMeasuredTrials(1.3, 1.9),
    postTrials: buildMeasuredTrials(1.47, 1.95),
  },
  {
    name: 'short-post-blows',
    preTrials: buildMeasuredTrials(2, 3.5),
    postTrials: Array(3).fill(
      buildMeasuredTrial({ fev1L: 2.1, fvcL: 3.5, fault: 'EARLY_TERMINATION' }),
    ),
  },
];

for (const { name, details, ...trials } of COMPARISONS) {
  test(`the comparison and report: ${name}`, async ({ page }) => {
    const account = await createTestAccount();
    const patient = await createServerPatient(account.uid, details);
    const pair = buildPairedTest({ patient, bdTest: { id: randomUUID() }, ...trials });
    await writeServerTest(pair);

    await signInOnPhone(page, account);
    await openPatient(page);
    await pressButton(page, /Bronchodilator/);
    await waitForText(page, 'Post z');
    await captureScreen(page, `comparison-${name}`);
    await mkdir(PDF_DIRECTORY, { recursive: true });
    await writeFile(`${PDF_DIRECTORY}/comparison-${name}.pdf`, await exportPdf(page));

    await signInToPanel(page, account, `/sessions/${pair.sessions[0].session.id}`);
    await waitForText(page, 'Post z');
    await capturePanelPage(page, `panel-comparison-${name}`);
  });
}
