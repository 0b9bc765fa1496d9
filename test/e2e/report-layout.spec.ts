import { expect, test, type Browser } from '@playwright/test';

import { renderPdf } from '@/dev/pdf/render-pdf';
import { assessFindings, createSignalFinding } from '@/src/clinical/forced/findings';
import { compareWithEarlierTests } from '@/src/clinical/trend/compare-tests';
import { buildReportHtml } from '@/src/modules/reports/document/build-report-html';
import type { ReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { buildComparison } from '@/test/builders/bd-test-builder';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildReportSnapshot } from '@/test/builders/report-snapshot-builder';
import {
  buildForcedDetails,
  buildMeasuredTrials,
  buildOximetryDetails,
} from '@/test/builders/session-details-builder';
import { readPdf } from '@/test/e2e/support/pdf';

async function printPageTexts(browser: Browser, overrides: Partial<ReportSnapshot>) {
  const pdf = await renderPdf(browser, buildReportHtml(buildReportSnapshot(overrides)));
  return (await readPdf(pdf)).pageTexts;
}

function buildFaultyTrials() {
  const findings = (['BEV', 'COUGH', 'LEAK'] as const).map((code) =>
    createSignalFinding(code, 0.5),
  );
  return buildMeasuredTrials(1.78, 3.12, 8).map((trial, index) =>
    index < 5 ? { ...trial, ...assessFindings(findings) } : trial,
  );
}

const LONG_REPORTS: Record<string, () => Partial<ReportSnapshot>> = {
  '16 trials with error codes': () => ({
    comparison: buildComparison({
      preTrials: buildFaultyTrials(),
      postTrials: buildFaultyTrials(),
    }),
  }),
  'long names and 8 trials': () => ({
    patient: buildPatient({
      firstName: 'W'.repeat(80),
      lastName: 'ΠΑΠΑΔΟΠΟΥΛΟΥ '.repeat(6).trim(),
    }),
    clinician: buildClinician({ clinicName: 'PORADNIA CHORÓB PŁUC '.repeat(5) }),
    details: buildForcedDetails({ trials: buildFaultyTrials() }),
  }),
  'a comment of 150 lines': () => ({
    details: buildForcedDetails({ session: { comment: 'Wheeze\n'.repeat(150) } }),
  }),
  'a Chinese comment of 700 characters': () => ({
    details: buildForcedDetails({
      trials: buildFaultyTrials(),
      session: { comment: '患者咳嗽加重建议复查'.repeat(70) },
    }),
  }),
  'a long comment in capitals': () => ({
    details: buildOximetryDetails({ session: { comment: 'COLD HANDS, POOR TRACE. '.repeat(83) } }),
  }),
};

for (const [name, buildOverrides] of Object.entries(LONG_REPORTS)) {
  test(`no page overflows its sheet with ${name}`, async ({ browser }) => {
    const pageTexts = await printPageTexts(browser, buildOverrides());

    pageTexts.forEach((pageText, pageIndex) => {
      expect(pageText).toContain('ID 40217');
      expect(pageText).toContain(`Page ${pageIndex + 1} of ${pageTexts.length}`);
    });
  });
}

test('Polish and Greek names and markup print as text', async ({ browser }) => {
  const [pageText] = await printPageTexts(browser, {
    patient: buildPatient({ firstName: 'Żaneta <b>Łucja</b>', lastName: 'Παπαδοπούλου' }),
  });

  expect(pageText).toContain('Żaneta <b>Łucja</b> Παπαδοπούλου');
});

test('a forced report with 8 trials, changes, a history and a comment has one page', async ({
  browser,
}) => {
  const entry = {
    correctedAt: '2026-06-02T09:00:00.000Z',
    before: { fev1L: 1.9 },
    after: { fev1L: 1.78 },
  };
  const details = buildForcedDetails({
    trials: buildMeasuredTrials(1.78, 3.12, 8),
    session: {
      calibrationState: 'overdue',
      comment: 'Good effort after coaching.',
      corrections: [{ ...entry, kind: 'review', reason: 'Leak in trial 4' }],
    },
  });
  const earlierSessions = ['2026-02-01', '2025-06-01'].map(
    (id) => buildForcedDetails({ session: { id, startedAt: `${id}T09:00:00.000Z` } }).session,
  );
  const changes = compareWithEarlierTests([details.session], {
    diagnoses: ['ipf'],
    sessions: earlierSessions,
    refSet: 'GLI',
  });

  const pageTexts = await printPageTexts(browser, { details, changes });

  expect(pageTexts).toEqual([expect.stringContaining('FVC since 1 Jun 2025')]);
});

test('an Arabic name does not reorder the date in the identity line', async ({ browser }) => {
  const patient = buildPatient({ firstName: 'محمد', lastName: 'الأحمد', dob: '1975-11-03' });

  const [pageText] = await printPageTexts(browser, {
    patient,
    details: buildForcedDetails({ patient }),
  });

  expect(pageText).toContain('· 3 Nov 1975 · ID 40217');
});
