import { addMinutes } from 'date-fns/addMinutes';

import {
  compareSessions,
  evaluateBdTest,
  type Comparison,
} from '@/src/clinical/bronchodilator/compare-sessions';
import { DEFAULT_DOSE_PRESET } from '@/src/clinical/bronchodilator/presets';
import type { BdTest } from '@/src/records/bd-test';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Patient } from '@/src/records/patient';
import type { RefSet } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import { buildPatient } from '@/test/builders/patient-builder';
import {
  buildEqualTrials,
  buildForcedDetails,
  buildMeasuredTrials,
} from '@/test/builders/session-details-builder';

/** 60.0 years old on the default test date, with a GLI-2012 predicted FEV1 of 3.00 L. */
export const MAN_AGED_60 = buildPatient({
  firstName: 'Luca',
  lastName: 'Ferri',
  sex: 'M',
  dob: '1966-06-01',
  heightCm: 164,
});

type BdPairOptions = {
  patient?: Patient;
  bdTest?: Partial<BdTest>;
  refSet?: RefSet;
  preTrials?: ForcedTrial[];
  /** Null builds a test without a post session. */
  postTrials?: ForcedTrial[] | null;
  /** From the default dose time to the first post trial. Each later trial follows by 1 min. */
  firstPostTrialMin?: number;
};

type BdPair = { bdTest: BdTest; pre: SessionDetails; post: SessionDetails | null };

function offsetInstant(instant: string, offsetMin: number): string {
  return addMinutes(instant, offsetMin).toISOString();
}

/** An open test, dosed 5 min after its start and waiting for its post session. */
export function buildBdTest(overrides: Partial<BdTest> = {}, patient = buildPatient()): BdTest {
  const { id = 'bd-test-1', startedAt = '2026-06-01T09:00:00.000Z' } = overrides;
  return {
    id,
    ownerId: patient.ownerId,
    patientId: patient.id,
    preId: `${id}-pre`,
    postId: null,
    ...DEFAULT_DOSE_PRESET,
    dosedAt: offsetInstant(startedAt, 5),
    actualWaitMin: null,
    overrideReason: null,
    verdict: 'incomplete',
    comment: null,
    startedAt,
    closedAt: null,
    ...overrides,
  };
}

/** By default, a closed test with a positive response: FEV1 rises from 1.78 L to 2.11 L. */
export function buildBdPair(options: BdPairOptions = {}): BdPair {
  const {
    patient,
    refSet = 'GLI',
    preTrials,
    postTrials = buildMeasuredTrials(2.11, 3.24),
    firstPostTrialMin = 16,
  } = options;
  const openTest = buildBdTest(options.bdTest, patient);
  const { id: bdPairId, preId, startedAt } = openTest;
  const pre = buildForcedDetails({
    patient,
    session: { id: preId, type: 'bd_pre', bdPairId, refSet, startedAt },
    trials: preTrials,
  });
  if (postTrials === null) return { bdTest: openTest, pre, post: null };

  const postId = `${bdPairId}-post`;
  const post = buildForcedDetails({
    patient,
    session: {
      id: postId,
      type: 'bd_post',
      bdPairId,
      refSet,
      startedAt: offsetInstant(startedAt, firstPostTrialMin + 4),
    },
    trials: postTrials,
  });
  const closedAt = offsetInstant(startedAt, firstPostTrialMin + 14);
  const bdTest = { ...openTest, postId, closedAt, ...options.bdTest };
  return { bdTest: evaluateBdTest(bdTest, pre, post), pre, post };
}

export function buildComparison(options: BdPairOptions = {}): Comparison {
  const { bdTest, pre, post } = buildBdPair(options);
  return compareSessions(bdTest, pre, post);
}

export function buildPairedTest(options: BdPairOptions = {}): TestDetails {
  const { bdTest, pre, post } = buildBdPair(options);
  return { bdTest, sessions: post ? [pre, post] : [pre] };
}

/** Compares two sessions of MAN_AGED_60 whose trials override FEV1 2.00 L, FVC 3.50 L and FET 6 s. */
export function buildExactComparison(
  preTrial: Partial<ForcedTrial>,
  postTrial: Partial<ForcedTrial>,
  options: BdPairOptions = {},
): Comparison {
  const baseline = { fev1L: 2, fvcL: 3.5, fetS: 6 };
  return buildComparison({
    patient: MAN_AGED_60,
    preTrials: buildEqualTrials({ ...baseline, ...preTrial }),
    postTrials: buildEqualTrials({ ...baseline, ...postTrial }),
    ...options,
  });
}
