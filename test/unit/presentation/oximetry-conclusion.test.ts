import fc from 'fast-check';

import type { OximetryContext } from '@/src/records/oximetry';
import { EMPTY_SUMMARY, type Session } from '@/src/records/session';
import { buildOximetryListValues } from '@/src/shared/presentation/oximetry/oximetry-conclusion';
import { presentOximetry } from '@/src/shared/presentation/oximetry/present-oximetry';
import {
  buildOximetrySamples,
  buildSpo2Trace,
  type Spo2Segment,
} from '@/test/builders/oximetry-builder';
import { buildOximetryDetails } from '@/test/builders/session-details-builder';

function buildDetails(protocol: OximetryContext['protocol'], ...segments: Spo2Segment[]) {
  return buildOximetryDetails({ context: { protocol }, samples: buildSpo2Trace(...segments) });
}

function formatRow(session: Session) {
  return buildOximetryListValues(session)
    .map(({ label, value }) => `${label} ${value}`.trim())
    .join(', ');
}

describe.each([
  {
    recording: '28 s at 75%, then no signal',
    details: buildDetails('spot_check', [28, 75], [32, null]),
    title: 'Low SpO2: 75%',
    row: 'Low SpO2 75%, Below 90% for 28\u00a0s',
  },
  {
    recording: '10 s at 75%, then a stop',
    details: buildDetails('spot_check', [10, 75]),
    title: 'Low SpO2: 75%',
    row: 'Low SpO2 75%, Below 90% for 10\u00a0s',
  },
  {
    recording: '8 s at 72% in a normal check',
    details: buildDetails('spot_check', [60, 97], [8, 72], [52, 97]),
    title: 'Low SpO2: 72%',
    row: 'Low SpO2 72%, Below 90% for 8\u00a0s',
  },
  {
    recording: 'a fall to 80% with no signal after 5 s of recovery',
    details: buildDetails('sit_to_stand', [60, 96], [35, 80], [115, null]),
    title: 'Desaturation on exertion',
    row: 'Desaturation 96% to 80%, Below 90% for 35\u00a0s',
  },
  {
    recording: 'no signal for 29 s of exercise and 59 s of recovery',
    details: buildDetails('sit_to_stand', [61, 96], [88, null], [61, 96]),
    title: 'Sit-to-stand inconclusive',
    row: 'Inconclusive, Min SpO2 96%',
  },
  {
    recording: 'a heart rate of 30',
    details: buildOximetryDetails({ samples: buildOximetrySamples(60, { heartRateBpm: 30 }) }),
    title: 'Low heart rate: 30 bpm',
    row: 'Low heart rate 30 bpm, SpO2 96%, Min SpO2 96%',
  },
  {
    recording: '85% with a heart rate of 140',
    details: buildOximetryDetails({
      samples: buildOximetrySamples(60, { spo2Percent: 85, heartRateBpm: 140 }),
    }),
    title: 'Low SpO2: 85%',
    row: 'Low SpO2 85%, Below 90% for 1\u00a0min, High heart rate 140 bpm',
  },
  {
    recording: '75% without a heart rate',
    details: buildOximetryDetails({
      samples: buildOximetrySamples(30, { spo2Percent: 75, heartRateBpm: null }),
    }),
    title: 'Low SpO2: 75%',
    row: 'Low SpO2 75%, Below 90% for 30\u00a0s',
  },
  {
    recording: '40 s at 66% and 20 s at 96%',
    details: buildDetails('spot_check', [40, 66], [20, 96]),
    title: 'Severe hypoxaemia',
    row: 'Severe hypoxaemia < 70%, Below 90% for 40\u00a0s',
  },
])('$recording', ({ details, title, row }) => {
  it('has its finding as the title', () => {
    expect(presentOximetry(details).headline.title).toBe(title);
  });

  it('has its finding first in the history row', () => {
    expect(formatRow(details.session)).toBe(row);
  });
});

it('does not advise warming the hand after a low reading', () => {
  const { headline } = presentOximetry(buildDetails('spot_check', [28, 75], [32, null]));

  expect(headline.sentences).toEqual([
    'SpO2 was below 90% with a good signal for 28\u00a0s; the lowest value was 75%.',
    'Too little was recorded for a mean.',
  ]);
});

it('states 5 s of good signal below the limit in the headline of any recording', () => {
  const segments = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 35 }), fc.option(fc.integer({ min: 68, max: 101 }))),
    { maxLength: 4 },
  );
  const lowRuns = fc.oneof(
    fc.tuple(fc.constant('94-98' as const), fc.integer({ min: 60, max: 89 })),
    fc.tuple(fc.constant('88-92' as const), fc.integer({ min: 60, max: 84 })),
  );
  const protocols = fc.constantFrom('spot_check' as const, 'sit_to_stand' as const);

  fc.assert(
    fc.property(
      segments,
      lowRuns,
      segments,
      protocols,
      (before, [spo2Target, lowPercent], after, protocol) => {
        const samples = buildSpo2Trace(...before, [5, lowPercent], ...after);
        const lowestPercent = Math.min(...samples.map(({ spo2Percent }) => spo2Percent ?? 100));

        const { headline } = presentOximetry(
          buildOximetryDetails({ context: { protocol, spo2Target }, samples }),
        );

        expect(headline.title).toMatch(
          /^(Low SpO2|Desaturation|Severe hypoxaemia|SpO2 readings below)/,
        );
        expect(headline.sentences[0]).toContain(
          lowestPercent < 70 ? 'below 70%' : `the lowest value was ${lowestPercent}%`,
        );
      },
    ),
    { seed: 1822, numRuns: 300 },
  );
});

describe('a low reading that release 1.0.0 stored', () => {
  function buildStoredDetails(
    interpretation: string,
    summary: Partial<Session['summary']>,
    ...segments: Spo2Segment[]
  ) {
    const details = buildDetails('spot_check', ...segments);
    const storedFields = {
      algorithmVersion: 1,
      interpretation,
      summary: { ...EMPTY_SUMMARY, ...summary },
    };
    return { ...details, session: { ...details.session, ...storedFields } };
  }
  const details = buildStoredDetails(
    'target_met',
    { spo2MinPercent: 72, spo2MeanPercent: 95.3 },
    [112, 97],
    [8, 72],
  );

  it('keeps the stored conclusion as the title', () => {
    expect(presentOximetry(details).headline.title).toBe('Mean SpO2 meets the target');
  });

  it('adds a danger notice with the lowest value', () => {
    expect(presentOximetry(details).notices[0]).toEqual({
      text: expect.stringContaining('a low reading of 72%'),
      tone: 'danger',
    });
  });

  it('has the minimum first in the history row', () => {
    expect(formatRow(details.session)).toBe('Min SpO2 72%, Mean SpO2 95%');
  });

  it('refers to the result when no minimum was stored', () => {
    const { session } = buildStoredDetails('insufficient_signal', {}, [10, 75]);

    expect(formatRow(session)).toBe('Not enough signal, Min SpO2 open to check');
  });
});
