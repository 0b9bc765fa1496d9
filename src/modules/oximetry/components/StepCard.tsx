import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingStep } from '@/src/modules/oximetry/recording-step';
import { playHaptic } from '@/src/shared/feedback/haptics';
import { formatMinutesSeconds } from '@/src/shared/format/dates';
import { Card } from '@/src/shared/ui/Card';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

type StepCardProps = { step: RecordingStep; isSpoken: boolean };

/** Shows and announces what the patient should do now. */
export function StepCard({ step: { name, remainingS }, isSpoken }: StepCardProps): ReactElement {
  const { t } = useTranslation('oximetry');
  const instruction = t(`step.${name}.instruction`);

  useEffect(() => {
    if (name !== 'waiting') playHaptic('prompt');
  }, [name]);

  return (
    <Card variant="tinted" padding="compact" gap="none">
      <Row justify="space-between">
        <Typography role="heading" variant="value" color="primary">
          {t(`step.${name}.title`)}
        </Typography>
        {remainingS !== null && (
          <Typography role="timer" variant="value">
            {t('live.timeLeft', { time: formatMinutesSeconds(remainingS) })}
          </Typography>
        )}
      </Row>
      <Typography variant="secondary">{instruction}</Typography>
    </Card>
  );
}
