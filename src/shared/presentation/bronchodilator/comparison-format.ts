import { LONG_WAIT_LIMIT_MIN } from '@/src/clinical/bronchodilator/compare-sessions';
import { RESPONSE_LIMIT_PCT_PRED } from '@/src/clinical/bronchodilator/decide-verdict';
import type { BdTest } from '@/src/records/bd-test';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatNearLimits } from '@/src/shared/presentation/format-near-limits';

const translate = getTranslator('comparison');

/** "12.4", or "10.04" next to the limit of a response or of a fall. */
export function formatChangePctPred(changePctPred: number | null): string {
  return formatNearLimits(changePctPred, 1, {
    lower: [-RESPONSE_LIMIT_PCT_PRED],
    upper: [RESPONSE_LIMIT_PCT_PRED],
  });
}

/** Returns null before the post session. A shortened wait never rounds up to the planned one. */
export function formatActualWait({ actualWaitMin, waitMin }: BdTest): string | null {
  if (actualWaitMin === null) return null;
  const limits = { lower: [waitMin], upper: [LONG_WAIT_LIMIT_MIN] };
  return translate('minutes', { value: formatNearLimits(actualWaitMin, 0, limits) });
}

export function formatDrugName(drug: string): string {
  return `${drug.charAt(0).toUpperCase()}${drug.slice(1)}`;
}

/** "Salbutamol 400 µg" */
export function formatDose({ drug, doseMcg }: Pick<BdTest, 'drug' | 'doseMcg'>): string {
  return `${formatDrugName(drug)} ${translate('dose', { doseMcg })}`;
}
