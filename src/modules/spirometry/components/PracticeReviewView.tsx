import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingControls } from '@/src/modules/spirometry/components/FindingControls';
import type { TestViewProps } from '@/src/modules/spirometry/components/test-view-props';
import { TrialReview } from '@/src/modules/spirometry/components/TrialReview';
import type { Measurement } from '@/src/modules/spirometry/use-trial-recording';
import { Button } from '@/src/shared/ui/Button';
import { Columns } from '@/src/shared/ui/Columns';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Typography } from '@/src/shared/ui/Typography';

export function PracticeReviewView({
  definition,
  state,
  identityLine,
  trialRecording,
  measurement,
}: TestViewProps & { measurement: Measurement }): ReactElement {
  const { t } = useTranslation('spirometry');
  const { startPractice, submitMeasurement, discardPractice } = trialRecording;
  const { trial } = measurement;
  const quality = definition.assessQuality(trial, state.trials);

  const repeatAction = { label: t('practice.repeat'), onPress: startPractice };
  const endAction = { label: t('practice.end'), onPress: discardPractice };
  const keepAction = {
    label: t('practice.keep'),
    onPress: () =>
      submitMeasurement({ ...measurement, isPractice: false, trial: { ...trial, accepted: true } }),
  };
  const [advisedAction, ...otherActions] = {
    acceptable: [keepAction, repeatAction, endAction],
    faulty: [repeatAction, keepAction, endAction],
    unusable: [repeatAction, endAction],
  }[quality];

  return (
    <ScreenLayout
      header="close"
      gutter="narrow"
      title={t('practice.title')}
      subtitle={identityLine}
      footer={
        <>
          <Button {...advisedAction} />
          <Columns>
            {otherActions.map((action) => (
              <Button key={action.label} variant="secondary" {...action} />
            ))}
          </Columns>
        </>
      }
    >
      <Typography variant="secondary">{t('practice.notCounted')}</Typography>
      <TrialReview definition={definition} state={state} trial={trial} />
      {trial.kind === 'forced' && (
        <FindingControls
          trial={trial}
          onChange={(changedTrial) => submitMeasurement({ ...measurement, trial: changedTrial })}
        />
      )}
    </ScreenLayout>
  );
}
