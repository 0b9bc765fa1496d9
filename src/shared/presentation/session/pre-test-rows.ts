import type { PreTestCheck } from '@/src/records/pre-test-check';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';

const translate = getTranslator('results');

function formatContraindications({ contraindications }: PreTestCheck): string {
  if (contraindications === null) return translate('notRecorded');
  if (contraindications.length === 0) return translate('preTest.noneApply');
  return contraindications.map((code) => translate(`contraindication.${code}`)).join('; ');
}

function formatLastBronchodilator({
  lastBronchodilator,
  hoursSinceBronchodilator: hours,
}: PreTestCheck): string {
  if (lastBronchodilator === null) return translate('notRecorded');
  const drugClass = translate(`bronchodilatorClass.${lastBronchodilator}`);
  if (lastBronchodilator === 'none') return drugClass;
  return hours === null
    ? translate('preTest.doseTimeUnknown', { drugClass })
    : translate('preTest.doseTime', { drugClass, hours });
}

export function buildPreTestRows(check: PreTestCheck): KeyValueModel[] {
  const height = translate(
    check.isHeightCurrent ? 'preTest.heightCurrent' : 'preTest.heightOutdated',
  );
  return [
    { label: translate('preTest.height'), value: height },
    { label: translate('preTest.contraindications'), value: formatContraindications(check) },
    { label: translate('preTest.lastBronchodilator'), value: formatLastBronchodilator(check) },
  ];
}
