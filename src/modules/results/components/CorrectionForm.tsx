import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentityCard } from '@/src/modules/results/components/IdentityCard';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import {
  useCorrectionForm,
  type CorrectionControl,
} from '@/src/modules/results/use-correction-form';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { ETHNICITY_OPTIONS, SEX_OPTIONS } from '@/src/shared/forms/patient-options';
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

type CorrectionFormProps = { session: Session; patient: Patient; onChangePatient: () => void };

function CorrectionFields({ control }: { control: CorrectionControl }): ReactElement {
  const { t } = useTranslation('patients', { keyPrefix: 'form' });
  const decimalProps = { control, inputMode: 'decimal' } as const;

  return (
    <Card gap="medium">
      <FormTextField {...decimalProps} name="heightCm" label={t('heightCm')} suffix="cm" />
      <FormTextField {...decimalProps} name="weightKg" label={t('weightKg')} suffix="kg" />
      <FormChoiceField control={control} name="sex" label={t('sex')} options={SEX_OPTIONS} />
      <FormDateField control={control} name="dob" label={t('dob')} />
      <FormSelectField
        control={control}
        name="ethnicity"
        label={t('ethnicity')}
        options={ETHNICITY_OPTIONS}
      />
    </Card>
  );
}

export function CorrectionForm({
  session,
  patient,
  onChangePatient,
}: CorrectionFormProps): ReactElement {
  const { t } = useTranslation('results', { keyPrefix: 'correction' });
  const [shouldCorrectPatient, setShouldCorrectPatient] = useState(true);
  const { control, guard, canCorrectPatient, submitCorrection, writeError } = useCorrectionForm({
    session,
    patient,
    shouldCorrectPatient,
  });

  const footer = (
    <>
      {writeError && <Banner tone="danger" message={writeError} />}
      {canCorrectPatient && (
        <Checkbox
          label={t('updatePatient')}
          isChecked={shouldCorrectPatient}
          onChange={setShouldCorrectPatient}
        />
      )}
      <Button label={t('submit')} onPress={submitCorrection} />
    </>
  );

  return (
    <PatientScreenLayout title={t('title')} patientId={session.patientId} footer={footer}>
      <Typography variant="secondary">{t('description')}</Typography>
      {session.bdPairId !== null && <Banner message={t('pair')} />}
      <Section
        variant="overline"
        title={t('patient')}
        action={<Button label={t('changePatient')} variant="link" onPress={onChangePatient} />}
      >
        <IdentityCard patient={patient} />
        {patient.id !== session.patientId && <Banner tone="warning" message={t('moving')} />}
      </Section>
      <Section
        variant="overline"
        title={t('details', { date: formatCalendarDate(session.startedAt) })}
      >
        <CorrectionFields control={control} />
      </Section>
      <DiscardGuard guard={guard} />
    </PatientScreenLayout>
  );
}
