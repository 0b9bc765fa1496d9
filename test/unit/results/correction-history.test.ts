import { correctTest, type CorrectionRequest } from '@/src/clinical/session/correct-test';
import { correctionSchema } from '@/src/records/correction';
import type { TestDetails } from '@/src/records/test-details';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildHistoryRows, summarizeHistory } from '@/src/shared/presentation/session/history';
import { describeOutdatedResult } from '@/src/shared/presentation/session/outdated-notices';
import { buildPairedTest, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildSession } from '@/test/builders/session-builder';
import {
  buildEqualTrials,
  buildForcedDetails,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';

const PAIR = buildPairedTest({
  patient: MAN_AGED_60,
  preTrials: buildEqualTrials({ fev1L: 2 }),
  postTrials: buildEqualTrials({ fev1L: 2.4 }),
});
const { session: post, trials: postTrials } = PAIR.sessions[1];
const WEIGHT_CORRECTION: CorrectionRequest = {
  kind: 'details',
  reason: 'Typo',
  details: { weightKg: 81 },
};
const POST_REVIEW: CorrectionRequest = {
  kind: 'review',
  reason: 'Leak seen',
  reviews: [
    { sessionId: post.id, trials: [{ ...postTrials[2], accepted: false }], isPlateauWaived: false },
  ],
};

function correctAt(test: TestDetails, request: CorrectionRequest, timeLocal: string) {
  return correctTest(test, request, new Date(`2026-06-02T${timeLocal}`).toISOString());
}

describe('the history of a pair after a correction and a review', () => {
  const test = correctAt(correctAt(PAIR, WEIGHT_CORRECTION, '10:00'), POST_REVIEW, '11:00');

  it('lists each once, newest first, with its time, reason and values', () => {
    const rows = buildHistoryRows(
      test.sessions.map(({ session }) => session),
      DEFAULT_UNITS,
    );

    expect(rows.map(({ label, value }) => [label, ...value.split('\n')])).toEqual([
      [
        'Trials reviewed',
        '2 Jun 2026, 11:00',
        'Reason: Leak seen',
        'Post · Trial 3: accepted → excluded',
        'Post · FEV1 grade: A → B',
        'Post · FVC grade: A → B',
      ],
      ['Details corrected', '2 Jun 2026, 10:00', 'Reason: Typo', 'Weight: 71\u00a0kg → 81\u00a0kg'],
    ]);
  });

  it('is summarized by its count and latest entry', () => {
    expect(summarizeHistory(test, DEFAULT_UNITS)).toMatch(
      /^Changed 2 times after the test, last on 2 Jun 2026, 11:00\. Trials reviewed; Reason: Leak seen;/,
    );
  });
});

describe('a history entry of release 1.0.0', () => {
  function buildLegacyRow(previousDemographics: object | null) {
    const correction = correctionSchema.parse({
      correctedAt: '2026-06-02T10:00:00.000Z',
      previousDemographics,
    });
    return buildHistoryRows([buildSession({ corrections: [correction] })], DEFAULT_UNITS)[0];
  }

  it('shows the previous details of a correction', () => {
    expect(buildLegacyRow({ ...buildSession().demographics, heightCm: 186 }).value).toContain(
      'Height was 186\u00a0cm',
    );
  });

  it('shows a move', () => {
    expect(buildLegacyRow(null).label).toBe('Moved from another patient');
  });
});

describe('describeOutdatedResult', () => {
  function describeStoredNormal(algorithmVersion: number) {
    const details = buildForcedDetails();
    const session = { ...details.session, interpretation: 'normal', algorithmVersion };
    return describeOutdatedResult(
      { bdTest: null, sessions: [{ ...details, session }] },
      DEFAULT_UNITS,
    );
  }

  it('names the stored and the current conclusion', () => {
    expect(describeStoredNormal(1)).toContain(
      'Conclusion: Within normal limits → Mild obstruction',
    );
  });

  it('returns null for a later algorithm version', () => {
    expect(describeStoredNormal(99)).toBeNull();
  });

  it.each([
    ['forced', buildForcedDetails()],
    ['slow', buildSlowDetails()],
    ['peak flow', buildPeakFlowDetails()],
    ['oximetry', buildOximetryDetails()],
  ])('returns null for a version 1 %s result that the current rules confirm', (_, details) => {
    const session = { ...details.session, algorithmVersion: 1 };

    expect(
      describeOutdatedResult({ bdTest: null, sessions: [{ ...details, session }] }, DEFAULT_UNITS),
    ).toBeNull();
  });
});
