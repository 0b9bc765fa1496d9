import type { Manoeuvre } from '@/src/lib/bluetooth/device-link';
import { type ForcedFault, generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { generatePeakFlow } from '@/test/fakes/signals/peak-flow';
import { createSeededRandom } from '@/test/fakes/signals/seeded-random';
import { generateSlowFlow } from '@/test/fakes/signals/slow-flow';

/** The drug adds 0.9 L of FEV1, which exceeds 10% of any patient's predicted value. */
export const LUNG_MODELS = {
  normal: { fvcL: 4.5, fev1L: 3.7, pefLps: 8.4 },
  reversible_before_drug: { fvcL: 3.9, fev1L: 2.2, pefLps: 5.6 },
  reversible_after_drug: { fvcL: 4.1, fev1L: 3.1, pefLps: 7.2 },
  fixed_obstruction: { fvcL: 3.7, fev1L: 1.9, pefLps: 5.0 },
  restriction: { fvcL: 2.0, fev1L: 1.72, pefLps: 5.2 },
  child: { fvcL: 1.9, fev1L: 1.66, pefLps: 3.7 },
};

export type Lungs = keyof typeof LUNG_MODELS;

type PatientFlowOptions = {
  lungs: Lungs;
  manoeuvre: Exclude<Manoeuvre, 'syringe'>;
  seed: number;
  fault?: ForcedFault;
};

/** Small enough for any three faultless trials to be repeatable. */
const VOLUME_VARIATION = 0.015;
const PEF_VARIATION = 0.02;
const NOISE_LPS = 0.02;

/** Only a forced manoeuvre shows a fault. */
export function generatePatientFlow({
  lungs,
  manoeuvre,
  seed,
  fault,
}: PatientFlowOptions): number[] {
  const random = createSeededRandom(seed);
  const effort = 1 + random.nextNumber(-VOLUME_VARIATION, VOLUME_VARIATION);
  const model = LUNG_MODELS[lungs];
  const fvcL = model.fvcL * effort;
  const fev1L = model.fev1L * effort;
  const pefLps = model.pefLps * (effort + random.nextNumber(-PEF_VARIATION, PEF_VARIATION));
  const noise = { noiseLps: NOISE_LPS, seed };

  switch (manoeuvre) {
    case 'forced':
      return generateForcedFlow({
        fvcL,
        fev1L,
        pefLps,
        fault,
        tidalBreathCount: 2,
        isIrregular: true,
        ...noise,
      });
    case 'slow':
      return generateSlowFlow({ vcL: fvcL, isIrregular: true, ...noise });
    case 'peak':
      return generatePeakFlow({ pefLps, ...noise });
  }
}
