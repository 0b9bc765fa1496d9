import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CLASS_DRUGS,
  listUnwithheldMedications,
  WITHHOLDING_HOURS,
} from '@/src/clinical/bronchodilator/withholding';
import { buildHoursSchema, type PreTestControl } from '@/src/modules/test-setup/pre-test-form';
import { listLastDrugClasses } from '@/src/modules/test-setup/pre-test-repository';
import {
  BRONCHODILATOR_CLASSES,
  TEST_PURPOSES,
  type BronchodilatorClass,
} from '@/src/records/pre-test-check';
import { formatDrugClasses } from '@/src/shared/presentation/session/pre-test-rows';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { MultiChipGroup } from '@/src/shared/ui/ChipGroup';
import { Field } from '@/src/shared/ui/Field';
import { FormChoiceField } from '@/src/shared/ui/form/FormChoiceField';
import { TextField } from '@/src/shared/ui/TextField';

type ClassChoice = BronchodilatorClass | 'none';
type MedicationFieldsProps = { control: PreTestControl; patientId: string };

function DrugClassField({ control, patientId }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation(['testSetup', 'results']);
  const { field } = useController({ control, name: 'medications' });
  const medications = field.value;
  const lastClasses = useLocalQuery(listLastDrugClasses, patientId);
  const isNoneSelected = medications?.length === 0;
  const selectedClasses = medications?.map(({ drugClass }) => drugClass) ?? [];
  const examples = BRONCHODILATOR_CLASSES.map(
    (drugClass) => `${formatDrugClasses([drugClass])}: ${CLASS_DRUGS[drugClass].join(', ')}`,
  );

  function selectClasses(choices: ClassChoice[]): void {
    if (choices.length === 0) return field.onChange(null);
    if (choices.includes('none') && !isNoneSelected) return field.onChange([]);
    field.onChange(
      choices
        .filter((choice) => choice !== 'none')
        .map(
          (drugClass) =>
            medications?.find((medication) => medication.drugClass === drugClass) ?? {
              drugClass,
              hoursSinceDose: '',
            },
        ),
    );
  }

  return (
    <>
      <Field label={t('check.medications')} hint={examples.join('\n')}>
        <MultiChipGroup<ClassChoice>
          label={t('check.medications')}
          options={[
            { value: 'none', label: t('results:preTest.noMedication') },
            ...BRONCHODILATOR_CLASSES.map((value) => ({
              value,
              label: formatDrugClasses([value]),
            })),
          ]}
          values={isNoneSelected ? ['none'] : selectedClasses}
          onChange={selectClasses}
        />
      </Field>
      {medications === null && lastClasses.length > 0 && (
        <Button
          variant="secondary"
          label={t('check.sameAsLastVisit', { drugClasses: formatDrugClasses(lastClasses) })}
          onPress={() => selectClasses(lastClasses)}
        />
      )}
    </>
  );
}

function HoursFields({ control }: { control: PreTestControl }): ReactElement {
  const { t } = useTranslation('testSetup', { keyPrefix: 'check' });
  const { field, formState } = useController({ control, name: 'medications' });
  const purpose = useWatch({ control, name: 'purpose' });
  const medications = field.value ?? [];
  const unwithheldClasses = listUnwithheldMedications({
    purpose,
    medications: medications.map(({ drugClass, hoursSinceDose }) => ({
      drugClass,
      hoursSinceDose: buildHoursSchema().safeParse(hoursSinceDose).data ?? null,
    })),
  }).map(({ drugClass }) => drugClass);

  function changeHours(drugClass: BronchodilatorClass, hoursSinceDose: string): void {
    field.onChange(
      medications.map((medication) =>
        medication.drugClass === drugClass ? { drugClass, hoursSinceDose } : medication,
      ),
    );
  }

  return (
    <>
      {medications.map(({ drugClass, hoursSinceDose }, index) => (
        <TextField
          key={drugClass}
          label={t('hours', { drugClass: formatDrugClasses([drugClass]) })}
          hint={
            purpose === 'diagnostic'
              ? t('withholdingTime', { hours: WITHHOLDING_HOURS[drugClass] })
              : undefined
          }
          error={formState.errors.medications?.[index]?.hoursSinceDose?.message}
          inputMode="decimal"
          value={hoursSinceDose}
          onChangeText={(text) => changeHours(drugClass, text)}
        />
      ))}
      {unwithheldClasses.length > 0 && (
        <Banner
          tone="warning"
          message={t('withholdingWarning', { drugClasses: formatDrugClasses(unwithheldClasses) })}
        />
      )}
    </>
  );
}

export function MedicationFields({ control, patientId }: MedicationFieldsProps): ReactElement {
  const { t } = useTranslation(['testSetup', 'results']);
  return (
    <Card gap="compact">
      <FormChoiceField
        control={control}
        name="purpose"
        label={t('check.purpose')}
        options={TEST_PURPOSES.map((value) => ({ value, label: t(`results:purpose.${value}`) }))}
      />
      <DrugClassField control={control} patientId={patientId} />
      <HoursFields control={control} />
    </Card>
  );
}
