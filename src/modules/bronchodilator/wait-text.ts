import { getWaitDeadline } from '@/src/clinical/bronchodilator/wait';
import type { BdTest } from '@/src/records/bd-test';
import { formatTime } from '@/src/shared/format/dates';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatDose } from '@/src/shared/presentation/bronchodilator/comparison-format';

/** "Salbutamol 400 µg at 09:12" and "Post test from 09:27". */
export type WaitText = { dose: string; deadline: string };

const translate = getTranslator('bronchodilator');

/** Returns null before the dose. */
export function describeWait(bdTest: BdTest): WaitText | null {
  const deadline = getWaitDeadline(bdTest);
  if (bdTest.dosedAt === null || deadline === null) return null;
  return {
    dose: translate('list.dose', { dose: formatDose(bdTest), time: formatTime(bdTest.dosedAt) }),
    deadline: translate('wait.postFrom', { time: formatTime(deadline) }),
  };
}
