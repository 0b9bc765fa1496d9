import type { ForcedTrial } from '@/src/records/forced-trial';
import { formatDecimal, MISSING_VALUE } from '@/src/shared/format/numbers';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';

const translate = getTranslator('trials');

function formatSeconds(durationS: number | null): string {
  return durationS === null
    ? MISSING_VALUE
    : translate('seconds', { value: formatDecimal(durationS, 1) });
}

/** The measurements of trial that have no reference values. */
export function buildFurtherParameterRows(trial: ForcedTrial, units: Units): KeyValueModel[] {
  const riseTime = translate('milliseconds', { value: formatDecimal(trial.riseTimeS * 1000, 0) });
  return [
    { label: translate('measure.fef25'), value: formatQuantity(trial.fef25Lps, units.flow) },
    { label: translate('measure.fef50'), value: formatQuantity(trial.fef50Lps, units.flow) },
    { label: translate('measure.fef75'), value: formatQuantity(trial.fef75Lps, units.flow) },
    { label: translate('measure.fev6'), value: formatQuantity(trial.fev6L, units.volume) },
    { label: translate('measure.fivc'), value: formatQuantity(trial.fivcL, units.volume) },
    { label: translate('measure.bev'), value: formatQuantity(trial.bevL, units.volume) },
    { label: translate('measure.fet'), value: formatSeconds(trial.fetS) },
    { label: translate('measure.riseTime'), value: riseTime },
    { label: translate('measure.hesitationTime'), value: formatSeconds(trial.hesitationTimeS) },
  ];
}
