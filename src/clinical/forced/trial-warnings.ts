import { toMillilitres, toMilliseconds } from '@/src/clinical/signal/units';
import type { ForcedTrial, WarningCode } from '@/src/records/forced-trial';

const RISE_TIME_LIMIT_MS = 150;
const HESITATION_LIMIT_MS = 2000;
const PEF_DEFICIT_FLOOR_MLPS = 670;

/** A trial with an unusable FEV1 cannot set the best PEF: its peak may be a cough. */
function isEffortSubmaximal(trial: ForcedTrial, sessionTrials: readonly ForcedTrial[]): boolean {
  const pefsLps = sessionTrials
    .filter(({ accepted, fev1Status }) => accepted !== false && fev1Status !== 'unusable')
    .map(({ pefLps }) => pefLps);
  const bestPefMlps = toMillilitres(Math.max(0, ...pefsLps));
  const deficitMlps = bestPefMlps - toMillilitres(trial.pefLps);
  return deficitMlps > Math.max(PEF_DEFICIT_FLOOR_MLPS, bestPefMlps / 10);
}

/** Warnings coach the next blow and change no status. */
export function getTrialWarnings(
  trial: ForcedTrial,
  sessionTrials: readonly ForcedTrial[],
): WarningCode[] {
  const warnings: WarningCode[] = [];
  if (toMilliseconds(trial.riseTimeS) > RISE_TIME_LIMIT_MS) warnings.push('SLOW_RISE');
  if (toMilliseconds(trial.hesitationTimeS ?? 0) > HESITATION_LIMIT_MS) warnings.push('HESITATION');
  if (isEffortSubmaximal(trial, sessionTrials)) warnings.push('SUBMAXIMAL_EFFORT');
  return warnings;
}
