import type { BdTest } from '@/src/records/bd-test';

type DosePreset = Pick<BdTest, 'drug' | 'doseMcg' | 'waitMin'>;

/** drug is the international non-proprietary name, which is stored and shown as it is. */
export const DOSE_PRESETS: readonly DosePreset[] = [
  { drug: 'salbutamol', doseMcg: 400, waitMin: 15 },
  { drug: 'ipratropium', doseMcg: 160, waitMin: 30 },
];

export const DEFAULT_DOSE_PRESET = DOSE_PRESETS[0];
