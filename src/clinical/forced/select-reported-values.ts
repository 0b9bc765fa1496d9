import { isYoungChild } from '@/src/clinical/forced/limits';
import { applyPlateauWaiver } from '@/src/clinical/forced/plateau-waiver';
import { selectQualifyingTrials } from '@/src/clinical/forced/select-trials';
import { toMillilitres } from '@/src/clinical/signal/units';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { SessionDetails } from '@/src/records/session-details';
import { filterTrialsByKind } from '@/src/records/trial';

/** A value is null when no accepted trial qualifies for it. */
type ReportedValues = {
  fev1L: number | null;
  fvcL: number | null;
  /** The reported FVC is acceptable only through "Patient cannot hold a plateau". */
  isFvcWaived: boolean;
  /** A fraction, from the reported FEV1 and FVC, which may come from different trials. */
  fev1FvcRatio: number | null;
  pefLps: number | null;
  fef2575Lps: number | null;
  /** Reported only before the 7th birthday. */
  fev075L: number | null;
  /** From the trial that gave the reported FVC. */
  fetS: number | null;
  /** The source of FEF25-75 and of the displayed curve. */
  bestTrial: ForcedTrial | null;
};

/** The earliest trial wins a tie. */
function findLargestTrial(
  trials: readonly ForcedTrial[],
  getValue: (trial: ForcedTrial) => number,
): ForcedTrial | null {
  if (trials.length === 0) return null;
  return trials.reduce((largest, trial) => (getValue(trial) > getValue(largest) ? trial : largest));
}

function findLargestValue(
  trials: readonly ForcedTrial[],
  field: 'fev1L' | 'fev075L' | 'pefLps',
): number | null {
  return trials.length > 0 ? Math.max(...trials.map((trial) => trial[field])) : null;
}

/**
 * An acceptable FEV1 from a blow that ended early can exceed the FVC of a smaller, complete blow.
 * That FVC is then known to be too small, so there is no ratio.
 */
function calculateRatio(fev1L: number | null, fvcL: number | null): number | null {
  if (fev1L === null || fvcL === null) return null;
  // A quotient of integers equals a limit such as 0.70 exactly when the true ratio does.
  const ratio = toMillilitres(fev1L) / toMillilitres(fvcL);
  return ratio <= 1 ? ratio : null;
}

export function selectReportedValues(
  trials: readonly ForcedTrial[],
  ageYears: number,
  isPlateauWaived = false,
): ReportedValues {
  const effectiveTrials = applyPlateauWaiver(trials, ageYears, isPlateauWaived);
  const fev1Trials = selectQualifyingTrials(effectiveTrials, 'fev1');
  const fvcTrials = selectQualifyingTrials(effectiveTrials, 'fvc');
  const curveTrials = effectiveTrials.filter(
    ({ accepted, fev1Status, fvcStatus }) =>
      accepted && fev1Status !== 'unusable' && fvcStatus !== 'unusable',
  );
  const fev1L = findLargestValue(fev1Trials, 'fev1L');
  const fvcTrial = findLargestTrial(fvcTrials, (trial) => trial.fvcL);
  const fvcL = fvcTrial?.fvcL ?? null;
  const bestTrial = findLargestTrial(curveTrials, (trial) => trial.fev1L + trial.fvcL);

  return {
    fev1L,
    fvcL,
    // applyPlateauWaiver returns a copy of each trial that it changes.
    isFvcWaived: fvcTrial !== null && !trials.includes(fvcTrial),
    fev1FvcRatio: calculateRatio(fev1L, fvcL),
    pefLps: findLargestValue(fev1Trials, 'pefLps'),
    fef2575Lps: bestTrial?.fef2575Lps ?? null,
    fev075L: isYoungChild(ageYears) ? findLargestValue(fev1Trials, 'fev075L') : null,
    fetS: fvcTrial?.fetS ?? null,
    bestTrial,
  };
}

/** Every value is null for a session without forced trials. */
export function selectSessionValues({ session, trials }: SessionDetails): ReportedValues {
  const forcedTrials = filterTrialsByKind(trials, 'forced');
  return selectReportedValues(forcedTrials, session.demographics.ageYears, session.isPlateauWaived);
}
