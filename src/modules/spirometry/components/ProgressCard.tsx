import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  SessionProgress,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox } from '@/src/shared/ui/Checkbox';
import { GradeBadge } from '@/src/shared/ui/GradeBadge';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type ProgressCardProps = {
  state: TestState;
  progress: SessionProgress;
  /** progress counts an undecided trial as accepted. */
  isPreview?: boolean;
  onWaiverChange: (isPlateauWaived: boolean) => void;
};

export function ProgressCard({
  state,
  progress,
  isPreview,
  onWaiverChange,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const { title, grade, sentences, isPlateauWaiverOffered } = progress;

  return (
    <Card padding="compact">
      <Row gap="compact">
        {grade && <GradeBadge grade={grade} />}
        <Stack gap="none" flex={1}>
          <Typography variant="bodyStrong">
            {isPreview ? t('progress.ifAccepted', { title }) : title}
          </Typography>
          <Typography variant="secondary">{sentences.join(' ')}</Typography>
          {state.trials.length === MAX_TRIAL_COUNT && (
            <Typography variant="label">
              {t('progress.trialLimit', { trialLimit: MAX_TRIAL_COUNT })}
            </Typography>
          )}
        </Stack>
      </Row>
      {isPlateauWaiverOffered && (
        <Checkbox
          label={t('progress.waiver')}
          hint={t('progress.waiverHint')}
          isChecked={state.session.isPlateauWaived}
          onChange={onWaiverChange}
        />
      )}
    </Card>
  );
}
