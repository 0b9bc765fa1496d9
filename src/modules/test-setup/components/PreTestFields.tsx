import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  isWithinWithholdingTime,
  WITHHOLDING_HOURS,
} from '@/src/clinical/bronchodilator/withholding';
import {
  isHeightDue,
  type PreTestFormInput,
  preTestFormSchema,
  type PreTestFormValues,
} from '@/src/modules/test-setup/pre-test-form';
import type { Patient } from '@/src/records/patient';
import {
  BRONCHODILATOR_CLASSES,
  CONTRAINDICATIONS,
  type PreTestCheck,
} from '@/src/records/pre-test-check';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox } from '@/src/shared/ui/Checkbox';
import { ChipGroup } from '@/src/shared/ui/ChipGroup';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { Field } from '@/src/shared/ui/Field';
import { FormCheckbox } from '@/src/shared/ui/form/FormCheckbox';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { Section } from '@/src/shared/ui/Section';

const DRUG_CLASS_CHOICES = ['none', ...BRONCHODILATOR_CLASSES] as const;

type FieldsProps = { control: Control<PreTestFormInput, unknown, PreTestFormValues> };

export function HeightFields({
  control,
  patient,
}: FieldsProps & { patient: Patient }): ReactElement {
  const { t } = useTranslation('testSetup');
  const { fieldState } = useController({ control, name: 'heightCm' });
  const isDue = isHeightDue(patient, new Date());

  return (
    <Card>
      {isDue && <Banner tone="warning" message={t('check.heightDue')} />}
      <FormTextField
        control={control}
        name="heightCm"
        label={t('check.height')}
        hint={t('check.heightConfirmedOn', { date: formatCalendarDate(patient.heightConfirmedOn) })}
        suffix="cm"
        inputMode="decimal"
      />
      {isDue && !fieldState.isDirty && (
        <FormCheckbox
          control={control}
          name="isHeightConfirmed"
          label={t('check.heightUnchanged')}
        />
      )}
    </Card>
  );
}

export function ContraindicationFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation(['testSetup', 'results']);
  const { field } = useController({ control, name: 'contraindications' });

  return (
    <Section title={t('check.contraindications')} description={t('check.contraindicationsHint')}>
      <DividedCard>
        {CONTRAINDICATIONS.map((code) => (
          <Checkbox
            key={code}
            label={t(`results:contraindication.${code}`)}
            isChecked={field.value.includes(code)}
            onChange={(isChecked) =>
              field.onChange(
                isChecked ? [...field.value, code] : field.value.filter((entry) => entry !== code),
              )
            }
          />
        ))}
      </DividedCard>
    </Section>
  );
}

export function BronchodilatorFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation(['testSetup', 'results']);
  const { field: drugField } = useController({ control, name: 'lastBronchodilator' });
  const { field: hoursField } = useController({ control, name: 'hoursSinceBronchodilator' });
  const lastBronchodilator = drugField.value;
  const hoursSinceBronchodilator =
    preTestFormSchema.shape.hoursSinceBronchodilator.safeParse(hoursField.value).data ?? null;

  function selectDrugClass(drugClass: PreTestCheck['lastBronchodilator']): void {
    // The hidden hours field must be neither stored nor able to fail validation.
    if (drugClass === 'none') hoursField.onChange('');
    drugField.onChange(drugClass);
  }

  return (
    <Card>
      <Field label={t('check.lastBronchodilator')}>
        <ChipGroup
          label={t('check.lastBronchodilator')}
          options={DRUG_CLASS_CHOICES.map((value) => ({
            value,
            label: t(`results:bronchodilatorClass.${value}`),
          }))}
          value={lastBronchodilator}
          onChange={selectDrugClass}
        />
      </Field>
      {lastBronchodilator !== null && lastBronchodilator !== 'none' && (
        <FormTextField
          control={control}
          name="hoursSinceBronchodilator"
          label={t('check.hours')}
          hint={t('check.withholdingTime', { hours: WITHHOLDING_HOURS[lastBronchodilator] })}
          inputMode="decimal"
        />
      )}
      {isWithinWithholdingTime({ lastBronchodilator, hoursSinceBronchodilator }) && (
        <Banner tone="warning" message={t('check.withholdingWarning')} />
      )}
    </Card>
  );
}
