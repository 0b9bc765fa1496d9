import isEqual from 'fast-deep-equal';

import type { BdTest } from '@/src/records/bd-test';
import type { CorrectedValues, Correction } from '@/src/records/correction';
import { findResult } from '@/src/records/result';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import type { Trial } from '@/src/records/trial';

export type ValueDiff = Pick<Correction, 'before' | 'after'>;
export type SessionDiff = ValueDiff & { session: Session };
type TrialValues = NonNullable<CorrectedValues['trials']>;

function listTrialValues(trials: Trial[]): TrialValues {
  return trials
    .filter((trial) => 'accepted' in trial)
    .map((trial) => ({
      index: trial.index,
      accepted: trial.accepted,
      errorCodes: 'errorCodes' in trial ? trial.errorCodes : [],
    }));
}

function getBdTestValues({ drug, doseMcg, waitMin, dosedAt, verdict }: BdTest): CorrectedValues {
  return { drug, doseMcg, waitMin, dosedAt, verdict };
}

/** Includes only the trials that differ from those of counterpart. */
function getValues(
  bdTest: BdTest | null,
  { session, trials, results }: SessionDetails,
  counterpart: SessionDetails,
): CorrectedValues {
  const { sex, dob, heightCm, weightKg, ethnicity } = session.demographics;
  const { fev1L, fvcL, pefLps, vcL } = session.summary;
  const { isPlateauWaived, fev1Grade, fvcGrade, interpretation, algorithmVersion } = session;
  const counterpartTrials = listTrialValues(counterpart.trials);
  return {
    ...{ sex, dob, heightCm, weightKg, ethnicity },
    ...{ fev1L, fvcL, pefLps, vcL, icL: findResult(results, 'IC')?.value ?? null },
    ...{ isPlateauWaived, fev1Grade, fvcGrade, interpretation, algorithmVersion },
    ...(bdTest && getBdTestValues(bdTest)),
    trials: listTrialValues(trials).filter(
      (values, offset) => !isEqual(values, counterpartTrials[offset]),
    ),
  };
}

function filterValues(
  values: CorrectedValues,
  isIncluded: (field: keyof CorrectedValues) => boolean,
): CorrectedValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => isIncluded(field as keyof CorrectedValues)),
  );
}

export function filterDiff(
  { before, after }: ValueDiff,
  isIncluded: (field: keyof CorrectedValues) => boolean,
): ValueDiff {
  return { before: filterValues(before, isIncluded), after: filterValues(after, isIncluded) };
}

/** Returns one diff for each session. A changed field of the bronchodilator test is in every diff. */
export function diffTests(original: TestDetails, revised: TestDetails): SessionDiff[] {
  return original.sessions.map((details, sessionIndex) => {
    const before = getValues(original.bdTest, details, revised.sessions[sessionIndex]);
    const after = getValues(revised.bdTest, revised.sessions[sessionIndex], details);
    const diff = filterDiff({ before, after }, (field) => !isEqual(before[field], after[field]));
    return { ...diff, session: revised.sessions[sessionIndex].session };
  });
}
