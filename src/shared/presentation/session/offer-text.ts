import { diffDetails, type CorrectionOffer } from '@/src/clinical/session/correction-offers';
import { formatDateTime } from '@/src/shared/format/dates';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import { getTestTitle, SEPARATOR } from '@/src/shared/presentation/labels';
import { describeChanges } from '@/src/shared/presentation/session/value-changes';

const translate = getTranslator('corrections');
const translateComparison = getTranslator('comparison');

/** "Forced · 5 Jan 2027, 09:12" with "Height: 194 cm → 164 cm". */
export function describeOffer({ session, details, isCorrectable }: CorrectionOffer): KeyValueModel {
  const { bdPairId, demographics, startedAt } = session;
  const testName = bdPairId ? translateComparison('list.title') : getTestTitle(session, 'short');
  const label = [testName, formatDateTime(startedAt)].join(SEPARATOR);
  if (!isCorrectable) return { label, value: translate('offers.beforeBirth') };
  const change = diffDetails(demographics, { ...demographics, ...details }, startedAt);
  return { label, value: describeChanges([{ session, ...change }], DEFAULT_UNITS).join(SEPARATOR) };
}
