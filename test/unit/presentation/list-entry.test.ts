import { DEFAULT_UNITS } from '@/src/shared/format/units';
import {
  buildBdTestListEntry,
  buildSessionListEntry,
} from '@/src/shared/presentation/session/list-entry';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildSpo2Trace } from '@/test/builders/oximetry-builder';
import { buildSession } from '@/test/builders/session-builder';
import {
  buildForcedDetails,
  buildMeasuredTrials,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import { getValuesByLabel } from '@/test/unit/presentation/model-text';

const NOW = new Date('2026-06-01T09:30:00Z');

describe('the list entry of a session', () => {
  it.each([
    ['Forced', { FEV1: '1.78 L' }, buildForcedDetails()],
    ['Slow', { VC: '3.20 L' }, buildSlowDetails()],
    ['Peak flow', { PEF: '390 L/min' }, buildPeakFlowDetails()],
    [
      'Oximetry',
      { 'Mean SpO2': '95%', 'Min SpO2': '94%' },
      buildOximetryDetails({ samples: buildSpo2Trace([30, 94], [30, 96]) }),
    ],
    [
      'Oximetry',
      { 'Severe hypoxaemia': '< 70%', 'Below 90% for': '1\u00a0min' },
      buildOximetryDetails({ samples: buildSpo2Trace([60, 66]) }),
    ],
  ])('shows %s with %j', (expectedTitle, expectedValues, { session }) => {
    const { title, values } = buildSessionListEntry(session, DEFAULT_UNITS, NOW);

    expect([title, getValuesByLabel(values)]).toEqual([expectedTitle, expectedValues]);
  });

  it('marks a home test as unsupervised', () => {
    const session = buildSession({ location: 'home', isSupervised: false });

    expect(buildSessionListEntry(session, DEFAULT_UNITS, NOW).subtitle).toBe(
      'Today · home · unsupervised',
    );
  });
});

describe('the list entry of a bronchodilator test', () => {
  it('shows the verdict with the worse grade', () => {
    const { bdTest, pre, post } = buildBdPair({ postTrials: buildMeasuredTrials(2.2, 3.2, 2) });

    expect(buildBdTestListEntry(bdTest, pre.session, post!.session, NOW)).toMatchObject({
      grade: 'B',
      values: [{ value: 'Positive' }],
    });
  });

  it.each([
    ['2026-06-01T21:04:00Z', 'In progress'],
    ['2026-06-01T21:05:00Z', 'Incomplete'],
  ])('shows an open test dosed at 09:05 at %s as %s', (instant, expected) => {
    const { bdTest, pre } = buildBdPair({ postTrials: null });

    expect(buildBdTestListEntry(bdTest, pre.session, null, new Date(instant)).values[0].value).toBe(
      expected,
    );
  });
});
