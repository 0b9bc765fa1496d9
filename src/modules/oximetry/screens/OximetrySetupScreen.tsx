import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeviceStatusRow } from '@/src/modules/devices/components/DeviceStatusRow';
import { useDevice } from '@/src/modules/devices/use-device';
import { OxygenFields } from '@/src/modules/oximetry/components/OxygenFields';
import { ProtocolFields } from '@/src/modules/oximetry/components/ProtocolFields';
import { findVisitOxygenFlowLpm } from '@/src/modules/oximetry/recordings-repository';
import { getDefaultSetupValues, setupFormSchema } from '@/src/modules/oximetry/setup-form';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import type { OximetryContext } from '@/src/records/oximetry';
import type { Patient } from '@/src/records/patient';
import { PatientLanguageField } from '@/src/shared/feedback/PatientLanguageField';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';
import { useNow } from '@/src/shared/ui/use-now';

type ScreenProps = RootScreenProps<'OximetrySetup'>;

function SetupForm({
  navigation,
  route,
  patient,
}: ScreenProps & { patient: Patient }): ReactElement {
  const { t } = useTranslation('oximetry');
  const { status } = useDevice('oximeter');
  const { commitWrite, writeError } = useLocalWrite();
  const oxygenFlowLpm = useLocalQuery(findVisitOxygenFlowLpm, patient.id, useNow());
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(setupFormSchema),
    defaultValues: getDefaultSetupValues(patient.spo2Target, oxygenFlowLpm),
  });
  const guard = useDiscardGuard(formState.isDirty);

  function openRecording(context: OximetryContext): void {
    // Clears isDirty, so that the result can replace this screen without a question.
    reset(getValues());
    navigation.navigate('OximetryLive', { ...route.params, context });
  }

  const submitForm = handleSubmit((context) => {
    if (context.spo2Target === patient.spo2Target) return openRecording(context);
    const changes = { spo2Target: context.spo2Target, updatedAt: new Date().toISOString() };
    commitWrite(
      (writer) => writer.updateRecord('patient', patient.id, changes),
      () => openRecording(context),
    );
  });

  return (
    <ScreenLayout
      gutter="narrow"
      title={t('title')}
      subtitle={formatIdentityLine(patient)}
      footer={
        <>
          {writeError ? <Banner tone="danger" message={writeError} /> : null}
          <Button
            label={t('setup.start')}
            isDisabled={status !== 'connected'}
            onPress={submitForm}
          />
        </>
      }
    >
      <DeviceStatusRow kind="oximeter" />
      <ProtocolFields control={control} />
      <OxygenFields control={control} />
      <Card>
        <PatientLanguageField />
      </Card>
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}

export function OximetrySetupScreen(props: ScreenProps): ReactElement {
  const patient = useRecord('patient', props.route.params.patientId);
  return patient ? <SetupForm {...props} patient={patient} /> : <DeletedPatient />;
}
