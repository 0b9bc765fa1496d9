import { toMillilitres } from '@/src/clinical/signal/units';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';

export const PEAK_FLOW_BLOW_COUNT = 3;
export const PEAK_FLOW_VARIATION_LIMIT_LPM = 40;

export type PeakFlowSummary = {
  pefLps: number;
  /** Accepted blows still needed for a best of three. */
  missingBlowCount: number;
  /** The trial numbers of the best three blows, in ascending order. */
  comparedIndexes: number[];
  /** The highest minus the lowest of those blows. */
  rangeLps: number;
  /** rangeLps exceeds 40 L/min. */
  isVariable: boolean;
  /** The two highest blows are within 40 L/min. False with a single blow. */
  areBestTwoRepeatable: boolean;
  bestTrial: PeakFlowTrial;
};

function exceedsVariationLimit(differenceLps: number): boolean {
  return toMillilitres(differenceLps * 60) > toMillilitres(PEAK_FLOW_VARIATION_LIMIT_LPM);
}

/** Summarizes the three highest accepted blows; null when none is accepted. */
export function summarizePeakFlowTrials(trials: readonly PeakFlowTrial[]): PeakFlowSummary | null {
  const bestTrials = trials
    .filter(({ accepted }) => accepted)
    .sort((left, right) => right.pefLps - left.pefLps)
    .slice(0, PEAK_FLOW_BLOW_COUNT);
  if (bestTrials.length === 0) return null;

  const [bestTrial] = bestTrials;
  const deficitsLps = bestTrials.map(({ pefLps }) => bestTrial.pefLps - pefLps);
  const rangeLps = Math.max(...deficitsLps);
  return {
    pefLps: bestTrial.pefLps,
    missingBlowCount: PEAK_FLOW_BLOW_COUNT - bestTrials.length,
    comparedIndexes: bestTrials.map(({ index }) => index).sort((left, right) => left - right),
    rangeLps,
    isVariable: exceedsVariationLimit(rangeLps),
    areBestTwoRepeatable: bestTrials.length >= 2 && !exceedsVariationLimit(deficitsLps[1]),
    bestTrial,
  };
}
