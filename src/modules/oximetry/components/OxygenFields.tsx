import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SetupFormValues } from '@/src/modules/oximetry/setup-form';
import type { OximetryContext } from '@/src/records/oximetry';
import { SPO2_TARGETS } from '@/src/records/patient';
import { formatSpo2Target } from '@/src/shared/presentation/oximetry/oximetry-format';
import { Card } from '@/src/shared/ui/Card';
import { FormChoiceField } from '@/src/shared/ui/form/FormChoiceField';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';

type OxygenFieldsProps = { control: Control<SetupFormValues, unknown, OximetryContext> };

export function OxygenFields({ control }: OxygenFieldsProps): ReactElement {
  const { t } = useTranslation('oximetry');
  const isOnOxygen = useWatch({ control, name: 'isOnOxygen' });

  return (
    <Card gap="medium">
      <FormChoiceField
        control={control}
        name="isOnOxygen"
        label={t('row.oxygenSupply')}
        options={[
          { value: false, label: t('roomAir') },
          { value: true, label: t('setup.oxygen') },
        ]}
      />
      {isOnOxygen && (
        <FormTextField
          control={control}
          name="oxygenFlowLpm"
          label={t('setup.oxygenFlow')}
          suffix={t('setup.oxygenFlowUnit')}
          inputMode="decimal"
        />
      )}
      <FormChoiceField
        control={control}
        name="spo2Target"
        label={t('row.target')}
        hint={t('setup.targetHint')}
        options={SPO2_TARGETS.map((value) => ({ value, label: formatSpo2Target(value) }))}
      />
    </Card>
  );
}
