import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PatientFields, PatientFormValues } from '@/src/shared/forms/patient-form';
import {
  listDiagnosisOptions,
  listEthnicityOptions,
  listSexOptions,
} from '@/src/shared/forms/patient-options';
import { canEditStudyCode } from '@/src/shared/forms/study-code-access';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Card } from '@/src/shared/ui/Card';
import { FormChoiceField } from '@/src/shared/ui/form/FormChoiceField';
import { FormDateField } from '@/src/shared/ui/form/FormDateField';
import { FormSelectField } from '@/src/shared/ui/form/FormSelectField';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { EMAIL_KEYBOARD_PROPS } from '@/src/shared/ui/keyboard-props';
import { Section } from '@/src/shared/ui/Section';

// Autofill is off, because it would offer the clinician's own details.
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
} as const;
const CODE_INPUT_PROPS = { ...NAME_INPUT_PROPS, autoCapitalize: 'characters' } as const;

type PatientFormFieldsProps = { control: Control<PatientFormValues, unknown, PatientFields> };

function IdentityFields({ control }: PatientFormFieldsProps): ReactElement {
  const { t } = useTranslation('patients');
  return (
    <Card gap="medium">
      <FormTextField
        control={control}
        name="firstName"
        label={t('form.firstName')}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="lastName"
        label={t('form.lastName')}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="patientIdNo"
        label={t('form.patientIdNo')}
        {...CODE_INPUT_PROPS}
      />
    </Card>
  );
}

function DemographicFields({ control }: PatientFormFieldsProps): ReactElement {
  const { t } = useTranslation('patients');
  return (
    <Card gap="medium">
      <FormChoiceField
        control={control}
        name="sex"
        label={t('form.sex')}
        options={listSexOptions()}
      />
      <FormDateField control={control} name="dob" label={t('form.dob')} />
      <FormTextField
        control={control}
        name="heightCm"
        label={t('form.heightCm')}
        hint={t('form.heightHint')}
        suffix="cm"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="weightKg"
        label={t('form.weightKg')}
        suffix="kg"
        inputMode="decimal"
      />
      <FormSelectField
        control={control}
        name="ethnicity"
        label={t('form.ethnicity')}
        hint={t('form.ethnicityHint')}
        options={listEthnicityOptions()}
      />
    </Card>
  );
}

function CareFields({ control }: PatientFormFieldsProps): ReactElement {
  const { t } = useTranslation('patients');
  const clinician = useRecord('clinician', useStore().ownerId);
  return (
    <Card gap="medium">
      <FormChoiceField
        control={control}
        name="diagnoses"
        label={t('form.diagnoses')}
        variant="multiChips"
        options={listDiagnosisOptions()}
      />
      {canEditStudyCode(clinician) && (
        <FormTextField
          control={control}
          name="studyCode"
          label={t('form.studyCode')}
          {...CODE_INPUT_PROPS}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('form.email')}
        autoComplete="off"
        {...EMAIL_KEYBOARD_PROPS}
      />
    </Card>
  );
}

export function PatientFormFields({ control }: PatientFormFieldsProps): ReactElement {
  const { t } = useTranslation('patients');
  return (
    <>
      <Section variant="overline" title={t('form.identitySection')}>
        <IdentityFields control={control} />
      </Section>
      <Section variant="overline" title={t('form.referenceSection')}>
        <DemographicFields control={control} />
      </Section>
      <Section variant="overline" title={t('form.careSection')}>
        <CareFields control={control} />
      </Section>
    </>
  );
}
