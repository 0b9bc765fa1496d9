import { readFileSync } from 'node:fs';

import { buildTable } from '@/functions/src/export/export-table';
import type { ExportedSession } from '@/functions/src/export/exported-session';
import { SESSION_COLUMNS } from '@/functions/src/export/session-columns';
import { TRIAL_COLUMNS } from '@/functions/src/export/trial-columns';
import type { SessionDetails } from '@/src/records/session-details';
import { buildBdPair, buildExactComparison } from '@/test/builders/bd-test-builder';
import { buildSitToStandSamples } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildOximetryDetails } from '@/test/builders/session-details-builder';

function buildRow(details: SessionDetails, overrides: Partial<ExportedSession> = {}) {
  const source = {
    ...details,
    patient: buildPatient(),
    bdTest: null,
    preResults: [],
    ...overrides,
  };
  const { columns, rows } = buildTable(SESSION_COLUMNS, [source]);
  return Object.fromEntries(columns.map((column, index) => [column, rows[0][index]]));
}

describe('a bronchodilator test', () => {
  it('has the change of acceptance check 6 in its post row', () => {
    const { bdTest, pre, post } = buildExactComparison({}, { fev1L: 2.4 });

    expect(buildRow(post!, { bdTest, preResults: pre.results })).toMatchObject({
      fev1_l: 2.4,
      fev1_predicted_l: expect.closeTo(3, 2),
      bd_fev1_change_l: 0.4,
      bd_fev1_change_pct_predicted: expect.closeTo(13.3, 1),
      bd_fev1_change_pct_baseline: 20,
      bd_verdict: 'positive',
    });
  });

  it('has the verdict in_progress while it is open', () => {
    const { bdTest, pre } = buildBdPair({ postTrials: null });

    expect(buildRow(pre, { bdTest }).bd_verdict).toBe('in_progress');
  });

  it('has no drug before the dose', () => {
    const { bdTest, pre } = buildBdPair({ postTrials: null, bdTest: { dosedAt: null } });

    expect(buildRow(pre, { bdTest })).toMatchObject({ bd_drug: null, bd_dose_mcg: null });
  });

  it('has no name, date of birth, email or free text', () => {
    const texts = { drug: 'Private', overrideReason: 'Private', comment: 'Private' };
    const { bdTest, pre } = buildBdPair({ bdTest: texts });
    const patient = buildPatient({ email: 'private@home.example' });
    const session = { ...pre.session, comment: 'Private' };

    const cells = Object.values(buildRow({ ...pre, session }, { bdTest, patient }));

    expect(cells.join()).not.toMatch(/private|Marta|Nowak|1968/i);
  });
});

describe('a sit-to-stand session', () => {
  it('has the baseline and nadir, and empty spirometry cells', () => {
    const details = buildOximetryDetails({
      context: { protocol: 'sit_to_stand' },
      samples: buildSitToStandSamples(89),
    });

    expect(buildRow(details)).toMatchObject({
      spo2_baseline_pct: 96,
      spo2_nadir_pct: 89,
      oxygen_flow_l_min: 0,
      fev1_l: null,
      plateau_waived: null,
    });
  });
});

describe('the data dictionary', () => {
  it('names every column but the reference values, which it defines by pattern', () => {
    const dictionary = readFileSync('docs/export.md', 'utf8');
    const columns = Object.keys({ ...SESSION_COLUMNS, ...TRIAL_COLUMNS });

    const missingColumns = columns
      .filter((column) => !/^[a-z\d]+_(predicted_|lln_|z$|pct_predicted$)/.test(column))
      .filter((column) => !dictionary.includes(`\`${column}\``));

    expect(missingColumns).toEqual([]);
  });
});
