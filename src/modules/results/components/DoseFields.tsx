import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_DOSE_PRESET, DOSE_PRESETS } from '@/src/clinical/bronchodilator/presets';
import { DOSE_UNIT, WAIT_UNIT, type DoseForm } from '@/src/shared/forms/dose-form';
import { formatDrugName } from '@/src/shared/presentation/bronchodilator/comparison-format';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { Columns } from '@/src/shared/ui/Columns';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { FormTimeField } from '@/src/shared/ui/form/FormTimeField';

const OTHER_DRUG = '';

function findPreset(drug: string): (typeof DOSE_PRESETS)[number] | undefined {
  return DOSE_PRESETS.find((preset) => preset.drug === drug);
}

type DoseFieldsProps = { form: DoseForm; isTimeRequired?: boolean };

export function DoseFields({ form, isTimeRequired }: DoseFieldsProps): ReactElement {
  const { t } = useTranslation('bronchodilator');
  const { control, getValues, reset } = form;
  const [drugChoice, setDrugChoice] = useState(findPreset(getValues('drug'))?.drug ?? OTHER_DRUG);

  function selectDrug(drug: string): void {
    if (drug === drugChoice) return;
    const { doseMcg = '', waitMin = DEFAULT_DOSE_PRESET.waitMin } = findPreset(drug) ?? {};
    setDrugChoice(drug);
    reset(
      { ...getValues(), drug, doseMcg: String(doseMcg), waitMin: String(waitMin) },
      { keepDefaultValues: true },
    );
  }

  return (
    <>
      <ChipGroup
        label={t('dose.drug')}
        options={[
          ...DOSE_PRESETS.map(({ drug }) => ({ value: drug, label: formatDrugName(drug) })),
          { value: OTHER_DRUG, label: t('dose.otherDrug') },
        ]}
        value={drugChoice}
        onChange={selectDrug}
      />
      {drugChoice === OTHER_DRUG && (
        <FormTextField
          control={control}
          name="drug"
          label={t('dose.drugName')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Columns minColumnWidth={120}>
        <FormTextField
          control={control}
          name="doseMcg"
          label={t('dose.amount')}
          suffix={DOSE_UNIT}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="waitMin"
          label={t('dose.wait')}
          suffix={WAIT_UNIT}
          inputMode="numeric"
        />
      </Columns>
      <FormTimeField
        control={control}
        name="dosedAt"
        label={t('dose.time')}
        {...(!isTimeRequired && { placeholder: t('dose.now'), hint: t('dose.timeHint') })}
      />
    </>
  );
}
