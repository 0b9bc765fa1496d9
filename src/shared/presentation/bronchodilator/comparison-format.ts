import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { LONG_WAIT_LIMIT_MIN } from '@/src/clinical/bronchodilator/comparison-cautions';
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
export function formatActualWait({
  bdTest,
  wait,
}: Pick<Comparison, 'bdTest' | 'wait'>): string | null {
  if (wait === null) return null;
  const limits = { lower: [bdTest.waitMin], upper: [LONG_WAIT_LIMIT_MIN] };
  return translate('minutes', { value: formatNearLimits(wait.firstBlowMin, 0, limits) });
}

/** The stored verdict of a closed test. */
export function getBdOutcome({ closedAt, verdict }: BdTest): BdTest['verdict'] | 'open' {
  return closedAt === null ? 'open' : verdict;
}

export function formatDrugName(drug: string): string {
  return `${drug.charAt(0).toUpperCase()}${drug.slice(1)}`;
}

/** "Salbutamol 400 µg" */
export function formatDose({ drug, doseMcg }: Pick<BdTest, 'drug' | 'doseMcg'>): string {
  return `${formatDrugName(drug)} ${translate('dose', { doseMcg })}`;
}
