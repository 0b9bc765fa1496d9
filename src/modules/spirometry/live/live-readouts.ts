import { toSeconds } from '@/src/clinical/signal/units';
import type { LiveFrame } from '@/src/modules/spirometry/live/trial-recorder';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatQuantity, type Units } from '@/src/shared/format/units';

export type LiveReadout = 'exhaled' | 'time' | 'peakFlow';

export const READOUT_FORMATTERS: Record<LiveReadout, (frame: LiveFrame, units: Units) => string> = {
  exhaled: ({ expiration }, units) => formatQuantity(expiration?.exhaledVolumeL ?? 0, units.volume),
  time({ expiration }) {
    const durationS = expiration ? toSeconds(expiration.lastIndex - expiration.firstIndex) : 0;
    return `${formatDecimal(durationS, 1)} s`;
  },
  peakFlow: ({ expiration }, units) => formatQuantity(expiration?.peakFlowLps ?? 0, units.peakFlow),
};
