import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isHeightDue } from '@/src/clinical/height';
import type { PreTestControl } from '@/src/modules/test-setup/pre-test-form';
import type { Patient } from '@/src/records/patient';
import { CONTRAINDICATIONS } from '@/src/records/pre-test-check';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox } from '@/src/shared/ui/Checkbox';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { FormCheckbox } from '@/src/shared/ui/form/FormCheckbox';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { Section } from '@/src/shared/ui/Section';
import { useNow } from '@/src/shared/ui/use-now';

type FieldsProps = { control: PreTestControl };

export function HeightFields({
  control,
  patient,
}: FieldsProps & { patient: Patient }): ReactElement {
  const { t } = useTranslation('testSetup');
  const { fieldState } = useController({ control, name: 'heightCm' });
  const isDue = isHeightDue(patient, useNow());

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
