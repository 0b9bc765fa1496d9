import { assessFindings, createSignalFinding } from '@/src/clinical/forced/findings';
import { buildReportHtml } from '@/src/modules/reports/document/build-report-html';
import type { ReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { html } from '@/src/shared/format/html';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildComparison, buildExactComparison } from '@/test/builders/bd-test-builder';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildSitToStandSamples, buildSpo2Trace } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildReportSnapshot } from '@/test/builders/report-snapshot-builder';
import {
  buildForcedDetails,
  buildMeasuredTrials,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';

function buildHtml(overrides?: Partial<ReportSnapshot>) {
  return buildReportHtml(buildReportSnapshot(overrides));
}

function buildPageTexts(overrides?: Partial<ReportSnapshot>) {
  const [, ...pages] = buildHtml(overrides).split('<section class="page">');
  return pages.map((page) => page.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
}

function buildReportText(overrides?: Partial<ReportSnapshot>) {
  return buildPageTexts(overrides).join(' ');
}

describe('the html tag', () => {
  it('escapes text', () => {
    expect(html`<p>${'<b> & "'}</p>`.markup).toBe('<p>&lt;b&gt; &amp; &quot;</p>');
  });

  it('escapes the text of a nested template once', () => {
    expect(html`${[html`<b>${'<'}</b>`, '>']}`.markup).toBe('<b>&lt;</b>&gt;');
  });

  it('prints 0, but not null, undefined or false', () => {
    expect(html`${[0, null, undefined, false]}`.markup).toBe('0');
  });
});

describe('a forced report', () => {
  const text = buildReportText();

  it.each([
    'Riverside Chest Clinic',
    'Marta Nowak Patient ID 40217 Date of birth 12 Aug 1968',
    'female · 57.8 y · 166 cm · 71 kg',
    'Device serial SPL-0001',
    'Reference set GLI-2012',
    'Mild obstruction',
    'FEV1 grade A · FVC grade A',
    'FVC L 3.12',
    'Trial investigator · licence PL-123456 Signature',
    'Page 1 of 1',
  ])('prints "%s"', (expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('uses the chosen units', () => {
    expect(buildReportText({ units: { ...DEFAULT_UNITS, volume: 'mL' } })).toContain('FVC mL 3120');
  });

  it('prints the height at the test, not the current height', () => {
    const patient = buildPatient({ heightCm: 167, heightConfirmedOn: '2026-12-01' });

    expect(buildReportText({ patient })).not.toContain('167 cm');
  });

  it('prints the algorithm version of the session, not that of the app', () => {
    const details = buildForcedDetails();
    details.session.algorithmVersion = 1;

    expect(buildReportText({ details })).toContain('Algorithm version 1');
  });

  it('prints the reason of the latest history entry', () => {
    const entry = { correctedAt: '2026-06-02T09:00:00.000Z', before: {}, after: {} };
    const corrections = [{ ...entry, kind: 'review' as const, reason: 'Leak in trial 2' }];

    expect(
      buildReportText({ details: buildForcedDetails({ session: { corrections } }) }),
    ).toContain('Leak in trial 2');
  });

  it('lists a rejected trial with its fault in words', () => {
    const [trial, ...otherTrials] = buildMeasuredTrials(1.78, 3.12);
    const coughFields = assessFindings([createSignalFinding('COUGH', 0.5)]);
    const trials = [{ ...trial, ...coughFields, accepted: false }, ...otherTrials];

    expect(buildReportText({ details: buildForcedDetails({ trials }) })).toMatch(
      /Trial 1 .* Rejected .* Cough in the first second Trial 2/,
    );
  });

  it('draws each accepted trial, and no rejected one, in both charts', () => {
    const [trial, ...acceptedTrials] = buildMeasuredTrials(1.78, 3.12, 5);
    const trials = [{ ...trial, accepted: false }, ...acceptedTrials];
    const gridPathCount = 2;

    expect(buildHtml({ details: buildForcedDetails({ trials }) }).match(/<path/g)).toHaveLength(
      8 + gridPathCount,
    );
  });
});

describe('a bronchodilator report', () => {
  const bdTest = { overrideReason: 'Had to leave', comment: 'Both sessions' };
  const text = buildReportText({
    comparison: buildExactComparison({}, { fev1L: 2.4 }, { bdTest, firstPostTrialMin: 8 }),
  });

  it.each([
    'Positive response',
    '+0.40 +13.3',
    'Salbutamol 400 µg',
    'Actual wait 8 min',
    'Had to leave',
    'Both sessions',
    'Pre-bronchodilator spirometry',
    'Post-bronchodilator spirometry',
  ])('prints "%s"', (expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('states that an open test is in progress', () => {
    const comparison = buildComparison({ postTrials: null });

    expect(buildReportText({ comparison })).toContain('This test is in progress');
  });
});

describe('every report', () => {
  const sitToStand = buildOximetryDetails({
    context: { protocol: 'sit_to_stand' },
    samples: buildSitToStandSamples(89),
  });

  it.each([
    ['Slow spirometry report', 'VC L 3.20', buildSlowDetails()],
    ['Peak flow report', 'PEF L/min 390', buildPeakFlowDetails()],
    ['Pulse oximetry report', '96% Mean', buildOximetryDetails()],
    ['Sit-to-stand oximetry report', 'from 96% to 89%', sitToStand],
  ])('titled "%s" prints "%s"', (title, expectedText, details) => {
    expect(buildReportText({ details })).toMatch(new RegExp(`${title}.*${expectedText}`));
  });

  it.each([
    ['forced', buildForcedDetails({ trials: [] })],
    ['slow', buildSlowDetails({ trials: [] })],
    ['peak flow', buildPeakFlowDetails({ trials: [] })],
    ['oximetry', buildOximetryDetails({ samples: buildSpo2Trace([60, null]) })],
  ])('prints no invalid value for a %s session without a result', (_type, details) => {
    expect(buildHtml({ details })).not.toMatch(/NaN|Infinity|undefined|null/);
  });

  it('escapes markup in every text that a user enters', () => {
    const markup = '"><script>';
    const reportHtml = buildHtml({
      patient: buildPatient({ firstName: markup, patientIdNo: markup, studyCode: markup }),
      clinician: buildClinician({
        clinicName: markup,
        clinicianName: markup,
        logoUri: markup,
        licenceNo: markup,
      }),
      comparison: buildComparison({
        bdTest: { drug: markup, overrideReason: markup, comment: markup },
      }),
    });

    expect(reportHtml).not.toContain('<script');
  });

  it('identifies the patient on each page', () => {
    const identity = expect.stringContaining('Marta Nowak · 12 Aug 1968 · ID 40217');

    expect(buildPageTexts({ comparison: buildComparison() })).toEqual([identity, identity]);
  });

  it('keeps each line of a comment that spans pages', () => {
    const details = buildPeakFlowDetails({ session: { comment: 'wheeze\n'.repeat(200) } });

    expect(buildReportText({ details }).match(/wheeze/g)).toHaveLength(200);
  });
});
