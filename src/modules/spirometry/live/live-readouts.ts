import type { LiveFrame } from '@/src/modules/spirometry/live/trial-recorder';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';

const t = getTranslator('spirometry');
const SECONDS_SYMBOL = t('live.secondsSymbol');

export type LiveReadout = {
  label: string;
  formatValue: (frame: LiveFrame, units: Units) => string;
};

export const EXPIRATION_READOUTS: LiveReadout[] = [
  {
    label: t('live.exhaled'),
    formatValue: ({ exhaledVolumeL }, units) => formatQuantity(exhaledVolumeL, units.volume),
  },
  {
    label: t('live.time'),
    formatValue: ({ elapsedS }) => `${formatDecimal(elapsedS, 1)} ${SECONDS_SYMBOL}`,
  },
];
