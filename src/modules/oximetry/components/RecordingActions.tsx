import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSitToStandPhase, includesExercise } from '@/src/clinical/oximetry/sit-to-stand';
import { RepetitionsDialog } from '@/src/modules/oximetry/components/RepetitionsDialog';
import { openResult } from '@/src/modules/oximetry/open-result';
import type { RecorderHandle } from '@/src/modules/oximetry/use-oximetry-recorder';
import type { OximetryContext } from '@/src/records/oximetry';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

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

type RecordingActionsProps = { recording: RecorderHandle; context: OximetryContext };

/** The footer of the live screen. It opens the result once nothing is left to save or to ask. */
export function RecordingActions({ recording, context }: RecordingActionsProps): ReactElement {
  const { recorder, status, samples, hasWriteFailed, isConnected } = recording;
  const { sessionId } = recorder;
  const { t } = useTranslation('oximetry');
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const repetitionCount = useRecord('session', sessionId)?.oximetryContext?.repetitionCount ?? null;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const isEmpty = samples.length === 0;
  const isSaved = status === 'ended' && !hasWriteFailed;
  const hasExercise = includesExercise(context, samples.length);
  const isRecovering =
    status === 'recording' && hasExercise && getSitToStandPhase(samples.length) === 'recovery';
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

  return (
    <>
      {status === 'waiting' && (
        <Button
          label={t('live.startNow')}
          isDisabled={!isConnected}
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
      {status === 'recording' && (
        <Row>
          <Stack flex={1}>
            <StopButton onStop={() => recorder.stopRecording('stopped')} />
          </Stack>
          {isRecovering && <Stack flex={2}>{repetitionsButton}</Stack>}
        </Row>
      )}
      {status === 'ended' && hasWriteFailed && (
        <RetryButton onRetry={() => recorder.retryWrite()} />
      )}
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
