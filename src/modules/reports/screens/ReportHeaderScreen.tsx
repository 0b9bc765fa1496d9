import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LogoField } from '@/src/modules/reports/components/LogoField';
import {
  CLINIC_NAME_MAX_LENGTH,
  CLINICIAN_NAME_MAX_LENGTH,
  type Clinician,
} from '@/src/records/clinician';
import { buildTextSchema, makeOptional } from '@/src/shared/format/field-schemas';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Typography } from '@/src/shared/ui/Typography';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

const formSchema = z.object({
  clinicName: makeOptional(buildTextSchema({ maxLength: CLINIC_NAME_MAX_LENGTH })),
  clinicianName: makeOptional(buildTextSchema({ maxLength: CLINICIAN_NAME_MAX_LENGTH })),
  logoUri: z.string().nullable(),
});

function ReportHeaderForm({ clinician }: { clinician: Clinician }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [base] = useState(clinician);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      clinicName: base.clinicName ?? '',
      clinicianName: base.clinicianName ?? '',
      logoUri: base.logoUri,
    },
  });
  const { field: logoField } = useController({ control, name: 'logoUri' });
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(formState.isDirty);

  const submitForm = handleSubmit((edited) =>
    saveAndLeave((writer) => writer.saveEdit('clinician', base.id, { base, edited })),
  );

  return (
    <ScreenLayout
      title={t('header.title')}
      header="back"
      footer={<Button label={t('common:save')} onPress={submitForm} />}
    >
      <Typography variant="secondary">{t('header.description')}</Typography>
      {writeError && <Banner tone="danger" message={writeError} />}
      <Card gap="medium">
        <FormTextField
          control={control}
          name="clinicName"
          label={t('header.clinicName')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="clinicianName"
          label={t('header.clinicianName')}
          hint={t('header.clinicianNameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
      </Card>
      <Card>
        <LogoField logoUri={logoField.value} onChange={logoField.onChange} />
      </Card>
      <Typography variant="caption">{t('header.storage')}</Typography>
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}

export function ReportHeaderScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const clinician = useRecord('clinician', useStore().ownerId);

  if (clinician) return <ReportHeaderForm clinician={clinician} />;
  return (
    <ScreenLayout title={t('header.title')} header="back">
      <EmptyState
        icon="cloud-download"
        title={t('header.profileMissing')}
        message={t('header.profileMissingMessage')}
      />
    </ScreenLayout>
  );
}
