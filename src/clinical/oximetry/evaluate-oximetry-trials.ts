import {
  evaluateOximetry,
  getOximetryContext,
  getOximetrySamples,
} from '@/src/clinical/oximetry/evaluate-oximetry';
import { buildResults } from '@/src/clinical/session/build-results';
import type { Result } from '@/src/records/result';
import type { Session, SessionSummaryValues } from '@/src/records/session';
import type { Trial } from '@/src/records/trial';

type StoredEvaluation = Pick<Session, 'equationSet' | 'interpretation'> & {
  results: Result[];
  summary: Partial<SessionSummaryValues>;
};

/** Returns the calculated values that an oximetry session stores. */
export function evaluateOximetryTrials(session: Session, trials: Trial[]): StoredEvaluation {
  const evaluation = evaluateOximetry(
    getOximetrySamples(trials),
    getOximetryContext(session),
    session.demographics.ageYears,
  );
  const { spo2Percent, sitToStand } = evaluation;
  const hasSpo2BelowRange = evaluation.belowRangeDurationS > 0;
  // With an insufficient signal, a low minimum is still a finding, but a normal one is not.
  const isMinimumReported = spo2Percent !== null || evaluation.belowTargetDurationS > 0;
  const values = {
    SPO2_MIN: isMinimumReported && !hasSpo2BelowRange ? evaluation.lowestSpo2Percent : null,
    SPO2_MEAN: spo2Percent?.mean,
    HR_MEAN: evaluation.heartRateBpm?.mean,
  };
  return {
    results: buildResults(session, values, null),
    equationSet: null,
    interpretation: evaluation.finding,
    summary: {
      hasSpo2BelowRange,
      spo2LowDurationS: evaluation.lowReading?.durationS ?? null,
      spo2BaselinePercent: sitToStand?.baselineSpo2Percent ?? null,
      spo2NadirPercent: sitToStand?.nadirSpo2Percent ?? null,
      restingHeartRateBpm: evaluation.restingHeartRateBpm,
    },
  };
}
