import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isExerciseEndedByClinician } from '@/src/clinical/oximetry/sit-to-stand';
import { DeviceStatusRow } from '@/src/modules/devices/components/DeviceStatusRow';
import { EndReasonCard } from '@/src/modules/oximetry/components/EndReasonCard';
import { LiveReadingCard } from '@/src/modules/oximetry/components/LiveReadingCard';
import { RecordingActions } from '@/src/modules/oximetry/components/RecordingActions';
import { StepCard } from '@/src/modules/oximetry/components/StepCard';
import { TraceCard } from '@/src/modules/oximetry/components/TraceCard';
import type { RecordingPlan } from '@/src/modules/oximetry/oximetry-recorder';
import { getActiveExercise } from '@/src/modules/oximetry/recording-progress';
import { getRecordingStep } from '@/src/modules/oximetry/recording-step';
import { useOximetryRecorder } from '@/src/modules/oximetry/use-oximetry-recorder';
import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import type { Patient } from '@/src/records/patient';
import { MuteButton } from '@/src/shared/feedback/MuteButton';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

function LiveRecording({ patient, plan }: { patient: Patient; plan: RecordingPlan }): ReactElement {
  const { t } = useTranslation(['oximetry', 'common']);
  const recording = useOximetryRecorder(plan);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { status, context, samples, liveReading, writeFailure, isConnected } = recording;
  const step = getRecordingStep(recording);
  const isSitToStand = context.protocol === 'sit_to_stand';
  const hasEnded = status === 'ended';

  return (
    <ScreenLayout
      header="close"
      gutter="narrow"
      title={getTestTitle({ type: 'oximetry', oximetryContext: context })}
      subtitle={formatIdentityLine(patient)}
      action={isSitToStand && <MuteButton />}
      footer={<RecordingActions recording={recording} stepName={step.name} />}
    >
      {status === 'waiting' && !isConnected && <DeviceStatusRow kind="oximeter" />}
      <StepCard step={step} progress={recording} />
      {writeFailure && (
        <Banner
          tone="danger"
          message={t(hasEnded ? `common:writeFailure.${writeFailure}` : 'live.writeFailed')}
        />
      )}
      {(isConnected || !hasEnded) && (
        <LiveReadingCard
          reading={liveReading}
          context={context}
          elapsedS={samples.length}
          isExercising={getActiveExercise(recording) !== null}
        />
      )}
      {isExerciseEndedByClinician(context, samples.length) && (
        <EndReasonCard
          endReason={context.exercise?.endReason}
          onChange={(endReason) => recording.recorder.setExerciseEndReason(endReason)}
        />
      )}
      <TraceCard samples={samples} context={context} hasHeartRate={hasEnded} />
    </ScreenLayout>
  );
}

export function OximetryLiveScreen({ route }: RootScreenProps<'OximetryLive'>): ReactElement {
  const patient = useRecord('patient', route.params.patientId);
  return patient ? <LiveRecording patient={patient} plan={route.params} /> : <DeletedPatient />;
}
