import type { BRONCHODILATOR_CLASSES, PreTestCheck } from '@/src/records/pre-test-check';

/** ATS/ERS 2019. Where it gives a range (SABA 4-6 h, LAMA 36-48 h), this is the lower end. */
export const WITHHOLDING_HOURS: Record<(typeof BRONCHODILATOR_CLASSES)[number], number> = {
  saba: 4,
  sama: 12,
  laba: 24,
  ultra_laba: 36,
  lama: 36,
};

/** True when the last dose may still act. An unanswered question gives false. */
export function isWithinWithholdingTime(
  check: Pick<PreTestCheck, 'lastBronchodilator' | 'hoursSinceBronchodilator'>,
): boolean {
  const { lastBronchodilator, hoursSinceBronchodilator } = check;
  if (lastBronchodilator === null || lastBronchodilator === 'none') return false;
  return (
    hoursSinceBronchodilator !== null &&
    hoursSinceBronchodilator < WITHHOLDING_HOURS[lastBronchodilator]
  );
}
