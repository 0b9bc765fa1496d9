import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryQuestionDialog } from '@/src/modules/patients/components/EntryQuestionDialog';
import { DoseFields } from '@/src/modules/results/components/DoseFields';
import { IdentityCard } from '@/src/modules/results/components/IdentityCard';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { hasMeasuredHeight } from '@/src/modules/results/move-test';
import {
  useCorrectionForm,
  type CorrectionControl,
} from '@/src/modules/results/use-correction-form';
import type { Patient } from '@/src/records/patient';
import type { TestDetails } from '@/src/records/test-details';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { listEthnicityOptions, listSexOptions } from '@/src/shared/forms/patient-options';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox } from '@/src/shared/ui/Checkbox';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { FormChoiceField } from '@/src/shared/ui/form/FormChoiceField';
import { FormDateField } from '@/src/shared/ui/form/FormDateField';
import { FormSelectField } from '@/src/shared/ui/form/FormSelectField';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { Section } from '@/src/shared/ui/Section';
import { Typography } from '@/src/shared/ui/Typography';

type CorrectionFormProps = { test: TestDetails; patient: Patient; onChangePatient: () => void };

function CorrectionFields({ control }: { control: CorrectionControl }): ReactElement {
  const { t } = useTranslation('patients', { keyPrefix: 'form' });
  const decimalProps = { control, inputMode: 'decimal' } as const;

  return (
    <Card gap="medium">
      <FormTextField {...decimalProps} name="heightCm" label={t('heightCm')} suffix="cm" />
      <FormTextField {...decimalProps} name="weightKg" label={t('weightKg')} suffix="kg" />
      <FormChoiceField control={control} name="sex" label={t('sex')} options={listSexOptions()} />
      <FormDateField control={control} name="dob" label={t('dob')} />
      <FormSelectField
        control={control}
        name="ethnicity"
        label={t('ethnicity')}
        options={listEthnicityOptions()}
      />
    </Card>
  );
}

export function CorrectionForm({
  test,
  patient,
  onChangePatient,
}: CorrectionFormProps): ReactElement {
  const { t } = useTranslation('corrections');
  const { session } = test.sessions[0];
  const isMove = patient.id !== session.patientId;
  const [shouldCorrectPatient, setShouldCorrectPatient] = useState(true);
  const { control, doseForm, guard, questions, canCorrectPatient, submitCorrection, writeError } =
    useCorrectionForm({
      test,
      patient,
      shouldCorrectPatient,
    });

  const footer = (
    <>
      {writeError && <Banner tone="danger" message={writeError} />}
      {canCorrectPatient && (
        <Checkbox
          label={t('form.updatePatient')}
          isChecked={shouldCorrectPatient}
          onChange={setShouldCorrectPatient}
        />
      )}
      <Button label={t('form.submit')} onPress={submitCorrection} />
    </>
  );

  return (
    <PatientScreenLayout title={t('form.title')} patientId={session.patientId} footer={footer}>
      <Typography variant="secondary">{t('form.description')}</Typography>
      {session.bdPairId !== null && <Banner message={t('form.pair')} />}
      <Section
        variant="overline"
        title={t('form.patient')}
        action={<Button label={t('form.changePatient')} variant="link" onPress={onChangePatient} />}
      >
        <IdentityCard patient={patient} />
        {isMove && (
          <Banner
            tone="warning"
            message={t(hasMeasuredHeight(session) ? 'form.movingWithHeight' : 'form.moving')}
          />
        )}
      </Section>
      <Section
        variant="overline"
        title={t('form.details', { date: formatCalendarDate(session.startedAt) })}
      >
        <CorrectionFields control={control} />
      </Section>
      {doseForm && (
        <Section variant="overline" title={t('form.dose')}>
          <Card gap="compact">
            <DoseFields form={doseForm} isTimeRequired />
          </Card>
        </Section>
      )}
      {!isMove && (
        <Card>
          <FormTextField
            control={control}
            name="reason"
            label={t('reason.label')}
            hint={t('reason.hint')}
          />
        </Card>
      )}
      <EntryQuestionDialog questions={questions} />
      <DiscardGuard guard={guard} />
    </PatientScreenLayout>
  );
}
