import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SymptomFields, SymptomFormValues } from '@/src/modules/symptoms/symptom-form';
import { SEVERITIES, SYMPTOM_NAMES } from '@/src/records/symptom';
import { Card } from '@/src/shared/ui/Card';
import { FormChoiceField } from '@/src/shared/ui/form/FormChoiceField';
import { FormDateField } from '@/src/shared/ui/form/FormDateField';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';

type SymptomFormFieldsProps = { control: Control<SymptomFormValues, unknown, SymptomFields> };

export function SymptomFormFields({ control }: SymptomFormFieldsProps): ReactElement {
  const { t } = useTranslation('symptoms');
  const options = SEVERITIES.map((value) => ({ value, label: t(`severity.${value}`) }));
  return (
    <Card gap="medium">
      <FormDateField control={control} name="date" label={t('form.date')} />
      {SYMPTOM_NAMES.map((name) => (
        <FormChoiceField
          key={name}
          control={control}
          name={name}
          label={t(`name.${name}`)}
          options={options}
        />
      ))}
      <FormTextField control={control} name="note" label={t('form.note')} multiline />
    </Card>
  );
}
