import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionProgress } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { shouldFinishTest } from '@/src/modules/spirometry/review-actions';
import type { TrialRecording } from '@/src/modules/spirometry/use-trial-recording';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { Button } from '@/src/shared/ui/Button';

type ReadyButtonsProps = {
  progress: SessionProgress;
  trialCount: number;
  trialRecording: TrialRecording;
  onFinish: () => void;
};

export function ReadyButtons({
  progress,
  trialCount,
  trialRecording,
  onFinish,
}: ReadyButtonsProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const navigation = useNavigation<RootNavigation>();
  const shouldFinish = shouldFinishTest(progress, trialCount);
  const startAction = trialRecording.isConnected
    ? { label: t('ready.start', { index: trialCount + 1 }), onPress: trialRecording.startTrial }
    : {
        label: t('ready.connect'),
        onPress: () => navigation.navigate('DevicePairing', { kind: 'spirometer' }),
      };

  return (
    <>
      {shouldFinish && <Button label={t('end.finish')} onPress={onFinish} />}
      {trialCount < progress.trialLimit && (
        <Button variant={shouldFinish ? 'secondary' : 'primary'} {...startAction} />
      )}
      {trialCount === 0 && trialRecording.isConnected && (
        <Button
          variant="secondary"
          label={t('practice.start')}
          onPress={trialRecording.startPractice}
        />
      )}
    </>
  );
}
