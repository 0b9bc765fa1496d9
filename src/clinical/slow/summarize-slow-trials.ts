import { calculateMean } from '@/src/clinical/signal/samples';
import { toMillilitres } from '@/src/clinical/signal/units';
import { selectAcceptableSlowTrials } from '@/src/clinical/slow/assess-slow-trials';
import type { SlowTrial } from '@/src/records/slow-trial';

/** Every volume but VC needs a trial with a stable tidal baseline. */
type SlowSummary = {
  vcL: number;
  icL: number | null;
  ervL: number | null;
  irvL: number | null;
  vtL: number | null;
  /** The trial with the largest VC. */
  bestTrial: SlowTrial;
};

function averageVolumes(volumesL: (number | null)[]): number | null {
  const measuredVolumesL = volumesL.filter((volumeL) => volumeL !== null);
  return measuredVolumesL.length > 0 ? calculateMean(measuredVolumesL) : null;
}

/** A negative difference comes from an incomplete manoeuvre, so it is not reported. */
function subtractVolumes(totalL: number | null, partL: number | null): number | null {
  if (totalL === null || partL === null) return null;
  return toMillilitres(totalL) < toMillilitres(partL) ? null : Math.max(0, totalL - partL);
}

/** The largest VC and the mean IC and VT of the acceptable trials; null when there is none. */
export function summarizeSlowTrials(trials: readonly SlowTrial[]): SlowSummary | null {
  const acceptableTrials = selectAcceptableSlowTrials(trials);
  if (acceptableTrials.length === 0) return null;

  const [bestTrial] = acceptableTrials;
  const icL = averageVolumes(acceptableTrials.map((trial) => trial.icL));
  const vtL = averageVolumes(acceptableTrials.map((trial) => trial.vtL));
  return {
    vcL: bestTrial.vcL,
    icL,
    ervL: subtractVolumes(bestTrial.vcL, icL),
    irvL: subtractVolumes(icL, vtL),
    vtL,
    bestTrial,
  };
}
