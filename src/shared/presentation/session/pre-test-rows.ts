import type { BronchodilatorClass, Medication, PreTestCheck } from '@/src/records/pre-test-check';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';

const translate = getTranslator('results');

function formatContraindications({ contraindications }: PreTestCheck): string {
  if (contraindications === null) return translate('notRecorded');
  if (contraindications.length === 0) return translate('preTest.noneApply');
  return contraindications.map((code) => translate(`contraindication.${code}`)).join('; ');
}

/** "SABA, LAMA" */
export function formatDrugClasses(drugClasses: readonly BronchodilatorClass[]): string {
  return drugClasses.map((drugClass) => translate(`bronchodilatorClass.${drugClass}`)).join(', ');
}

function formatMedication({ drugClass: classCode, hoursSinceDose: hours }: Medication): string {
  const drugClass = formatDrugClasses([classCode]);
  return hours === null
    ? translate('preTest.doseTimeUnknown', { drugClass })
    : translate('preTest.doseTime', { drugClass, hours });
}

function formatMedications({ medications }: PreTestCheck): string {
  if (medications === null) return translate('notRecorded');
  if (medications.length === 0) return translate('preTest.noMedication');
  return medications.map(formatMedication).join('; ');
}

export function buildPreTestRows(check: PreTestCheck): KeyValueModel[] {
  const height = translate(
    check.isHeightCurrent ? 'preTest.heightCurrent' : 'preTest.heightOutdated',
  );
  const purpose = translate(check.purpose ? `purpose.${check.purpose}` : 'notRecorded');
  return [
    { label: translate('preTest.height'), value: height },
    { label: translate('preTest.contraindications'), value: formatContraindications(check) },
    { label: translate('preTest.purpose'), value: purpose },
    { label: translate('preTest.medications'), value: formatMedications(check) },
  ];
}
