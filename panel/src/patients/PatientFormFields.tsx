import type { ReactElement } from 'react';
import type { FieldErrors, UseFormRegister, UseFormRegisterReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClinician } from '@/panel/src/data/use-clinician';
import type { FieldProps } from '@/panel/src/ui/Field';
import { SelectField } from '@/panel/src/ui/SelectField';
import { TextField } from '@/panel/src/ui/TextField';
import type { PatientFormValues } from '@/src/shared/forms/patient-form';
import {
  listDiagnosisOptions,
  listEthnicityOptions,
  listSexOptions,
} from '@/src/shared/forms/patient-options';
import { canEditStudyCode } from '@/src/shared/forms/study-code-access';

type PatientFormFieldsProps = {
  register: UseFormRegister<PatientFormValues>;
  errors: FieldErrors<PatientFormValues>;
};

export function PatientFormFields({ register, errors }: PatientFormFieldsProps): ReactElement {
  const { t } = useTranslation(['patients', 'panel', 'ui']);
  const { data: clinician = null } = useClinician();
  const emptyLabel = t('ui:selectPlaceholder');

  function bindField(name: keyof PatientFormValues): FieldProps & UseFormRegisterReturn {
    return { label: t(`form.${name}`), error: errors[name]?.message, ...register(name) };
  }

  return (
    <>
      <section className="card stack">
        <h2>{t('form.identitySection')}</h2>
        <div className="field-grid">
          <TextField {...bindField('firstName')} />
          <TextField {...bindField('lastName')} />
          <TextField {...bindField('patientIdNo')} />
        </div>
      </section>
      <section className="card stack">
        <h2>{t('form.referenceSection')}</h2>
        <div className="field-grid">
          <SelectField {...bindField('sex')} options={listSexOptions()} emptyLabel={emptyLabel} />
          <TextField {...bindField('dob')} placeholder={t('ui:picker.placeholder.date')} />
          <SelectField
            {...bindField('ethnicity')}
            options={listEthnicityOptions()}
            emptyLabel={emptyLabel}
            hint={t('form.ethnicityHint')}
          />
          <TextField
            {...bindField('heightCm')}
            label={t('panel:patients.heightCm')}
            hint={t('form.heightHint')}
            inputMode="decimal"
          />
          <TextField
            {...bindField('weightKg')}
            label={t('panel:patients.weightKg')}
            inputMode="decimal"
          />
        </div>
      </section>
      <section className="card stack">
        <h2>{t('form.careSection')}</h2>
        <fieldset>
          <legend>{t('form.diagnoses')}</legend>
          {listDiagnosisOptions().map(({ value, label }) => (
            <label key={value} className="checkbox">
              <input type="checkbox" value={value} {...register('diagnoses')} />
              {label}
            </label>
          ))}
        </fieldset>
        <div className="field-grid">
          <TextField {...bindField('email')} inputMode="email" />
          {canEditStudyCode(clinician) && <TextField {...bindField('studyCode')} />}
        </div>
      </section>
    </>
  );
}
