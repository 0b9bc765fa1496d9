import { preTestCheckSchema } from '@/src/records/pre-test-check';
import type { Session } from '@/src/records/session';
import { buildPreTestRows } from '@/src/shared/presentation/session/pre-test-rows';
import { buildProvenanceNotices } from '@/src/shared/presentation/session/provenance-notices';
import { buildPreTestCheck } from '@/test/builders/pre-test-check-builder';
import { buildSession } from '@/test/builders/session-builder';
import { getValuesByLabel } from '@/test/unit/presentation/model-text';

const medications = [
  { drugClass: 'saba' as const, hoursSinceDose: 2 },
  { drugClass: 'lama' as const, hoursSinceDose: 20 },
];

describe('a pre-test check of release 1.0.0', () => {
  it.each([
    ['lama', 20, [{ drugClass: 'lama', hoursSinceDose: 20 }]],
    ['saba', null, [{ drugClass: 'saba', hoursSinceDose: null }]],
    ['none', null, []],
    [null, null, null],
  ])(
    'with %s at %s h parses to the medications %j',
    (lastBronchodilator, hoursSinceBronchodilator, expected) => {
      const answers = { isHeightCurrent: false, contraindications: ['aneurysm'] };

      const check = preTestCheckSchema.parse({
        ...answers,
        lastBronchodilator,
        hoursSinceBronchodilator,
      });

      expect(check).toEqual({
        ...answers,
        replacedHeight: null,
        purpose: null,
        medications: expected,
      });
    },
  );
});

describe('buildPreTestRows', () => {
  it('lists the purpose and every class with its hours', () => {
    const rows = buildPreTestRows(buildPreTestCheck({ purpose: 'usual_treatment', medications }));

    expect(getValuesByLabel(rows)).toMatchObject({
      Purpose: 'On usual treatment',
      'Bronchodilators taken': 'SABA, 2 h before the test; LAMA, 20 h before the test',
    });
  });
});

describe('buildProvenanceNotices', () => {
  const priorDose = {
    drug: 'salbutamol',
    doseMcg: 400,
    dosedAt: new Date('2026-06-01T08:30').toISOString(),
  };

  it.each<[RegExp, Partial<Session>]>([
    [
      /^Taken within the withholding time: SABA, LAMA\./,
      { preTestCheck: buildPreTestCheck({ medications }) },
    ],
    [/^Height was not confirmed/, { preTestCheck: buildPreTestCheck({ isHeightCurrent: false }) }],
    [/^Salbutamol 400 µg was given at 08:30/, { priorDose }],
  ])('has a notice that matches %s', (expected, overrides) => {
    expect(buildProvenanceNotices(buildSession(overrides))).toEqual([
      { text: expect.stringMatching(expected), tone: 'warning' },
    ]);
  });
});
