import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { includesExercise } from '@/src/clinical/oximetry/sit-to-stand';
import { RepetitionsDialog } from '@/src/modules/oximetry/components/RepetitionsDialog';
import { getActiveExercise } from '@/src/modules/oximetry/recording-progress';
import type { StepName } from '@/src/modules/oximetry/recording-step';
import type { RecorderHandle } from '@/src/modules/oximetry/use-oximetry-recorder';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

/** Removes the setup and live screens first, so that Back from the result leaves the test. */
function openResult(navigation: RootNavigation, sessionId: string): void {
  navigation.popToTop();
  navigation.navigate('OximetryResult', { sessionId });
}

/** Closing the screen asks the same question as the button. */
function StopButton({ onStop }: { onStop: () => void }): ReactElement {
  const { t } = useTranslation('oximetry');
  const [isConfirming, setIsConfirming] = useState(false);
  usePreventRemove(true, () => setIsConfirming(true));

  return (
    <>
      <Button label={t('live.stop')} variant="secondary" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('stopDialog.title')}
        message={t('stopDialog.message')}
        confirmLabel={t('stopDialog.confirm')}
        cancelLabel={t('stopDialog.cancel')}
        onConfirm={onStop}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** The recording is only in memory, so closing the screen needs a confirmation. */
function RetryButton({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('oximetry');
  const guard = useDiscardGuard(true);

  return (
    <>
      <Button label={t('live.retry')} onPress={onRetry} />
      <DiscardGuard
        guard={guard}
        title={t('discardDialog.title')}
        message={t('discardDialog.message')}
        cancelLabel={t('discardDialog.cancel')}
      />
    </>
  );
}

type RecordingActionsProps = { recording: RecorderHandle; stepName: StepName };

/** The footer of the live screen. It opens the result once nothing is left to save or to ask. */
export function RecordingActions({ recording, stepName }: RecordingActionsProps): ReactElement {
  const { recorder, status, context, samples, liveReading, writeFailure, isConnected } = recording;
  const { sessionId } = recorder;
  const { t } = useTranslation('oximetry');
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const repetitionCount = useRecord('session', sessionId)?.oximetryContext?.repetitionCount ?? null;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const isEmpty = samples.length === 0;
  const isSaved = status === 'ended' && !writeFailure;
  const hasExercise = includesExercise(context, samples.length);
  const isCountDue = isSaved && hasExercise && repetitionCount === null;
  const shouldLeave = isSaved && isFocused && !isCountDue && !isDialogVisible;

  useEffect(() => {
    if (!shouldLeave) return;
    if (isEmpty) navigation.goBack();
    else openResult(navigation, sessionId);
  }, [shouldLeave, isEmpty, navigation, sessionId]);

  const repetitionsButton = (
    <Button
      label={t(repetitionCount === null ? 'repetitions.enter' : 'repetitions.change')}
      variant={repetitionCount === null ? 'primary' : 'secondary'}
      onPress={() => setIsDialogVisible(true)}
    />
  );

  function renderPhaseButton(): ReactElement | null {
    if (status === 'confirming') {
      return (
        <Button
          label={t('live.startExercise')}
          variant="secondary"
          onPress={() => recorder.confirmExercise()}
        />
      );
    }
    if (getActiveExercise(recording)) {
      return (
        <Button
          label={t('live.endExercise')}
          variant={stepName === 'stop_advised' ? 'danger' : 'primary'}
          onPress={() => recorder.endExercise()}
        />
      );
    }
    return stepName === 'recovery' ? repetitionsButton : null;
  }
  const phaseButton = renderPhaseButton();

  return (
    <>
      {status === 'waiting' && (
        <Button
          label={t('live.startNow')}
          isDisabled={!isConnected || liveReading?.signalState === 'wrong_mode'}
          onPress={() => recorder.startCountdown()}
        />
      )}
      {isCountDue && repetitionsButton}
      {isCountDue && (
        <Button
          label={t('repetitions.skip')}
          variant="secondary"
          onPress={() => openResult(navigation, sessionId)}
        />
      )}
      {(status === 'recording' || status === 'confirming') && (
        <Row>
          <Stack flex={1}>
            <StopButton onStop={() => recorder.stopRecording('stopped')} />
          </Stack>
          {phaseButton && <Stack flex={2}>{phaseButton}</Stack>}
        </Row>
      )}
      {status === 'ended' && writeFailure && <RetryButton onRetry={() => recorder.retryWrite()} />}
      {isDialogVisible && (
        <RepetitionsDialog
          sessionId={sessionId}
          repetitionCount={repetitionCount}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
